import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  MAX_FILE_BYTES,
  MAX_PENDING_SOCKET_BYTES,
  MAX_SOCKET_FRAME_BYTES,
  MEGABYTE,
} from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { runTransaction } from '../../../server/src/lib/transactions.js';
import { buildRawMessage, createInbox, sendUnfinishedMessage } from '../../support/incomingMail.js';
import { countStoredFiles } from '../../support/storedFiles.js';
import { startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';
import { waitUntil } from '../../support/waitUntil.js';
import { buildUploadRequest, sendRawRequest } from './rawClients.js';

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

test('a socket that sends faster than the database works is closed', async () => {
  const room = await member.post('/rooms', { name: 'Sales' });
  const { socket, closeCode } = await openTestSocket(server, member);
  const frame = JSON.stringify({ type: 'message.send', data: { roomId: room.id, text: 'Hello' } });
  await runTransaction(server.context, async (tx) => {
    await tx.db.execute(sql`SELECT FROM rooms WHERE id = ${room.id} FOR UPDATE`);
    for (let bytes = 0; bytes <= MAX_PENDING_SOCKET_BYTES; bytes += MAX_SOCKET_FRAME_BYTES) {
      socket.send(frame.padEnd(MAX_SOCKET_FRAME_BYTES));
    }
    await waitUntil(() => socket.readyState === socket.CLOSED);
  });
  assert.equal(await closeCode, 1008);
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
