import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil.js';

/** Opens /socket on `server` as `member` and records the frames that arrive. */
export async function openTestSocket(server, member) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/socket`, {
    headers: { authorization: `Bearer ${member.token}` },
  });
  const frames = [];
  socket.on('message', (message) => frames.push(JSON.parse(message)));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  async function waitForEvent(type, matchesData = () => true) {
    const frame = await waitUntil(() =>
      frames.find((candidate) => candidate.type === type && matchesData(candidate.data)),
    );
    return frame.data;
  }

  /** Sends a client event and resolves to its `ack` or `error` frame. */
  function sendRequest(type, data) {
    const requestId = randomUUID();
    socket.send(JSON.stringify({ type, data, requestId }));
    return waitUntil(() => frames.find((frame) => frame.data.requestId === requestId));
  }

  return { socket, frames, closeCode, waitForEvent, sendRequest };
}
