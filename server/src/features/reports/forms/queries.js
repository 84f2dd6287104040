import { parseFormValues } from '@intray/rules/formFields.js';
import sql, { empty, raw } from 'sql-template-tag';
import { createFieldError } from '../../../lib/errors.js';
import { assertNoFieldErrors } from '../../../lib/validation.js';
import { buildFormExpression } from '../reportAccess.js';

/** Lists the forms of a company with their current duty; with `formId`, only that one. */
export const listForms = (context, companyId, formId) =>
  context.db.queryRows(sql`
    SELECT f.id, f.type, f.version, f.is_retired, v.name, v.fields,
      (SELECT json_build_object('unitIds', d.unit_ids, 'weekdays', d.weekdays,
          'dueTime', d.due_time, 'includesHeads', d.includes_heads)
        FROM report_duties d WHERE d.form_id = f.id AND d.ends_before IS NULL) AS duty
    FROM report_forms f
    JOIN report_form_versions v ON v.form_id = f.id AND v.version = f.version
    LEFT JOIN LATERAL (
      SELECT r.id FROM reports r WHERE r.form_id = f.id ORDER BY r.report_date LIMIT 1
    ) first_report ON true
    WHERE f.company_id = ${companyId} AND (NOT f.is_retired OR first_report.id IS NOT NULL)
      ${formId ? sql`AND f.id = ${formId}` : empty}
    ORDER BY v.name, f.id`);

/** Returns `{form, values}` with the typed values of a report's `input` parsed, or throws a 400. */
export async function parseFormContent(tx, member, input) {
  const form = await getFormVersion(tx, member, input);
  const { values, errors } = parseFormValues(form?.fields ?? [], input.values);
  assertNoFieldErrors(errors, 'values.');
  return { form, values };
}

/**
 * Returns the form of a report or draft, or null if it has none. A draft names the `formVersion`
 * that it was typed into, so that a later change of the form drops none of its text.
 */
export async function getFormVersion(context, member, { type, formId, formVersion }) {
  if (!formId) return null;
  const version = sql`coalesce(${formVersion}, f.version)`;
  const row = await context.db.queryRow(sql`
    SELECT f.type, f.is_retired, ${buildFormExpression(raw('f.id'), version)} AS form
    FROM report_forms f WHERE f.id = ${formId} AND f.company_id = ${member.companyId}`);
  if (!row?.form || (row.isRetired && !formVersion)) {
    throw createFieldError('formId', 'This form is no longer available');
  }
  if (row.type !== type) throw createFieldError('formId', `This form is for ${row.type} reports`);
  return row.form;
}
