import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import sql from 'sql-template-tag';
import { createConnectionConfig } from '../../server/src/lib/database.js';
import { StartupError } from '../../server/src/lib/errors.js';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const DUPLICATE_DATABASE_CODE = '42P04';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

/** Creates `databaseName` on the developer's PostgreSQL server if it is missing; returns its URL. */
export function ensureDatabase(databaseName) {
  return withAdminClient(async (client, serverUrl) => {
    try {
      const name = pg.escapeIdentifier(databaseName);
      await client.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
    } catch (error) {
      if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
        throw new StartupError(
          `PostgreSQL role "${client.user}" may not create databases. Run ALTER ROLE "${client.user}" CREATEDB, or set DATABASE_URL to a role that may.`,
        );
      }
      if (error.code !== DUPLICATE_DATABASE_CODE) throw error;
    }
    return serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
  });
}

// WITH (FORCE) is refused for an ordinary role while autovacuum works in the database.
export const dropDatabase = (databaseName) =>
  withAdminClient(async (client) => {
    await client.query(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = ${databaseName} AND usename = current_user`);
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
  });

async function withAdminClient(action) {
  const { client, serverUrl } = await connectToServer();
  try {
    return await action(client, serverUrl);
  } finally {
    await client.end();
  }
}

async function connectToServer() {
  const errors = [];
  for (const serverUrl of listCandidateUrls()) {
    const client = new pg.Client(createConnectionConfig(serverUrl));
    try {
      await client.connect();
      return { client, serverUrl };
    } catch (error) {
      errors.push(error);
    }
  }
  throw new StartupError(
    `Cannot connect to PostgreSQL (${errors[0].message || errors[0].code}). Start it, or set DATABASE_URL=postgresql://user:password@host:5432/postgres.`,
  );
}

// Like psql: the Unix socket first, where stock installations need no password, then TCP.
function listCandidateUrls() {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) return [DATABASE_URL];
  const socketDirectories = SOCKET_DIRECTORIES.filter((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  return (PGHOST ? [PGHOST] : [...socketDirectories, 'localhost']).map(
    (host) => `postgresql:///postgres?${new URLSearchParams({ host, port: PGPORT, user: PGUSER })}`,
  );
}
