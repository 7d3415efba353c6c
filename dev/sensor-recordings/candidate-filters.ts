import { normalizeSignedAngleDeg } from '@/domain/geometry/angles';
import { clampNumber } from '@/domain/geometry/clamp';
import { createAxisRotation, multiplyQuaternions } from '@/domain/orientation/quaternion';

import { computeHeadingDeg, type RecordedSample } from './recording';

interface HeadingStep {
  /** The change of the sensor's heading since the previous sample. */
  turnDeg: number;
  elapsedS: number;
  /** The sensor's heading minus the filtered one, at the previous sample. */
  lagDeg: number;
}

/** Rebuilds the heading from the turn that `computeTurnDeg` returns for each step. */
function filterHeading(
  samples: RecordedSample[],
  computeTurnDeg: (step: HeadingStep) => number,
): RecordedSample[] {
  let lagDeg = 0;
  return samples.map((sample, sampleIndex) => {
    const previous = samples[sampleIndex - 1];
    if (!previous) {
      return sample;
    }
    const turnDeg = normalizeSignedAngleDeg(
      computeHeadingDeg(sample) - computeHeadingDeg(previous),
    );
    const elapsedS = (sample.timestampMs - previous.timestampMs) / 1000;
    lagDeg += turnDeg - computeTurnDeg({ turnDeg, elapsedS, lagDeg });
    const attitude = multiplyQuaternions(createAxisRotation('z', lagDeg), sample.attitude);
    return { ...sample, attitude };
  });
}

export function applyLowPass(samples: RecordedSample[], timeConstantS: number): RecordedSample[] {
  return filterHeading(
    samples,
    ({ turnDeg, elapsedS, lagDeg }) =>
      (lagDeg + turnDeg) * (1 - Math.exp(-elapsedS / timeConstantS)),
  );
}

/** Takes a very fast turn as a compass correction, and discards it. */
export function rejectFastTurns(samples: RecordedSample[], maxDegPerS: number): RecordedSample[] {
  return filterHeading(samples, ({ turnDeg, elapsedS }) =>
    Math.abs(turnDeg) > maxDegPerS * elapsedS ? 0 : turnDeg,
  );
}

/** Takes an abrupt change of speed as a compass correction, and discards the excess. */
export function limitAcceleration(
  samples: RecordedSample[],
  maxDegPerS2: number,
): RecordedSample[] {
  let speedDegPerS = 0;
  return filterHeading(samples, ({ turnDeg, elapsedS }) => {
    const maxChange = maxDegPerS2 * elapsedS;
    speedDegPerS += clampNumber(turnDeg / elapsedS - speedDegPerS, -maxChange, maxChange);
    return speedDegPerS * elapsedS;
  });
}
