import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import { MAX_COMMENTS_PER_ITEM, MAX_SOCKET_FRAME_BYTES } from '@intray/rules/limits.js';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { sampleValues } from '../../support/properties.js';
import { openTestSocket } from '../../support/testSocket.js';
import { ACCESS_TABLE, listOperations } from './accessTable.js';
import { BAD_VALUES, CORE_BAD_VALUES, listFieldPaths, replaceAtPath } from './mutations.js';
import { buildPath, prepareRow, sendRequest, startAccessServer } from './requests.js';

// TEST_SAMPLE_SIZE=100 tries every value in every field, which takes minutes.
const SAMPLE_SIZE = Math.min(Number(process.env.TEST_SAMPLE_SIZE ?? 2), BAD_VALUES.length);

const FILE_PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="a\0"\r\n\r\nx\r\n';
const MALFORMED_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{}}'],
  ['application/json', `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
  ['text/plain', 'text'],
  ['application/xml', '<a/>'],
  ['multipart/form-data', FILE_PART],
  ['multipart/form-data; boundary=b', FILE_PART],
  ['multipart/form-data; boundary=b', `${FILE_PART}${FILE_PART}--b--\r\n`],
];
const MALFORMED_FRAMES = ['', '{', 'null', '[]', '"text"', '{"type":{}}', '{"type":"toString"}'];

const server = await startAccessServer();
const operations = listOperations(server);
const { admin: member } = await server.createCompany();
after(server.close);

for (const [rowIndex, row] of ACCESS_TABLE.entries()) {
  test(`bad input gives no server error: ${row.title}`, async () => {
    const company = await server.createCompany();
    let { fixture, request } = await prepareRow(server, company, row);

    for (const { path, value } of listMutations(request, rowIndex)) {
      const badRequest = replaceAtPath(request, path, value);
      const { status, text } = await sendRequest(server, fixture[row.actor], badRequest);
      assert.ok(status < 500, `${path.join('.')} = ${inspect(value)} gave ${text}`);
      // An accepted write may use the record up, and later mutations would stop at a 404 or 409.
      if (status === 200 && !row.operation.startsWith('GET')) {
        ({ fixture, request } = await prepareRow(server, company, row));
      }
    }
    await assertMalformedBodiesHandled(fixture[row.actor], request);
  });
}

for (const frame of MALFORMED_FRAMES) {
  test(`the socket frame ${inspect(frame)} gets a 400`, async () => {
    const { socket, waitForEvent } = await openTestSocket(server, member);
    socket.send(frame);
    assert.equal((await waitForEvent('error')).status, 400);
  });
}

test('an oversize frame closes its socket as too big', async () => {
  const { socket, closeCode } = await openTestSocket(server, member);
  socket.send('x'.repeat(MAX_SOCKET_FRAME_BYTES + 1));
  assert.equal(await closeCode, 1009);
});

test('a huge array is refused by its size, before a schema spends time on its items', async () => {
  const to = Array.from({ length: 100_000 }, (_, index) => `${index}`);
  await assert.rejects(member.post('/mail', { to }), { message: /more than \d+ values/ });
});

test('a comment past the limit of its item is refused', async () => {
  const project = await member.post('/projects', { name: 'Fair' });
  await server.context.db.execute(sql`
    INSERT INTO comments (id, scope_id, author_id, text, mention_ids, created_at)
    SELECT gen_random_uuid(), ${project.id}, ${member.id}, 'Earlier', '{}', ${server.clock.now()}
    FROM generate_series(2, ${MAX_COMMENTS_PER_ITEM})`);
  const addComment = () => member.post(`/projects/${project.id}/comments`, { text: 'Hello' });
  await addComment();
  await assert.rejects(addComment(), { status: 409, message: /1,000 comments/ });
});

function listMutations(request, rowIndex) {
  const paths = listFieldPaths(request, operations.get(request.operation));
  const sample = fc.subarray(BAD_VALUES, { minLength: SAMPLE_SIZE, maxLength: SAMPLE_SIZE });
  const corePaths = sampleValues(fc.constantFrom(...paths), CORE_BAD_VALUES.length, rowIndex);
  return [
    ...corePaths.map((path, index) => ({ path, value: CORE_BAD_VALUES[index] })),
    ...sampleValues(sample, paths.length, rowIndex).flatMap((values, index) =>
      values.map((value) => ({ path: paths[index], value })),
    ),
  ];
}

async function assertMalformedBodiesHandled(caller, request) {
  const [method, url] = request.operation.split(' ');
  if (['GET', 'EVENT'].includes(method)) return;
  for (const [contentType, body] of MALFORMED_BODIES) {
    const headers = {
      ...request.headers,
      authorization: `Bearer ${caller.token}`,
      'content-type': contentType,
    };
    const response = await fetch(server.url + buildPath(url, request), { method, headers, body });
    assert.ok(response.status < 500, `A body of ${contentType} gave ${await response.text()}`);
  }
}
