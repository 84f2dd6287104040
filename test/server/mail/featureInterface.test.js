import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR_MS } from '@intray/rules/limits.js';
import {
  applyDeliveryReport,
  cancelGeneratedMail,
  getMailSnapshot,
  getMailStatus,
  listMailAwaitingApproval,
  submitGeneratedMail,
} from '../../../server/src/features/mail/index.js';
import { runTransaction } from '../../../server/src/lib/transactions.js';
import {
  createMailFixture,
  listMailNotifications,
  listRelayedMessages,
  parseLastRelayedMessage,
} from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

const runAction = (action, ...args) => runTransaction(server.context, (tx) => action(tx, ...args));

const submitCopy = ({ sender, outsider }, options) =>
  runAction(submitGeneratedMail, sender, {
    sourceId: randomUUID(),
    to: [outsider],
    subject: 'Daily report',
    body: 'Visits: 4',
    html: '<p>Visits: <b>4</b></p>',
    options,
  });

async function reportDelivery({ company, outsider, submitMail, reloadMail }, report) {
  const mail = await submitMail({ to: [outsider] });
  await server.runDueJobs();
  const { messageId } = await parseLastRelayedMessage(server, outsider);
  await runAction(applyDeliveryReport, {
    companyId: company.id,
    messageId,
    address: outsider,
    ...report,
  });
  return reloadMail(mail);
}

test('a generated mail leaves with its HTML beside the text', async () => {
  const fixture = await createMailFixture(server);
  await submitCopy(fixture);
  await server.runDueJobs();
  const message = await parseLastRelayedMessage(server, fixture.outsider);
  assert.equal(message.text.trim(), 'Visits: 4');
  assert.equal(message.html.trim(), '<p>Visits: <b>4</b></p>');
});

test('editing the text of a generated mail discards its outdated HTML', async () => {
  const fixture = await createMailFixture(server);
  const id = await submitCopy(fixture, { approverId: fixture.approver.id });
  const { version } = await fixture.sender.post(`/mail/${id}/cancel`);
  assert.equal((await fixture.submitMail({ id, version, body: 'Visits: 5' })).html, null);
});

test('a cancelled generated mail never leaves', async () => {
  const fixture = await createMailFixture(server);
  const id = await submitCopy(fixture, { scheduledAt: fixture.getTimeAfter(HOUR_MS) });
  await runAction(cancelGeneratedMail, id);
  await server.advanceTime(2 * HOUR_MS);
  assert.equal((await getMailStatus(server.context, id)).state, 'draft');
  assert.deepEqual(listRelayedMessages(server, fixture.outsider), []);
});

test('a generated mail that has left cannot be cancelled', async () => {
  const id = await submitCopy(await createMailFixture(server));
  await server.runDueJobs();
  await runAction(cancelGeneratedMail, id);
  assert.equal((await getMailStatus(server.context, id)).deliveries[0].state, 'handedOver');
});

test('a failure report bounces the delivery and tells the sender', async () => {
  const fixture = await createMailFixture(server);
  const mail = await reportDelivery(fixture, { action: 'failed', reason: '550 No such user' });
  assert.equal(mail.state, 'failed');
  assert.equal(mail.deliveries[0].state, 'bounced');
  assert.match((await listMailNotifications(fixture.sender))[0].text, /550 No such user/);
});

test('a delay report is not a failure', async () => {
  const mail = await reportDelivery(await createMailFixture(server), { action: 'delayed' });
  assert.equal(mail.deliveries[0].state, 'handedOver');
  assert.match(mail.deliveries[0].reason, /Delayed/);
});

test('a report sent to another company changes nothing', async () => {
  const { id: companyId } = await server.createCompany();
  const mail = await reportDelivery(await createMailFixture(server), {
    action: 'failed',
    companyId,
  });
  assert.equal(mail.deliveries[0].state, 'handedOver');
});

test('mail awaiting approval is paged newest first', async () => {
  const { approver, submitMail } = await createMailFixture(server);
  const older = await submitMail({ approverId: approver.id });
  const newer = await submitMail({ approverId: approver.id });
  const loadPage = (cursor) =>
    listMailAwaitingApproval(server.context, approver, { cursor, limit: 1 });
  const firstPage = await loadPage();
  const secondPage = await loadPage(firstPage.nextCursor);
  assert.deepEqual([firstPage.items[0].id, secondPage.items[0].id], [newer.id, older.id]);
});

test("the sender's snapshot names no Bcc recipient", async () => {
  const { sender, outsider, submitMail } = await createMailFixture(server);
  const { id } = await submitMail({ bcc: [outsider] });
  const snapshot = await getMailSnapshot(server.context, sender, id);
  assert.equal(snapshot.text, 'Our new prices');
  assert.ok(!JSON.stringify(snapshot).includes(outsider));
});

test('secure mail has no snapshot, even for its sender', async () => {
  const { sender, password, submitMail } = await createMailFixture(server);
  const { id } = await submitMail({ secure: true, password });
  await assert.rejects(getMailSnapshot(server.context, sender, id), { code: 'secure_content' });
});
