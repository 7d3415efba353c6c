import type { Calibration } from './calibration';
import type { Coordinates } from '../geometry/coordinates';
import { computeDistanceM } from '../geometry/great-circle';
import { computeAgeMs, DAY_MS } from '../time/durations';

const MAX_AGE_MS = DAY_MS;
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
  const ageMs = computeAgeMs(record.createdAtMs, current.timeMs);
  return (
    ageMs >= MAX_AGE_MS || computeDistanceM(record.position, current.position) > MAX_DISTANCE_M
  );
}
