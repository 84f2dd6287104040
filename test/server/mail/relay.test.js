import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@intray/rules/limits.js';
import { startSmtpSink } from '../../../dev/localServer/smtpSink.js';
import { createSmtpMailer } from '../../../server/src/adapters/smtpMailer.js';
import {
  createMailFixture,
  createOutsideAddress,
  listMailNotifications,
  listRelayedMessages,
  parseLastRelayedMessage,
} from '../../support/mail.js';
import { getStoredFile } from '../../support/storedFiles.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const replyCodesByAddress = new Map();
const createSmtpError = (responseCode) => Object.assign(new Error('Not today'), { responseCode });

function handleAddress({ address }, session, done) {
  done(replyCodesByAddress.has(address) ? createSmtpError(replyCodesByAddress.get(address)) : null);
}

const server = await startTestServer({
  relayHandlers: { onMailFrom: handleAddress, onRcptTo: handleAddress },
});
after(server.close);

const countCopies = (address) => listRelayedMessages(server, address).length;
const listStates = (mail) => mail.deliveries.map((delivery) => delivery.state);

/** Sends a mail to three outsiders, of whom the relay answers the second with `replyCode`. */
async function sendWithRefusal(replyCode) {
  const fixture = await createMailFixture(server);
  const addresses = ['first', 'second', 'third'].map(createOutsideAddress);
  replyCodesByAddress.set(addresses[1], replyCode);
  const mail = await fixture.submitMail({ to: addresses });
  await server.runDueJobs();
  return { ...fixture, addresses, mail: await fixture.reloadMail(mail) };
}

/** Points the server at a closed port until the test ends or restores its mocks. */
async function disconnectRelay(testContext) {
  const closedRelay = await startSmtpSink();
  await closedRelay.close();
  const { sendMessage } = createSmtpMailer(closedRelay.url);
  testContext.mock.method(server.context.mailer, 'sendMessage', sendMessage);
}

test('150 outside recipients each get one copy', async () => {
  const { submitMail } = await createMailFixture(server);
  const addresses = Array.from({ length: 150 }, () => createOutsideAddress());
  await submitMail({ to: addresses });
  await server.runDueJobs();
  assert.ok(addresses.every((address) => countCopies(address) === 1));
});

test('with one of three recipients refused, the others get exactly one copy', async () => {
  const { sender, addresses, mail } = await sendWithRefusal(550);
  await server.advanceTime(HOUR_MS);
  assert.deepEqual(addresses.map(countCopies), [1, 0, 1]);
  assert.deepEqual(listStates(mail), ['handedOver', 'failed', 'handedOver']);
  assert.match((await listMailNotifications(sender))[0].text, /550 Not today/);
});

test('the Sent list marks a mail that failed for one recipient', async () => {
  const { sender } = await sendWithRefusal(550);
  const { items } = await sender.get('/mail?folder=sent');
  assert.equal(items[0].hasFailedDelivery, true);
});

test('Retry touches only the failed delivery', async () => {
  const { sender, addresses, mail } = await sendWithRefusal(550);
  replyCodesByAddress.clear();
  await sender.post(`/mail/${mail.id}/retry`);
  await server.runDueJobs();
  assert.deepEqual(addresses.map(countCopies), [1, 1, 1]);
});

test('Retry obeys the outside-mail policy', async () => {
  const { company, sender, mail } = await sendWithRefusal(550);
  await company.admin.patch('/company', { externalMailAllowed: false });
  await assert.rejects(sender.post(`/mail/${mail.id}/retry`), { code: 'external_mail_disabled' });
});

test('a 4xx is retried by itself, with the same Message-ID', async () => {
  const { addresses } = await sendWithRefusal(451);
  replyCodesByAddress.clear();
  await server.advanceTime(MINUTE_MS);
  assert.deepEqual(addresses.map(countCopies), [1, 1, 1]);
  const [first, second] = await Promise.all(
    addresses.map((address) => parseLastRelayedMessage(server, address)),
  );
  assert.equal(second.messageId, first.messageId);
});

test('when every delivery fails, so does the mail', async () => {
  const { sender, outsider, submitMail, reloadMail } = await createMailFixture(server);
  replyCodesByAddress.set(sender.email, 553);
  const mail = await submitMail({ to: [outsider] });
  await server.runDueJobs();
  assert.equal((await reloadMail(mail)).state, 'failed');
});

test('a relay that demands a login does not fail the mail', async () => {
  const { sender, outsider, submitMail, reloadMail } = await createMailFixture(server);
  replyCodesByAddress.set(sender.email, 530);
  const mail = await submitMail({ to: [outsider] });
  await server.runDueJobs();
  assert.deepEqual(listStates(await reloadMail(mail)), ['waiting']);
});

test('with the relay down, members have the mail and outsiders get it later', async (t) => {
  const { outsider, submitMail, reloadMail } = await createMailFixture(server);
  await disconnectRelay(t);
  const mail = await submitMail({ cc: [outsider] });
  await server.runDueJobs();
  assert.deepEqual(listStates(await reloadMail(mail)), ['delivered', 'waiting']);
  t.mock.restoreAll();
  await server.advanceTime(MINUTE_MS);
  assert.equal(countCopies(outsider), 1);
});

test('the sender is told of a delay once, after an hour', async () => {
  const { sender } = await sendWithRefusal(451);
  const notificationCounts = [];
  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex += 1) {
    await server.advanceTime(40 * MINUTE_MS);
    notificationCounts.push((await listMailNotifications(sender)).length);
  }
  assert.deepEqual(notificationCounts, [0, 1, 1]);
});

test('a delivery fails after five days of retries', async () => {
  const { mail, reloadMail } = await sendWithRefusal(451);
  await server.advanceTime(4 * DAY_MS);
  assert.equal(listStates(await reloadMail(mail))[1], 'waiting');
  await server.advanceTime(DAY_MS);
  assert.equal(listStates(await reloadMail(mail))[1], 'failed');
});

test("a link's period starts when the relay takes the notice", async () => {
  const { outsider, password, submitMail, reloadMail } = await createMailFixture(server);
  replyCodesByAddress.set(outsider, 451);
  const mail = await submitMail({ to: [outsider], secure: true, password, linkDays: 1 });
  await server.runDueJobs();
  replyCodesByAddress.clear();
  await server.advanceTime(2 * DAY_MS);
  const [{ state, access }] = (await reloadMail(mail)).deliveries;
  assert.deepEqual([state, access], ['handedOver', 'active']);
});

test('a mail whose file is damaged on disk does not leave', async () => {
  const { sender, outsider, submitMail, reloadMail } = await createMailFixture(server);
  const file = await sender.uploadFile({ name: 'a.txt', content: 'original' });
  await writeFile((await getStoredFile(server, file.id)).path, 'damaged');
  const mail = await submitMail({ to: [outsider], attachmentIds: [file.id] });
  await server.runDueJobs();
  assert.equal(countCopies(outsider), 0);
  assert.deepEqual(listStates(await reloadMail(mail)), ['waiting']);
});

test('the deadline ends the connection to a relay that hangs', async (t) => {
  const deadline = new AbortController();
  let isClosed = false;
  const relay = await startSmtpSink({
    onMailFrom: () => deadline.abort(),
    onClose() {
      isClosed = true;
    },
  });
  t.after(relay.close);
  const message = { from: 'a@one.example', to: 'b@two.example', signal: deadline.signal };
  await assert.rejects(createSmtpMailer(relay.url).sendMessage(message));
  await waitUntil(() => isClosed);
});
