import { MAX_ROOM_MEMBER_COUNT } from '@intray/rules/rooms/limits.js';
import sql from 'sql-template-tag';
import { addReaders, listReaderIds, removeReaders } from '../../common/access.js';
import { requireActiveMembers } from '../../common/members.js';
import { deleteNotifications, notifyMembers } from '../../common/notifications.js';
import { publishToMembers, publishToReaders } from '../../common/realtime/publish.js';
import { claimRecordId } from '../../common/recordIds.js';
import { createFieldError } from '../../lib/errors.js';
import { runTransaction } from '../../lib/transactions.js';
import { removePeers } from './meetings/leave.js';
import { createReadPositions } from './readPositions.js';
import { lockMemberRoom } from './roomAccess.js';
import { getRoom } from './roomQueries.js';

export const createRoom = (context, creator, input) =>
  runTransaction(context, async (tx) => {
    const { id, isRepeat } = await claimRecordId(tx, creator, 'room', input.id);
    if (!isRepeat) {
      const room = await tx.db.queryRow(sql`
        INSERT INTO rooms (id, company_id, name, last_activity_at)
        VALUES (${id}, ${creator.companyId}, ${input.name}, ${tx.clock.now()})
        RETURNING id, name, last_sequence`);
      await insertMembers(tx, creator, room, [creator.id, ...input.memberIds]);
    }
    return getRoom(tx, creator, id);
  });

export const addRoomMembers = (context, member, roomId, memberIds) =>
  runTransaction(context, async (tx) => {
    await insertMembers(tx, member, await lockMemberRoom(tx, member, roomId), memberIds);
    return getRoom(tx, member, roomId);
  });

export const leaveRoom = (context, member, roomId) =>
  runTransaction(context, async (tx) => {
    await lockMemberRoom(tx, member, roomId);
    await removePeers(tx, roomId, sql`member_id = ${member.id}`);
    await removeReaders(tx, [roomId], [member.id]);
    await deleteNotifications(tx, roomId, [member.id]);
    publishToReaders(tx, roomId, 'room.changed', { id: roomId });
    publishToMembers(tx, [member.id], 'room.changed', { id: roomId });
  });

async function insertMembers(tx, actor, room, memberIds) {
  await requireActiveMembers(tx, actor.companyId, memberIds, 'memberIds');
  const addedIds = await addReaders(tx, room.id, memberIds);
  if ((await listReaderIds(tx, room.id)).length > MAX_ROOM_MEMBER_COUNT) {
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
