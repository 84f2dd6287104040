import sql, { raw } from 'sql-template-tag';
import { recordAuditEntries } from '../../../common/audit.js';
import { endAllSessions } from '../../../common/sessions.js';
import { inviteMembers, revokePasswordCodes } from '../../accounts/index.js';
import { describeMemberChange, describeNewMember } from './auditEntries.js';

export const NEW_MEMBER_DEFAULTS = {
  unitId: null,
  title: '',
  phone: '',
  recoveryEmail: null,
  role: 'employee',
  active: true,
};

const INPUT_COLUMNS = raw(`id uuid, "userId" text, name text, "unitId" uuid, title text, phone text,
  email text, "recoveryEmail" text, role text, active boolean, "passwordHash" text`);

/** Inserts validated `members`. Those without the `passwordHash` of a first password are invited. */
export async function saveNewMembers(tx, admin, members) {
  await tx.db.execute(sql`
    INSERT INTO members (id, company_id, user_id, name, unit_id, title, phone, email,
      recovery_email, role, active, password_hash, must_change_password, created_at)
    SELECT id, ${admin.companyId}, "userId", name, "unitId", title, phone, email,
      "recoveryEmail", role, active, "passwordHash", "passwordHash" IS NOT NULL, ${tx.clock.now()}
    FROM json_to_recordset(${JSON.stringify(members)}) AS input (${INPUT_COLUMNS})`);
  await recordAuditEntries(tx, admin, members.map(describeNewMember));
  const memberIds = members.map(({ id }) => id);
  await inviteMembers(tx, memberIds);
}

/** Saves validated `changes`, each `{before, after}`. A new recovery address signs the member out. */
export async function saveMemberChanges(tx, admin, changes) {
  const members = changes.map(({ after }) => after);
  await tx.db.execute(sql`
    UPDATE members m SET user_id = input."userId", name = input.name, unit_id = input."unitId",
      title = input.title, phone = input.phone, email = input.email,
      recovery_email = input."recoveryEmail", role = input.role, active = input.active,
      unit_changed_at = CASE WHEN m.unit_id IS DISTINCT FROM input."unitId" THEN ${tx.clock.now()}
        ELSE m.unit_changed_at END
    FROM json_to_recordset(${JSON.stringify(members)}) AS input (${INPUT_COLUMNS})
    WHERE m.id = input.id`);
  await recordAuditEntries(tx, admin, changes.flatMap(describeMemberChange));

  const resetIds = changes
    .filter(({ before, after }) => before.recoveryEmail !== after.recoveryEmail)
    .map(({ after }) => after.id);
  await endAllSessions(tx, resetIds, { exceptTokenHash: admin.tokenHash });
  await revokePasswordCodes(tx, resetIds);
  await inviteMembers(tx, resetIds);
}
