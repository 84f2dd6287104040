import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startServerProcess } from '../../../dev/localServer/serverProcess.js';
import { sendRawMessage } from '../../../dev/localServer/smtpClient.js';
import { runTransaction } from '../../../server/src/lib/transactions.js';
import {
  buildRawMessage,
  createInbox,
  OUTSIDE_SENDER,
  sendUnfinishedMessage,
} from '../../support/incomingMail.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = await startTestServer();
const company = await server.createCompany();
after(server.close);

test('the same message on four connections at once is stored once', async () => {
  const { sendRaw, countMail } = await createInbox(server, company);
  const raw = buildRawMessage('Ten bags');
  await Promise.all(Array.from({ length: 4 }, () => sendRaw(raw)));
  assert.equal(await countMail(), 1);
});

test('a repeat with another Received header is dropped', async () => {
  const { sendRaw, countMail } = await createInbox(server, company);
  const raw = buildRawMessage('Ten bags');
  await sendRaw(`Received: by gateway1.example\r\n${raw}`);
  await sendRaw(`Received: by gateway2.example\r\n${raw}`);
  assert.equal(await countMail(), 1);
});

test('another text under the same Message-ID is delivered', async () => {
  const { sendRaw, countMail } = await createInbox(server, company);
  const raw = buildRawMessage('Ten bags');
  await sendRaw(raw);
  await sendRaw(raw.replace('Ten bags', 'Two bags'));
  assert.equal(await countMail(), 2);
});

test('equal messages without a Message-ID are both delivered', async () => {
  const { sendRaw, countMail } = await createInbox(server, company);
  const raw = buildRawMessage('Tray 2 is empty', { 'Message-ID': null });
  await sendRaw(raw);
  await sendRaw(raw);
  assert.equal(await countMail(), 2);
});

test('a repeat reaches only the recipient who is new', async () => {
  const first = await createInbox(server, company);
  const second = await createInbox(server, company);
  const raw = buildRawMessage('Ten bags');
  await first.sendRaw(raw);
  await first.sendRaw(raw, { to: [first.member.email, second.member.email] });
  assert.deepEqual([await first.countMail(), await second.countMail()], [1, 1]);
});

test('a message that is cut off by a disconnect is not delivered', async (t) => {
  const { member, countMail } = await createInbox(server, company);
  const { mock: writeMock } = t.mock.method(server.context.fileStore, 'writeFile');
  const client = await sendUnfinishedMessage(server, member);

  const writeCall = await waitUntil(() => writeMock.calls[0]);
  client.close();
  await assert.rejects(writeCall.result);
  assert.equal(await countMail(), 0);
});

test('a message sent again after a kill -9 before its commit is stored once', async (t) => {
  const { member, sendRaw, countMail } = await createInbox(server, company);
  const raw = buildRawMessage('Ten bags');
  const serverProcess = await startServerProcess({ ...server.env, INBOUND_SMTP_PORT: '0' });
  t.after(() => serverProcess.stop());

  await runTransaction(server.context, async (tx) => {
    await tx.db.execute(sql`LOCK TABLE mail_contents`);
    const message = { from: OUTSIDE_SENDER, to: member.email, raw };
    const delivery = sendRawMessage(serverProcess.smtpPort, message);
    await waitUntil(() =>
      tx.db.queryRow(sql`
        SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`),
    );
    await Promise.all([assert.rejects(delivery), serverProcess.stop('SIGKILL')]);
  });

  await sendRaw(raw);
  assert.equal(await countMail(), 1);
});
