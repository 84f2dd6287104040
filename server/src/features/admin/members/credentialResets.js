import sql from 'sql-template-tag';
import { getAccountLockoutKey } from '../../../common/accountPassword.js';
import { recordAuditEntry } from '../../../common/audit.js';
import { clearLockout } from '../../../common/lockouts.js';
import { endAllSessions } from '../../../common/sessions.js';

export async function setFirstPassword(tx, admin, member, passwordHash) {
  await tx.db.execute(sql`
    UPDATE members SET password_hash = ${passwordHash}, must_change_password = true
    WHERE id = ${member.id}`);
  await clearLockout(tx, getAccountLockoutKey(member.id));
  await recordReset(tx, admin, member, {
    action: 'member.password_reset',
    text: `Issued a first password to ${member.name}`,
  });
}

export const recordRecoveryEmailReset = (tx, admin, member) =>
  recordReset(tx, admin, member, {
    action: 'member.recovery_email_reset',
    text: `Changed the recovery address of ${member.name}`,
  });

async function recordReset(tx, admin, member, auditEntry) {
  await endAllSessions(tx, [member.id], { exceptTokenHash: admin.tokenHash });
  await recordAuditEntry(tx, admin, { ...auditEntry, subjectId: member.id });
}
