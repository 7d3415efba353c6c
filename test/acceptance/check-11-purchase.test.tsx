import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createStorePurchaseService } from '@/adapters/store-purchase-service';

import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '../../dev/postgres/temporary-database';
import { type ForkedServer, forkServer } from '../../dev/stores/forked-server';
import {
  createStandInStoreBilling,
  createStoreAccount,
  type StoreAccount,
} from '../../dev/stores/stand-in-store-billing';
import { createStandInToken } from '../../dev/stores/stand-in-token';
import { moveInstallDate } from '../support/install-date';
import { findLabels, launchPastGates } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';
import { openRoute, pressButton } from '../support/user-actions';

let database: TemporaryDatabase;
let server: ForkedServer;
let account: StoreAccount;

function issueProof() {
  return Platform.OS === 'ios'
    ? ({ store: 'apple', purchaseToken: server.appleTransactions[0] } as const)
    : ({ store: 'google', purchaseToken: createStandInToken() } as const);
}

beforeEach(async () => {
  database = await createTemporaryDatabase();
  server = await forkServer({ databaseUrl: database.url, appleTransactionCount: 1 });
  account = createStoreAccount({ issueProof });
});

afterEach(async () => {
  await server?.stopServer();
  await database?.dropDatabase();
});

/** Launches an install with empty storage, secure storage included, and an expired trial. */
async function launchExpiredInstall() {
  const phone = await createTestPhone();
  const purchaseService = createStorePurchaseService({
    storeBilling: createStandInStoreBilling(account),
    httpClient: phone.httpClient,
    backendUrl: server.url,
  });
  await moveInstallDate(phone, { daysAgo: 8 });
  const app = await launchPastGates({ ...phone, purchaseService });
  await screen.findByTestId('paywall-screen');
  return { app, phone };
}

describe('acceptance check 11', () => {
  test('the paywall blocks Live View 8 days after the install', async () => {
    const { phone } = await launchExpiredInstall();

    await openRoute('/');

    expect(screen.getByTestId('paywall-screen')).toBeOnTheScreen();
    expect(screen.queryByTestId('live-view-screen')).not.toBeOnTheScreen();
    expect(phone.camera.isRunning()).toBe(false);
  });

  test('a purchase is recorded and unlocks Live View', async () => {
    await launchExpiredInstall();

    await pressButton('Buy for $4.99');

    expect(await findLabels()).not.toHaveLength(0);
    expect(await database.queryRows('SELECT store, status FROM purchases')).toEqual([
      { store: Platform.OS === 'ios' ? 'apple' : 'google', status: 'purchased' },
    ]);
  });

  test('Restore unlocks a reinstall without a second payment', async () => {
    const { app } = await launchExpiredInstall();
    await pressButton('Buy for $4.99');
    await findLabels();
    app.unmount();
    await launchExpiredInstall();

    await pressButton('Restore purchase');

    expect(await findLabels()).not.toHaveLength(0);
    expect(account.payments).toHaveLength(1);
  });
});
