import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';

import { startDatabaseProxy } from './test-support/database-proxy';
import {
  createTestBackend,
  type TestBackend,
  type TestInstance,
} from './test-support/test-backend';
import { createPlayError } from '../dev/stores/stand-in-play-api';
import { createStandInToken } from '../dev/stores/stand-in-token';

let backend: TestBackend;

beforeEach(async () => {
  backend = await createTestBackend();
});

afterEach(() => backend?.destroyBackend());

async function getHealthStatus(instance: TestInstance): Promise<number> {
  return (await fetch(`${instance.url}/health`)).status;
}

async function startProxiedInstance() {
  const proxy = await startDatabaseProxy(backend.database.url);
  return { proxy, instance: await backend.startInstance({ databaseUrl: proxy.url }) };
}

async function sendForwardedRequest(instance: TestInstance, clientAddress: string) {
  const body = { entitlementToken: randomUUID() };
  const headers = { 'x-forwarded-for': clientAddress };
  return (await instance.postJson('/v1/entitlements/check', body, headers)).status;
}

test.each(['apple', 'google'])(
  '100 concurrent submissions of one %s proof to two instances leave one row',
  async (store) => {
    const instances = await Promise.all([backend.startInstance(), backend.startInstance()]);
    const token = store === 'apple' ? backend.appleSigner.signTransaction() : createStandInToken();

    const responses = await Promise.all(
      instances.flatMap((instance) =>
        Array.from({ length: 50 }, () => instance.submitProof(store, token)),
      ),
    );

    const rows = await backend.listRows();
    const expectedVerdict = { status: 'purchased', entitlementToken: rows[0]?.entitlement_token };
    expect(rows).toHaveLength(1);
    expect(responses.map(({ body }) => body)).toEqual(Array(100).fill(expectedVerdict));
  },
);

test('a malformed databaseUrl is reported as DATABASE_URL', async () => {
  const databaseUrl = 'postgres://labeler@127.0.0.1:port/labeler';

  await expect(backend.startInstance({ databaseUrl })).rejects.toThrow('DATABASE_URL');
});

describe('after losing its database connections', () => {
  test('the server answers 503', async () => {
    const { proxy, instance } = await startProxiedInstance();
    const { entitlementToken } = (await instance.submitProof('google', createStandInToken())).body;

    proxy.startOutage();

    expect((await instance.submitProof('google', createStandInToken())).status).toBe(503);
    expect((await instance.checkEntitlement(entitlementToken)).status).toBe(503);
    expect(await getHealthStatus(instance)).toBe(503);
  });

  test('an unrecorded purchase is not acknowledged to Play', async () => {
    const { proxy, instance } = await startProxiedInstance();
    const token = createStandInToken();
    proxy.startOutage();

    await instance.submitProof('google', token);

    expect(backend.playApi.getPurchase(token).isAcknowledged).toBe(false);
  });

  test('the server recovers with every purchase that it confirmed under load', async () => {
    const { proxy, instance } = await startProxiedInstance();
    const confirmedTokens: string[] = [];
    async function buyUntilFailure(): Promise<number> {
      const response = await instance.submitProof('google', createStandInToken());
      if (response.status !== 200) {
        return response.status;
      }
      if (confirmedTokens.push(response.body.entitlementToken) === 20) {
        proxy.startOutage();
      }
      return buyUntilFailure();
    }

    const failureStatuses = await Promise.all(Array.from({ length: 8 }, buyUntilFailure));
    proxy.endOutage();

    expect(failureStatuses).toEqual(Array(8).fill(503));
    expect(await getHealthStatus(instance)).toBe(200);
    for (const token of confirmedTokens) {
      expect((await instance.checkEntitlement(token)).body).toEqual({ status: 'purchased' });
    }
  });
});

