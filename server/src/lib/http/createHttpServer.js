import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { MAX_REQUEST_BYTES, MAX_SOCKET_FRAME_BYTES, MINUTE_MS } from '@intray/rules/limits.js';
import Fastify, { LogController } from 'fastify';
import { createNotFoundError, createRateLimitError } from '../errors.js';
import { sendErrorResponse } from './errorResponses.js';
import { registerOpenApi } from './openApi.js';

const IDLE_CONNECTION_TIMEOUT_MS = 2 * MINUTE_MS;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export async function createHttpServer({ settings, log }) {
  const http = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    https: settings.tls,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_REQUEST_BYTES,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    frameworkErrors: sendErrorResponse,
  });

  await http.register(websocket, { options: { maxPayload: MAX_SOCKET_FRAME_BYTES } });
  await http.register(helmet);
  await http.register(cors, {
    origin: settings.allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await http.register(rateLimit, { global: false, errorResponseBuilder: createRateLimitError });
  await http.register(multipart);
  await registerOpenApi(http);

  acceptEmptyJsonBody(http);
  http.decorateRequest('member', null);
  http.setErrorHandler(sendErrorResponse);
  http.setNotFoundHandler((request, reply) =>
    sendErrorResponse(createNotFoundError(), request, reply),
  );
  http.addHook('onResponse', logResponse);
  return http;
}

// Many HTTP clients send Content-Type: application/json on a POST without a body.
function acceptEmptyJsonBody(http) {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, {}) : parseJson(request, text, done),
  );
}

// Logs the route pattern, never the URL: a query string holds search text.
function logResponse(request, reply, done) {
  const entry = {
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    memberId: request.member?.id,
    durationMs: Math.round(reply.elapsedTime),
  };
  const isSuccessfulRead = ['GET', 'OPTIONS'].includes(request.method) && reply.statusCode < 400;
  request.log[isSuccessfulRead ? 'debug' : 'info'](entry, 'request');
  done();
}
