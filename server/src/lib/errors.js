import { ERROR_CODES } from '@intray/rules/errorCodes.js';

/** An error that is sent to the caller. Its message is shown to users. */
export class ApiError extends Error {
  constructor(status, code, message, { fields = {}, details, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields, details: this.details };
  }
}

/** An error that stops the start. Its message is one line for the operator. */
export class StartupError extends Error {}

/** A 400 whose message is shown beside the input at `fieldPath`. */
export const createFieldError = (fieldPath, message, code = ERROR_CODES.invalid) =>
  new ApiError(400, code, message, { fields: { [fieldPath]: message } });

export const createInvalidError = (message) => new ApiError(400, ERROR_CODES.invalid, message);

export const createForbiddenError = (message, code = ERROR_CODES.forbidden) =>
  new ApiError(403, code, message);

/** A 403 for a wrong password or PIN in a signed-in request, where a 401 would sign the member out. */
export const createWrongPasswordError = (fieldPath, message) =>
  new ApiError(403, ERROR_CODES.wrongPassword, message, { fields: { [fieldPath]: message } });

/** The one response for both hidden and missing records. */
export const createNotFoundError = () =>
  new ApiError(404, ERROR_CODES.notFound, 'This item is no longer available');

export const createConflictError = (message, code = ERROR_CODES.wrongState, details) =>
  new ApiError(409, code, message, { details });

export const createVersionConflictError = (message) =>
  createConflictError(message, ERROR_CODES.versionConflict);

export const createTooLargeError = (message) => new ApiError(413, ERROR_CODES.tooLarge, message);

export const createRateLimitError = () =>
  new ApiError(429, ERROR_CODES.rateLimited, 'Too many requests. Wait a moment and try again.');
