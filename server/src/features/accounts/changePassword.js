import sql from 'sql-template-tag';
import { assertAccountPassword, getAccountLockoutKey } from '../../common/accountPassword.js';
import { clearLockout } from '../../common/lockouts.js';
import { endAllSessions } from '../../common/sessions.js';
import { hashPassword } from '../../lib/passwords.js';
import { runTransaction } from '../../lib/transactions.js';
import { getAccount } from './account.js';
import { revokePasswordCodes } from './passwordCodes.js';

export async function changePassword(context, member, { currentPassword, newPassword }) {
  await assertAccountPassword(context, member, currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(newPassword);
  return runTransaction(context, async (tx) => {
    await replacePassword(tx, member.id, { passwordHash, exceptTokenHash: member.tokenHash });
    return getAccount(tx, member.id);
  });
}

/** Also lifts the lock, revokes any code, and ends every session but that of `exceptTokenHash`. */
export async function replacePassword(tx, memberId, options) {
  const { passwordHash, isFirstPassword = false, exceptTokenHash } = options;
  await tx.db.execute(sql`
    UPDATE members SET password_hash = ${passwordHash}, must_change_password = ${isFirstPassword}
    WHERE id = ${memberId}`);
  await clearLockout(tx, getAccountLockoutKey(memberId));
  await revokePasswordCodes(tx, [memberId]);
  await endAllSessions(tx, [memberId], { exceptTokenHash });
}
