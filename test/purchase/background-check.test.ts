import { ENTITLEMENT_TOKEN_KEY } from '@/use-cases/purchase/purchase-storage';

import { createPurchaseFixture, type PurchaseFixture } from './purchase-fixture';

let fixture: PurchaseFixture;

beforeEach(async () => {
  fixture = await createPurchaseFixture();
});

afterEach(() => fixture?.backend.destroyBackend());

describe('the background check', () => {
  test('records the purchase again when the backend has lost its rows', async () => {
    const { backend, device } = fixture;
    await device.launchOnDay(0).buyUnlock();
    await backend.database.queryRows('TRUNCATE purchases');

    await device.launchOnDay(1).reconcilePurchase();

    const token = await device.secureStorage.readSecret(ENTITLEMENT_TOKEN_KEY);
    expect(await backend.listRows()).toMatchObject([{ entitlement_token: token }]);
  });

  test('asks the backend once a day', async () => {
    const { device } = fixture;
    await device.launchOnDay(0).buyUnlock();
    device.postJson.mockClear();

    for (const day of [0.5, 1, 1.5]) {
      await device.launchOnDay(day).reconcilePurchase();
    }

    expect(device.postJson).toHaveBeenCalledTimes(1);
  });

  test.each([1, -300])('locks a refunded purchase on day %d of the clock', async (day) => {
    const { device } = fixture;
    await fixture.buyAndGetRefund();

    expect(await device.launchOnDay(day).reconcilePurchase()).toBe('refunded');
    expect(await device.launchOnDay(day).loadIsPurchased()).toBe(false);
  });

  test('locks at the next check when the refunded token could not be deleted', async () => {
    const { device } = fixture;
    await fixture.buyAndGetRefund();
    jest.spyOn(device.secureStorage, 'deleteSecret').mockRejectedValueOnce(new Error('Killed'));
    await device.launchOnDay(1).reconcilePurchase();

    await device.launchOnDay(2).reconcilePurchase();

    expect(await device.launchOnDay(2).loadIsPurchased()).toBe(false);
  });

  test('unlocks again after a reversed refund', async () => {
    const { device } = fixture;
    await fixture.buyAndGetRefund();
    await device.launchOnDay(1).reconcilePurchase();

    await fixture.sendAppleNotification('REFUND_REVERSED', 3);

    expect(await device.launchOnDay(1).reconcilePurchase()).toBe('purchased');
  });

  test('keeps a purchase that followed a refund', async () => {
    const { account, device } = fixture;
    await fixture.buyAndGetRefund();
    await device.launchOnDay(1).reconcilePurchase();

    await device.launchOnDay(1).buyUnlock();

    expect(account.payments).toHaveLength(2);
    expect(await device.launchOnDay(30).reconcilePurchase()).toBe('purchased');
  });

  test('does not lock when the user has bought again on another device', async () => {
    const { device } = fixture;
    await fixture.buyAndGetRefund();
    await (await fixture.createSecondDevice()).launchOnDay(0).buyUnlock();
    await device.storeBilling.syncTransactions();

    expect(await device.launchOnDay(1).reconcilePurchase()).toBe('purchased');
  });
});
