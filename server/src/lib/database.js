import { isLoopbackHost } from '@intray/rules/hosts.js';
import { DATABASE_QUERY_TIMEOUT_MS } from '@intray/rules/limits.js';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

const { builtins } = pg.types;
const DATE_ARRAY_OID = 1182;
const TEXT_ARRAY_OID = 1009;
const CONNECTION_TIMEOUT_MS = 10_000;
const REQUEST_POOL_SIZE = 10;

// These detect a peer that stops answering without closing. DATABASE_URL can override each.
const TIMEOUT_OPTIONS = {
  query_timeout: DATABASE_QUERY_TIMEOUT_MS,
  statement_timeout: DATABASE_QUERY_TIMEOUT_MS,
  // Frees the row locks of a process that hangs or was cut off.
  idle_in_transaction_session_timeout: 60_000,
  // An idle LISTEN connection would otherwise notice only after the system's default of two hours.
  keepAliveInitialDelayMillis: 10_000,
  // Only in pipeline mode does pg close a connection whose query has timed out.
  pipeline: true,
};

// DATE stays text, because a Date at local midnight shifts by a day east of UTC.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, (text) => text);
typeParsers.setTypeParser(DATE_ARRAY_OID, pg.types.getTypeParser(TEXT_ARRAY_OID));
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.NUMERIC, Number);

/** Returns `{config, pool, createPool}` for the PostgreSQL server at `databaseUrl`. */
export function createDatabase(databaseUrl, log) {
  const config = { ...TIMEOUT_OPTIONS, ...createConnectionConfig(databaseUrl) };
  const logConnectionError = (error) => log.warn({ err: error }, 'database connection error');

  function createPool(maxSize) {
    const pool = new pg.Pool({ ...config, max: maxSize });
    pool.on('error', logConnectionError);
    pool.on('connect', (client) => client.on('error', logConnectionError));
    return pool;
  }

  return { config, pool: createPool(REQUEST_POOL_SIZE), createPool };
}

export function createConnectionConfig(databaseUrl) {
  const config = parseIntoClientConfig(databaseUrl);
  const isLocal = !config.host || config.host.startsWith('/') || isLoopbackHost(config.host);
  return {
    ssl: !isLocal,
    // JIT and parallel workers take longer to start than the server's queries take to run.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
    ...config,
    types: typeParsers,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  };
}

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (timeout, shutdown), and 55000 (not accepting).
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57|55000$|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH)/;
// pg raises these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Query read timeout)|is not queryable$/;

export const isDatabaseUnavailableError = (error) =>
  ['connect', 'getaddrinfo'].includes(error.syscall) ||
  UNAVAILABLE_CODE_PATTERN.test(error.code) ||
  UNAVAILABLE_MESSAGE_PATTERN.test(error.message);

export const isUniqueViolation = (error, constraintName) =>
  error.code === '23505' && error.constraint === constraintName;

export const isDeadlockError = (error) => error.code === '40P01';
