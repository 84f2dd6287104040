import { REQUEST_TIMEOUT_MS, SECOND_MS } from '@intray/rules/limits.js';
import { SOCKET_SUBPROTOCOL } from '@intray/rules/socketProtocol.js';
import { randomUUID } from 'expo-crypto';
import { http } from '../api/client';
import { createEmitter } from '../utils/emitter';
import { AppError, createConnectionError } from '../utils/errors';

const PING_INTERVAL_MS = 15 * SECOND_MS;

const serverEvents = createEmitter();
const pendingRequests = new Map();
let current = null;

/** Calls `listener(data)` for each server event of `type`. Returns a function that stops it. */
export const addServerEventListener = serverEvents.addListener;

/** Opens the one socket. `onClose(code)` is called once, however it ends. */
export function openSocket(token, { onOpen, onClose }) {
  const url = http.getUri({ url: '/socket' }).replace(/^http/, 'ws');
  const socket = new WebSocket(url, [SOCKET_SUBPROTOCOL, token]);
  let hasReceivedFrame = false;

  // A phone that changes network leaves a socket that looks open and delivers nothing.
  const pingTimer = setInterval(() => {
    if (!hasReceivedFrame) return closeSocket();
    hasReceivedFrame = false;
    socket.send(JSON.stringify({ type: 'ping' }));
  }, PING_INTERVAL_MS);

  socket.onopen = () => {
    hasReceivedFrame = true;
    onOpen();
  };
  socket.onmessage = (event) => {
    hasReceivedFrame = true;
    handleFrame(JSON.parse(event.data));
  };
  socket.onclose = (event) => closeSocket(event.code);
  current = { socket, pingTimer, onClose };
}

// Handlers are detached first, because a dead connection may never fire its own close event.
export function closeSocket(closeCode) {
  if (!current) return;
  const { socket, pingTimer, onClose } = current;
  current = null;
  clearInterval(pingTimer);
  Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
  socket.close();
  pendingRequests.forEach(({ reject }) => reject(createConnectionError()));
  onClose(closeCode);
}

export const hasSocket = () => current !== null;

/** Sends a client event. Resolves to the server's result, or rejects with an AppError. */
export async function sendSocketRequest(type, data) {
  if (current?.socket.readyState !== WebSocket.OPEN) throw createConnectionError();
  const requestId = randomUUID();
  const timer = setTimeout(closeSocket, REQUEST_TIMEOUT_MS);
  try {
    return await new Promise((resolve, reject) => {
      pendingRequests.set(requestId, { resolve, reject });
      current.socket.send(JSON.stringify({ type, data, requestId }));
    });
  } finally {
    clearTimeout(timer);
    pendingRequests.delete(requestId);
  }
}

function handleFrame({ type, data }) {
  if (type === 'ack') pendingRequests.get(data.requestId)?.resolve(data.result);
  else if (type === 'error') pendingRequests.get(data.requestId)?.reject(new AppError(data));
  else serverEvents.emitEvent(type, data);
}
