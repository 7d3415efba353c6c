import { calculateMagneticField, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';

import { clampNumber } from '../geometry/clamp';
import type { Coordinates } from '../geometry/coordinates';
import { DAY_MS } from '../time/durations';

const UNIX_EPOCH_YEAR = 1970;
const YEAR_MS = 365.25 * DAY_MS;
// The field keeps drifting after the model's end date, so its trend is continued for a while.
// The limit keeps a wrong clock from extrapolating it over decades.
const MAX_EXTRAPOLATION_YEARS = 5;

export interface MagneticField {
  /** Positive when magnetic north is east of true north. */
  declinationDeg: number;
  strengthMicrotesla: number;
}

/** Evaluates the World Magnetic Model (WMM2025) at the Unix time `timeMs`. */
export function computeMagneticField(
  position: Coordinates & { altitudeM?: number | null },
  timeMs: number,
): MagneticField {
  const decimalYear = clampNumber(
    UNIX_EPOCH_YEAR + timeMs / YEAR_MS,
    MODEL_EPOCH,
    MODEL_VALID_UNTIL + MAX_EXTRAPOLATION_YEARS,
  );
  const altitudeKm = (position.altitudeM ?? 0) / 1000;
  const field = calculateMagneticField(
    decimalYear,
    position.latitude,
    position.longitude,
    altitudeKm,
  );
  return { declinationDeg: field.declination, strengthMicrotesla: field.f / 1000 };
}
