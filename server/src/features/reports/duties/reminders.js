import { getZonedDate } from '@intray/rules/dates.js';
import { DAY_MS } from '@intray/rules/limits.js';
import { DUTY_REMINDER_LEAD_MS } from '@intray/rules/reports/limits.js';
import sql from 'sql-template-tag';
import { notifyMembers } from '../../../common/notifications.js';
import { definePeriodicJob } from '../../../lib/jobs.js';
import { getTimeBefore } from '../../../lib/time.js';
import { runTransaction } from '../../../lib/transactions.js';
import { listFilingStates, loadDutyDay } from './filingStates.js';

// A reminder's row matters only on the day that it was sent, in any time zone.
const REMINDER_RETENTION_MS = 3 * DAY_MS;

export const dutyReminderJob = definePeriodicJob('reports.dutyReminder', async (context) => {
  const cutoffDate = getZonedDate(getTimeBefore(context, REMINDER_RETENTION_MS), 'UTC');
  await context.db.execute(sql`DELETE FROM report_reminders WHERE sent_on < ${cutoffDate}`);
  const companies = await context.db.queryRows(sql`
    SELECT DISTINCT f.company_id FROM report_duties d JOIN report_forms f ON f.id = d.form_id
    WHERE d.ends_before IS NULL`);
  for (const { companyId } of companies) {
    await runTransaction(context, (tx) => sendDeadlineReminders(tx, companyId));
  }
});

async function sendDeadlineReminders(tx, companyId) {
  const day = await loadDutyDay(tx, companyId);
  for (const duty of day.duties) {
    const remainingMs = duty.dueAt - tx.clock.now();
    if (remainingMs <= 0 || remainingMs > DUTY_REMINDER_LEAD_MS) continue;
    const states = await listFilingStates(tx, day, { unitIds: [...day.unitsById.keys()] });
    const text = `Today's report is due by ${duty.dueTime}: ${duty.formName}`;
    await sendDutyReminders(tx, { day, duty, states, sourceId: duty.formId, text });
  }
}

/**
 * Notifies the members in `states` who still owe `duty`, unless `sourceId` has already reminded
 * them of that date today. Returns the ids of those notified.
 */
export async function sendDutyReminders(tx, { day, duty: { formId }, states, sourceId, text }) {
  const missingIds = states
    .filter(({ duties }) => duties.some((duty) => duty.formId === formId && !duty.filedAt))
    .map((state) => state.memberId);
  const remindedIds = await tx.db.queryValues(sql`
    INSERT INTO report_reminders (source_id, report_date, sent_on, member_id)
    SELECT ${sourceId}, ${day.date}, ${day.today}, unnest(${missingIds}::uuid[])
    ON CONFLICT DO NOTHING RETURNING member_id`);
  const link = { type: 'reportDuty', formId, reportDate: day.date };
  await notifyMembers(tx, remindedIds, { module: 'report', sourceId: formId, text, link });
  return remindedIds;
}

export const listRemindedIds = (context, day, sourceId) =>
  context.db.queryValues(sql`
    SELECT member_id FROM report_reminders
    WHERE sent_on = ${day.today} AND source_id = ${sourceId} AND report_date = ${day.date}`);
