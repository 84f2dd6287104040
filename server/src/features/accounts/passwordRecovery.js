import { randomUUID } from 'node:crypto';
import { MAX_CODE_REQUESTS_PER_HOUR } from '@intray/rules/accounts/limits.js';
import sql from 'sql-template-tag';
import { verifyWithLockout } from '../../common/lockouts.js';
import { createFieldError } from '../../lib/errors.js';
import { hashPassword } from '../../lib/passwords.js';
import { runTransaction } from '../../lib/transactions.js';
import { replacePassword } from './changePassword.js';
import { consumeHourlyQuota } from './hourlyQuotas.js';
import { findLogin } from './logins.js';
import { queuePasswordCodes } from './passwordCodes.js';
import { normalizeReadableSecret } from './readableSecrets.js';

export async function requestPasswordCode(context, login) {
  const { loginKey, memberId } = await findLogin(context, login);
  await consumeHourlyQuota(context, `passwordCode:${loginKey}`, MAX_CODE_REQUESTS_PER_HOUR);
  // An unknown login runs the same statements, so that timing does not reveal who exists.
  await runTransaction(context, (tx) => queuePasswordCodes(tx, [memberId ?? randomUUID()]));
}

export async function redeemPasswordCode(context, { code, newPassword, ...login }) {
  const { loginKey, memberId, codeHash } = await findLogin(context, login);
  const isCorrect = await verifyWithLockout(context, {
    key: `passwordCode:${loginKey}`,
    passwordHash: codeHash,
    password: normalizeReadableSecret(code),
  });
  if (!isCorrect) throw createWrongCodeError();

  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context, async (tx) => {
    // Of two requests with the same code, only one deletes the row.
    const deletedCount = await tx.db.execute(sql`
      DELETE FROM password_codes WHERE member_id = ${memberId} AND code_hash = ${codeHash}`);
    if (deletedCount === 0) throw createWrongCodeError();
    await replacePassword(tx, memberId, { passwordHash });
  });
}

const createWrongCodeError = () =>
  createFieldError('code', 'This code is wrong, used or expired, or is for another user ID');
