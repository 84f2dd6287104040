import sql from 'sql-template-tag';
import { getAccountLockoutKey } from '../../../common/accountPassword.js';
import { getLockoutEnd } from '../../../common/lockouts.js';
import { PUBLIC_MEMBER_COLUMNS } from '../../../common/members.js';
import { createNotFoundError } from '../../../lib/errors.js';

/** Returns a member of the company of `admin`, with the fields that colleagues may not see. */
export async function getMemberAccount(context, admin, memberId) {
  const member = await context.db.queryRow(sql`
    SELECT ${PUBLIC_MEMBER_COLUMNS}, m.recovery_email, m.must_change_password,
      m.password_hash IS NOT NULL AS has_password,
      (SELECT mail_state FROM password_codes WHERE member_id = m.id) AS code_mail_state
    FROM members m WHERE m.id = ${memberId} AND m.company_id = ${admin.companyId}`);
  if (!member) throw createNotFoundError();
  return { ...member, lockedUntil: await getLockoutEnd(context, getAccountLockoutKey(memberId)) };
}
