import { readFileSync } from 'node:fs';

import { normalizeSignedAngleDeg } from '@/domain/geometry/angles';
import {
  type CameraPose,
  computeViewAngles,
  createDirection,
  type ViewAngles,
} from '@/domain/orientation/camera-pose';
import { computeAttitude, type DeviceVector } from '@/domain/orientation/gravity-and-field';
import { computeCameraPose } from '@/domain/orientation/orientation-sample';
import { decodeRotationPayload, type RotationPayload } from '@/domain/orientation/rotation-payload';
import { projectAnchor } from '@/domain/projection/projection';
import { createCenteredViewport } from '@/domain/projection/viewport';

import { resolveDataPath } from './data-directory';
import {
  createDeviceOrientation,
  encodeRotationPayload,
} from '../../dev/fakes/rotation-payload-encoder';
import { requireValue } from '../support/orientation/pose-assertions';

interface OrientationCase {
  id: string;
  declinationDeg: number;
  ios: { animatedSensor: RotationPayload };
  android: {
    animatedSensor: RotationPayload;
    accelerometer: DeviceVector;
    magnetometer: DeviceVector;
  };
  expected: ViewAngles & Record<keyof CameraPose, [number, number, number]>;
  projection: {
    width: number;
    height: number;
    focalLengthDp: number;
    targetBearingDeg: number;
    targetElevationDeg: number;
    expectedX: number;
    expectedY: number;
  };
}

const { cases, tolerances } = JSON.parse(
  readFileSync(resolveDataPath('..', 'orientation-cases.json'), 'utf8'),
) as {
  cases: OrientationCase[];
  tolerances: { vectorComponent: number; angleDeg: number; positionDp: number };
};

function computeLargestAxisError(pose: CameraPose, expected: OrientationCase['expected']): number {
  const errors = (['forward', 'right', 'up'] as const).map((axis) => {
    const [east, north, up] = expected[axis];
    return Math.hypot(pose[axis].east - east, pose[axis].north - north, pose[axis].up - up);
  });
  return Math.max(...errors);
}

describe.each(cases)('$id', (orientationCase) => {
  const { declinationDeg, expected, projection } = orientationCase;

  describe.each(['ios', 'android'] as const)('%s', (platform) => {
    const payload = orientationCase[platform].animatedSensor;

    function decodePose(): CameraPose {
      const orientation = requireValue(decodeRotationPayload(payload, platform));
      return computeCameraPose(orientation, declinationDeg);
    }

    test('the payload decodes to the camera axes', () => {
      const error = computeLargestAxisError(decodePose(), expected);

      expect(error).toBeLessThan(tolerances.vectorComponent);
    });

    test.each(['headingDeg', 'pitchDeg', 'rollDeg'] as const)('%s matches', (angleName) => {
      const errorDeg = computeViewAngles(decodePose())[angleName] - expected[angleName];

      expect(Math.abs(normalizeSignedAngleDeg(errorDeg))).toBeLessThan(tolerances.angleDeg);
    });

    test('the target projects to the expected point', () => {
      const viewport = createCenteredViewport(projection, projection.focalLengthDp);
      const direction = createDirection({
        bearingDeg: projection.targetBearingDeg,
        elevationAngleDeg: projection.targetElevationDeg,
      });

      const point = requireValue(projectAnchor(direction, decodePose(), viewport));

      const errorDp = Math.hypot(point.x - projection.expectedX, point.y - projection.expectedY);
      expect(errorDp).toBeLessThan(tolerances.positionDp);
    });

    test('the simulated phone emits the same rotation', () => {
      const magneticAngles = { ...expected, headingDeg: expected.headingDeg - declinationDeg };
      const orientation = createDeviceOrientation(magneticAngles, payload.interfaceOrientation);

      const { qw, qx, qy, qz } = encodeRotationPayload(orientation, platform);

      const dotProduct = qw * payload.qw + qx * payload.qx + qy * payload.qy + qz * payload.qz;
      expect(Math.abs(dotProduct)).toBeCloseTo(1, 6);
    });
  });

  test('accelerometer and magnetometer alone give the camera axes', () => {
    const { accelerometer, magnetometer, animatedSensor } = orientationCase.android;
    const interfaceOrientationDeg = animatedSensor.interfaceOrientation;

    const attitude = requireValue(
      computeAttitude({ gravityG: accelerometer, fieldMicrotesla: magnetometer, timestampMs: 0 }),
    );

    const pose = computeCameraPose({ attitude, interfaceOrientationDeg }, declinationDeg);
    expect(computeLargestAxisError(pose, expected)).toBeLessThan(tolerances.vectorComponent);
  });
});
