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
  const descendingColumns = Object.keys(sortKeys).map((column) => `${column} DESC`);
  const query = sql`
    ${select} ${buildCursorCondition(sortKeys, cursor)}
    ORDER BY ${raw(descendingColumns.join(', '))} LIMIT ${limit + 1}`;
  return createPage(await context.db.queryRows(query, { prepare }), sortKeys, limit);
}

export function buildCursorCondition(sortKeys, cursor) {
  if (!cursor) return empty;
  const columns = raw(Object.keys(sortKeys).join(', '));
  return sql`AND (${columns}) < (${join(decodeCursor(cursor, sortKeys))})`;
}

/** Turns up to `limit + 1` sorted `rows` into `{items, nextCursor}`. */
export function createPage(rows, sortKeys, limit) {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, nextCursor: null };
  const rowKeys = Object.keys(sortKeys).map((column) => toCamelCase(column.split('.').at(-1)));
  return { items, nextCursor: encodeCursor(rowKeys.map((key) => items.at(-1)[key])) };
}

export const mapPage = ({ items, nextCursor }, presentItem) => ({
  items: items.map((item) => presentItem(item)),
  nextCursor,
});

/** For a list with a fixed maximum length, which is returned whole. */
export const toSinglePage = (items) => ({ items, nextCursor: null });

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
