import { screen } from '@testing-library/react-native';

import { findLabels, launchPastGates, setWindowSize, startApp } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';

describe('acceptance check 2', () => {
  test('a rotation keeps the acknowledgement', async () => {
    await launchPastGates(await createTestPhone());
    await screen.findByTestId('live-view-screen');

    setWindowSize({ width: 844, height: 390 });
    await findLabels();

    expect(screen.queryByText('I understand')).not.toBeOnTheScreen();
  });

  test('a relaunch shows the warning again', async () => {
    const phone = await createTestPhone();
    const app = await launchPastGates(phone);
    await screen.findByTestId('live-view-screen');

    app.unmount();
    startApp(phone);

    expect(await screen.findByText('I understand')).toBeOnTheScreen();
    expect(phone.camera.isRunning()).toBe(false);
  });
});
