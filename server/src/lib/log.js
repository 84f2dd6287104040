import pg from 'pg';
import pino from 'pino';

export const createLog = ({ level = 'info', destination } = {}) =>
  pino({ level, serializers: { err: serializeError } }, destination);

// Messages from PostgreSQL and JSON.parse quote the offending data, which may be content.
function serializeError(error) {
  const mayQuoteData = error instanceof pg.DatabaseError || error instanceof SyntaxError;
  const isQueryTextError = /^42/.test(error.code);
  return {
    type: error.constructor.name,
    code: error.code,
    constraint: error.constraint,
    message: mayQuoteData && !isQueryTextError ? undefined : error.message,
    stack: error.stack?.match(/^ {4}at .*/gm)?.join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}
