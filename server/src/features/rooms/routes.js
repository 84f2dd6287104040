import {
  addedMembersSchema,
  messageQuerySchema,
  messageSchema,
  readPositionSchema,
  roomSchema,
} from '@intray/rules/rooms/schemas.js';
import { pageQuerySchema } from '@intray/rules/schemas.js';
import { listMeetings } from './meetings/queries.js';
import { addRoomMembers, createRoom, leaveRoom } from './membership.js';
import { listMessages } from './messageHistory.js';
import { getRoom, listRooms } from './queries.js';
import { markRoomRead } from './readPositions.js';
import { sendMessage } from './sendMessage.js';

export const roomRoutes = [
  {
    method: 'GET',
    url: '/rooms',
    summary: 'List my rooms, the most recently active first',
    query: pageQuerySchema,
    handle: ({ context, member, query }) => listRooms(context, member, query),
  },
  {
    method: 'POST',
    url: '/rooms',
    summary: 'Create a room',
    body: roomSchema,
    handleInTransaction: ({ tx, member, body }) => createRoom(tx, member, body),
  },
  {
    method: 'GET',
    url: '/rooms/:id',
    summary: 'Get a room, with its meeting if one is in progress',
    handle: ({ context, member, params }) => getRoom(context, member, params.id),
  },
  {
    method: 'POST',
    url: '/rooms/:id/members',
    summary: 'Add members to a room',
    body: addedMembersSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      addRoomMembers(tx, member, params.id, body.memberIds),
  },
  {
    method: 'POST',
    url: '/rooms/:id/leave',
    summary: 'Leave a room',
    handleInTransaction: ({ tx, member, params }) => leaveRoom(tx, member, params.id),
  },
  {
    method: 'GET',
    url: '/rooms/:id/messages',
    summary: 'List messages: the newest, those just after a sequence, or those around a message id',
    query: messageQuerySchema,
    handle: ({ context, member, params, query }) => listMessages(context, member, params.id, query),
  },
  {
    method: 'POST',
    url: '/rooms/:id/messages',
    summary: 'Send a message',
    body: messageSchema,
    handleInTransaction: ({ tx, member, params, body }) => sendMessage(tx, member, params.id, body),
  },
  {
    method: 'POST',
    url: '/rooms/:id/read',
    summary: 'Mark messages as read up to a sequence; without one, all of them',
    body: readPositionSchema,
    handleInTransaction: ({ tx, member, params, body }) =>
      markRoomRead(tx, member, params.id, body.sequence),
  },
  {
    method: 'GET',
    url: '/rooms/:id/meetings',
    summary: 'List the video meetings of a room',
    query: pageQuerySchema,
    handle: ({ context, member, params, query }) => listMeetings(context, member, params.id, query),
  },
];
