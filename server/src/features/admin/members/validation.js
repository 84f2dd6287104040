import { findMemberAddressErrors } from '@intray/rules/org/memberAddresses.js';
import sql from 'sql-template-tag';
import { assertNoFieldErrors } from '../../../lib/validation.js';

export const LAST_ADMINISTRATOR_MESSAGE =
  'This is the last administrator. Make someone else an administrator first.';

/** Throws a 400 unless `member`, as it is about to be saved, fits `company` and its other members. */
export async function assertValidMember(tx, company, member) {
  const errors = findMemberAddressErrors(member, company);
  const { userIdOwner, emailOwner, hasUnit } = await tx.db.queryRow(sql`
    SELECT
      (SELECT name FROM members WHERE company_id = ${company.id}
        AND lower(user_id) = lower(${member.userId}) AND id <> ${member.id}) AS user_id_owner,
      (SELECT name FROM members WHERE company_id = ${company.id}
        AND email = ${member.email} AND id <> ${member.id}) AS email_owner,
      EXISTS (SELECT FROM units WHERE company_id = ${company.id} AND id = ${member.unitId}) AS has_unit`);
  if (userIdOwner) errors.userId = `${userIdOwner} already has this user ID`;
  if (emailOwner) errors.email = `${emailOwner} already has this address`;
  if (member.unitId && !hasUnit) errors.unitId = 'This unit no longer exists';
  assertNoFieldErrors(errors);
}
