import { isLoopbackHost } from '@intray/rules/hosts.js';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

const { builtins } = pg.types;
const DATE_ARRAY_OID = 1182;
const TEXT_ARRAY_OID = 1009;
const CONNECTION_TIMEOUT_MS = 10_000;
const REQUEST_POOL_SIZE = 10;

// DATE stays text, because a Date at local midnight shifts by a day east of UTC.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, (text) => text);
typeParsers.setTypeParser(DATE_ARRAY_OID, pg.types.getTypeParser(TEXT_ARRAY_OID));
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.NUMERIC, Number);

/** Returns `{config, pool, createPool}` for the PostgreSQL server at `databaseUrl`. */
export function createDatabase(databaseUrl, log) {
  const config = createConnectionConfig(databaseUrl);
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
    // JIT and parallel workers take longer to start than the server's queries take to run, and
    // search relies on the parts of a UNION ALL running in order.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
    ...config,
    types: typeParsers,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  };
}

// SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), and 55000 (not accepting).
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57P|55000$|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH)/;
// pg raises these without a code.
const UNAVAILABLE_MESSAGE_PATTERN = /^Connection terminated|^timeout exceeded|is not queryable$/;

export const isDatabaseUnavailableError = (error) =>
  error.syscall === 'connect' ||
  UNAVAILABLE_CODE_PATTERN.test(error.code) ||
  UNAVAILABLE_MESSAGE_PATTERN.test(error.message);

export const isUniqueViolation = (error, constraintName) =>
  error.code === '23505' && error.constraint === constraintName;

export const isDeadlockError = (error) => error.code === '40P01';
