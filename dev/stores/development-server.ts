import { createServer } from '@camera-place-labeler/server/create-server';
import fastifyCors from '@fastify/cors';

import { startStandInStores } from './stand-in-stores';

interface DevelopmentServerOptions {
  databaseUrl: string;
  packDirectory?: string;
  host?: string;
  /** 0 selects a free port. */
  port: number;
}

export interface DevelopmentServer {
  port: number;
  stopServer: () => Promise<void>;
}

/** Starts the real server with stand-in stores. */
export async function startDevelopmentServer(
  options: DevelopmentServerOptions,
): Promise<DevelopmentServer> {
  const { databaseUrl, packDirectory, host = '127.0.0.1', port } = options;
  const { stores, playApi } = await startStandInStores();
  const server = await createServer({
    databaseUrl,
    stores,
    packDirectory,
    rateLimitPerMinute: 1000,
    log: { level: 'warn' },
  });
  server.addHook('onClose', playApi.stopApi);
  // The browser preview has another origin. A phone needs no CORS, so production has none.
  await server.register(fastifyCors);
  const url = await server.listen({ host, port });
  return { port: Number(new URL(url).port), stopServer: () => server.close() };
}
