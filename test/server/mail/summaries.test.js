import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { listMail } from '../../support/mail.js';
import { assertProperty } from '../../support/properties.js';
import { startTestServer } from '../../support/testServer.js';

const FOLDERS = ['inbox', 'sent', 'junk', 'trash'];
const SEED_MAIL_COUNT = 3;

const server = await startTestServer();
after(server.close);

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'reply',
    'reply',
    'change',
    'change',
    'change',
    'restore',
    'empty',
    'recall',
  ),
  memberIndex: fc.nat(1),
  mailIndex: fc.nat(),
  change: fc.record(
    {
      read: fc.boolean(),
      starred: fc.boolean(),
      folder: fc.constantFrom(...FOLDERS),
      threadFolder: fc.constantFrom(...FOLDERS),
    },
    { requiredKeys: [] },
  ),
});
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 4, maxLength: 8 }), {
  minLength: 2,
  maxLength: 5,
});

async function runOperation(members, mailIds, { kind, memberIndex, mailIndex, change }) {
  const id = mailIds[mailIndex % mailIds.length];
  const requestsByKind = {
    reply: ['POST', '/mail', { to: members.map((member) => member.email), replyToId: id }],
    change: ['PATCH', '/mail', { ids: [id], ...change }],
    restore: ['POST', '/mail/restore', { ids: [id] }],
    empty: ['POST', '/mail/trash/empty'],
    recall: ['POST', `/mail/${id}/recall`],
  };
  const { status, body } = await members[memberIndex].request(...requestsByKind[kind]);
  assert.ok(status < 500, `${kind} returned status ${status}`);
  if (kind === 'reply') mailIds.push(body.id);
}

/** Groups `mailRows`, newest first, into the conversation rows that the server should list. */
function groupByConversation(mailRows) {
  const conversationIds = new Set(mailRows.map((row) => row.conversationId));
  return [...conversationIds].map((conversationId) => {
    const rows = mailRows.filter((row) => row.conversationId === conversationId);
    return {
      ...rows[0],
      mailCount: rows.length,
      unreadCount: countUnread(rows),
      starred: rows.some((row) => row.starred),
    };
  });
}

const countUnread = (mailRows) => mailRows.filter((row) => !row.readAt).length;

async function assertExactSummaries(member) {
  const { items: folders } = await member.get('/mail/folders');
  for (const { id, total, unread } of folders.filter((folder) => FOLDERS.includes(folder.id))) {
    const mailRows = await listMail(member, id, 'threads=false&limit=100');
    assert.deepEqual([total, unread], [mailRows.length, countUnread(mailRows)]);
    assert.deepEqual(await listMail(member, id), groupByConversation(mailRows));
  }
}

test('counts and conversation rows match a recount after concurrent changes', async () => {
  const company = await server.createCompany();
  await assertProperty(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      const members = [await company.addMember('Mina'), await company.addMember('Tom')];
      const mailIds = [];
      while (mailIds.length < SEED_MAIL_COUNT) {
        mailIds.push((await members[0].post('/mail', { to: [members[1].email] })).id);
      }
      for (const batch of batches) {
        await Promise.all(batch.map((operation) => runOperation(members, mailIds, operation)));
      }
      await Promise.all(members.map(assertExactSummaries));
    }),
    8,
  );
});
