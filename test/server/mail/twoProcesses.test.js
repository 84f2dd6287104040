import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '@intray/rules/limits.js';
import { startServerProcess } from '../../../dev/localServer/serverProcess.js';
import {
  createMailFixture,
  listMailNotifications,
  listRelayedMessages,
} from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const MAIL_COUNT = 20;

// This server runs no jobs. It only schedules the mail, by a clock that is set back.
const server = await startTestServer();
after(server.close);

test('two server processes send each scheduled mail once', async (t) => {
  const { recipient, outsider, submitMail } = await createMailFixture(server);
  const scheduledAt = new Date().toISOString();
  await server.setTime(Date.now() - HOUR_MS);
  for (let index = 0; index < MAIL_COUNT; index += 1)
    await submitMail({ cc: [outsider], scheduledAt });

  const processes = await Promise.all([1, 2].map(() => startServerProcess(server.env)));
  const stopProcesses = () => Promise.all(processes.map(({ stop }) => stop()));
  t.after(stopProcesses);
  await waitUntil(() => listRelayedMessages(server, outsider).length >= MAIL_COUNT);
  await stopProcesses();

  assert.equal(listRelayedMessages(server, outsider).length, MAIL_COUNT);
  assert.equal((await listMailNotifications(recipient)).length, MAIL_COUNT);
});
