import { normalizeSearchText } from '@intray/rules/search.js';
import { createExcerpt } from '@intray/rules/text.js';

const LEADING_CONTEXT_LENGTH = 30;

/** Returns one line of `text` around the first occurrence of any of the normalized `terms`. */
export function createMatchExcerpt(text, terms) {
  const normalizedText = normalizeSearchText(text);
  const matchIndexes = terms.map((term) => normalizedText.indexOf(term));
  const firstMatchIndex = matchIndexes.find((index) => index >= 0) ?? 0;
  const start = findExcerptStart(text, firstMatchIndex);
  const fragment = text.slice(start);
  const excerpt = createExcerpt(fragment.replace(/^[\udc00-\udfff]/, ''));
  return start > 0 ? `…${excerpt}` : excerpt;
}

/** Returns the index of the first whole word in the leading context, or else of its start. */
function findExcerptStart(text, matchIndex) {
  const contextStart = matchIndex - LEADING_CONTEXT_LENGTH;
  if (contextStart <= 0) return 0;
  const whitespaceIndex = text.slice(contextStart, matchIndex).search(/\s/);
  return whitespaceIndex < 0 ? contextStart : contextStart + whitespaceIndex + 1;
}
