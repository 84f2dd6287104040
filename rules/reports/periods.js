import { addDaysToDate } from '../dates.js';
import { DAY_MS } from '../limits.js';

// A period is `{from, to}`: two dates, both included.

export const countPeriodDays = ({ from, to }) => (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

export const listPeriodDates = (period) =>
  Array.from({ length: countPeriodDays(period) }, (_, index) => addDaysToDate(period.from, index));

/** Returns the period of the same length that ends the day before `period`. */
export const getPreviousPeriod = (period) => ({
  from: addDaysToDate(period.from, -countPeriodDays(period)),
  to: addDaysToDate(period.from, -1),
});

/** Returns the `{label, from, to}` presets by name, relative to the date `today`. */
export function getPeriodPresets(today) {
  const yesterday = addDaysToDate(today, -1);
  const lastMonthEnd = addDaysToDate(getMonthStart(today), -1);
  return {
    anyDate: { label: 'Any date' },
    today: { label: 'Today', from: today, to: today },
    yesterday: { label: 'Yesterday', from: yesterday, to: yesterday },
    last7Days: { label: 'Last 7 days', from: addDaysToDate(today, -6), to: today },
    last30Days: { label: 'Last 30 days', from: addDaysToDate(today, -29), to: today },
    thisMonth: { label: 'This month', from: getMonthStart(today), to: today },
    lastMonth: { label: 'Last month', from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
  };
}

const getMonthStart = (date) => `${date.slice(0, 8)}01`;
