import type { OrientationSample } from './orientation-sample';
import {
  alignQuaternionSign,
  computeQuaternionNorm,
  interpolateQuaternions,
  normalizeQuaternion,
  type Quaternion,
  subtractQuaternions,
} from './quaternion';
import { computeSmoothingWeight } from './smoothing-weight';
import { DEGREES_PER_RADIAN } from '../geometry/angles';

// Divides white noise by six at 60 Hz.
const RESTING_TIME_CONSTANT_MS = 300;
// Shorter detects the start of a pan sooner, and mistakes more noise for one.
const LAG_TIME_CONSTANT_MS = 70;
const NOISE_TIME_CONSTANT_MS = 1000;

// A lag above the motion threshold is taken as real movement. The threshold starts at the size of a
// hand's tremor and grows with the sensor's noise, so a quiet sensor is followed closely.
const MIN_MOTION_THRESHOLD_DEG = 0.25;
const MOTION_THRESHOLD_PER_NOISE = 0.7;
// Without this limit, one jump of the compass would count as noise and slow the filter for seconds.
const MAX_NOISE_PER_MOTION_THRESHOLD = 4;
// The time constant is nearly unchanged below the motion threshold, and falls steeply above it.
const LAG_EXPONENT = 4;

export interface AttitudeFilterState {
  /** The filter's output. */
  attitude: Quaternion;
  /** The recent mean of sample minus output, in which noise cancels and lag remains. */
  meanResidual: Quaternion;
  /** The mean deviation of the residual from `meanResidual`. */
  noiseDeg: number;
  timestampMs: number;
}

/** Nearby unit quaternions differ by half the angle between their rotations. */
function computeDifferenceDeg(difference: Quaternion): number {
  'worklet';
  return 2 * computeQuaternionNorm(difference) * DEGREES_PER_RADIAN;
}

/**
 * A low-pass filter whose time constant falls as its output lags behind the samples. It adapts to
 * lag, not to speed, because samples can arrive in bursts whose timestamps imply any speed.
 */
export function smoothAttitude(
  state: AttitudeFilterState | null,
  sample: Pick<OrientationSample, 'attitude' | 'timestampMs'>,
): AttitudeFilterState {
  'worklet';
  const { timestampMs } = sample;
  if (!state) {
    const meanResidual = { w: 0, x: 0, y: 0, z: 0 };
    return { attitude: sample.attitude, meanResidual, noiseDeg: 0, timestampMs };
  }
  const elapsedMs = timestampMs - state.timestampMs;

  // Without this, a sign flip of sample.attitude would give a residual of norm 2 for no rotation.
  const target = alignQuaternionSign(sample.attitude, state.attitude);
  const residual = subtractQuaternions(target, state.attitude);
  const lagWeight = computeSmoothingWeight(elapsedMs, LAG_TIME_CONSTANT_MS);
  const meanResidual = interpolateQuaternions(state.meanResidual, residual, lagWeight);

  const motionThresholdDeg = MIN_MOTION_THRESHOLD_DEG + state.noiseDeg * MOTION_THRESHOLD_PER_NOISE;
  const relativeLag = computeDifferenceDeg(meanResidual) / motionThresholdDeg;
  const timeConstantMs = RESTING_TIME_CONSTANT_MS / (1 + relativeLag ** LAG_EXPONENT);
  const weight = computeSmoothingWeight(elapsedMs, timeConstantMs);
  const attitude = normalizeQuaternion(interpolateQuaternions(state.attitude, target, weight));

  const deviationDeg = Math.min(
    computeDifferenceDeg(subtractQuaternions(residual, meanResidual)),
    motionThresholdDeg * MAX_NOISE_PER_MOTION_THRESHOLD,
  );
  const noiseWeight = computeSmoothingWeight(elapsedMs, NOISE_TIME_CONSTANT_MS);
  const noiseDeg = state.noiseDeg + (deviationDeg - state.noiseDeg) * noiseWeight;

  return { attitude, meanResidual, noiseDeg, timestampMs };
}
