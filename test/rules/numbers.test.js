import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseFormValues } from '@intray/rules/formFields.js';
import { formatNumber, parseTypedNumber } from '@intray/rules/numbers.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const EXPECTED_VALUES = { '1,200': 1200, ' 12 ': 12, '１２３': 123, '1 200.5': 1200.5, '−4': -4 };

for (const [input, expected] of Object.entries(EXPECTED_VALUES)) {
  test(`"${input}" is read as ${expected}`, () => {
    assert.deepEqual(parseTypedNumber(input), { value: expected });
  });
}

for (const input of ['1,2', '12,34', '1.200,50', '0,125', '1.2.3']) {
  test(`"${input}" is refused as ambiguous`, () => {
    assert.match(parseTypedNumber(input).error, /more than one way/);
  });
}

test("the field's own unit may be typed with the number", () => {
  assert.deepEqual(parseTypedNumber('12 KG', 'kg'), { value: 12 });
});

test('a refused number names its field', () => {
  const fields = [{ key: 'sales', label: 'Sales', type: 'number' }];
  assert.match(parseFormValues(fields, { sales: '1,2' }).errors.sales, /^Sales: /);
});

test('zero and No satisfy a required field', () => {
  const fields = [
    { key: 'count', label: 'Count', type: 'number', required: true },
    { key: 'isDone', label: 'Done', type: 'yesNo', required: true },
  ];
  assert.deepEqual(parseFormValues(fields, { count: '0', isDone: false }), {
    values: { count: 0, isDone: false },
    errors: {},
  });
});

test('a formatted number parses back to itself', () => {
  assertProperty(
    fc.property(fc.integer(), (cents) => {
      assert.equal(parseTypedNumber(formatNumber(cents / 100)).value, cents / 100);
    }),
  );
});
