import { DEFAULT_PAGE_SIZE } from '@intray/rules/limits.js';
import { assertOnline } from './connectionStore';
import { createCachedStore } from './createCachedStore';

const MAX_CACHED_ITEM_COUNT = 2 * DEFAULT_PAGE_SIZE;

/**
 * Creates a cached store of paged lists, read through `usePagedList`. An entry's data is
 * `{items, nextCursor}`. `fetchPage(params)` also gets `cursor` for pages after the first.
 * Lists filtered by a search text, `params.q`, are not kept for offline use.
 */
export function createListStore({ name, fetchPage, refreshOn, getItemKey = (item) => item.id }) {
  const store = createCachedStore({
    name,
    refreshOn,
    load: async (params, getList) => mergeFirstPage(await fetchPage(params ?? {}), getList()),
    toCachedValue: (list, params) => (params?.q ? undefined : truncateList(list)),
  });

  // Keeps the later pages that the member has scrolled to, if the new page overlaps them.
  function mergeFirstPage(page, list) {
    if (!list || list.isTruncated || !page.nextCursor || page.items.length === 0) return page;
    const lastKey = getItemKey(page.items[page.items.length - 1]);
    const joinIndex = list.items.findIndex((item) => getItemKey(item) === lastKey);
    if (joinIndex < 0 || joinIndex === list.items.length - 1) return page;
    return appendPage(page, { ...list, items: list.items.slice(joinIndex + 1) });
  }

  function appendPage(list, page) {
    const knownKeys = new Set(list.items.map(getItemKey));
    const newItems = page.items.filter((item) => !knownKeys.has(getItemKey(item)));
    return { ...list, items: [...list.items, ...newItems], nextCursor: page.nextCursor };
  }

  async function loadNextPage(params) {
    const cursor = store.getData(params)?.nextCursor;
    if (!cursor) return;
    assertOnline();
    const page = await fetchPage({ ...params, cursor });
    const list = store.getData(params);
    if (list?.nextCursor === cursor) store.setData(params, appendPage(list, page));
  }

  /** Replaces the items of every loaded list with `update(items, params)`. */
  const updateItems = (update) =>
    store.updateAllData((list, params) => {
      const items = update(list.items, params);
      return items === list.items ? list : { ...list, items };
    });

  return { ...store, getItemKey, loadNextPage, updateItems };
}

function truncateList(list) {
  if (list.items.length <= MAX_CACHED_ITEM_COUNT) return list;
  const items = list.items.slice(0, MAX_CACHED_ITEM_COUNT);
  return { ...list, items, nextCursor: null, isTruncated: true };
}
