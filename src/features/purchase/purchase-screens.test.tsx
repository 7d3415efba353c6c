import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS } from '@/domain/entitlement/trial';
import { createPurchaseStorage } from '@/use-cases/purchase/purchase-storage';

import { OFFLINE, WIFI } from '../../../dev/fakes/fake-network-monitor';
import { moveInstallDate } from '../../../test/support/install-date';
import {
  accessDatabase,
  launchApp,
  launchPastGates,
  passGate,
} from '../../../test/support/launch-app';
import { createTestPhone } from '../../../test/support/test-phone';
import { openRoute, pressButton } from '../../../test/support/user-actions';

const PURCHASED = { status: 'purchased', entitlementToken: 'token' } as const;

let phone: Awaited<ReturnType<typeof createTestPhone>>;

beforeEach(async () => {
  phone = await createTestPhone();
  // Offline, Live View starts no download.
  phone.networkMonitor.setStatus(OFFLINE);
});

async function launchOnTrialDay(daysAgo: number) {
  await moveInstallDate(phone, { daysAgo });
  return launchPastGates(phone);
}

function storePurchase() {
  const checkedAtMs = phone.clock.getTimeMs() - 20 * DAY_MS;
  return accessDatabase(phone, (database) =>
    createPurchaseStorage(database, phone.secureStorage).savePurchase('token', checkedAtMs),
  );
}

async function spendTimeInBackground(durationMs: number) {
  await act(async () => phone.appLifecycle.setIsInForeground(false));
  phone.clock.shiftWallTime(durationMs);
  await act(async () => phone.appLifecycle.setIsInForeground(true));
}

function findLiveView() {
  return screen.findByTestId('live-view-screen');
}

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
    await launchOnTrialDay(4);
    await findLiveView();

    await openRoute('/settings');

    expect(await screen.findByText('3 days left in your free trial')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeEnabled();
  });

  test('ends on return to the foreground', async () => {
    await launchOnTrialDay(6);
    await findLiveView();

    await spendTimeInBackground(DAY_MS);

    expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
    expect(phone.camera.isRunning()).toBe(false);
  });

  test('mounts the paywall once when it ends in Live View', async () => {
    const getPrice = jest.spyOn(phone.purchaseService, 'getPrice');
    await launchOnTrialDay(6);
    await findLiveView();

    await spendTimeInBackground(DAY_MS);
    await screen.findByText('Buy for $4.99');

    expect(getPrice).toHaveBeenCalledTimes(1);
  });

  test.each([[['/filter']], [['/settings', '/about']]])(
    'leaves only the paywall when it ends under %j',
    async (routes) => {
      await launchOnTrialDay(6);
      await findLiveView();
      for (const route of routes) {
        await openRoute(route);
      }

      await spendTimeInBackground(DAY_MS);

      expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
      expect(router.canGoBack()).toBe(false);
    },
  );
});

