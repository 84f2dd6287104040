import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@intray/rules/limits.js';
import {
  createMailFixture,
  createOutsideAddress,
  getLinkToken,
  listMailIds,
  listMailNotifications,
  parseLastRelayedMessage,
} from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const { anonymous } = server;
after(server.close);

async function createLinkFixture(fields) {
  const fixture = await createMailFixture(server);
  const file = await fixture.sender.uploadFile({ name: 'contract.txt', content: 'terms' });
  const { mail, token } = await fixture.sendSecureLink({ attachmentIds: [file.id], ...fields });
  const unlockLink = (password = fixture.password) =>
    anonymous.post('/secure/unlock', { token, password });
  const getUnlockHeaders = async () => ({ 'x-unlock-token': (await unlockLink()).unlockToken });
  return { ...fixture, file, mail, token, unlockLink, getUnlockHeaders };
}

test('the notice names the sender and company, and not the subject', async () => {
  const { outsider, mail } = await createLinkFixture();
  const { subject, text, html } = await parseLastRelayedMessage(server, outsider);
  assert.match(subject, /Mina Seo of Test Company/);
  assert.ok(![subject, text, html].join().includes(mail.subject));
});

test('each outsider gets a link of their own, of 256 bits', async () => {
  const secondOutsider = createOutsideAddress();
  const { token } = await createLinkFixture({ bcc: [secondOutsider] });
  assert.notEqual(await getLinkToken(server, secondOutsider), token);
  assert.equal(Buffer.from(token, 'base64url').length, 32);
});

test('looking at a link shows the hint and changes nothing', async () => {
  const { mail, token, reloadMail } = await createLinkFixture({ hint: 'Our street' });
  const mailBefore = await reloadMail(mail);
  assert.equal((await anonymous.post('/secure/info', { token })).hint, 'Our street');
  assert.deepEqual(await reloadMail(mail), mailBefore);
});

test('an outsider unlocks, reads and downloads, and the sender sees it', async () => {
  const { mail, file, unlockLink, getUnlockHeaders, reloadMail } = await createLinkFixture();
  assert.equal((await unlockLink()).body, mail.body);
  const content = await anonymous.get(`/secure/files/${file.id}`, await getUnlockHeaders());
  assert.equal(String(content), 'terms');
  assert.ok((await reloadMail(mail)).deliveries[0].openedAt);
});

test('the link alone downloads nothing', async () => {
  const { file, token } = await createLinkFixture();
  const download = anonymous.get(`/secure/files/${file.id}`, { 'x-unlock-token': token });
  await assert.rejects(download, { code: 'unlock_required' });
});

test("an unlock reaches none of the sender's other files", async () => {
  const { sender, getUnlockHeaders } = await createLinkFixture();
  const { id } = await sender.uploadFile({ name: 'other.txt', content: 'other' });
  const headers = await getUnlockHeaders();
  await assert.rejects(anonymous.get(`/secure/files/${id}`, headers), { status: 404 });
  await assert.rejects(anonymous.post('/secure/reply', { attachmentIds: [id] }, headers), {
    status: 404,
  });
});

test('a reply with a file arrives as secure mail in the same conversation', async () => {
  const { sender, outsider, mail, getUnlockHeaders } = await createLinkFixture();
  const headers = await getUnlockHeaders();
  const form = new FormData();
  form.append('file', new Blob(['signed']), 'signed.txt');
  const file = await anonymous.post('/secure/files', form, headers);
  await anonymous.post('/secure/reply', { body: 'Signed', attachmentIds: [file.id] }, headers);

  const [reply] = (await sender.get(`/mail/${mail.id}/conversation`)).items;
  assert.deepEqual([reply.secure, reply.from.address, reply.body], [true, outsider, 'Signed']);
  assert.equal(String(await sender.get(`/files/${file.id}`)), 'signed');
});

test('a repeated reply arrives once', async () => {
  const { sender, getUnlockHeaders } = await createLinkFixture();
  const headers = await getUnlockHeaders();
  const reply = { id: randomUUID(), body: 'Signed' };
  await Promise.all([1, 2].map(() => anonymous.post('/secure/reply', reply, headers)));
  assert.deepEqual(await listMailIds(sender), [reply.id]);
});

test('the answer to a secure reply opens with the same password', async () => {
  const { password, getUnlockHeaders, sendSecureLink } = await createLinkFixture();
  const reply = await anonymous.post('/secure/reply', { body: 'Signed' }, await getUnlockHeaders());
  const { token } = await sendSecureLink({ replyToId: reply.id, body: 'Thanks', password: null });
  assert.equal((await anonymous.post('/secure/unlock', { token, password })).body, 'Thanks');
});

test('a link lasts 28 days by default', async () => {
  const { unlockLink } = await createLinkFixture();
  await server.advanceTime(28 * DAY_MS - HOUR_MS);
  await assert.doesNotReject(unlockLink());
  await server.advanceTime(HOUR_MS);
  await assert.rejects(unlockLink(), { code: 'link_expired' });
});

test('an outsider asks for more time, and the same link works once extended', async () => {
  const { sender, mail, token, unlockLink } = await createLinkFixture({ linkDays: 1 });
  await server.advanceTime(3 * DAY_MS);
  await anonymous.post('/secure/request-extension', { token });
  assert.match((await listMailNotifications(sender))[0].text, /more time/);
  await sender.post(`/mail/${mail.id}/extend`);
  await assert.doesNotReject(unlockLink());
});

test('asking for the password twice notifies the sender once', async () => {
  const { sender, token } = await createLinkFixture();
  await anonymous.post('/secure/request-password', { token });
  await anonymous.post('/secure/request-password', { token });
  assert.equal((await listMailNotifications(sender)).length, 1);
});

test('revoking ends a link that is already open', async () => {
  const { sender, mail, file, unlockLink, getUnlockHeaders } = await createLinkFixture();
  const headers = await getUnlockHeaders();
  await sender.post(`/mail/${mail.id}/revoke`);
  await assert.rejects(unlockLink(), { code: 'access_revoked' });
  await assert.rejects(anonymous.get(`/secure/files/${file.id}`, headers), {
    code: 'access_revoked',
  });
});

test('extending all links does not restore a revoked one', async () => {
  const { sender, mail, unlockLink } = await createLinkFixture();
  await sender.post(`/mail/${mail.id}/revoke`);
  await sender.post(`/mail/${mail.id}/extend`);
  await assert.rejects(unlockLink(), { code: 'access_revoked' });
});

test('twenty wrong passwords end the link and tell the sender, who can restore it', async () => {
  const { sender, outsider, mail, unlockLink } = await createLinkFixture();
  for (let round = 0; round < 4; round += 1) {
    await Promise.all([1, 2, 3, 4, 5].map(() => assert.rejects(unlockLink('wrong guess'))));
    await server.advanceTime(15 * MINUTE_MS);
  }
  await assert.rejects(unlockLink(), { code: 'access_blocked' });
  assert.match((await listMailNotifications(sender))[0].text, /20 wrong passwords/);
  await sender.post(`/mail/${mail.id}/extend`, { address: outsider });
  await assert.doesNotReject(unlockLink());
});
