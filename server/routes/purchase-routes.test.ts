import { randomUUID } from 'node:crypto';

import { createPlayError } from '../../dev/stores/stand-in-play-api';
import { createStandInToken } from '../../dev/stores/stand-in-token';
import {
  createTestBackend,
  type TestBackend,
  type TestInstance,
} from '../test-support/test-backend';

let backend: TestBackend;
let instance: TestInstance;

beforeEach(async () => {
  backend = await createTestBackend();
  instance = await backend.startInstance();
});

afterEach(() => backend?.destroyBackend());

function getDateMs(dayOfMonth: number): number {
  return Date.UTC(2026, 4, dayOfMonth);
}

const PURCHASE = { originalTransactionId: '4242424242', signedDate: getDateMs(1) };
const REFUND = { ...PURCHASE, signedDate: getDateMs(2), revocationDate: getDateMs(2) };

async function submitTransaction(transaction: object) {
  const signedTransaction = backend.appleSigner.signTransaction(transaction);
  return (await instance.submitProof('apple', signedTransaction)).body;
}

function sendNotification(notificationType: string, transaction?: object) {
  return instance.sendAppleNotification(
    backend.appleSigner.signNotification(notificationType, transaction),
  );
}

async function getEntitlementStatus(entitlementToken: string) {
  return (await instance.checkEntitlement(entitlementToken)).body.status;
}

describe('recording', () => {
  test('a verified purchase gets a token that the entitlement check accepts', async () => {
    const { entitlementToken } = await submitTransaction(PURCHASE);

    expect(await getEntitlementStatus(entitlementToken)).toBe('purchased');
  });

  test('a restore with a newly signed copy returns the same token', async () => {
    const { entitlementToken } = await submitTransaction(PURCHASE);

    const verdict = await submitTransaction({ ...PURCHASE, signedDate: getDateMs(20) });

    expect(verdict).toEqual({ status: 'purchased', entitlementToken });
  });

  test('a rejected proof leaves no row', async () => {
    expect((await instance.submitProof('apple', 'forged')).body).toEqual({ status: 'rejected' });
    expect(await backend.listRows()).toEqual([]);
  });

  test('a pending purchase leaves no row', async () => {
    const token = createStandInToken();
    backend.playApi.getPurchase(token).purchaseState = 'PENDING';

    expect((await instance.submitProof('google', token)).body).toEqual({ status: 'pending' });
    expect(await backend.listRows()).toEqual([]);
  });

  test('a store outage is a retryable error and leaves no row', async () => {
    backend.playApi.failures.set('get', createPlayError(500, 'backendError'));

    const response = await instance.submitProof('google', createStandInToken());

    expect([response.status, response.headers.get('retry-after')]).toEqual([503, '30']);
    expect(await backend.listRows()).toEqual([]);
  });

  test('a token without a row is unknown, not refunded', async () => {
    expect(await getEntitlementStatus(randomUUID())).toBe('unknown');
  });

  test("rows hold neither the store's identifiers nor the buyer's details", async () => {
    const playToken = createStandInToken();
    const appAccountToken = randomUUID();
    await submitTransaction({ ...PURCHASE, appAccountToken, storefront: 'ISR' });
    await instance.submitProof('google', playToken);

    const rows = await backend.listRows();

    expect(rows).toHaveLength(2);
    for (const text of [PURCHASE.originalTransactionId, appAccountToken, 'ISR', playToken]) {
      expect(JSON.stringify(rows)).not.toContain(text);
    }
  });

  test.each([
    ['/v1/purchases', { store: 'amazon', purchaseToken: 'token' }, 'store'],
    ['/v1/purchases', { store: 'google', purchaseToken: 'a\u0000b' }, 'purchaseToken'],
    ['/v1/purchases', null, 'body'],
    ['/v1/entitlements/check', { entitlementToken: "' OR 1=1" }, 'entitlementToken'],
  ])('%s answers %j with 400, naming %s', async (path, body, fieldName) => {
    const response = await instance.postJson(path, body);

    expect(response.status).toBe(400);
    expect(response.body.message).toMatch(`${fieldName}: `);
  });
});

describe('App Store refunds', () => {
  test('a refund notification revokes the token', async () => {
    const { entitlementToken } = await submitTransaction(PURCHASE);

    await sendNotification('REFUND', REFUND);

    expect(await getEntitlementStatus(entitlementToken)).toBe('refunded');
  });

  test('a proof signed before the refund does not undo it', async () => {
    await sendNotification('REFUND', REFUND);

    expect(await submitTransaction(PURCHASE)).toEqual({ status: 'refunded' });
  });

  test('a reversal holds when the refund notification is delivered again after it', async () => {
    const { entitlementToken } = await submitTransaction(PURCHASE);
    await sendNotification('REFUND', REFUND);

    await sendNotification('REFUND_REVERSED', { ...PURCHASE, signedDate: getDateMs(3) });
    await sendNotification('REFUND', REFUND);

    expect(await getEntitlementStatus(entitlementToken)).toBe('purchased');
  });

  test('a repurchase holds when the refunded transaction is signed again after it', async () => {
    await sendNotification('REFUND', REFUND);
    const { entitlementToken } = await submitTransaction({ ...PURCHASE, signedDate: getDateMs(3) });

    await submitTransaction({ ...REFUND, signedDate: getDateMs(4) });

    expect(await getEntitlementStatus(entitlementToken)).toBe('purchased');
  });

  test('a sandbox refund leaves the production purchase with the same identifier', async () => {
    const { entitlementToken } = await submitTransaction(PURCHASE);

    await sendNotification('REFUND', { ...REFUND, environment: 'Sandbox' });

    expect(await getEntitlementStatus(entitlementToken)).toBe('purchased');
  });

  test('an unsigned refund notification is refused and revokes nothing', async () => {
    const { entitlementToken } = await submitTransaction(PURCHASE);
    const [header, payload] = backend.appleSigner.signNotification('REFUND', REFUND).split('.');

    const response = await instance.sendAppleNotification(`${header}.${payload}.`);

    expect(response.status).toBe(400);
    expect(await getEntitlementStatus(entitlementToken)).toBe('purchased');
  });

  test('a TEST notification is answered with 200', async () => {
    expect((await sendNotification('TEST')).status).toBe(200);
  });
});
