import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { fireDrag, fireGesture, firePinch } from '../support/gestures';
import {
  expectAnchorAt,
  getAnchorPoint,
  launchLiveView,
  MOUNT_CANAAN,
  MOUNT_MERON,
  SCREEN_CENTER,
  turnPhone,
} from '../support/live-view';
import { createTestPhone } from '../support/test-phone';
import { pressButton, pressControl } from '../support/user-actions';

const FACING_MERON = {
  headingDeg: MOUNT_MERON.bearingDeg,
  pitchDeg: MOUNT_MERON.elevationAngleDeg,
};
// 195 − 609.65 × tan 6°, and 422 − 609.65 × tan 2°.
const BIASED_MERON_POINT = { x: 130.9, y: 400.7 };

/** The camera points exactly at Mount Meron, and the sensors are off by `bias`. */
async function launchWithBias(bias = { headingDeg: 6, pitchDeg: -2 }) {
  const phone = await createTestPhone({ viewAngles: FACING_MERON });
  phone.orientation.setSensorBias(bias);
  return { phone, app: await launchLiveView(phone, { enabledCategories: ['mountain'] }) };
}

async function pickMeron() {
  await pressButton('Pick a landmark');
  await pressButton(/Mount Meron/);
}

async function calibrateOnMeron() {
  await pressButton(/^Compass/);
  await pickMeron();
  await pressButton('Set');
}

async function dragOutlineOntoMeron() {
  await pressButton(/^Compass/);
  await fireDrag('alignment-drag', { x: 64.1, y: 21.3 }, BIASED_MERON_POINT);
  await expectAnchorAt(MOUNT_MERON, SCREEN_CENTER);
}

describe('with a landmark', () => {
  test('Set puts the picked peak at the crosshair', async () => {
    await launchWithBias();
    await expectAnchorAt(MOUNT_MERON, BIASED_MERON_POINT);

    await calibrateOnMeron();

    await expectAnchorAt(MOUNT_MERON, SCREEN_CENTER);
  });

  test('Set is confirmed by a tick and by the offset on the compass', async () => {
    const { phone } = await launchWithBias();

    await calibrateOnMeron();

    expect(phone.hapticsService.getTickCount()).toBe(1);
    expect(screen.getByLabelText(/corrected by −6°/)).toBeOnTheScreen();
  });

  test('Reset restores the previous placement', async () => {
    await launchWithBias();
    await calibrateOnMeron();
    await expectAnchorAt(MOUNT_MERON, SCREEN_CENTER);

    await pressButton(/^Compass/);
    await pressButton('Reset');

    await expectAnchorAt(MOUNT_MERON, BIASED_MERON_POINT);
  });

  test('a landmark that a 40° bias puts far outside the view can be picked', async () => {
    await launchWithBias({ headingDeg: 40, pitchDeg: 0 });
    expect(screen.queryByText('Mount Meron')).toBeNull();

    await calibrateOnMeron();

    await expectAnchorAt(MOUNT_MERON, SCREEN_CENTER);
  });

  test('a tap on a label picks it', async () => {
    await launchWithBias();
    await pressButton(/^Compass/);

    await pressButton(/^Mount Meron,/);

    expect(screen.getByText(/Aim the crosshair at .Mount Meron/)).toBeOnTheScreen();
  });

  test('on a frozen picture, Set uses the dragged crosshair and ignores the sensors', async () => {
    const { phone } = await launchWithBias();
    await pressButton(/^Compass/);
    await pressButton('Freeze');
    await screen.findByLabelText('Resume');
    await turnPhone(phone, { headingDeg: 200, pitchDeg: -60 });

    await pickMeron();
    await fireDrag('crosshair-drag', { x: 80, y: -50 });
    await pressButton('Set');

    await expectAnchorAt(MOUNT_MERON, { x: 275, y: 372 });
  });

  test('the offset no longer applies the next day', async () => {
    const { phone } = await launchWithBias();
    await calibrateOnMeron();
    await expectAnchorAt(MOUNT_MERON, SCREEN_CENTER);

    await act(async () => phone.appLifecycle.setIsInForeground(false));
    phone.clock.shiftWallTime(25 * 3_600_000);
    await act(async () => phone.appLifecycle.setIsInForeground(true));

    await expectAnchorAt(MOUNT_MERON, BIASED_MERON_POINT);
  });
});

describe('with the outline', () => {
  test('one drag and one pinch correct heading, pitch and field of view, also after a relaunch', async () => {
    // The real lens is 10% longer than assumed: 670.6 dp. At heading 14° and pitch 0°, a summit is
    // at x = 195 + 670.6 × tan a and y = 422 − 670.6 × tan(elevation angle) / cos a.
    const realMeronPoint = { x: 73.2, y: 411.3 };
    const realCanaanPoint = { x: 249.7, y: 416.2 };
    const { phone, app } = await launchWithBias({ headingDeg: -8, pitchDeg: -2 });
    await turnPhone(phone, { headingDeg: 14, pitchDeg: 0 });
    await expectAnchorAt(MOUNT_MERON, { x: 170.6 });
    const start = getAnchorPoint(MOUNT_MERON);
    const change = { x: realMeronPoint.x - start.x, y: realMeronPoint.y - start.y };

    await pressButton(/^Compass/);
    await fireDrag('alignment-drag', change, start);
    await firePinch('alignment-pinch', 1.1, realMeronPoint);
    await pressButton('Set');
    app.unmount();
    await launchLiveView(phone);

    await expectAnchorAt(MOUNT_MERON, realMeronPoint);
    await expectAnchorAt(MOUNT_CANAAN, realCanaanPoint);
  });

  test('Cancel discards the drag', async () => {
    await launchWithBias();
    await dragOutlineOntoMeron();

    await pressButton('Cancel');

    await expectAnchorAt(MOUNT_MERON, BIASED_MERON_POINT);
  });

  if (Platform.OS === 'android') {
    test('the back button discards the drag', async () => {
      await launchWithBias();
      await dragOutlineOntoMeron();

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      await expectAnchorAt(MOUNT_MERON, BIASED_MERON_POINT);
    });
  }
});

test('a long press opens Calibration', async () => {
  await launchWithBias();

  await fireGesture('calibration-long-press');

  expect(await screen.findByText(/^Drag the outline/)).toBeOnTheScreen();
});

test('the menu opens Calibration', async () => {
  await launchWithBias();

  await pressButton('More');
  await pressControl('menuitem', 'Calibrate');

  expect(await screen.findByText(/^Drag the outline/)).toBeOnTheScreen();
});
