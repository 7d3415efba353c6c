import { act, screen } from '@testing-library/react-native';

import { OFFLINE } from '../../../../dev/fakes/fake-network-monitor';
import { fireDrag } from '../../../../test/support/gestures';
import { launchPastGates, queryLabels } from '../../../../test/support/launch-app';
import {
  expectAnchorAt,
  INITIAL_MERON_X,
  launchWithMountains,
  MOUNT_MERON,
  pressMenuItem,
  queryLayer,
  submitViewpoint,
} from '../../../../test/support/live-view';
import { createTestPhone } from '../../../../test/support/test-phone';
import { pressButton } from '../../../../test/support/user-actions';

const MOUNT_TABOR = '32.687, 35.39';
const ATLANTIC_OCEAN = '30, -45';
const PIZ_NAIR = '46.5063, 9.7875';

describe('a chosen viewpoint', () => {
  test('over drawn terrain, a drag turns the view', async () => {
    await launchWithMountains();
    await pressMenuItem('Choose a viewpoint');
    await submitViewpoint(MOUNT_TABOR, 'Drawn terrain');
    // The preview starts facing north: 195 + 609.65 × tan 3.709°.
    await expectAnchorAt(MOUNT_MERON, { x: 234.5 });

    await fireDrag('turn-pan', { x: -100, y: 0 });

    await expectAnchorAt(MOUNT_MERON, { x: 134.5 });
  });

  test('Back to GPS replaces the drawn terrain with the camera', async () => {
    const { phone } = await launchWithMountains();
    await pressMenuItem('Choose a viewpoint');
    await submitViewpoint(MOUNT_TABOR, 'Drawn terrain');
    expect(phone.camera.isRunning()).toBe(false);

    await pressButton('Back to GPS');

    expect(phone.camera.isRunning()).toBe(true);
    expect(queryLayer('terrain-background')).toBeNull();
  });

  test('over the camera, it replaces a missing GPS position', async () => {
    const phone = await createTestPhone({ position: null });
    // Without a position the simulated compass has no declination; at Mount Tabor it is 5.1°.
    phone.orientation.setSensorBias({ headingDeg: -5.1 });
    await launchPastGates(phone, { enabledCategories: ['mountain'] });

    await pressMenuItem('Choose a viewpoint');
    await submitViewpoint(MOUNT_TABOR, 'Camera');

    await expectAnchorAt(MOUNT_MERON, { x: INITIAL_MERON_X });
    expect(phone.camera.isRunning()).toBe(true);
  });

  test('it shows labels over drawn terrain on a device without a compass', async () => {
    const phone = await createTestPhone();
    phone.compassService.setHasCompass(false);
    await launchPastGates(phone, { enabledCategories: ['mountain'] });

    await pressButton('Choose a viewpoint');
    await submitViewpoint(MOUNT_TABOR, 'Camera');

    expect(await screen.findByText('Mount Meron')).toBeOnTheScreen();
    expect(queryLayer('terrain-background')).not.toBeNull();
  });

  test('offline in a country that is not downloaded, it shows no label and asks for a connection', async () => {
    const { phone } = await launchWithMountains();
    await act(async () => phone.networkMonitor.setStatus(OFFLINE));

    await pressMenuItem('Choose a viewpoint');
    await submitViewpoint(PIZ_NAIR, 'Drawn terrain');

    expect(await screen.findByText(/^No data for this area/)).toBeOnTheScreen();
    expect(queryLabels().length).toBe(0);
  });

  test('Back to GPS without a position removes the banner about its area', async () => {
    await launchPastGates(await createTestPhone({ position: null }));
    await pressMenuItem('Choose a viewpoint');
    await submitViewpoint(ATLANTIC_OCEAN, 'Drawn terrain');
    await screen.findByText(/open sea/);

    await pressButton('Back to GPS');

    expect(screen.queryByText(/open sea/)).not.toBeOnTheScreen();
  });

  test('Back to GPS restores the calibration made at the GPS position', async () => {
    await launchWithMountains();
    await pressButton(/^Compass/);
    await fireDrag('alignment-drag', { x: 50, y: 0 }, { x: INITIAL_MERON_X, y: 412 });
    await pressButton('Set');
    await pressMenuItem('Choose a viewpoint');
    await submitViewpoint(ATLANTIC_OCEAN, 'Drawn terrain');

    await pressButton('Back to GPS');

    await expectAnchorAt(MOUNT_MERON, { x: INITIAL_MERON_X + 50 });
  });
});
