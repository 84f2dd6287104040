import sql from 'sql-template-tag';
import { recordAuditEntry } from '../../../common/audit.js';
import { claimRecordId } from '../../../common/recordIds.js';
import { hashPassword } from '../../../lib/passwords.js';
import { runOrgChange } from '../orgChange.js';
import { getMemberAccount } from './memberAccount.js';
import { assertValidMember } from './validation.js';

export const NEW_MEMBER_DEFAULTS = {
  unitId: null,
  title: '',
  phone: '',
  recoveryEmail: null,
  role: 'employee',
  active: true,
};

export async function createMember(context, admin, { password, ...fields }) {
  const passwordHash = password ? await hashPassword(password) : null;
  return runOrgChange(context, admin, async (tx, company) => {
    const { id, isRepeat } = await claimRecordId(tx, admin, 'member', fields.id);
    if (isRepeat) return getMemberAccount(tx, admin, id);

    const member = { ...NEW_MEMBER_DEFAULTS, ...fields, id, passwordHash };
    await assertValidMember(tx, company, member);
    await insertMembers(tx, company.id, [member]);
    const text = `Added ${member.name}${member.role === 'admin' ? ' as an administrator' : ''}`;
    await recordAuditEntry(tx, admin, { action: 'member.created', subjectId: id, text });
    return getMemberAccount(tx, admin, id);
  });
}

/** A `passwordHash` is that of a first password, which must be changed. */
export const insertMembers = (tx, companyId, members) =>
  tx.db.execute(sql`
    INSERT INTO members (id, company_id, user_id, name, unit_id, title, phone, email,
      recovery_email, role, active, password_hash, must_change_password, created_at)
    SELECT id, ${companyId}, "userId", name, "unitId", title, phone, email,
      "recoveryEmail", role, active, "passwordHash", "passwordHash" IS NOT NULL, ${tx.clock.now()}
    FROM json_to_recordset(${JSON.stringify(members)}) AS input (
      id uuid, "userId" text, name text, "unitId" uuid, title text, phone text, email text,
      "recoveryEmail" text, role text, active boolean, "passwordHash" text)`);
