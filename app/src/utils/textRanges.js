/**
 * Splits `text` into `{start, text, range}` segments at `ranges` (`{start, end}`). Segments between
 * ranges have no `range`. Of two overlapping ranges, the earlier one wins.
 */
export function splitByRanges(text, ranges) {
  const segments = [];
  let offset = 0;
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    if (range.start < offset) continue;
    segments.push({ start: offset, text: text.slice(offset, range.start) });
    segments.push({ start: range.start, text: text.slice(range.start, range.end), range });
    offset = range.end;
  }
  segments.push({ start: offset, text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
