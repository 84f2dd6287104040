import { getAccountLockoutKey } from '../../../common/accountPassword.js';
import { recordAuditEntry } from '../../../common/audit.js';
import { clearLockout } from '../../../common/lockouts.js';
import { getMemberAccount } from './memberAccount.js';

export async function unlockMember(tx, admin, memberId) {
  const member = await getMemberAccount(tx, admin, memberId);
  // Resetting the failure count without an audit entry would allow unlimited, unnoticed guessing.
  if (!member.lockedUntil) return member;
  await clearLockout(tx, getAccountLockoutKey(memberId));
  const text = `Lifted the sign-in lock of ${member.name}`;
  await recordAuditEntry(tx, admin, { action: 'member.unlocked', subjectId: memberId, text });
  return { ...member, lockedUntil: null };
}
