import { act } from '@testing-library/react-native';

import type { TestPhone } from './test-phone';

/** Moves the app to the background, advances the clock by `durationMs`, and returns. */
export async function suspendAndResumeApp(phone: TestPhone, durationMs = 0) {
  await act(async () => phone.appLifecycle.setIsInForeground(false));
  phone.clock.shiftWallTime(durationMs);
  await act(async () => phone.appLifecycle.setIsInForeground(true));
}
