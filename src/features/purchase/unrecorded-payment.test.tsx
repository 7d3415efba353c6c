import { act, screen } from '@testing-library/react-native';

import { WIFI } from '../../../dev/fakes/fake-network-monitor';
import { suspendAndResumeApp } from '../../../test/support/app-lifecycle';
import { findLiveView, launchOnTrialDay } from '../../../test/support/purchase-screens';
import { createTestPhone, type TestPhone } from '../../../test/support/test-phone';
import { pressButton } from '../../../test/support/user-actions';

const PURCHASED = { status: 'purchased', entitlementToken: 'token' } as const;

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('an unrecorded payment completes', () => {
  async function payDuringOutage() {
    phone.purchaseService.setOutcome('unrecorded');
    await pressButton(/^Buy/);
    await screen.findByText(/won’t be charged again/);
    jest.spyOn(phone.purchaseService, 'recoverPurchase').mockResolvedValue(PURCHASED);
  }

  test('with Check again, which replaces Buy', async () => {
    await launchOnTrialDay(phone, 8);
    await payDuringOutage();
    expect(screen.queryByRole('button', { name: /^Buy/ })).not.toBeOnTheScreen();

    await pressButton('Check again');

    expect(await findLiveView()).toBeOnTheScreen();
  });

  test('when the network returns', async () => {
    await launchOnTrialDay(phone, 8);
    await payDuringOutage();

    await act(async () => phone.networkMonitor.setStatus(WIFI));

    expect(await findLiveView()).toBeOnTheScreen();
  });

  test('on return to the foreground', async () => {
    await launchOnTrialDay(phone, 8);
    await payDuringOutage();

    await suspendAndResumeApp(phone);

    expect(await findLiveView()).toBeOnTheScreen();
  });

  test('when the store delivers it again', async () => {
    const watchTransactions = jest.spyOn(phone.purchaseService, 'watchTransactions');
    await launchOnTrialDay(phone, 8);
    await payDuringOutage();
    const [deliverTransaction] = watchTransactions.mock.lastCall;

    await act(async () => deliverTransaction());

    expect(await findLiveView()).toBeOnTheScreen();
  });

  test('after 30 seconds on the paywall', async () => {
    await launchOnTrialDay(phone, 8);
    await screen.findByTestId('paywall-screen');
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    await payDuringOutage();

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByTestId('live-view-screen')).toBeOnTheScreen();
  });
});
