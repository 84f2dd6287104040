import { MAX_IMPORT_ROW_COUNT } from '@intray/rules/org/limits.js';
import { formatCount } from '@intray/rules/text.js';
import { createFieldError, createTooLargeError } from '../../../../lib/errors.js';

export const createFileError = (message) => createFieldError('file', message);

export const createTooManyRowsError = () =>
  createTooLargeError(
    `The file has more than ${formatCount(MAX_IMPORT_ROW_COUNT, 'row')}. Split it and import each part.`,
  );

export const createTooComplexError = () =>
  createTooLargeError('The file holds too much to read. Copy only the members into a new file.');
