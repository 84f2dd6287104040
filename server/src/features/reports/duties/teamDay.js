import { isFiledLate } from '@intray/rules/reports/duties.js';
import { REPORT_ERROR_CODES } from '@intray/rules/reports/errorCodes.js';
import { formatShortDate } from '@intray/rules/reports/layout.js';
import { publishToMembers } from '../../../common/realtime/publish.js';
import { createConflictError, createForbiddenError } from '../../../lib/errors.js';
import { REPORT_CHANGED_EVENT } from '../events.js';
import { listDailyAuthorIds, listReportsWithContent } from '../reading/listReports.js';
import { listTeamUnitIds } from '../units.js';
import { countStatuses, listFilingStates, loadDutyDay } from './filingStates.js';
import { listRemindedIds, sendDutyReminders } from './reminders.js';

/** Returns who has filed, and a page of those of the day's reports that `head` may read. */
export async function getTeamDay(context, head, query) {
  const { day, states } = await loadTeam(context, head, query);
  const remindedIds = await listRemindedIds(context, day, head.id);
  const page = await listReportsWithContent(context, head, {
    ...query,
    from: day.date,
    to: day.date,
    authorIds: states.map((state) => state.memberId),
  });
  const readableAuthorIds = await listDailyAuthorIds(context, head, day.date);
  const presentMember = ({ duties, ...state }) => ({
    ...state,
    isReminded: remindedIds.includes(state.memberId),
    hasReadableReport: readableAuthorIds.has(state.memberId),
    missingDuties: duties.filter((duty) => !duty.filedAt),
    lateReportIds: duties.filter(isFiledLate).map((duty) => duty.reportId),
  });
  return {
    date: day.date,
    counts: countStatuses(states),
    members: states.map(presentMember),
    ...page,
  };
}

export async function remindMissingMembers(tx, head, input) {
  const { day, states } = await loadTeam(tx, head, input);
  if (countStatuses(states).missing === 0) throw createConflictError('Nobody is missing');

  const remindedIds = [];
  for (const duty of day.duties) {
    const text = `${head.name} is waiting for your report: ${duty.formName}, ${formatShortDate(day.date)}`;
    remindedIds.push(
      ...(await sendDutyReminders(tx, { day, duty, states, sourceId: head.id, text })),
    );
  }
  if (remindedIds.length === 0) {
    const message = 'You already reminded them today';
    throw createConflictError(message, REPORT_ERROR_CODES.alreadyReminded);
  }
  publishToMembers(tx, [head.id], REPORT_CHANGED_EVENT);
  return { remindedIds };
}

async function loadTeam(context, head, { date, unitId }) {
  const day = await loadDutyDay(context, head.companyId, date);
  const unitIds = listTeamUnitIds(day.unitsById, head, unitId);
  if (unitIds.length === 0) throw createForbiddenError('Only the head of a unit can see its day');
  return { day, states: await listTeamStates(context, day, head, unitIds) };
}

export async function listTeamStates(context, day, head, unitIds) {
  const states = await listFilingStates(context, day, { unitIds });
  return states.filter((state) => state.memberId !== head.id);
}
