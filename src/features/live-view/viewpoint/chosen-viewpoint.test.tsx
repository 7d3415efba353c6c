import { screen } from '@testing-library/react-native';

import { fireDrag } from '../../../../test/support/gestures';
import { launchPastGates } from '../../../../test/support/launch-app';
import {
  expectAnchorAt,
  INITIAL_MERON_X,
  launchWithMountains,
  MOUNT_MERON,
  pressMenuItem,
  queryLayer,
} from '../../../../test/support/live-view';
import { createTestPhone } from '../../../../test/support/test-phone';
import { enterText, pressButton, pressControl } from '../../../../test/support/user-actions';

async function submitTaborViewpoint(background: 'Drawn terrain' | 'Camera') {
  await pressControl('radio', 'At coordinates');
  await enterText('Coordinates or map link', '32.687, 35.39');
  await pressControl('radio', background);
  await pressButton('Stand here');
}

describe('a chosen viewpoint', () => {
  test('over drawn terrain, a drag turns the view', async () => {
    await launchWithMountains();
    await pressMenuItem('Choose a viewpoint');
    await submitTaborViewpoint('Drawn terrain');
    // The preview starts facing north: 195 + 609.65 × tan 3.709°.
    await expectAnchorAt(MOUNT_MERON, { x: 234.5 });

    await fireDrag('turn-pan', { x: -100, y: 0 });

    await expectAnchorAt(MOUNT_MERON, { x: 134.5 });
  });

  test('Back to GPS replaces the drawn terrain with the camera', async () => {
    const { phone } = await launchWithMountains();
    await pressMenuItem('Choose a viewpoint');
    await submitTaborViewpoint('Drawn terrain');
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
    await submitTaborViewpoint('Camera');

    await expectAnchorAt(MOUNT_MERON, { x: INITIAL_MERON_X });
    expect(phone.camera.isRunning()).toBe(true);
  });

  test('it shows labels over drawn terrain on a device without a compass', async () => {
    const phone = await createTestPhone();
    phone.compassService.setHasCompass(false);
    await launchPastGates(phone, { enabledCategories: ['mountain'] });

    await pressButton('Choose a viewpoint');
    await submitTaborViewpoint('Camera');

    expect(await screen.findByText('Mount Meron')).toBeOnTheScreen();
    expect(queryLayer('terrain-background')).not.toBeNull();
  });
});
