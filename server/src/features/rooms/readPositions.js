import { MAX_UNREAD_COUNT } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { markNotificationsRead } from '../../common/notifications.js';
import { publishToMembers } from '../../common/realtime/publish.js';
import { lockReadableRoom } from './roomAccess.js';

/** The number of others' messages after the position `room_read_positions p`. */
export const UNREAD_COUNT_EXPRESSION = sql`(
  SELECT count(*) FROM (
    SELECT FROM chat_messages
    WHERE room_id = p.room_id AND sequence > p.read_sequence AND sender_id <> p.member_id
    ORDER BY sequence LIMIT ${MAX_UNREAD_COUNT}) unread)`;

export const countUnreadMessages = (context, member) =>
  context.db.queryRow(sql`
    SELECT coalesce(sum(${UNREAD_COUNT_EXPRESSION}), 0) AS unread_messages
    FROM room_read_positions p WHERE p.member_id = ${member.id}`);

/** New members can read a room's history, but it does not count as unread. */
export const createReadPositions = (tx, room, memberIds) =>
  tx.db.execute(sql`
    INSERT INTO room_read_positions (room_id, member_id, read_sequence)
    SELECT ${room.id}, unnest(${memberIds}::uuid[]), ${room.lastSequence}`);

/** Moves the sender past their own message, unless that would skip unread ones. */
export const advanceSenderPosition = (tx, room, senderId) =>
  tx.db.execute(sql`
    UPDATE room_read_positions SET read_sequence = read_sequence + 1
    WHERE room_id = ${room.id} AND member_id = ${senderId} AND read_sequence = ${room.lastSequence}`);

/** Also marks as read the notifications about the room and about the mentions up to `sequence`. */
export async function markRoomRead(tx, member, roomId, sequence = Infinity) {
  const room = await lockReadableRoom(tx, member, roomId);
  const readSequence = Math.min(sequence, room.lastSequence);
  const messageIds = await listUnreadMentionIds(tx, member, roomId, readSequence);
  await markNotificationsRead(tx, member, { sourceIds: [roomId, ...messageIds] });
  const changedCount = await tx.db.execute(sql`
    UPDATE room_read_positions SET read_sequence = ${readSequence}
    WHERE room_id = ${roomId} AND member_id = ${member.id} AND read_sequence < ${readSequence}`);
  if (changedCount > 0) publishToMembers(tx, [member.id], 'room.changed', { id: roomId });
}

const listUnreadMentionIds = (context, member, roomId, maxSequence) =>
  context.db.queryValues(sql`
    SELECT m.id FROM room_read_positions p
    JOIN chat_messages m ON m.room_id = p.room_id AND m.sequence > p.read_sequence
    WHERE p.room_id = ${roomId} AND p.member_id = ${member.id}
      AND m.sequence <= ${maxSequence} AND p.member_id = ANY (m.mention_ids)`);
