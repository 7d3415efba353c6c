import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

/**
 * Ends the connections that would hold `app.close()` open: those that a proxy opened in advance and
 * has not used, and those that would be kept alive after a request in progress.
 */
export function addConnectionDraining(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  app.addHook('preClose', (done) => {
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
    done();
  });

  app.addHook('onResponse', (request, _reply, done) => {
    if (!app.server.listening) {
      request.socket.destroySoon();
    }
    done();
  });
}
