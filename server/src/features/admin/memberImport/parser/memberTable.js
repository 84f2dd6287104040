import { MAX_NAME_LENGTH } from '@intray/rules/limits.js';
import { MAX_IMPORT_ROW_COUNT, MAX_UNIT_DEPTH } from '@intray/rules/org/limits.js';
import { memberFieldsSchema } from '@intray/rules/org/schemas.js';
import { splitUnitPath, UNIT_DEPTH_MESSAGE } from '@intray/rules/org/unitTree.js';
import { ApiError } from '../../../../lib/errors.js';
import { validateInput } from '../../../../lib/validation.js';
import { createFileError, createTooManyRowsError } from './fileErrors.js';
import { findHeaderIndex, parseHeader } from './header.js';
import { toLabelKey } from './rows.js';

// In these, a full-width letter or digit means its ASCII form.
const IDENTIFIER_FIELDS = ['userId', 'email', 'recoveryEmail', 'phone'];
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
// Exports protect leading zeros by writing ="00042".
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;

/**
 * Returns `{records, errors, ignoredColumns}`. A record is `{row, fields, unitPath}` for a valid
 * row, without its blank fields. An error is `{row, field, message}`.
 */
export function parseMemberTable(rows) {
  const headerIndex = findHeaderIndex(rows);
  if (headerIndex < 0) {
    throw createFileError('The file needs a header row with the columns User ID, Name and Email');
  }
  const headerRow = rows[headerIndex];
  const headerText = headerRow.cells.join();
  const dataRows = rows.slice(headerIndex + 1).filter(({ cells }) => cells.join() !== headerText);
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) throw createTooManyRowsError();
  if (dataRows.length === 0) throw createFileError('The file has no members below its header');

  const { columns, ignoredColumns, errors } = parseHeader(headerRow);
  if (errors.length > 0) return { records: [], errors, ignoredColumns };
  const results = dataRows.map((row) => parseRow(row, columns, headerRow.cells.length));
  return {
    records: results.flatMap((result) => result.record ?? []),
    errors: results.flatMap((result) => result.errors ?? []),
    ignoredColumns,
  };
}

function parseRow(row, columns, columnCount) {
  if (row.cells.slice(columnCount).some(Boolean)) {
    const message =
      'This row has more cells than the header. Put quotation marks around text that has a comma.';
    return { errors: [{ row: row.number, message }] };
  }
  const { unit = '', ...values } = readValues(row, columns);
  const unitPath = splitUnitPath(unit);
  const { fields, fieldErrors } = validateFields(values);
  const messagesByField = {
    ...fieldErrors,
    ...findUnitErrors(unitPath),
    ...findNumberErrors(row, columns),
  };

  const errors = Object.entries(messagesByField).map(([field, message]) => ({
    row: row.number,
    field,
    message,
  }));
  return errors.length > 0 ? { errors } : { record: { row: row.number, fields, unitPath } };
}

function readValues({ cells }, columns) {
  const values = {};
  for (const { field, index } of columns) {
    const text = cells[index]?.replace(TEXT_FORMULA_PATTERN, '$1');
    if (text) values[field] = IDENTIFIER_FIELDS.includes(field) ? text.normalize('NFKC') : text;
  }
  if (values.role) values.role = toLabelKey(values.role).replace(/^administrator$/, 'admin');
  return values;
}

function validateFields(values) {
  try {
    return { fields: validateInput(memberFieldsSchema, values) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { fieldErrors: error.fields };
  }
}

function findUnitErrors(unitPath) {
  if (unitPath.length > MAX_UNIT_DEPTH) return { unit: UNIT_DEPTH_MESSAGE };
  if (unitPath.some((name) => name.length > MAX_NAME_LENGTH)) {
    return { unit: `Use at most ${MAX_NAME_LENGTH} characters for a unit's name` };
  }
  return {};
}

function findNumberErrors({ cells, ambiguousIndexes = [] }, columns) {
  const errors = {};
  for (const { field, index } of columns) {
    if (ambiguousIndexes.includes(index)) {
      errors[field] =
        'This cell is a formatted number, so leading zeros could be lost. Enter it as text, or save the file as “CSV UTF-8”.';
    } else if (SCIENTIFIC_NOTATION_PATTERN.test(cells[index])) {
      errors[field] = `The spreadsheet shortened this to ${cells[index]}. Enter it again as text.`;
    }
  }
  return errors;
}
