import { addDaysToDate, getNextWorkingDay, getZonedDate, toInstant } from './dates.js';
import { DAY_MS, MAX_SEND_DELAY_MS, MIN_SEND_DELAY_MS, MINUTE_MS } from './limits.js';
import { instantSchema } from './schemas.js';

const MORNING_TIME = '09:00';
const AFTERNOON_TIME = '14:00';

/** An optional send time, for the app's forms. `getNow` is called at each validation. */
export const createSendTimeSchema = (getNow) =>
  instantSchema.nullable().test('send-time', (scheduledAt, { createError }) => {
    const message = scheduledAt && getSendTimeError(scheduledAt, getNow());
    return !message || createError({ message });
  });

/** Returns the user-facing reason why `scheduledAt` is not allowed at `now`, or null. */
export function getSendTimeError(scheduledAt, now) {
  const delayMs = new Date(scheduledAt).getTime() - now.getTime();
  if (delayMs < MIN_SEND_DELAY_MS) {
    return `Choose a time at least ${MIN_SEND_DELAY_MS / MINUTE_MS} minutes from now`;
  }
  if (delayMs > MAX_SEND_DELAY_MS) {
    return `Choose a time within the next ${MAX_SEND_DELAY_MS / DAY_MS} days`;
  }
  return null;
}

/** Returns the `{label, scheduledAt}` presets that are allowed at `now`, in the company's zone. */
export function listSendTimePresets(company, now) {
  const today = getZonedDate(now, company.timeZone);
  const tomorrow = addDaysToDate(today, 1);
  const nextWorkingDay = getNextWorkingDay(company, today);
  const presets = [
    { label: 'This afternoon', date: today, time: AFTERNOON_TIME },
    { label: 'Tomorrow morning', date: tomorrow, time: MORNING_TIME },
  ];
  if (nextWorkingDay !== tomorrow) {
    presets.push({ label: 'Next working day', date: nextWorkingDay, time: MORNING_TIME });
  }
  return presets
    .map(({ label, date, time }) => ({
      label,
      scheduledAt: toInstant(date, time, company.timeZone).toISOString(),
    }))
    .filter(({ scheduledAt }) => getSendTimeError(scheduledAt, now) === null);
}
