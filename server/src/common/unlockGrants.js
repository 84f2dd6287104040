import { UNLOCK_GRANT_LIFETIME_MS } from '@intray/rules/limits.js';
import sql, { empty } from 'sql-template-tag';
import { getTimeAfter } from '../lib/time.js';
import { createToken, hashToken } from '../lib/tokens.js';

// An unlock grant proves that its holder recently gave the password or PIN of a secure scope.
// Its token travels in the X-Unlock-Token header and opens that scope's locked attachments.

export const getUnlockToken = (request) => request.headers['x-unlock-token'] ?? '';

export async function createUnlockGrant(context, { scopeId, holderId }) {
  const token = createToken();
  const expiresAt = getTimeAfter(context, UNLOCK_GRANT_LIFETIME_MS);
  await context.db.execute(sql`
    INSERT INTO unlock_grants (token_hash, scope_id, holder_id, expires_at)
    VALUES (${hashToken(token)}, ${scopeId}, ${holderId}, ${expiresAt})`);
  return token;
}

/** Returns `{scopeId, holderId}` for an unexpired `token`, or undefined. */
export const findUnlockGrant = (context, token) =>
  context.db.queryRow(sql`
    SELECT scope_id, holder_id FROM unlock_grants
    WHERE token_hash = ${hashToken(token)} AND expires_at > ${context.clock.now()}`);

/** Revokes the grants for `scopeIds`: those of `holderIds`, or else all. */
export const revokeUnlockGrants = (tx, scopeIds, holderIds) =>
  tx.db.execute(sql`
    DELETE FROM unlock_grants WHERE scope_id = ANY (${scopeIds})
      ${holderIds ? sql`AND holder_id = ANY (${holderIds})` : empty}`);

export const deleteExpiredUnlockGrants = (context) =>
  context.db.execute(sql`DELETE FROM unlock_grants WHERE expires_at <= ${context.clock.now()}`);
