import { existsSync } from 'node:fs';
import path from 'node:path';

import { program } from 'commander';

import { applyLowPass, limitAcceleration, rejectFastTurns } from './candidate-filters';
import {
  computeHeadingDeg,
  computeMeanErrorDeg,
  readRecording,
  type RecordedSample,
  RECORDING_NAMES,
  smoothRecording,
} from './recording';

const SAMPLE_RATE_HZ = 60;
const HOLD_DURATION_S = 30;

const FILTERS: Record<string, (samples: RecordedSample[]) => RecordedSample[]> = {
  none: (samples) => samples,
  "the app's smoothing": smoothRecording,
  'low-pass, 2 s': (samples) => applyLowPass(samples, 2),
  'reject turns over 120°/s': (samples) => rejectFastTurns(samples, 120),
  'limit acceleration to 900°/s²': (samples) => limitAcceleration(samples, 900),
};

/** Calibrates perfectly once a second, and averages the error over the time that follows each. */
function computeErrorAfterAlignmentDeg(samples: RecordedSample[]): number {
  const holdSampleCount = HOLD_DURATION_S * SAMPLE_RATE_HZ;
  const errorsDeg = samples.slice(0, -holdSampleCount).flatMap((sample, sampleIndex) => {
    if (sampleIndex % SAMPLE_RATE_HZ !== 0) {
      return [];
    }
    const offsetDeg = sample.trueHeadingDeg - computeHeadingDeg(sample);
    return computeMeanErrorDeg(
      samples.slice(sampleIndex, sampleIndex + holdSampleCount),
      offsetDeg,
    );
  });
  return errorsDeg.reduce((sum, errorDeg) => sum + errorDeg) / errorsDeg.length;
}

function printComparison(filePath: string): void {
  if (!existsSync(filePath)) {
    program.error(`Missing recording: "${filePath}" does not exist`);
  }
  const samples = readRecording(filePath);
  const rows = Object.entries(FILTERS).map(([filter, applyFilter]) => {
    const filteredSamples = applyFilter(samples);
    return {
      filter,
      afterAlignmentDeg: computeErrorAfterAlignmentDeg(filteredSamples).toFixed(1),
      uncalibratedDeg: computeMeanErrorDeg(filteredSamples).toFixed(1),
    };
  });
  console.log(path.basename(filePath));
  console.table(rows);
}

program
  .description('Prints the mean heading error of candidate filters on recorded phone attitudes.')
  .requiredOption('--data-directory <directory>', 'directory that holds sensors/*.csv')
  .action(({ dataDirectory }: { dataDirectory: string }) => {
    for (const name of RECORDING_NAMES) {
      printComparison(path.join(dataDirectory, 'sensors', `${name}.csv`));
    }
  })
  .parse();
