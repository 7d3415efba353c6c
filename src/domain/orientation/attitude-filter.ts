import { DEGREES_PER_RADIAN } from '../geometry/angles';
import { clampNumber } from '../geometry/clamp';
import type { OrientationSample } from './orientation-sample';
import {
  alignQuaternionSign,
  computeQuaternionNorm,
  interpolateQuaternions,
  normalizeQuaternion,
  type Quaternion,
  subtractQuaternions,
} from './quaternion';

// Divides white noise by six at 60 Hz.
const RESTING_TIME_CONSTANT_MS = 300;
// Shorter detects the start of a pan sooner, and mistakes more noise for one.
const LAG_TIME_CONSTANT_MS = 70;
const NOISE_TIME_CONSTANT_MS = 1000;

// A lag above the motion threshold is taken as real movement. The threshold follows the sensor's
// noise, from the size of a hand's tremor up to the lag that is acceptable in a slow pan.
const MOTION_THRESHOLD_PER_NOISE = 1.5;
const MIN_MOTION_THRESHOLD_DEG = 0.2;
const MAX_MOTION_THRESHOLD_DEG = 0.6;

export interface AttitudeFilterState {
  /** The filter's output. */
  attitude: Quaternion;
  /** The recent mean of sample minus output, in which noise cancels and lag remains. */
  meanResidual: Quaternion;
  /** The variance of the residual about `meanResidual`, in square degrees. */
  noiseVariance: number;
  timestampMs: number;
}

/** Returns the weight of a new value in an exponential moving average. */
function computeWeight(elapsedMs: number, timeConstantMs: number): number {
  'worklet';
  return 1 - Math.exp(-elapsedMs / timeConstantMs);
}

/** Nearby unit quaternions differ by half the angle between their rotations. */
function computeDifferenceDeg(difference: Quaternion): number {
  'worklet';
  return 2 * computeQuaternionNorm(difference) * DEGREES_PER_RADIAN;
}

function computeTimeConstantMs(meanResidual: Quaternion, noiseVariance: number): number {
  'worklet';
  const motionThresholdDeg = clampNumber(
    Math.sqrt(noiseVariance) * MOTION_THRESHOLD_PER_NOISE,
    MIN_MOTION_THRESHOLD_DEG,
    MAX_MOTION_THRESHOLD_DEG,
  );
  const relativeLag = computeDifferenceDeg(meanResidual) / motionThresholdDeg;
  return RESTING_TIME_CONSTANT_MS / (1 + relativeLag ** 4);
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
    return { attitude: sample.attitude, meanResidual, noiseVariance: 0, timestampMs };
  }
  const elapsedMs = timestampMs - state.timestampMs;

  // The sensor may emit q or -q, and averaging opposite signs would give a near-zero quaternion.
  const target = alignQuaternionSign(sample.attitude, state.attitude);
  const residual = subtractQuaternions(target, state.attitude);
  const lagWeight = computeWeight(elapsedMs, LAG_TIME_CONSTANT_MS);
  const meanResidual = interpolateQuaternions(state.meanResidual, residual, lagWeight);

  const noiseDeg = computeDifferenceDeg(subtractQuaternions(residual, meanResidual));
  const noiseWeight = computeWeight(elapsedMs, NOISE_TIME_CONSTANT_MS);
  const noiseVariance = state.noiseVariance + (noiseDeg ** 2 - state.noiseVariance) * noiseWeight;

  const weight = computeWeight(elapsedMs, computeTimeConstantMs(meanResidual, noiseVariance));
  const attitude = normalizeQuaternion(interpolateQuaternions(state.attitude, target, weight));
  return { attitude, meanResidual, noiseVariance, timestampMs };
}
