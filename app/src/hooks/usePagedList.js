import { useState } from 'react';
import { useCachedData } from './useCachedData';

const NO_ITEMS = [];

/** Reads the list for `params` from a list store. Pass the result to `PagedList`. */
export function usePagedList(store, params) {
  const { data, error, refresh } = useCachedData(store, params);
  const [nextPageStatus, setNextPageStatus] = useState('idle');
  const hasNextPage = Boolean(data?.nextCursor);

  async function loadNextPage() {
    if (!hasNextPage || nextPageStatus === 'loading') return;
    setNextPageStatus('loading');
    try {
      await store.loadNextPage(params);
      setNextPageStatus('idle');
    } catch {
      setNextPageStatus('failed');
    }
  }

  return {
    key: store.toKey(params),
    data,
    items: data?.items ?? NO_ITEMS,
    getItemKey: store.getItemKey,
    error,
    refresh,
    hasNextPage,
    nextPageStatus,
    loadNextPage,
  };
}
