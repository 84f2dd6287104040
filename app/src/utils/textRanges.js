/**
 * Splits `text` into `{start, text, range}` segments at `ranges` (`{start, end}`). Segments between
 * ranges have no `range`. Of two overlapping ranges, the earlier one wins.
 */
export function splitByRanges(text, ranges) {
  const segments = [];
  let position = 0;
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    if (range.start < position) continue;
    segments.push({ start: position, text: text.slice(position, range.start) });
    segments.push({ start: range.start, text: text.slice(range.start, range.end), range });
    position = range.end;
  }
  segments.push({ start: position, text: text.slice(position) });
  return segments.filter((segment) => segment.text !== '');
}
