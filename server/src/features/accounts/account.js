import sql from 'sql-template-tag';
import { getCompany } from '../../common/companies.js';
import { PUBLIC_MEMBER_COLUMNS } from '../../common/members.js';

/** Returns `{member, company}`, with the fields that only the member themself may see. */
export async function getAccount(context, memberId) {
  const member = await context.db.queryRow(sql`
    SELECT ${PUBLIC_MEMBER_COLUMNS}, m.recovery_email, m.must_change_password, m.muted_modules
    FROM members m WHERE m.id = ${memberId}`);
  return { member, company: await getCompany(context, member.companyId) };
}
