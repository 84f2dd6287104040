import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { listNotificationTexts } from '../../support/notifications.js';
import {
  createSalesTeam,
  fileOccasional,
  listReportIds,
  MONDAY,
  reviseReport,
} from '../../support/salesTeam.js';
import { createRandomName, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const { company, head, mina, tom, fileDaily } = await createSalesTeam(server);
after(server.close);

const addAuthor = () => company.addMember('Ana');
const uploadPhoto = (member) => member.uploadFile({ name: 'shelf.png', content: 'pixels' });
const saveDraft = (author, id, fields) =>
  author.put(`/reports/drafts/${id}`, { type: 'occasional', body: 'Half done', ...fields });

test('a report with only the basic fields comes back as it was sent', async () => {
  const input = {
    type: 'daily',
    title: '일일 보고',
    body: '10*20*30\n<b>as typed</b>',
    reportDate: '2030-02-07',
    internalRecipientIds: [head.id],
    externalEmails: [],
    attachmentIds: [(await uploadPhoto(mina)).id],
  };
  const report = await head.get(`/reports/${(await mina.post('/reports', input)).id}`);
  assert.deepEqual(report, { ...report, ...input, authorId: mina.id });
});

test("a report without a date gets the company's today", async () => {
  assert.equal((await fileOccasional(mina, [head])).reportDate, MONDAY);
});

test('numbers are understood as people type them', async () => {
  for (const sales of ['1,200', ' 1200 ', '１２００']) {
    const report = await fileDaily(await addAuthor(), { values: { sales } });
    assert.equal(report.values.sales, 1200);
  }
});

test('an ambiguous number is refused by the name of its field', async () => {
  await assert.rejects(fileDaily(mina, { values: { sales: '1,20' } }), (error) =>
    /^Sales: “1,20” can be read in more than one way/.test(error.fields['values.sales']),
  );
});

test("another company's member cannot be a recipient", async () => {
  const { admin: otherAdmin } = await server.createCompany();
  await assert.rejects(fileOccasional(mina, [otherAdmin]), { status: 400 });
});

test('a repeated request files one report', async () => {
  const author = await addAuthor();
  const id = randomUUID();
  await Promise.all([fileDaily(author, { id }), fileDaily(author, { id })]);
  assert.deepEqual(await listReportIds(author), [id]);
});

test('other text under a filed id is refused instead of being taken for a repeat', async () => {
  const { id } = await fileOccasional(mina, [head]);
  await assert.rejects(fileOccasional(mina, [head], { id, body: 'More' }), {
    code: 'version_conflict',
  });
});

test('a second daily is refused with the report to revise', async () => {
  const author = await addAuthor();
  const first = await fileDaily(author, { formId: null });
  await assert.rejects(fileDaily(author, { formId: null }), {
    code: 'daily_report_exists',
    details: { reportId: first.id, reportVersion: 1 },
  });
});

test('of two dailies filed at once, one is refused', async () => {
  const author = await addAuthor();
  const results = await Promise.allSettled([fileDaily(author), fileDaily(author)]);
  assert.deepEqual(results.map(({ reason }) => reason?.status).sort(), [409, undefined]);
});

test('an edit keeps the earlier text and files for the readers', async () => {
  const photo = await uploadPhoto(mina);
  const report = await fileOccasional(mina, [head], { attachmentIds: [photo.id] });
  const { revisions } = await reviseReport(mina, report);
  const revision = await head.get(`/reports/${report.id}/revisions/${revisions[0].id}`);
  assert.equal(revision.body, 'All is well');
  assert.equal(String(await head.get(`/files/${revision.attachments[0].id}`)), 'pixels');
});

test("a new record cannot take the id, and so the files, of a report's earlier version", async () => {
  const { revisions } = await reviseReport(mina, await fileOccasional(mina, [head]));
  await assert.rejects(fileOccasional(head, [mina], { id: revisions[0].id }), { status: 404 });
});

test('an edit tells the readers', async () => {
  await reviseReport(mina, await fileOccasional(mina, [tom]));
  assert.equal((await listNotificationTexts(tom))[0], 'Mina edited a report: Site visit');
});

test('a confirmation does not carry over to the edited version', async () => {
  const report = await fileOccasional(mina, [head]);
  await head.post(`/reports/${report.id}/confirm`);
  const { readers } = await reviseReport(mina, report);
  assert.deepEqual(readers, [{ memberId: head.id, readAt: null, confirmedAt: null }]);
});

test('an edit of an old version is refused', async () => {
  const report = await fileOccasional(mina, [head]);
  await reviseReport(mina, report);
  await assert.rejects(reviseReport(mina, report), { code: 'report_edited' });
});

test('a repeated edit makes one version', async () => {
  const report = await fileOccasional(mina, [head]);
  const id = randomUUID();
  await reviseReport(mina, report, { id });
  assert.equal((await reviseReport(mina, report, { id })).version, 2);
});

test('a reader can neither edit, share nor withdraw', async () => {
  const report = await fileOccasional(mina, [head]);
  const recipients = { internalRecipientIds: [tom.id] };
  await assert.rejects(reviseReport(head, report), { status: 403 });
  await assert.rejects(head.post(`/reports/${report.id}/recipients`, recipients), { status: 403 });
  await assert.rejects(head.post(`/reports/${report.id}/withdraw`), { status: 403 });
});

test('a withdrawn report is removed from the lists, files and search of its reader', async () => {
  const reader = await addAuthor();
  const photo = await uploadPhoto(mina);
  const { id } = await fileOccasional(mina, [reader], { attachmentIds: [photo.id] });
  await mina.post(`/reports/${id}/withdraw`);
  await assert.rejects(reader.get(`/reports/${id}`), { status: 404 });
  await assert.rejects(reader.get(`/files/${photo.id}`), { status: 404 });
  assert.deepEqual(await listReportIds(reader), []);
  assert.deepEqual(await listNotificationTexts(reader), []);
  assert.deepEqual((await reader.get('/search?q=visit')).items, []);
});

test('the author keeps a withdrawn daily and can file that date again', async () => {
  const author = await addAuthor();
  const withdrawn = await author.post(`/reports/${(await fileDaily(author)).id}/withdraw`);
  const refiled = await fileDaily(author);
  assert.deepEqual(await listReportIds(author, 'box=written'), [refiled.id, withdrawn.id]);
});

test('a draft comes back with its files', async () => {
  const photo = await uploadPhoto(mina);
  const { id } = await saveDraft(mina, randomUUID(), { attachmentIds: [photo.id] });
  const { body, attachments } = await mina.get(`/reports/drafts/${id}`);
  assert.deepEqual({ body, attachments }, { body: 'Half done', attachments: [photo] });
});

test('a draft is hidden from its future reader', async () => {
  const { id } = await saveDraft(mina, randomUUID(), { internalRecipientIds: [head.id] });
  await assert.rejects(head.get(`/reports/drafts/${id}`), { status: 404 });
  await assert.rejects(saveDraft(head, id), { status: 404 });
  await assert.rejects(head.delete(`/reports/drafts/${id}`), { status: 404 });
});

test("a save on an old version does not overwrite another device's text", async () => {
  const { id, version } = await saveDraft(mina, randomUUID());
  const saveOnNewDevice = () =>
    saveDraft(mina, id, { version, editorId: randomUUID(), editedAt: server.clock.now() });
  await saveOnNewDevice();
  await assert.rejects(saveOnNewDevice(), { status: 409 });
});

test('a late autosave does not overwrite newer text from the same device', async () => {
  const [id, editorId] = [randomUUID(), randomUUID()];
  const saveEdit = (editNumber) =>
    saveDraft(mina, id, { editorId, editedAt: new Date(editNumber), body: `Edit ${editNumber}` });
  await saveEdit(1);
  await saveEdit(3);
  await assert.rejects(saveEdit(2), { status: 409 });
  assert.equal((await mina.get(`/reports/drafts/${id}`)).body, 'Edit 3');
});

test('a retry that switches Secure on is not answered as if the copy had been secure', async () => {
  const fields = { id: randomUUID(), externalEmails: ['buyer@cafe.example'] };
  await fileOccasional(mina, [head], fields);
  const mailOptions = { secure: true, password: createRandomName('pw-') };
  await assert.rejects(fileOccasional(mina, [head], { ...fields, mailOptions }), { status: 409 });
});

test('a late save does not restore a filed draft', async () => {
  const author = await addAuthor();
  const { id, version } = await saveDraft(author, randomUUID());
  await fileOccasional(author, [head], { id, version });
  await assert.rejects(saveDraft(author, id, { version }), { status: 409 });
  assert.deepEqual((await author.get('/reports/drafts')).items, []);
});

test('a refused report stays a draft', async () => {
  const { id, version } = await saveDraft(tom, randomUUID());
  await assert.rejects(fileDaily(tom, { id, version, values: {} }), { status: 400 });
  assert.equal((await tom.get(`/reports/drafts/${id}`)).body, 'Half done');
});
