import { once } from 'node:events';
import { createServer } from 'node:net';
import { StartupError } from '../server/src/lib/errors.js';

const DEFAULT_PORTS = { APP_PORT: 8081, PORT: 4000, CATCHER_PORT: 4080, INBOUND_SMTP_PORT: 4025 };

export async function requireFreePorts() {
  const ports = {};
  for (const name of Object.keys(DEFAULT_PORTS)) ports[name] = await requireFreePort(name);
  return ports;
}

/** Resolves to the port in the variable `variableName`, or to any free port if that is 0. */
export function requireFreePort(variableName) {
  const port = Number(process.env[variableName] ?? DEFAULT_PORTS[variableName]);
  return probePort(port).catch(() => {
    throw new StartupError(
      `Port ${port} is taken. Stop the program that uses it, or set ${variableName} to a free port.`,
    );
  });
}

async function probePort(port) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}
