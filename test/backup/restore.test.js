import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { HOUR_MS } from '@intray/rules/limits.js';
import { createApiClient } from '../../dev/localServer/apiClient.js';
import { startInProcessServer } from '../../dev/localServer/inProcessServer.js';
import { seedSampleCompany } from '../../dev/sampleCompany/index.js';
import { createLog } from '../../server/src/lib/log.js';
import { createMailFixture, listMailIds } from '../support/mail.js';
import { setRandomPin } from '../support/notes.js';
import { createTestEnvironment, startTestServer } from '../support/testServer.js';
import { crawlApi, LIST_PATHS } from './crawlApi.js';

const SECURE_TEXT = 'For your eyes only';
const SECURE_FILE_TEXT = 'The terms of the contract';

const backupDirectory = await mkdtemp(join(tmpdir(), 'intray-backup-'));
after(() => rm(backupDirectory, { recursive: true }));

// The original's database and files are deleted before the restore begins.
const original = await startTestServer();
const records = await createBackup().finally(original.close);

const environment = await createTestEnvironment({ env: { SECRET_KEY: original.env.SECRET_KEY } });
await runDocumentedCommands('Restore', environment.env);
const restored = await startInProcessServer(environment.env, createLog({ level: 'error' }));
after(() => restored.close().then(environment.dispose));
const recipient = createApiClient(restored.url, records.recipient.token);

async function createBackup() {
  const members = Object.values((await seedSampleCompany(original)).members);
  const protectedRecords = await createProtectedRecords();
  const responsesByMember = await Promise.all(members.map(crawlApi));
  await runDocumentedCommands('Backup', original.env);
  return { ...protectedRecords, members, responsesByMember };
}

async function createProtectedRecords() {
  const fixture = await createMailFixture(original);
  const file = await fixture.sender.uploadFile({ name: 'contract.txt', content: SECURE_FILE_TEXT });
  const content = { body: SECURE_TEXT, attachmentIds: [file.id], secure: true };
  return {
    ...fixture,
    ...(await fixture.sendSecureLink({ ...content, cc: [fixture.recipient.email] })),
    note: await fixture.sender.post('/notes', { ...content, recipientIds: [fixture.recipient.id] }),
    pin: await setRandomPin(fixture.recipient),
    scheduledMail: await fixture.submitMail({ scheduledAt: fixture.getTimeAfter(HOUR_MS) }),
  };
}

/** Runs the shell block under `heading` in docs/server.md, with the settings in `env`. */
async function runDocumentedCommands(heading, env) {
  const page = await readFile(new URL('../../docs/server.md', import.meta.url), 'utf8');
  const [, script] = /```sh\n(.*?)```/s.exec(page.split(`\n## ${heading}\n`)[1]);
  const options = { cwd: backupDirectory, env: { ...process.env, ...env } };
  await promisify(execFile)('sh', ['-ec', script], options);
}

async function assertSecureContent(client, filesPath, { body, attachments, unlockToken }) {
  const headers = { 'x-unlock-token': unlockToken };
  const fileContent = await client.get(`${filesPath}/${attachments[0].id}`, headers);
  assert.deepEqual([body, String(fileContent)], [SECURE_TEXT, SECURE_FILE_TEXT]);
}

test('the backup has items in every list that is compared', () => {
  const hasItems = (path) =>
    records.responsesByMember.some((responses) => responses[path].items[0]);
  assert.deepEqual(LIST_PATHS.filter(hasItems), LIST_PATHS);
});

test('every member gets the same lists, items and files as before', async () => {
  for (const [index, { token }] of records.members.entries()) {
    const responses = await crawlApi(createApiClient(restored.url, token));
    assert.deepEqual(responses, records.responsesByMember[index]);
  }
});

test('a member signs in with their password', async () => {
  const { id, companyCode, userId, password } = records.recipient;
  const login = { companyCode, userId, password };
  assert.equal((await createApiClient(restored.url).post('/auth/sign-in', login)).member.id, id);
});

test('a secure mail and its file open for a member', async () => {
  const { mail, password } = records;
  const unlockedMail = await recipient.post(`/mail/${mail.id}/unlock`, { password });
  await assertSecureContent(recipient, '/files', unlockedMail);
});

test("a secure mail and its file open by an outsider's link", async () => {
  const { token, password } = records;
  const outsider = createApiClient(restored.url);
  const unlockedMail = await outsider.post('/secure/unlock', { token, password });
  await assertSecureContent(outsider, '/secure/files', unlockedMail);
});

test('a secure note and its file open with the PIN', async () => {
  const { note, pin } = records;
  const unlockedNote = await recipient.post(`/notes/${note.id}/unlock`, { pin });
  await assertSecureContent(recipient, '/files', unlockedNote);
});

test('a mail that was scheduled before the backup leaves at its time', async () => {
  await restored.advanceTime(HOUR_MS);
  assert.equal((await listMailIds(recipient))[0], records.scheduledMail.id);
});
