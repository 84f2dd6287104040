import { EXPORT_SIZE_MESSAGE } from '@intray/rules/reports/exportFile.js';
import { MAX_EXPORT_REPORT_COUNT, MAX_EXPORT_TEXT_BYTES } from '@intray/rules/reports/limits.js';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sql from 'sql-template-tag';
import { createTooLargeError } from '../../../lib/errors.js';
import { queryPage } from '../../../lib/paging.js';
import { buildListSource, LIST_SORT_KEYS } from './listReports.js';

// A workbook is built in memory, so a process builds one at a time.
const limitExports = pLimit(1);
// Building the largest one would hold the event loop for about half a second.
const workbookPool = new Piscina({
  filename: new URL('./writeWorkbook.js', import.meta.url).href,
  name: 'writeWorkbook',
  minThreads: 0,
  maxThreads: 1,
  resourceLimits: { maxYoungGenerationSizeMb: 8 },
});

/** Resolves to an .xlsx Buffer of the reports in `filter`, or throws a 413 past the export limits. */
export async function exportReports(context, member, filter) {
  const source = sql`${buildListSource(member, filter)} AND r.withdrawn_at IS NULL`;
  const { reportCount, textBytes } = await context.db.queryRow(sql`
    SELECT count(*) AS report_count,
      sum(octet_length(body) + octet_length(form_values::text)) AS text_bytes
    FROM (SELECT r.body, r.form_values ${source} LIMIT ${MAX_EXPORT_REPORT_COUNT + 1}) matches`);
  if (reportCount > MAX_EXPORT_REPORT_COUNT || textBytes > MAX_EXPORT_TEXT_BYTES) {
    throw createTooLargeError(EXPORT_SIZE_MESSAGE);
  }
  const bytes = await limitExports(async () =>
    workbookPool.run(await loadReports(context, source)),
  );
  if (!bytes) throw createTooLargeError(EXPORT_SIZE_MESSAGE);
  return Buffer.from(bytes);
}

async function loadReports(context, source) {
  const { items: reports } = await queryPage(context, {
    select: sql`
      SELECT r.type, r.title, r.body, r.form_id, r.form_version, r.form_values AS "values",
        e.is_pinned, e.report_date, e.sequence,
        (SELECT name FROM members WHERE id = r.author_id) AS author_name
      ${source}`,
    sortKeys: LIST_SORT_KEYS,
    page: { limit: MAX_EXPORT_REPORT_COUNT },
  });
  const forms = await context.db.queryRows(sql`
    SELECT form_id AS id, version, name, fields FROM report_form_versions
    WHERE form_id = ANY (${[...new Set(reports.map((report) => report.formId))]})`);
  const formsByKey = new Map(forms.map((form) => [`${form.id} ${form.version}`, form]));
  return reports.map((report) => ({
    ...report,
    form: formsByKey.get(`${report.formId} ${report.formVersion}`),
  }));
}
