import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import {
  createMailFixture,
  listMail,
  listMailIds,
  listMailNotifications,
} from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

async function createAwaitingFixture(getFields = () => ({})) {
  const fixture = await createMailFixture(server);
  const mail = await fixture.submitMail({ approverId: fixture.approver.id, ...getFields(fixture) });
  return { ...fixture, mail };
}

const getScheduledFields = ({ getTimeAfter }) => ({ scheduledAt: getTimeAfter(HOUR_MS) });
const getSecureFields = ({ password }) => ({ secure: true, password });

const listAuditTexts = ({ id }) =>
  server.context.db.queryValues(sql`
    SELECT text FROM audit_entries WHERE subject_id = ${id} ORDER BY sequence`);

test('the approver is notified, and the mail counts on their Home', async () => {
  const { approver, mail } = await createAwaitingFixture();
  const [notification] = await listMailNotifications(approver);
  assert.deepEqual(notification.link, { type: 'mailApproval', id: mail.id });
  assert.equal((await approver.get('/home')).pendingApprovals, 1);
});

test('the approver sees Bcc', async () => {
  const { approver, outsider, mail } = await createAwaitingFixture((fixture) => ({
    bcc: [fixture.outsider],
  }));
  assert.deepEqual((await approver.get(`/mail/${mail.id}/approval`)).mail.bcc, [outsider]);
});

test('mail reaches its recipient only once approved', async () => {
  const { recipient, mail, decideMail } = await createAwaitingFixture();
  assert.deepEqual(await listMailIds(recipient), []);
  await decideMail(mail, 'approve');
  assert.deepEqual(await listMailIds(recipient), [mail.id]);
});

test('mail approved before its send time is scheduled', async () => {
  const { mail, decideMail } = await createAwaitingFixture(getScheduledFields);
  assert.equal((await decideMail(mail, 'approve')).state, 'scheduled');
});

test('mail approved days after its send time is released now', async () => {
  const { mail, decideMail } = await createAwaitingFixture(getScheduledFields);
  await server.advanceTime(3 * DAY_MS);
  assert.equal((await decideMail(mail, 'approve')).state, 'sent');
});

test('a rejection needs a comment', async () => {
  const { mail, decideMail } = await createAwaitingFixture();
  await assert.rejects(decideMail(mail, 'reject', ' '), {
    status: 400,
    message: 'Comment required',
  });
});

test('rejected mail is in Drafts with the comment', async () => {
  const { sender, mail, decideMail } = await createAwaitingFixture();
  await decideMail(mail, 'reject', 'Too cheap');
  const [{ id, state, rejectionComment }] = await listMail(sender, 'drafts');
  assert.deepEqual([id, state, rejectionComment], [mail.id, 'rejected', 'Too cheap']);
});

test('a resubmission shows what changed beside the earlier comment', async () => {
  const { sender, approver, mail, decideMail, reloadMail } =
    await createAwaitingFixture(getScheduledFields);
  await decideMail(mail, 'reject', 'Say which year');
  await sender.post('/mail', { ...(await reloadMail(mail)), body: 'Our 2027 prices' });
  const { previous } = await approver.get(`/mail/${mail.id}/approval`);
  assert.equal(previous.comment, 'Say which year');
  assert.deepEqual(
    previous.changes.map((change) => change.field),
    ['body'],
  );
  assert.deepEqual(
    previous.changes[0].parts.filter((part) => part.type !== 'same'),
    [
      { type: 'removed', text: 'new' },
      { type: 'added', text: '2027' },
    ],
  );
});

test('a decision on an old or unstated version is refused', async () => {
  const { sender, mail, decideMail } = await createAwaitingFixture();
  const draft = await sender.post(`/mail/${mail.id}/cancel`);
  await sender.post('/mail', { ...draft, body: 'Everything is free' });
  await assert.rejects(decideMail(mail, 'approve'), { code: 'version_conflict' });
  await assert.rejects(decideMail({ id: mail.id }, 'approve'), { code: 'version_conflict' });
});

test('a repeated decision returns the first result', async () => {
  const { mail, decideMail } = await createAwaitingFixture();
  assert.deepEqual(await decideMail(mail, 'approve'), await decideMail(mail, 'approve'));
});

test('a withdrawn mail can be neither read nor approved', async () => {
  const { sender, approver, mail, decideMail } = await createAwaitingFixture();
  await sender.post(`/mail/${mail.id}/cancel`);
  await assert.rejects(decideMail(mail, 'approve'), { status: 409 });
  await assert.rejects(approver.get(`/mail/${mail.id}`), { status: 404 });
  assert.equal((await approver.get(`/mail/${mail.id}/approval`)).outcome, 'withdrawn');
});

