import { getNextWorkingDay, getZonedDate, isWorkingDay, toInstant } from '@intray/rules/dates.js';
import { getCompany } from '../../../common/companies.js';
import { runTransaction } from '../../../lib/transactions.js';
import { notifyApprover, quoteSubject } from '../records/events.js';
import { listDueMailIds, lockMailRow, updateMailRow } from '../records/mailRows.js';

const REMINDER_TIME = '09:00';

/** Only the sweep enqueues this job, since a reminder need not be punctual to the second. */
export const approvalReminderJob = {
  name: 'mail.approvalReminder',
  run: (context, mailId) => runTransaction(context, (tx) => sendReminderIfDue(tx, mailId)),
  findDueIds: (context) => listDueMailIds(context, 'awaitingApproval'),
};

async function sendReminderIfDue(tx, mailId) {
  const mail = await lockMailRow(tx, mailId);
  const now = tx.clock.now();
  if (mail?.state !== 'awaitingApproval' || mail.dueAt > now) return;

  const company = await getCompany(tx, mail.companyId);
  await updateMailRow(tx, mail, { dueAt: getNextReminderTime(company, now) });
  if (isWorkingDay(company, getZonedDate(now, company.timeZone))) {
    const text = `Reminder: ${mail.fromName} is waiting for you to approve ${quoteSubject(mail)}`;
    await notifyApprover(tx, mail, text);
  }
}

export function getNextReminderTime(company, now) {
  const nextWorkingDay = getNextWorkingDay(company, getZonedDate(now, company.timeZone));
  return toInstant(nextWorkingDay, REMINDER_TIME, company.timeZone);
}
