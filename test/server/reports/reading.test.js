import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@intray/rules/limits.js';
import { listNotificationTexts } from '../../support/notifications.js';
import {
  createSalesTeam,
  fileOccasional,
  listReportIds,
  reviseReport,
} from '../../support/salesTeam.js';
import { startTestServer } from '../../support/testServer.js';
import { openTestSocket } from '../../support/testSocket.js';

const server = await startTestServer();
const { company, admin, head, mina, tom, form, fileDaily } = await createSalesTeam(server);
after(server.close);

const addReader = () => company.addMember('Reader');

test('a report and its file are hidden from everyone but its author and recipients', async () => {
  const file = await mina.uploadFile({ name: 'prices.txt', content: 'prices' });
  const { id } = await fileOccasional(mina, [tom], { attachmentIds: [file.id] });
  const { admin: otherAdmin } = await server.createCompany();
  for (const member of [head, admin, otherAdmin]) {
    await assert.rejects(member.get(`/reports/${id}`), { status: 404 });
    await assert.rejects(member.get(`/files/${file.id}`), { status: 404 });
    await assert.rejects(member.post(`/reports/${id}/comments`, { text: 'Hi' }), { status: 404 });
  }
});

test('a reader who is added later finds the report', async () => {
  const reader = await addReader();
  const { id } = await fileOccasional(mina, [tom]);
  await mina.post(`/reports/${id}/recipients`, { internalRecipientIds: [reader.id] });
  assert.deepEqual(await listReportIds(reader, 'q=visit'), [id]);
});

test('each filter narrows the list', async () => {
  const reader = await addReader();
  const daily = await fileDaily(mina, {
    reportDate: '2030-03-03',
    values: { sales: 1, customer: '한빛카페' },
    internalRecipientIds: [reader.id],
  });
  const visit = await fileOccasional(tom, [reader], { reportDate: '2030-03-02' });
  const own = await fileOccasional(reader, [tom], { reportDate: '2030-03-01' });
  await reader.post(`/reports/${daily.id}/read`);

  const expectedByQuery = {
    '': [daily, visit, own],
    'box=received': [daily, visit],
    'box=written': [own],
    'type=occasional': [visit, own],
    [`authorId=${tom.id}`]: [visit],
    [`formId=${form.id}`]: [daily],
    'from=2030-03-02&to=2030-03-02': [visit],
    'unread=true': [visit],
    'q=카페': [daily],
  };
  for (const [query, expected] of Object.entries(expectedByQuery)) {
    const expectedIds = expected.map((report) => report.id);
    assert.deepEqual(await listReportIds(reader, query), expectedIds, query);
  }
});

test('a period that ends before it starts is refused', async () => {
  await assert.rejects(mina.get('/reports?from=2030-03-02&to=2030-03-01'), { status: 400 });
});

test('pages continue from the pinned reports into the rest', async () => {
  const reader = await addReader();
  const pinned = await fileOccasional(mina, [reader], { needsAnswer: true });
  const newer = await fileOccasional(mina, [reader]);
  const { items, nextCursor } = await reader.get('/reports?limit=1');
  assert.equal(items[0].id, pinned.id);
  assert.deepEqual(await listReportIds(reader, `cursor=${nextCursor}`), [newer.id]);
});

test("one reader's comment unpins the report for all readers", async () => {
  const reader = await addReader();
  const pinned = await fileOccasional(mina, [reader, tom], { needsAnswer: true });
  const newer = await fileOccasional(mina, [reader]);
  await tom.post(`/reports/${pinned.id}/comments`, { text: 'Go ahead' });
  assert.deepEqual(await listReportIds(reader), [newer.id, pinned.id]);
});

test("the author's own comment is no answer", async () => {
  const { id } = await fileOccasional(mina, [tom]);
  await mina.patch(`/reports/${id}`, { needsAnswer: true });
  await mina.post(`/reports/${id}/comments`, { text: 'Anyone?' });
  assert.equal((await tom.get(`/reports/${id}`)).needsAnswer, true);
});

test('confirming does not change the read time', async () => {
  const { id } = await fileOccasional(mina, [tom]);
  await tom.post(`/reports/${id}/read`);
  await server.advanceTime(MINUTE_MS);
  await tom.post(`/reports/${id}/confirm`);
  const [{ readAt, confirmedAt }] = (await mina.get(`/reports/${id}`)).readers;
  assert.ok(new Date(confirmedAt) - new Date(readAt) >= MINUTE_MS);
});

test('a queued confirmation of an old version is refused', async () => {
  const { id } = await reviseReport(mina, await fileOccasional(mina, [tom]));
  await assert.rejects(tom.post(`/reports/${id}/confirm`, { version: 1 }), { status: 409 });
});

test('Home counts received reports until they are read', async () => {
  const reader = await addReader();
  await fileOccasional(reader, [mina]);
  await fileOccasional(mina, [reader]);
  await reader.post(`/reports/${(await fileOccasional(mina, [reader])).id}/read`);
  assert.equal((await reader.get('/home')).unreadReports, 1);
});

test('a mention notifies only a reader', async () => {
  const reader = await addReader();
  const colleague = await company.addMember('Colleague');
  const { id } = await fileOccasional(mina, [reader]);
  await mina.post(`/reports/${id}/comments`, { text: '@Reader @Colleague look' });
  assert.match((await listNotificationTexts(reader))[0], /^Mina mentioned you/);
  assert.deepEqual(await listNotificationTexts(colleague), []);
});

test('a recipient is notified over the socket', async () => {
  const { waitForEvent } = await openTestSocket(server, tom);
  const { id } = await fileOccasional(mina, [tom]);
  const { link } = await waitForEvent('notification.new', ({ sourceId }) => sourceId === id);
  assert.deepEqual(link, { type: 'report', id });
});
