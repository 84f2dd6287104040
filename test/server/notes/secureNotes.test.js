import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LOCKOUT_DURATION_MS, LOCKOUT_FAILURE_COUNT } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { createRandomPin, setRandomPin, WRONG_PIN } from '../../support/notes.js';
import { createRandomName, startTestServer } from '../../support/testServer.js';

const SECRET_WORD = 'vaultcode';

const server = await startTestServer();
const company = await server.createCompany();
after(server.close);

async function sendSecureNote() {
  const sender = await company.addMember('Mina Seo');
  const recipient = await company.addMember('Daniel Cho');
  const file = await sender.uploadFile({ name: `${SECRET_WORD}.txt`, content: 'Floor plan' });
  const { id } = await sender.post('/notes', {
    recipientIds: [recipient.id],
    body: SECRET_WORD,
    attachmentIds: [file.id],
    secure: true,
  });
  const unlockNote = (pin, member = recipient) => member.post(`/notes/${id}/unlock`, { pin });
  return { id, sender, recipient, file, unlockNote };
}

const exhaustPinAttempts = (unlockNote) =>
  Promise.allSettled(Array.from({ length: LOCKOUT_FAILURE_COUNT }, () => unlockNote(WRONG_PIN)));

test('the body and files are in no detail, list, search or notification', async () => {
  const { id, sender, recipient, file } = await sendSecureNote();
  const paths = [
    `/notes/${id}`,
    '/notes',
    '/notes?folder=sent',
    '/notifications',
    '/search?q=vault',
  ];
  for (const member of [sender, recipient]) {
    const responses = await Promise.all(paths.map((path) => member.get(path)));
    assert.doesNotMatch(JSON.stringify(responses), new RegExp(`${SECRET_WORD}|${file.id}`));
  }
});

test('the database holds no plaintext body', async () => {
  const { id } = await sendSecureNote();
  const note = await server.context.db.queryRow(sql`SELECT * FROM notes WHERE id = ${id}`);
  assert.doesNotMatch(Object.values(note).join(), new RegExp(SECRET_WORD));
});

test('the PIN opens the body', async () => {
  const { recipient, unlockNote } = await sendSecureNote();
  assert.equal((await unlockNote(await setRandomPin(recipient))).body, SECRET_WORD);
});

test('a file opens only with the unlock token', async () => {
  const { recipient, file, unlockNote } = await sendSecureNote();
  const { unlockToken } = await unlockNote(await setRandomPin(recipient));
  await assert.rejects(recipient.get(`/files/${file.id}`), { status: 404 });
  const content = await recipient.get(`/files/${file.id}`, { 'x-unlock-token': unlockToken });
  assert.equal(String(content), 'Floor plan');
});

test('a recipient cannot forward a secure file', async () => {
  const { recipient, unlockNote } = await sendSecureNote();
  const { attachmentIds } = await unlockNote(await setRandomPin(recipient));
  const forwardedNote = { recipientIds: [company.admin.id], body: 'Look', attachmentIds };
  await assert.rejects(recipient.post('/notes', forwardedNote), { status: 404 });
});

test("a colleague's own PIN does not open a note that is not theirs", async () => {
  const { unlockNote } = await sendSecureNote();
  const pin = await setRandomPin(company.admin);
  await assert.rejects(unlockNote(pin, company.admin), { status: 404 });
});

test('a claim that a biometric check passed does not replace the PIN', async () => {
  const { id, recipient } = await sendSecureNote();
  await setRandomPin(recipient);
  await assert.rejects(recipient.post(`/notes/${id}/unlock`, { passed: true }), { status: 400 });
});

test('a member without a PIN is told to set one', async () => {
  const { unlockNote } = await sendSecureNote();
  await assert.rejects(unlockNote(createRandomPin()), { status: 409, code: 'pin_not_set' });
});

test('a PIN cannot be set with a wrong account password', async () => {
  const input = { password: createRandomName('wrong'), pin: createRandomPin() };
  await assert.rejects(company.admin.put('/notes/pin', input), { status: 403 });
});

test('five wrong PINs lock out the correct one for 15 minutes', async () => {
  const { recipient, unlockNote } = await sendSecureNote();
  const pin = await setRandomPin(recipient);
  await exhaustPinAttempts(unlockNote);
  await assert.rejects(unlockNote(pin), { status: 423 });
  await server.advanceTime(LOCKOUT_DURATION_MS);
  assert.equal((await unlockNote(pin)).body, SECRET_WORD);
});

test('resetting a forgotten PIN ends the lockout and loses no note', async () => {
  const { recipient, unlockNote } = await sendSecureNote();
  await setRandomPin(recipient);
  await exhaustPinAttempts(unlockNote);
  assert.equal((await unlockNote(await setRandomPin(recipient))).body, SECRET_WORD);
});
