import { REPORT_ERROR_CODES } from '@intray/rules/reports/errorCodes.js';
import sql, { empty, raw } from 'sql-template-tag';
import { assertCanRead } from '../../common/access.js';
import { createConflictError, createForbiddenError } from '../../lib/errors.js';

/** Returns an SQL expression for `{id, version, name, fields}` of a form's version, or null. */
export const buildFormExpression = (formId, version) => sql`(
  SELECT json_build_object('id', v.form_id, 'version', v.version, 'name', v.name, 'fields', v.fields)
  FROM report_form_versions v WHERE v.form_id = ${formId} AND v.version = ${version})`;

/** Returns the row of a report that `member` may read, or throws a 404. */
export async function getReadableReport(context, member, id, lockClause = empty) {
  const report = await context.db.queryRow(sql`
    SELECT r.id, r.author_id, r.type, r.title, r.body, r.report_date, r.form_id, r.version,
      r.form_values AS "values", r.external_emails, r.needs_answer, r.created_at, r.updated_at,
      r.withdrawn_at, r.withdrawn_from_ids,
      ${buildFormExpression(raw('r.form_id'), raw('r.form_version'))} AS form
    FROM reports r WHERE r.id = ${id} AND r.company_id = ${member.companyId} ${lockClause}`);
  // Checked after the lock, because a withdrawal that held it has removed the readers.
  await assertCanRead(context, member, report?.id);
  return report;
}

export const lockReadableReport = (tx, member, id) =>
  getReadableReport(tx, member, id, raw('FOR UPDATE OF r'));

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
