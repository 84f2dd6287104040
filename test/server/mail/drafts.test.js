import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@intray/rules/limits.js';
import { createMailFixture, listMailIds } from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

const { company, sender, recipient, approver, password, saveDraft, submitMail, reloadMail } =
  await createMailFixture(server);

/** Returns a function that gives the fields of one device's edit number `editNumber`. */
function createEditor() {
  const editorId = randomUUID();
  return (editNumber) => ({
    editorId,
    editedAt: new Date(editNumber * SECOND_MS).toISOString(),
    body: `Edit ${editNumber}`,
  });
}

const countCopies = async (id) =>
  (await listMailIds(recipient)).filter((mailId) => mailId === id).length;

test('a draft comes back with every field and file', async () => {
  const file = await sender.uploadFile({ name: 'a.txt', content: 'a' });
  const fields = {
    to: ['half-typed@'],
    cc: [`nobody@${company.domain}`],
    bcc: [recipient.email],
    subject: '견적',
    body: 'Unfinished',
    attachmentIds: [file.id],
    secure: true,
    hint: 'Our street',
    linkDays: 7,
    scheduledAt: '2020-01-01T00:00:00.000Z',
    approverId: approver.id,
  };
  const draft = await reloadMail(await saveDraft(randomUUID(), fields));
  assert.deepEqual(draft, { ...draft, ...fields, state: 'draft', folder: 'drafts' });
});

test('a draft is hidden from its recipient and its approver', async () => {
  const { id } = await saveDraft(randomUUID(), { approverId: approver.id });
  await assert.rejects(recipient.get(`/mail/${id}`), { status: 404 });
  await assert.rejects(approver.get(`/mail/${id}/approval`), { status: 404 });
});

test("a colleague cannot save over a draft's id", async () => {
  const { id, version } = await saveDraft(randomUUID());
  await assert.rejects(recipient.put(`/mail/${id}`, { version }), { status: 404 });
});

test("an autosave on an old version does not overwrite another device's edit", async () => {
  const [phone, tablet] = [createEditor(), createEditor()];
  const { id, version } = await saveDraft(randomUUID(), phone(1));
  await saveDraft(id, { ...tablet(2), version });
  await assert.rejects(saveDraft(id, { ...phone(3), version }), { code: 'version_conflict' });
  assert.equal((await reloadMail({ id })).body, 'Edit 2');
});

test('a device can follow its own saves whose responses were lost', async () => {
  const phone = createEditor();
  const { id } = await saveDraft(randomUUID(), phone(1));
  await saveDraft(id, phone(2));
  assert.equal((await submitMail({ id, ...phone(2) })).state, 'sent');
});

test("a late autosave does not overwrite the same device's newer text", async () => {
  const phone = createEditor();
  const { id } = await saveDraft(randomUUID(), phone(2));
  await assert.rejects(saveDraft(id, phone(1)), { status: 409 });
  assert.equal((await reloadMail({ id })).body, 'Edit 2');
});

test('a draft can be saved again and submitted without its version', async () => {
  const { id } = await saveDraft(randomUUID());
  await saveDraft(id, { body: 'Edited' });
  assert.equal((await submitMail({ id })).state, 'sent');
});

test('a late repeat of a submit does not send a cancelled mail that was edited since', async () => {
  const request = { id: randomUUID(), holdSeconds: 60 };
  await submitMail(request);
  await sender.post(`/mail/${request.id}/cancel`);
  await saveDraft(request.id, { body: 'Edited' });
  await assert.rejects(submitMail(request), { code: 'version_conflict' });
});

test('a repeated autosave keeps the version', async () => {
  const { id, version } = await saveDraft(randomUUID());
  assert.equal((await saveDraft(id)).version, version);
});

test('a late autosave does not restore a discarded draft', async () => {
  const { id, version } = await saveDraft(randomUUID());
  await sender.delete(`/mail/${id}`);
  await assert.rejects(saveDraft(id, { version }), { status: 409 });
});

test('a late autosave does not change a sent mail', async () => {
  const { id, version } = await submitMail();
  await assert.rejects(saveDraft(id, { version }), { code: 'already_sent' });
});

test('parallel repeats of a submit send once', async () => {
  const id = randomUUID();
  const mails = await Promise.all([1, 2, 3].map(() => submitMail({ id, secure: true, password })));
  assert.equal(new Set(mails.map((mail) => mail.sentAt)).size, 1);
  assert.equal(await countCopies(id), 1);
});

test('a second submit with other text is refused, not dropped', async () => {
  const { id } = await submitMail({ id: randomUUID() });
  await assert.rejects(submitMail({ id, body: 'Edited' }), { status: 409 });
});

test('a second submit with another password is refused, not dropped', async () => {
  const { id } = await submitMail({ id: randomUUID(), secure: true, password });
  await assert.rejects(submitMail({ id, secure: true, password: `${password}!` }), { status: 409 });
});

test('a late repeat of a submit does not resubmit a cancelled mail', async () => {
  const request = { id: randomUUID(), holdSeconds: 60 };
  await submitMail(request);
  await sender.post(`/mail/${request.id}/cancel`);
  assert.equal((await submitMail(request)).state, 'draft');
  await server.advanceTime(2 * MINUTE_MS);
  assert.equal(await countCopies(request.id), 0);
});

test('an unchanged resubmission is not taken for a repeat', async () => {
  const { id } = await submitMail({ id: randomUUID(), holdSeconds: 60 });
  const { version } = await sender.post(`/mail/${id}/cancel`);
  assert.equal((await submitMail({ id, version })).state, 'sent');
});

test('a refused submit leaves the draft as it was', async () => {
  const draft = await saveDraft(randomUUID());
  const request = { id: draft.id, version: draft.version, to: [`nobody@${company.domain}`] };
  await assert.rejects(submitMail(request), { status: 400 });
  assert.deepEqual(await reloadMail(draft), draft);
});

test('a submit that omits the option does not send a secure draft unlocked', async () => {
  const { id, version } = await saveDraft(randomUUID(), { secure: true });
  await assert.rejects(submitMail({ id, version }), { status: 400, message: /password/ });
});

test('a member cannot supply HTML', async () => {
  assert.equal((await submitMail({ html: '<script></script>' })).html, null);
});

test('two drafts in one conversation are both listed', async () => {
  const { id: replyToId } = await submitMail();
  const first = await saveDraft(randomUUID(), { replyToId });
  const second = await saveDraft(randomUUID(), { replyToId });
  const draftIds = await listMailIds(sender, 'drafts', 'threads=true');
  assert.deepEqual(draftIds.slice(0, 2), [second.id, first.id]);
});

test('the text filter finds a draft by its subject', async () => {
  const { id } = await saveDraft(randomUUID(), { subject: 'Guatemala samples' });
  assert.deepEqual(await listMailIds(sender, 'drafts', 'q=guatem'), [id]);
});
