import { createStorePurchaseService } from '@/adapters/store-purchase-service';
import { openAppDatabase } from '@/database/app-database';
import { DAY_MS } from '@/domain/time/durations';
import { createPurchaseManager } from '@/use-cases/purchase/purchase-manager';

import { createFakeSecureStorage } from '../../dev/fakes/fake-secure-storage';
import { createNodeHttpClient } from '../../dev/node/node-http-client';
import { openNodeSqliteConnection } from '../../dev/node/node-sqlite-connection';
import {
  createStandInStoreBilling,
  createStoreAccount,
  type StoreAccount,
} from '../../dev/stores/stand-in-store-billing';
import { createTestBackend } from '../../server/test-support/test-backend';

const APPLE_PURCHASE = { originalTransactionId: '1', signedDate: Date.UTC(2026, 4, 1) };

export type PurchaseFixture = Awaited<ReturnType<typeof createPurchaseFixture>>;

async function createDevice(account: StoreAccount, backendUrl: string) {
  const connection = openNodeSqliteConnection(':memory:');
  const database = await openAppDatabase(connection);
  const storeBilling = createStandInStoreBilling(account);
  const httpClient = createNodeHttpClient();
  const secureStorage = createFakeSecureStorage();

  /** Starts a new process on the same storage, on the given day of the device's clock. */
  function launchOnDay(day: number) {
    return createPurchaseManager(database, {
      clock: { getTimeMs: () => day * DAY_MS, getMonotonicTimeMs: () => 0 },
      purchaseService: createStorePurchaseService({ storeBilling, httpClient, backendUrl }),
      secureStorage,
    });
  }

  const postJson = jest.spyOn(httpClient, 'postJson');
  return { connection, storeBilling, secureStorage, postJson, launchOnDay };
}

/** Connects the real purchase manager, PurchaseService, server and PostgreSQL to stand-in stores. */
export async function createPurchaseFixture() {
  const backend = await createTestBackend();
  const instance = await backend.startInstance();
  const account = createStoreAccount();
  const device = await createDevice(account, instance.url);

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

  return {
    backend,
    instance,
    account,
    device,
    createSecondDevice: () => createDevice(account, instance.url),
    sendAppleNotification,
    buyAndGetRefund,
  };
}
