import { waitFor } from '@testing-library/react-native';

import { fireGesture, firePinch } from '../../../../test/support/gestures';
import { findLabels, queryLabels, setWindowSize } from '../../../../test/support/launch-app';
import {
  expectAnchorAt,
  getTransform,
  launchLiveView,
  launchWithMountains,
  MOUNT_CANAAN,
} from '../../../../test/support/live-view';
import { createTestPhone } from '../../../../test/support/test-phone';
import { pressButton } from '../../../../test/support/user-actions';

// 609.65 × tan(18.664° − 14°) to the right of the middle.
const CANAAN_OFFSET_DP = 49.7;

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
