import { MAIL_ERROR_CODES } from '@intray/rules/mail/errorCodes.js';
import { addDisplayNames } from '@intray/rules/mail/recipients.js';
import { createForbiddenError } from '../../../lib/errors.js';
import { assertReleased } from '../records/conflicts.js';
import { getMail } from './getMail.js';

/** Returns what may be copied out of a mail that `member` can read. It holds no Bcc. */
export async function getMailSnapshot(context, member, mailId) {
  const mail = await getMail(context, member, mailId);
  if (mail.secure) {
    throw createForbiddenError('Secure mail cannot be filed', MAIL_ERROR_CODES.secureContent);
  }
  assertReleased(mail);
  return {
    subject: mail.subject,
    from: mail.from,
    to: addDisplayNames(mail, mail.to),
    cc: addDisplayNames(mail, mail.cc),
    external: mail.external,
    sentAt: mail.sentAt,
    text: mail.body,
    fileIds: mail.attachmentIds,
  };
}
