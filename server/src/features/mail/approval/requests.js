import { addReaders, removeReaders } from '../../../common/access.js';
import { getCompany } from '../../../common/companies.js';
import { deleteNotifications } from '../../../common/notifications.js';
import { writeSenderEntry } from '../mailbox/entries.js';
import {
  notifyApprover,
  publishMailboxChange,
  publishMailChange,
  quoteSubject,
} from '../records/events.js';
import { appendHistory } from '../records/history.js';
import { updateMailRow } from '../records/mailRows.js';
import { getNextReminderTime } from './reminderJob.js';

export async function requestApproval(tx, mail) {
  const { approverId } = mail;
  const awaitingMail = await updateMailRow(tx, mail, {
    state: 'awaitingApproval',
    dueAt: getNextReminderTime(await getCompany(tx, mail.companyId), tx.clock.now()),
    history: appendHistory(tx, mail, { type: 'approvalRequested', approverId }),
  });
  await addReaders(tx, mail.id, [approverId], { canReadLocked: true });
  await notifyApprover(
    tx,
    mail,
    `${mail.fromName} asks you to approve the mail ${quoteSubject(mail)}`,
  );
  await writeSenderEntry(tx, awaitingMail);
  await publishMailChange(tx, awaitingMail, [approverId]);
}

/** If `mail` awaits approval, takes it and its notifications away from the approver. */
export async function withdrawApprovalRequest(tx, mail) {
  if (mail.state !== 'awaitingApproval') return;
  await deleteNotifications(tx, mail.id, [mail.approverId]);
  await endApproverAccess(tx, mail);
}

export async function endApproverAccess(tx, mail) {
  await removeReaders(tx, [mail.id], [mail.approverId]);
  publishMailboxChange(tx, [mail.approverId], { id: mail.id });
}

export const isCurrentApprover = (mail, member) =>
  mail.state === 'awaitingApproval' && mail.approverId === member.id;
