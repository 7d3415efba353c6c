import { screen } from '@testing-library/react-native';

import { moveInstallDate } from './install-date';
import { launchPastGates } from './launch-app';
import type { TestPhone } from './test-phone';
import { OFFLINE } from '../../dev/fakes/fake-network-monitor';

/** Launches `daysAgo` days after the install. The phone is offline, so no download starts. */
export async function launchOnTrialDay(phone: TestPhone, daysAgo: number) {
  phone.networkMonitor.setStatus(OFFLINE);
  await moveInstallDate(phone, { daysAgo });
  return launchPastGates(phone);
}

export function findLiveView() {
  return screen.findByTestId('live-view-screen');
}
