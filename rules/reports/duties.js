import { addDaysToDate, getWeekday, getZonedDate, isWorkingDay, toInstant } from '../dates.js';

// A duty is `{unitIds, weekdays, dueTime, includesHeads}`.

/** Returns the instant at which `duty` is due on `date`, or null if it does not apply that day. */
export function getDutyDeadline(company, duty, date) {
  const isDutyDay = isWorkingDay(company, date) && duty.weekdays.includes(getWeekday(date));
  return isDutyDay ? toInstant(date, duty.dueTime, company.timeZone) : null;
}

/**
 * Returns the date on which a change between `duties` (the old and the new one) takes effect:
 * tomorrow once either deadline has passed, so that a change never makes anyone missing or late.
 */
export function getDutyChangeDate(company, duties, now) {
  const today = getZonedDate(now, company.timeZone);
  const deadlines = duties.map((duty) => getDutyDeadline(company, duty, today));
  return deadlines.some((dueAt) => dueAt && dueAt <= now) ? addDaysToDate(today, 1) : today;
}

/** Returns the unit `unitId` and its ancestors, nearest first. */
export function listUnitChain(unitsById, unitId) {
  const chain = [];
  for (let unit = unitsById.get(unitId); unit; unit = unitsById.get(unit.parentId)) {
    chain.push(unit);
  }
  return chain;
}

/** Tests whether `duty` covers the member `memberId`, whose units are `unitChain`. */
export const isCoveredByDuty = (duty, memberId, unitChain) =>
  unitChain.some(
    (unit) => duty.unitIds.includes(unit.id) && (duty.includesHeads || unit.headId !== memberId),
  );

/**
 * Returns 'filed', 'late', 'missing', 'away' or 'notDue' for one member and date.
 * `duties` are those that they owe, as `{dueAt, filedAt}`; there are none while `isAway`.
 */
export function getFilingStatus({ duties, hasDailyReport, isAway }) {
  if (duties.some(({ filedAt }) => !filedAt)) return 'missing';
  if (duties.some(isFiledLate)) return 'late';
  if (hasDailyReport) return 'filed';
  return isAway ? 'away' : 'notDue';
}

export const isFiledLate = ({ filedAt, dueAt }) => filedAt > dueAt;
