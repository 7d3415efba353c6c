import { ENTITLEMENT_TOKEN_KEY } from '@/use-cases/purchase/purchase-storage';

import { createPurchaseFixture, type PurchaseFixture } from './purchase-fixture';

let fixture: PurchaseFixture;

beforeEach(async () => {
  fixture = await createPurchaseFixture();
});

afterEach(() => fixture?.backend.destroyBackend());

describe('buying', () => {
  test('a recorded payment is finished, and unlocks later launches', async () => {
    const { account, device } = fixture;
    await device.launchOnDay(0).buyUnlock();

    expect(account.payments).toMatchObject([{ isFinished: true }]);
    expect(await device.launchOnDay(30).loadIsPurchased()).toBe(true);
  });

  test('the token is in secure storage and not in the app database', async () => {
    const { backend, account, device } = fixture;
    await device.launchOnDay(0).buyUnlock();

    const [{ entitlement_token: token }] = await backend.listRows();
    const rows = await device.connection.queryRows('SELECT * FROM stored_values', []);
    expect(await device.secureStorage.readSecret(ENTITLEMENT_TOKEN_KEY)).toBe(token);
    expect(JSON.stringify(rows)).not.toContain(token);
    expect(JSON.stringify(rows)).not.toContain(account.payments[0].proof.purchaseToken);
  });

  test('a forged proof is neither finished nor unlocked', async () => {
    const { account, device } = fixture;
    account.issueProof = () => ({ store: 'google', purchaseToken: 'forged' });

    expect(await device.launchOnDay(0).buyUnlock()).toBe('rejected');
    expect(account.payments).toMatchObject([{ isFinished: false }]);
    expect(await device.launchOnDay(0).loadIsPurchased()).toBe(false);
  });

  test('a pending payment is not requested again', async () => {
    const { account, device } = fixture;
    account.behavior = 'pending';
    await device.launchOnDay(0).buyUnlock();

    expect(await device.launchOnDay(0).buyUnlock()).toBe('pending');
    expect(account.payments).toHaveLength(1);
  });

  test('a pending payment unlocks by itself once it is approved', async () => {
    const { account, device } = fixture;
    account.behavior = 'pending';
    await device.launchOnDay(0).buyUnlock();

    account.payments[0].isPending = false;

    expect(await device.launchOnDay(1).reconcilePurchase()).toBe('purchased');
  });

  test("the store's already-owned answer restores the purchase", async () => {
    const { device } = fixture;
    await (await fixture.createSecondDevice()).launchOnDay(0).buyUnlock();
    jest.spyOn(device.storeBilling, 'requestPayment').mockResolvedValue({ status: 'alreadyOwned' });

    expect(await device.launchOnDay(1).buyUnlock()).toBe('purchased');
  });
});
