import { MAX_ROOM_MEMBER_COUNT } from '@intray/rules/rooms/limits.js';
import sql from 'sql-template-tag';
import { addReaders, removeReaders } from '../../common/access.js';
import { requireActiveMembers } from '../../common/members.js';
import { deleteNotifications, notifyMembers } from '../../common/notifications.js';
import { publishToMembers, publishToReaders } from '../../common/realtime/publish.js';
import { claimRecordId } from '../../common/recordIds.js';
import { createFieldError } from '../../lib/errors.js';
import { removePeers } from './meetings/leaveMeetings.js';
import { getRoom } from './queries.js';
import { createReadPositions } from './readPositions.js';
import { lockReadableRoom } from './roomAccess.js';

export async function createRoom(tx, creator, input) {
  const { id, isRepeat } = await claimRecordId(tx, creator, 'room', input.id);
  if (!isRepeat) {
    const room = await tx.db.queryRow(sql`
      INSERT INTO rooms (id, company_id, name, last_activity_at)
      VALUES (${id}, ${creator.companyId}, ${input.name}, ${tx.clock.now()})
      RETURNING id, name, last_sequence`);
    await insertMembers(tx, creator, room, [creator.id, ...input.memberIds]);
  }
  return getRoom(tx, creator, id);
}

export async function addRoomMembers(tx, member, roomId, memberIds) {
  await insertMembers(tx, member, await lockReadableRoom(tx, member, roomId), memberIds);
  return getRoom(tx, member, roomId);
}

export async function leaveRoom(tx, member, roomId) {
  await lockReadableRoom(tx, member, roomId);
  await removePeers(tx, roomId, sql`member_id = ${member.id}`);
  await removeReaders(tx, [roomId], [member.id]);
  await deleteNotifications(tx, roomId, [member.id]);
  publishToReaders(tx, roomId, 'room.changed', { id: roomId });
  publishToMembers(tx, [member.id], 'room.changed', { id: roomId });
}

async function insertMembers(tx, actor, room, memberIds) {
  await requireActiveMembers(tx, actor.companyId, memberIds, 'memberIds');
  const addedIds = await addReaders(tx, room.id, memberIds);
  if ((await countActiveMembers(tx, room.id)) > MAX_ROOM_MEMBER_COUNT) {
    throw createFieldError('memberIds', `A room can have at most ${MAX_ROOM_MEMBER_COUNT} members`);
  }
  await createReadPositions(tx, room, addedIds);
  const recipientIds = addedIds.filter((id) => id !== actor.id);
  await notifyMembers(tx, recipientIds, {
    module: 'chat',
    sourceId: room.id,
    text: `${actor.name} added you to ${room.name}`,
  });
  publishToReaders(tx, room.id, 'room.changed', { id: room.id });
}

// A deactivated member cannot leave, so counting them would fill a room permanently.
const countActiveMembers = (tx, roomId) =>
  tx.db.queryValue(sql`
    SELECT count(*) FROM scope_readers r JOIN members m ON m.id = r.member_id
    WHERE r.scope_id = ${roomId} AND m.active`);
