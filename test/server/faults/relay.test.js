import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@intray/rules/limits.js';
import { createMailFixture, listMailIds, listRelayedMessages } from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

// More than a process has job workers or database connections.
const BLOCKED_MAIL_COUNT = 20;

const unansweredSenders = new Set();
const hungSenders = [];
const server = await startTestServer({
  relayHandlers: {
    onMailFrom: ({ address }, session, done) =>
      unansweredSenders.has(address) ? hungSenders.push(address) : done(),
  },
});
server.startJobs();
after(server.close);

/** Submits outside mail on which the relay hangs until `expireTimeout()` ends the attempts. */
async function submitToHungRelay(testContext, mailCount = 1) {
  const fixture = await createMailFixture(server);
  const timeout = new AbortController();
  const { mock } = testContext.mock.method(AbortSignal, 'timeout', () => timeout.signal);

  function expireTimeout() {
    unansweredSenders.clear();
    mock.restore();
    timeout.abort();
  }
  testContext.after(expireTimeout);

  unansweredSenders.add(fixture.sender.email);
  const [mail] = await Promise.all(
    Array.from({ length: mailCount }, () => fixture.submitMail({ to: [fixture.outsider] })),
  );
  await waitUntil(() => hungSenders.includes(fixture.sender.email));

  const getDelivery = async () => (await fixture.reloadMail(mail)).deliveries[0];
  const waitForFailedAttempt = () => waitUntil(async () => (await getDelivery()).reason);
  return { ...fixture, expireTimeout, getDelivery, waitForFailedAttempt };
}

test('the sender is told that a relay which hangs could not be reached', async (t) => {
  const { expireTimeout, getDelivery, waitForFailedAttempt } = await submitToHungRelay(t);
  expireTimeout();
  assert.equal(await waitForFailedAttempt(), 'The mail server could not be reached');
  assert.equal((await getDelivery()).state, 'waiting');
});

test('a mail leaves once when the relay answers again', async (t) => {
  const { outsider, expireTimeout, getDelivery, waitForFailedAttempt } = await submitToHungRelay(t);
  expireTimeout();
  await waitForFailedAttempt();
  await server.advanceTime(MINUTE_MS);
  await waitUntil(async () => (await getDelivery()).state === 'handedOver');
  assert.equal(listRelayedMessages(server, outsider).length, 1);
});

test('a relay that hangs does not delay timed mail between members', async (t) => {
  const { recipient, submitMail } = await submitToHungRelay(t, BLOCKED_MAIL_COUNT);
  const mail = await submitMail({ holdSeconds: 1 });
  assert.equal(await waitUntil(async () => (await listMailIds(recipient))[0]), mail.id);
});
