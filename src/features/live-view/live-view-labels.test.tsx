import { waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { launchPastGates, queryLabels } from '../../../test/support/launch-app';
import {
  expectAnchorAt,
  getTransform,
  launchLiveView,
  launchWithMountains,
  MOUNT_MERON,
  queryLayer,
  SCREEN_CENTER,
} from '../../../test/support/live-view';
import { createTestPhone } from '../../../test/support/test-phone';
import { pressButton } from '../../../test/support/user-actions';

test('a launch while facing 135° centers a place at 135°', async () => {
  const mountTabor = { id: 99000001 };
  // 2 km north and 2 km west of Mount Tabor.
  const position = { latitude: 32.70499, longitude: 35.36863 };
  const phone = await createTestPhone({ position, viewAngles: { headingDeg: 135 } });

  await launchLiveView(phone, { enabledCategories: ['mountain'] });

  await expectAnchorAt(mountTabor, { x: SCREEN_CENTER.x });
});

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
