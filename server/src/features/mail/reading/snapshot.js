import { MAIL_ERROR_CODES } from '@intray/rules/mail/errorCodes.js';
import {
  addDisplayNames,
  formatAddressList,
  formatNamedAddress,
} from '@intray/rules/mail/recipients.js';
import { getSubjectLabel } from '@intray/rules/mail/subjects.js';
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
    title: getSubjectLabel(mail),
    headers: {
      From: formatNamedAddress(mail.from) + (mail.external ? ' (outside the company)' : ''),
      To: formatAddressList(addDisplayNames(mail, mail.to)),
      Cc: formatAddressList(addDisplayNames(mail, mail.cc)),
      Date: mail.sentAt,
    },
    text: mail.body,
    fileIds: mail.attachmentIds,
  };
}
