import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/durations';
import { createPurchaseStorage } from '@/use-cases/purchase/purchase-storage';

import { accessDatabase } from '../../../test/support/launch-app';
import { findLiveView, launchOnTrialDay } from '../../../test/support/purchase-screens';
import { createTestPhone, type TestPhone } from '../../../test/support/test-phone';
import { openRoute } from '../../../test/support/user-actions';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

function storePurchase() {
  const checkedAtMs = phone.clock.getTimeMs() - 20 * DAY_MS;
  return accessDatabase(phone, (database) =>
    createPurchaseStorage(database, phone.secureStorage).savePurchase('token', checkedAtMs),
  );
}

describe('a buyer', () => {
  test('opens Live View on day 30 in airplane mode', async () => {
    await storePurchase();
    phone.purchaseService.setOutcome('unreachable');

    await launchOnTrialDay(phone, 30);

    expect(await findLiveView()).toBeOnTheScreen();
  });

  test('opens Live View without waiting for secure storage', async () => {
    await storePurchase();
    let resolveRead: (token: string) => void;
    const pendingRead = new Promise<string>((resolve) => (resolveRead = resolve));
    jest.spyOn(phone.secureStorage, 'readSecret').mockReturnValue(pendingRead);

    await launchOnTrialDay(phone, 30);

    expect(await findLiveView()).toBeOnTheScreen();
    // The timeout of a pending read would keep the Jest worker alive.
    resolveRead('token');
  });

  test('with only a token never sees the paywall when secure storage takes 2 s', async () => {
    jest
      .spyOn(phone.secureStorage, 'readSecret')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 2000, 'token')));
    // The paywall asks for the price as soon as it mounts.
    const getPrice = jest.spyOn(phone.purchaseService, 'getPrice');

    await launchOnTrialDay(phone, 30);

    expect(await findLiveView()).toBeOnTheScreen();
    expect(getPrice).not.toHaveBeenCalled();
  });

  test('is thanked in Settings, and not offered Buy', async () => {
    await storePurchase();
    await launchOnTrialDay(phone, 30);
    await findLiveView();

    await openRoute('/settings');

    expect(await screen.findByText(/Unlocked for good/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).not.toBeOnTheScreen();
  });

  test('who was refunded is told so on the paywall', async () => {
    await storePurchase();
    jest.spyOn(phone.purchaseService, 'checkEntitlement').mockResolvedValue('refunded');

    await launchOnTrialDay(phone, 30);

    expect(await screen.findByText(/was refunded/)).toBeOnTheScreen();
  });
});
