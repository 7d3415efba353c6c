import { DEGREES_PER_RADIAN } from '../geometry/angles';
import type { OrientationSample } from './orientation-sample';
import { alignQuaternionSign, normalizeQuaternion, type Quaternion } from './quaternion';

const RESTING_TIME_CONSTANT_MS = 260;
const RESIDUAL_TIME_CONSTANT_MS = 45;
const MOTION_THRESHOLD_DEG = 0.85;

export interface AttitudeFilterState {
  attitude: Quaternion;
  meanResidual: Quaternion;
  timestampMs: number;
}

function interpolateComponents(start: Quaternion, end: Quaternion, weight: number): Quaternion {
  'worklet';
  return {
    w: start.w + (end.w - start.w) * weight,
    x: start.x + (end.x - start.x) * weight,
    y: start.y + (end.y - start.y) * weight,
    z: start.z + (end.z - start.z) * weight,
  };
}

/** A low-pass filter that speeds up when the samples stay on one side of its output. */
export function smoothAttitude(
  state: AttitudeFilterState | null,
  sample: OrientationSample,
): AttitudeFilterState {
  'worklet';
  const { timestampMs } = sample;
  if (!state) {
    return { attitude: sample.attitude, meanResidual: { w: 0, x: 0, y: 0, z: 0 }, timestampMs };
  }
  const { attitude } = state;
  const elapsedMs = Math.max(timestampMs - state.timestampMs, 0);
  const { w, x, y, z } = alignQuaternionSign(sample.attitude, attitude);
  const meanResidual = interpolateComponents(
    state.meanResidual,
    { w: w - attitude.w, x: x - attitude.x, y: y - attitude.y, z: z - attitude.z },
    1 - Math.exp(-elapsedMs / RESIDUAL_TIME_CONSTANT_MS),
  );
  const lagDeg =
    2 *
    Math.hypot(meanResidual.w, meanResidual.x, meanResidual.y, meanResidual.z) *
    DEGREES_PER_RADIAN;
  const timeConstantMs = RESTING_TIME_CONSTANT_MS / (1 + (lagDeg / MOTION_THRESHOLD_DEG) ** 4);
  const weight = 1 - Math.exp(-elapsedMs / timeConstantMs);
  return {
    attitude: normalizeQuaternion(interpolateComponents(attitude, { w, x, y, z }, weight)),
    meanResidual,
    timestampMs,
  };
}
