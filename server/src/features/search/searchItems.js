import { SEARCH_PAGE_SIZE } from '@intray/rules/limits.js';
import { SEARCH_MODULES } from '@intray/rules/modules.js';
import { splitSearchTerms } from '@intray/rules/search.js';
import sql from 'sql-template-tag';
import { buildReadCondition } from '../../common/access.js';
import { buildCandidatesQuery, buildTextCondition } from '../../common/search/matching.js';
import { createMatchExcerpt } from './excerpt.js';

// Normalization shifts positions, so the excerpt is cut from a wider fragment around the match.
const FRAGMENT_LEAD_LENGTH = 300;
const FRAGMENT_LENGTH = 900;

export async function searchItems(context, member, { q, page, modules }) {
  const terms = splitSearchTerms(q);
  const search = { terms, modules: modules.length > 0 ? modules : SEARCH_MODULES };
  // OFFSET 0 fixes the order of work for each candidate: first its text, then the access check.
  const rows = await context.db.queryRows(sql`
    SELECT i.module, i.created_at, match.*,
      (SELECT m.id FROM record_ids r JOIN members m ON m.id = r.creator_id
        WHERE r.id = i.item_id) AS author_id
    FROM (${buildCandidatesQuery(member, search)}) i, LATERAL (
      SELECT i.scope_id, t.item_id, t.source_id, t.link, t.title,
        substr(t.text, strpos(t.normalized_text, ${terms[0]}) - length(t.title) - ${FRAGMENT_LEAD_LENGTH},
          ${FRAGMENT_LENGTH}) AS fragment
      FROM search_texts t WHERE t.item_id = i.item_id AND ${buildTextCondition(terms)} OFFSET 0
    ) match
    WHERE (SELECT ${buildReadCondition(member, sql`match.scope_id`)})
    OFFSET (SELECT ${(page - 1) * SEARCH_PAGE_SIZE}::integer) LIMIT (SELECT ${SEARCH_PAGE_SIZE + 1}::integer)`);

  return {
    items: rows.slice(0, SEARCH_PAGE_SIZE).map((row) => presentResult(row, terms)),
    hasMore: rows.length > SEARCH_PAGE_SIZE,
  };
}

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
