// The real purchase manager, PurchaseService, server and PostgreSQL, with stand-in stores.
import { createStorePurchaseService } from '@/adapters/store-purchase-service';
import { openAppDatabase } from '@/database/app-database';
import { createPurchaseManager } from '@/use-cases/purchase/purchase-manager';
import { ENTITLEMENT_TOKEN_KEY } from '@/use-cases/purchase/purchase-storage';

import { createFakeSecureStorage } from '../../dev/fakes/fake-secure-storage';
import { createNodeHttpClient } from '../../dev/node/node-http-client';
import { openNodeSqliteConnection } from '../../dev/node/node-sqlite-connection';
import { createPlayError } from '../../dev/stores/stand-in-play-api';
import {
  createStandInStoreBilling,
  createStoreAccount,
  type StoreAccount,
} from '../../dev/stores/stand-in-store-billing';
import {
  createTestBackend,
  type TestBackend,
  type TestInstance,
} from '../../server/test-support/test-backend';

const DAY_MS = 86_400_000;
const APPLE_PURCHASE = { originalTransactionId: '1', signedDate: Date.UTC(2026, 4, 1) };

let backend: TestBackend;
let instance: TestInstance;
let account: StoreAccount;
let device: Awaited<ReturnType<typeof createDevice>>;

async function createDevice() {
  const connection = openNodeSqliteConnection(':memory:');
  const database = await openAppDatabase(connection);
  const storeBilling = createStandInStoreBilling(account);
  const httpClient = createNodeHttpClient();
  const secureStorage = createFakeSecureStorage();

  /** Starts a new process on the same storage, on the given day of the device's clock. */
  function launchOnDay(day: number) {
    const backendUrl = instance.url;
    return createPurchaseManager(database, {
      clock: { getTimeMs: () => day * DAY_MS, getMonotonicTimeMs: () => 0 },
      purchaseService: createStorePurchaseService({ storeBilling, httpClient, backendUrl }),
      secureStorage,
    });
  }

  const postJson = jest.spyOn(httpClient, 'postJson');
  return { connection, storeBilling, secureStorage, postJson, launchOnDay };
}

function issueAppleProof(transaction?: object) {
  return {
    store: 'apple',
    purchaseToken: backend.appleSigner.signTransaction(transaction),
  } as const;
}

async function sendAppleNotification(notificationType: string, dayOfMay: number) {
  const transaction = { ...APPLE_PURCHASE, signedDate: Date.UTC(2026, 4, dayOfMay) };
  await instance.sendAppleNotification(
    backend.appleSigner.signNotification(notificationType, transaction),
  );
}

async function buyAndGetRefund() {
  account.issueProof = () => issueAppleProof(APPLE_PURCHASE);
  await device.launchOnDay(0).buyUnlock();
  await sendAppleNotification('REFUND', 2);
  account.issueProof = () => issueAppleProof();
}

function createResponse(status: number, text: string) {
  return { status, getHeader: () => null, body: new TextEncoder().encode(text) };
}

beforeEach(async () => {
  backend = await createTestBackend();
  instance = await backend.startInstance();
  account = createStoreAccount();
  device = await createDevice();
});

afterEach(() => backend?.destroyBackend());

