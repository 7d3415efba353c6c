import fastifyRateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';

import { addConnectionDraining } from './connection-draining';
import { applyMigrations, openDatabase } from './database/database';
import { LOG_SERIALIZERS } from './log-serializers';
import { schedulePlayReconciliation } from './purchases/play-reconciliation';
import { handleError } from './routes/handle-error';
import { addHealthRoute } from './routes/health-route';
import { addPackRoutes } from './routes/pack-routes';
import { addPurchaseRoutes } from './routes/purchase-routes';
import type { Stores } from './stores/stores';

// The largest body is an Apple notification, which nests certificate chains.
const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;
const DEFAULT_PLAY_RECONCILIATION_INTERVAL_MS = 30 * 60_000;

export interface ServerOptions {
  databaseUrl: string;
  stores: Stores;
  /** Omit it when a static host serves the packs. */
  packDirectory?: string;
  /** For each client address and purchase route, on each instance. */
  rateLimitPerMinute: number;
  /** Addresses or CIDR ranges whose X-Forwarded-For header names the client. */
  trustedProxies?: string[];
  log: { level: string; stream?: { write: (line: string) => void } };
  playReconciliationIntervalMs?: number;
}

/** Migrates the database and builds the server. The caller calls `listen`, and later `close`. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { databaseUrl, stores, packDirectory } = options;
  await applyMigrations(databaseUrl).catch((error: unknown) => {
    throw new Error('Could not migrate the database at DATABASE_URL', { cause: error });
  });

  const app = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: options.trustedProxies,
    logger: { ...options.log, serializers: LOG_SERIALIZERS },
  });
  const database = openDatabase(databaseUrl, (error) => {
    app.log.warn({ err: error }, 'Idle database connection lost');
  });
  const context = { database, stores, logger: app.log };

  await app.register(fastifyRateLimit, {
    global: false,
    max: options.rateLimitPerMinute,
    timeWindow: '1 minute',
  });
  app.setErrorHandler(handleError);
  // Fastify's own handler logs the requested URL.
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'Not found' }));
  addHealthRoute(app, database);
  addPurchaseRoutes(app, context);
  if (packDirectory !== undefined) {
    await addPackRoutes(app, packDirectory);
  }

  const stopReconciliation = schedulePlayReconciliation(
    context,
    options.playReconciliationIntervalMs ?? DEFAULT_PLAY_RECONCILIATION_INTERVAL_MS,
  );
  addConnectionDraining(app);
  app.addHook('onClose', async () => {
    await stopReconciliation();
    await database.$client.end();
  });
  return app;
}
