import { getPeriodPresets } from '@intray/rules/reports/periods.js';
import { isSearchableQuery } from '@intray/rules/search.js';
import { useState } from 'react';
import { useCompanyDate } from '../useCompanyDate';
import { useDebouncedValue } from '../useDebouncedValue';

// `from` and `to` apply only while `presetName` is null.
const NO_FILTERS = {
  presetName: 'anyDate',
  from: null,
  to: null,
  authorId: null,
  formId: null,
  unread: false,
  text: '',
};

/** Holds the tab, box and filters of the report list. `query` is what GET /reports takes. */
export function useReportFilter() {
  const { today } = useCompanyDate();
  const [values, setValues] = useState({ type: 'daily', box: 'all', ...NO_FILTERS });
  const searchText = useDebouncedValue(values.text.trim());
  const changeValues = (changes) => setValues((current) => ({ ...current, ...changes }));

  const { type, box, authorId, formId, unread, presetName } = values;
  const { from, to } = getPeriodPresets(today)[presetName] ?? values;
  const q = isSearchableQuery(searchText) ? searchText : null;
  const filters = omitEmptyValues({ authorId, formId, unread, from, to, q });

  return {
    today,
    values,
    query: { ...omitEmptyValues({ type, box }), ...filters },
    hasFilters: Object.keys(filters).length > 0,
    changeValues,
    clearFilters: () => changeValues(NO_FILTERS),
  };
}

const omitEmptyValues = (object) =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => value));
