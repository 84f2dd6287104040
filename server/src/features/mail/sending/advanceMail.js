import { SECOND_MS } from '@intray/rules/limits.js';
import { enqueueJobs } from '../../../lib/jobs.js';
import { requestApproval } from '../approval/requests.js';
import { writeSenderEntry } from '../mailbox/entries.js';
import { publishMailChange } from '../records/events.js';
import { appendHistory } from '../records/history.js';
import { updateMailRow } from '../records/mailRows.js';
import { releaseJob, releaseMail } from './releaseMail.js';

/** Moves a submitted, locked `mail` to its next step: approval, then its send time, then release. */
export function advanceMail(tx, mail, holdSeconds = 0) {
  if (mail.approverId && !mail.approvedAt) return requestApproval(tx, mail);
  const now = tx.clock.now();
  const dueAt = mail.scheduledAt ?? new Date(now.getTime() + holdSeconds * SECOND_MS);
  return dueAt > now ? scheduleRelease(tx, mail, dueAt) : releaseMail(tx, mail);
}

async function scheduleRelease(tx, mail, dueAt) {
  const { scheduledAt } = mail;
  const history = scheduledAt
    ? appendHistory(tx, mail, { type: 'scheduled', scheduledAt })
    : mail.history;
  const scheduledMail = await updateMailRow(tx, mail, { state: 'scheduled', dueAt, history });
  await enqueueJobs(tx, releaseJob.name, [mail.id], dueAt);
  await writeSenderEntry(tx, scheduledMail);
  await publishMailChange(tx, scheduledMail);
}
