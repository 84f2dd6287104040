import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { UNATTACHED_FILE_LIFETIME_MS } from '@intray/rules/limits.js';
import { createRandomName, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const company = await server.createCompany();
const author = await company.addMember('Daniel');
const reader = await company.addMember('Mina');
after(server.close);

const sendMail = (fields) =>
  author.post('/mail', { to: [reader.email], subject: 'Lease', body: 'Rent is fixed', ...fields });

const sendReport = () =>
  author.post('/reports', {
    type: 'occasional',
    title: 'Lease',
    body: 'Rent is fixed',
    reportDate: '2024-03-05',
    internalRecipientIds: [reader.id],
  });

async function submitApproval() {
  const template = await company.admin.post('/approvals/templates', {
    name: createRandomName('Contract '),
    fields: [{ key: 'terms', label: 'Terms', type: 'text' }],
    defaultLine: [reader.id],
  });
  return author.post('/approvals', { templateId: template.id, values: { terms: 'Rent is fixed' } });
}

const fileSource = (member, sourceModule, source) =>
  member.post('/archive', { sourceModule, sourceId: source.id });

const SOURCE_CREATORS = { approval: submitApproval, mail: sendMail, report: sendReport };

for (const [sourceModule, createSource] of Object.entries(SOURCE_CREATORS)) {
  test(`a filed ${sourceModule} downloads with its author and content`, async () => {
    const item = await fileSource(reader, sourceModule, await createSource());
    assert.match(String(await reader.get(`/files/${item.fileId}`)), /Daniel.*Rent is fixed/s);
  });

  test(`someone who cannot read the ${sourceModule} cannot file it`, async () => {
    await assert.rejects(fileSource(company.admin, sourceModule, await createSource()), {
      status: 404,
    });
  });
}

test('a snapshot and its attachment remain after everyone has deleted the mail', async () => {
  const file = await author.uploadFile({ name: 'lease.txt', content: 'Clause 1' });
  const mail = await sendMail({ attachmentIds: [file.id] });
  const item = await fileSource(reader, 'mail', mail);
  for (const member of [author, reader]) {
    await member.patch('/mail', { ids: [mail.id], folder: 'trash' });
    await member.post('/mail/trash/empty');
  }
  await server.advanceTime(UNATTACHED_FILE_LIFETIME_MS + 1);

  await assert.rejects(reader.get(`/mail/${mail.id}`), { status: 404 });
  assert.match((await reader.get(`/archive/${item.id}`)).snapshotText, /Rent is fixed/);
  assert.equal(String(await reader.get(`/files/${file.id}`)), 'Clause 1');
});

test('secure mail cannot be filed, not even by its sender', async () => {
  const mail = await sendMail({ secure: true, password: createRandomName('p') });
  for (const member of [author, reader]) {
    await assert.rejects(fileSource(member, 'mail', mail), { status: 403 });
  }
});

test('a file of an unlocked secure mail cannot be filed', async () => {
  const password = createRandomName('p');
  const file = await author.uploadFile({ name: 'salaries.txt', content: 'Private' });
  const mail = await sendMail({ secure: true, password, attachmentIds: [file.id] });
  await reader.post(`/mail/${mail.id}/unlock`, { password });
  await assert.rejects(reader.post('/archive', { fileId: file.id }), { status: 404 });
});

test("the sender's snapshot does not name Bcc recipients", async () => {
  const item = await fileSource(author, 'mail', await sendMail({ bcc: [company.admin.email] }));
  assert.equal(item.snapshotText.includes(company.admin.email), false);
});

test('sharing a snapshot makes it searchable, but not its source', async () => {
  const colleague = await company.addMember('Oliver');
  const item = await fileSource(reader, 'report', await sendReport());
  await reader.patch(`/archive/${item.id}`, { sharedWith: [colleague.id] });
  const sourceIds = (await colleague.get('/search?q=rent')).items.map(({ sourceId }) => sourceId);
  assert.deepEqual(sourceIds, [item.id]);
});