describe('limits', () => {
  test('a body over 64 KiB is answered with 413', async () => {
    const instance = await backend.startInstance();

    expect((await instance.submitProof('apple', 'x'.repeat(65_537))).status).toBe(413);
  });

  test.each(['/v1/purchases', '/v1/entitlements/check', '/v1/notifications/apple'])(
    '%s has a rate limit',
    async (path) => {
      const instance = await backend.startInstance({ rateLimitPerMinute: 1 });
      await instance.postJson(path, {});

      expect((await instance.postJson(path, {})).status).toBe(429);
    },
  );

  test('a client cannot evade the rate limit with X-Forwarded-For', async () => {
    const instance = await backend.startInstance({ rateLimitPerMinute: 1 });

    expect(await sendForwardedRequest(instance, '203.0.113.1')).toBe(200);
    expect(await sendForwardedRequest(instance, '203.0.113.2')).toBe(429);
  });

  test('each client behind a trusted proxy has its own rate limit', async () => {
    const options = { rateLimitPerMinute: 1, trustedProxies: ['127.0.0.0/8'] };
    const instance = await backend.startInstance(options);

    expect(await sendForwardedRequest(instance, '203.0.113.1')).toBe(200);
    expect(await sendForwardedRequest(instance, '203.0.113.2')).toBe(200);
    expect(await sendForwardedRequest(instance, '203.0.113.1')).toBe(429);
  });

  test('entitlement checks do not use up the rate limit of purchases', async () => {
    const instance = await backend.startInstance({ rateLimitPerMinute: 1 });
    await instance.checkEntitlement(randomUUID());

    expect((await instance.submitProof('google', createStandInToken())).status).toBe(200);
  });

  test('the health check has no rate limit', async () => {
    const instance = await backend.startInstance({ rateLimitPerMinute: 1 });
    await getHealthStatus(instance);

    expect(await getHealthStatus(instance)).toBe(200);
  });
});

test('the log holds no token or client address, whatever fails', async () => {
  const { proxy, instance } = await startProxiedInstance();
  const playToken = createStandInToken();
  const appleToken = backend.appleSigner.signTransaction();

  const { entitlementToken } = (await instance.submitProof('apple', appleToken)).body;
  await sendForwardedRequest(instance, '203.0.113.1');
  await instance.postJson(`/unknown/${entitlementToken}`, {});
  await instance.submitProof(playToken, playToken);
  backend.playApi.failures.set('acknowledge', createPlayError(500, playToken));
  await instance.submitProof('google', playToken);
  proxy.startOutage();
  await instance.submitProof('google', playToken);
  await instance.checkEntitlement(entitlementToken);
  await backend.playApi.stopApi();
  await instance.submitProof('google', playToken);

  const log = instance.logLines.join('');
  expect(log).toContain('DrizzleQueryError');
  expect(log).toContain('StoreUnavailableError');
  for (const text of [playToken, appleToken, entitlementToken, '127.0.0.1', '203.0.113.1']) {
    expect(log).not.toContain(text);
  }
});

test('closing the server lets a purchase in progress finish', async () => {
  const instance = await backend.startInstance();
  const { verifyPurchase } = backend.stores.google;
  let shutdown: Promise<void> | undefined;
  backend.stores.google.verifyPurchase = (token) => {
    shutdown = instance.stopInstance();
    return verifyPurchase(token);
  };

  const response = await instance.submitProof('google', createStandInToken());
  await shutdown;

  expect(response.body).toMatchObject({ status: 'purchased' });
});

test('closing the server ends a connection that has sent no request', async () => {
  const instance = await backend.startInstance();
  const socket = connect(Number(new URL(instance.url).port), '127.0.0.1').resume();
  // Connections are accepted in order, so this response shows that `socket` has been accepted.
  await getHealthStatus(instance);

  await Promise.all([instance.stopInstance(), once(socket, 'close')]);

  expect(socket.readableEnded).toBe(true);
});

test('the server allows no other origin', async () => {
  const instance = await backend.startInstance();

  const response = await instance.postJson(
    '/v1/purchases',
    {},
    { origin: 'http://localhost:8081' },
  );

  expect(response.headers.get('access-control-allow-origin')).toBeNull();
});
