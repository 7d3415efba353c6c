import { screen } from '@testing-library/react-native';

import { suspendAndResumeApp } from '../../../test/support/app-lifecycle';
import { findLiveView, launchOnTrialDay } from '../../../test/support/purchase-screens';
import { createTestPhone, type TestPhone } from '../../../test/support/test-phone';
import { pressButton } from '../../../test/support/user-actions';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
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
    await launchOnTrialDay(phone, 8);

    await pressButton(/^Buy/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByTestId('paywall-screen')).toBeOnTheScreen();
  });

  test('keeps explaining a deferred request, which the store does not list', async () => {
    jest.spyOn(phone.purchaseService, 'buyUnlock').mockResolvedValue({ status: 'deferred' });
    await launchOnTrialDay(phone, 8);
    await pressButton(/^Buy/);

    await suspendAndResumeApp(phone);

    expect(await screen.findByText(/sent for approval/)).toBeOnTheScreen();
  });

  test('replaces a store error when the payment turns out to have been taken', async () => {
    phone.purchaseService.setOutcome('unreachable');
    await launchOnTrialDay(phone, 8);
    await pressButton(/^Buy/);
    await screen.findByText(/store can’t be reached/);
    jest
      .spyOn(phone.purchaseService, 'recoverPurchase')
      .mockResolvedValue({ status: 'unrecorded' });

    await suspendAndResumeApp(phone);

    expect(await screen.findByText(/won’t be charged again/)).toBeOnTheScreen();
  });

  test('explains that there is nothing to restore', async () => {
    await launchOnTrialDay(phone, 8);

    await pressButton('Restore purchase');

    expect(await screen.findByText(/No purchase was found/)).toBeOnTheScreen();
  });

  test('disables Buy and Restore while the payment sheet is open', async () => {
    jest.spyOn(phone.purchaseService, 'buyUnlock').mockReturnValue(new Promise(() => undefined));
    await launchOnTrialDay(phone, 8);

    await pressButton(/^Buy/);

    expect(screen.getByRole('button', { name: /^Buy/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  test.each([
    ['Settings', '/settings'],
    ['Downloads', '/downloads'],
    ['About', '/about'],
  ])('opens %s', async (name, expectedPathname) => {
    const app = await launchOnTrialDay(phone, 8);

    await pressButton(name);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('gives way to Live View after a purchase in Settings', async () => {
    await launchOnTrialDay(phone, 8);
    await pressButton('Settings');

    await pressButton(/^Buy/);

    expect(await findLiveView()).toBeOnTheScreen();
  });
});
