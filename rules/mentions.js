// Hangul particles and honorifics attach directly to a name, so only ASCII ends a match early.
const isAsciiWordCharacter = (character = '') => /\w/.test(character);

/** Returns `{start, end, members}` for each "@Name" in `text`; the longest matching name wins. */
export function findMentions(text, candidates) {
  if (!text.includes('@')) return [];
  const membersByName = new Map();
  for (const member of candidates) {
    const name = member.name.toLowerCase();
    membersByName.set(name, [...(membersByName.get(name) ?? []), member]);
  }
  const nameLengths = [...new Set(candidates.map(({ name }) => name.length))].sort((a, b) => b - a);

  const mentions = [];
  for (const { index: start } of text.matchAll(/@/g)) {
    if (isAsciiWordCharacter(text[start - 1])) continue;
    for (const length of nameLengths) {
      const end = start + 1 + length;
      const members = membersByName.get(text.slice(start + 1, end).toLowerCase());
      if (members && end <= text.length && !isAsciiWordCharacter(text[end])) {
        mentions.push({ start, end, members });
        break;
      }
    }
  }
  return mentions;
}

/**
 * Returns the ids of the `candidates` who are in `selectedIds` or named in `text`.
 * Where candidates share a name, a selected one excludes the others.
 */
export function resolveMentionIds(text, selectedIds, candidates) {
  const isSelected = (member) => selectedIds.includes(member.id);
  const namedMembers = findMentions(text, candidates)
    .filter(({ members }) => !members.some(isSelected))
    .flatMap(({ members }) => members);
  return [...new Set([...candidates.filter(isSelected), ...namedMembers].map(({ id }) => id))];
}
