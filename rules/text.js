import { MAX_COMBINING_MARK_COUNT } from './limits.js';

// The two half-width voicing signs are letters that decompose into marks.
const MARK_RUN_PATTERN = /[\p{M}\uff9e\uff9f]+/gu;

/**
 * `text.normalize(form)` for text of any length. That sorts each run of combining marks in
 * quadratic time, so a run is first cut to the length that Unicode's stream-safe format allows.
 */
export const normalizeUnicode = (text, form) =>
  text
    .replace(MARK_RUN_PATTERN, (marks) => sliceText(marks, MAX_COMBINING_MARK_COUNT))
    .normalize(form);

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export const sliceText = (text, maxLength) =>
  text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');

/** Returns the start of `text` on one line, with an ellipsis if it was cut. */
export function createExcerpt(text, maxLength = 140) {
  const singleLine = text.replace(/\s+/g, ' ').trim();
  return singleLine.length <= maxLength ? singleLine : `${sliceText(singleLine, maxLength - 1)}…`;
}

/** Returns "1 file" or "3 files". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;

/** Returns "Label: value" for each `[label, value]` of `entries` whose value is not blank. */
export const formatLabeledLines = (entries) =>
  entries.filter(([, value]) => value).map(([label, value]) => `${label}: ${value}`);
