import { directoryStore } from '../store/directoryStore';

const getItemKey = (item) => item.id;

/** Like `useCachedData`, without a fetch on focus: the session already watches the directory. */
export function useDirectorySource() {
  const entry = directoryStore.useEntries((entries) => entries[directoryStore.toKey()]);
  return { data: entry?.data, error: entry?.error, refresh: () => directoryStore.refresh() };
}

/** Presents `items` of the directory to a `PagedList`, which scrolls to the top when `key` changes. */
export const useDirectoryList = (items, key) => ({
  ...useDirectorySource(),
  items,
  key,
  getItemKey,
});
