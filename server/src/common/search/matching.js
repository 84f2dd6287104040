import { splitSearchTerms } from '@intray/rules/search.js';
import sql, { empty } from 'sql-template-tag';
import { GROUP_SCOPE_KINDS_BY_MODULE } from '../access.js';
import { createSignature, extractQueryGrams } from './grams.js';
import { buildKeysExpression } from './indexing.js';

export const CANDIDATE_SORT_KEYS = { 'i.created_at': 'instant', 'i.item_id': 'id' };

/**
 * Returns a subquery for the `search_items i` that may contain `terms` and that meet `condition`,
 * newest first. It reads a year at a time, so a caller with a LIMIT and no ORDER BY stops it early.
 * Values wrapped in (SELECT …) are hidden from the planner, which then reuses one plan.
 */
export function buildCandidatesQuery(member, { terms, modules, condition = empty }) {
  const signature = sql`${createSignature(terms.join(' '))}::varbit`;
  return sql`
    SELECT candidate.*
    FROM generate_series((SELECT max(year) FROM search_items), (SELECT min(year) FROM search_items), -1)
      AS searched_year, LATERAL (
      SELECT i.item_id, i.scope_id, i.module, i.created_at FROM search_items i
      WHERE i.keys @> ${buildKeysExpression(sql`searched_year`, extractQueryGrams(terms))}
        AND i.audience && (SELECT ${buildAudience(member, modules)})
        AND i.signature & ${signature} = ${signature} AND i.module = ANY (${modules}) ${condition}
      ORDER BY i.created_at DESC, i.item_id DESC
    ) candidate`;
}

function buildAudience(member, modules) {
  const ownAudience = sql`ARRAY[${member.id}::uuid]`;
  if (!modules.some((module) => module in GROUP_SCOPE_KINDS_BY_MODULE)) return ownAudience;
  return sql`${ownAudience} || ARRAY(
    SELECT scope_id FROM scope_readers WHERE member_id = ${member.id} AND is_group_scope)`;
}

/** Returns the exact condition on `search_texts t`. */
export const buildTextCondition = (terms) =>
  sql`t.normalized_text LIKE ALL (${terms.map(toLikePattern)}::text[])`;

/**
 * Returns a subquery for the ids of the items of `module` that contain every term of `query`,
 * for a list with an order of its own. The list still checks access.
 */
export function buildMatchingIdsQuery(member, module, query) {
  const terms = splitSearchTerms(query);
  return sql`
    SELECT i.item_id FROM (${buildCandidatesQuery(member, { terms, modules: [module] })}) i
    JOIN search_texts t USING (item_id) WHERE ${buildTextCondition(terms)}`;
}

const toLikePattern = (term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`;
