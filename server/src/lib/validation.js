import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import { MAX_JSON_DEPTH, MAX_JSON_VALUE_COUNT } from '@intray/rules/limits.js';
import { yup } from '@intray/rules/schemas.js';
import { ApiError, createInvalidError } from './errors.js';

const VALIDATION_OPTIONS = { abortEarly: false, stripUnknown: true, disableStackTrace: true };

/** Returns `input` cast by the yup `schema` and without unknown keys, or throws a 400. */
export function validateInput(schema, input) {
  assertSafeJson(input);
  try {
    return schema.validateSync(input ?? {}, VALIDATION_OPTIONS);
  } catch (error) {
    throw yup.ValidationError.isError(error) ? toApiError(error) : error;
  }
}

/** Throws a 400 if `messagesByPath` is not empty. Each path gets `pathPrefix`. */
export function assertNoFieldErrors(messagesByPath, pathPrefix = '') {
  const entries = Object.entries(messagesByPath);
  if (entries.length === 0) return;
  const fields = Object.fromEntries(entries.map(([path, text]) => [pathPrefix + path, text]));
  throw new ApiError(400, ERROR_CODES.invalid, entries[0][1], { fields });
}

function toApiError(validationError) {
  const errors = validationError.inner.length > 0 ? validationError.inner : [validationError];
  const fields = {};
  for (const { path, message } of errors) fields[path || 'body'] ??= message;
  return new ApiError(400, ERROR_CODES.invalid, errors[0].message, { fields });
}

// Refuses what would make yup slow or throw, and what PostgreSQL cannot store.
function assertSafeJson(root) {
  let valueCount = 0;

  function visitValue(value, depth) {
    valueCount += 1;
    if (valueCount > MAX_JSON_VALUE_COUNT) {
      throw createInvalidError(`The request has more than ${MAX_JSON_VALUE_COUNT} values`);
    }
    if (typeof value === 'string') assertStorableText(value);
    if (value === null || typeof value !== 'object') return;
    if (depth >= MAX_JSON_DEPTH) {
      throw createInvalidError(`The request is nested more than ${MAX_JSON_DEPTH} levels deep`);
    }
    if (!Array.isArray(value)) Object.keys(value).forEach(assertAllowedKey);
    for (const child of Object.values(value)) visitValue(child, depth + 1);
  }

  visitValue(root, 0);
}

function assertAllowedKey(key) {
  assertStorableText(key);
  if (key in Object.prototype) throw createInvalidError(`The key "${key}" is not allowed`);
}

function assertStorableText(text) {
  if (text.includes('\0') || !text.isWellFormed()) {
    throw createInvalidError('The text has a broken character that cannot be saved');
  }
}

/** Makes text from outside the API, such as a file name, safe for PostgreSQL. */
export const toStorableText = (text) => text.replaceAll('\0', '').toWellFormed();
