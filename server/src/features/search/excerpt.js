import { normalizeSearchText } from '@intray/rules/search.js';
import { createExcerpt } from '@intray/rules/text.js';

const LEADING_CONTEXT_LENGTH = 30;
const SCANNED_LENGTH = 600;

/** Returns one line of `text` around the first occurrence of any of the normalized `terms`. */
export function createMatchExcerpt(text, terms) {
  const displayText = text.normalize('NFKC');
  const normalizedText = normalizeSearchText(displayText);
  const matchIndexes = terms.map((term) => normalizedText.indexOf(term));
  const firstMatchIndex = matchIndexes.find((index) => index >= 0) ?? 0;
  const start = Math.max(0, firstMatchIndex - LEADING_CONTEXT_LENGTH);
  const fragment = displayText.slice(start, start + SCANNED_LENGTH);
  const excerpt = createExcerpt(fragment.replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, ''));
  return start > 0 ? `…${excerpt}` : excerpt;
}
