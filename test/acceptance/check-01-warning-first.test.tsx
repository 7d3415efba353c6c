import { screen } from '@testing-library/react-native';

import { findLabels, launchApp, passGate } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';

function getDeviceActivity(phone) {
  return {
    isCameraRunning: phone.camera.isRunning(),
    isOrientationActive: phone.orientation.isActive(),
    isCompassActive: phone.compassService.getWatcherCount() > 0,
    isLocationActive: phone.locationService.getWatcherCount() > 0,
    isNetworkUsed: phone.host.requestPaths.length > 0,
    promptCount: phone.permissionService.getPromptCount(),
  };
}

describe('acceptance check 1', () => {
  test('a fresh launch shows the warning and the guardian note', async () => {
    await launchApp(await createTestPhone());

    expect(screen.getByText(/Stay aware of your surroundings/)).toBeOnTheScreen();
    expect(screen.getByText(/only with a parent or guardian/)).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveTextContent('I understand');
  });

  test('nothing is active and no prompt appears before "I understand"', async () => {
    const phone = await createTestPhone();

    await launchApp(phone);

    expect(getDeviceActivity(phone)).toEqual({
      isCameraRunning: false,
      isOrientationActive: false,
      isCompassActive: false,
      isLocationActive: false,
      isNetworkUsed: false,
      promptCount: 0,
    });
  });

  test('the camera, sensors and location start after the warning, language and permissions', async () => {
    const phone = await createTestPhone();
    await launchApp(phone);

    await passGate('warning');
    await passGate('language');
    await passGate('permissions');
    await findLabels();

    expect(getDeviceActivity(phone)).toEqual({
      isCameraRunning: true,
      isOrientationActive: true,
      isCompassActive: true,
      isLocationActive: true,
      isNetworkUsed: true,
      promptCount: 1,
    });
  });
});
