import { isValidTimeZone, toInstant } from '@intray/rules/dates.js';
import { MAX_TITLE_LENGTH } from '@intray/rules/limits.js';
import ICAL from 'ical.js';
import { toSingleLine } from './headers.js';

const LABELS_BY_METHOD = { REQUEST: 'Invitation', CANCEL: 'Cancelled', REPLY: 'Invitation reply' };
const DATE_FORMAT = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' };
const TIME_FORMAT = { hour: '2-digit', minute: '2-digit', timeZoneName: 'short' };

/** Returns the lines that describe the first event of the iCalendar `text`, in `timeZone`. */
export function describeInvitation({ text, timeZone }) {
  const calendar = new ICAL.Component(ICAL.parse(text));
  const component = calendar.getFirstSubcomponent('vevent');
  if (!component) return [];
  const event = new ICAL.Event(component);
  const rows = [
    [LABELS_BY_METHOD[calendar.getFirstPropertyValue('method')] ?? 'Event', event.summary],
    ['When', event.startDate && formatPeriod(event, timeZone)],
    ['Repeats', describeRecurrence(component.getFirstPropertyValue('rrule'))],
    ['Where', event.location],
  ];
  return rows
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${toSingleLine(value, MAX_TITLE_LENGTH)}`);
}

function formatPeriod({ startDate, endDate, component }, timeZone) {
  if (startDate.isDate) {
    // The end date of an all-day event is exclusive.
    const lastDate =
      endDate.compare(startDate) > 0 ? endDate.clone().adjust(-1, 0, 0, 0) : startDate;
    const format = new Intl.DateTimeFormat('en-GB', { ...DATE_FORMAT, timeZone: 'UTC' });
    return format.formatRange(new Date(String(startDate)), new Date(String(lastDate)));
  }
  const zoneId = component.getFirstProperty('dtstart').getParameter('tzid');
  const eventTimeZone = zoneId && isValidTimeZone(zoneId) ? zoneId : timeZone;
  const format = new Intl.DateTimeFormat('en-GB', { ...DATE_FORMAT, ...TIME_FORMAT, timeZone });
  const isZoneUnknown = zoneId && zoneId !== eventTimeZone && isFloatingTime(startDate);
  if (isZoneUnknown) return null;
  return format.formatRange(toDate(startDate, eventTimeZone), toDate(endDate, eventTimeZone));
}

// ical.js knows only UTC and the zones that the calendar itself defines.
const isFloatingTime = (time) => time.zone === ICAL.Timezone.localTimezone;

function toDate(time, floatingTimeZone) {
  if (!isFloatingTime(time)) return time.toJSDate();
  const [date, clockTime] = String(time).split('T');
  return toInstant(date, clockTime.slice(0, 'HH:mm'.length), floatingTimeZone);
}

function describeRecurrence(rule) {
  const unit = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' }[rule?.freq];
  return unit && (rule.interval > 1 ? `every ${rule.interval} ${unit}s` : `every ${unit}`);
}
