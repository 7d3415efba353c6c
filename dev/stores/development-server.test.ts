import { type DevelopmentServer, startDevelopmentServer } from './development-server';
import { createStandInPurchaseService } from './stand-in-purchase-service';
import { createNodeHttpClient } from '../node/node-http-client';
import { createTemporaryDatabase, type TemporaryDatabase } from '../postgres/temporary-database';

let database: TemporaryDatabase;
let server: DevelopmentServer;
let backendUrl: string;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  server = await startDevelopmentServer({ databaseUrl: database.url, port: 0 });
  backendUrl = `http://127.0.0.1:${server.port}`;
});

afterAll(async () => {
  await server?.stopServer();
  await database?.dropDatabase();
});

test('the stand-in purchase service buys through the development server', async () => {
  const service = createStandInPurchaseService({ httpClient: createNodeHttpClient(), backendUrl });

  expect(await service.buyUnlock()).toMatchObject({ status: 'purchased' });
  expect(await database.queryRows('SELECT status FROM purchases')).toEqual([
    { status: 'purchased' },
  ]);
});

test("the browser preview's preflight request is allowed", async () => {
  const response = await fetch(`${backendUrl}/v1/purchases`, {
    method: 'OPTIONS',
    headers: { origin: 'http://localhost:8081', 'access-control-request-method': 'POST' },
  });

  expect(response.headers.get('access-control-allow-origin')).toBe('*');
});
