import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { createConnectionConfig } from '../../../server/src/lib/database.js';

/** Starts a loopback TCP proxy to the database at `databaseUrl`. `url` reaches it through the proxy. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new pg.Client(createConnectionConfig(databaseUrl));
  const sockets = new Set();
  let handleConnection = forwardConnection;

  function trackSocket(socket) {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  function forwardConnection(client) {
    const upstream = trackSocket(connect(getSocketAddress(target)));
    client.pipe(upstream).pipe(client);
  }

  const destroySocket = (socket) => socket.destroy();
  const discardTraffic = (socket) => socket.unpipe().resume();

  function interruptConnections(interruptSocket) {
    handleConnection = interruptSocket;
    sockets.forEach(interruptSocket);
  }

  const listener = createServer({ noDelay: true }, (client) =>
    handleConnection(trackSocket(client)),
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {
    url: buildProxyUrl(target, listener.address().port),
    cutConnections: () => interruptConnections(destroySocket),
    /** Keeps connections open, but no byte passes through them ever again. */
    hangConnections: () => interruptConnections(discardTraffic),
    /** Forwards new connections again. */
    restoreConnections() {
      handleConnection = forwardConnection;
    },
    async close() {
      interruptConnections(destroySocket);
      await once(listener.close(), 'close');
    },
  };
}

const getSocketAddress = ({ host, port }) =>
  host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true };

function buildProxyUrl({ database, user, password, ssl }, port) {
  const sslmode = ssl ? 'no-verify' : 'disable';
  const parameters = { host: '127.0.0.1', port, user, password: password ?? '', sslmode };
  return `postgresql:///${database}?${new URLSearchParams(parameters)}`;
}
