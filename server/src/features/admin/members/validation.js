import { findMemberAddressErrors } from '@intray/rules/org/memberAddresses.js';
import sql from 'sql-template-tag';
import { runFeatureHooks } from '../../../common/hooks.js';
import { assertNoFieldErrors } from '../../../lib/validation.js';

export const LAST_ADMINISTRATOR_MESSAGE =
  'This is the last administrator. Make someone else an administrator first.';
export const SHARED_ADDRESS_MESSAGE =
  'This is a shared address. Remove it under Shared addresses, or use another.';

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
  const sharedAddresses = await findSharedAddresses(tx, company, [member]);
  if (sharedAddresses.has(member.email)) errors.email = SHARED_ADDRESS_MESSAGE;
  if (member.unitId && !hasUnit) errors.unitId = 'This unit no longer exists';
  assertNoFieldErrors(errors);
}

/** Returns the Set of shared addresses whose mail the active ones among `members` would take over. */
export async function findSharedAddresses(context, company, members) {
  const addresses = members.filter(({ active }) => active).map(({ email }) => email);
  const results = await runFeatureHooks(context, 'resolveSharedAddresses', company.id, addresses);
  return new Set(results.flat().map(({ address }) => address));
}
