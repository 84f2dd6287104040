import sql, { join, raw } from 'sql-template-tag';
import { buildReadCondition } from '../../../common/access.js';
import { createNotFoundError } from '../../../lib/errors.js';

/**
 * Sums the number fields of a form over every report in the period that `member` may read.
 * `total` and each row of `days` and `authors` have `sums`, in the order of `fields`.
 */
export async function getTotals(context, member, query) {
  const fields = await listNumberFields(context, member, query.formId);
  const rows = await querySums(context, member, query, fields);
  const total = rows.find((row) => !row.date && !row.authorId);
  const isShown = (_, index) => fields[index].isCurrent || total.sums[index] !== null;
  const presentRow = ({ reportCount, sums }) => ({
    reportCount,
    sums: sums.filter(isShown).map((sum) => sum ?? 0),
  });
  return {
    fields: fields
      .filter(isShown)
      .map(({ key, label, unit }) => ({ key, label, unit, type: 'number' })),
    total: presentRow(total),
    days: rows.filter((row) => row.date).map((row) => ({ date: row.date, ...presentRow(row) })),
    authors: rows
      .filter((row) => row.authorId)
      .map((row) => ({ authorId: row.authorId, ...presentRow(row) })),
  };
}

// A field whose unit changed is listed once per unit, so that kilograms are never added to bags.
async function listNumberFields(context, member, formId) {
  const formVersions = await context.db.queryRows(sql`
    SELECT v.version, v.fields, v.version = f.version AS is_current
    FROM report_forms f JOIN report_form_versions v ON v.form_id = f.id
    WHERE f.id = ${formId} AND f.company_id = ${member.companyId} ORDER BY v.version DESC`);
  if (formVersions.length === 0) throw createNotFoundError();

  const fieldsByIdentity = new Map();
  for (const { version, fields, isCurrent } of formVersions) {
    for (const { key, label, unit } of fields.filter(({ type }) => type === 'number')) {
      const identity = `${key} ${unit ?? ''}`;
      if (!fieldsByIdentity.has(identity)) {
        fieldsByIdentity.set(identity, { key, label, unit: unit ?? '', isCurrent, versions: [] });
      }
      fieldsByIdentity.get(identity).versions.push(version);
    }
  }
  return [...fieldsByIdentity.values()];
}

function querySums(context, member, { formId, from, to }, fields) {
  const sumExpressions = fields.map(
    ({ key, versions }) =>
      sql`sum((r.form_values -> ${key}::text)::numeric) FILTER (WHERE r.form_version = ANY (${versions}))`,
  );
  const sumsExpression = fields.length > 0 ? sql`ARRAY[${join(sumExpressions)}]` : sql`'{}'`;
  // As a scalar subquery the access check is a lookup per report, not a scan of all readers.
  return context.db.queryRows(
    sql`
      SELECT r.report_date AS date, r.author_id, count(*) AS report_count,
        ${sumsExpression}::float8[] AS sums
      FROM reports r
      WHERE r.form_id = ${formId} AND r.report_date BETWEEN ${from} AND ${to}
        AND r.withdrawn_at IS NULL AND (SELECT ${buildReadCondition(member, raw('r.id'))})
      GROUP BY GROUPING SETS ((r.report_date), (r.author_id), ())
      ORDER BY r.report_date, r.author_id`,
    { prepare: false },
  );
}