describe('buying', () => {
  test('a recorded payment is finished, and unlocks later launches', async () => {
    await device.launchOnDay(0).buyUnlock();

    expect(account.payments).toMatchObject([{ isFinished: true }]);
    expect(await device.launchOnDay(30).loadIsPurchased()).toBe(true);
  });

  test('the token is in secure storage and not in the app database', async () => {
    await device.launchOnDay(0).buyUnlock();

    const [{ entitlement_token: token }] = await backend.listRows();
    const rows = await device.connection.queryRows('SELECT * FROM stored_values', []);
    expect(await device.secureStorage.readSecret(ENTITLEMENT_TOKEN_KEY)).toBe(token);
    expect(JSON.stringify(rows)).not.toContain(token);
    expect(JSON.stringify(rows)).not.toContain(account.payments[0].proof.purchaseToken);
  });

  test('a forged proof is neither finished nor unlocked', async () => {
    account.issueProof = () => ({ store: 'google', purchaseToken: 'forged' });

    expect(await device.launchOnDay(0).buyUnlock()).toBe('rejected');
    expect(account.payments).toMatchObject([{ isFinished: false }]);
    expect(await device.launchOnDay(0).loadIsPurchased()).toBe(false);
  });

  test('a pending payment is not requested again', async () => {
    account.behavior = 'pending';
    await device.launchOnDay(0).buyUnlock();

    expect(await device.launchOnDay(0).buyUnlock()).toBe('pending');
    expect(account.payments).toHaveLength(1);
  });

  test('a pending payment unlocks by itself once it is approved', async () => {
    account.behavior = 'pending';
    await device.launchOnDay(0).buyUnlock();

    account.payments[0].isPending = false;

    expect(await device.launchOnDay(1).reconcilePurchase()).toBe('purchased');
  });

  test("the store's already-owned answer restores the purchase", async () => {
    await (await createDevice()).launchOnDay(0).buyUnlock();
    jest.spyOn(device.storeBilling, 'requestPayment').mockResolvedValue({ status: 'alreadyOwned' });

    expect(await device.launchOnDay(1).buyUnlock()).toBe('purchased');
  });
});

describe('an interrupted purchase', () => {
  test('stays unfinished and locked while the backend cannot verify it', async () => {
    backend.playApi.failures.set('get', createPlayError(503, 'backendError'));

    expect(await device.launchOnDay(0).buyUnlock()).toBe('unrecorded');
    expect(account.payments).toMatchObject([{ isFinished: false }]);
    expect(await device.launchOnDay(0).loadIsPurchased()).toBe(false);
  });

  test('is not charged again by another Buy', async () => {
    await instance.stopInstance();
    await device.launchOnDay(0).buyUnlock();

    expect(await device.launchOnDay(0).buyUnlock()).toBe('unrecorded');
    expect(account.payments).toHaveLength(1);
  });

  // Each function leaves the state that a kill at its point would leave.
  const interruptions = {
    'before the proof is sent'() {
      device.postJson.mockRejectedValueOnce(new Error('Killed'));
    },
    "before the backend's answer arrives"() {
      device.postJson.mockImplementationOnce(async (request) => {
        await createNodeHttpClient().postJson(request);
        throw new Error('Killed');
      });
    },
    'before the token is stored'() {
      jest.spyOn(device.secureStorage, 'writeSecret').mockRejectedValueOnce(new Error('Killed'));
    },
    'before the record is stored'() {
      jest.spyOn(device.connection, 'queryRows').mockRejectedValueOnce(new Error('Killed'));
    },
    'after finishing, before anything is stored'() {
      interruptions['before the token is stored']();
      interruptions['before the record is stored']();
    },
  };

  test.each(Object.entries(interruptions))(
    'completes by itself after a kill %s',
    async (_point, arrangeInterruption) => {
      arrangeInterruption();
      await device.launchOnDay(0).buyUnlock();

      await device.launchOnDay(1).reconcilePurchase();

      const token = await device.secureStorage.readSecret(ENTITLEMENT_TOKEN_KEY);
      expect(await device.launchOnDay(1).loadIsPurchased()).toBe(true);
      expect(account.payments).toMatchObject([{ isFinished: true }]);
      expect(await backend.listRows()).toMatchObject([{ entitlement_token: token }]);
    },
  );

  test('unlocks offline when it follows a refund and only its token was stored', async () => {
    await buyAndGetRefund();
    await device.launchOnDay(1).reconcilePurchase();
    interruptions['before the record is stored']();

    await device.launchOnDay(1).buyUnlock();

    expect(await device.launchOnDay(2).loadIsPurchased()).toBe(true);
  });
});

