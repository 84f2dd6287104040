import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import sql from 'sql-template-tag';
import { StartupError } from './errors.js';
import { migrateJobQueue } from './jobs.js';
import { createQueryRunner } from './queries.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Migrates the database, then checks that its data was sealed with `keys`. */
export async function prepareDatabase({ database, keys, log }) {
  // A migration may take long, or wait for that of another process.
  const client = new pg.Client({ ...database.config, query_timeout: 0, statement_timeout: 0 });
  await client.connect().catch((error) => {
    throw new StartupError(`DATABASE_URL: cannot connect (${error.message || error.code})`);
  });
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => log.debug(message),
    });
  } finally {
    await client.end();
  }
  await migrateJobQueue({ database, log });
  await verifyKeys(createQueryRunner(database.pool), keys);
}

async function verifyKeys(db, keys) {
  await db.execute(sql`
    INSERT INTO key_check (sealed_value) VALUES (${keys.sealValue(true)}) ON CONFLICT DO NOTHING`);
  const { sealedValue } = await db.queryRow(sql`SELECT sealed_value FROM key_check`);
  try {
    keys.unsealValue(sealedValue);
  } catch {
    throw new StartupError('SECRET_KEY: not the key that this database was sealed with');
  }
}
