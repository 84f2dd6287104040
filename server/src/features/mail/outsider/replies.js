import { isDeepStrictEqual } from 'node:util';
import { MAIL_ERROR_CODES } from '@intray/rules/mail/errorCodes.js';
import { MAX_REPLIES_PER_LINK, MAX_UPLOADS_PER_LINK } from '@intray/rules/mail/limits.js';
import { createReplySubject } from '@intray/rules/mail/replies.js';
import sql from 'sql-template-tag';
import { loadAttachmentsByItemId } from '../../../common/files/attachments.js';
import { assertCanAttach, storeUpload } from '../../../common/files/fileAccess.js';
import { getMember } from '../../../common/members.js';
import { claimRecordId } from '../../../common/recordIds.js';
import { createConflictError } from '../../../lib/errors.js';
import { writeDeliveries } from '../delivery/startDeliveries.js';
import { insertExternalMail } from '../receiving/insertExternalMail.js';
import { decodeMailContent } from '../records/content.js';
import { lockMailRow } from '../records/mailRows.js';
import { createMessageId, limitReferences } from '../records/messageIds.js';
import { getUnlockedLink } from '../secure/links.js';

export async function uploadReplyFile(context, unlockToken, request) {
  const link = await getUnlockedLink(context, unlockToken);
  const allowedCount = await context.db.execute(sql`
    UPDATE mail_deliveries SET upload_count = upload_count + 1
    WHERE id = ${link.delivery.id} AND upload_count < ${MAX_UPLOADS_PER_LINK}`);
  if (allowedCount === 0) throw createLimitError(`${MAX_UPLOADS_PER_LINK} files`);
  return storeUpload(context, toPrincipal(link), request);
}

/** Delivers an outsider's reply to the sender, as secure mail with the same password. */
export async function sendReply(tx, unlockToken, input) {
  const link = await getUnlockedLink(tx, unlockToken);
  await lockMailRow(tx, link.mail.id);
  const { id, isRepeat } = await claimRecordId(tx, toPrincipal(link), 'mail', input.id);
  if (!isRepeat) await insertReply(tx, link, { ...input, id });
  const replies = await listReplies(tx, link);
  if (replies.length > MAX_REPLIES_PER_LINK) {
    throw createLimitError(`${MAX_REPLIES_PER_LINK} replies`);
  }
  const reply = replies.find((candidate) => candidate.id === id);
  if (!hasSameContent(reply, input)) {
    throw createConflictError(
      'An earlier version of this reply was already sent',
      MAIL_ERROR_CODES.alreadySent,
    );
  }
  return reply;
}

const hasSameContent = (reply, input) =>
  reply?.body === input.body &&
  isDeepStrictEqual(
    reply.attachments.map((file) => file.id),
    input.attachmentIds,
  );

/** Returns the replies sent through a link, oldest first. */
export async function listReplies(context, { mail, delivery }) {
  const rows = await context.db.queryRows(sql`
    SELECT m.id, m.sent_at, c.sealed_content FROM mails m JOIN mail_contents c ON c.mail_id = m.id
    WHERE m.password_id = ${mail.passwordId} AND m.reply_to_id = ${mail.id}
      AND m.sender_id IS NULL AND m.from_address = ${delivery.address}
    ORDER BY m.sent_at`);
  const replyIds = rows.map((row) => row.id);
  const filesByReplyId = await loadAttachmentsByItemId(context, replyIds);
  return rows.map((row) => ({
    id: row.id,
    body: decodeMailContent(context, row).body,
    attachments: filesByReplyId.get(row.id),
    sentAt: row.sentAt,
  }));
}

async function insertReply(tx, link, { id, body, attachmentIds }) {
  const { mail, delivery } = link;
  const sender = await getMember(tx, mail.senderId);
  if (!sender.active) throw createConflictError(`${sender.name} can no longer receive mail here`);
  await assertCanAttach(tx, toPrincipal(link), attachmentIds);

  await insertExternalMail(tx, {
    fields: {
      id,
      companyId: mail.companyId,
      fromName: mail.names[delivery.address] ?? '',
      fromAddress: delivery.address,
      to: [sender.email],
      names: { [sender.email]: sender.name },
      subject: createReplySubject(mail.subject),
      conversationId: mail.conversationId,
      replyToId: mail.id,
      messageId: createMessageId(sender.email),
      referenceIds: limitReferences([...mail.referenceIds, mail.messageId]),
      secure: true,
      passwordId: mail.passwordId,
      sentAt: tx.clock.now(),
    },
    content: { body, html: null },
    files: attachmentIds.map((fileId) => ({ id: fileId })),
    memberIds: [sender.id],
  });
  await writeDeliveries(tx, id, [
    { address: sender.email, memberId: sender.id, state: 'delivered' },
  ]);
}

// An outsider has no account, so their delivery owns their uploads and record ids.
const toPrincipal = ({ mail, delivery }) => ({ id: delivery.id, companyId: mail.companyId });

const createLimitError = (limit) =>
  createConflictError(`This link takes at most ${limit}. Ask the sender for a new secure mail.`);
