import { isDeepStrictEqual } from 'node:util';

const listFormatter = new Intl.ListFormat('en-GB');

/** Names the fields of `labelsByField` that differ, as "name and title", or returns ''. */
export const describeChangedFields = (labelsByField, before, after) =>
  listFormatter.format(
    Object.entries(labelsByField)
      .filter(([field]) => !isDeepStrictEqual(before[field], after[field]))
      .map(([, label]) => label),
  );
