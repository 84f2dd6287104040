import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_FILE_BYTES, MEGABYTE } from '@intray/rules/limits.js';
import { buildRawMessage, createInbox } from '../../support/incomingMail.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { buildUploadRequest, sendRawRequest, sendUnfinishedMessage } from './rawClients.js';
import { countStoredFiles } from './storedFiles.js';

// More than a process has database connections or I/O threads.
const STALLED_CLIENT_COUNT = 20;
const OVERSIZE_UPLOAD = buildUploadRequest(3 * MAX_FILE_BYTES);

const server = await startTestServer();
const { member, receiveRaw } = await createInbox(server, await server.createCompany());
after(server.close);

async function getResponseStatus(testContext, request, sentBytes) {
  const client = await sendRawRequest(server, member, request, sentBytes);
  testContext.after(client.close);
  return client.readStatus();
}

test('uploads and messages that never finish do not stall other clients', async (t) => {
  for (let index = 0; index < STALLED_CLIENT_COUNT; index += 1) {
    t.after((await sendRawRequest(server, member, buildUploadRequest(MEGABYTE), 1000)).close);
    t.after((await sendUnfinishedMessage(server, member)).close);
  }
  await waitUntil(async () => (await countStoredFiles(server)) === 2 * STALLED_CLIENT_COUNT);
  assert.match((await receiveRaw(buildRawMessage('Ten bags'))).body, /Ten bags/);
});

test('an oversize upload is refused before its end', async (t) => {
  assert.equal(await getResponseStatus(t, OVERSIZE_UPLOAD, MAX_FILE_BYTES + MEGABYTE), 413);
});

test('the 413 reaches a client that first writes its whole upload', async (t) => {
  assert.equal(await getResponseStatus(t, OVERSIZE_UPLOAD), 413);
});

test('the 413 reaches a client that first writes its whole JSON body', async (t) => {
  const body = Buffer.from(JSON.stringify({ body: 'x'.repeat(MAX_FILE_BYTES) }));
  const request = { path: '/mail', contentType: 'application/json', body };
  assert.equal(await getResponseStatus(t, request), 413);
});
