import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR_MS } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { createMailFixture, listMailIds, listMailNotifications } from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

const moveMail = (member, { id }, folder, fields) =>
  member.patch('/mail', { ids: [id], folder, ...fields });

const isStored = async ({ id }) =>
  Boolean(await server.context.db.queryRow(sql`SELECT id FROM mails WHERE id = ${id}`));

async function deletePermanently(member, mail) {
  await moveMail(member, mail, 'trash');
  await member.post('/mail/trash/empty');
}

async function createConversationFixture() {
  const fixture = await createMailFixture(server);
  const first = await fixture.submitMail();
  const second = await fixture.submitMail({ replyToId: first.id });
  return { ...fixture, first, second };
}

test('Home counts the unread mail in the Inbox', async () => {
  const { recipient, first } = await createConversationFixture();
  await recipient.patch('/mail', { ids: [first.id], read: true });
  assert.equal((await recipient.get('/home')).unreadMail, 1);
});

for (const threads of [true, false]) {
  test(`paging with threads=${threads} is not shifted by new mail`, async () => {
    const { recipient, submitMail } = await createMailFixture(server);
    const older = await submitMail();
    await submitMail();
    const { nextCursor } = await recipient.get(`/mail?threads=${threads}&limit=1`);
    await submitMail();
    const query = `threads=${threads}&cursor=${nextCursor}`;
    assert.deepEqual(await listMailIds(recipient, 'inbox', query), [older.id]);
  });

  test(`each chip with threads=${threads} lists only its mail`, async () => {
    const { sender, recipient, submitMail } = await createMailFixture(server);
    const file = await sender.uploadFile({ name: 'a.txt', content: 'a' });
    const unread = await submitMail();
    const starred = await submitMail();
    const files = await submitMail({ attachmentIds: [file.id] });
    await recipient.patch('/mail', { ids: [starred.id, files.id], read: true });
    await recipient.patch('/mail', { ids: [starred.id], starred: true });
    for (const [filter, mail] of Object.entries({ unread, starred, files })) {
      const query = `threads=${threads}&filter=${filter}`;
      assert.deepEqual(await listMailIds(recipient, 'inbox', query), [mail.id]);
    }
  });
}

test('the text filter stays within its folder', async () => {
  const { recipient, submitMail } = await createMailFixture(server);
  await submitMail();
  const match = await submitMail({ body: 'Decaf is back' });
  await moveMail(recipient, await submitMail({ body: 'Decaf is out' }), 'trash');
  assert.deepEqual(await listMailIds(recipient, 'inbox', 'q=decaf'), [match.id]);
});

test('paging through a text filter is not shifted by new mail', async () => {
  const { recipient, submitMail } = await createMailFixture(server);
  const older = await submitMail();
  await submitMail();
  const { nextCursor } = await recipient.get('/mail?q=prices&limit=1');
  await submitMail();
  const query = `q=prices&cursor=${nextCursor}`;
  assert.deepEqual(await listMailIds(recipient, 'inbox', query), [older.id]);
});

test('the text filter leaves out mail that has only the parts of a word', async () => {
  const { recipient, submitMail } = await createMailFixture(server);
  await submitMail({ body: 'With the beans' });
  assert.deepEqual(await listMailIds(recipient, 'inbox', 'q=ithe'), []);
});

test('a queued change to a conversation skips mail that arrived since', async () => {
  const { recipient, submitMail, second } = await createConversationFixture();
  const third = await submitMail({ replyToId: second.id });
  await moveMail(recipient, second, 'trash', { threadFolder: 'inbox' });
  assert.deepEqual(await listMailIds(recipient), [third.id]);
});

test('Undo restores only what its move moved', async () => {
  const { recipient, first, second } = await createConversationFixture();
  const moveId = randomUUID();
  await moveMail(recipient, first, 'trash');
  await moveMail(recipient, second, 'trash', { threadFolder: 'inbox', moveId });
  await recipient.post('/mail/restore', { ids: [second.id], threadFolder: 'trash', moveId });
  assert.deepEqual(await listMailIds(recipient), [second.id]);
});

