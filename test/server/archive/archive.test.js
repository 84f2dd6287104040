import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_ARCHIVE_FOLDER_COUNT } from '@intray/rules/archive/limits.js';
import { UNATTACHED_FILE_LIFETIME_MS } from '@intray/rules/limits.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const company = await server.createCompany();
after(server.close);

/** Returns an upload in a folder of a new member, shared with another new member. */
async function createSharedItem() {
  const owner = await company.addMember('Daniel');
  const colleague = await company.addMember('Mina');
  const folder = await owner.post('/archive/folders', { name: 'Contracts' });
  const file = await owner.uploadFile({ name: 'lease.txt', content: 'Terms' });
  const input = {
    id: randomUUID(),
    fileId: file.id,
    folderId: folder.id,
    sharedWith: [colleague.id],
  };
  const item = await owner.post('/archive', input);
  return { owner, colleague, folder, input, item, path: `/archive/${item.id}` };
}

const listItems = async (member, path) => (await member.get(path)).items;

test('a repeated create request files one item', async () => {
  const { owner, input } = await createSharedItem();
  await owner.post('/archive', input);
  assert.equal((await listItems(owner, '/archive')).length, 1);
});

test('a request without exactly one of a file and a source is refused', async () => {
  const id = randomUUID();
  const invalidInputs = [
    {},
    [],
    { sourceId: id },
    { sourceModule: 'mail' },
    { sourceModule: 'note', sourceId: id },
    { fileId: id, sourceModule: 'mail', sourceId: id },
  ];
  for (const input of invalidInputs) {
    const { status } = await company.admin.request('POST', '/archive', input);
    assert.equal(status, 400, JSON.stringify(input));
  }
});

test('a file that the member cannot read cannot be filed', async () => {
  const { item } = await createSharedItem();
  await assert.rejects(company.admin.post('/archive', { fileId: item.fileId }), { status: 404 });
});

test("an item cannot be filed in someone else's folder", async () => {
  const { colleague, folder, item } = await createSharedItem();
  await assert.rejects(colleague.post('/archive', { fileId: item.fileId, folderId: folder.id }), {
    status: 404,
  });
});

test("an administrator gets 404 on a member's item, file and folder", async () => {
  const { folder, item, path } = await createSharedItem();
  const requests = [
    ['GET', path],
    ['PATCH', path, { sharedWith: [company.admin.id] }],
    ['DELETE', path],
    ['GET', `/files/${item.fileId}`],
    ['PATCH', `/archive/folders/${folder.id}`, { name: 'Mine' }],
    ['DELETE', `/archive/folders/${folder.id}`],
  ];
  const responses = await Promise.all(requests.map((request) => company.admin.request(...request)));
  assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([404]));
});

test('sharing notifies the colleague', async () => {
  const { colleague } = await createSharedItem();
  const [{ text }] = await listItems(colleague, '/notifications?module=archive');
  assert.equal(text, 'Daniel shared “lease.txt” with you');
});

test('a colleague finds a shared item in search', async () => {
  const { colleague, item } = await createSharedItem();
  const [{ link }] = await listItems(colleague, '/search?q=lease');
  assert.deepEqual(link, { type: 'archive', id: item.id });
});

test('a colleague cannot change or delete a shared item', async () => {
  const { colleague, path } = await createSharedItem();
  await assert.rejects(colleague.patch(path, { sharedWith: [company.admin.id] }), { status: 403 });
  await assert.rejects(colleague.delete(path), { status: 403 });
});

test('unsharing removes the file, the list row, the search result and the notification', async () => {
  const { owner, colleague, item, path } = await createSharedItem();
  await owner.patch(path, { sharedWith: [] });
  await assert.rejects(colleague.get(`/files/${item.fileId}`), { status: 404 });
  for (const listPath of ['/archive', '/search?q=lease', '/notifications']) {
    assert.deepEqual(await listItems(colleague, listPath), [], listPath);
  }
});

test('a deactivated colleague on the list does not block further sharing', async () => {
  const { owner, colleague, path } = await createSharedItem();
  await company.deactivateMember(colleague);
  await owner.patch(path, { sharedWith: [colleague.id, company.admin.id] });
  assert.equal((await company.admin.get(path)).title, 'lease.txt');
});

test('moving an item keeps it shared', async () => {
  const { owner, colleague, path } = await createSharedItem();
  assert.deepEqual((await owner.patch(path, { folderId: null })).sharedWith, [colleague.id]);
});

test('deleting a folder keeps its items', async () => {
  const { owner, folder, path } = await createSharedItem();
  await owner.delete(`/archive/folders/${folder.id}`);
  assert.equal((await owner.get(path)).folderId, null);
});

test('a folder name that differs only in case is refused', async () => {
  const { owner } = await createSharedItem();
  await assert.rejects(owner.post('/archive/folders', { name: ' contracts ' }), {
    fields: { name: 'You already have a folder with this name' },
  });
});

test('a folder beyond the limit is refused', async () => {
  const owner = await company.addMember('Daniel');
  for (let index = 0; index < MAX_ARCHIVE_FOLDER_COUNT; index += 1) {
    await owner.post('/archive/folders', { name: `Folder ${index}` });
  }
  await assert.rejects(owner.post('/archive/folders', { name: 'Extra' }), { status: 409 });
});

test('the cleanup job keeps the file of an archived item', async () => {
  const { colleague, item } = await createSharedItem();
  await server.advanceTime(UNATTACHED_FILE_LIFETIME_MS + 1);
  assert.equal(String(await colleague.get(`/files/${item.fileId}`)), 'Terms');
});

test('the cleanup job deletes the file of a deleted item', async () => {
  const { owner, item, path } = await createSharedItem();
  await owner.delete(path);
  await server.advanceTime(UNATTACHED_FILE_LIFETIME_MS + 1);
  await assert.rejects(owner.get(`/files/${item.fileId}`), { status: 404 });
});
