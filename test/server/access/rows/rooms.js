import { openTestSocket } from '../../../support/testSocket.js';
import { HIDDEN, PERSONAL, PERSONAL_LIST, PRIVATE_MARKER, SAME_COMPANY } from '../policies.js';

async function createRoom({ owner, reader }) {
  const room = await owner.post('/rooms', { name: PRIVATE_MARKER, memberIds: [reader.id] });
  await reader.post(`/rooms/${room.id}/messages`, { text: PRIVATE_MARKER });
  return room;
}

/** Returns a room in whose meeting `owner` and `reader` are, with the `peerId` of `reader`. */
async function createMeeting(fixture) {
  const room = await createRoom(fixture);
  await joinMeeting(fixture.server, fixture.owner, room);
  return { ...room, peerId: await joinMeeting(fixture.server, fixture.reader, room) };
}

async function joinMeeting(server, member, room) {
  member.connection = await openTestSocket(server, member);
  const { data } = await member.connection.sendRequest('meeting.join', { roomId: room.id });
  return data.result.peerId;
}

const createRoomRow = (operation, body) => [operation, HIDDEN, { create: createRoom, body }];
const selectRoom = ({ record }) => ({ roomId: record.id });

export const ROOM_ROWS = [
  ['GET /rooms', PERSONAL_LIST, { create: createRoom }],
  [
    'POST /rooms',
    SAME_COMPANY,
    { body: ({ reader }) => ({ name: 'Fair', memberIds: [reader.id] }) },
  ],
  createRoomRow('GET /rooms/:id'),
  createRoomRow('POST /rooms/:id/members', ({ admin }) => ({ memberIds: [admin.id] })),
  createRoomRow('POST /rooms/:id/leave'),
  createRoomRow('GET /rooms/:id/messages'),
  createRoomRow('POST /rooms/:id/messages', { text: 'Hello' }),
  createRoomRow('POST /rooms/:id/read'),
  ['GET /rooms/:id/meetings', HIDDEN, { create: createMeeting }],

  createRoomRow('EVENT message.send', ({ record }) => ({ roomId: record.id, text: 'Hello' })),
  createRoomRow('EVENT meeting.join', selectRoom),
  ['EVENT meeting.leave', PERSONAL, { create: createMeeting, body: selectRoom }],
  ['EVENT meeting.media', HIDDEN, { create: createMeeting, body: selectRoom }],
  [
    'EVENT meeting.signal',
    HIDDEN,
    {
      create: createMeeting,
      body: ({ record }) => ({
        toPeerId: record.peerId,
        description: { type: 'offer', sdp: 'v=0' },
      }),
    },
  ],
];
