import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createRandomName, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const { admin } = await server.createCompany();
after(server.close);

test('OpenAPI describes request bodies and needs no token', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  const { schema } = paths['/auth/sign-in'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['companyCode', 'userId', 'password']);
});

test('no browser origin is allowed by default', async () => {
  const origin = 'https://elsewhere.example';
  const { headers } = await server.anonymous.request('GET', '/health', undefined, { origin });
  assert.equal(headers.get('access-control-allow-origin'), null);
});

test('a validation error does not echo the password', async () => {
  const password = createRandomName('secret');
  const { status, body } = await server.anonymous.request('POST', '/auth/sign-in', {
    password: [password],
  });
  assert.equal(status, 400);
  assert.equal(JSON.stringify(body).includes(password), false);
});

test('a blank query parameter counts as omitted', async () => {
  assert.deepEqual((await admin.get('/reports?type=&authorId=&from=&to=&limit=')).items, []);
});

test('a forged cursor is a 400', async () => {
  await assert.rejects(admin.get('/notifications?cursor=WyJ4Il0'), { status: 400 });
});

test('the log holds no search text and no token', async () => {
  await admin.get('/search?q=confidential');
  await admin.get('/me');
  const log = server.logLines.join('');
  assert.match(log, /"route":"\/search"/);
  assert.equal(log.includes('confidential') || log.includes(admin.token), false);
});
