import sql from 'sql-template-tag';
import { createWrongPasswordError } from '../lib/errors.js';
import { verifyWithLockout } from './lockouts.js';

export const getAccountLockoutKey = (memberId) => `account:${memberId}`;

/**
 * Makes a signed-in member confirm their account password, under the sign-in lockout.
 * Throws a 403 for `fieldPath` if it is wrong. Call it outside any transaction.
 */
export async function assertAccountPassword(context, member, password, fieldPath) {
  const passwordHash = await context.db.queryValue(sql`
    SELECT password_hash FROM members WHERE id = ${member.id}`);
  const key = getAccountLockoutKey(member.id);
  if (!(await verifyWithLockout(context, { key, passwordHash, password }))) {
    throw createWrongPasswordError(fieldPath, 'That is not your current password');
  }
}
