import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDaysToDate,
  getNextWorkingDay,
  getZonedDateTime,
  isValidInstant,
  toInstant,
} from '@intray/rules/dates.js';
import { DAY_MS, MINUTE_MS } from '@intray/rules/limits.js';
import { getSendTimeError, listSendTimePresets } from '@intray/rules/sendTime.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const company = { timeZone: 'Asia/Seoul', workingDays: [1, 2, 3, 4, 5], holidays: ['2027-01-11'] };

test('a local date and time round-trip through an instant in any zone', () => {
  const timeZones = fc.constantFrom(
    'Asia/Seoul',
    'America/Los_Angeles',
    'Pacific/Kiritimati',
    'UTC',
  );
  const times = fc.constantFrom('00:00', '09:00', '18:30', '23:59');
  assertProperty(
    fc.property(fc.nat(1000), times, timeZones, (dayCount, time, timeZone) => {
      const date = addDaysToDate('2026-01-01', dayCount);
      assert.deepEqual(getZonedDateTime(toInstant(date, time, timeZone), timeZone), { date, time });
    }),
  );
});

test('30 February is not an instant', () => {
  assert.equal(isValidInstant('2027-02-30T09:00:00Z'), false);
});

test('the next working day skips the weekend and holidays', () => {
  assert.equal(getNextWorkingDay(company, '2027-01-08'), '2027-01-12');
});

test('a send time is allowed from exactly 5 minutes to exactly 30 days ahead', () => {
  const now = new Date('2027-01-08T00:00:00Z');
  const delays = [5 * MINUTE_MS - 1, 5 * MINUTE_MS, 30 * DAY_MS, 30 * DAY_MS + 1];
  const results = delays.map((delayMs) => getSendTimeError(now.getTime() + delayMs, now) === null);
  assert.deepEqual(results, [false, true, true, false]);
});

test('"This afternoon" is not offered in the evening', () => {
  const presets = listSendTimePresets(company, new Date('2027-01-08T19:00:00+09:00'));
  assert.deepEqual(presets, [
    { label: 'Tomorrow morning', scheduledAt: '2027-01-09T00:00:00.000Z' },
    { label: 'Next working day', scheduledAt: '2027-01-12T00:00:00.000Z' },
  ]);
});
