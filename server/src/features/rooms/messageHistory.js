import sql, { raw } from 'sql-template-tag';
import { buildReadCondition } from '../../common/access.js';
import { loadAttachmentsByItemId } from '../../common/files/attachments.js';
import { createNotFoundError } from '../../lib/errors.js';
import { queryPage } from '../../lib/paging.js';

const MESSAGE_SELECT = raw(`
  SELECT m.id, m.room_id, m.sequence, m.sender_id, m.text, m.emoticon_id, m.mention_ids,
    m.attachment_id, m.sent_at
  FROM chat_messages m`);

/** Returns a page of messages, newest first, and the room's `lastSequence`. */
export async function listMessages(context, member, roomId, query) {
  const room = await context.db.queryRow(sql`
    SELECT id, last_sequence FROM rooms r
    WHERE id = ${roomId} AND ${buildReadCondition(member, sql`r.id`)}`);
  if (!room) throw createNotFoundError();
  const maxSequence = Math.min(room.lastSequence, await getPageUpperBound(context, roomId, query));
  const { items, nextCursor } = await queryPage(context, {
    select: sql`${MESSAGE_SELECT} WHERE m.room_id = ${roomId} AND m.sequence <= ${maxSequence}`,
    sortKeys: { 'm.sequence': 'integer' },
    page: query,
  });
  return {
    items: await addAttachments(context, items),
    nextCursor,
    lastSequence: room.lastSequence,
  };
}

async function getPageUpperBound(context, roomId, { after, around, limit }) {
  if (!around) return after === undefined ? Infinity : after + limit;
  const { sequence } = await getMessage(context, roomId, around);
  return sequence + Math.floor(limit / 2);
}

/** Returns a message without an access check, or throws a 404 if `roomId` does not hold it. */
export async function getMessage(context, roomId, messageId) {
  const [message] = await queryMessages(
    context,
    sql`WHERE m.id = ${messageId} AND m.room_id = ${roomId}`,
  );
  if (!message) throw createNotFoundError();
  return message;
}

export const listLastMessages = (context, roomIds) =>
  queryMessages(
    context,
    sql`JOIN rooms r ON r.id = m.room_id AND r.last_sequence = m.sequence
      WHERE r.id = ANY (${roomIds})`,
  );

const queryMessages = async (context, clauses) =>
  addAttachments(context, await context.db.queryRows(sql`${MESSAGE_SELECT} ${clauses}`));

async function addAttachments(context, rows) {
  const itemIds = rows.filter((row) => row.attachmentId).map((row) => row.id);
  const filesByItemId =
    itemIds.length > 0 ? await loadAttachmentsByItemId(context, itemIds) : new Map();
  return rows.map((row) => ({ ...row, attachment: filesByItemId.get(row.id)?.[0] ?? null }));
}
