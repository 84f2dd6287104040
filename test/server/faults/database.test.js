import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { createApiClient } from '../../../dev/localServer/apiClient.js';
import { startServerProcess } from '../../../dev/localServer/serverProcess.js';
import { buildRawMessage, createInbox } from '../../support/incomingMail.js';
import { createMailFixture, listMailIds, listRelayedMessages } from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startDatabaseProxy } from './databaseProxy.js';

const UNAVAILABLE_ERROR = { status: 503, code: 'database_unavailable', message: /database/ };
const QUERY_TIMEOUT_MS = 3000;

// The process under test reaches the database through the proxy. `directServer` runs no jobs, and
// only creates and inspects records.
const onRelayRecipient = { callback: () => {} };
const directServer = await startTestServer({
  relayHandlers: { onRcptTo: (address, session, done) => done(onRelayRecipient.callback()) },
});
const proxy = await startDatabaseProxy(directServer.env.DATABASE_URL);
const logEntries = [];
const server = await startServerProcess(
  {
    ...directServer.env,
    DATABASE_URL: `${proxy.url}&query_timeout=${QUERY_TIMEOUT_MS}`,
    INBOUND_SMTP_PORT: '0',
  },
  (entry) => logEntries.push(entry),
);

afterEach(restoreDatabase);
after(async () => {
  await server.stop('SIGKILL');
  await proxy.close();
  await directServer.close();
});

const connectAs = (member) => createApiClient(server.url, member?.token);

async function restoreDatabase() {
  proxy.restoreConnections();
  await waitUntil(async () => (await connectAs().request('GET', '/health')).status === 200);
}

async function assertJobsRun() {
  const { submitMail, outsider } = await createMailFixture(directServer);
  await submitMail({ to: [outsider] });
  await waitUntil(() => listRelayedMessages(directServer, outsider).length === 1);
}

test('a request without a database gets a 503 that says so, and not a 401', async () => {
  const { admin } = await directServer.createCompany();
  proxy.cutConnections();
  await assert.rejects(connectAs(admin).get('/home'), UNAVAILABLE_ERROR);
});

test('a mail that was refused without a database is sent once by its retry', async () => {
  const { sender, recipient } = await createMailFixture(directServer);
  const input = { id: randomUUID(), to: [recipient.email], subject: 'Price list' };
  proxy.cutConnections();
  await assert.rejects(connectAs(sender).post('/mail', input), UNAVAILABLE_ERROR);
  await restoreDatabase();
  await connectAs(sender).post('/mail', input);
  assert.deepEqual(await listMailIds(recipient), [input.id]);
});

test('incoming mail is deferred without a database, and accepted afterwards', async () => {
  const { sendRaw, countMail } = await createInbox(server, await directServer.createCompany());
  const raw = buildRawMessage('Ten bags, please');
  proxy.cutConnections();
  await assert.rejects(sendRaw(raw), { responseCode: 451 });
  await restoreDatabase();
  await sendRaw(raw);
  assert.equal(await countMail(), 1);
});

test('a socket that may have missed events is closed, and its successor gets new ones', async () => {
  const { recipient, submitMail } = await createMailFixture(directServer);
  const { closeCode } = await openTestSocket(server, recipient);
  proxy.cutConnections();
  await restoreDatabase();
  assert.equal(await closeCode, 1012);

  const { waitForEvent } = await openTestSocket(server, recipient);
  const mail = await submitMail();
  assert.equal((await waitForEvent('notification.new')).sourceId, mail.id);
});

test('jobs run again after the connection is cut in the middle of one', async (t) => {
  const { submitMail, outsider } = await createMailFixture(directServer);
  t.mock.method(onRelayRecipient, 'callback', proxy.cutConnections, { times: 1 });
  const mail = await submitMail({ to: [outsider] });
  await waitUntil(() => logEntries.some(({ msg, id }) => msg === 'job failed' && id === mail.id));
  await assert.rejects(connectAs().get('/health'), UNAVAILABLE_ERROR);
  await restoreDatabase();
  await assertJobsRun();
});

test('a database that hangs gives a 503, and requests and jobs recover afterwards', async () => {
  await connectAs().get('/health');
  proxy.hangConnections();
  // As many requests as the pool has connections, so that none of the hung ones stays idle in it.
  const requests = Array.from({ length: 10 }, () => connectAs().get('/health'));
  await assert.rejects(Promise.race(requests), UNAVAILABLE_ERROR);
  await restoreDatabase();
  await assertJobsRun();
});
