import { CREDENTIAL_RESET_ACTIONS } from '@intray/rules/accounts/credentialResets.js';
import { ORG_ERROR_CODES } from '@intray/rules/org/errorCodes.js';
import sql from 'sql-template-tag';
import { recordAuditEntry } from '../../../common/audit.js';
import { createConflictError } from '../../../lib/errors.js';
import { hashPassword } from '../../../lib/passwords.js';
import { replacePassword } from '../../accounts/index.js';
import { runOrgChange } from '../orgChange.js';
import { completeDeactivation } from './deactivation.js';
import { getMemberAccount } from './memberAccount.js';
import { saveMemberChanges } from './saveMembers.js';
import { assertValidMember, LAST_ADMINISTRATOR_MESSAGE } from './validation.js';

export async function updateMember(context, admin, memberId, { password, ...changes }) {
  const passwordHash = password && (await hashPassword(password));
  return runOrgChange(context, admin, async (tx, company) => {
    const before = await getMemberAccount(tx, admin, memberId);
    const after = { ...before, ...changes };
    await assertValidMember(tx, company, after);
    await saveMemberChanges(tx, admin, [{ before, after }]);
    await assertAdministratorRemains(tx, company);

    if (passwordHash) await issueFirstPassword(tx, admin, after, passwordHash);
    if (before.active && !after.active) await completeDeactivation(tx, admin, company, after);
    return getMemberAccount(tx, admin, memberId);
  });
}

async function assertAdministratorRemains(tx, company) {
  const remainingAdmin = await tx.db.queryRow(sql`
    SELECT id FROM members WHERE company_id = ${company.id} AND role = 'admin' AND active LIMIT 1`);
  if (!remainingAdmin) {
    throw createConflictError(LAST_ADMINISTRATOR_MESSAGE, ORG_ERROR_CODES.lastAdministrator);
  }
}

async function issueFirstPassword(tx, admin, member, passwordHash) {
  await replacePassword(tx, member.id, { passwordHash, isFirstPassword: true });
  await recordAuditEntry(tx, admin, {
    action: CREDENTIAL_RESET_ACTIONS.password,
    subjectId: member.id,
    text: `Issued a first password to ${member.name}`,
  });
}
