import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { systemClock } from './adapters/systemClock.js';
import { createCompany } from './features/org/index.js';
import { createDatabase } from './lib/database.js';
import { ApiError } from './lib/errors.js';
import { createLog } from './lib/log.js';
import { prepareDatabase } from './lib/migrations.js';
import { createQueryRunner } from './lib/queries.js';
import { createKeys } from './lib/sealing.js';
import { parseDatabaseSettings } from './settings.js';

const OPTION_NAMES_BY_FIELD = {
  code: 'code',
  name: 'name',
  domains: 'domain',
  timeZone: 'time-zone',
  adminUserId: 'admin-id',
  adminName: 'admin-name',
  adminEmail: 'admin-email',
};

async function runCommand() {
  const input = parseOptions();
  const { databaseUrl, secretKey } = parseDatabaseSettings(process.env);
  const adminPassword = await readPassword();

  const log = createLog({ level: 'warn' });
  const database = createDatabase(databaseUrl, log);
  await prepareDatabase({ database, keys: createKeys(secretKey), log });
  const context = { database, db: createQueryRunner(database.pool), clock: systemClock };
  await createCompany(context, { ...input, adminPassword });
  await database.pool.end();
  console.log(`Created ${input.name}. Sign in with code ${input.code} as ${input.adminUserId}.`);
}

function parseOptions() {
  const entries = Object.entries(OPTION_NAMES_BY_FIELD);
  const options = Object.fromEntries(
    entries.map(([, name]) => [name, { type: 'string', multiple: name === 'domain' }]),
  );
  const { values } = parseArgs({ options });
  return Object.fromEntries(entries.map(([field, name]) => [field, values[name]]));
}

async function readPassword() {
  if (process.stdin.isTTY) console.error("Type the administrator's password and press Enter:");
  // Without an output stream, readline does not echo what is typed.
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value;
}

function describeError(error) {
  if (!(error instanceof ApiError)) return error.message;
  const [fieldPath = ''] = Object.keys(error.fields);
  const optionName = OPTION_NAMES_BY_FIELD[fieldPath.replace(/\[.*/, '')];
  return `${optionName ? `--${optionName}` : 'Password on standard input'}: ${error.message}`;
}

try {
  await runCommand();
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
