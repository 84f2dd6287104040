import { formatFullDate, isValidDate } from './dates.js';
import {
  MAX_FORM_CHOICE_COUNT,
  MAX_FORM_FIELD_COUNT,
  MAX_FORM_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits.js';
import { formatNumber, parseTypedNumber } from './numbers.js';
import { createLineSchema, createSetSchema, yup } from './schemas.js';
import { formatLabeledLines } from './text.js';

// Administrator-defined fields, shared by report forms and approval templates.

const createTextParser = (maxLength) => (input) =>
  String(input).length <= maxLength
    ? { value: String(input) }
    : { error: `Use at most ${formatNumber(maxLength)} characters` };

const VALUE_PARSERS = {
  text: createTextParser(MAX_TITLE_LENGTH),
  longText: createTextParser(MAX_FORM_LONG_TEXT_LENGTH),
  number: (input, field) =>
    parseTypedNumber(typeof input === 'number' ? input : String(input), field.unit ?? ''),
  date: (input) => (isValidDate(input) ? { value: input } : { error: 'Choose a valid date' }),
  choice: (input, field) =>
    field.options.includes(input) ? { value: input } : { error: 'Choose one of the options' },
  yesNo: (input) => (typeof input === 'boolean' ? { value: input } : { error: 'Choose Yes or No' }),
};

export const formFieldSchema = yup.object({
  key: yup
    .string()
    .required()
    .matches(/^[a-z][\w-]{0,63}$/i, 'Start with a letter and use letters, digits, - or _')
    .notOneOf(Object.getOwnPropertyNames(Object.prototype), 'This key is reserved'),
  label: createLineSchema(MAX_NAME_LENGTH).required('Name this field'),
  type: yup.string().required().oneOf(Object.keys(VALUE_PARSERS)),
  required: yup.boolean().default(false),
  unit: createLineSchema(20).nullable(),
  options: createSetSchema(createLineSchema(MAX_NAME_LENGTH), MAX_FORM_CHOICE_COUNT).when('type', {
    is: 'choice',
    then: (schema) => schema.required('Add an option').min(1, 'Add an option'),
  }),
});

const hasUniqueKeys = (fields) => new Set(fields.map((field) => field?.key)).size === fields.length;

export const formFieldsSchema = yup
  .array(formFieldSchema.required())
  .max(MAX_FORM_FIELD_COUNT)
  .default(() => [])
  .test('unique-keys', 'Two fields have the same key', hasUniqueKeys);

const isPlainObject = (value) => typeof value === 'object' && !Array.isArray(value);

/** Unparsed values by field key. `parseFormValues` checks them against the fields. */
export const formValuesSchema = yup.mixed(isPlainObject).default(() => ({}));

/**
 * Converts typed `inputs` to stored values. Returns `{values, errors}`, both by field key.
 * Blank optional fields are left out of `values`; each error names its field.
 */
export function parseFormValues(fields, inputs) {
  const values = {};
  const errors = {};
  for (const field of fields) {
    const { value, error } = parseFormValue(field, inputs[field.key]);
    if (error) errors[field.key] = `${field.label}: ${error}`;
    else if (value !== undefined) values[field.key] = value;
  }
  return { values, errors };
}

function parseFormValue(field, input) {
  if (input !== null && typeof input === 'object') return { error: 'This is not valid' };
  const isBlank = String(input ?? '').trim() === '';
  if (isBlank) return field.required ? { error: 'This is required' } : {};
  return VALUE_PARSERS[field.type](input, field);
}

/** Returns "Label: value" for each of `fields` that has a value. */
export const formatFormLines = (fields, values) =>
  formatLabeledLines(
    fields.map((field) => [field.label, formatFormValue(field, values[field.key])]),
  );

/** Returns a stored value as display text, or '' if there is none. */
export function formatFormValue(field, value) {
  if (value === undefined || value === null) return '';
  if (field.type === 'number') return formatQuantity(value, field.unit ?? '');
  if (field.type === 'date') return formatFullDate(value);
  if (field.type === 'yesNo') return value ? 'Yes' : 'No';
  return value;
}

function formatQuantity(value, unit) {
  const separator = unit === '' || unit === '%' ? '' : ' ';
  return `${formatNumber(value)}${separator}${unit}`;
}

/** A schema for typed values that reports each field's error at `values.<key>`, for the app's forms. */
export const createFormValuesSchema = (fields) =>
  formValuesSchema.test('form-values', (inputs, { path, createError }) => {
    const errors = Object.entries(parseFormValues(fields, inputs).errors).map(([key, message]) =>
      createError({ path: `${path}.${key}`, message: () => message }),
    );
    return errors.length === 0 || new yup.ValidationError(errors);
  });
