import { isPending, isReleased } from '@intray/rules/mail/states.js';
import { getCompany } from '../../../common/companies.js';
import { createConflictError } from '../../../lib/errors.js';
import { withdrawApprovalRequest } from '../approval/requests.js';
import { assertOptionsAllowed } from '../composing/submitChecks.js';
import { getMail } from '../reading/getMail.js';
import { assertNotReleased, assertVersion } from '../records/conflicts.js';
import { appendHistory } from '../records/history.js';
import { lockOwnMail, updateMailRow } from '../records/mailRows.js';
import { advanceMail } from './advanceMail.js';

export async function rescheduleMail(tx, sender, mailId, input) {
  const mail = await lockOwnMail(tx, sender, mailId);
  const scheduledAt = new Date(input.scheduledAt);
  const isRepeat = isPending(mail) && mail.scheduledAt?.getTime() === scheduledAt.getTime();
  if (!isRepeat) await changeSendTime(tx, mail, scheduledAt, input.version);
  return getMail(tx, sender, mailId);
}

export async function sendMailNow(tx, sender, mailId, { version }) {
  const mail = await lockOwnMail(tx, sender, mailId);
  const isRepeat = isReleased(mail) || (mail.state === 'awaitingApproval' && !mail.scheduledAt);
  if (!isRepeat) await changeSendTime(tx, mail, null, version);
  return getMail(tx, sender, mailId);
}

// The send time is part of what an approver approves, so a change asks them again.
async function changeSendTime(tx, mail, scheduledAt, expectedVersion) {
  assertNotReleased(mail);
  if (!isPending(mail)) throw createConflictError('This mail is in Drafts. Open it to send it.');
  assertVersion(mail, expectedVersion);

  const changes = { scheduledAt, approvedAt: null, hasPolicyApproval: false };
  await assertOptionsAllowed(tx, await getCompany(tx, mail.companyId), { ...mail, ...changes });
  await withdrawApprovalRequest(tx, mail);
  const changedMail = await updateMailRow(tx, mail, {
    ...changes,
    state: mail.approverId ? 'awaitingApproval' : 'scheduled',
    version: mail.version + 1,
    submittedAt: tx.clock.now(),
    history: appendHistory(tx, mail, { type: 'rescheduled', actorId: mail.senderId, scheduledAt }),
  });
  await advanceMail(tx, changedMail);
}
