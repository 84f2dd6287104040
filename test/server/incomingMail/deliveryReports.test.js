import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sendRawMessage } from '../../../dev/localServer/smtpClient.js';
import { buildRawMessage, readMailFixture } from '../../support/incomingMail.js';
import {
  createMailFixture,
  createOutsideAddress,
  parseLastRelayedMessage,
} from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const { sender, recipient: colleague, submitMail, reloadMail } = await createMailFixture(server);
after(server.close);

/** Sends a mail to two outsiders, then a report about the first. Returns both deliveries. */
async function sendMailAndReport(buildReport, reportRecipient = sender) {
  const address = createOutsideAddress();
  const mail = await submitMail({ to: [address, createOutsideAddress()] });
  await server.runDueJobs();
  const { messageId } = await parseLastRelayedMessage(server, address);
  const raw = buildReport({ address, messageId });
  await sendRawMessage(server.smtpPort, { from: '', to: reportRecipient.email, raw });
  return (await reloadMail(mail)).deliveries;
}

const adaptFixture =
  (name) =>
  ({ address, messageId }) =>
    String(readMailFixture(name))
      .replace(/<sent-\d+@company\.example>/g, messageId)
      .replace(/(former\.buyer|lab|jiho\.moon)@example\.\w+/g, address);

const buildProseNotice =
  (wording, from = 'MAILER-DAEMON@cafe.example') =>
  ({ address, messageId }) =>
    buildRawMessage(
      `${wording}\n\n<${address}>:\nRemote host said: 552 Mailbox full\n\nMessage-ID: ${messageId}`,
      { From: from, Subject: 'Notice' },
    );

const listStates = (deliveries) => deliveries.map((delivery) => delivery.state);

test('a failure report bounces only the recipient that it names, with the reason', async () => {
  const deliveries = await sendMailAndReport(adaptFixture('report-failed.eml'));
  assert.deepEqual(listStates(deliveries), ['bounced', 'handedOver']);
  assert.match(deliveries[0].reason, /No such mailbox/);
});

test('a delay report is not a failure', async () => {
  const [delivery] = await sendMailAndReport(adaptFixture('report-delayed.eml'));
  assert.equal(delivery.state, 'handedOver');
  assert.match(delivery.reason, /^Delayed/);
});

test('an out-of-office reply is not a failure', async () => {
  const [delivery] = await sendMailAndReport(adaptFixture('auto-reply.eml'));
  assert.equal(delivery.state, 'handedOver');
});

test('a report sent to one member does not change another member’s mail', async () => {
  const [delivery] = await sendMailAndReport(adaptFixture('report-failed.eml'), colleague);
  assert.equal(delivery.state, 'handedOver');
});

test('a failure notice in prose bounces the recipient, with the reason', async () => {
  const [delivery] = await sendMailAndReport(buildProseNotice('This is a permanent error.'));
  assert.equal(delivery.state, 'bounced');
  assert.match(delivery.reason, /Mailbox full/);
});

test('a delay warning in prose is not a failure', async () => {
  const wording = 'Delivery failed so far. This is not a permanent error, and it will be retried.';
  const [delivery] = await sendMailAndReport(buildProseNotice(wording));
  assert.equal(delivery.state, 'handedOver');
});

test('a person who quotes a failure notice changes nothing', async () => {
  const buildQuote = buildProseNotice('This is a permanent error.', 'buyer@cafe.example');
  const [delivery] = await sendMailAndReport(buildQuote);
  assert.equal(delivery.state, 'handedOver');
});
