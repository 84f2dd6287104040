import { createHash } from 'node:crypto';
import { createVersionConflictError } from '../../../lib/errors.js';

// A file may be uploaded again for a retry, so only the number of files is compared.
export function hashSubmission(input) {
  const { title, body, values, reportDate, internalRecipientIds, externalEmails } = input;
  const content = [title, body, values, reportDate, internalRecipientIds, externalEmails];
  const { password, ...mailOptions } = input.mailOptions ?? {};
  const json = JSON.stringify([...content, mailOptions, input.attachmentIds.length]);
  return createHash('sha256').update(json).digest('base64url');
}

/**
 * Throws a 409 unless `input` repeats the `earlier` submission of its id. A draft that was changed
 * after a lost response, or on another device, must not be answered as if its text had been filed.
 */
export function assertSameSubmission(earlier, input) {
  if (earlier.submissionHash === hashSubmission(input)) return;
  throw createVersionConflictError('This draft was already filed, with other text');
}
