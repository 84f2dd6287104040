import { getDutyChangeDate } from '@intray/rules/reports/duties.js';
import { MAX_REPORT_FORM_COUNT } from '@intray/rules/reports/limits.js';
import sql from 'sql-template-tag';
import { publishToCompany } from '../../../common/realtime/publish.js';
import { claimRecordId } from '../../../common/recordIds.js';
import {
  createFieldError,
  createInvalidError,
  createNotFoundError,
  createVersionConflictError,
} from '../../../lib/errors.js';
import { loadDutyDay } from '../duties/filingStates.js';
import { loadUnitsById } from '../units.js';
import { listForms } from './queries.js';

const FORM_CHANGED_EVENT = 'reportForm.changed';

export async function createForm(tx, admin, input) {
  const { id, isRepeat } = await claimRecordId(tx, admin, 'reportForm', input.id);
  if (isRepeat) return lockForm(tx, admin, id);
  const forms = await listForms(tx, admin.companyId);
  if (forms.filter((form) => !form.isRetired).length >= MAX_REPORT_FORM_COUNT) {
    throw createInvalidError(`A company can have ${MAX_REPORT_FORM_COUNT} forms. Retire one.`);
  }
  await tx.db.execute(sql`
    INSERT INTO report_forms (id, company_id, type, version)
    VALUES (${id}, ${admin.companyId}, ${input.type}, 0)`);
  return saveFormVersion(tx, admin, id, input);
}

export async function updateForm(tx, admin, id, input) {
  const form = await lockForm(tx, admin, id);
  if (input.type !== form.type) throw createFieldError('type', 'A form keeps its type');
  if ((input.version ?? form.version) !== form.version) {
    throw createVersionConflictError(
      'Someone else changed this form. Open it again to see their changes.',
    );
  }
  return saveFormVersion(tx, admin, id, input);
}

export async function retireForm(tx, admin, id) {
  await lockForm(tx, admin, id);
  await replaceDuty(tx, admin, id, null);
  await tx.db.execute(sql`UPDATE report_forms SET is_retired = true WHERE id = ${id}`);
  publishToCompany(tx, admin.companyId, FORM_CHANGED_EVENT);
}

async function lockForm(tx, { companyId }, id) {
  await tx.db.execute(sql`
    SELECT FROM report_forms WHERE id = ${id} AND company_id = ${companyId} FOR UPDATE`);
  const [form] = await listForms(tx, companyId, id);
  if (!form || form.isRetired) throw createNotFoundError();
  return form;
}

async function saveFormVersion(tx, admin, formId, { name, fields, duty }) {
  const unitsById = await loadUnitsById(tx, admin.companyId);
  if (duty?.unitIds.some((unitId) => !unitsById.has(unitId))) {
    throw createFieldError('duty.unitIds', 'One of these units no longer exists');
  }
  await tx.db.execute(sql`
    WITH form AS (
      UPDATE report_forms SET version = version + 1 WHERE id = ${formId} RETURNING id, version
    )
    INSERT INTO report_form_versions (form_id, version, name, fields)
    SELECT id, version, ${name}, ${JSON.stringify(fields)} FROM form`);
  await replaceDuty(tx, admin, formId, duty);
  publishToCompany(tx, admin.companyId, FORM_CHANGED_EVENT);
  return lockForm(tx, admin, formId);
}

async function replaceDuty(tx, admin, formId, duty) {
  const { company, duties } = await loadDutyDay(tx, admin.companyId);
  const todaysDuty = duties.find((candidate) => candidate.formId === formId);
  const changeDate = getDutyChangeDate(company, [todaysDuty, duty].filter(Boolean), tx.clock.now());
  await tx.db.execute(sql`
    DELETE FROM report_duties WHERE form_id = ${formId} AND starts_on >= ${changeDate}`);
  await tx.db.execute(sql`
    UPDATE report_duties SET ends_before = least(ends_before, ${changeDate})
    WHERE form_id = ${formId}`);
  if (!duty) return;
  await tx.db.execute(sql`
    INSERT INTO report_duties (form_id, starts_on, unit_ids, weekdays, due_time, includes_heads)
    VALUES (${formId}, ${changeDate}, ${duty.unitIds}, ${duty.weekdays}, ${duty.dueTime},
      ${duty.includesHeads})`);
}
