import { normalizeSearchText } from '@intray/rules/search.js';
import { createExcerpt } from '@intray/rules/text.js';

const LEADING_CONTEXT_LENGTH = 30;

/** Returns one line of `text` around the first occurrence of any of the normalized `terms`. */
export function createMatchExcerpt(text, terms) {
  const normalizedText = normalizeSearchText(text);
  const matchIndexes = terms.map((term) => normalizedText.indexOf(term));
  const firstMatchIndex = matchIndexes.find((index) => index >= 0) ?? 0;
  const start = Math.max(0, firstMatchIndex - LEADING_CONTEXT_LENGTH);
  const fragment = text.slice(start);
  const excerpt = createExcerpt(fragment.replace(/^[\udc00-\udfff]/, ''));
  return start > 0 ? `…${excerpt}` : excerpt;
}
