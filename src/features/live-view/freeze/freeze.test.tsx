import { screen } from '@testing-library/react-native';

import { fireDrag, firePinch } from '../../../../test/support/gestures';
import { setWindowSize } from '../../../../test/support/launch-app';
import {
  expectAnchorAt,
  freezeView,
  getTransform,
  INITIAL_MERON_X,
  launchWithMountains,
  MOUNT_CANAAN,
  MOUNT_MERON,
  pressMenuItem,
  turnPhone,
} from '../../../../test/support/live-view';
import { pressButton } from '../../../../test/support/user-actions';

// 609.65 × tan(18.664° − 14°) to the right of the middle.
const CANAAN_OFFSET_DP = 49.7;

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
