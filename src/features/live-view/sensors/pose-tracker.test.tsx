import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

import type { CameraPose } from '@/domain/orientation/camera-pose';
import type { PhonePlatform } from '@/domain/orientation/rotation-payload';
import { usePositionTracking } from '@/state/position';

import { PoseTracker } from './pose-tracker';
import { createFakeOrientation } from '../../../../dev/fakes/fake-orientation';
import { expectHeading } from '../../../../test/support/orientation/pose-assertions';
import { createSensorStore } from '../../../../test/support/orientation/sensor-store';

const SEATTLE = { latitude: 47.61, longitude: -122.33 };

/** The position starts unknown, so the declination is 0. */
function renderTracker(magneticHeadingDeg: number) {
  const orientation = createFakeOrientation({
    platform: Platform.OS as PhonePlatform,
    viewAngles: { headingDeg: magneticHeadingDeg },
  });
  const { OrientationSource } = orientation;
  const { wrapper, locationService } = createSensorStore(null, { OrientationSource });
  const pose = makeMutable<CameraPose | null>(null);
  const onRender = jest.fn();

  function Screen({ isActive }: { isActive: boolean }) {
    usePositionTracking(isActive);
    return (
      <Profiler id="tracker" onRender={onRender}>
        {isActive && <PoseTracker pose={pose} />}
      </Profiler>
    );
  }

  const { rerender } = render(<Screen isActive />, { wrapper });
  const setIsActive = (isActive: boolean) => rerender(<Screen isActive={isActive} />);
  return { pose, orientation, locationService, onRender, setIsActive };
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) }));

test('the first pose has the heading at launch', () => {
  const { pose } = renderTracker(135);

  expectHeading(pose.get(), 135);
});

test('in Seattle, magnetic north is a true heading of 14.8°', () => {
  const { pose, locationService } = renderTracker(0);

  act(() => locationService.setPosition(SEATTLE));

  expectHeading(pose.get(), 14.8, 0.5);
});

test('one sample that is 0.5° off is smoothed', () => {
  const { pose, orientation } = renderTracker(135);

  orientation.setViewAngles({ headingDeg: 135.5 });
  orientation.emitSamples(1);

  expectHeading(pose.get(), 135, 0.1);
});

test('samples move the pose without a React render', () => {
  const { pose, orientation, onRender } = renderTracker(135);
  onRender.mockClear();

  orientation.setViewAngles({ headingDeg: 200 });
  act(() => orientation.emitSamples(600));

  expectHeading(pose.get(), 200);
  expect(onRender).not.toHaveBeenCalled();
});

test('unmounting stops the sensor and clears the pose', () => {
  const { pose, orientation, setIsActive } = renderTracker(135);

  setIsActive(false);

  expect(orientation.isActive()).toBe(false);
  expect(pose.get()).toBeNull();
});

test('after a 70° turn while unmounted, the first pose has the new heading', () => {
  const { pose, orientation, setIsActive } = renderTracker(135);

  setIsActive(false);
  orientation.setViewAngles({ headingDeg: 205 });
  setIsActive(true);

  expectHeading(pose.get(), 205);
});
