import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@intray/rules/limits.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const company = await server.createCompany();
after(server.close);

const listNotes = async (member, folder) => (await member.get(`/notes?folder=${folder}`)).items;

async function createNoteFixture() {
  const sender = await company.addMember('Mina Seo');
  const recipient = await company.addMember('Daniel Cho');
  const sendNote = (input) =>
    sender.post('/notes', { recipientIds: [recipient.id], body: 'Cupping at three', ...input });
  const scheduleNote = (input) =>
    sendNote({ scheduledAt: server.getTimeAfter(10 * MINUTE_MS), ...input });
  return { sender, recipient, sendNote, scheduleNote };
}

test('a note counts as unread until its recipient reads it', async () => {
  const { sender, recipient, sendNote } = await createNoteFixture();
  const { id } = await sendNote();
  assert.equal((await recipient.get('/home')).unreadNotes, 1);
  await recipient.post(`/notes/${id}/read`);
  assert.equal((await recipient.get('/home')).unreadNotes, 0);
  assert.deepEqual((await listNotes(sender, 'sent'))[0].readBy, [recipient.id]);
});

test('only the sender and recipients open or find a note', async () => {
  const { recipient, sendNote } = await createNoteFixture();
  const { id } = await sendNote();
  assert.equal((await recipient.get('/search?q=cupping')).items[0].sourceId, id);
  assert.deepEqual((await company.admin.get('/search?q=cupping')).items, []);
  await assert.rejects(company.admin.get(`/notes/${id}`), { status: 404 });
});

test('a note to a member of another company is refused', async () => {
  const { sendNote } = await createNoteFixture();
  const { admin: otherAdmin } = await server.createCompany();
  await assert.rejects(sendNote({ recipientIds: [otherAdmin.id] }), { status: 400 });
});

test('a note sent twice at once with one id arrives once', async () => {
  const { recipient, sendNote } = await createNoteFixture();
  const id = randomUUID();
  await Promise.all([sendNote({ id }), sendNote({ id })]);
  assert.equal((await listNotes(recipient, 'inbox')).length, 1);
});

test('the inbox pages newest first without gaps', async () => {
  const { recipient, sendNote } = await createNoteFixture();
  for (const body of ['first', 'second', 'third']) await sendNote({ body });
  const firstPage = await recipient.get('/notes?limit=2');
  const secondPage = await recipient.get(`/notes?limit=2&cursor=${firstPage.nextCursor}`);
  const bodies = [...firstPage.items, ...secondPage.items].map((note) => note.body);
  assert.deepEqual(bodies, ['third', 'second', 'first']);
});

for (const [delayMs, message] of [
  [2 * MINUTE_MS, /at least 5 minutes/],
  [31 * DAY_MS, /next 30 days/],
]) {
  test(`a send time ${delayMs / MINUTE_MS} minutes ahead is refused`, async () => {
    const { sendNote } = await createNoteFixture();
    const scheduledAt = server.getTimeAfter(delayMs);
    await assert.rejects(sendNote({ scheduledAt }), { status: 400, message });
  });
}

test('a scheduled note is hidden from its recipient until its send time', async () => {
  const { recipient, scheduleNote } = await createNoteFixture();
  const { id } = await scheduleNote();
  await server.advanceTime(8 * MINUTE_MS);
  await assert.rejects(recipient.get(`/notes/${id}`), { status: 404 });
  await server.advanceTime(2 * MINUTE_MS);
  assert.equal((await recipient.get(`/notes/${id}`)).state, 'sent');
});

test('a retry that arrives after the send time returns the first note', async () => {
  const { scheduleNote } = await createNoteFixture();
  const { id, scheduledAt } = await scheduleNote();
  await server.advanceTime(11 * MINUTE_MS);
  assert.equal((await scheduleNote({ id, scheduledAt })).state, 'sent');
});

test('a cancelled note is never delivered and keeps its text', async () => {
  const { sender, recipient, scheduleNote } = await createNoteFixture();
  const { id } = await scheduleNote();
  await sender.post(`/notes/${id}/cancel`);
  await server.advanceTime(11 * MINUTE_MS);
  assert.deepEqual(await listNotes(recipient, 'inbox'), []);
  const [{ state, body }] = await listNotes(sender, 'scheduled');
  assert.deepEqual({ state, body }, { state: 'cancelled', body: 'Cupping at three' });
});

test('a cancel after delivery is told "Already sent"', async () => {
  const { sender, scheduleNote } = await createNoteFixture();
  const { id } = await scheduleNote();
  await server.advanceTime(10 * MINUTE_MS);
  await assert.rejects(sender.post(`/notes/${id}/cancel`), {
    status: 409,
    message: 'Already sent',
  });
});

test('the scheduled note of a deactivated sender is not delivered', async () => {
  const { sender, recipient, scheduleNote } = await createNoteFixture();
  await scheduleNote();
  await company.deactivateMember(sender);
  await server.advanceTime(10 * MINUTE_MS);
  assert.deepEqual(await listNotes(recipient, 'inbox'), []);
});
