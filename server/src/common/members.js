import sql, { raw } from 'sql-template-tag';
import { createFieldError } from '../lib/errors.js';

/** The columns of `members m` that every colleague may see. */
export const PUBLIC_MEMBER_COLUMNS = raw(
  'm.id, m.company_id, m.user_id, m.name, m.unit_id, m.title, m.phone, m.email, m.role, m.active',
);

export const getMember = (context, memberId) =>
  context.db.queryRow(sql`SELECT ${PUBLIC_MEMBER_COLUMNS} FROM members m WHERE m.id = ${memberId}`);

/**
 * Returns the members of `companyId` with `memberIds`, in that order.
 * Throws a 400 for `fieldPath` if one is unknown or deactivated.
 */
export async function requireActiveMembers(context, companyId, memberIds, fieldPath) {
  // FOR SHARE makes a concurrent deactivation wait, so that its hooks see the caller's new rows.
  const members = await context.db.queryRows(sql`
    SELECT ${PUBLIC_MEMBER_COLUMNS}
    FROM unnest(${memberIds}::uuid[]) WITH ORDINALITY AS requested (id, position)
    JOIN members m ON m.id = requested.id AND m.company_id = ${companyId}
    ORDER BY requested.position FOR SHARE OF m`);
  if (members.length < memberIds.length) {
    throw createFieldError(fieldPath, 'One of these people is not in your company');
  }
  const inactiveMember = members.find((member) => !member.active);
  if (inactiveMember) {
    throw createFieldError(fieldPath, `${inactiveMember.name} is no longer an active member`);
  }
  return members;
}
