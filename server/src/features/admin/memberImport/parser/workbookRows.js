import { MAX_IMPORT_UNPACKED_BYTES } from '@intray/rules/org/limits.js';
import { strFromU8, unzipSync } from 'fflate';
// Unlike the Node entry point, this one never unpacks more than the sizes that the archive declares.
import readExcelFile from 'read-excel-file/universal';
import { ApiError } from '../../../../lib/errors.js';
import { createFileError, createTooComplexError } from './fileErrors.js';
import { findHeaderIndex } from './header.js';
import { createRow, isBlankRow } from './rows.js';

// A ZIP archive, and the container of .xls and password-protected files.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const STYLES_PATH = 'xl/styles.xml';
// Matches the number formats 00000 and 000-0000-0000, but not 0.00 or #,##0.
const ZERO_PADDING_PATTERN = /(^|;)[^.#;0]*0[^.;]*[0#]/;

export const isWorkbook = (bytes) => WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4));

/**
 * Returns the non-blank rows of the sheet that lists members. The reader gives numbers without
 * their format, so each row's `ambiguousIndexes` are the cells that may be shown with leading zeros.
 */
export async function readWorkbookRows(bytes) {
  const { sheets, stylesXml } = await openWorkbook(bytes);
  const hasZeroPadding = hasZeroPaddingFormat(stylesXml);
  const memberSheets = sheets
    .map(({ sheet, data }) => ({ name: sheet, rows: toRows(data, hasZeroPadding) }))
    .filter(({ rows }) => findHeaderIndex(rows) >= 0);
  if (memberSheets.length > 1) {
    const [first, second] = memberSheets;
    throw createFileError(
      `The sheets “${first.name}” and “${second.name}” both list members. Keep one.`,
    );
  }
  return memberSheets[0]?.rows ?? [];
}

async function openWorkbook(bytes) {
  try {
    const stylesXml = readStylesWithinSizeLimit(bytes);
    return { stylesXml, sheets: await readExcelFile(bytes) };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw createFileError(
      'This workbook cannot be read. Save it as .xlsx without a password, or as “CSV UTF-8”.',
    );
  }
}

function readStylesWithinSizeLimit(bytes) {
  let unpackedBytes = 0;
  const files = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_IMPORT_UNPACKED_BYTES) throw createTooComplexError();
      return name === STYLES_PATH;
    },
  });
  return files[STYLES_PATH] ? strFromU8(files[STYLES_PATH]) : '';
}

// Bracketed parts of a format are colors, conditions and locales, such as [$-409].
const hasZeroPaddingFormat = (stylesXml) =>
  [...stylesXml.matchAll(/formatCode="([^"]*)"/g)].some(([, formatCode]) =>
    ZERO_PADDING_PATTERN.test(formatCode.replace(/\[[^\]]*\]/g, '')),
  );

const toRows = (sheetData, hasZeroPadding) =>
  sheetData
    .map((values, index) => ({
      ...createRow(index + 1, values),
      ambiguousIndexes: [...values.keys()].filter((key) =>
        isAmbiguous(values[key], hasZeroPadding),
      ),
    }))
    .filter((row) => !isBlankRow(row));

const isAmbiguous = (value, hasZeroPadding) =>
  value instanceof Date ||
  (typeof value === 'number' && (hasZeroPadding || !Number.isSafeInteger(value)));
