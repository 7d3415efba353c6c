import { createServer } from '@camera-place-labeler/server/create-server';

import type { ForkedServerInfo, ForkedServerOptions } from './forked-server';
import { startStandInStores } from './stand-in-stores';

async function startServer(options: ForkedServerOptions): Promise<ForkedServerInfo> {
  const { databaseUrl, packDirectory, appleTransactionCount } = options;
  const { stores, appleSigner } = await startStandInStores();
  const server = await createServer({
    databaseUrl,
    stores,
    packDirectory,
    rateLimitPerMinute: 1_000_000,
    // Lines are formatted as in production, then discarded.
    log: { level: 'info', stream: { write: () => undefined } },
  });
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    appleTransactions: Array.from({ length: appleTransactionCount }, () =>
      appleSigner.signTransaction(),
    ),
  };
}

process.once('disconnect', () => process.exit());
process.once('message', (options: ForkedServerOptions) => {
  void startServer(options).then((info) => process.send?.(info));
});
