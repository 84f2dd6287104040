import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { DAY_MS, MAX_FILE_BYTES } from '@intray/rules/limits.js';
import { getStoredFile } from '../../support/storedFiles.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const company = await server.createCompany();
const uploader = await company.addMember('Mina');
after(server.close);

test('a file of exactly 25 MB downloads unchanged', async () => {
  const content = randomBytes(MAX_FILE_BYTES);
  const file = await uploader.uploadFile({ name: 'large.bin', content });
  assert.ok(content.equals(await uploader.get(`/files/${file.id}`)));
});

test('an empty file downloads as empty', async () => {
  const file = await uploader.uploadFile({ name: 'empty.txt', content: '' });
  assert.equal((await uploader.get(`/files/${file.id}`)).length, 0);
});

test('a file one byte over 25 MB is refused with the limit', async () => {
  const content = Buffer.alloc(MAX_FILE_BYTES + 1);
  await assert.rejects(uploader.uploadFile({ name: 'large.bin', content }), {
    status: 413,
    message: /25 MB/,
  });
});

test('a decomposed Hangul file name is stored composed', async () => {
  const file = await uploader.uploadFile({ name: '견적서.pdf'.normalize('NFD'), content: 'x' });
  assert.equal(file.name, '견적서.pdf');
});

test('neither the bytes nor the name are stored in plain text', async () => {
  const file = await uploader.uploadFile({ name: 'marker-name.txt', content: 'marker-content' });
  const { row, path } = await getStoredFile(server, file.id);
  assert.equal((await readFile(path)).includes('marker'), false);
  assert.equal(row.sealedName.includes('marker'), false);
});

test('a file that was altered on disk does not download', async () => {
  const file = await uploader.uploadFile({ name: 'a.txt', content: 'original' });
  await writeFile((await getStoredFile(server, file.id)).path, 'tampered');
  await assert.rejects(uploader.get(`/files/${file.id}`));
});

test("an administrator cannot fetch a member's upload", async () => {
  const file = await uploader.uploadFile({ name: 'a.txt', content: 'private' });
  await assert.rejects(company.admin.get(`/files/${file.id}`), { status: 404 });
});

test('an upload that stays unattached for a week is deleted', async () => {
  const file = await uploader.uploadFile({ name: 'a.txt', content: 'forgotten' });
  const { path } = await getStoredFile(server, file.id);
  await server.advanceTime(7 * DAY_MS + 1);
  await assert.rejects(uploader.get(`/files/${file.id}`), { status: 404 });
  await assert.rejects(readFile(path), { code: 'ENOENT' });
});
