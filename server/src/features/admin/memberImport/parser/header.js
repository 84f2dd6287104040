import { IMPORT_COLUMNS } from '@intray/rules/org/importColumns.js';
import { MAX_IMPORT_TITLE_ROW_COUNT } from '@intray/rules/org/limits.js';
import { createExcerpt } from '@intray/rules/text.js';
import { toLabelKey } from './rows.js';

const MIN_KNOWN_COLUMN_COUNT = 2;

/** Returns the index of the first of `rows` that names the most columns, or -1 if none is a header. */
export function findHeaderIndex(rows) {
  const columnCounts = rows
    .slice(0, MAX_IMPORT_TITLE_ROW_COUNT + 1)
    .map((row) => matchColumns(row).length);
  return columnCounts.indexOf(Math.max(MIN_KNOWN_COLUMN_COUNT, ...columnCounts));
}

/** Returns the known `columns` with their `index`, the titles of `ignoredColumns`, and `errors`. */
export function parseHeader(row) {
  const columns = matchColumns(row);
  const errors = [];
  for (const { field, label, isRequired } of IMPORT_COLUMNS) {
    const column = columns.find((candidate) => candidate.field === field);
    const addError = (message) => errors.push({ row: row.number, field, message });
    if (isRequired && !column) addError(`Add a column named “${label}”`);
    if (column?.isRepeated) addError('Two columns have this name. Keep one.');
  }
  const ignoredColumns = row.cells
    .filter((title, index) => title && !columns.some((column) => column.index === index))
    .map((title) => createExcerpt(title));
  return { columns, ignoredColumns, errors };
}

// A column's label takes precedence over its aliases, as in a file with both "ID" and "User ID".
function matchColumns({ cells }) {
  const cellKeys = cells.map(toLabelKey);
  return IMPORT_COLUMNS.flatMap(({ field, label, aliases }) => {
    const key = [label, ...aliases].map(toLabelKey).find((title) => cellKeys.includes(title));
    const index = cellKeys.indexOf(key);
    return key ? [{ field, index, isRepeated: cellKeys.lastIndexOf(key) !== index }] : [];
  });
}
