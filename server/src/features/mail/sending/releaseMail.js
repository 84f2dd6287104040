import { MAX_RELEASE_DELAY_MS } from '@intray/rules/mail/limits.js';
import { findPolicyViolation } from '@intray/rules/mail/policy.js';
import { listRecipients } from '@intray/rules/mail/recipients.js';
import { getCompany } from '../../../common/companies.js';
import { listAttachments } from '../../../common/files/attachments.js';
import { getMember } from '../../../common/members.js';
import { enqueueJobs } from '../../../lib/jobs.js';
import { runTransaction } from '../../../lib/transactions.js';
import { deliverToInboxes, startDeliveries } from '../delivery/startDeliveries.js';
import { writeSenderEntry } from '../mailbox/entries.js';
import { createPreview, readMailContent, writeMailContent } from '../records/content.js';
import { listDueMailIds, lockMailRow, updateMailRow } from '../records/mailRows.js';
import { indexMail } from '../records/searchIndex.js';
import { RETURN_REASONS, returnToDrafts } from './returnToDrafts.js';

export const releaseJob = {
  name: 'mail.release',
  run: (context, mailId) => runTransaction(context, (tx) => releaseMailIfDue(tx, mailId)),
  findDueIds: (context) => listDueMailIds(context, 'scheduled'),
};

async function releaseMailIfDue(tx, mailId) {
  const mail = await lockMailRow(tx, mailId);
  if (mail?.state !== 'scheduled') return;
  const delayMs = tx.clock.now() - mail.dueAt;
  if (delayMs < 0) await enqueueJobs(tx, releaseJob.name, [mailId], mail.dueAt);
  else if (delayMs < MAX_RELEASE_DELAY_MS) await releaseMail(tx, mail);
  else await returnToDrafts(tx, mail, RETURN_REASONS.overdue);
}

/** Checks the sender and the policy again, then gives the locked `mail` to its recipients. */
export async function releaseMail(tx, mail) {
  const sender = await getMember(tx, mail.senderId);
  if (!sender.active) return returnToDrafts(tx, mail, RETURN_REASONS.senderDeactivated);
  const company = await getCompany(tx, mail.companyId);
  const violation = findPolicyViolation(company, mail);
  if (violation) return returnToDrafts(tx, mail, violation.message);

  const content = await readMailContent(tx, mail.id);
  const files = mail.hasAttachments ? await listAttachments(tx, mail.id) : [];
  const sentMail = await updateMailRow(tx, mail, {
    state: 'sent',
    sentAt: tx.clock.now(),
    dueAt: null,
    preview: mail.secure ? '' : createPreview(content.body),
    sealedPreview: null,
    sealedReview: null,
  });
  await writeMailContent(tx, sentMail, content);
  const memberIds = await startDeliveries(tx, company, sentMail, listRecipients(mail));
  await indexMail(tx, sentMail, { body: content.body, files });
  await deliverToInboxes(tx, sentMail, memberIds);
  await writeSenderEntry(tx, sentMail);
}
