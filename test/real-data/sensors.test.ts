import { normalizeSignedAngleDeg } from '@/domain/geometry/angles';

import { resolveDataPath } from './data-directory';
import {
  computeHeadingDeg,
  computeMeanErrorDeg,
  readRecording,
  RECORDING_NAMES,
  smoothRecording,
} from '../../dev/sensor-recordings/recording';

function loadRecording(name: string) {
  return readRecording(resolveDataPath('sensors', `${name}.csv`));
}

test.each([
  { name: 'android-undisturbed', phoneErrorDeg: 3.5 },
  { name: 'ios-undisturbed', phoneErrorDeg: 5.2 },
])('$name: the app adds no error to that of the phone', ({ name, phoneErrorDeg }) => {
  const errorDeg = computeMeanErrorDeg(smoothRecording(loadRecording(name)));

  expect(errorDeg).toBeLessThan(phoneErrorDeg + 0.1);
});

test.each(RECORDING_NAMES)('%s: smoothing stays within 1° of 99% of the samples', (name) => {
  const samples = loadRecording(name);

  const laggingSamples = smoothRecording(samples).filter((smoothedSample, sampleIndex) => {
    const lagDeg = computeHeadingDeg(samples[sampleIndex]) - computeHeadingDeg(smoothedSample);
    return Math.abs(normalizeSignedAngleDeg(lagDeg)) > 1;
  });

  expect(laggingSamples.length / samples.length).toBeLessThan(0.01);
});
