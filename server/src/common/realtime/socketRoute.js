import { randomUUID } from 'node:crypto';
import { MAX_PENDING_SOCKET_BYTES, MAX_PENDING_SOCKET_FRAMES } from '@intray/rules/limits.js';
import { yup } from '@intray/rules/schemas.js';
import pLimit from 'p-limit';
import { createInvalidError } from '../../lib/errors.js';
import { reportError } from '../../lib/http/errorResponses.js';
import { validateInput } from '../../lib/validation.js';
import { runFeatureHooks } from '../hooks.js';
import { assertAccessLevel, runHandler } from '../routes.js';
import { authenticateToken, getBearerToken } from '../sessions.js';
import { sendFrame } from './connections.js';

const POLICY_VIOLATION_CLOSE_CODE = 1008;

const frameSchema = yup.object({
  type: yup.string().max(100).required(),
  requestId: yup.string().max(100),
});

/**
 * Serves /socket. A feature lists client events as `socketEvents: [{type, schema, handle}]`, with
 * `handle({context, member, connectionId, data})` or, like a route, `handleInTransaction`.
 * A frame with a `requestId` is answered by an `ack` frame that holds the result; a refused frame
 * is answered by an `error` frame.
 */
export function registerSocketRoute(http, context, registry) {
  const socketEvents = context.features.flatMap((feature) => feature.socketEvents ?? []);
  const openConnectionTasks = new Set();

  async function authenticateHandshake(request) {
    request.member = await authenticateToken(context, getHandshakeToken(request));
    assertAccessLevel(request.member);
  }

  http.get('/socket', { websocket: true, onRequest: authenticateHandshake }, (socket, request) => {
    const token = getHandshakeToken(request);
    const connection = { id: randomUUID(), member: request.member, token, socket, isAlive: true };
    const task = serveConnection(context, registry, socketEvents, connection)
      .catch((error) => context.log.error({ err: error }, 'socket close hook failed'))
      .finally(() => openConnectionTasks.delete(task));
    openConnectionTasks.add(task);
  });
  http.addHook('onClose', () => Promise.all(openConnectionTasks));
}

const getHandshakeToken = (request) =>
  getBearerToken(request) ?? request.headers['sec-websocket-protocol']?.split(',').at(-1).trim();

/** Handles the frames of one socket in order, and resolves after its close hooks have run. */
async function serveConnection(context, registry, socketEvents, connection) {
  const { socket } = connection;
  const runInOrder = pLimit(1);
  let pendingBytes = 0;
  registry.addConnection(connection);
  socket.on('pong', () => {
    connection.isAlive = true;
  });
  socket.on('message', async (message) => {
    const isQueueFull =
      runInOrder.pendingCount >= MAX_PENDING_SOCKET_FRAMES ||
      pendingBytes >= MAX_PENDING_SOCKET_BYTES;
    if (isQueueFull) socket.close(POLICY_VIOLATION_CLOSE_CODE);
    // Handling a frame after a dropped one would change the order of a client's messages.
    if (socket.readyState !== socket.OPEN) return;
    pendingBytes += message.length;
    await runInOrder(() => handleFrame(context, socketEvents, connection, message));
    pendingBytes -= message.length;
  });

  await new Promise((resolve) => socket.once('close', resolve));
  registry.removeConnection(connection);
  await runInOrder(() => runFeatureHooks(context, 'onSocketClosed', connection.id));
}

async function handleFrame(context, socketEvents, connection, message) {
  let requestId;
  try {
    const frame = parseFrame(message);
    requestId = frame.requestId;
    // A ping is not user activity, so it must not reset the session's idle timeout.
    if (frame.type === 'ping') return sendFrame([connection], 'pong', {});

    const event = socketEvents.find(({ type }) => type === frame.type);
    if (!event) throw createInvalidError(`Unknown event type "${frame.type}"`);
    const result = await runHandler(context, event, {
      member: await authenticateToken(context, connection.token),
      connectionId: connection.id,
      data: validateInput(event.schema, frame.data),
    });
    if (requestId) sendFrame([connection], 'ack', { requestId, result });
  } catch (error) {
    const apiError = reportError(context.log, error);
    sendFrame([connection], 'error', { requestId, status: apiError.status, ...apiError.toJSON() });
  }
}

// `data` is validated later, so that its refusal can carry the frame's requestId.
function parseFrame(message) {
  let frame;
  try {
    frame = JSON.parse(message.toString());
  } catch {
    throw createInvalidError('The frame is not valid JSON');
  }
  const { data, ...envelope } = frame ?? {};
  return { ...validateInput(frameSchema, envelope), data };
}