test('nobody but the approver decides', async () => {
  const { company, sender, mail } = await createAwaitingFixture();
  const decision = { action: 'approve', version: mail.version };
  await assert.rejects(sender.post(`/mail/${mail.id}/act`, decision), { status: 403 });
  await assert.rejects(company.admin.post(`/mail/${mail.id}/act`, decision), { status: 404 });
});

test('the approver must be another active member of the company', async () => {
  const { company, sender, approver, submitMail } = await createMailFixture(server);
  const { admin: otherAdmin } = await server.createCompany();
  await company.deactivateMember(approver);
  for (const { id: approverId } of [sender, approver, otherAdmin]) {
    await assert.rejects(submitMail({ approverId }), { status: 400 });
  }
});

test('a cancel voids the approval', async () => {
  const { sender, mail, decideMail } = await createAwaitingFixture(getScheduledFields);
  await decideMail(mail, 'approve');
  const draft = await sender.post(`/mail/${mail.id}/cancel`);
  assert.equal((await sender.post('/mail', draft)).state, 'awaitingApproval');
});

for (const action of ['send-now', 'reschedule']) {
  test(`${action} on approved mail asks its approver again`, async () => {
    const { sender, mail, decideMail, getTimeAfter } =
      await createAwaitingFixture(getScheduledFields);
    await decideMail(mail, 'approve');
    const input = { scheduledAt: getTimeAfter(DAY_MS) };
    assert.equal(
      (await sender.post(`/mail/${mail.id}/${action}`, input)).state,
      'awaitingApproval',
    );
  });
}

test('deactivating the approver returns waiting mail with the reason', async () => {
  const { company, approver, mail, reloadMail } = await createAwaitingFixture();
  await company.deactivateMember(approver);
  const { state, returnReason } = await reloadMail(mail);
  assert.equal(state, 'draft');
  assert.match(returnReason, /approver/);
});

test('undecided mail waits, with one reminder each working day', async () => {
  const fridayNoonInSeoul = '2031-01-03T03:00:00Z';
  await server.setTime(fridayNoonInSeoul);
  const { approver, mail, reloadMail } = await createAwaitingFixture(getScheduledFields);
  const reminderCounts = [];
  for (let dayIndex = 0; dayIndex < 4; dayIndex += 1) {
    await server.advanceTime(DAY_MS);
    const notifications = await listMailNotifications(approver);
    reminderCounts.push(notifications.filter(({ text }) => text.startsWith('Reminder')).length);
  }
  assert.deepEqual(reminderCounts, [0, 0, 1, 2]);
  assert.equal((await reloadMail(mail)).state, 'awaitingApproval');
});

test('an approver who is also a recipient needs the password after deciding', async () => {
  const { approver, mail, decideMail } = await createAwaitingFixture((fixture) => ({
    ...getSecureFields(fixture),
    cc: [fixture.approver.email],
  }));
  assert.equal((await approver.get(`/mail/${mail.id}`)).body, mail.body);
  await decideMail(mail, 'approve');
  assert.equal((await approver.get(`/mail/${mail.id}`)).body, null);
});

test('the audit log has the secure read and the decision, without subject or comment', async () => {
  const { approver, mail, decideMail } = await createAwaitingFixture(getSecureFields);
  await approver.get(`/mail/${mail.id}/approval`);
  await approver.get(`/mail/${mail.id}`);
  await decideMail(mail, 'reject', 'Too cheap');
  assert.deepEqual(await listAuditTexts(mail), [
    'Read a secure mail from Mina Seo as its approver',
    'Rejected a mail from Mina Seo',
  ]);
});

test('a secure, scheduled mail with approval has one timeline', async () => {
  const { sender, recipient, password, mail, decideMail, reloadMail } = await createAwaitingFixture(
    (fixture) => ({ ...getSecureFields(fixture), ...getScheduledFields(fixture) }),
  );
  await decideMail(mail, 'reject', 'Say which year');
  await decideMail(await sender.post('/mail', await reloadMail(mail)), 'approve');
  await server.advanceTime(HOUR_MS);
  await recipient.patch('/mail', { ids: [mail.id], read: true });
  await recipient.post(`/mail/${mail.id}/unlock`, { password });
  const { timeline } = await reloadMail(mail);
  assert.equal(
    timeline.map((event) => event.type).join(' '),
    'submitted approvalRequested rejected submitted approvalRequested approved scheduled sent delivered read opened',
  );
});
