import { ERROR_CODES } from '@intray/rules/errorCodes.js';

/** An error whose message is shown to the user. It has the fields of an API error. */
export class AppError extends Error {
  constructor({ message, code = ERROR_CODES.invalid, status, fields = {}, details }) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.details = details;
  }
}

export const createConnectionError = () =>
  new AppError({ code: ERROR_CODES.connectionRequired, message: 'Connection required' });

export const isConnectionError = (error) => error?.code === ERROR_CODES.connectionRequired;

const RETRYABLE_STATUSES = [401, 429, 502, 503, 504];

/** Tests whether the same request may succeed later without any change. */
export const isRetryableError = (error) =>
  isConnectionError(error) || RETRYABLE_STATUSES.includes(error.status);

/** A rejection handler for a request that has nothing left to do if its record is gone. */
export function ignoreNotFound(error) {
  if (error.status !== 404) throw error;
}

export const getErrorMessage = (error) =>
  error instanceof AppError ? error.message : 'Something went wrong. Try again.';
