import { DEFAULT_LINK_DAYS } from '@intray/rules/mail/limits.js';
import { addReaders } from '../../../common/access.js';
import { attachFiles } from '../../../common/files/attachments.js';
import { createPreview, readMailContent, writeMailContent } from '../records/content.js';
import { insertMailRow, updateMailRow } from '../records/mailRows.js';
import { findParentMail, getThreadFields } from './parentMail.js';

/**
 * Writes `input` as the sealed draft of `edit`, a result of `beginDraftEdit`.
 * Returns `{mail, parent}`: its row, and that of the mail it answers or forwards, if any.
 */
export async function writeDraft(tx, sender, edit, input) {
  const { id, storedMail, versionFields } = edit;
  const parent = await findParentMail(tx, sender, storedMail, input);
  const secureFields = getSecureFields(edit, parent, input);
  const fields = {
    ...versionFields,
    ...getThreadFields(id, parent, input),
    ...secureFields,
    fromName: sender.name,
    fromAddress: sender.email,
    to: input.to,
    cc: input.cc,
    bcc: input.bcc,
    subject: input.subject,
    sealedPreview: secureFields.secure ? null : tx.keys.sealValue(createPreview(input.body)),
    hasAttachments: input.attachmentIds.length > 0,
    scheduledAt: input.scheduledAt ? new Date(input.scheduledAt) : null,
    approverId: input.approverId ?? null,
  };

  const mail = storedMail
    ? await updateMailRow(tx, storedMail, fields)
    : await insertDraftRow(tx, sender, { id, sourceId: input.sourceId ?? null, ...fields });
  const html = storedMail ? await getRetainedHtml(tx, id, input.body) : (input.html ?? null);
  await writeMailContent(tx, mail, { body: input.body, html });
  await attachFiles(tx, sender, {
    itemId: id,
    fileIds: input.attachmentIds,
    isLocked: mail.secure,
  });
  return { mail, parent };
}

// A request that omits `secure` never turns it off, and a reply to secure mail is always secure.
function getSecureFields({ id, storedMail }, parent, input) {
  const isRequested = input.secure ?? Boolean(input.password || storedMail?.secure);
  const hasOwnPassword = storedMail?.passwordId === id;
  return {
    secure: isRequested || Boolean(parent?.secure),
    passwordId: hasOwnPassword ? id : (parent?.passwordId ?? null),
    draftHint: input.hint ?? '',
    linkDays: input.linkDays ?? DEFAULT_LINK_DAYS,
  };
}

async function insertDraftRow(tx, sender, fields) {
  const ownerFields = { companyId: sender.companyId, senderId: sender.id };
  const mail = await insertMailRow(tx, { ...fields, ...ownerFields, state: 'draft' });
  await addReaders(tx, mail.id, [sender.id], { canReadLocked: true });
  return mail;
}

// Server-made HTML says the same as the text, so an edit of the text discards it.
async function getRetainedHtml(tx, mailId, newBody) {
  const { body, html } = await readMailContent(tx, mailId);
  return body === newBody ? html : null;
}
