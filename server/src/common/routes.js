import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import {
  MAX_MEMBER_WRITES_PER_MINUTE,
  MAX_PUBLIC_WRITES_PER_MINUTE,
  MINUTE_MS,
} from '@intray/rules/limits.js';
import { isUuid } from '@intray/rules/schemas.js';
import { createForbiddenError, createNotFoundError } from '../lib/errors.js';
import { runTransaction } from '../lib/transactions.js';
import { validateInput } from '../lib/validation.js';
import { authenticateToken, getBearerToken } from './sessions.js';

/**
 * Registers route definitions: `{method, url, summary, access, query, body, isUpload, handle}`.
 *
 * - `access` is 'member' (the default), 'admin', 'public', or 'session', which also admits a
 *   member who must still change their first password.
 * - `query` and `body` are yup schemas. Every URL parameter is a UUID.
 * - `handle({context, member, params, query, body, request, reply})` returns the response body.
 * - `handleInTransaction` replaces `handle` if all the work is one transaction. It gets `tx` in
 *   place of `context`.
 */
export function registerRoutes(http, context, routes) {
  const limitWriteRate = http.rateLimit({
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.member?.id ?? request.ip,
    max: (request) =>
      request.member ? MAX_MEMBER_WRITES_PER_MINUTE : MAX_PUBLIC_WRITES_PER_MINUTE,
  });

  for (const route of routes) {
    const authorizeRequest = createAuthorizationHook(context, route.access);
    http.route({
      method: route.method,
      url: route.url,
      config: { definition: route },
      onRequest: route.method === 'GET' ? [authorizeRequest] : [authorizeRequest, limitWriteRate],
      handler: (request, reply) => handleRequest(context, route, request, reply),
    });
  }
}

const createAuthorizationHook = (context, access) => async (request) => {
  if (access === 'public') return;
  request.member = await authenticateToken(context, getBearerToken(request));
  assertAccessLevel(request.member, access);
};

export function assertAccessLevel(member, access = 'member') {
  if (member.mustChangePassword && access !== 'session') {
    throw createForbiddenError('Choose a new password first', ERROR_CODES.passwordChangeRequired);
  }
  if (access === 'admin' && member.role !== 'admin') {
    throw createForbiddenError('Only administrators can do this');
  }
}

async function handleRequest(context, route, request, reply) {
  reply.header('cache-control', 'no-store');
  const result = await runHandler(context, route, {
    member: request.member,
    params: parseIdParams(request.params),
    query: route.query && validateInput(route.query, omitBlankValues(request.query)),
    body: route.body && validateInput(route.body, request.body),
    request,
    reply,
  });
  return reply.sent ? reply : (result ?? {});
}

/** Calls the handler of a route or socket event with `input`. */
export function runHandler(context, { handle, handleInTransaction }, input) {
  if (handle) return handle({ context, ...input });
  return runTransaction(context, (tx) => handleInTransaction({ tx, ...input }));
}

const omitBlankValues = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

function parseIdParams(params) {
  const entries = Object.entries(params);
  if (!entries.every(([, value]) => isUuid(value))) throw createNotFoundError();
  return Object.fromEntries(entries.map(([name, value]) => [name, value.toLowerCase()]));
}
