import { SEARCH_PAGE_SIZE } from '@intray/rules/limits.js';
import { SEARCH_MODULES } from '@intray/rules/modules.js';
import { splitSearchTerms } from '@intray/rules/search.js';
import sql from 'sql-template-tag';
import { buildReadCondition } from '../../common/access.js';
import { buildCandidateCondition, buildTextCondition } from '../../common/search/matching.js';
import { createMatchExcerpt } from './excerpt.js';

export async function searchItems(context, member, { q, page, modules }) {
  const terms = splitSearchTerms(q);
  // OFFSET 0 makes PostgreSQL sort the candidates first and check only as many as the page needs.
  const rows = await context.db.queryRows(sql`
    SELECT candidate.module, candidate.created_at, t.item_id, t.source_id, t.link, t.title, t.text
    FROM (
      SELECT i.item_id, i.scope_id, i.module, i.created_at FROM search_items i
      WHERE ${buildCandidateCondition(member, terms)}
        AND i.module = ANY (${modules.length > 0 ? modules : SEARCH_MODULES})
      ORDER BY i.created_at DESC, i.item_id DESC OFFSET 0
    ) candidate
    JOIN search_texts t USING (item_id)
    WHERE ${buildTextCondition(terms)} AND ${buildReadCondition(member, sql`candidate.scope_id`)}
    ORDER BY candidate.created_at DESC, candidate.item_id DESC
    OFFSET ${(page - 1) * SEARCH_PAGE_SIZE} LIMIT ${SEARCH_PAGE_SIZE + 1}`);

  return {
    items: rows.slice(0, SEARCH_PAGE_SIZE).map((row) => presentResult(row, terms)),
    hasMore: rows.length > SEARCH_PAGE_SIZE,
  };
}

const presentResult = ({ itemId, module, sourceId, link, title, text, createdAt }, terms) => ({
  id: itemId,
  module,
  sourceId,
  link,
  title,
  excerpt: createMatchExcerpt(text, terms),
  createdAt,
});
