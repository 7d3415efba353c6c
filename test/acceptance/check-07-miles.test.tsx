import { screen } from '@testing-library/react-native';

import { launchPastGates } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';
import { navigateBack, pressButton, pressControl } from '../support/user-actions';

// A degree of latitude is 111.195 km, so this is 8.0 km north of Mount Tabor (575 m, 1,886 ft).
const POSITION = { latitude: 32.687 + 8 / 111.195, longitude: 35.39 };

async function switchToMiles() {
  await launchPastGates(
    await createTestPhone({ position: POSITION, viewAngles: { headingDeg: 180 } }),
  );
  await screen.findByText('8.0 km · 575 m');

  await pressButton('Settings');
  await pressControl('radio', 'Miles');
  await navigateBack();
}

describe('acceptance check 7', () => {
  test('8.0 km becomes 5.0 mi, and no label stays in kilometers', async () => {
    await switchToMiles();

    expect(await screen.findByText('5.0 mi · 1,886 ft')).toBeOnTheScreen();
    expect(screen.queryAllByText(/\d km/)).toHaveLength(0);
  });

  test('Place Details shows miles too', async () => {
    await switchToMiles();

    await pressButton(/^Mount Tabor,/);

    expect(await screen.findByLabelText('Distance: 5.0 mi')).toBeOnTheScreen();
  });
});
