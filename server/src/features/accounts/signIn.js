import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import sql from 'sql-template-tag';
import { getAccountLockoutKey } from '../../common/accountPassword.js';
import { verifyWithLockout } from '../../common/lockouts.js';
import { createSession } from '../../common/sessions.js';
import { ApiError } from '../../lib/errors.js';
import { runTransaction } from '../../lib/transactions.js';
import { getAccount } from './account.js';
import { findLogin } from './logins.js';

export async function signIn(context, { password, ...login }) {
  const { loginKey, memberId, passwordHash } = await findLogin(context, login);
  const key = getAccountLockoutKey(loginKey);
  if (!(await verifyWithLockout(context, { key, passwordHash, password }))) {
    throw createInvalidCredentialsError();
  }

  return runTransaction(context, async (tx) => {
    // A reset or deactivation during the password check must not leave this session behind.
    const unchangedMember = await tx.db.queryRow(sql`
      SELECT id FROM members
      WHERE id = ${memberId} AND password_hash = ${passwordHash} AND active FOR SHARE`);
    if (!unchangedMember) throw createInvalidCredentialsError();
    return { token: await createSession(tx, memberId), ...(await getAccount(tx, memberId)) };
  });
}

const createInvalidCredentialsError = () =>
  new ApiError(401, ERROR_CODES.invalidCredentials, 'Invalid credentials');
