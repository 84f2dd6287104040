import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import https from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { WebSocket } from 'ws';
import { startServerProcess } from '../../../dev/localServer/serverProcess.js';
import { openSmtpClient } from '../../../dev/localServer/smtpClient.js';
import { startSmtpSink } from '../../../dev/localServer/smtpSink.js';
import { createSmtpMailer } from '../../../server/src/adapters/smtpMailer.js';
import { buildRawMessage, OUTSIDE_SENDER } from '../../support/incomingMail.js';
import { createMailFixture, listMailIds } from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createCertificate } from './certificates.js';

// A connection to this address reaches a listener on 127.0.0.1, yet the rules count it as remote.
const REMOTE_HOST = '0.0.0.0';
const certificate = createCertificate(['127.0.0.1', REMOTE_HOST]);
const STARTTLS_OPTIONS = { ...certificate, disabledCommands: ['AUTH'] };

const server = await startTestServer();
const directory = await mkdtemp(join(tmpdir(), 'intray-tls-'));
const TLS_CERT_FILE = join(directory, 'cert.pem');
const TLS_KEY_FILE = join(directory, 'key.pem');
await writeFile(TLS_CERT_FILE, certificate.cert);
await writeFile(TLS_KEY_FILE, certificate.key);
after(() => rm(directory, { recursive: true }));
after(server.close);

const getRemoteUrl = (relay) => relay.url.replace('127.0.0.1', REMOTE_HOST);

/** Tries one mail on a remote relay with `relayOptions`. Returns `{state, messageCount}`. */
async function sendThroughRelay(testContext, relayOptions) {
  const onConnect = testContext.mock.fn((session, done) => done());
  const relay = await startSmtpSink({ ...relayOptions, onConnect });
  testContext.after(relay.close);
  const { sendMessage } = createSmtpMailer(getRemoteUrl(relay));
  testContext.mock.method(server.context.mailer, 'sendMessage', sendMessage);

  const { outsider, submitMail, reloadMail } = await createMailFixture(server);
  const mail = await submitMail({ to: [outsider] });
  await server.runDueJobs();
  assert.ok(onConnect.mock.callCount() > 0);
  const [{ state }] = (await reloadMail(mail)).deliveries;
  return { state, messageCount: relay.messages.length };
}

test('a remote relay without STARTTLS gets nothing, and the mail keeps waiting', async (t) => {
  assert.deepEqual(await sendThroughRelay(t), { state: 'waiting', messageCount: 0 });
});

test('a remote relay with an untrusted certificate gets nothing', async (t) => {
  assert.deepEqual(await sendThroughRelay(t, STARTTLS_OPTIONS), {
    state: 'waiting',
    messageCount: 0,
  });
});

test('a server process with a certificate', async (t) => {
  const onMailFrom = t.mock.fn((address, session, done) => done());
  const relay = await startSmtpSink({ ...STARTTLS_OPTIONS, onMailFrom });
  t.after(relay.close);
  const { url, smtpPort, stop } = await startServerProcess({
    ...server.env,
    TLS_CERT_FILE,
    TLS_KEY_FILE,
    NODE_EXTRA_CA_CERTS: TLS_CERT_FILE,
    SMTP_URL: getRemoteUrl(relay),
    INBOUND_SMTP_PORT: '0',
  });
  t.after(() => stop());
  const { recipient, outsider, submitMail } = await createMailFixture(server);
  const clientOptions = { ca: certificate.cert };

  await t.test('answers by HTTPS', async () => {
    const [response] = await once(https.get(`${url}/health`, clientOptions), 'response');
    assert.equal(response.resume().statusCode, 200);
  });

  await t.test('does not answer by plain HTTP', async () => {
    await assert.rejects(fetch(`${url.replace('https', 'http')}/health`));
  });

  await t.test('serves the socket by WSS', async () => {
    const socketUrl = `${url.replace('https', 'wss')}/socket`;
    const socket = new WebSocket(socketUrl, ['intray', recipient.token], clientOptions);
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'ping' }));
    const [frame] = await once(socket, 'message');
    assert.equal(JSON.parse(frame).type, 'pong');
  });

  await t.test('takes incoming mail by STARTTLS', async () => {
    const client = await openSmtpClient(smtpPort, {
      host: '127.0.0.1',
      requireTLS: true,
      tls: clientOptions,
    });
    await client.sendMessage({
      from: OUTSIDE_SENDER,
      to: recipient.email,
      raw: buildRawMessage('Hi'),
    });
    client.close();
    assert.equal((await listMailIds(recipient)).length, 1);
  });

  await t.test('encrypts its connection to a trusted relay', async () => {
    await submitMail({ to: [outsider] });
    const [, session] = await waitUntil(() => onMailFrom.mock.calls[0]?.arguments);
    assert.equal(session.secure, true);
  });
});
