import { splitSearchTerms } from '@intray/rules/search.js';
import sql from 'sql-template-tag';
import { createSignature, extractQueryGrams } from './grams.js';

/** Returns an index-backed condition on `search_items i`. It may admit false positives. */
export function buildCandidateCondition(member, terms) {
  const signature = sql`${createSignature(terms.join(' '))}::varbit`;
  return sql`
    i.grams @> (SELECT ${extractQueryGrams(terms)}::integer[])
    AND i.signature & ${signature} = ${signature}
    AND i.audience && (${member.id}::uuid || ARRAY(
      SELECT scope_id FROM scope_readers WHERE member_id = ${member.id} AND is_group_scope))`;
}

/** Returns the exact condition on `search_texts t`. */
export const buildTextCondition = (terms) =>
  sql`t.normalized_text LIKE ALL (${terms.map(toLikePattern)}::text[])`;

/**
 * Returns a subquery for the ids of the items of `module` that contain every term of `query`,
 * for a list's own text filter. The list still checks access.
 */
export function buildMatchingIdsQuery(member, module, query) {
  const terms = splitSearchTerms(query);
  return sql`
    SELECT i.item_id FROM search_items i JOIN search_texts t USING (item_id)
    WHERE i.module = ${module} AND ${buildCandidateCondition(member, terms)}
      AND ${buildTextCondition(terms)}`;
}

const toLikePattern = (term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`;
