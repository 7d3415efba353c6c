import { createAxisRotation, multiplyQuaternions, type Quaternion } from './quaternion';
import { computeSmoothingWeight } from './smoothing-weight';
import { DEGREES_PER_RADIAN } from '../geometry/angles';

// Removes hand tremor, which the accelerometer cannot tell from a tilt.
const TIME_CONSTANT_MS = 120;
// Weaker readings, as in free fall or at a magnetic pole, define no direction.
const MIN_GRAVITY_G = 0.1;
const MIN_HORIZONTAL_FIELD_MICROTESLA = 0.1;

/** x: right edge; y: top edge; z: out of the screen. */
export interface DeviceVector {
  x: number;
  y: number;
  z: number;
}

/** The readings from which a phone without a gyroscope derives its attitude. */
export interface GravityAndField {
  /** Android's accelerometer reading, which points up at rest. */
  gravityG: DeviceVector;
  fieldMicrotesla: DeviceVector;
  timestampMs: number;
}

function interpolateVectors(start: DeviceVector, end: DeviceVector, weight: number): DeviceVector {
  'worklet';
  return {
    x: start.x + (end.x - start.x) * weight,
    y: start.y + (end.y - start.y) * weight,
    z: start.z + (end.z - start.z) * weight,
  };
}

/** Low-pass filters both vectors equally, so that a tilt does not leak into the heading. */
export function smoothGravityAndField(
  previous: GravityAndField | null,
  readings: GravityAndField,
): GravityAndField {
  'worklet';
  if (!previous) {
    return readings;
  }
  const elapsedMs = readings.timestampMs - previous.timestampMs;
  const weight = computeSmoothingWeight(elapsedMs, TIME_CONSTANT_MS);
  return {
    gravityG: interpolateVectors(previous.gravityG, readings.gravityG, weight),
    fieldMicrotesla: interpolateVectors(previous.fieldMicrotesla, readings.fieldMicrotesla, weight),
    timestampMs: readings.timestampMs,
  };
}

/**
 * A tilt-compensated compass. Returns the rotation from device axes to magnetic east, north and up,
 * or null when the readings define none.
 */
export function computeAttitude(readings: GravityAndField): Quaternion | null {
  'worklet';
  const { gravityG: gravity, fieldMicrotesla: field } = readings;

  // Rotating the device about its y axis, then about x, brings gravity onto the vertical.
  const yAngleRad = Math.atan2(-gravity.x, gravity.z);
  const xAngleRad = Math.atan2(gravity.y, Math.hypot(gravity.x, gravity.z));

  // The same two rotations give the field's horizontal components.
  const rotatedFieldZ = field.z * Math.cos(yAngleRad) - field.x * Math.sin(yAngleRad);
  const levelFieldX = field.x * Math.cos(yAngleRad) + field.z * Math.sin(yAngleRad);
  const levelFieldY = field.y * Math.cos(xAngleRad) - rotatedFieldZ * Math.sin(xAngleRad);

  const isAttitudeDefined =
    Math.hypot(gravity.x, gravity.y, gravity.z) > MIN_GRAVITY_G &&
    Math.hypot(levelFieldX, levelFieldY) > MIN_HORIZONTAL_FIELD_MICROTESLA;
  if (!isAttitudeDefined) {
    return null;
  }

  const tiltRotation = multiplyQuaternions(
    createAxisRotation('x', xAngleRad * DEGREES_PER_RADIAN),
    createAxisRotation('y', yAngleRad * DEGREES_PER_RADIAN),
  );
  const northAngleDeg = Math.atan2(levelFieldX, levelFieldY) * DEGREES_PER_RADIAN;
  return multiplyQuaternions(createAxisRotation('z', northAngleDeg), tiltRotation);
}
