import { isValidDate, isValidInstant } from '@intray/rules/dates.js';
import { isUuid } from '@intray/rules/schemas.js';
import sql, { empty, join, raw } from 'sql-template-tag';
import { createFieldError } from './errors.js';
import { toCamelCase } from './queries.js';

const createStringValidator = (validate) => (value) => typeof value === 'string' && validate(value);

const KEY_VALIDATORS = {
  instant: createStringValidator(isValidInstant),
  date: createStringValidator(isValidDate),
  id: createStringValidator(isUuid),
  integer: Number.isSafeInteger,
  boolean: (value) => typeof value === 'boolean',
};

/**
 * Returns `{items, nextCursor}` in descending order of `sortKeys`.
 *
 * `select` ends in a WHERE condition and selects each sort column under its own name.
 * `sortKeys` maps columns to types: `{ 'n.created_at': 'instant', 'n.id': 'id' }`.
 * `prepare: false` is for a list whose best plan depends on the member or the filter.
 */
export async function queryPage(context, { select, sortKeys, page: { cursor, limit }, prepare }) {
  const columns = Object.keys(sortKeys);
  const cursorCondition = cursor
    ? sql`AND (${raw(columns.join(', '))}) < (${join(decodeCursor(cursor, sortKeys))})`
    : empty;
  const query = sql`
    ${select} ${cursorCondition}
    ORDER BY ${raw(columns.map((column) => `${column} DESC`).join(', '))}
    LIMIT ${limit + 1}`;
  const rows = await context.db.queryRows(query, { prepare });

  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, nextCursor: null };
  const keyValues = columns.map((column) => items.at(-1)[toCamelCase(column.split('.').at(-1))]);
  return { items, nextCursor: encodeCursor(keyValues) };
}

export const mapPage = ({ items, nextCursor }, presentItem) => ({
  items: items.map((item) => presentItem(item)),
  nextCursor,
});

export const encodeCursor = (keyValues) =>
  Buffer.from(JSON.stringify(keyValues)).toString('base64url');

function decodeCursor(cursor, sortKeys) {
  const types = Object.values(sortKeys);
  const keyValues = parseJsonOrNull(Buffer.from(cursor, 'base64url').toString());
  const isValid =
    Array.isArray(keyValues) &&
    keyValues.length === types.length &&
    types.every((type, index) => KEY_VALIDATORS[type](keyValues[index]));
  if (!isValid) throw createFieldError('cursor', 'cursor is not a nextCursor of this list');
  return keyValues;
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
