import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR_MS } from '@intray/rules/limits.js';
import { MAX_MESSAGE_LENGTH } from '@intray/rules/rooms/limits.js';
import { startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';
import { createRoomFixture, listMessageTexts, sendNumberedMessages } from './roomFixture.js';

const server = await startTestServer();
after(server.close);
const company = await server.createCompany();

test('message.send without a requestId reaches the other member', async () => {
  const { ana, ben, room } = await createRoomFixture(company);
  const sender = await openTestSocket(server, ana);
  const recipient = await openTestSocket(server, ben);
  sender.socket.send(
    JSON.stringify({ type: 'message.send', data: { roomId: room.id, text: '<b>10*20</b>' } }),
  );
  const { senderId, text } = await recipient.waitForEvent('message.new');
  assert.deepEqual({ senderId, text }, { senderId: ana.id, text: '<b>10*20</b>' });
});

test('a message repeated over REST and the socket is stored once', async () => {
  const { ana, room, messagesPath } = await createRoomFixture(company);
  const client = await openTestSocket(server, ana);
  const message = { id: randomUUID(), roomId: room.id, text: 'Once' };
  await Promise.all([ana.post(messagesPath, message), client.sendRequest('message.send', message)]);
  assert.deepEqual(await listMessageTexts(ana, messagesPath), ['Once']);
});

test('a clock that moves backward does not reorder messages', async () => {
  const { ana, messagesPath } = await createRoomFixture(company);
  await ana.post(messagesPath, { text: 'First' });
  await server.setTime(server.clock.now() - HOUR_MS);
  await ana.post(messagesPath, { text: 'Second' });
  assert.deepEqual(await listMessageTexts(ana, messagesPath), ['First', 'Second']);
});

test('a new message does not shift the next page of history', async () => {
  const { ana, room, messagesPath } = await createRoomFixture(company);
  await sendNumberedMessages(ana, room, 4);
  const { nextCursor } = await ana.get(`${messagesPath}?limit=2`);
  await ana.post(messagesPath, { text: 'Newer' });
  const texts = await listMessageTexts(ana, `${messagesPath}?limit=2&cursor=${nextCursor}`);
  assert.deepEqual(texts, ['Message 1', 'Message 2']);
});

test('after returns the messages that directly follow a sequence', async () => {
  const { ana, room, messagesPath } = await createRoomFixture(company);
  await sendNumberedMessages(ana, room, 5);
  const texts = await listMessageTexts(ana, `${messagesPath}?limit=2&after=1`);
  assert.deepEqual(texts, ['Message 2', 'Message 3']);
});

test('around returns an old message with its neighbors', async () => {
  const { ana, room, messagesPath } = await createRoomFixture(company);
  const messages = await sendNumberedMessages(ana, room, 7);
  const texts = await listMessageTexts(ana, `${messagesPath}?limit=3&around=${messages[2].id}`);
  assert.deepEqual(texts, ['Message 2', 'Message 3', 'Message 4']);
});

test('a mention notification links to its message', async () => {
  const { ana, ben, room, messagesPath } = await createRoomFixture(company);
  const message = await ana.post(messagesPath, { text: '@Ben check' });
  const { items } = await ben.get('/notifications?module=mention');
  assert.deepEqual(items[0].link, { type: 'chat', id: room.id, messageId: message.id });
});

test('a mention does not notify a colleague outside the room', async () => {
  const { ana, cho, messagesPath } = await createRoomFixture(company);
  await ana.post(messagesPath, { text: '@Cho check', mentionIds: [cho.id] });
  assert.deepEqual((await cho.get('/notifications')).items, []);
});

test('reading a room marks its notifications as read', async () => {
  const { ana, ben, roomPath, messagesPath } = await createRoomFixture(company);
  await ana.post(messagesPath, { text: '@Ben check' });
  await ben.post(`${roomPath}/read`);
  assert.equal((await ben.get('/home')).unreadNotifications, 0);
});

test('a reply neither counts as unread nor hides earlier unread messages', async () => {
  const { ana, ben, room, messagesPath } = await createRoomFixture(company);
  await sendNumberedMessages(ana, room, 2);
  await ben.post(messagesPath, { text: 'Written offline' });
  assert.equal((await ben.get('/home')).unreadMessages, 2);
});

test('a late read request does not make messages unread again', async () => {
  const { ana, ben, room, roomPath } = await createRoomFixture(company);
  await sendNumberedMessages(ana, room, 3);
  await ben.post(`${roomPath}/read`, { sequence: 2 });
  await ben.post(`${roomPath}/read`, { sequence: 1 });
  assert.equal((await ben.get(roomPath)).unreadCount, 1);
});

test('a read position past the end does not hide later messages', async () => {
  const { ana, ben, room, roomPath } = await createRoomFixture(company);
  await ben.post(`${roomPath}/read`, { sequence: 1000 });
  await sendNumberedMessages(ana, room, 1);
  assert.equal((await ben.get(roomPath)).unreadCount, 1);
});

test('only room members can fetch an attachment', async () => {
  const { ana, ben, cho, messagesPath } = await createRoomFixture(company);
  const file = await ana.uploadFile({ name: 'plan.txt', content: 'Plan' });
  await ana.post(messagesPath, { attachmentId: file.id });
  assert.equal(String(await ben.get(`/files/${file.id}`)), 'Plan');
  await assert.rejects(cho.get(`/files/${file.id}`), { status: 404 });
});

test("someone else's private upload cannot be attached", async () => {
  const { ana, cho, messagesPath } = await createRoomFixture(company);
  const file = await cho.uploadFile({ name: 'private.txt', content: 'Private' });
  await assert.rejects(ana.post(messagesPath, { attachmentId: file.id }), { status: 404 });
});

test('only room members find a message in search', async () => {
  const { ana, ben, cho, messagesPath } = await createRoomFixture(company);
  const message = await ana.post(messagesPath, { text: 'The grinder arrived' });
  assert.equal((await ben.get('/search?q=grinder')).items[0].link.messageId, message.id);
  assert.deepEqual((await cho.get('/search?q=grinder')).items, []);
});

const INVALID_MESSAGES = {
  'no content': {},
  'blank text': { text: ' \n' },
  'text over the limit': { text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) },
  'an object as text': { text: {} },
  'an unknown emoticon': { emoticonId: 'unknown' },
};

for (const [description, body] of Object.entries(INVALID_MESSAGES)) {
  test(`a message with ${description} is refused`, async () => {
    const { ana, messagesPath } = await createRoomFixture(company);
    await assert.rejects(ana.post(messagesPath, body), { status: 400 });
  });
}
