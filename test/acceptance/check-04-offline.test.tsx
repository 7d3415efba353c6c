import { screen } from '@testing-library/react-native';

import { OFFLINE } from '../../dev/fakes/fake-network-monitor';
import { launchPastGates } from '../support/launch-app';
import { launchLiveView } from '../support/live-view';
import { createTestPhone } from '../support/test-phone';
import { pressButton } from '../support/user-actions';

async function relaunchInAirplaneMode() {
  const phone = await createTestPhone();
  const app = await launchLiveView(phone);
  app.unmount();

  phone.networkMonitor.setStatus(OFFLINE);
  phone.host.interceptRequest = (request) => {
    request.socket.destroy();
    return true;
  };
  await launchPastGates(phone);
}

describe('acceptance check 4', () => {
  test('a ready region shows labels after a relaunch in airplane mode', async () => {
    await relaunchInAirplaneMode();

    expect(await screen.findByText('Khan al-Tujjar')).toBeOnTheScreen();
  });

  test('a label opens its details with "Description needs internet"', async () => {
    await relaunchInAirplaneMode();

    await pressButton(/^Khan al-Tujjar,/);

    expect(await screen.findByText('Description needs internet')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Khan al-Tujjar' })).toBeOnTheScreen();
  });
});
