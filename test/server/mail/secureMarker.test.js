import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { HOUR_MS } from '@intray/rules/limits.js';
import sql, { raw } from 'sql-template-tag';
import { createMailFixture, getLinkToken, parseLastRelayedMessage } from '../../support/mail.js';
import { createRandomName, startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';

const server = await startTestServer();
const { db } = server.context;
after(server.close);

const marker = createRandomName('marker');
const fixture = await createMailFixture(server);
const { sender, recipient, approver, outsider, password } = fixture;
const members = [sender, recipient, approver];
const sockets = await Promise.all(members.map((member) => openTestSocket(server, member)));

const file = await sender.uploadFile({ name: `${marker}.txt`, content: marker });
const draft = await fixture.saveDraft(randomUUID(), {
  cc: [outsider],
  body: marker,
  attachmentIds: [file.id],
});
const tablesBeforeSecure = await dumpTables();
const options = {
  secure: true,
  password,
  approverId: approver.id,
  scheduledAt: fixture.getTimeAfter(HOUR_MS),
};
await fixture.decideMail(await sender.post('/mail', { ...draft, ...options }), 'reject', 'Not yet');
const tablesAfterRejection = await dumpTables();
await fixture.decideMail(await sender.post('/mail', await fixture.reloadMail(draft)), 'approve');
await server.advanceTime(HOUR_MS);

await recipient.post(`/mail/${draft.id}/unlock`, { password });
const token = await getLinkToken(server, outsider);
const openedMail = await server.anonymous.post('/secure/unlock', { token, password });
await server.anonymous.post(
  '/secure/reply',
  { body: marker },
  { 'x-unlock-token': openedMail.unlockToken },
);

async function dumpTables() {
  const tables = await db.queryRows(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const rows = await Promise.all(
    tables.map(({ name }) => db.queryRows(sql`SELECT t::text FROM ${raw(name)} t`)),
  );
  return JSON.stringify(rows);
}

// PostgreSQL prints bytea as hex.
function assertAbsent(text, secrets = [marker, password]) {
  for (const secret of secrets) {
    assert.ok(!text.includes(secret) && !text.includes(Buffer.from(secret).toString('hex')));
  }
}

test('the marker reaches the outsider who has the password', () => {
  assert.deepEqual([openedMail.body, openedMail.attachments], [marker, [file]]);
});

test('the marker, the password and the link are in no table', async () => {
  const tables = tablesBeforeSecure + tablesAfterRejection + (await dumpTables());
  assert.ok(tables.includes(draft.subject));
  assertAbsent(tables, [marker, password, token]);
});

test('the marker is not in the files directory', async () => {
  const paths = await readdir(server.env.FILES_DIR, { recursive: true });
  const filePaths = paths.filter((path) => path.includes('-'));
  assert.equal(filePaths.length, 1);
  assertAbsent(paths.join() + (await readFile(join(server.env.FILES_DIR, filePaths[0]), 'latin1')));
});

test('the marker, the password and the link are not in the log', () => {
  assertAbsent(server.logLines.join(), [marker, password, token]);
});

test('the marker is not in the SMTP traffic', async () => {
  assert.equal(server.relay.messages.length, 1);
  const notice = await parseLastRelayedMessage(server, outsider);
  assert.deepEqual(notice.attachments, []);
  assertAbsent(JSON.stringify(notice));
});

test('the marker is in no socket frame', async () => {
  await sockets[0].waitForEvent('notification.new', ({ text }) => text.includes(outsider));
  assertAbsent(JSON.stringify(sockets.map((socket) => socket.frames)));
});

test('search does not find the marker', async () => {
  for (const member of members) {
    assert.deepEqual((await member.get(`/search?q=${marker}`)).items, []);
  }
});

test('the marker is in no list that a device caches', async () => {
  for (const member of members) {
    for (const path of ['/notifications', '/mail', '/mail?folder=sent', '/search?q=price']) {
      assertAbsent(JSON.stringify(await member.get(path)));
    }
  }
});
