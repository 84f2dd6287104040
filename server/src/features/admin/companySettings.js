import sql from 'sql-template-tag';
import { recordAuditEntry } from '../../common/audit.js';
import { getCompany } from '../../common/companies.js';
import { runFeatureHooks } from '../../common/hooks.js';
import { requireActiveMembers } from '../../common/members.js';
import { describeChangedFields } from './changedFields.js';
import { runOrgChange } from './orgChange.js';

const SETTING_LABELS = {
  name: 'company name',
  timeZone: 'time zone',
  workingDays: 'working days',
  holidays: 'holidays',
};

export const updateCompany = (context, admin, changes) =>
  runOrgChange(context, admin, (tx, company) => saveCompanyChanges(tx, admin, company, changes));

export async function saveCompanyChanges(tx, admin, before, changes) {
  const settings = { ...before, ...changes };
  const approverIds = settings.externalMailApproverIds;
  const approvers = await requireActiveMembers(
    tx,
    before.id,
    approverIds,
    'externalMailApproverIds',
  );
  await tx.db.execute(sql`
    UPDATE companies SET name = ${settings.name}, time_zone = ${settings.timeZone},
      working_days = ${settings.workingDays.toSorted()}, holidays = ${settings.holidays.toSorted()},
      external_mail_allowed = ${settings.externalMailAllowed},
      external_mail_approver_ids = ${approverIds}
    WHERE id = ${before.id}`);

  const company = await getCompany(tx, before.id);
  for (const text of describeCompanyChanges(before, company, approvers)) {
    await recordAuditEntry(tx, admin, { action: 'company.changed', text });
  }
  await runFeatureHooks(tx, 'onCompanyChanged', company);
  return company;
}

function describeCompanyChanges(before, after, approvers) {
  const sentences = [];
  const changedSettings = describeChangedFields(SETTING_LABELS, before, after);
  if (changedSettings) sentences.push(`Changed the ${changedSettings}`);
  if (before.externalMailAllowed !== after.externalMailAllowed) {
    sentences.push(`Switched outside mail ${after.externalMailAllowed ? 'on' : 'off'}`);
  }
  if (before.externalMailApproverIds.join() !== after.externalMailApproverIds.join()) {
    const names = approvers.map((approver) => approver.name).join(' or ');
    sentences.push(
      names
        ? `Made outside mail need approval by ${names}`
        : 'Let outside mail go without approval',
    );
  }
  return sentences;
}
