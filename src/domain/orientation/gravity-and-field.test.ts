import fc from 'fast-check';

import { type CameraPose, computeDotProduct, createCameraPose, type Vector3 } from './camera-pose';
import { computeAttitude, type GravityAndField, smoothGravityAndField } from './gravity-and-field';
import { computeCameraPose } from './orientation-sample';
import {
  PROPERTY_OPTIONS,
  viewAnglesArbitrary,
} from '../../../test/support/orientation/arbitraries';
import {
  expectEqualPoses,
  expectHeading,
  requireValue,
} from '../../../test/support/orientation/pose-assertions';

const EAST_FACING_POSE = createCameraPose({ headingDeg: 90, pitchDeg: 0, rollDeg: 0 });

function createReadings(pose: CameraPose, timestampMs = 0): GravityAndField {
  const convertToDeviceAxes = (vector: Vector3) => ({
    x: computeDotProduct(vector, pose.right),
    y: computeDotProduct(vector, pose.up),
    z: -computeDotProduct(vector, pose.forward),
  });
  return {
    gravityG: convertToDeviceAxes({ east: 0, north: 0, up: 1 }),
    fieldMicrotesla: convertToDeviceAxes({ east: 0, north: 30, up: -35 }),
    timestampMs,
  };
}

function computePose(readings: GravityAndField): CameraPose {
  const attitude = requireValue(computeAttitude(readings));
  return computeCameraPose({ attitude, interfaceOrientationDeg: 0 }, 0);
}

test('gravity and the field determine any pose', () => {
  fc.assert(
    fc.property(viewAnglesArbitrary, (angles) => {
      const pose = createCameraPose(angles);

      expectEqualPoses(computePose(createReadings(pose)), pose);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an exactly upright phone has a defined pose', () => {
  const readings = {
    gravityG: { x: 0, y: 1, z: 0 },
    fieldMicrotesla: { x: -30, y: -35, z: 0 },
    timestampMs: 0,
  };

  expectEqualPoses(computePose(readings), EAST_FACING_POSE);
});

test('free fall gives no attitude', () => {
  const readings = { ...createReadings(EAST_FACING_POSE), gravityG: { x: 0, y: 0.01, z: 0 } };

  expect(computeAttitude(readings)).toBeNull();
});

test('a vertical field gives no attitude', () => {
  const readings = { ...createReadings(EAST_FACING_POSE), fieldMicrotesla: { x: 0, y: -55, z: 0 } };

  expect(computeAttitude(readings)).toBeNull();
});

test('smoothing removes 90% of a spike that lasts one sample', () => {
  const spikeReadings = {
    ...createReadings(EAST_FACING_POSE, 8),
    gravityG: { x: 0.5, y: 1, z: 0 },
  };

  const smoothedReadings = smoothGravityAndField(createReadings(EAST_FACING_POSE), spikeReadings);

  expect(smoothedReadings.gravityG.x).toBeLessThan(0.05);
});

test('smoothing a tilt leaves the heading unchanged', () => {
  const tiltedPose = createCameraPose({ headingDeg: 90, pitchDeg: 20, rollDeg: 0 });

  const smoothedReadings = smoothGravityAndField(
    createReadings(EAST_FACING_POSE),
    createReadings(tiltedPose, 100),
  );

  expectHeading(computePose(smoothedReadings), 90);
});
