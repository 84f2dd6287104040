import { once } from 'node:events';
import { createServer } from 'node:net';

/** Resolves to `port` if it is free on loopback, or to some free port for 0. Rejects otherwise. */
export async function findFreePort(port = 0) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}
