import { MEGABYTE } from '@intray/rules/limits.js';
import { MAIL_ERROR_CODES } from '@intray/rules/mail/errorCodes.js';
import { findPolicyViolation, hasExternalRecipient } from '@intray/rules/mail/policy.js';
import { findRecipientField, listRecipients } from '@intray/rules/mail/recipients.js';
import { getSendTimeError } from '@intray/rules/sendTime.js';
import { getCompany } from '../../../common/companies.js';
import { listAttachments } from '../../../common/files/attachments.js';
import { requireActiveMembers } from '../../../common/members.js';
import { createFieldError, createTooLargeError } from '../../../lib/errors.js';
import { estimateMessageBytes } from '../delivery/messageSize.js';
import { resolveRecipients } from '../delivery/resolveRecipients.js';
import { readMailContent } from '../records/content.js';

/** Throws a 4xx unless `mail` may be submitted. Returns its resolved recipients. */
export async function checkSubmission(tx, mail) {
  const company = await getCompany(tx, mail.companyId);
  await assertOptionsAllowed(tx, company, mail);
  const recipients = await resolveRecipients(tx, company, listRecipients(mail));
  assertDeliverable(mail, recipients);
  if (!mail.secure && hasExternalRecipient(company, mail)) await assertWithinSizeLimit(tx, mail);
  return recipients;
}

/** Checks the outside-mail policy, the send time and the approver of `mail`. */
export async function assertOptionsAllowed(tx, company, mail) {
  const violation = findPolicyViolation(company, mail);
  if (violation) throw createFieldError(violation.field, violation.message, violation.code);
  const sendTimeError = mail.scheduledAt && getSendTimeError(mail.scheduledAt, tx.clock.now());
  if (sendTimeError) throw createFieldError('scheduledAt', sendTimeError);
  if (mail.approverId) await requireActiveMembers(tx, company.id, [mail.approverId], 'approverId');
}

function assertDeliverable(mail, recipients) {
  const failedRecipient = recipients.find((recipient) => recipient.state === 'failed');
  if (!failedRecipient) return;
  const field = findRecipientField(mail, (address) => address === failedRecipient.address);
  throw createFieldError(field, failedRecipient.reason, MAIL_ERROR_CODES.unknownRecipient);
}

async function assertWithinSizeLimit(tx, mail) {
  const content = await readMailContent(tx, mail.id);
  const files = await listAttachments(tx, mail.id);
  if (estimateMessageBytes(mail, content, files) <= tx.settings.mailMaxBytes) return;

  const maxMegabytes = Number((tx.settings.mailMaxBytes / MEGABYTE).toFixed(1));
  const error = createTooLargeError(
    `Outside mail can be at most ${maxMegabytes} MB, and files grow by a third on the way. ` +
      'Remove a file, or switch on Secure to send them by link.',
  );
  error.fields.attachmentIds = error.message;
  throw error;
}
