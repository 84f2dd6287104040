import { randomUUID } from 'expo-crypto';
import { addSessionListener } from './sessionEvents';

// Android's AsyncStorage holds 6 MB, and base64 adds a third. The rest is left for drafts.
const MAX_CACHE_BYTES = 2_000_000;
const MAX_ENTRY_BYTES = 1_200_000;
const MAX_ENTRY_COUNT = 300;
const KEY_PREFIX = 'cache/';
const INDEX_KEY = `${KEY_PREFIX}index`;

let storage = null;
// `{cacheKey, storageKey, sizeBytes}`, least recently used first. Storage keys are random because
// they are not encrypted.
let index = [];

addSessionListener({
  async onStart(memberStorage) {
    storage = memberStorage;
    index = (await storage.readValue(INDEX_KEY)) ?? [];
  },
  async onEnd() {
    const endedStorage = storage;
    storage = null;
    index = [];
    await endedStorage.deleteValues(await endedStorage.listKeys(KEY_PREFIX));
  },
});

export async function readCachedValue(cacheKey) {
  const entry = markCachedValueUsed(cacheKey);
  return entry && storage.readValue(entry.storageKey);
}

/** Moves `cacheKey` to the end of the eviction order. Returns its entry if it is cached. */
export function markCachedValueUsed(cacheKey) {
  const entry = removeIndexEntry(cacheKey);
  if (entry) index.push(entry);
  return entry;
}

export function writeCachedValue(cacheKey, value) {
  const sizeBytes = new TextEncoder().encode(JSON.stringify(value)).length;
  if (sizeBytes > MAX_ENTRY_BYTES) return deleteCachedValue(cacheKey);
  const storageKey = removeIndexEntry(cacheKey)?.storageKey ?? KEY_PREFIX + randomUUID();
  index.push({ cacheKey, storageKey, sizeBytes });

  const evictedKeys = [];
  while (index.length > MAX_ENTRY_COUNT || getTotalBytes() > MAX_CACHE_BYTES) {
    evictedKeys.push(index.shift().storageKey);
  }
  return saveChanges(evictedKeys, () => storage.writeValue(storageKey, value));
}

export function deleteCachedValue(cacheKey) {
  const entry = removeIndexEntry(cacheKey);
  return entry && saveChanges([entry.storageKey]);
}

// A failed write only makes the app less useful offline, so it is not reported.
const saveChanges = (deletedKeys, writeEntry) =>
  storage &&
  Promise.allSettled([
    storage.deleteValues(deletedKeys),
    storage.writeValue(INDEX_KEY, [...index]),
    writeEntry?.(),
  ]);

function removeIndexEntry(cacheKey) {
  const entryIndex = index.findIndex((entry) => entry.cacheKey === cacheKey);
  return entryIndex >= 0 ? index.splice(entryIndex, 1)[0] : undefined;
}

const getTotalBytes = () => index.reduce((total, entry) => total + entry.sizeBytes, 0);
