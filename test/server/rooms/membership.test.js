import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_ROOM_MEMBER_COUNT } from '@intray/rules/rooms/limits.js';
import sql from 'sql-template-tag';
import { startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';
import {
  createRoomFixture,
  drainEvents,
  joinMeeting,
  listEvents,
  listMessageTexts,
} from './roomFixture.js';

const server = await startTestServer();
after(server.close);
const company = await server.createCompany();

test('a repeated create request makes one room', async () => {
  const ana = await company.addMember('Ana');
  const input = { id: randomUUID(), name: 'Launch', memberIds: [ana.id] };
  await Promise.all([ana.post('/rooms', input), ana.post('/rooms', input)]);
  assert.equal((await ana.get('/rooms')).items.length, 1);
});

test('the room with the newest message is listed first, with that message', async () => {
  const { ana, messagesPath } = await createRoomFixture(company);
  await ana.post('/rooms', { name: 'Newer room' });
  const message = await ana.post(messagesPath, { emoticonId: 'coffee' });
  assert.deepEqual((await ana.get('/rooms')).items[0].lastMessage, message);
});

test('a member of another company cannot be added', async () => {
  const { ana, roomPath } = await createRoomFixture(company);
  const { admin } = await server.createCompany();
  await assert.rejects(ana.post(`${roomPath}/members`, { memberIds: [admin.id] }), { status: 400 });
});

test('an added member reads the history, and none of it is unread', async () => {
  const { ana, cho, roomPath, messagesPath } = await createRoomFixture(company);
  await ana.post(messagesPath, { text: 'Earlier' });
  await ana.post(`${roomPath}/members`, { memberIds: [cho.id] });
  assert.deepEqual(await listMessageTexts(cho, messagesPath), ['Earlier']);
  assert.equal((await cho.get(roomPath)).unreadCount, 0);
});

test('a member who left gets no further messages or meeting events', async () => {
  const { ana, ben, room, roomPath, messagesPath } = await createRoomFixture(company);
  const client = await openTestSocket(server, ben);
  await ben.post(`${roomPath}/leave`);
  await ana.post(messagesPath, { text: 'After Ben left' });
  await joinMeeting(server, ana, room);
  await drainEvents(client, ben);
  assert.deepEqual(listEvents(client, 'message.new'), []);
  assert.deepEqual(listEvents(client, 'meeting.updated'), []);
});

test('a room that was left no longer counts on Home', async () => {
  const { ana, ben, roomPath, messagesPath } = await createRoomFixture(company);
  await ana.post(messagesPath, { text: 'Unread' });
  await ben.post(`${roomPath}/leave`);
  assert.equal((await ben.get('/home')).unreadMessages, 0);
});

test('a deactivated member does not count toward the limit of a room', async () => {
  const { ana, ben, cho, room, roomPath } = await createRoomFixture(company);
  const guests = await server.context.db.queryRows(sql`
    INSERT INTO members (id, company_id, user_id, name, email, role, created_at)
    SELECT gen_random_uuid(), company_id, 'guest' || n, 'Guest', n || email, role, created_at
    FROM members, generate_series(1, ${MAX_ROOM_MEMBER_COUNT - room.memberIds.length}) n
    WHERE id = ${ana.id} RETURNING id`);
  await ana.post(`${roomPath}/members`, { memberIds: guests.map(({ id }) => id) });
  const addCho = () => ana.request('POST', `${roomPath}/members`, { memberIds: [cho.id] });
  assert.equal((await addCho()).status, 400);

  await company.deactivateMember(ben);
  assert.equal((await addCho()).status, 200);
});

const ROOM_REQUESTS = [
  ['GET', ''],
  ['GET', '/messages'],
  ['GET', '/meetings'],
  ['POST', '/messages', { text: 'Hello' }],
  ['POST', '/members', { memberIds: [company.admin.id] }],
  ['POST', '/read'],
  ['POST', '/leave'],
];

for (const [method, suffix, body] of ROOM_REQUESTS) {
  test(`${method} /rooms/:id${suffix} is a 404 for an administrator outside the room`, async () => {
    const { roomPath } = await createRoomFixture(company);
    assert.equal((await company.admin.request(method, roomPath + suffix, body)).status, 404);
  });
}
