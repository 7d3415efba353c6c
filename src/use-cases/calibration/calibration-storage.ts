import * as v from 'valibot';

import type { AppDatabase } from '@/database/app-database';
import { readStoredValue, writeStoredValues } from '@/database/stored-values';
import {
  MAX_FOCAL_CORRECTION,
  MIN_FOCAL_CORRECTION,
  NO_FOCAL_CORRECTION,
} from '@/domain/calibration/alignment-gestures';
import { MAX_PITCH_OFFSET_DEG } from '@/domain/calibration/calibration';
import type { CalibrationRecord } from '@/domain/calibration/calibration-record';

const RECORD_KEY = 'calibration.record';
const FOCAL_CORRECTION_KEY = 'calibration.focalCorrection';

export interface StoredCalibration {
  record: CalibrationRecord | null;
  /** A property of the lens, so it never expires. */
  focalCorrection: number;
}

function createRangeSchema(minimum: number, maximum: number) {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

const recordSchema = v.object({
  calibration: v.object({
    headingOffsetDeg: createRangeSchema(-180, 180),
    pitchOffsetDeg: createRangeSchema(-MAX_PITCH_OFFSET_DEG, MAX_PITCH_OFFSET_DEG),
  }),
  createdAtMs: v.number(),
  position: v.object({
    latitude: createRangeSchema(-90, 90),
    longitude: createRangeSchema(-180, 180),
  }),
});

const storedCalibrationSchema = v.object({
  record: v.fallback(v.nullable(recordSchema), null),
  focalCorrection: v.fallback(
    createRangeSchema(MIN_FOCAL_CORRECTION, MAX_FOCAL_CORRECTION),
    NO_FOCAL_CORRECTION,
  ),
});

/** Replaces a missing or invalid value with its default, and keeps the other. */
export async function loadCalibration(database: AppDatabase): Promise<StoredCalibration> {
  return v.parse(storedCalibrationSchema, {
    record: await readStoredValue(database, RECORD_KEY),
    focalCorrection: await readStoredValue(database, FOCAL_CORRECTION_KEY),
  });
}

export async function saveCalibration(
  database: AppDatabase,
  { record, focalCorrection }: StoredCalibration,
): Promise<void> {
  await writeStoredValues(database, {
    [RECORD_KEY]: record,
    [FOCAL_CORRECTION_KEY]: focalCorrection,
  });
}
