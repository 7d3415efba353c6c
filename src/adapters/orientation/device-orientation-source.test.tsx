import { act, render } from '@testing-library/react-native';
import { Accelerometer, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';
import {
  IOSReferenceFrame,
  makeMutable,
  SensorType,
  useAnimatedSensor,
} from 'react-native-reanimated';

import { createCameraPose } from '@/domain/orientation/camera-pose';
import { computeCameraPose, type OrientationSample } from '@/domain/orientation/orientation-sample';

import { DeviceOrientationSource } from './device-orientation-source';
import { expectEqualPoses, expectHeading } from '../../../test/support/orientation/pose-assertions';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
  Gyroscope: { isAvailableAsync: jest.fn() },
}));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedSensor: jest.fn(),
}));

const ZERO_PAYLOAD = { qw: 0, qx: 0, qy: 0, qz: 0, interfaceOrientation: 0 };
const EAST_FACING_PAYLOAD =
  Platform.OS === 'ios'
    ? { qw: 0, qx: 0, qy: Math.SQRT1_2, qz: Math.SQRT1_2, interfaceOrientation: 0 }
    : { qw: 0.5, qx: 0.5, qy: -0.5, qz: 0.5, interfaceOrientation: 0 };

async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Like Reanimated, the mock keeps `retainedPayload` from an earlier mount. */
async function mountSource({ hasGyroscope = true, retainedPayload = ZERO_PAYLOAD } = {}) {
  const rotationSensor = makeMutable(retainedPayload);
  const fieldSensor = makeMutable({ x: 0, y: 0, z: 0, interfaceOrientation: 0 });
  const accelerometerSubscription = { remove: jest.fn() };
  (useAnimatedSensor as jest.Mock).mockImplementation((sensorType: SensorType) => ({
    sensor: sensorType === SensorType.ROTATION ? rotationSensor : fieldSensor,
    isAvailable: false,
  }));
  jest.mocked(Gyroscope.isAvailableAsync).mockResolvedValue(hasGyroscope);
  jest.mocked(Accelerometer.addListener).mockReturnValue(accelerometerSubscription);

  const samples: OrientationSample[] = [];
  const onAvailabilityChange = jest.fn();
  const { unmount } = render(
    <DeviceOrientationSource
      onSample={(sample) => samples.push(sample)}
      onAvailabilityChange={onAvailabilityChange}
    />,
  );
  // The first step resolves the gyroscope check; the second runs the jobs for the UI thread.
  await advanceTime(0);
  await advanceTime(0);
  return {
    rotationSensor,
    fieldSensor,
    accelerometerSubscription,
    samples,
    onAvailabilityChange,
    unmount,
  };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test('the rotation sensor uses magnetic north and no interface adjustment', async () => {
  await mountSource();

  expect(useAnimatedSensor).toHaveBeenLastCalledWith(SensorType.ROTATION, {
    interval: 'auto',
    adjustToInterfaceOrientation: false,
    iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
  });
});

test("a payload is decoded in this platform's frame", async () => {
  const { rotationSensor, samples } = await mountSource();

  rotationSensor.set(EAST_FACING_PAYLOAD);

  expectHeading(computeCameraPose(samples[0], 0), 90);
});

test('samples carry their arrival time', async () => {
  const { rotationSensor, samples } = await mountSource();

  rotationSensor.set({ ...EAST_FACING_PAYLOAD });
  await advanceTime(8);
  rotationSensor.set({ ...EAST_FACING_PAYLOAD });

  expect(samples[1].timestampMs - samples[0].timestampMs).toBe(8);
});

test('the payload of an earlier mount is ignored', async () => {
  const { samples } = await mountSource({ retainedPayload: EAST_FACING_PAYLOAD });

  await advanceTime(100);

  expect(samples).toEqual([]);
});

test('a zero quaternion is ignored', async () => {
  const { rotationSensor, samples } = await mountSource();

  rotationSensor.set({ ...ZERO_PAYLOAD });

  expect(samples).toEqual([]);
});

test('no sample follows the unmount', async () => {
  const { rotationSensor, samples, unmount } = await mountSource();

  unmount();
  await advanceTime(0);
  rotationSensor.set(EAST_FACING_PAYLOAD);

  expect(samples).toEqual([]);
});

test('a silent sensor is unavailable from the timeout until its first sample', async () => {
  const { rotationSensor, onAvailabilityChange } = await mountSource();

  await advanceTime(5000);
  expect(onAvailabilityChange).toHaveBeenLastCalledWith(false);

  rotationSensor.set(EAST_FACING_PAYLOAD);
  await advanceTime(0);
  expect(onAvailabilityChange).toHaveBeenLastCalledWith(true);
});

test('the first sample cancels the timeout', async () => {
  const { rotationSensor, onAvailabilityChange } = await mountSource();
  rotationSensor.set(EAST_FACING_PAYLOAD);
  await advanceTime(0);

  await advanceTime(10_000);

  expect(onAvailabilityChange).not.toHaveBeenCalledWith(false);
});

test('a phone with a gyroscope does not start the accelerometer', async () => {
  await mountSource();

  expect(Accelerometer.addListener).not.toHaveBeenCalled();
});

describe('an Android phone without a gyroscope', () => {
  // Facing south with the top edge on the left, in a field of 30 µT north and 35 µT down.
  const GRAVITY = { x: 1, y: 0, z: 0, timestamp: 0 };
  const FIELD = { x: -35, y: 0, z: 30, interfaceOrientation: 90 };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('derives the pose from gravity and the field', async () => {
    const { fieldSensor, samples } = await mountSource({ hasGyroscope: false });
    const [emitGravity] = jest.mocked(Accelerometer.addListener).mock.calls[0];

    emitGravity(GRAVITY);
    fieldSensor.set(FIELD);

    const expectedPose = createCameraPose({ headingDeg: 180, pitchDeg: 0, rollDeg: 0 });
    expectEqualPoses(computeCameraPose(samples[0], 0), expectedPose);
  });

  test('emits nothing before the first gravity reading', async () => {
    const { fieldSensor, samples } = await mountSource({ hasGyroscope: false });

    fieldSensor.set(FIELD);

    expect(samples).toEqual([]);
  });

  test('stops the accelerometer on unmount', async () => {
    const { accelerometerSubscription, unmount } = await mountSource({ hasGyroscope: false });

    unmount();

    expect(accelerometerSubscription.remove).toHaveBeenCalledTimes(1);
  });
});
