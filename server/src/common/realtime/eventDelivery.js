import { listenForEvents } from '../../lib/events.js';
import { listReaderIds } from '../access.js';
import { SESSION_ENDED_EVENT } from '../sessions.js';
import { closeEndedSessions, sendFrame } from './connections.js';

const SERVICE_RESTART_CLOSE_CODE = 1012;

/** Sends committed events to this process's sockets. Resolves to a function that stops it. */
export async function startEventDelivery(context, registry) {
  const eventLoaders = Object.assign({}, ...context.features.map((item) => item.eventLoaders));
  // One chain, so that frames leave in commit order.
  let deliveryChain = Promise.resolve();

  async function deliverEvent(event) {
    const connections = await findAudience(context, registry, event);
    if (connections.length === 0) return;
    if (event.type === SESSION_ENDED_EVENT) return closeEndedSessions(context, connections);
    const loadData = eventLoaders[event.type];
    const data = loadData ? await loadData(context, event.data) : event.data;
    if (data) sendFrame(connections, event.type, data);
  }

  // Clients refetch when they reconnect, so closing their sockets repairs any missed event.
  function forceReconnect() {
    for (const { socket } of registry.listConnections()) socket.close(SERVICE_RESTART_CLOSE_CODE);
  }

  const stopListening = await listenForEvents(context, {
    onEvent(event) {
      if (registry.isEmpty()) return;
      deliveryChain = deliveryChain
        .then(() => deliverEvent(event))
        .catch((error) => {
          context.log.error({ err: error, type: event.type }, 'event delivery failed');
          forceReconnect();
        });
    },
    onReconnect: forceReconnect,
  });

  return async function stopEventDelivery() {
    await stopListening();
    await deliveryChain;
  };
}

async function findAudience(context, registry, { memberIds, connectionId, scopeId, companyId }) {
  if (connectionId) {
    return registry.listConnections(memberIds).filter(({ id }) => id === connectionId);
  }
  if (companyId) {
    return registry.listConnections().filter(({ member }) => member.companyId === companyId);
  }
  return registry.listConnections(memberIds ?? (await listReaderIds(context, scopeId)));
}
