import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Reads the entry for `params` from a cached store, and keeps it fresh while the screen is focused.
 * `data` and `error` are both undefined during the first load.
 */
export function useCachedData(store, params) {
  const key = store.toKey(params);
  const entry = store.useEntries((entries) => entries[key]);
  useFocusEffect(useCallback(() => store.watchKey(key), [store, key]));
  return { data: entry?.data, error: entry?.error, refresh: () => store.refresh(params) };
}
