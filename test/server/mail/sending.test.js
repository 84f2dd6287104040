import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  createMailFixture,
  listMail,
  listMailIds,
  listMailNotifications,
} from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';

const server = await startTestServer();
after(server.close);

const listSearchResultIds = async (member, query) =>
  (await member.get(`/search?q=${encodeURIComponent(query)}`)).items.map((item) => item.sourceId);

test('a colleague reads the text as typed and opens the file', async () => {
  const { sender, recipient, submitMail } = await createMailFixture(server);
  const file = await sender.uploadFile({ name: '견적서.txt', content: 'quote' });
  const body = '10*20*30 <b>\nsecond line ';
  const { id } = await submitMail({ body, attachmentIds: [file.id] });

  const mail = await recipient.get(`/mail/${id}`);
  assert.equal(mail.body, body);
  assert.deepEqual(mail.from, { name: 'Mina Seo', address: sender.email });
  assert.deepEqual(mail.attachments, [file]);
  assert.equal(String(await recipient.get(`/files/${file.id}`)), 'quote');
});

test('a recipient is notified at once', async () => {
  const { recipient, submitMail } = await createMailFixture(server);
  const socket = await openTestSocket(server, recipient);
  const { id } = await submitMail();
  assert.deepEqual((await socket.waitForEvent('notification.new')).link, { type: 'mail', id });
  assert.deepEqual(await socket.waitForEvent('mail.changed'), { id });
});

test('a mail and its file are missing foreveryone but its readers', async () => {
  const { company, sender, approver, submitMail } = await createMailFixture(server);
  const otherCompany = await server.createCompany();
  const file = await sender.uploadFile({ name: 'a.txt', content: 'a' });
  const { id } = await submitMail({ attachmentIds: [file.id] });
  for (const member of [approver, company.admin, otherCompany.admin]) {
    for (const path of [`/mail/${id}`, `/mail/${id}/conversation`, `/files/${file.id}`]) {
      await assert.rejects(member.get(path), { status: 404 });
    }
  }
});

test('Bcc is hidden from the other recipients, in search too', async () => {
  const { recipient, approver: hiddenRecipient, submitMail } = await createMailFixture(server);
  const { id, bcc } = await submitMail({ bcc: [hiddenRecipient.email] });
  assert.deepEqual(bcc, [hiddenRecipient.email]);
  assert.deepEqual(await listMailIds(hiddenRecipient), [id]);
  assert.ok(!JSON.stringify(await recipient.get(`/mail/${id}`)).includes(hiddenRecipient.email));
  assert.equal((await listMail(recipient))[0].recipientCount, 1);
  assert.deepEqual(await listSearchResultIds(recipient, hiddenRecipient.email), []);
});

test('a member in both To and Cc gets one copy', async () => {
  const { recipient, submitMail } = await createMailFixture(server);
  const { id } = await submitMail({ cc: [recipient.email.toUpperCase()] });
  assert.deepEqual(await listMailIds(recipient), [id]);
});

test('mail to oneself is in both the Inbox and Sent', async () => {
  const { sender, submitMail } = await createMailFixture(server);
  const { id } = await submitMail({ to: [sender.email] });
  assert.deepEqual(await listMailIds(sender, 'inbox'), [id]);
  assert.deepEqual(await listMailIds(sender, 'sent'), [id]);
});

test('a mail without recipients is refused', async () => {
  const { submitMail } = await createMailFixture(server);
  await assert.rejects(submitMail({ to: [] }), { status: 400, fields: { to: 'Add a recipient' } });
});

test("an unknown address in the company's domain is refused by name", async () => {
  const { company, recipient, submitMail } = await createMailFixture(server);
  await assert.rejects(submitMail({ cc: [`nobody@${company.domain}`] }), {
    code: 'unknown_recipient',
    fields: { cc: `No active member has the address nobody@${company.domain}` },
  });
  assert.deepEqual(await listMailIds(recipient), []);
});

for (const field of ['to', 'cc', 'bcc']) {
  test(`with outside mail off, an outside address in ${field} is refused`, async () => {
    const { company, outsider, submitMail } = await createMailFixture(server);
    await company.admin.patch('/company', { externalMailAllowed: false });
    await assert.rejects(submitMail({ [field]: [outsider] }), { code: 'external_mail_disabled' });
  });
}

