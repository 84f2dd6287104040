import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_BODY_LENGTH } from '@intray/rules/limits.js';
import { MAX_EXPORT_TEXT_BYTES } from '@intray/rules/reports/limits.js';
import { readSheet } from 'read-excel-file/node';
import {
  createSalesTeam,
  fileOccasional,
  MONDAY,
  SALES_FIELDS,
  TUESDAY,
} from '../../support/salesTeam.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

const getTotals = (member, form) =>
  member.get(`/reports/totals?formId=${form.id}&from=${MONDAY}&to=${TUESDAY}`);

async function readExport(member, query = '') {
  const [headers, ...rows] = await readSheet(await member.get(`/reports/export?${query}`));
  return rows.map((row) => Object.fromEntries(row.map((cell, index) => [headers[index], cell])));
}

test('only an administrator manages forms', async () => {
  const { head, form } = await createSalesTeam(server);
  await assert.rejects(head.put(`/reports/forms/${form.id}`, form), { status: 403 });
});

test("another company cannot change, use or sum a company's form", async () => {
  const { form, fileDaily } = await createSalesTeam(server);
  const { admin: otherAdmin } = await server.createCompany();
  await assert.rejects(otherAdmin.put(`/reports/forms/${form.id}`, form), { status: 404 });
  await assert.rejects(fileDaily(otherAdmin, { internalRecipientIds: [] }), { status: 400 });
  await assert.rejects(getTotals(otherAdmin, form), { status: 404 });
});

test('changing and retiring a form leaves a written report as it was', async () => {
  const { admin, mina, form, fileDaily, changeForm } = await createSalesTeam(server);
  const report = await fileDaily(mina);
  await changeForm({ name: 'Renamed', fields: [] });
  await admin.delete(`/reports/forms/${form.id}`);
  assert.deepEqual(await mina.get(`/reports/${report.id}`), report);
});

test('a value typed before its field was removed is still filed', async () => {
  const { mina, form, fileDaily, changeForm } = await createSalesTeam(server);
  await changeForm({ fields: [] });
  assert.deepEqual((await fileDaily(mina, { formVersion: form.version })).values, { sales: 100 });
});

test('totals are exact sums by day and by author', async () => {
  const { head, mina, tom, form, fileDaily } = await createSalesTeam(server);
  await fileDaily(mina, { values: { sales: 0.1 } });
  await fileDaily(tom, { values: { sales: 0.2 } });
  await fileDaily(tom, { values: { sales: 5 }, reportDate: TUESDAY });
  const { total, days, authors } = await getTotals(head, form);
  assert.deepEqual(total, { reportCount: 3, sums: [5.3] });
  assert.deepEqual(days[0], { date: MONDAY, reportCount: 2, sums: [0.3] });
  assert.deepEqual(authors.find(({ authorId }) => authorId === tom.id).sums, [5.2]);
});

test('totals and the export leave out hidden and withdrawn reports', async () => {
  const { head, mina, tom, form, fileDaily } = await createSalesTeam(server);
  await fileDaily(mina, { internalRecipientIds: [tom.id] });
  await head.post(`/reports/${(await fileDaily(head)).id}/withdraw`);
  assert.deepEqual((await getTotals(head, form)).total, { reportCount: 0, sums: [0] });
  assert.deepEqual(await readExport(head), []);
});

test('totals keep a field apart after its unit changed', async () => {
  const { head, mina, tom, form, fileDaily, changeForm } = await createSalesTeam(server);
  await fileDaily(mina, { values: { sales: 1300 } });
  await changeForm({ fields: [{ ...SALES_FIELDS[0], unit: 'USD' }] });
  await fileDaily(tom, { values: { sales: 1 } });
  assert.deepEqual((await getTotals(head, form)).total.sums, [1, 1300]);
});

test('totals skip a field from the time when it was text', async () => {
  const { head, mina, tom, form, fileDaily, changeForm } = await createSalesTeam(server);
  await fileDaily(mina);
  await changeForm({ fields: [{ ...SALES_FIELDS[0], type: 'text' }] });
  await fileDaily(tom, { values: { sales: 'plenty' } });
  assert.deepEqual((await getTotals(head, form)).total.sums, [100]);
});

test('the export has real dates and numbers, and formulas stay text', async () => {
  const { head, mina, tom, fileDaily } = await createSalesTeam(server, 'Pacific/Kiritimati');
  const values = { sales: '1,200', nextVisit: '2030-04-07', customer: '=1+1' };
  await fileDaily(mina, { reportDate: '2030-02-07', values, body: '한글\n<b>&' });
  await fileDaily(tom);
  assert.deepEqual(await readExport(head, `authorId=${mina.id}`), [
    {
      Date: new Date('2030-02-07'),
      Author: 'Mina',
      Type: 'Daily report',
      Form: 'Daily sales',
      Title: 'Daily sales',
      'Sales (KRW)': 1200,
      'Next visit': new Date('2030-04-07'),
      Customer: '=1+1',
      Body: '한글\n<b>&',
    },
  ]);
});

test("a body longer than Excel's cell continues in the next column", async () => {
  const { head, mina } = await createSalesTeam(server);
  const body = '😀'.repeat(20_000);
  await fileOccasional(mina, [head], { body });
  const [row] = await readExport(head);
  assert.equal(row.Body + row['Body, part 2'], body);
});

test('an export with too much text is refused', async () => {
  const { head, mina } = await createSalesTeam(server);
  const body = '가 '.repeat(MAX_BODY_LENGTH / 2);
  const reportCount = Math.ceil(MAX_EXPORT_TEXT_BYTES / Buffer.byteLength(body));
  await Promise.all(
    Array.from({ length: reportCount }, () => fileOccasional(mina, [head], { body })),
  );
  await assert.rejects(head.get('/reports/export'), { status: 413 });
});
