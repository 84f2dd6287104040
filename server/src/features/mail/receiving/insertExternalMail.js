import { writeAttachments } from '../../../common/files/attachments.js';
import { filterBlockingMemberIds } from '../mailbox/blockedSenders.js';
import { addRecipientEntries } from '../mailbox/entries.js';
import { createPreview, writeMailContent } from '../records/content.js';
import { notifyAboutMail, publishMailChange, quoteSubject } from '../records/events.js';
import { insertMailRow } from '../records/mailRows.js';
import { addRecipientReaders } from '../records/readers.js';
import { indexMail } from '../records/searchIndex.js';

/** Inserts a mail that no member wrote, with the row `fields`, and delivers it to `memberIds`. */
export async function insertExternalMail(tx, { fields, content, files, memberIds }) {
  const inlineFiles = files.filter((file) => file.contentId);
  const mail = await insertMailRow(tx, {
    ...fields,
    state: 'sent',
    preview: fields.secure ? '' : createPreview(content.body),
    hasAttachments: files.length > inlineFiles.length,
    contentIds: Object.fromEntries(inlineFiles.map((file) => [file.id, file.contentId])),
  });
  await writeMailContent(tx, mail, content);
  const fileIds = [...files.map((file) => file.id), mail.originalFileId].filter(Boolean);
  await writeAttachments(tx, { itemId: mail.id, fileIds, isLocked: mail.secure });
  await addRecipientReaders(tx, mail, memberIds);
  await indexMail(tx, mail, { body: content.body, files });

  const blockingIds = await filterBlockingMemberIds(tx, memberIds, mail.fromAddress);
  const notifiedIds = memberIds.filter((memberId) => !blockingIds.includes(memberId));
  await notifyAboutMail(tx, mail, notifiedIds, describeArrival(mail));
  await publishMailChange(tx, mail, memberIds);
  await addRecipientEntries(tx, mail, memberIds, blockingIds);
}

// Gives the address, since anyone outside can take a colleague's display name.
function describeArrival(mail) {
  const kind = mail.secure ? 'Secure reply' : 'Outside mail';
  return `${kind} from ${mail.fromAddress || 'an unknown sender'}: ${quoteSubject(mail)}`;
}
