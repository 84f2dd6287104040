import sql from 'sql-template-tag';
import { runFeatureHooks } from '../../../common/hooks.js';
import { endAllSessions } from '../../../common/sessions.js';
import { revokePasswordCodes } from '../../accounts/index.js';
import { saveCompanyChanges } from '../companySettings.js';

/** Runs after the row of `member` has become inactive. */
export async function completeDeactivation(tx, admin, company, member) {
  await endAllSessions(tx, [member.id]);
  await revokePasswordCodes(tx, [member.id]);
  await tx.db.execute(sql`
    UPDATE units SET head_id = NULL WHERE company_id = ${company.id} AND head_id = ${member.id}`);
  await runFeatureHooks(tx, 'onMemberDeactivated', member);
  if (company.externalMailApproverIds.includes(member.id)) {
    await removeExternalMailApprover(tx, admin, company, member);
  }
}

// An empty list would mean that no approval is needed, so an administrator replaces the last one.
async function removeExternalMailApprover(tx, admin, company, member) {
  const approverIds = company.externalMailApproverIds.filter((id) => id !== member.id);
  if (approverIds.length === 0) {
    const replacement = await tx.db.queryRow(sql`
      SELECT id FROM members WHERE company_id = ${company.id} AND role = 'admin' AND active
      ORDER BY id = ${admin.id} DESC, created_at LIMIT 1`);
    approverIds.push(replacement.id);
  }
  await saveCompanyChanges(tx, admin, company, { externalMailApproverIds: approverIds });
}
