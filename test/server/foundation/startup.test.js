import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { createApiClient } from '../../../dev/localServer/apiClient.js';
import { startServerProcess } from '../../../dev/localServer/serverProcess.js';
import { createConnectionConfig } from '../../../server/src/lib/database.js';
import { parseSettings } from '../../../server/src/settings.js';
import { runCreateCompany } from '../../support/createCompanyCommand.js';
import { createRandomName, createTestEnvironment } from '../../support/testServer.js';

const { env, dispose } = await createTestEnvironment();
after(dispose);

const INVALID_SETTINGS = [
  ['DATABASE_URL', ''],
  ['SECRET_KEY', 'c2hvcnQ='],
  ['SMTP_URL', 'relay.example'],
  ['PUBLIC_URL', 'http://intray.example'],
  ['HOST', '0.0.0.0'],
  ['PORT', 'eighty'],
  ['ICE_SERVERS', 'https://turn.example'],
];

for (const [name, value] of INVALID_SETTINGS) {
  test(`${name}="${value}" is refused in one line that names it`, () => {
    assert.throws(() => parseSettings({ ...env, [name]: value }), {
      message: new RegExp(`^${name}: [^\\n]+$`),
    });
  });
}

test('a remote database needs TLS unless its address says otherwise', () => {
  assert.equal(createConnectionConfig('postgresql://db.example/intray').ssl, true);
  assert.equal(createConnectionConfig('postgresql://db.example/intray?sslmode=disable').ssl, false);
});

test('the administrator from company:create signs in on the production server', async (t) => {
  const login = { code: createRandomName('company'), password: createRandomName('password-') };
  assert.equal(runCreateCompany(env, login).status, 0);
  const server = await startServerProcess(env);
  t.after(() => server.stop());
  const { member } = await createApiClient(server.url).post('/auth/sign-in', {
    companyCode: login.code,
    userId: login.code,
    password: login.password,
  });
  assert.equal(member.role, 'admin');
});

test('company:create names the option that is wrong', () => {
  const { stderr } = runCreateCompany(env, {
    code: createRandomName('company'),
    password: createRandomName('password-'),
    timeZone: 'Mars/Olympus',
  });
  assert.match(stderr, /^--time-zone: /);
});

test('SIGTERM shuts the server down cleanly', async () => {
  const server = await startServerProcess(env);
  assert.equal(await server.stop(), 0);
});

test('a different SECRET_KEY stops the start', async () => {
  await (await startServerProcess(env)).stop();
  const SECRET_KEY = randomBytes(32).toString('base64');
  await assert.rejects(startServerProcess({ ...env, SECRET_KEY }), { message: /^SECRET_KEY: .+$/ });
});
