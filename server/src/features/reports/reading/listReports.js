import { MAX_UNREAD_COUNT } from '@intray/rules/limits.js';
import { listFilledFields } from '@intray/rules/reports/layout.js';
import { MAX_TEAM_DAY_TEXT_LENGTH } from '@intray/rules/reports/limits.js';
import { createExcerpt, sliceText } from '@intray/rules/text.js';
import sql, { join, raw } from 'sql-template-tag';
import { buildReadCondition } from '../../../common/access.js';
import { buildMatchingIdsQuery } from '../../../common/search/matching.js';
import { mapPage, queryPage } from '../../../lib/paging.js';
import { buildFormExpression } from '../reportAccess.js';

const MAX_FIGURE_COUNT = 3;

export const LIST_SORT_KEYS = {
  'e.is_pinned': 'boolean',
  'e.report_date': 'date',
  'e.sequence': 'integer',
};

export const listReports = async (context, member, query) =>
  mapPage(await queryReportPage(context, member, query), presentSummary);

/** Like `listReports`, with form values and body. `isShortened` marks a report with longer text. */
export const listReportsWithContent = async (context, member, query) =>
  mapPage(await queryReportPage(context, member, query), presentContent);

/** Returns the set of authors of whom `member` may read a daily report for `date`. */
export async function listDailyAuthorIds(context, member, date) {
  const authorIds = await context.db.queryValues(sql`
    SELECT author_id FROM report_entries
    WHERE member_id = ${member.id} AND report_date = ${date} AND type = 'daily'`);
  return new Set(authorIds);
}

export function countUnreadReports(context, member) {
  const buildCount = (type) => sql`(SELECT count(*) FROM (
    SELECT FROM report_entries WHERE member_id = ${member.id} AND type = ${type} AND read_at IS NULL
    LIMIT ${MAX_UNREAD_COUNT}) unread)`;
  return context.db.queryRow(sql`
    SELECT ${buildCount('daily')} AS daily, ${buildCount('occasional')} AS occasional`);
}

/** Returns the FROM and WHERE clauses for the `report_entries e` and `reports r` in `filter`. */
export function buildListSource(member, filter) {
  const { box, type, authorId, authorIds, formId, from, to, unread, q } = filter;
  const conditions = [
    sql`e.member_id = ${member.id}`,
    buildReadCondition(member, raw('e.report_id')),
    box === 'written' ? sql`e.author_id = ${member.id}` : sql`r.withdrawn_at IS NULL`,
    box === 'received' && sql`e.author_id <> ${member.id}`,
    type && sql`e.type = ${type}`,
    authorId && sql`e.author_id = ${authorId}`,
    authorIds && sql`e.author_id = ANY (${authorIds})`,
    formId && sql`e.form_id = ${formId}`,
    from && sql`e.report_date >= ${from}`,
    to && sql`e.report_date <= ${to}`,
    unread && sql`e.read_at IS NULL`,
    q && sql`e.report_id IN (${buildMatchingIdsQuery(member, 'report', q)})`,
  ];
  return sql`
    FROM report_entries e JOIN reports r ON r.id = e.report_id
    WHERE ${join(conditions.filter(Boolean), ' AND ')}`;
}

const queryReportPage = (context, member, query) =>
  queryPage(context, {
    select: sql`
      SELECT r.id, r.author_id, r.type, r.title, r.form_id, r.version, r.external_emails,
        r.needs_answer, r.created_at, r.withdrawn_at, r.form_values AS "values",
        e.is_pinned, e.report_date, e.sequence, e.read_at, e.confirmed_at,
        substr(r.body, 1, ${MAX_TEAM_DAY_TEXT_LENGTH + 1}) AS body,
        ${buildFormExpression(raw('r.form_id'), raw('r.form_version'))} AS form,
        ARRAY(SELECT file_id FROM attachments WHERE item_id = r.id ORDER BY position)
          AS attachment_ids,
        (SELECT count(*) FROM comments WHERE scope_id = r.id) AS comment_count,
        (SELECT json_build_object('readerCount', count(*), 'readCount', count(read_at),
            'confirmedCount', count(confirmed_at))
          FROM report_entries WHERE report_id = r.id AND member_id <> author_id) AS receipts
      ${buildListSource(member, query)}`,
    sortKeys: LIST_SORT_KEYS,
    page: query,
    prepare: false,
  });

function presentSummary({ sequence, body, form, values, ...report }) {
  const fields = listFilledFields({ form, values });
  const texts = fields.filter(({ type }) => ['text', 'longText'].includes(type));
  return {
    ...report,
    excerpt: createExcerpt(body.trim() || (texts[0]?.text ?? '')),
    figures: fields
      .filter(({ type }) => type === 'number')
      .slice(0, MAX_FIGURE_COUNT)
      .map(({ key, label, text }) => ({ key, label, text })),
  };
}

function presentContent({ sequence, body, values, ...report }) {
  const isTooLong = (value) => value.length > MAX_TEAM_DAY_TEXT_LENGTH;
  const shortenValue = (value) =>
    isTooLong(value) ? `${sliceText(value, MAX_TEAM_DAY_TEXT_LENGTH)}…` : value;
  return {
    ...report,
    body: shortenValue(body),
    values: Object.fromEntries(
      Object.entries(values).map(([key, value]) => [key, shortenValue(value)]),
    ),
    isShortened: [body, ...Object.values(values)].some(isTooLong),
  };
}
