import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import { REQUEST_TIMEOUT_MS } from '@intray/rules/limits.js';
import { create as createAxios } from 'axios';
import { createEmitter } from '../utils/emitter';
import { AppError, createConnectionError } from '../utils/errors';

/** The one HTTP client. Calls resolve to the response body and reject with an AppError. */
export const http = createAxios({ timeout: REQUEST_TIMEOUT_MS });

/** Emits 'reachable', 'unreachable' and 'unauthenticated'. */
export const httpEvents = createEmitter();

let sessionToken = null;

export function setServerUrl(serverUrl) {
  http.defaults.baseURL = serverUrl;
}

export function setSessionToken(token) {
  sessionToken = token;
}

export const getAuthorizationHeaders = () =>
  sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};

http.interceptors.request.use(addSession, null, { synchronous: true });
http.interceptors.response.use(unwrapResponse, rejectWithAppError);

function addSession(config) {
  config.headers.set(getAuthorizationHeaders());
  return Object.assign(config, { sessionToken });
}

function unwrapResponse(response) {
  assertCurrentSession(response.config);
  httpEvents.emitEvent('reachable');
  return response.data;
}

function rejectWithAppError({ config, response }) {
  if (config) assertCurrentSession(config);
  if (!response) {
    httpEvents.emitEvent('unreachable');
    throw createConnectionError();
  }
  httpEvents.emitEvent('reachable');
  // A proxy or captive portal can answer 401 too; only our own code ends the session.
  if (response.data?.code === ERROR_CODES.unauthenticated) httpEvents.emitEvent('unauthenticated');
  throw createResponseError(response.status, response.data);
}

// A response to one member's request must never reach the next member's stores.
function assertCurrentSession(config) {
  if (config.sessionToken !== sessionToken) throw createConnectionError();
}

export function createResponseError(status, body) {
  if (body?.code) return new AppError({ ...body, status });
  const message = 'The server could not answer. Try again shortly.';
  return new AppError({ status, code: ERROR_CODES.internal, message });
}
