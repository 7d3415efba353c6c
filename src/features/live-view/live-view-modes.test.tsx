import { screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { fireDrag, fireGesture, firePinch } from '../../../test/support/gestures';
import {
  findLabels,
  launchPastGates,
  queryLabels,
  setWindowSize,
} from '../../../test/support/launch-app';
import {
  expectAnchorAt,
  getTransform,
  INITIAL_MERON_X,
  launchLiveView,
  MOUNT_CANAAN,
  MOUNT_MERON,
  queryLayer,
  turnPhone,
} from '../../../test/support/live-view';
import { createTestPhone } from '../../../test/support/test-phone';
import { enterText, pressButton, pressControl } from '../../../test/support/user-actions';

// 609.65 × tan(18.664° − 14°) to the right of the middle.
const CANAAN_OFFSET_DP = 49.7;

async function launchWithMountains() {
  const phone = await createTestPhone();
  return { phone, app: await launchLiveView(phone, { enabledCategories: ['mountain'] }) };
}

async function pressMenuItem(name: string) {
  await pressButton('More');
  await pressControl('menuitem', name);
}

async function freezeView() {
  await pressMenuItem('Freeze');
  await screen.findByText('Picture frozen');
}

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

test('a tap on a label ticks and opens its details', async () => {
  const { phone, app } = await launchWithMountains();

  await pressButton(/^Mount Meron,/);

  expect(phone.hapticsService.getTickCount()).toBe(1);
  expect(app.getPathname()).toBe(`/place/${MOUNT_MERON.id}`);
});

test('labels stay below controls that cover the top 330 dp of the screen', async () => {
  // Jest has no layout engine, and its `measure` never calls back.
  const measureView = jest.mocked(View.prototype.measure);
  measureView.mockImplementation((onMeasure) => onMeasure(0, 0, 390, 330, 0, 0));
  await launchLiveView(await createTestPhone());
  measureView.mockReset();

  await waitFor(() => {
    const labelTops = queryLabels().map(({ props }) => getTransform(props.testID).translateY);
    expect(labelTops).not.toHaveLength(0);
    expect(Math.min(...labelTops)).toBeGreaterThanOrEqual(330);
  });
});

test('with the skyline turned off, only Calibration draws it', async () => {
  await launchPastGates(await createTestPhone(), { isSkylineEnabled: false });
  await pressButton(/^Compass/);
  await waitFor(() => expect(queryLayer('skyline-overlay')).not.toBeNull());

  await pressButton('Cancel');

  expect(queryLayer('skyline-overlay')).toBeNull();
});

describe('freeze', () => {
  test('the labels hold still on the picture while the phone turns', async () => {
    const { phone } = await launchWithMountains();
    await freezeView();

    await turnPhone(phone, { headingDeg: 120 });

    expect(screen.getByTestId('camera-picture')).toBeOnTheScreen();
    await expectAnchorAt(MOUNT_MERON, { x: INITIAL_MERON_X });
  });

  test('the camera and the location stop', async () => {
    const { phone } = await launchWithMountains();

    await freezeView();

    expect(phone.camera.isRunning()).toBe(false);
    expect(phone.locationService.getWatcherCount()).toBe(0);
  });

  test('Resume releases the picture and follows the phone again', async () => {
    const { phone } = await launchWithMountains();
    await freezeView();
    await turnPhone(phone, { headingDeg: MOUNT_MERON.bearingDeg });

    await pressButton('Resume');

    expect(phone.camera.getRetainedPictureCount()).toBe(0);
    await expectAnchorAt(MOUNT_MERON, { x: 195 });
  });

  test('a rotation scales the picture and the labels alike to cover the screen', async () => {
    await launchWithMountains();
    await freezeView();

    setWindowSize({ width: 844, height: 390 });

    await expectAnchorAt(MOUNT_CANAAN, { x: 422 + (CANAAN_OFFSET_DP * 844) / 390 });
    expect(getTransform('framed-picture').scale).toBeCloseTo(844 / 390);
  });

  test('a drag moves a magnified picture and its labels alike', async () => {
    await launchWithMountains();
    await freezeView();
    await firePinch('zoom-pinch', 2);

    await fireDrag('picture-pan', { x: -120, y: 0 });

    await expectAnchorAt(MOUNT_CANAAN, { x: 195 + 2 * CANAAN_OFFSET_DP - 120 });
    expect(getTransform('framed-picture').translateX).toBe(-120);
  });

  test('a failed picture is reported, and the camera keeps running', async () => {
    const { phone } = await launchWithMountains();
    phone.camera.setPictureOutcome('failure');

    await pressMenuItem('Freeze');

    expect(await screen.findByText('The picture couldn’t be frozen.')).toBeOnTheScreen();
    expect(phone.camera.isRunning()).toBe(true);
  });
});

describe('zoom', () => {
  test('a pinch magnifies the picture and the labels alike', async () => {
    await launchWithMountains();

    await firePinch('zoom-pinch', 3, { x: 60, y: 700 });

    await expectAnchorAt(MOUNT_CANAAN, { x: 195 + 3 * CANAAN_OFFSET_DP });
    expect(getTransform('framed-picture').scale).toBe(3);
  });

  test('magnifying reveals labels for which there was no room', async () => {
    setWindowSize({ fontScale: 2 });
    await launchLiveView(await createTestPhone({ viewAngles: { headingDeg: 17 } }));
    const initialLabelIds = (await findLabels()).map(({ props }) => props.testID);

    await firePinch('zoom-pinch', 4);

    await waitFor(() => {
      const newLabels = queryLabels().filter(
        ({ props }) => !initialLabelIds.includes(props.testID),
      );
      expect(newLabels.length).toBeGreaterThan(0);
    });
  });

  test('a double tap magnifies, and a tap on the indicator undoes it', async () => {
    await launchWithMountains();

    await fireGesture('zoom-double-tap');
    await expectAnchorAt(MOUNT_CANAAN, { x: 195 + 2 * CANAAN_OFFSET_DP });

    await pressButton(/^Zoom .2\.0×/);
    await expectAnchorAt(MOUNT_CANAAN, { x: 195 + CANAAN_OFFSET_DP });
  });
});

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
