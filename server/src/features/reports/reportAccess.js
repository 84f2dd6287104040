import { REPORT_ERROR_CODES } from '@intray/rules/reports/errorCodes.js';
import sql, { raw } from 'sql-template-tag';
import { getReadableRecord } from '../../common/readableRecords.js';
import { createConflictError, createForbiddenError } from '../../lib/errors.js';

/** Returns an SQL expression for `{id, version, name, fields}` of a form's version, or null. */
export const buildFormExpression = (formId, version) => sql`(
  SELECT json_build_object('id', v.form_id, 'version', v.version, 'name', v.name, 'fields', v.fields)
  FROM report_form_versions v WHERE v.form_id = ${formId} AND v.version = ${version})`;

export function getReadableReport(context, member, id, options) {
  const select = sql`
    SELECT r.id, r.author_id, r.type, r.title, r.body, r.report_date, r.form_id, r.version,
      r.form_values AS "values", r.external_emails, r.needs_answer, r.created_at, r.updated_at,
      r.withdrawn_at, r.withdrawn_from_ids,
      ${buildFormExpression(raw('r.form_id'), raw('r.form_version'))} AS form
    FROM reports r WHERE r.id = ${id}`;
  return getReadableRecord(context, member, select, options);
}

export const lockReadableReport = (tx, member, id) =>
  getReadableReport(tx, member, id, { forUpdate: true });

/** Locks a report that `member` wrote. Its other readers get a 403. */
export async function lockOwnReport(tx, member, id) {
  const report = await lockReadableReport(tx, member, id);
  if (report.authorId !== member.id) throw createForbiddenError('Only the author can do this');
  return report;
}

export function assertNotWithdrawn(report) {
  if (!report.withdrawnAt) return;
  throw createConflictError('This report was withdrawn', REPORT_ERROR_CODES.reportWithdrawn);
}
