import { MEGABYTE, SECOND_MS } from '@intray/rules/limits.js';
import { SESSION_ENDED_CLOSE_CODE } from '@intray/rules/socketProtocol.js';
import { runFeatureHooks } from '../hooks.js';
import { filterValidTokenHashes } from '../sessions.js';

const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
const MAX_BUFFERED_BYTES = 4 * MEGABYTE;

/** Tracks this process's sockets. A connection is `{id, member, socket, isAlive}`. */
export function createConnectionRegistry() {
  const connectionsByMemberId = new Map();

  return {
    addConnection(connection) {
      const connections = connectionsByMemberId.get(connection.member.id) ?? new Set();
      connectionsByMemberId.set(connection.member.id, connections.add(connection));
    },
    removeConnection(connection) {
      const connections = connectionsByMemberId.get(connection.member.id);
      connections.delete(connection);
      if (connections.size === 0) connectionsByMemberId.delete(connection.member.id);
    },
    /** Lists the connections of `memberIds`, or all of them. */
    listConnections: (memberIds = [...connectionsByMemberId.keys()]) =>
      memberIds.flatMap((memberId) => [...(connectionsByMemberId.get(memberId) ?? [])]),
    isEmpty: () => connectionsByMemberId.size === 0,
  };
}

export function sendFrame(connections, type, data) {
  const frame = JSON.stringify({ type, data });
  for (const { socket } of connections) {
    // A client that stopped reading catches up through REST when it reconnects.
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(frame);
  }
}

export async function closeEndedSessions(context, connections) {
  if (connections.length === 0) return;
  const tokenHashes = connections.map(({ member }) => member.tokenHash);
  const validHashes = await filterValidTokenHashes(context, tokenHashes);
  for (const { member, socket } of connections) {
    if (!validHashes.has(member.tokenHash)) socket.close(SESSION_ENDED_CLOSE_CODE);
  }
}

/** Drops unresponsive sockets and those of expired sessions. Returns a function that stops it. */
export function startHeartbeat(context, registry) {
  const timer = setInterval(() => {
    if (registry.isEmpty()) return;
    const connections = registry.listConnections();
    for (const connection of connections) {
      if (connection.isAlive) connection.socket.ping();
      else connection.socket.terminate();
      connection.isAlive = false;
    }
    closeEndedSessions(context, connections).catch((error) =>
      context.log.warn({ err: error }, 'socket session check failed'),
    );
    const connectionIds = connections.map(({ id }) => id);
    runFeatureHooks(context, 'onSocketHeartbeat', connectionIds).catch((error) =>
      context.log.warn({ err: error }, 'socket heartbeat hook failed'),
    );
  }, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
