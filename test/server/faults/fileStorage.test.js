import assert from 'node:assert/strict';
import { rename, rm, writeFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import {
  MAX_FILE_BYTES,
  MEGABYTE,
  MINUTE_MS,
  UNATTACHED_FILE_LIFETIME_MS,
} from '@intray/rules/limits.js';
import { startServerProcess } from '../../../dev/localServer/serverProcess.js';
import { buildRawMessage, createInbox, sendUnfinishedMessage } from '../../support/incomingMail.js';
import { createMailFixture, parseLastRelayedMessage } from '../../support/mail.js';
import { countStoredFiles } from '../../support/storedFiles.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { buildUploadRequest, sendRawRequest } from './rawClients.js';

const STORAGE_ERROR = { status: 503, code: 'storage_unavailable', message: /file storage/ };

const server = await startTestServer();
const company = await server.createCompany();
const member = await company.addMember('Mina Seo');
after(server.close);

const uploadFile = (uploader = member) => uploader.uploadFile({ name: 'a.txt', content: 'Prices' });
const deleteUnattachedFiles = () => server.advanceTime(UNATTACHED_FILE_LIFETIME_MS + 1);

// A regular file takes the directory's path, because permission bits do not stop root.
async function runWithoutStorage(action) {
  const { FILES_DIR } = server.env;
  await rename(FILES_DIR, `${FILES_DIR}.moved`);
  await writeFile(FILES_DIR, '');
  try {
    return await action();
  } finally {
    await rm(FILES_DIR);
    await rename(`${FILES_DIR}.moved`, FILES_DIR);
  }
}

async function countAttachedFiles() {
  await deleteUnattachedFiles();
  return countStoredFiles(server);
}

test('an upload gets a 503 without storage, and succeeds afterwards', async () => {
  await assert.rejects(runWithoutStorage(uploadFile), STORAGE_ERROR);
  const file = await uploadFile();
  assert.equal(String(await member.get(`/files/${file.id}`)), 'Prices');
});

test('the 503 reaches a client that first writes its whole upload', async (t) => {
  const status = await runWithoutStorage(async () => {
    const client = await sendRawRequest(server, member, buildUploadRequest(MAX_FILE_BYTES));
    t.after(client.close);
    return client.readStatus();
  });
  assert.equal(status, 503);
});

test('a download without storage gets a 503, and not a 404', async () => {
  const file = await uploadFile();
  const download = runWithoutStorage(() => member.get(`/files/${file.id}`));
  await assert.rejects(download, STORAGE_ERROR);
});

test('incoming mail is deferred without storage, and accepted afterwards', async () => {
  const { sendRaw, countMail } = await createInbox(server, company);
  const sendMessage = () => sendRaw(buildRawMessage('Ten bags', { 'Message-ID': '<1@a.example>' }));
  await assert.rejects(runWithoutStorage(sendMessage), { responseCode: 451 });
  await sendMessage();
  assert.equal(await countMail(), 1);
});

test('outside mail waits while its file cannot be read, and then leaves with it', async () => {
  const { sender, outsider, submitMail, reloadMail } = await createMailFixture(server);
  const mail = await submitMail({ to: [outsider], attachmentIds: [(await uploadFile(sender)).id] });
  await runWithoutStorage(server.runDueJobs);
  const [{ state, reason }] = (await reloadMail(mail)).deliveries;
  assert.deepEqual([state, reason], ['waiting', 'The attached files could not be read']);

  await server.advanceTime(MINUTE_MS);
  const [attachment] = (await parseLastRelayedMessage(server, outsider)).attachments;
  assert.equal(String(Buffer.from(attachment.content)), 'Prices');
});

test('a file that could not be deleted is deleted by a later sweep', async () => {
  const expectedCount = await countAttachedFiles();
  await uploadFile();
  await runWithoutStorage(deleteUnattachedFiles);
  await server.runDueJobs();
  assert.equal(await countStoredFiles(server), expectedCount);
});

test('an upload that a crash interrupted does not stay on disk', async (t) => {
  const expectedCount = await countAttachedFiles();
  const serverProcess = await startServerProcess(server.env);
  t.after(() => serverProcess.stop('SIGKILL'));
  const client = await sendRawRequest(serverProcess, member, buildUploadRequest(MEGABYTE), 1000);
  await waitUntil(async () => (await countStoredFiles(server)) > expectedCount);
  await serverProcess.stop('SIGKILL');
  client.close();
  assert.equal(await countAttachedFiles(), expectedCount);
});

test('a message whose gateway disconnects is neither delivered nor left on disk', async () => {
  const inbox = await createInbox(server, company);
  const expectedCount = await countStoredFiles(server);
  const client = await sendUnfinishedMessage(server, inbox.member);
  await waitUntil(async () => (await countStoredFiles(server)) > expectedCount);
  client.close();
  await waitUntil(async () => (await countStoredFiles(server)) === expectedCount);
  assert.equal(await inbox.countMail(), 0);
});