test('another company on the same server is outside', async () => {
  const { submitMail } = await createMailFixture(server);
  const { admin: otherAdmin } = await server.createCompany();
  const mail = await submitMail({ to: [otherAdmin.email] });
  assert.equal(mail.deliveries[0].state, 'waiting');
  assert.deepEqual(await listMailIds(otherAdmin), []);
});

test("a colleague's file cannot be attached", async () => {
  const { recipient, submitMail } = await createMailFixture(server);
  const file = await recipient.uploadFile({ name: 'private.txt', content: 'private' });
  await assert.rejects(submitMail({ attachmentIds: [file.id] }), { status: 404 });
});

test('a forward carries the files of the original', async () => {
  const { sender, recipient, approver: colleague, submitMail } = await createMailFixture(server);
  const file = await sender.uploadFile({ name: 'a.txt', content: 'forwarded' });
  const { id } = await submitMail({ attachmentIds: [file.id] });
  await recipient.post('/mail', {
    to: [colleague.email],
    forwardOfId: id,
    attachmentIds: [file.id],
  });
  assert.equal(String(await colleague.get(`/files/${file.id}`)), 'forwarded');
});

test('search finds mail by subject, body, sender and file name', async () => {
  const { sender, recipient, submitMail } = await createMailFixture(server);
  const file = await sender.uploadFile({ name: 'cupping-notes.txt', content: 'a' });
  const { id } = await submitMail({ body: '새 원두가 도착했습니다', attachmentIds: [file.id] });
  for (const query of ['rice li', '원두', 'mina', 'cupping']) {
    assert.deepEqual(await listSearchResultIds(recipient, query), [id], query);
  }
});

test('the sender sees when a member has read the mail', async () => {
  const { recipient, submitMail, reloadMail } = await createMailFixture(server);
  const mail = await submitMail();
  assert.equal(mail.deliveries[0].state, 'delivered');
  await recipient.patch('/mail', { ids: [mail.id], read: true });
  assert.equal((await reloadMail(mail)).deliveries[0].state, 'read');
});

test('a recall removes all records of the mail for a member who has not read it', async () => {
  const { sender, recipient, submitMail } = await createMailFixture(server);
  const { id } = await submitMail();
  const mail = await sender.post(`/mail/${id}/recall`);
  assert.equal(mail.deliveries[0].state, 'recalled');
  await assert.rejects(recipient.get(`/mail/${id}`), { status: 404 });
  assert.deepEqual(await listMailIds(recipient), []);
  assert.deepEqual(await listMailNotifications(recipient), []);
  assert.deepEqual(await listSearchResultIds(recipient, 'price'), []);
});

test('mail that was read and marked unread again is not recalled', async () => {
  const { sender, recipient, submitMail } = await createMailFixture(server);
  const { id } = await submitMail();
  await recipient.patch('/mail', { ids: [id], read: true });
  await recipient.patch('/mail', { ids: [id], read: false });
  await sender.post(`/mail/${id}/recall`);
  assert.deepEqual(await listMailIds(recipient), [id]);
});

test("a recipient cannot use the sender's actions", async () => {
  const { recipient, submitMail } = await createMailFixture(server);
  const { id } = await submitMail();
  for (const action of ['recall', 'retry', 'cancel', 'send-now', 'revoke', 'extend']) {
    await assert.rejects(recipient.post(`/mail/${id}/${action}`), { status: 403 });
  }
});

test('outside addresses become recent addresses', async () => {
  const { sender, outsider, submitMail } = await createMailFixture(server);
  await submitMail({ cc: [outsider] });
  assert.deepEqual((await sender.get('/mail/recent-addresses')).items, [{ address: outsider }]);
});

test('a signature belongs to one member', async () => {
  const { sender, recipient } = await createMailFixture(server);
  await sender.put('/mail/signature', { signature: 'Mina\nSales' });
  assert.deepEqual(await sender.get('/mail/signature'), { signature: 'Mina\nSales' });
  assert.deepEqual(await recipient.get('/mail/signature'), { signature: '' });
});
