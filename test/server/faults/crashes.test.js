import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import PostalMime from 'postal-mime';
import { startServerProcess } from '../../../dev/localServer/serverProcess.js';
import { startSmtpSink } from '../../../dev/localServer/smtpSink.js';
import {
  createMailFixture,
  listRelayedMessages,
  parseLastRelayedMessage,
} from '../../support/mail.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import {
  expireLeases,
  INCOMING_SUBJECTS,
  runCrashScenario,
  SCHEDULED_SUBJECTS,
} from './crashScenario.js';
import { mapConcurrently } from './mapConcurrently.js';

const ALL_SUBJECTS = [...INCOMING_SUBJECTS, ...SCHEDULED_SUBJECTS];

const server = await startTestServer();
after(server.close);
const { sender, recipient, outsider, mailIds, leasedMailIds } = await runCrashScenario(server);
const outsideCopies = await Promise.all(
  listRelayedMessages(server, outsider).map(({ raw }) => PostalMime.parse(raw)),
);

async function listAllMail(member, folder, cursor = '') {
  const page = await member.get(`/mail?folder=${folder}&threads=false&limit=100&cursor=${cursor}`);
  if (!page.nextCursor) return page.items;
  return [...page.items, ...(await listAllMail(member, folder, page.nextCursor))];
}

async function listAllResults(member, query, page = 1) {
  const { items, hasMore } = await member.get(`/search?q=${query}&page=${page}`);
  return hasMore ? [...items, ...(await listAllResults(member, query, page + 1))] : items;
}

const getSortedSubjects = (mails) => mails.map((mail) => mail.subject).sort();
const listCopies = (subject) => outsideCopies.filter((copy) => copy.subject === subject);

test('after repeated kills, each mail is in the inbox exactly once', async () => {
  assert.deepEqual(getSortedSubjects(await listAllMail(recipient, 'inbox')), ALL_SUBJECTS);
});

test('after repeated kills, each scheduled mail is in Sent exactly once', async () => {
  assert.deepEqual(getSortedSubjects(await listAllMail(sender, 'sent')), SCHEDULED_SUBJECTS);
});

test('after repeated kills, the unread count is exact', async () => {
  assert.equal((await recipient.get('/home')).unreadMail, ALL_SUBJECTS.length);
});

test('after repeated kills, search finds each mail exactly once', async () => {
  const results = [
    ...(await listAllResults(recipient, 'incoming')),
    ...(await listAllResults(recipient, 'scheduled')),
  ];
  assert.deepEqual(results.map((result) => result.title).sort(), ALL_SUBJECTS);
});

test('after repeated kills, the original of each incoming mail is intact', async () => {
  const incomingMails = (await listAllMail(recipient, 'inbox')).filter((mail) => mail.external);
  const originals = await mapConcurrently(incomingMails, 4, async ({ id }) => {
    const { original } = await recipient.get(`/mail/${id}`);
    return PostalMime.parse(await recipient.get(`/files/${original.id}`));
  });
  assert.deepEqual(getSortedSubjects(originals), INCOMING_SUBJECTS);
});

test('after repeated kills, each scheduled mail has reached the relay', () => {
  assert.deepEqual([...new Set(getSortedSubjects(outsideCopies))], SCHEDULED_SUBJECTS);
});

test('an outside copy repeats only if a kill fell within its SMTP exchange', () => {
  const unexplainedRepeats = SCHEDULED_SUBJECTS.filter((subject, index) => {
    const killCount = leasedMailIds.filter((mailId) => mailId === mailIds[index]).length;
    return listCopies(subject).length > 1 + killCount;
  });
  assert.deepEqual(unexplainedRepeats, []);
});

test('a copy that a kill interrupted is sent again with the same Message-ID', async (t) => {
  // This relay takes the whole message and never answers it.
  const onData = t.mock.fn((stream) => buffer(stream).then(PostalMime.parse));
  const relay = await startSmtpSink({ onData });
  t.after(relay.close);
  const serverProcess = await startServerProcess({ ...server.env, SMTP_URL: relay.url });
  t.after(() => serverProcess.stop('SIGKILL'));

  const fixture = await createMailFixture(server);
  await fixture.submitMail({ to: [fixture.outsider] });
  const firstCopy = await waitUntil(() => onData.mock.calls[0]?.result);
  await serverProcess.stop('SIGKILL');
  await expireLeases(server);
  await server.runDueJobs();

  const secondCopy = await parseLastRelayedMessage(server, fixture.outsider);
  assert.equal(secondCopy.messageId, firstCopy.messageId);
});
