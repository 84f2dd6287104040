import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPeriodPresets, getPreviousPeriod } from '@intray/rules/reports/periods.js';

test('last month ends on the leap day', () => {
  const { from, to } = getPeriodPresets('2028-03-31').lastMonth;
  assert.deepEqual([from, to], ['2028-02-01', '2028-02-29']);
});

test('the previous period has the same length and crosses the new year', () => {
  assert.deepEqual(getPreviousPeriod({ from: '2030-01-01', to: '2030-01-07' }), {
    from: '2029-12-25',
    to: '2029-12-31',
  });
});
