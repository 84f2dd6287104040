import { MAX_FORM_NUMBER } from './limits.js';
import { normalizeUnicode } from './text.js';

const PLAIN_NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
const GROUPED_NUMBER_PATTERN = /^[+-]?[1-9]\d{0,2}([, '])\d{3}(\1\d{3})*(\.\d+)?$/;
const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 });

/**
 * Parses a number as people type it. The decimal mark is a point; commas, spaces or apostrophes
 * may group thousands. Returns `{value}`, or `{error}` with a user-facing message.
 */
export function parseTypedNumber(input, unit = '') {
  if (typeof input === 'number') return checkNumberRange(input);
  const normalizedInput = normalizeUnicode(input, 'NFKC').replace('−', '-').trim();
  const text = removeUnit(normalizedInput, unit.normalize('NFKC'));
  if (PLAIN_NUMBER_PATTERN.test(text) || GROUPED_NUMBER_PATTERN.test(text)) {
    return checkNumberRange(Number(text.replace(/[, ']/g, '')));
  }
  if (/^[+-]?\d[\d., ']*$/.test(text)) {
    return { error: `“${text}” can be read in more than one way. Write it like 1,200 or 1.5` };
  }
  return { error: 'Enter a number, like 1,200 or 1.5' };
}

function removeUnit(text, unit) {
  if (unit && text.toLowerCase().endsWith(unit.toLowerCase())) {
    return text.slice(0, -unit.length).trim();
  }
  return unit && text.startsWith(unit) ? text.slice(unit.length).trim() : text;
}

const checkNumberRange = (value) =>
  Math.abs(value) < MAX_FORM_NUMBER ? { value } : { error: 'This number is too large' };

export const formatNumber = (value) => NUMBER_FORMAT.format(value);
