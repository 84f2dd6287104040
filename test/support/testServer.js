import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiClient } from '../../dev/localServer/apiClient.js';
import { buildCompany } from '../../dev/localServer/companyBuilder.js';
import { startInProcessServer } from '../../dev/localServer/inProcessServer.js';
import { dropDatabase, ensureDatabase } from '../../dev/localServer/postgres.js';
import { startSmtpSink } from '../../dev/localServer/smtpSink.js';
import { createLog } from '../../server/src/lib/log.js';
import { getTimeAfter } from '../../server/src/lib/time.js';

export const createRandomName = (prefix) => `${prefix}${randomBytes(6).toString('hex')}`;

/** Creates a temporary database, files directory and SMTP relay, and the settings that name them. */
export async function createTestEnvironment({ env, relayHandlers } = {}) {
  const databaseName = createRandomName('intray_test_');
  const databaseUrl = await ensureDatabase(databaseName);
  const filesDirectory = await mkdtemp(join(tmpdir(), 'intray-files-'));
  const relay = await startSmtpSink(relayHandlers);

  return {
    databaseName,
    relay,
    env: {
      DATABASE_URL: databaseUrl,
      SECRET_KEY: randomBytes(32).toString('base64'),
      FILES_DIR: filesDirectory,
      PUBLIC_URL: 'http://127.0.0.1',
      SMTP_URL: relay.url,
      HOST: '127.0.0.1',
      PORT: '0',
      ...env,
    },
    async dispose() {
      await relay.close();
      await dropDatabase(databaseName);
      await rm(filesDirectory, { recursive: true, force: true });
    },
  };
}

/**
 * Starts the real server in a temporary environment. Jobs run only when the test calls
 * `runDueJobs()` or `advanceTime(ms)`, or after `startJobs()`. Set TEST_LOG=1 to print its errors.
 */
export async function startTestServer(options) {
  const environment = await createTestEnvironment(options);
  const logLines = [];
  const log = createLog({ level: 'debug', destination: { write: recordLogLine } });
  const server = await startInProcessServer(environment.env, log);
  server.context.settings.publicUrl = server.url;
  const anonymous = createApiClient(server.url);

  function recordLogLine(line) {
    logLines.push(line);
    if (process.env.TEST_LOG && line.includes('"err"')) console.error(JSON.parse(line));
  }

  return {
    ...server,
    logLines,
    relay: environment.relay,
    anonymous,
    requestSignIn: ({ companyCode, userId, password }) =>
      anonymous.request('POST', '/auth/sign-in', { companyCode, userId, password }),
    getTimeAfter: (durationMs) => getTimeAfter(server.context, durationMs).toISOString(),
    createCompany: (fields) => createTestCompany(server, fields),
    async close() {
      await server.close();
      await environment.dispose();
    },
  };
}

/** Returns `{admin, addMember(name, fields), addUnit, domain, ...}`, with random logins. */
async function createTestCompany(server, fields) {
  const code = createRandomName('company');
  const company = await buildCompany(server, {
    code,
    name: 'Test Company',
    domain: `${code}.example`,
    timeZone: 'Asia/Seoul',
    password: createRandomName('password-'),
    admin: { userId: createRandomName('admin'), name: 'Ada Admin' },
    ...fields,
  });
  const addMember = (name, memberFields) =>
    company.addMember({ name, userId: createRandomName('user'), ...memberFields });
  const deactivateMember = ({ id }) => company.admin.patch(`/org/members/${id}`, { active: false });
  return { ...company, addMember, deactivateMember };
}
