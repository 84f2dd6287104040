import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@intray/rules/limits.js';
import { createMailFixture } from '../../support/mail.js';
import { createRandomName, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

async function createSecureFixture() {
  const fixture = await createMailFixture(server);
  const { sender, approver: secondRecipient, password } = fixture;
  const file = await sender.uploadFile({ name: 'contract.txt', content: 'terms' });
  const fields = { cc: [secondRecipient.email], secure: true, password, attachmentIds: [file.id] };
  const mail = await fixture.submitMail(fields);
  const unlockMail = (member, input) =>
    member.post(`/mail/${mail.id}/unlock`, { password, ...input });
  const downloadFile = (member, unlockToken) =>
    member.get(`/files/${file.id}`, { 'x-unlock-token': unlockToken });
  return { ...fixture, secondRecipient, file, mail, unlockMail, downloadFile };
}

test('a password outside 6 to 20 characters is refused', async () => {
  const { submitMail } = await createMailFixture(server);
  for (const password of [undefined, 'x'.repeat(5), 'x'.repeat(21)]) {
    await assert.rejects(submitMail({ secure: true, password }), {
      status: 400,
      message: /6 to 20/,
    });
  }
});

test('a hint cannot be changed to the password that the server keeps', async () => {
  const { sender, password, submitMail } = await createMailFixture(server);
  const { id } = await submitMail({ secure: true, password, holdSeconds: 60 });
  const draft = await sender.post(`/mail/${id}/cancel`);
  await assert.rejects(sender.post('/mail', { ...draft, hint: password }), { status: 400 });
});

test('without the password a member gets the subject and no content', async () => {
  const { recipient, mail, downloadFile } = await createSecureFixture();
  const { subject, locked, body, attachments } = await recipient.get(`/mail/${mail.id}`);
  assert.deepEqual([subject, locked, body, attachments], [mail.subject, true, null, []]);
  await assert.rejects(downloadFile(recipient, ''), { status: 404 });
});

test('the password opens the text and the files', async () => {
  const { recipient, mail, unlockMail, downloadFile } = await createSecureFixture();
  const { body, unlockToken } = await unlockMail(recipient);
  assert.equal(body, mail.body);
  assert.equal(String(await downloadFile(recipient, unlockToken)), 'terms');
});

test('a mail is locked again on the next visit', async () => {
  const { recipient, mail, unlockMail } = await createSecureFixture();
  await unlockMail(recipient);
  assert.equal((await recipient.get(`/mail/${mail.id}/conversation`)).items[0].body, null);
});

test('the password is of no use to someone who is not a recipient', async () => {
  const { company, unlockMail } = await createSecureFixture();
  await assert.rejects(unlockMail(company.admin), { status: 404 });
});

test('five wrong passwords lock that reader alone for 15 minutes', async () => {
  const { recipient, secondRecipient, unlockMail } = await createSecureFixture();
  for (const status of [403, 403, 403, 403, 423]) {
    await assert.rejects(unlockMail(recipient, { password: 'wrong guess' }), { status });
  }
  await assert.rejects(unlockMail(recipient), { status: 423 });
  await assert.doesNotReject(unlockMail(secondRecipient));
  await server.advanceTime(15 * MINUTE_MS);
  await assert.doesNotReject(unlockMail(recipient));
});

test('secure mail cannot be forwarded', async () => {
  const { recipient, outsider, mail } = await createSecureFixture();
  const forward = { to: [outsider], forwardOfId: mail.id };
  await assert.rejects(recipient.post('/mail', forward), { code: 'secure_content' });
});

test('an unlocked file cannot be attached elsewhere', async () => {
  const { recipient, outsider, file, unlockMail } = await createSecureFixture();
  await unlockMail(recipient);
  const fields = { to: [outsider], attachmentIds: [file.id] };
  await assert.rejects(recipient.post('/mail', fields), { status: 404 });
});

test('a reply stays secure, and only whoever set the password reads it without', async () => {
  const { sender, recipient, secondRecipient, mail } = await createSecureFixture();
  const to = [sender.email, secondRecipient.email];
  const { id } = await recipient.post('/mail', {
    to,
    body: 'Agreed',
    replyToId: mail.id,
    secure: false,
  });
  assert.equal((await sender.get(`/mail/${id}`)).body, 'Agreed');
  assert.equal((await secondRecipient.get(`/mail/${id}`)).body, null);
});

test('one unlock can open the whole conversation', async () => {
  const { recipient, mail, submitMail, unlockMail } = await createSecureFixture();
  await submitMail({ body: 'One more thing', replyToId: mail.id });
  const { others } = await unlockMail(recipient, { includeConversation: true });
  assert.deepEqual(
    others.map((other) => other.body),
    ['One more thing'],
  );
});

test('a replier who adds someone needs a password of their own', async () => {
  const { recipient, outsider, mail } = await createSecureFixture();
  const reply = { to: [outsider], replyToId: mail.id };
  await assert.rejects(recipient.post('/mail', reply), { status: 400, message: /your own/ });
});

test('revoking one member ends their access, and nobody else’s', async () => {
  const { sender, recipient, secondRecipient, mail, unlockMail, downloadFile } =
    await createSecureFixture();
  const { unlockToken } = await unlockMail(recipient);
  await sender.post(`/mail/${mail.id}/revoke`, { address: recipient.email });
  await assert.rejects(unlockMail(recipient), { code: 'access_revoked' });
  await assert.rejects(downloadFile(recipient, unlockToken), { status: 404 });
  await assert.doesNotReject(unlockMail(secondRecipient));
});

test('a new password replaces the old one and its unlocks', async () => {
  const { sender, recipient, mail, unlockMail, downloadFile } = await createSecureFixture();
  const { unlockToken } = await unlockMail(recipient);
  const password = createRandomName('new-');
  await sender.post(`/mail/${mail.id}/password`, { password });
  await assert.rejects(unlockMail(recipient), { code: 'wrong_password' });
  await assert.rejects(downloadFile(recipient, unlockToken), { status: 404 });
  await assert.doesNotReject(unlockMail(recipient, { password }));
});

test('a replier cannot replace the password that their reply inherited', async () => {
  const { sender, recipient, mail } = await createSecureFixture();
  const reply = await recipient.post('/mail', { to: [sender.email], replyToId: mail.id });
  const input = { password: createRandomName('new-') };
  await assert.rejects(recipient.post(`/mail/${reply.id}/password`, input), { status: 403 });
});

test('repeating a reply does not reveal whether a guess at the password is right', async () => {
  const { sender, recipient, mail, password } = await createSecureFixture();
  const reply = { id: randomUUID(), to: [sender.email], replyToId: mail.id };
  await recipient.post('/mail', reply);
  for (const guess of [createRandomName('pw-'), password]) {
    await assert.rejects(recipient.post('/mail', { ...reply, password: guess }), { status: 409 });
  }
});
