import { screen, waitFor } from '@testing-library/react-native';

import { launchPastGates } from '../../../../test/support/launch-app';
import {
  expectAnchorAt,
  getTransform,
  launchLiveView,
  launchWithMountains,
  MOUNT_MERON,
  pressMenuItem,
  queryLayer,
} from '../../../../test/support/live-view';
import { createTestPhone } from '../../../../test/support/test-phone';
import { enterText, pressButton, pressControl } from '../../../../test/support/user-actions';

async function guideToPlace(name: string) {
  await pressButton('Search');
  await enterText('Place name', name);
  await pressButton(new RegExp(name));
}

async function submitTaborViewpoint(background: 'Drawn terrain' | 'Camera') {
  await pressControl('radio', 'At coordinates');
  await enterText('Coordinates or map link', '32.687, 35.39');
  await pressControl('radio', background);
  await pressButton('Stand here');
}

describe('guide', () => {
  test('the arrow is at the left edge for a place to the west', async () => {
    await launchWithMountains();

    await guideToPlace('Mount Precipice');

    await waitFor(() => expect(getTransform('guide-arrow').translateY).toBeGreaterThan(300));
    expect(getTransform('guide-arrow').translateX).toBeLessThan(60);
  });

  test('the place keeps its label against the filters until Stop', async () => {
    await launchWithMountains();
    await guideToPlace('Safed Citadel');
    await screen.findByLabelText(/^Safed Citadel,/);

    await pressButton('Stop');

    expect(screen.queryByLabelText(/^Safed Citadel,/)).toBeNull();
  });

  test('a place behind Mount Meron is said to be hidden', async () => {
    await launchWithMountains();

    await guideToPlace("Bar'am Synagogue");

    expect(await screen.findByText('40 km · Hidden behind terrain')).toBeOnTheScreen();
  });

  test('a place underfoot has no direction and no arrow', async () => {
    await launchWithMountains();

    await guideToPlace('Mount Tabor');

    await screen.findByText('Stop');
    expect(await screen.findByText('You are here')).toBeOnTheScreen();
    expect(queryLayer('guide-arrow')).toBeNull();
  });

  test('a place whose terrain is missing is said to be possibly hidden', async () => {
    const phone = await createTestPhone();
    phone.configuration.terrainUrl = `${phone.host.url}/no-tiles`;
    await launchPastGates(phone, { enabledCategories: ['mountain'] });
    await screen.findByText('Mount Meron');

    await guideToPlace("Bar'am Synagogue");

    expect(await screen.findByText('40 km · May be hidden')).toBeOnTheScreen();
  });

  test('over drawn terrain, the view turns and tilts to the place', async () => {
    await launchWithMountains();
    await pressMenuItem('Choose a viewpoint');
    await submitTaborViewpoint('Drawn terrain');

    await guideToPlace('Mount Meron');

    await expectAnchorAt(MOUNT_MERON, { x: 195, y: 422 });
  });

  test('a place beyond the farthest distance is said to be out of range', async () => {
    await launchLiveView(await createTestPhone(), { maxDistanceM: 20_000 });

    await guideToPlace('Mount Meron');

    expect(await screen.findByText('35 km · Out of range')).toBeOnTheScreen();
  });
});
