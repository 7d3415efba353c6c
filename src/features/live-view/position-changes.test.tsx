import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time/durations';

import { suspendAndResumeApp } from '../../../test/support/app-lifecycle';
import { launchPastGates } from '../../../test/support/launch-app';
import {
  expectAnchorAt,
  launchWithMountains,
  MOUNT_MERON,
  SCREEN_CENTER,
} from '../../../test/support/live-view';
import { createTestPhone } from '../../../test/support/test-phone';
import { pressButton } from '../../../test/support/user-actions';

const LOCATING_TEXT = 'Finding your location…';
const MOUNT_TABOR = { latitude: 32.687, longitude: 35.39 };

describe('a return to Live View before the next fix', () => {
  async function resumeWithoutFix(durationMs: number) {
    const { phone } = await launchWithMountains();
    phone.locationService.setPosition(null);
    await suspendAndResumeApp(phone, durationMs);
    return phone;
  }

  test('after an hour, says that the location is being found', async () => {
    await resumeWithoutFix(HOUR_MS);

    expect(screen.getByText(LOCATING_TEXT)).toBeOnTheScreen();
  });

  test('after a minute, shows no banner', async () => {
    await resumeWithoutFix(60_000);

    expect(screen.queryByText(LOCATING_TEXT)).not.toBeOnTheScreen();
  });

  test('removes the banner when the fix arrives', async () => {
    const phone = await resumeWithoutFix(HOUR_MS);

    await act(async () => phone.locationService.setPosition(MOUNT_TABOR));

    expect(screen.queryByText(LOCATING_TEXT)).not.toBeOnTheScreen();
  });
});

test.each([
  ['More', 'menuitem'],
  [/^Compass/, 'button'],
])('before the first fix, Freeze is disabled behind the button %s', async (buttonName, role) => {
  await launchPastGates(await createTestPhone({ position: null }));

  await pressButton(buttonName);

  expect(screen.getByRole(role, { name: 'Freeze' })).toBeDisabled();
});

test('a landmark picked before a move is aligned from the new position', async () => {
  const { phone } = await launchWithMountains();
  await pressButton(/^Compass/);
  await pressButton('Pick a landmark');
  await pressButton(/Mount Meron/);
  phone.clock.shiftWallTime(HOUR_MS);
  await act(async () => phone.locationService.setPosition({ latitude: 32.618, longitude: 35.358 }));
  // From there Mount Meron is at 7.05°: 195 + 609.65 × tan(7.05° − 14°).
  await expectAnchorAt(MOUNT_MERON, { x: 120.7 });

  await pressButton('Set');

  await expectAnchorAt(MOUNT_MERON, SCREEN_CENTER);
});
