import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MEGABYTE } from '@intray/rules/limits.js';
import { openSmtpClient } from '../../../dev/localServer/smtpClient.js';
import { startSmtpListener } from '../../../server/src/adapters/smtpListener.js';
import { buildRawMessage, createInbox, OUTSIDE_SENDER } from '../../support/incomingMail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer({ env: { MAIL_MAX_MB: '1' } });
const company = await server.createCompany();
after(server.close);

const buildMessageOfSize = (sizeBytes) =>
  buildRawMessage(`${'x'.repeat(62)}\r\n`.repeat(sizeBytes / 64));
const rejectCall = () => Promise.reject(new Error('Injected fault'));

function startListenerWith(changedSettings) {
  const { settings, log } = server.context;
  const receiver = { close() {} };
  return startSmtpListener({ settings: { ...settings, ...changedSettings }, receiver, log });
}

test('mail for another domain is not relayed', async () => {
  const { sendRaw } = await createInbox(server, company);
  await assert.rejects(sendRaw(buildRawMessage('Hello'), { to: 'someone@elsewhere.example' }), {
    command: 'RCPT TO',
    responseCode: 550,
  });
});

test('an unknown recipient is refused, and the known one still gets the mail', async () => {
  const { member, sendRaw, countMail } = await createInbox(server, company);
  const unknownAddress = `nobody@${company.domain}`;
  const result = await sendRaw(buildRawMessage('Hello'), { to: [unknownAddress, member.email] });
  assert.deepEqual(result.rejected, [unknownAddress]);
  assert.equal(await countMail(), 1);
});

test('mail for a deactivated member is refused', async () => {
  const { member, sendRaw } = await createInbox(server, company);
  await company.deactivateMember(member);
  await assert.rejects(sendRaw(buildRawMessage('Hello')), { responseCode: 550 });
});

test('a member who is named in capitals and with a +tag gets one copy', async () => {
  const { member, sendRaw, countMail } = await createInbox(server, company);
  const to = [member.email.toUpperCase(), member.email.replace('@', '+news@')];
  assert.deepEqual((await sendRaw(buildRawMessage('Hello'), { to })).accepted, to);
  assert.equal(await countMail(), 1);
});

test('recipients in two companies each get a mail of their own', async () => {
  const first = await createInbox(server, company);
  const second = await createInbox(server, await server.createCompany());
  const raw = buildMessageOfSize(MEGABYTE / 2);
  const mail = await second.receiveRaw(raw, { to: [first.member.email, second.member.email] });
  assert.equal(await first.countMail(), 1);
  assert.equal(String(await second.member.get(`/files/${mail.original.id}`)), raw);
  await assert.rejects(first.member.get(`/mail/${mail.id}`), { status: 404 });
});

test('a message above MAIL_MAX_MB is refused permanently and not stored', async () => {
  const { sendRaw, countMail } = await createInbox(server, company);
  await assert.rejects(sendRaw(buildMessageOfSize(MEGABYTE)), { responseCode: 552 });
  assert.equal(await countMail(), 0);
});

test('a database fault at RCPT is temporary', async (t) => {
  const { sendRaw } = await createInbox(server, company);
  t.mock.method(server.context.db, 'queryRows', rejectCall);
  await assert.rejects(sendRaw(buildRawMessage('Hello')), {
    command: 'RCPT TO',
    responseCode: 451,
  });
});

test('after a storage fault, the same connection delivers the message', async (t) => {
  const { member, countMail } = await createInbox(server, company);
  const message = { from: OUTSIDE_SENDER, to: member.email, raw: buildMessageOfSize(MEGABYTE / 2) };
  const client = await openSmtpClient(server.smtpPort);
  t.after(client.close);
  t.mock.method(server.context.fileStore, 'writeFile', rejectCall, { times: 1 });

  await assert.rejects(client.sendMessage(message), { responseCode: 451 });
  await client.sendMessage(message);
  assert.equal(await countMail(), 1);
});

test('a mail is not accepted without a file that could not be stored', async (t) => {
  const { receiveComposed, countMail } = await createInbox(server, company);
  // Call 0 stores the original.
  t.mock.method(server.context.fileStore, 'writeFile').mock.mockImplementationOnce(rejectCall, 1);
  const attachments = [{ filename: 'order.pdf', content: 'x' }];
  await assert.rejects(receiveComposed({ text: 'Hello', attachments }), { responseCode: 451 });
  assert.equal(await countMail(), 0);
});

test('a client outside INBOUND_SMTP_ALLOW is refused at the greeting', async (t) => {
  const listener = await startListenerWith({ inboundSmtpAllow: ['192.0.2.0/24', '2001:db8::1'] });
  t.after(listener.close);
  await assert.rejects(openSmtpClient(listener.port), { responseCode: 554 });
});

test('STARTTLS is not offered without the operator’s certificate', async () => {
  await assert.rejects(openSmtpClient(server.smtpPort, { requireTLS: true }), {
    command: 'STARTTLS',
  });
});

test('a port that is in use stops the start and names the setting', async () => {
  await assert.rejects(startListenerWith({ inboundSmtpPort: server.smtpPort }), {
    message: /^INBOUND_SMTP_PORT: .*EADDRINUSE/,
  });
});
