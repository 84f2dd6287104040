import { isUtf8 } from 'node:buffer';
import { MAX_IMPORT_ROW_COUNT, MAX_IMPORT_TITLE_ROW_COUNT } from '@intray/rules/org/limits.js';
import { CsvError, parse } from 'csv-parse/sync';
import { createFileError, createTooManyRowsError } from './fileErrors.js';
import { findHeaderIndex } from './header.js';
import { createRow, isBlankRow } from './rows.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LEADING_ROW_COUNT = MAX_IMPORT_TITLE_ROW_COUNT + 1;
const PARSE_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  trim: true,
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
};

/** Returns the rows of a CSV file that are not blank. */
export function readCsvRows(bytes) {
  // UTF-16 text without a byte-order mark is valid UTF-8 with NUL bytes.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw createFileError(
      'This file is not UTF-8 text. In your spreadsheet choose Save As, then “CSV UTF-8” or .xlsx.',
    );
  }
  const text = new TextDecoder().decode(bytes);
  const delimiter = findDelimiter(text);
  return delimiter ? parseRows(text, delimiter) : [];
}

// The delimiter is the one that splits the header into known column names.
function findDelimiter(text) {
  const lines = text.split(/[\r\n]+/, MAX_LEADING_ROW_COUNT);
  return DELIMITERS.find((delimiter) => {
    const rows = lines.map((line, index) => createRow(index + 1, line.split(delimiter)));
    return findHeaderIndex(rows) >= 0;
  });
}

function parseRows(text, delimiter) {
  const rows = [];
  function collectRow(values, { records, empty_lines: emptyLineCount }) {
    const row = createRow(records + emptyLineCount, values);
    if (!isBlankRow(row)) rows.push(row);
    if (rows.length > MAX_LEADING_ROW_COUNT + MAX_IMPORT_ROW_COUNT) throw createTooManyRowsError();
  }

  try {
    parse(text, { ...PARSE_OPTIONS, delimiter, on_record: collectRow });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = error.records + error.empty_lines + 1;
    throw createFileError(
      `Row ${rowNumber} has a quotation mark (") that is misplaced or never closed`,
    );
  }
  return rows;
}
