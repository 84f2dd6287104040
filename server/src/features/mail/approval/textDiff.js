import { diffWordsWithSpace } from 'diff';

// A diff takes quadratic time when little is shared, and it runs on the main thread.
const MAX_EDIT_LENGTH = 500;

/** Returns `{type, text}` parts, where `type` is 'same', 'removed' or 'added'. */
export function diffTexts(before, after) {
  const parts = diffWordsWithSpace(before, after, { maxEditLength: MAX_EDIT_LENGTH }) ?? [
    { removed: true, value: before },
    { added: true, value: after },
  ];
  return parts.map((part) => ({ type: getPartType(part), text: part.value }));
}

function getPartType({ added, removed }) {
  if (added) return 'added';
  return removed ? 'removed' : 'same';
}
