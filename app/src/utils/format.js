import { getZonedDateTime } from '@intray/rules/dates.js';
import { MEGABYTE } from '@intray/rules/limits.js';
import { format, isThisYear, isToday, isYesterday, parseISO } from 'date-fns';

const KILOBYTE = 1024;

/** For list rows: "14:05", "Yesterday", "Jan 5" or "Jan 5, 2025", in the device's zone. */
export function formatListTime(instant) {
  const date = new Date(instant);
  if (isToday(date)) return format(date, 'HH:mm');
  if (isYesterday(date)) return 'Yesterday';
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

/** For detail screens: "Today 14:05" or "Tue, Jan 5, 14:05", in the device's zone. */
export function formatInstant(instant) {
  const date = new Date(instant);
  const time = format(date, 'HH:mm');
  if (isToday(date)) return `Today ${time}`;
  if (isYesterday(date)) return `Yesterday ${time}`;
  return `${formatDay(date)}, ${time}`;
}

/** For headings: "Today", "Yesterday" or "Tue, Jan 5", in the device's zone. */
export function formatDayHeading(instant) {
  if (isToday(instant)) return 'Today';
  return isYesterday(instant) ? 'Yesterday' : formatDay(instant);
}

/** Formats a YYYY-MM-DD date as "Tue, Jan 5", the same in every zone. */
export const formatPlainDate = (plainDate) => formatDay(parseISO(plainDate));

/** For send times: "Tue, Jan 5, 09:00 Seoul time". */
export function formatZonedInstant(instant, timeZone) {
  const { date, time } = getZonedDateTime(instant, timeZone);
  return `${formatPlainDate(date)}, ${time} ${formatTimeZone(timeZone)}`;
}

export function formatTimeZone(timeZone) {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return timeZone.includes('/') ? `${city} time` : city;
}

export function formatByteCount(byteCount) {
  if (byteCount < KILOBYTE) return `${byteCount} B`;
  if (byteCount < MEGABYTE) return `${Math.round(byteCount / KILOBYTE)} KB`;
  return `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}

const formatDay = (date) => format(date, isThisYear(date) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');
