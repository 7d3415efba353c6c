import { readFileSync } from 'node:fs';

import { normalizeSignedAngleDeg } from '@/domain/geometry/angles';
import { type AttitudeFilterState, smoothAttitude } from '@/domain/orientation/attitude-filter';
import { computeViewAngles } from '@/domain/orientation/camera-pose';
import { computeCameraPose } from '@/domain/orientation/orientation-sample';
import type { Quaternion } from '@/domain/orientation/quaternion';

export const RECORDING_NAMES = [
  'android-undisturbed',
  'ios-undisturbed',
  'android-disturbed',
  'ios-disturbed',
];

// Where and when the recordings were made.
const DECLINATION_DEG = 1.475;
// The phones' own filters are still converging before this time.
const START_TIME_MS = 5000;

export interface RecordedSample {
  timestampMs: number;
  attitude: Quaternion;
  /** From motion capture. */
  trueHeadingDeg: number;
}

export function readRecording(filePath: string): RecordedSample[] {
  const [header = '', ...lines] = readFileSync(filePath, 'utf8').trim().split(/\r?\n/);
  const columnNames = header.split(',');
  const samples = lines.map((line, lineIndex) => {
    const fields = line.split(',');
    function readNumber(columnName: string): number {
      const value = Number.parseFloat(fields[columnNames.indexOf(columnName)] ?? '');
      if (Number.isNaN(value)) {
        throw new Error(
          `${filePath}:${lineIndex + 2}: expected a number in column "${columnName}"`,
        );
      }
      return value;
    }
    return {
      timestampMs: readNumber('time_s') * 1000,
      attitude: {
        w: readNumber('device_qw'),
        x: readNumber('device_qx'),
        y: readNumber('device_qy'),
        z: readNumber('device_qz'),
      },
      trueHeadingDeg: readNumber('reference_camera_heading_deg'),
    };
  });
  return samples.filter(({ timestampMs }) => timestampMs >= START_TIME_MS);
}

/** Applies the app's smoothing. */
export function smoothRecording(samples: RecordedSample[]): RecordedSample[] {
  let state: AttitudeFilterState | null = null;
  return samples.map((sample) => {
    state = smoothAttitude(state, sample);
    return { ...sample, attitude: state.attitude };
  });
}

export function computeHeadingDeg({ attitude }: RecordedSample): number {
  const pose = computeCameraPose({ attitude, interfaceOrientationDeg: 0 }, DECLINATION_DEG);
  return computeViewAngles(pose).headingDeg;
}

/** Returns the mean absolute heading error, after adding `offsetDeg` to each heading. */
export function computeMeanErrorDeg(samples: RecordedSample[], offsetDeg = 0): number {
  let sumDeg = 0;
  for (const sample of samples) {
    const errorDeg = computeHeadingDeg(sample) + offsetDeg - sample.trueHeadingDeg;
    sumDeg += Math.abs(normalizeSignedAngleDeg(errorDeg));
  }
  return sumDeg / samples.length;
}
