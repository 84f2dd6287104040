import { REPORT_ERROR_CODES } from '@intray/rules/reports/errorCodes.js';
import { formatShortDate } from '@intray/rules/reports/layout.js';
import sql from 'sql-template-tag';
import { createConflictError } from '../../../lib/errors.js';

/**
 * Throws a 409 if `author` has another daily of this form and date. Its details,
 * `{reportId, reportVersion}`, let the caller send the same text as a revision.
 */
export async function assertUniqueDaily(tx, author, { id, type, formId, reportDate }) {
  if (type !== 'daily') return;
  // Two devices may file at once; the second must see the first one's row.
  await tx.db.execute(sql`
    SELECT pg_advisory_xact_lock(hashtextextended(${`daily report ${author.id}`}, 0))`);
  const existing = await tx.db.queryRow(sql`
    SELECT id AS report_id, version AS report_version FROM reports
    WHERE company_id = ${author.companyId} AND report_date = ${reportDate}
      AND author_id = ${author.id} AND form_id IS NOT DISTINCT FROM ${formId}
      AND type = 'daily' AND withdrawn_at IS NULL AND id <> ${id}`);
  if (!existing) return;
  const message = `You already filed this daily report for ${formatShortDate(reportDate)}`;
  throw createConflictError(message, REPORT_ERROR_CODES.dailyExists, existing);
}
