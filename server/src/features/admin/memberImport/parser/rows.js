const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/** Returns `{number, cells}`, with each value as clean text. `number` is the one a spreadsheet shows. */
export const createRow = (number, values) => ({ number, cells: values.map(toCellText) });

export const isBlankRow = ({ cells }) => cells.every((cell) => cell === '');

/** Labels match regardless of case, width, spacing, punctuation and a note such as "(required)". */
export const toLabelKey = (label) =>
  label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|[^\p{L}\p{N}]/gu, '');

const toCellText = (value) =>
  String(value ?? '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .toWellFormed()
    .normalize('NFC');
