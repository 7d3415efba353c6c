import type { Calibration } from './calibration';
import type { Coordinates } from '../geometry/coordinates';
import { computeDistanceM } from '../geometry/great-circle';

const MAX_AGE_MS = 24 * 60 * 60 * 1000;
const MAX_DISTANCE_M = 2000;

/** A calibration, with the time and position at which the user set it. */
export interface CalibrationRecord {
  calibration: Calibration;
  createdAtMs: number;
  position: Coordinates;
}

/** Compass error depends on the surroundings, so a calibration holds only nearby and for a day. */
export function isCalibrationExpired(
  record: CalibrationRecord,
  current: { timeMs: number; position: Coordinates },
): boolean {
  // The absolute value keeps a clock that was set backwards from extending the calibration.
  const ageMs = Math.abs(current.timeMs - record.createdAtMs);
  return (
    ageMs >= MAX_AGE_MS || computeDistanceM(record.position, current.position) > MAX_DISTANCE_M
  );
}
