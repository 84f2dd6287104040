import { MAX_BODY_LENGTH } from '@intray/rules/limits.js';
import { addDisplayNames, formatAddressList } from '@intray/rules/mail/recipients.js';
import { getSubjectLabel } from '@intray/rules/mail/subjects.js';
import { sliceText } from '@intray/rules/text.js';
import { indexItem } from '../../../common/search/indexing.js';

/** Every reader searches the same text, so it holds neither Bcc nor secure content. */
export function indexMail(tx, mail, { body, files }) {
  const people = [
    { name: mail.fromName, address: mail.fromAddress },
    ...addDisplayNames(mail, [...mail.to, ...mail.cc]),
  ];
  const contentTexts = [sliceText(body, MAX_BODY_LENGTH), ...files.map((file) => file.name)];
  return indexItem(tx, {
    module: 'mail',
    itemId: mail.id,
    title: getSubjectLabel(mail),
    texts: [...(mail.secure ? [] : contentTexts), formatAddressList(people)],
    createdAt: tx.clock.now(),
  });
}
