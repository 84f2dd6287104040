import { searchQuerySchema } from '@intray/rules/search.js';
import { searchItems } from './searchItems.js';

export const searchFeature = {
  routes: [
    {
      method: 'GET',
      url: '/search',
      summary: 'Search everything that the caller may read',
      query: searchQuerySchema,
      handle: ({ context, member, query }) => searchItems(context, member, query),
    },
  ],
};
