import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import { formatUnitPath } from '@intray/rules/org/unitTree.js';
import { formatCount } from '@intray/rules/text.js';
import sql from 'sql-template-tag';
import { recordAuditEntry } from '../../../common/audit.js';
import { getCompany } from '../../../common/companies.js';
import { ApiError } from '../../../lib/errors.js';
import { hashRandomSecret } from '../../../lib/passwords.js';
import { createReadableSecret } from '../../accounts/index.js';
import { saveMemberChanges, saveNewMembers } from '../members/saveMembers.js';
import { runOrgChange } from '../orgChange.js';
import { planImport } from './importPlan.js';
import { presentPlan } from './presentPlan.js';

export async function previewImport(context, admin, table) {
  const company = await getCompany(context, admin.companyId);
  return presentPlan(await planImport(context, company, table));
}

/** With `withFirstPasswords`, new members without a recovery address get one, returned only here. */
export const importMembers = (context, admin, table, { withFirstPasswords }) =>
  runOrgChange(context, admin, async (tx, company) => {
    const plan = await planImport(tx, company, table);
    const result = presentPlan(plan);
    if (result.errorCount > 0) throw createImportError(result);

    const firstPasswords = [];
    const newMembers = [];
    for (const { after: member, unitPath } of plan.additions) {
      const password = withFirstPasswords && !member.recoveryEmail ? createReadableSecret() : null;
      const { userId, name } = member;
      if (password) firstPasswords.push({ userId, name, unit: formatUnitPath(unitPath), password });
      newMembers.push({ ...member, passwordHash: password && (await hashRandomSecret(password)) });
    }

    await insertUnits(tx, company, plan.newUnits);
    // Changes go first, because a new member may take an address that one of them gives up.
    await saveMemberChanges(tx, admin, plan.changes);
    await saveNewMembers(tx, admin, newMembers);
    await recordImport(tx, admin, plan);
    return { ...result, firstPasswords };
  });

function createImportError({ errors, errorCount }) {
  const message = `Nothing was imported. Row ${errors[0].row}, ${errors[0].message}`;
  const extras = { fields: { file: message }, details: { errors, errorCount } };
  return new ApiError(400, ERROR_CODES.invalid, message, extras);
}

const insertUnits = (tx, company, units) =>
  tx.db.execute(sql`
    INSERT INTO units (id, company_id, name, parent_id, sort_order)
    SELECT id, ${company.id}, name, "parentId", "order"
    FROM json_to_recordset(${JSON.stringify(units)})
      AS input (id uuid, name text, "parentId" uuid, "order" integer)`);

async function recordImport(tx, admin, { additions, changes, newUnits }) {
  if (additions.length === 0 && changes.length === 0) return;
  const counts = [
    formatCount(additions.length, 'new member'),
    formatCount(changes.length, 'changed member'),
    formatCount(newUnits.length, 'new unit'),
  ];
  const text = `Imported a file: ${counts.join(', ')}`;
  await recordAuditEntry(tx, admin, { action: 'member.imported', text });
}
