import { searchApi } from '../api/search';
import { createListStore } from './createListStore';

export const searchResultStore = createListStore({
  name: 'search',
  // Search pages by number, so the next page number serves as the cursor.
  async fetchPage({ cursor: page = 1, ...params }) {
    const { items, hasMore } = await searchApi.searchItems({ ...params, page });
    return { items, nextCursor: hasMore ? page + 1 : null };
  },
});
