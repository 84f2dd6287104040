// A history is `{key, messages, lastSequence}`. Its messages have consecutive sequence numbers,
// oldest first. `lastSequence` is the highest that the room is known to have. `key` stays the same
// while a history is extended, and differs in one that replaces it.

export const toHistory = ({ items, lastSequence }) => ({
  key: items[0]?.id,
  messages: [...items].reverse(),
  lastSequence,
});

export const getOldestSequence = ({ messages }) => messages[0]?.sequence ?? 1;

export const getNewestSequence = ({ messages }) => messages[messages.length - 1]?.sequence ?? 0;

export const hasOlderMessages = (history) => getOldestSequence(history) > 1;

export const hasNewerMessages = (history) => getNewestSequence(history) < history.lastSequence;

export const areContiguous = (first, second) =>
  getOldestSequence(first) <= getNewestSequence(second) + 1 &&
  getOldestSequence(second) <= getNewestSequence(first) + 1;

/** Adds the messages of `addition` unless that would leave a gap, and raises `lastSequence`. */
export function extendHistory(history, addition) {
  const candidates = areContiguous(history, addition) ? addition.messages : [];
  return {
    key: history.key,
    messages: [
      ...candidates.filter(({ sequence }) => sequence < getOldestSequence(history)),
      ...history.messages,
      ...candidates.filter(({ sequence }) => sequence > getNewestSequence(history)),
    ],
    lastSequence: Math.max(history.lastSequence, addition.lastSequence),
  };
}
