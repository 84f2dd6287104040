import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { createLog } from '../server/src/lib/log.js';
import { startInProcessServer } from './localServer/inProcessServer.js';
import { dropDatabase, ensureDatabase } from './localServer/postgres.js';
import { startServerProcess } from './localServer/serverProcess.js';
import { startMailCatcher } from './mailCatcher/index.js';
import { seedSampleCompany } from './sampleCompany/index.js';

const DEV_SECRET_KEY = Buffer.from('intray development key, not safe').toString('base64');
const DATA_DIRECTORY = join(import.meta.dirname, '.data');
// Written last, so that an interrupted seed starts again from an empty database.
const SEEDED_MARKER_PATH = join(DATA_DIRECTORY, 'seeded');
const CHECKOUT_HASH = createHash('sha256')
  .update(import.meta.dirname)
  .digest('hex')
  .slice(0, 10);
const DATABASE_NAME = `intray_dev_${CHECKOUT_HASH}`;
const WARN_LOG_LEVEL = 40;

/** Starts the mail catcher and the real server on this checkout's database, seeded once. */
export async function startBackend({ ports, shouldReset }) {
  if (shouldReset || !existsSync(SEEDED_MARKER_PATH)) {
    await dropDatabase(DATABASE_NAME);
    await rm(DATA_DIRECTORY, { recursive: true, force: true });
  }
  const databaseUrl = await ensureDatabase(DATABASE_NAME);
  const catcher = await startMailCatcher({
    port: ports.CATCHER_PORT,
    inboundSmtpPort: ports.INBOUND_SMTP_PORT,
  });
  const env = {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: DEV_SECRET_KEY,
    FILES_DIR: join(DATA_DIRECTORY, 'files'),
    PUBLIC_URL: `http://127.0.0.1:${ports.PORT}`,
    SMTP_URL: catcher.smtpUrl,
    HOST: '127.0.0.1',
    PORT: String(ports.PORT),
    INBOUND_SMTP_PORT: String(ports.INBOUND_SMTP_PORT),
    ALLOWED_ORIGINS: `http://localhost:${ports.APP_PORT},http://127.0.0.1:${ports.APP_PORT}`,
  };

  await seedIfEmpty(env);
  const server = await startServerProcess(env, (entry) => {
    if (entry.level >= WARN_LOG_LEVEL) console.error(entry);
  });
  return {
    serverUrl: server.url,
    catcherUrl: catcher.url,
    stop: () => Promise.all([server.stop(), catcher.close()]),
  };
}

async function seedIfEmpty(env) {
  const server = await startInProcessServer({ ...env, PORT: '0' }, createLog({ level: 'warn' }));
  try {
    if (await server.context.db.queryRow(sql`SELECT id FROM companies LIMIT 1`)) return;
    console.log('Creating the sample company');
    await seedSampleCompany(server);
    await writeFile(SEEDED_MARKER_PATH, '');
  } finally {
    await server.close();
  }
}
