import { SEARCH_PAGE_SIZE } from '@intray/rules/limits.js';
import { SEARCH_MODULES } from '@intray/rules/modules.js';
import { splitSearchTerms } from '@intray/rules/search.js';
import sql, { join } from 'sql-template-tag';
import { buildReadCondition } from '../../common/access.js';
import { getMonthNumber } from '../../common/search/indexing.js';
import { buildCandidateCondition, buildTextCondition } from '../../common/search/matching.js';
import { createMatchExcerpt } from './excerpt.js';

// A common word fills its page from the first window, so older matches are never read.
const WINDOW_MONTH_COUNTS = [3, 6, 18, 54];
// Normalization shifts positions, so the excerpt is cut from a wider fragment around the match.
const FRAGMENT_LEAD_LENGTH = 300;
const FRAGMENT_LENGTH = 900;

export async function searchItems(context, member, { q, page, modules }) {
  const terms = splitSearchTerms(q);
  const search = { member, terms, modules: modules.length > 0 ? modules : SEARCH_MODULES };
  const windowQueries = listMonthWindows(context.clock.now()).map((window) =>
    buildWindowQuery(search, window),
  );
  // UNION ALL runs its parts in order and stops at the limit. Values wrapped in (SELECT …) are
  // hidden from the planner, so it reuses one plan: planning would take longer than the search.
  const rows = await context.db.queryRows(sql`
    ${join(windowQueries, ' UNION ALL ')}
    OFFSET (SELECT ${(page - 1) * SEARCH_PAGE_SIZE}::integer) LIMIT (SELECT ${SEARCH_PAGE_SIZE + 1}::integer)`);

  return {
    items: rows.slice(0, SEARCH_PAGE_SIZE).map((row) => presentResult(row, terms)),
    hasMore: rows.length > SEARCH_PAGE_SIZE,
  };
}

/** Returns conditions that split all time into consecutive windows, newest first. */
function listMonthWindows(now) {
  // Next month is included, because another process's clock may be slightly ahead.
  let newestMonth = getMonthNumber(now) + 1;
  const windows = WINDOW_MONTH_COUNTS.map((monthCount) => {
    const months = Array.from({ length: monthCount }, (_, offset) => newestMonth - offset);
    newestMonth -= monthCount;
    return sql`i.month_numbers && (SELECT ${months}::integer[])`;
  });
  return [...windows, sql`i.month_numbers[1] <= ${newestMonth}`];
}

// OFFSET 0 fixes the order of work: sort the narrow candidate rows, then check one text at a time.
const buildWindowQuery = ({ member, terms, modules }, windowCondition) => sql`
  SELECT candidate.module, candidate.created_at, match.*,
    (SELECT m.id FROM record_ids r JOIN members m ON m.id = r.creator_id
      WHERE r.id = candidate.item_id) AS author_id
  FROM (
    SELECT i.item_id, i.scope_id, i.module, i.created_at FROM search_items i
    WHERE ${buildCandidateCondition(member, terms)} AND ${windowCondition}
      AND i.module = ANY (${modules})
    ORDER BY i.created_at DESC, i.item_id DESC OFFSET 0
  ) candidate, LATERAL (
    SELECT t.item_id, t.source_id, t.link, t.title,
      substr(t.text, strpos(t.normalized_text, ${terms[0]}) - length(t.title) - ${FRAGMENT_LEAD_LENGTH},
        ${FRAGMENT_LENGTH}) AS fragment
    FROM search_texts t
    WHERE t.item_id = candidate.item_id AND ${buildTextCondition(terms)}
      AND ${buildReadCondition(member, sql`candidate.scope_id`)}
    OFFSET 0
  ) match`;

const presentResult = (row, terms) => ({
  id: row.itemId,
  module: row.module,
  sourceId: row.sourceId,
  link: row.link,
  authorId: row.authorId,
  title: row.title,
  excerpt: createMatchExcerpt(row.fragment, terms),
  createdAt: row.createdAt,
});
