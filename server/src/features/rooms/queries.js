import sql from 'sql-template-tag';
import { buildReadCondition } from '../../common/access.js';
import { createNotFoundError } from '../../lib/errors.js';
import { queryPage } from '../../lib/paging.js';
import { listOngoingMeetings } from './meetings/queries.js';
import { listLastMessages } from './messageHistory.js';
import { UNREAD_COUNT_EXPRESSION } from './readPositions.js';

export async function listRooms(context, member, query) {
  const { items, nextCursor } = await queryPage(context, {
    select: buildRoomSelect(member),
    sortKeys: { 'r.last_activity_at': 'instant', 'r.id': 'id' },
    page: query,
  });
  return { items: await presentRooms(context, items), nextCursor };
}

export async function getRoom(context, member, roomId) {
  const row = await context.db.queryRow(sql`${buildRoomSelect(member)} AND r.id = ${roomId}`);
  if (!row) throw createNotFoundError();
  const [room] = await presentRooms(context, [row]);
  return room;
}

const buildRoomSelect = (member) => sql`
  SELECT r.id, r.name, r.last_sequence, r.last_activity_at,
    ${UNREAD_COUNT_EXPRESSION} AS unread_count,
    ARRAY(SELECT member_id FROM scope_readers WHERE scope_id = r.id ORDER BY 1) AS member_ids
  FROM room_read_positions p JOIN rooms r ON r.id = p.room_id
  WHERE p.member_id = ${member.id} AND ${buildReadCondition(member, sql`r.id`)}`;

async function presentRooms(context, rows) {
  const roomIds = rows.map(({ id }) => id);
  const lastMessages = indexByRoomId(await listLastMessages(context, roomIds));
  const meetings = indexByRoomId(await listOngoingMeetings(context, roomIds));
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    memberIds: row.memberIds,
    lastMessageAt: row.lastSequence > 0 ? row.lastActivityAt : null,
    lastMessage: lastMessages.get(row.id) ?? null,
    unreadCount: row.unreadCount,
    meeting: meetings.get(row.id) ?? null,
  }));
}

const indexByRoomId = (records) => new Map(records.map((record) => [record.roomId, record]));
