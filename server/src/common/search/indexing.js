import { normalizeSearchText } from '@intray/rules/search.js';
import sql from 'sql-template-tag';
import { GROUP_SCOPE_KINDS } from '../access.js';
import { createSignature, extractTextGrams } from './grams.js';

export const getMonthNumber = (instant) => instant.getUTCFullYear() * 12 + instant.getUTCMonth();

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
  await tx.db.execute(sql`
    WITH item AS (
      INSERT INTO search_items (item_id, scope_id, module, created_at, month_numbers, audience,
        signature, grams)
      SELECT ${itemId}, r.id, ${module}, ${createdAt}, ${[getMonthNumber(createdAt)]},
        CASE WHEN r.kind = ANY (${GROUP_SCOPE_KINDS}) THEN ARRAY[r.id]
          ELSE ARRAY(SELECT member_id FROM scope_readers WHERE scope_id = r.id) END,
        ${createSignature(normalizedText)}, ${extractTextGrams(normalizedText)}
      FROM record_ids r WHERE r.id = ${scopeId}
      ON CONFLICT (item_id) DO UPDATE SET created_at = excluded.created_at,
        month_numbers = excluded.month_numbers, audience = excluded.audience,
        signature = excluded.signature, grams = excluded.grams
    )
    INSERT INTO search_texts (item_id, source_id, link, title, text, normalized_text)
    VALUES (${itemId}, ${sourceId}, ${JSON.stringify(link)}, ${title}, ${text}, ${normalizedText})
    ON CONFLICT (item_id) DO UPDATE SET link = excluded.link, title = excluded.title,
      text = excluded.text, normalized_text = excluded.normalized_text`);
}

export const removeIndexedItem = (tx, itemId) =>
  tx.db.execute(sql`DELETE FROM search_items WHERE item_id = ${itemId}`);
