import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS } from '@/domain/time/durations';

import { suspendAndResumeApp } from '../../../test/support/app-lifecycle';
import { launchApp, passGate } from '../../../test/support/launch-app';
import { findLiveView, launchOnTrialDay } from '../../../test/support/purchase-screens';
import { createTestPhone, type TestPhone } from '../../../test/support/test-phone';
import { openRoute } from '../../../test/support/user-actions';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('the trial', () => {
  test('is disclosed during onboarding, before any store call', async () => {
    const methodNames = ['getPrice', 'recoverPurchase', 'watchTransactions'] as const;
    const storeCalls = methodNames.map((name) => jest.spyOn(phone.purchaseService, name));
    await launchApp(phone);

    await passGate('warning');

    expect(await screen.findByText(/free for 7 days.*one-time purchase/)).toBeOnTheScreen();
    storeCalls.forEach((storeCall) => expect(storeCall).not.toHaveBeenCalled());
  });

  test('shows its remaining days and Restore in Settings', async () => {
    await launchOnTrialDay(phone, 4);
    await findLiveView();

    await openRoute('/settings');

    expect(await screen.findByText('3 days left in your free trial')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeEnabled();
  });

  test('ends on return to the foreground', async () => {
    await launchOnTrialDay(phone, 6);
    await findLiveView();

    await suspendAndResumeApp(phone, DAY_MS);

    expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
    expect(phone.camera.isRunning()).toBe(false);
  });

  test('mounts the paywall once when it ends in Live View', async () => {
    const getPrice = jest.spyOn(phone.purchaseService, 'getPrice');
    await launchOnTrialDay(phone, 6);
    await findLiveView();

    await suspendAndResumeApp(phone, DAY_MS);
    await screen.findByText('Buy for $4.99');

    expect(getPrice).toHaveBeenCalledTimes(1);
  });

  test.each([[['/filter']], [['/settings', '/about']]])(
    'leaves only the paywall when it ends under %j',
    async (routes) => {
      await launchOnTrialDay(phone, 6);
      await findLiveView();
      for (const route of routes) {
        await openRoute(route);
      }

      await suspendAndResumeApp(phone, DAY_MS);

      expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
      expect(router.canGoBack()).toBe(false);
    },
  );
});