describe('the paywall', () => {
  test.each([
    ['cancelled', /Cancelled/],
    ['pending', /waiting for approval/],
    ['declined', /couldn’t take the payment/],
    ['unreachable', /store can’t be reached/],
    ['unrecorded', /won’t be charged again/],
  ] as const)('stays and explains a purchase that is %s', async (outcome, expectedText) => {
    phone.purchaseService.setOutcome(outcome);
    await launchOnTrialDay(8);

    await pressButton(/^Buy/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByTestId('paywall-screen')).toBeOnTheScreen();
  });

  test('keeps explaining a deferred request, which the store does not list', async () => {
    jest.spyOn(phone.purchaseService, 'buyUnlock').mockResolvedValue({ status: 'deferred' });
    await launchOnTrialDay(8);
    await pressButton(/^Buy/);

    await spendTimeInBackground(0);

    expect(await screen.findByText(/sent for approval/)).toBeOnTheScreen();
  });

  test('replaces a store error when the payment turns out to have been taken', async () => {
    phone.purchaseService.setOutcome('unreachable');
    await launchOnTrialDay(8);
    await pressButton(/^Buy/);
    await screen.findByText(/store can’t be reached/);
    jest
      .spyOn(phone.purchaseService, 'recoverPurchase')
      .mockResolvedValue({ status: 'unrecorded' });

    await spendTimeInBackground(0);

    expect(await screen.findByText(/won’t be charged again/)).toBeOnTheScreen();
  });

  test('explains that there is nothing to restore', async () => {
    await launchOnTrialDay(8);

    await pressButton('Restore purchase');

    expect(await screen.findByText(/No purchase was found/)).toBeOnTheScreen();
  });

  test('disables Buy and Restore while the payment sheet is open', async () => {
    jest.spyOn(phone.purchaseService, 'buyUnlock').mockReturnValue(new Promise(() => undefined));
    await launchOnTrialDay(8);

    await pressButton(/^Buy/);

    expect(screen.getByRole('button', { name: /^Buy/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  test.each([
    ['Settings', '/settings'],
    ['Downloads', '/downloads'],
    ['About', '/about'],
  ])('opens %s', async (name, expectedPathname) => {
    const app = await launchOnTrialDay(8);

    await pressButton(name);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('gives way to Live View after a purchase in Settings', async () => {
    await launchOnTrialDay(8);
    await pressButton('Settings');

    await pressButton(/^Buy/);

    expect(await findLiveView()).toBeOnTheScreen();
  });
});

describe('an unrecorded payment completes', () => {
  async function payDuringOutage() {
    phone.purchaseService.setOutcome('unrecorded');
    await pressButton(/^Buy/);
    await screen.findByText(/won’t be charged again/);
    jest.spyOn(phone.purchaseService, 'recoverPurchase').mockResolvedValue(PURCHASED);
  }

  test('with Check again, which replaces Buy', async () => {
    await launchOnTrialDay(8);
    await payDuringOutage();
    expect(screen.queryByRole('button', { name: /^Buy/ })).not.toBeOnTheScreen();

    await pressButton('Check again');

    expect(await findLiveView()).toBeOnTheScreen();
  });

  test('when the network returns', async () => {
    await launchOnTrialDay(8);
    await payDuringOutage();

    await act(async () => phone.networkMonitor.setStatus(WIFI));

    expect(await findLiveView()).toBeOnTheScreen();
  });

  test('on return to the foreground', async () => {
    await launchOnTrialDay(8);
    await payDuringOutage();

    await spendTimeInBackground(0);

    expect(await findLiveView()).toBeOnTheScreen();
  });

  test('when the store delivers it again', async () => {
    const watchTransactions = jest.spyOn(phone.purchaseService, 'watchTransactions');
    await launchOnTrialDay(8);
    await payDuringOutage();
    const [deliverTransaction] = watchTransactions.mock.lastCall;

    await act(async () => deliverTransaction());

    expect(await findLiveView()).toBeOnTheScreen();
  });

  test('after 30 seconds on the paywall', async () => {
    await launchOnTrialDay(8);
    await screen.findByTestId('paywall-screen');
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    await payDuringOutage();

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByTestId('live-view-screen')).toBeOnTheScreen();
  });
});

describe('a buyer', () => {
  test('opens Live View on day 30 in airplane mode', async () => {
    await storePurchase();
    phone.purchaseService.setOutcome('unreachable');

    await launchOnTrialDay(30);

    expect(await findLiveView()).toBeOnTheScreen();
  });

  test('opens Live View without waiting for secure storage', async () => {
    await storePurchase();
    jest.spyOn(phone.secureStorage, 'readSecret').mockReturnValue(new Promise(() => undefined));

    await launchOnTrialDay(30);

    expect(await findLiveView()).toBeOnTheScreen();
  });

  test('with only a token never sees the paywall when secure storage takes 2 s', async () => {
    jest
      .spyOn(phone.secureStorage, 'readSecret')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 2000, 'token')));
    // The paywall asks for the price as soon as it mounts.
    const getPrice = jest.spyOn(phone.purchaseService, 'getPrice');

    await launchOnTrialDay(30);

    expect(await findLiveView()).toBeOnTheScreen();
    expect(getPrice).not.toHaveBeenCalled();
  });

  test('is thanked in Settings, and not offered Buy', async () => {
    await storePurchase();
    await launchOnTrialDay(30);
    await findLiveView();

    await openRoute('/settings');

    expect(await screen.findByText(/Unlocked for good/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).not.toBeOnTheScreen();
  });

  test('who was refunded is told so on the paywall', async () => {
    await storePurchase();
    jest.spyOn(phone.purchaseService, 'checkEntitlement').mockResolvedValue('refunded');

    await launchOnTrialDay(30);

    expect(await screen.findByText(/was refunded/)).toBeOnTheScreen();
  });
});
