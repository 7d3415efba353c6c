import { ENTITLEMENT_TOKEN_KEY } from '@/use-cases/purchase/purchase-storage';

import { createPurchaseFixture, type PurchaseFixture } from './purchase-fixture';
import { createNodeHttpClient } from '../../dev/node/node-http-client';
import { createPlayError } from '../../dev/stores/stand-in-play-api';

let fixture: PurchaseFixture;

beforeEach(async () => {
  fixture = await createPurchaseFixture();
});

afterEach(() => fixture?.backend.destroyBackend());

describe('an interrupted purchase', () => {
  test('stays unfinished and locked while the backend cannot verify it', async () => {
    const { backend, account, device } = fixture;
    backend.playApi.failures.set('get', createPlayError(503, 'backendError'));

    expect(await device.launchOnDay(0).buyUnlock()).toBe('unrecorded');
    expect(account.payments).toMatchObject([{ isFinished: false }]);
    expect(await device.launchOnDay(0).loadIsPurchased()).toBe(false);
  });

  test('is not charged again by another Buy', async () => {
    const { instance, account, device } = fixture;
    await instance.stopInstance();
    await device.launchOnDay(0).buyUnlock();

    expect(await device.launchOnDay(0).buyUnlock()).toBe('unrecorded');
    expect(account.payments).toHaveLength(1);
  });

  // Each function leaves the state that a kill at its point would leave.
  const interruptions = {
    'before the proof is sent'() {
      fixture.device.postJson.mockRejectedValueOnce(new Error('Killed'));
    },
    "before the backend's answer arrives"() {
      fixture.device.postJson.mockImplementationOnce(async (request) => {
        await createNodeHttpClient().postJson(request);
        throw new Error('Killed');
      });
    },
    'before the token is stored'() {
      jest
        .spyOn(fixture.device.secureStorage, 'writeSecret')
        .mockRejectedValueOnce(new Error('Killed'));
    },
    'before the record is stored'() {
      jest.spyOn(fixture.device.connection, 'queryRows').mockRejectedValueOnce(new Error('Killed'));
    },
    'after finishing, before anything is stored'() {
      interruptions['before the token is stored']();
      interruptions['before the record is stored']();
    },
  };

  test.each(Object.entries(interruptions))(
    'completes by itself after a kill %s',
    async (_point, arrangeInterruption) => {
      const { backend, account, device } = fixture;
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
    const { device } = fixture;
    await fixture.buyAndGetRefund();
    await device.launchOnDay(1).reconcilePurchase();
    interruptions['before the record is stored']();

    await device.launchOnDay(1).buyUnlock();

    expect(await device.launchOnDay(2).loadIsPurchased()).toBe(true);
  });
});