describe('a buyer stays unlocked', () => {
  beforeEach(() => device.launchOnDay(0).buyUnlock());

  async function expectUnlockedAfterCheck() {
    expect(await device.launchOnDay(30).reconcilePurchase()).toBe('purchased');
    expect(await device.launchOnDay(30).loadIsPurchased()).toBe(true);
  }

  test('with no backend and no store', async () => {
    await instance.stopInstance();
    account.behavior = 'unreachable';

    await expectUnlockedAfterCheck();
  });

  test.each([
    [200, '<html>refunded</html>'],
    [200, '{}'],
    [404, ''],
    [500, '{"status":"refunded"}'],
  ])('when the backend answers %d %s', async (status, text) => {
    device.postJson.mockResolvedValue(createResponse(status, text));

    await expectUnlockedAfterCheck();
  });

  test('when the backend has lost its rows and the store lists nothing', async () => {
    await backend.database.queryRows('TRUNCATE purchases');
    jest.spyOn(device.storeBilling, 'listOwnedTransactions').mockResolvedValue([]);

    await expectUnlockedAfterCheck();
  });

  test('when secure storage and the store both fail', async () => {
    jest.spyOn(device.secureStorage, 'readSecret').mockRejectedValue(new Error('Keystore error'));
    account.behavior = 'unreachable';

    await expectUnlockedAfterCheck();
  });
});

describe('the background check', () => {
  test('records the purchase again when the backend has lost its rows', async () => {
    await device.launchOnDay(0).buyUnlock();
    await backend.database.queryRows('TRUNCATE purchases');

    await device.launchOnDay(1).reconcilePurchase();

    const token = await device.secureStorage.readSecret(ENTITLEMENT_TOKEN_KEY);
    expect(await backend.listRows()).toMatchObject([{ entitlement_token: token }]);
  });

  test('asks the backend once a day', async () => {
    await device.launchOnDay(0).buyUnlock();
    device.postJson.mockClear();

    for (const day of [0.5, 1, 1.5]) {
      await device.launchOnDay(day).reconcilePurchase();
    }

    expect(device.postJson).toHaveBeenCalledTimes(1);
  });

  test.each([1, -300])('locks a refunded purchase on day %d of the clock', async (day) => {
    await buyAndGetRefund();

    expect(await device.launchOnDay(day).reconcilePurchase()).toBe('refunded');
    expect(await device.launchOnDay(day).loadIsPurchased()).toBe(false);
  });

  test('locks at the next check when the refunded token could not be deleted', async () => {
    await buyAndGetRefund();
    jest.spyOn(device.secureStorage, 'deleteSecret').mockRejectedValueOnce(new Error('Killed'));
    await device.launchOnDay(1).reconcilePurchase();

    await device.launchOnDay(2).reconcilePurchase();

    expect(await device.launchOnDay(2).loadIsPurchased()).toBe(false);
  });

  test('unlocks again after a reversed refund', async () => {
    await buyAndGetRefund();
    await device.launchOnDay(1).reconcilePurchase();

    await sendAppleNotification('REFUND_REVERSED', 3);

    expect(await device.launchOnDay(1).reconcilePurchase()).toBe('purchased');
  });

  test('keeps a purchase that followed a refund', async () => {
    await buyAndGetRefund();
    await device.launchOnDay(1).reconcilePurchase();

    await device.launchOnDay(1).buyUnlock();

    expect(account.payments).toHaveLength(2);
    expect(await device.launchOnDay(30).reconcilePurchase()).toBe('purchased');
  });

  test('does not lock when the user has bought again on another device', async () => {
    await buyAndGetRefund();
    await (await createDevice()).launchOnDay(0).buyUnlock();
    await device.storeBilling.syncTransactions();

    expect(await device.launchOnDay(1).reconcilePurchase()).toBe('purchased');
  });
});