test('Restore returns mail to its folder, even after a repeated move', async () => {
  const { recipient, first } = await createConversationFixture();
  const folder = await recipient.post('/mail/folders', { name: 'Customers' });
  await moveMail(recipient, first, folder.id);
  await moveMail(recipient, first, 'trash');
  await moveMail(recipient, first, 'trash');
  await recipient.post('/mail/restore', { ids: [first.id] });
  assert.deepEqual(await listMailIds(recipient, folder.id), [first.id]);
});

test('the mail of a deleted folder ends up in the Inbox', async () => {
  const { recipient, first, second } = await createConversationFixture();
  const folder = await recipient.post('/mail/folders', { name: 'Customers' });
  await moveMail(recipient, second, folder.id, { threadFolder: 'inbox' });
  await moveMail(recipient, first, 'trash');
  await recipient.delete(`/mail/folders/${folder.id}`);
  await recipient.post('/mail/restore', { ids: [first.id] });
  assert.deepEqual(await listMailIds(recipient), [second.id, first.id]);
});

test('a folder cannot take the name of another', async () => {
  const { recipient } = await createMailFixture(server);
  const folder = await recipient.post('/mail/folders', { name: 'Customers' });
  await assert.rejects(recipient.patch(`/mail/folders/${folder.id}`, { name: 'inbox' }), {
    status: 400,
  });
});

test("a colleague's folder is missing", async () => {
  const { sender, recipient, first } = await createConversationFixture();
  const { id } = await sender.post('/mail/folders', { name: 'Private' });
  await assert.rejects(moveMail(recipient, first, id), { status: 404 });
  await assert.rejects(recipient.patch(`/mail/folders/${id}`, { name: 'Mine' }), { status: 404 });
  await assert.rejects(recipient.delete(`/mail/folders/${id}`), { status: 404 });
});

test('scheduled mail cannot be trashed, where it would still be sent', async () => {
  const { sender, submitMail, getTimeAfter } = await createMailFixture(server);
  const mail = await submitMail({ scheduledAt: getTimeAfter(HOUR_MS) });
  await assert.rejects(moveMail(sender, mail, 'trash'), { status: 409 });
});

test('only mail in Trash can be deleted permanently', async () => {
  const { recipient, first, second } = await createConversationFixture();
  await moveMail(recipient, first, 'trash');
  await recipient.post('/mail/trash/delete', { ids: [first.id, second.id] });
  await assert.rejects(recipient.get(`/mail/${first.id}`), { status: 404 });
  assert.deepEqual(await listMailIds(recipient), [second.id]);
});

test("one member's deleting does not touch another's copy", async () => {
  const { sender, recipient, first } = await createConversationFixture();
  await deletePermanently(sender, first);
  await server.runDueJobs();
  assert.equal((await recipient.get(`/mail/${first.id}`)).body, first.body);
});

test('mail that everyone has deleted is erased', async () => {
  const { sender, recipient, password, submitMail } = await createMailFixture(server);
  const mail = await submitMail({ secure: true, password });
  await Promise.all([deletePermanently(sender, mail), deletePermanently(recipient, mail)]);
  await server.runDueJobs();
  assert.equal(await isStored(mail), false);
});

test("deleting a secure mail does not end an outsider's link", async () => {
  const { sender, password, sendSecureLink } = await createMailFixture(server);
  const { mail, token } = await sendSecureLink();
  await deletePermanently(sender, mail);
  await server.runDueJobs();
  assert.equal(
    (await server.anonymous.post('/secure/unlock', { token, password })).body,
    mail.body,
  );
});

test('a blocked sender goes silently to Junk, for that member alone', async () => {
  const { sender, recipient, outsider, receiveMail } = await createMailFixture(server);
  await recipient.post('/mail/blocked-senders', { address: outsider.toUpperCase() });
  const { id } = await receiveMail({ memberIds: [recipient.id, sender.id] });
  assert.deepEqual(await listMailIds(recipient, 'junk'), [id]);
  assert.deepEqual(await listMailNotifications(recipient), []);
  assert.deepEqual(await listMailIds(sender, 'inbox'), [id]);
});

test('an unblocked sender reaches the Inbox again', async () => {
  const { recipient, outsider, receiveMail } = await createMailFixture(server);
  const block = await recipient.post('/mail/blocked-senders', { address: outsider });
  await recipient.delete(`/mail/blocked-senders/${block.id}`);
  const { id } = await receiveMail();
  assert.deepEqual(await listMailIds(recipient), [id]);
});
