// Forked by acceptance check 11, because the phone presets replace globals that the server needs.
import { startStandInStores } from '../../dev/stores/stand-in-stores';
import { createStandInToken } from '../../dev/stores/stand-in-token';
import { createServer } from '../../server/create-server';

process.once('disconnect', () => process.exit());

process.once('message', async (databaseUrl: string) => {
  const { stores, appleSigner } = await startStandInStores();
  const log = { level: 'error' };
  const server = await createServer({ databaseUrl, stores, rateLimitPerMinute: 1000, log });
  process.send?.({
    backendUrl: await server.listen({ host: '127.0.0.1', port: 0 }),
    proofsByPlatform: {
      ios: { store: 'apple', purchaseToken: appleSigner.signTransaction() },
      android: { store: 'google', purchaseToken: createStandInToken() },
    },
  });
});
