import { once } from 'node:events';
import net from 'node:net';

import { Client } from 'pg';

/** A TCP proxy in front of PostgreSQL, so a test can cut the connections without stopping it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<net.Socket>();
  let isAvailable = true;

  const proxy = net.createServer((clientSocket) => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    const serverSocket = net.connect(target);
    for (const socket of [clientSocket, serverSocket]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
    }
    clientSocket.pipe(serverSocket).pipe(clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((proxy.address() as net.AddressInfo).port));

  return {
    url: url.href,
    startOutage() {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
