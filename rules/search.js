import { MAX_SEARCH_PAGE, MAX_SEARCH_QUERY_LENGTH, MIN_SEARCH_QUERY_LENGTH } from './limits.js';
import { SEARCH_MODULES } from './modules.js';
import { yup } from './schemas.js';
import { normalizeUnicode } from './text.js';

export const SEARCH_QUERY_MESSAGE = `Type at least ${MIN_SEARCH_QUERY_LENGTH} characters`;

export const normalizeSearchText = (text) =>
  normalizeUnicode(text, 'NFKC').toLowerCase().replaceAll('ς', 'σ').replaceAll('\0', '');

export const splitSearchTerms = (query) => normalizeSearchText(query).split(/\s+/).filter(Boolean);

export const isSearchableQuery = (query) =>
  splitSearchTerms(query).some((term) => [...term].length >= MIN_SEARCH_QUERY_LENGTH);

/** Tests whether `text` contains every term of `query`, for filtering lists held in memory. */
export function matchesSearchQuery(text, query) {
  const normalizedText = normalizeSearchText(text);
  return splitSearchTerms(query).every((term) => normalizedText.includes(term));
}

export const searchTextSchema = yup.string().max(MAX_SEARCH_QUERY_LENGTH).test({
  name: 'searchable',
  message: SEARCH_QUERY_MESSAGE,
  test: isSearchableQuery,
  skipAbsent: true,
});

export const searchQuerySchema = yup.object({
  q: searchTextSchema.required(SEARCH_QUERY_MESSAGE),
  page: yup.number().integer().min(1).max(MAX_SEARCH_PAGE).default(1),
  modules: yup
    .array(yup.string().required().oneOf(SEARCH_MODULES))
    .transform((value) => (typeof value === 'string' ? value.split(',').filter(Boolean) : value))
    .default(() => []),
});
