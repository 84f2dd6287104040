import { roomsApi } from '../../api/rooms';
import { defineQueuedAction } from '../../services/sendQueue';
import { assertOnline } from '../connectionStore';
import { createCachedStore } from '../createCachedStore';
import { createListStore } from '../createListStore';
import { adjustHomeCount } from '../homeStore';

export const roomListStore = createListStore({
  name: 'rooms',
  fetchPage: roomsApi.listRooms,
  refreshOn: ['room.changed', 'message.new', 'meeting.updated'],
});

export const roomStore = createCachedStore({
  name: 'room',
  load: roomsApi.getRoom,
  refreshOn: ['room.changed', 'meeting.updated'],
});

const queueMarkRead = defineQueuedAction('room.markRead', { send: roomsApi.markRead });

export const findListedRoom = (roomId) =>
  roomListStore.getData()?.items.find(({ id }) => id === roomId);

export async function createRoom(values) {
  assertOnline();
  const room = await roomsApi.createRoom(values);
  roomStore.setData({ id: room.id }, room);
  return room;
}

export async function addRoomMembers(roomId, memberIds) {
  assertOnline();
  roomStore.setData({ id: roomId }, await roomsApi.addMembers(roomId, memberIds));
}

export async function leaveRoom(roomId) {
  assertOnline();
  await roomsApi.leaveRoom(roomId);
  roomListStore.updateItems((rooms) => rooms.filter(({ id }) => id !== roomId));
}

export function markRoomRead(roomId, sequence) {
  const room = findListedRoom(roomId);
  if (room?.unreadCount > 0 && sequence >= room.lastMessage.sequence) clearUnreadCount(room);
  queueMarkRead({ roomId, sequence });
}

function clearUnreadCount({ id, unreadCount }) {
  roomListStore.updateItems((rooms) =>
    rooms.map((room) => (room.id === id ? { ...room, unreadCount: 0 } : room)),
  );
  adjustHomeCount('unreadMessages', -unreadCount);
}
