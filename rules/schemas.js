import * as yup from 'yup';
import { normalizeAddress } from './addresses.js';
import { FILE_COUNT_MESSAGE } from './attachments.js';
import { isValidDate, isValidInstant } from './dates.js';
import {
  DEFAULT_PAGE_SIZE,
  MAX_COMMENT_LENGTH,
  MAX_FILES_PER_ITEM,
  MAX_NAME_LENGTH,
  MAX_PAGE_SIZE,
  MAX_RECIPIENT_COUNT,
} from './limits.js';
import { createExcerpt } from './text.js';

// yup's default messages echo the rejected value, which may be a password.
yup.setLocale({
  mixed: {
    default: 'This is not valid',
    required: 'This is required',
    defined: 'This is required',
    notNull: 'This is required',
    notType: 'This is not valid',
    oneOf: 'Choose one of: ${values}',
  },
  string: {
    min: 'Use at least ${min} characters',
    max: 'Use at most ${max} characters',
    matches: 'This is not valid',
  },
  number: { min: 'Use ${min} or more', max: 'Use ${max} or less', integer: 'Use a whole number' },
  array: { min: 'Add at least ${min}', max: 'Add at most ${max}' },
});

/** yup with Intray's messages. Import it from here so that the locale is set first. */
export { yup };

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const MAX_INT32 = 2 ** 31 - 1;

export const isUuid = (text) => UUID_PATTERN.test(text);

const createTestedString = (name, message, test) =>
  yup.string().test({ name, message, test, skipAbsent: true });

// yup's own trim() and lowercase() throw a TypeError on an array or object value.
const transformString = (transform) => (value) =>
  typeof value === 'string' ? transform(value) : value;

export const idSchema = createTestedString('uuid', 'This is not a valid id', isUuid).transform(
  transformString((text) => text.toLowerCase()),
);

export const dateSchema = createTestedString('date', 'Choose a valid date', isValidDate);

export const instantSchema = createTestedString('instant', 'Choose a valid time', isValidInstant);

export const timeSchema = yup.string().matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a valid time');

export const versionSchema = yup.number().integer().min(0).max(MAX_INT32);

export const addressSchema = createTestedString(
  'address',
  ({ value }) => `“${createExcerpt(value, 80)}” is not a mail address`,
  (text) => normalizeAddress(text) !== null,
).transform(transformString((text) => normalizeAddress(text) ?? text));

/** One trimmed line: line breaks and other control characters become a space. */
export const createLineSchema = (maxLength) =>
  yup
    .string()
    .transform(transformString((text) => text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ').trim()))
    .max(maxLength);

/** Multi-line text, kept as typed. With `requiredMessage`, blank text is refused. */
export function createTextSchema(maxLength, requiredMessage) {
  const schema = yup.string().max(maxLength);
  return requiredMessage ? schema.required(requiredMessage).matches(/\S/, requiredMessage) : schema;
}

/** A list without duplicates. */
export const createSetSchema = (itemSchema, maxCount, maxMessage) =>
  yup
    .array(itemSchema.required())
    .transform((items) =>
      Array.isArray(items) ? castUniqueItems(itemSchema, items, maxCount) : items,
    )
    .max(maxCount, maxMessage);

// One item past `maxCount` is enough to refuse the list, so the rest need not be validated.
function castUniqueItems(itemSchema, items, maxCount) {
  const uniqueItems = new Set();
  for (const item of items) {
    uniqueItems.add(itemSchema.cast(item, { assert: false }));
    if (uniqueItems.size > maxCount) break;
  }
  return [...uniqueItems];
}

export const memberIdsSchema = createSetSchema(idSchema, MAX_RECIPIENT_COUNT);

export const weekdaysSchema = createSetSchema(yup.number().integer().min(1).max(7), 7);
export const addressListSchema = createSetSchema(addressSchema, MAX_RECIPIENT_COUNT);

export const attachmentIdsSchema = createSetSchema(
  idSchema,
  MAX_FILES_PER_ITEM,
  FILE_COUNT_MESSAGE,
).default(() => []);

export const pageQuerySchema = yup.object({
  cursor: yup.string().max(500),
  limit: yup.number().integer().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

/** `editorId` names one device's edit of a draft, and `editedAt` orders that edit's requests. */
export const draftEditSchema = yup.object({
  id: idSchema,
  version: versionSchema,
  editorId: idSchema,
  editedAt: instantSchema.when('editorId', { is: Boolean, then: (schema) => schema.required() }),
});

export const commentSchema = yup.object({
  id: idSchema,
  text: createTextSchema(MAX_COMMENT_LENGTH, 'Write a comment'),
  mentionIds: memberIdsSchema.default(() => []),
});

export const nameInputSchema = yup.object({
  name: createLineSchema(MAX_NAME_LENGTH).required('Enter a name'),
});

export const newFolderSchema = nameInputSchema.shape({ id: idSchema });
