import { normalizeSignedAngleDeg } from '@/domain/geometry/angles';
import { type CameraPose, computeViewAngles, type Vector3 } from '@/domain/orientation/camera-pose';

export function requireValue<Value>(value: Value | null): Value {
  if (value === null) {
    throw new Error('Expected a value, received null');
  }
  return value;
}

export function expectEqualVectors(actual: Vector3, { east, north, up }: Vector3): void {
  expect(actual).toEqual({
    east: expect.closeTo(east, 6),
    north: expect.closeTo(north, 6),
    up: expect.closeTo(up, 6),
  });
}

export function expectEqualPoses(actual: CameraPose, expected: CameraPose): void {
  expectEqualVectors(actual.forward, expected.forward);
  expectEqualVectors(actual.right, expected.right);
  expectEqualVectors(actual.up, expected.up);
}

export function expectHeading(
  pose: CameraPose | null,
  expectedDeg: number,
  toleranceDeg = 0.02,
): void {
  const errorDeg = computeViewAngles(requireValue(pose)).headingDeg - expectedDeg;
  expect(Math.abs(normalizeSignedAngleDeg(errorDeg))).toBeLessThanOrEqual(toleranceDeg);
}
