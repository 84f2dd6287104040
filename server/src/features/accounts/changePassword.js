import sql from 'sql-template-tag';
import { assertAccountPassword } from '../../common/accountPassword.js';
import { endAllSessions } from '../../common/sessions.js';
import { hashPassword } from '../../lib/passwords.js';
import { runTransaction } from '../../lib/transactions.js';
import { getAccount } from './account.js';

export async function changePassword(context, member, { currentPassword, newPassword }) {
  await assertAccountPassword(context, member, currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(newPassword);
  return runTransaction(context, async (tx) => {
    await tx.db.execute(sql`
      UPDATE members SET password_hash = ${passwordHash}, must_change_password = false
      WHERE id = ${member.id}`);
    await endAllSessions(tx, [member.id], { exceptTokenHash: member.tokenHash });
    return getAccount(tx, member.id);
  });
}
