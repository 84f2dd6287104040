import { format, parseISO } from 'date-fns';
import { fromZonedTime } from 'date-fns-tz';
import { DAY_MS } from './limits.js';

// A "date" is a YYYY-MM-DD string without a zone, a "time" is HH:mm, and an "instant" is a Date
// or an ISO 8601 string. Weekdays are ISO numbers: Monday is 1 and Sunday is 7.

const DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;
const INSTANT_PATTERN =
  /^(\d{4}-\d{2}-\d{2})T\d{2}:\d{2}(:\d{2}(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):\d{2})$/;
const formattersByTimeZone = new Map();

const toUtcMidnight = (date) => new Date(`${date}T00:00:00Z`);

export const isValidDate = (text) =>
  DATE_PATTERN.test(text) && toUtcMidnight(text).getUTCDate() === Number(text.slice(8));

export function isValidInstant(text) {
  const match = INSTANT_PATTERN.exec(text);
  return match !== null && isValidDate(match[1]) && !Number.isNaN(Date.parse(text));
}

export function isValidTimeZone(timeZone) {
  try {
    getZonedFormatter(timeZone);
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

export const addDaysToDate = (date, dayCount) =>
  new Date(toUtcMidnight(date).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);

/** Formats `date` as "Mar 5, 2030", for text that is stored. */
export const formatFullDate = (date) => format(parseISO(date), 'MMM d, yyyy');

export const getWeekday = (date) => toUtcMidnight(date).getUTCDay() || 7;

export const isWorkingDay = ({ workingDays, holidays }, date) =>
  workingDays.includes(getWeekday(date)) && !holidays.includes(date);

/** Returns the first working day after `date`. `company.workingDays` must not be empty. */
export function getNextWorkingDay(company, date) {
  let candidate = addDaysToDate(date, 1);
  while (!isWorkingDay(company, candidate)) candidate = addDaysToDate(candidate, 1);
  return candidate;
}

/** Returns the instant at which clocks in `timeZone` show `date` and `time`. */
export const toInstant = (date, time, timeZone) => fromZonedTime(`${date}T${time}:00`, timeZone);

export const getZonedDate = (instant, timeZone) => getZonedDateTime(instant, timeZone).date;

/** Returns the `{date, time}` that clocks in `timeZone` show at `instant`. */
export function getZonedDateTime(instant, timeZone) {
  const formatted = getZonedFormatter(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute] = formatted.match(/\d+/g);
  // With `hour12: false`, some engines print the hour after midnight as 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

function getZonedFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}
