import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import { SECOND_MS, SESSION_IDLE_TIMEOUT_MS } from '@intray/rules/limits.js';
import sql from 'sql-template-tag';
import { ApiError } from '../lib/errors.js';
import { getTimeBefore } from '../lib/time.js';
import { createToken, hashToken } from '../lib/tokens.js';
import { publishToMembers } from './realtime/publish.js';

export const SESSION_ENDED_EVENT = 'session.ended';
// Bounds the write rate: last_used_at lags the last request by at most this much.
const LAST_USED_RESOLUTION_MS = 10 * SECOND_MS;

const getIdleCutoff = (context) => getTimeBefore(context, SESSION_IDLE_TIMEOUT_MS);

export const getBearerToken = (request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export async function createSession(context, memberId) {
  const token = createToken();
  await context.db.execute(sql`
    INSERT INTO sessions (token_hash, member_id, last_used_at)
    VALUES (${hashToken(token)}, ${memberId}, ${context.clock.now()})`);
  return token;
}

/** Returns the member whose session `token` is and resets its idle timeout, or throws a 401. */
export async function authenticateToken(context, token = '') {
  const now = context.clock.now();
  const member = await context.db.queryRow(sql`
    SELECT m.id, m.company_id, m.name, m.email, m.role, m.unit_id, m.must_change_password,
      s.token_hash, s.last_used_at
    FROM sessions s JOIN members m ON m.id = s.member_id
    WHERE s.token_hash = ${hashToken(token)} AND s.last_used_at > ${getIdleCutoff(context)}
      AND m.active`);
  if (!member) throw new ApiError(401, ERROR_CODES.unauthenticated, 'Sign in again to continue');

  if (now - member.lastUsedAt >= LAST_USED_RESOLUTION_MS) {
    await context.db.execute(sql`
      UPDATE sessions SET last_used_at = ${now} WHERE token_hash = ${member.tokenHash}`);
  }
  return member;
}

/** Returns the subset of `tokenHashes` that is still valid, without resetting idle timeouts. */
export async function filterValidTokenHashes(context, tokenHashes) {
  const validHashes = await context.db.queryValues(sql`
    SELECT s.token_hash FROM sessions s JOIN members m ON m.id = s.member_id
    WHERE s.token_hash = ANY (${tokenHashes}) AND s.last_used_at > ${getIdleCutoff(context)}
      AND m.active`);
  return new Set(validHashes);
}

export async function endSession(tx, member) {
  await tx.db.execute(sql`DELETE FROM sessions WHERE token_hash = ${member.tokenHash}`);
  publishToMembers(tx, [member.id], SESSION_ENDED_EVENT);
}

/** Signs `memberIds` out everywhere, sockets included, except the session of `exceptTokenHash`. */
export async function endAllSessions(tx, memberIds, { exceptTokenHash = '' } = {}) {
  await tx.db.execute(sql`
    DELETE FROM sessions WHERE member_id = ANY (${memberIds}) AND token_hash <> ${exceptTokenHash}`);
  publishToMembers(tx, memberIds, SESSION_ENDED_EVENT);
}

export const deleteExpiredSessions = (context) =>
  context.db.execute(sql`DELETE FROM sessions WHERE last_used_at <= ${getIdleCutoff(context)}`);
