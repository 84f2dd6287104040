import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import { isDatabaseUnavailableError } from '../database.js';
import { ApiError, createInvalidError, createTooLargeError } from '../errors.js';

/** Converts any thrown error to the ApiError that the caller gets, and logs server faults. */
export function reportError(log, error) {
  const apiError = toApiError(error);
  if (apiError.status >= 500) log.error({ err: error }, 'request failed');
  return apiError;
}

export function sendErrorResponse(error, request, reply) {
  const apiError = reportError(request.log, error);
  reply.removeHeader('content-disposition');
  discardRequestBody(request, reply);
  return reply.code(apiError.status).type('application/json').send(apiError.toJSON());
}

// Many clients read the response only after writing the whole body, so they would miss it if the
// server stopped reading or closed the connection.
function discardRequestBody(request, reply) {
  request.raw.unpipe().resume();
  reply.removeHeader('connection');
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return createTooLargeError('This is too large to send');
  if (error.statusCode >= 400 && error.statusCode < 500) return createInvalidError(error.message);
  if (isDatabaseUnavailableError(error)) {
    const message = 'The server cannot reach its database. Try again shortly.';
    return new ApiError(503, ERROR_CODES.databaseUnavailable, message);
  }
  return new ApiError(500, ERROR_CODES.internal, 'Something went wrong on the server. Try again.');
}
