import fc from 'fast-check';

import { type AttitudeFilterState, smoothAttitude } from './attitude-filter';
import { type CameraPose, computeDotProduct } from './camera-pose';
import { computeCameraPose, type OrientationSample } from './orientation-sample';
import {
  measureFastPanLagMs,
  measurePanStartLagDeg,
  measureRestingNoiseDeg,
  measureSlowPanLagDeg,
} from '../../../benchmarks/smoothing-simulation';
import { createDeviceOrientation } from '../../../dev/fakes/rotation-payload-encoder';
import {
  PROPERTY_OPTIONS,
  viewAnglesArbitrary,
} from '../../../test/support/orientation/arbitraries';
import { expectHeading, requireValue } from '../../../test/support/orientation/pose-assertions';

function createSample(headingDeg: number, timestampMs: number): OrientationSample {
  return { ...createDeviceOrientation({ headingDeg, pitchDeg: 0, rollDeg: 0 }), timestampMs };
}

function computeSmoothedPose(samples: OrientationSample[]): CameraPose {
  const { attitude } = requireValue(
    samples.reduce<AttitudeFilterState | null>(smoothAttitude, null),
  );
  return computeCameraPose({ attitude, interfaceOrientationDeg: 0 }, 0);
}

describe.each(
  [60, 120].flatMap((sampleRateHz) => [
    { sampleRateHz, headingNoiseDeg: 0.02, tiltNoiseDeg: 0.02 },
    { sampleRateHz, headingNoiseDeg: 0.5, tiltNoiseDeg: 0 },
    { sampleRateHz, headingNoiseDeg: 0.5, tiltNoiseDeg: 0.5 },
  ]),
)('$sampleRateHz Hz, noise of $headingNoiseDeg° in heading, $tiltNoiseDeg° in tilt', (sensor) => {
  test('noise at rest is at most 0.1°', () => {
    expect(measureRestingNoiseDeg(sensor)).toBeLessThanOrEqual(0.1);
  });

  test('a 30°/s pan lags by at most 50 ms', () => {
    expect(Math.abs(measureFastPanLagMs(sensor))).toBeLessThanOrEqual(50);
  });

  test('a 2°/s pan lags by at most 0.5°', () => {
    expect(Math.abs(measureSlowPanLagDeg(sensor))).toBeLessThanOrEqual(0.5);
  });

  test('the start of a 30°/s pan lags by at most 2.5°', () => {
    expect(measurePanStartLagDeg(sensor)).toBeLessThanOrEqual(2.5);
  });
});

test('a quiet sensor lags by at most 0.3° in a 2°/s pan', () => {
  const sensor = { sampleRateHz: 60, headingNoiseDeg: 0.02, tiltNoiseDeg: 0.02 };

  expect(measureSlowPanLagDeg(sensor)).toBeLessThanOrEqual(0.3);
});

test('3° of noise is not mistaken for movement', () => {
  const sensor = { sampleRateHz: 60, headingNoiseDeg: 3, tiltNoiseDeg: 1 };

  expect(measureRestingNoiseDeg(sensor)).toBeLessThanOrEqual(0.75);
});

test('the first sample is not smoothed', () => {
  expectHeading(computeSmoothedPose([createSample(135, 0)]), 135);
});

test('samples that alternate between 17° and 359° settle near 8°', () => {
  const samples = Array.from({ length: 120 }, (_, sampleIndex) =>
    createSample(sampleIndex % 2 === 0 ? 17 : 359, (sampleIndex * 1000) / 60),
  );

  expectHeading(computeSmoothedPose(samples), 8, 1);
});

test('a quaternion of the opposite sign does not move the output', () => {
  const sample = createSample(70, 0);
  const { w, x, y, z } = sample.attitude;
  const negatedSample = { ...createSample(70, 16), attitude: { w: -w, x: -x, y: -y, z: -z } };

  const state = smoothAttitude(smoothAttitude(null, sample), negatedSample);

  expect(state.attitude.w).toBeCloseTo(w, 9);
});

test('a sample after a long gap replaces the output', () => {
  expectHeading(computeSmoothedPose([createSample(10, 0), createSample(80, 2000)]), 80);
});

test('the output stays a rotation for any samples, even with equal timestamps', () => {
  const anglesArbitrary = fc.array(viewAnglesArbitrary, { minLength: 1 });
  fc.assert(
    fc.property(anglesArbitrary, fc.nat(50), (anglesList, intervalMs) => {
      const samples = anglesList.map((angles, sampleIndex) => ({
        ...createDeviceOrientation(angles),
        timestampMs: sampleIndex * intervalMs,
      }));

      const { forward } = computeSmoothedPose(samples);

      expect(computeDotProduct(forward, forward)).toBeCloseTo(1, 9);
    }),
    PROPERTY_OPTIONS,
  );
});
