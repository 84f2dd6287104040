import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';

const server = await startTestServer();
const company = await server.createCompany();
const sender = await company.addMember('Mina Seo');
after(server.close);

const addRecipient = () => company.addMember('Tom Reyes');
const sendNote = (...recipients) =>
  sender.post('/notes', { recipientIds: recipients.map(({ id }) => id), body: 'Call me' });
const sendMail = (recipient) => sender.post('/mail', { to: [recipient.email], subject: 'Prices' });

const getFeed = (member, query = '') => member.get(`/notifications?${query}`);
const listSourceIds = ({ items }) => items.map((notification) => notification.sourceId);
const countUnread = async (member) => (await member.get('/home')).unreadNotifications;

test('a new notification arrives on the socket as the feed lists it', async () => {
  const recipient = await addRecipient();
  const { waitForEvent } = await openTestSocket(server, recipient);
  await sendNote(recipient);
  const frameData = await waitForEvent('notification.new');
  assert.deepEqual((await getFeed(recipient)).items, [{ ...frameData, recipientId: recipient.id }]);
});

test('a notification links to its source', async () => {
  const recipient = await addRecipient();
  const note = await sendNote(recipient);
  assert.deepEqual((await getFeed(recipient)).items[0].link, { type: 'note', id: note.id });
});

test('the module filter leaves out other modules', async () => {
  const recipient = await addRecipient();
  const mail = await sendMail(recipient);
  await sendNote(recipient);
  assert.deepEqual(listSourceIds(await getFeed(recipient, 'module=mail')), [mail.id]);
});

test('a notification that arrives between two pages causes no gap or repeat', async () => {
  const recipient = await addRecipient();
  const notes = [await sendNote(recipient), await sendNote(recipient), await sendNote(recipient)];
  const firstPage = await getFeed(recipient, 'limit=2');
  await sendNote(recipient);
  const secondPage = await getFeed(recipient, `limit=2&cursor=${firstPage.nextCursor}`);
  const expectedIds = notes.map((note) => note.id).reverse();
  assert.deepEqual([firstPage, secondPage].flatMap(listSourceIds), expectedIds);
});

test('marking one notification as read leaves the others unread', async () => {
  const recipient = await addRecipient();
  await sendNote(recipient);
  await sendMail(recipient);
  await recipient.post('/notifications/read', { ids: [(await getFeed(recipient)).items[0].id] });
  const readStates = (await getFeed(recipient)).items.map((notification) => notification.read);
  assert.deepEqual(readStates, [true, false]);
});

test("Mark all read clears the member's count and not another recipient's", async () => {
  const recipients = [await addRecipient(), await addRecipient()];
  await sendNote(...recipients);
  await sendNote(...recipients);
  await recipients[0].post('/notifications/read');
  assert.deepEqual(await Promise.all(recipients.map(countUnread)), [0, 2]);
});

test('an empty list of ids marks nothing as read', async () => {
  const recipient = await addRecipient();
  await sendNote(recipient);
  await recipient.post('/notifications/read', { ids: [] });
  assert.equal(await countUnread(recipient), 1);
});

test("marking as read tells the member's other devices", async () => {
  const recipient = await addRecipient();
  await sendNote(recipient);
  const { waitForEvent } = await openTestSocket(server, recipient);
  await recipient.post('/notifications/read');
  assert.deepEqual(await waitForEvent('notification.changed'), {});
});

test('a muted module adds nothing to the feed or the socket', async () => {
  const recipient = await addRecipient();
  await recipient.patch('/me', { mutedModules: ['note'] });
  const { waitForEvent } = await openTestSocket(server, recipient);
  await sendNote(recipient, sender);
  const mail = await sendMail(recipient);
  assert.equal((await waitForEvent('notification.new')).sourceId, mail.id);
  assert.deepEqual(listSourceIds(await getFeed(recipient)), [mail.id]);
});

test('a mention arrives although chat is muted', async () => {
  const recipient = await addRecipient();
  await recipient.patch('/me', { mutedModules: ['chat'] });
  const room = await sender.post('/rooms', { name: 'Sales', memberIds: [recipient.id] });
  const message = await sender.post(`/rooms/${room.id}/messages`, { text: '@Tom Reyes check' });
  assert.deepEqual(listSourceIds(await getFeed(recipient)), [message.id]);
});
