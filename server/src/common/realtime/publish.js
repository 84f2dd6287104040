// Keeps one event below the NOTIFY payload limit.
const MAX_MEMBER_IDS_PER_EVENT = 150;

// Events leave when `tx` commits. `data` holds ids only; a feature's `eventLoaders[type]` can
// expand it into the frame's data in the process that holds the socket.

export function publishToMembers(tx, memberIds, type, data = {}) {
  const uniqueIds = [...new Set(memberIds)];
  for (let start = 0; start < uniqueIds.length; start += MAX_MEMBER_IDS_PER_EVENT) {
    const batch = uniqueIds.slice(start, start + MAX_MEMBER_IDS_PER_EVENT);
    tx.pendingEvents.push({ type, data, memberIds: batch });
  }
}

/** Publishes to one socket of `memberId`, and not to their other devices. */
export function publishToConnection(tx, { memberId, connectionId }, type, data = {}) {
  tx.pendingEvents.push({ type, data, memberIds: [memberId], connectionId });
}

/** Publishes to whoever may read `scopeId` when the event is delivered. */
export function publishToReaders(tx, scopeId, type, data = {}) {
  tx.pendingEvents.push({ type, data, scopeId });
}

export function publishToCompany(tx, companyId, type, data = {}) {
  tx.pendingEvents.push({ type, data, companyId });
}
