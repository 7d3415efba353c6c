import { formatErrorMessage } from '@camera-place-labeler/contracts/error-message';
import closeWithGrace from 'close-with-grace';

import { loadConfiguration } from './configuration';
import { createServer } from './create-server';
import { createProductionStores } from './stores/production-stores';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer(): Promise<void> {
  const configuration = loadConfiguration(process.env);
  const server = await createServer({
    databaseUrl: configuration.DATABASE_URL,
    stores: createProductionStores(configuration),
    packDirectory: configuration.PACK_DIRECTORY,
    rateLimitPerMinute: configuration.RATE_LIMIT_PER_MINUTE,
    trustedProxies: configuration.TRUSTED_PROXIES,
    log: { level: configuration.LOG_LEVEL },
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
    if (err) {
      server.log.error({ err }, 'Uncaught error');
    }
    await server.close();
  });
  await server.listen({ host: configuration.HOST, port: configuration.PORT });
}

runServer().catch((error: unknown) => {
  console.error(formatErrorMessage(error));
  process.exit(1);
});
