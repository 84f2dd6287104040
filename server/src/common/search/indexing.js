import { normalizeSearchText } from '@intray/rules/search.js';
import sql from 'sql-template-tag';
import { GROUP_SCOPE_KINDS } from '../access.js';
import { createSignature, extractTextGrams } from './grams.js';

/**
 * Adds an item to the search index or replaces it. The readers of `scopeId` find it.
 * `texts` lists what is searchable besides `title`, with the body first; blanks are skipped.
 * `link` is what a tap opens, by default the item itself.
 */
export async function indexItem(tx, item) {
  const { module, itemId, scopeId = itemId, sourceId = itemId, title, texts, createdAt } = item;
  const link = item.link ?? { type: module, id: sourceId };
  const text = texts.filter(Boolean).join('\n');
  const normalizedText = normalizeSearchText(`${title}\n${text}`);
  const year = createdAt.getUTCFullYear();
  await tx.db.execute(sql`
    WITH item AS (
      INSERT INTO search_items (item_id, scope_id, module, created_at, year, audience, signature, keys)
      SELECT ${itemId}, r.id, ${module}, ${createdAt}, ${year},
        CASE WHEN r.kind = ANY (${GROUP_SCOPE_KINDS}) THEN ARRAY[r.id]
          ELSE ARRAY(SELECT member_id FROM scope_readers WHERE scope_id = r.id) END,
        ${createSignature(normalizedText)}, ${buildKeysExpression(year, extractTextGrams(normalizedText))}
      FROM record_ids r WHERE r.id = ${scopeId}
      ON CONFLICT (item_id) DO UPDATE SET created_at = excluded.created_at,
        year = excluded.year, audience = excluded.audience,
        signature = excluded.signature, keys = excluded.keys
    )
    INSERT INTO search_texts (item_id, source_id, link, title, text, normalized_text)
    VALUES (${itemId}, ${sourceId}, ${JSON.stringify(link)}, ${title}, ${text}, ${normalizedText})
    ON CONFLICT (item_id) DO UPDATE SET link = excluded.link, title = excluded.title,
      text = excluded.text, normalized_text = excluded.normalized_text`);
}

// A key is the low 8 bits of the year and 24 bits of a gram's hash. Each year thus has its own part
// of the index, and a search reads only as many years as it needs to fill a page.
export const buildKeysExpression = (year, grams) => sql`
  ARRAY(SELECT (${year}::integer << 24) | (gram & 16777215) FROM unnest(${grams}::integer[]) AS gram)`;

export const removeIndexedItem = (tx, itemId) =>
  tx.db.execute(sql`DELETE FROM search_items WHERE item_id = ${itemId}`);
