import { createPurchaseFixture, type PurchaseFixture } from './purchase-fixture';

let fixture: PurchaseFixture;

function createResponse(status: number, text: string) {
  return { status, getHeader: () => null, body: new TextEncoder().encode(text) };
}

beforeEach(async () => {
  fixture = await createPurchaseFixture();
});

afterEach(() => fixture?.backend.destroyBackend());

describe('a buyer stays unlocked', () => {
  beforeEach(() => fixture.device.launchOnDay(0).buyUnlock());

  async function expectUnlockedAfterCheck() {
    expect(await fixture.device.launchOnDay(30).reconcilePurchase()).toBe('purchased');
    expect(await fixture.device.launchOnDay(30).loadIsPurchased()).toBe(true);
  }

  test('with no backend and no store', async () => {
    const { instance, account } = fixture;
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
    const { device } = fixture;
    device.postJson.mockResolvedValue(createResponse(status, text));

    await expectUnlockedAfterCheck();
  });

  test('when the backend has lost its rows and the store lists nothing', async () => {
    const { backend, device } = fixture;
    await backend.database.queryRows('TRUNCATE purchases');
    jest.spyOn(device.storeBilling, 'listOwnedTransactions').mockResolvedValue([]);

    await expectUnlockedAfterCheck();
  });

  test('when secure storage and the store both fail', async () => {
    const { account, device } = fixture;
    jest.spyOn(device.secureStorage, 'readSecret').mockRejectedValue(new Error('Keystore error'));
    account.behavior = 'unreachable';

    await expectUnlockedAfterCheck();
  });
});
