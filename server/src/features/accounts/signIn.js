import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import sql from 'sql-template-tag';
import { getAccountLockoutKey } from '../../common/accountPassword.js';
import { verifyWithLockout } from '../../common/lockouts.js';
import { createSession } from '../../common/sessions.js';
import { ApiError } from '../../lib/errors.js';
import { getAccount } from './account.js';

export async function signIn(context, { companyCode, userId, password }) {
  // Always one row. PostgreSQL folds the case of an unknown login as it does for a known one.
  const login = await context.db.queryRow(sql`
    SELECT m.id AS member_id, m.password_hash, input.code, input.user_id
    FROM (SELECT lower(${companyCode}) AS code, lower(${userId}) AS user_id) input
    LEFT JOIN companies c ON lower(c.code) = input.code
    LEFT JOIN members m ON m.company_id = c.id AND lower(m.user_id) = input.user_id AND m.active`);

  const key = getAccountLockoutKey(login.memberId ?? JSON.stringify([login.code, login.userId]));
  const { passwordHash } = login;
  if (!(await verifyWithLockout(context, { key, passwordHash, password }))) {
    throw new ApiError(401, ERROR_CODES.invalidCredentials, 'Invalid credentials');
  }
  const token = await createSession(context, login.memberId);
  return { token, ...(await getAccount(context, login.memberId)) };
}
