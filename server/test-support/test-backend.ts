import { createTemporaryDatabase } from '../../dev/postgres/temporary-database';
import { startStandInStores } from '../../dev/stores/stand-in-stores';
import { createServer, type ServerOptions } from '../create-server';

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;
export type TestInstance = Awaited<ReturnType<typeof startInstance>>;

async function startInstance(options: Omit<ServerOptions, 'log'>) {
  const logLines: string[] = [];
  const stream = { write: (line: string) => logLines.push(line) };
  const server = await createServer({ ...options, log: { level: 'info', stream } });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  // The startup line names the server's own address, which is also the test client's.
  logLines.length = 0;

  async function postJson(path: string, body: unknown, headers?: Record<string, string>) {
    const response = await fetch(url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  return {
    url,
    logLines,
    postJson,
    submitProof: (store: string, purchaseToken: string) =>
      postJson('/v1/purchases', { store, purchaseToken }),
    checkEntitlement: (entitlementToken: string) =>
      postJson('/v1/entitlements/check', { entitlementToken }),
    sendAppleNotification: (signedPayload: string) =>
      postJson('/v1/notifications/apple', { signedPayload }),
    stopInstance: () => server.close(),
  };
}

/** An empty database and the stand-in stores, on which a test starts server instances. */
export async function createTestBackend() {
  const database = await createTemporaryDatabase();
  const { stores, appleSigner, playApi } = await startStandInStores();
  const instances: TestInstance[] = [];

  return {
    database,
    stores,
    appleSigner,
    playApi,
    listRows: () => database.queryRows('SELECT * FROM purchases'),
    async startInstance(overrides: Partial<ServerOptions> = {}) {
      const options = { databaseUrl: database.url, stores, rateLimitPerMinute: 10_000 };
      const instance = await startInstance({ ...options, ...overrides });
      instances.push(instance);
      return instance;
    },
    async destroyBackend() {
      await Promise.all(instances.map((instance) => instance.stopInstance()));
      await playApi.stopApi();
      await database.dropDatabase();
    },
  };
}
