import { ORG_ERROR_CODES } from '@intray/rules/org/errorCodes.js';
import sql from 'sql-template-tag';
import { recordAuditEntry } from '../../../common/audit.js';
import { createConflictError } from '../../../lib/errors.js';
import { hashPassword } from '../../../lib/passwords.js';
import { describeChangedFields } from '../changedFields.js';
import { runOrgChange } from '../orgChange.js';
import { recordRecoveryEmailReset, setFirstPassword } from './credentialResets.js';
import { completeDeactivation } from './deactivation.js';
import { getMemberAccount } from './memberAccount.js';
import { assertValidMember } from './validation.js';

const FIELD_LABELS = {
  name: 'name',
  userId: 'user ID',
  email: 'work address',
  unitId: 'unit',
  title: 'title',
  phone: 'phone number',
};

export async function updateMember(context, admin, memberId, { password, ...changes }) {
  const passwordHash = password && (await hashPassword(password));
  return runOrgChange(context, admin, async (tx, company) => {
    const before = await getMemberAccount(tx, admin, memberId);
    const member = { ...before, ...changes };
    await assertValidMember(tx, company, member);
    await saveMembers(tx, company.id, [member]);

    for (const text of describeMemberChanges(before, member)) {
      await recordAuditEntry(tx, admin, { action: 'member.changed', subjectId: memberId, text });
    }
    if (member.recoveryEmail !== before.recoveryEmail) {
      await recordRecoveryEmailReset(tx, admin, member);
    }
    if (passwordHash) await setFirstPassword(tx, admin, member, passwordHash);
    if (before.active && !member.active) await completeDeactivation(tx, admin, company, member);
    return getMemberAccount(tx, admin, memberId);
  });
}

/** Overwrites the editable fields of `members`. Throws a 409 if no administrator remains. */
export async function saveMembers(tx, companyId, members) {
  await tx.db.execute(sql`
    UPDATE members m SET user_id = input."userId", name = input.name, unit_id = input."unitId",
      title = input.title, phone = input.phone, email = input.email,
      recovery_email = input."recoveryEmail", role = input.role, active = input.active
    FROM json_to_recordset(${JSON.stringify(members)}) AS input (
      id uuid, "userId" text, name text, "unitId" uuid, title text, phone text, email text,
      "recoveryEmail" text, role text, active boolean)
    WHERE m.id = input.id`);

  const remainingAdmin = await tx.db.queryRow(sql`
    SELECT id FROM members WHERE company_id = ${companyId} AND role = 'admin' AND active LIMIT 1`);
  if (!remainingAdmin) {
    const message = 'This is the last administrator. Make someone else an administrator first.';
    throw createConflictError(message, ORG_ERROR_CODES.lastAdministrator);
  }
}

export function describeMemberChanges(before, after) {
  const sentences = [];
  const changedFields = describeChangedFields(FIELD_LABELS, before, after);
  if (changedFields) sentences.push(`Changed the ${changedFields} of ${before.name}`);
  if (before.role !== after.role) {
    sentences.push(
      `Made ${after.name} an ${after.role === 'admin' ? 'administrator' : 'employee'}`,
    );
  }
  if (before.active !== after.active) {
    sentences.push(`${after.active ? 'Reactivated' : 'Deactivated'} ${after.name}`);
  }
  return sentences;
}
