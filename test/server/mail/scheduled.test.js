import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { createMailFixture, listMailIds, listMailNotifications } from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

async function createScheduledFixture(getFields = () => ({})) {
  const fixture = await createMailFixture(server);
  const scheduledAt = fixture.getTimeAfter(HOUR_MS);
  return { ...fixture, mail: await fixture.submitMail({ scheduledAt, ...getFields(fixture) }) };
}

test('a send time outside 5 minutes to 30 days is refused', async () => {
  const { submitMail, getTimeAfter } = await createMailFixture(server);
  for (const delayMs of [4 * MINUTE_MS, 31 * DAY_MS]) {
    await assert.rejects(submitMail({ scheduledAt: getTimeAfter(delayMs) }), { status: 400 });
  }
});

test('scheduled mail is hidden until its time', async () => {
  const { recipient, mail } = await createScheduledFixture();
  await server.advanceTime(55 * MINUTE_MS);
  await assert.rejects(recipient.get(`/mail/${mail.id}`), { status: 404 });
  await server.advanceTime(5 * MINUTE_MS);
  assert.deepEqual(await listMailIds(recipient), [mail.id]);
});

test('held mail leaves without the app', async () => {
  const { submitMail, reloadMail } = await createMailFixture(server);
  const mail = await submitMail({ holdSeconds: 5 });
  assert.equal(mail.state, 'scheduled');
  await server.advanceTime(5 * SECOND_MS);
  assert.equal((await reloadMail(mail)).state, 'sent');
});

test('Undo during the hold stops the mail', async () => {
  const { sender, recipient, submitMail } = await createMailFixture(server);
  const { id } = await submitMail({ holdSeconds: 5 });
  await sender.post(`/mail/${id}/cancel`);
  await server.advanceTime(MINUTE_MS);
  assert.deepEqual(await listMailIds(recipient), []);
  assert.deepEqual(await listMailIds(sender, 'drafts'), [id]);
});

test('files, options and the password are kept across repeated edits', async () => {
  const { sender, recipient, password, submitMail, getTimeAfter } = await createMailFixture(server);
  const file = await sender.uploadFile({ name: 'a.txt', content: 'a' });
  const options = { secure: true, password, hint: 'Ask me', scheduledAt: getTimeAfter(HOUR_MS) };
  const { id } = await submitMail({ ...options, attachmentIds: [file.id] });
  for (const body of ['First edit', 'Second edit']) {
    const draft = await sender.post(`/mail/${id}/cancel`);
    const savedDraft = await sender.put(`/mail/${id}`, { ...draft, body });
    assert.equal((await sender.post('/mail', savedDraft)).scheduledAt, options.scheduledAt);
  }
  await server.advanceTime(HOUR_MS);
  const mail = await recipient.post(`/mail/${id}/unlock`, { password });
  assert.deepEqual([mail.body, mail.hint, mail.attachments], ['Second edit', 'Ask me', [file]]);
});

test('mail with a new time does not leave at the old one', async () => {
  const { sender, mail, reloadMail, getTimeAfter } = await createScheduledFixture();
  await sender.post(`/mail/${mail.id}/reschedule`, { scheduledAt: getTimeAfter(3 * HOUR_MS) });
  await server.advanceTime(2 * HOUR_MS);
  assert.equal((await reloadMail(mail)).state, 'scheduled');
  await server.advanceTime(HOUR_MS);
  assert.equal((await reloadMail(mail)).state, 'sent');
});

test('Send now, even repeated, sends once and not again at the old time', async () => {
  const { sender, recipient, mail } = await createScheduledFixture();
  await sender.post(`/mail/${mail.id}/send-now`);
  assert.equal((await sender.post(`/mail/${mail.id}/send-now`)).state, 'sent');
  await server.advanceTime(2 * HOUR_MS);
  assert.equal((await listMailNotifications(recipient)).length, 1);
});

test('a cancel that loses the race is told the mail has gone', async () => {
  const { sender, mail } = await createScheduledFixture();
  await server.advanceTime(HOUR_MS);
  await assert.rejects(sender.post(`/mail/${mail.id}/cancel`), {
    status: 409,
    message: 'Already sent',
  });
});

test('mail under 24 hours late is released', async () => {
  const { mail, reloadMail } = await createScheduledFixture();
  await server.advanceTime(DAY_MS);
  assert.equal((await reloadMail(mail)).state, 'sent');
});

test('mail over 24 hours late goes back to Drafts, and its sender is told', async () => {
  const { sender, mail, reloadMail } = await createScheduledFixture();
  await server.advanceTime(DAY_MS + 2 * HOUR_MS);
  assert.match((await reloadMail(mail)).returnReason, /more than a day/);
  const [notification] = await listMailNotifications(sender);
  assert.deepEqual(notification.link, { type: 'mailDraft', id: mail.id });
});

test('the mail of a deactivated sender does not leave', async () => {
  const { company, sender, recipient } = await createScheduledFixture();
  await company.deactivateMember(sender);
  await server.advanceTime(HOUR_MS);
  assert.deepEqual(await listMailIds(recipient), []);
});

test('switching outside mail off returns scheduled outside mail with the reason', async () => {
  const { company, mail, reloadMail } = await createScheduledFixture(({ outsider }) => ({
    bcc: [outsider],
  }));
  await company.admin.patch('/company', { externalMailAllowed: false });
  const { folder, returnReason } = await reloadMail(mail);
  assert.equal(folder, 'drafts');
  assert.match(returnReason, /outside addresses/);
});

test('release checks the policy again', async () => {
  const { company, mail, reloadMail } = await createScheduledFixture(({ outsider }) => ({
    cc: [outsider],
  }));
  await server.context.db.execute(sql`
    UPDATE companies SET external_mail_allowed = false WHERE id = ${company.id}`);
  await server.advanceTime(HOUR_MS);
  assert.equal((await reloadMail(mail)).state, 'draft');
});

test('a recipient deactivated in the meantime fails, and Retry reaches them once they are back', async () => {
  const { company, sender, recipient, mail, reloadMail } = await createScheduledFixture();
  await company.deactivateMember(recipient);
  await server.advanceTime(HOUR_MS);
  assert.equal((await reloadMail(mail)).state, 'failed');
  await company.admin.patch(`/org/members/${recipient.id}`, { active: true });
  assert.equal((await sender.post(`/mail/${mail.id}/retry`)).deliveries[0].state, 'delivered');
});
