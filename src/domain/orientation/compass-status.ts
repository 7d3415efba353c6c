// A calibrated phone with a good heading can read 15% below the model indoors. The gap between the
// two limits keeps a field near one of them from toggling the warning.
const DISTURBANCE_START_DEVIATION = 0.25;
const DISTURBANCE_END_DEVIATION = 0.18;

export type CompassAccuracy = 'unknown' | 'low' | 'medium' | 'high';

/** The most serious condition that applies. */
export type CompassStatus = 'missing' | 'disturbed' | 'lowAccuracy' | 'normal';

interface FieldStrengthCheck {
  measuredMicrotesla: number;
  expectedMicrotesla: number;
  wasDisturbed: boolean;
}

/** Detects nearby iron or magnets, which the platforms' reported accuracy often misses. */
export function isFieldDisturbed(check: FieldStrengthCheck): boolean {
  const deviation = Math.abs(check.measuredMicrotesla / check.expectedMicrotesla - 1);
  return deviation > (check.wasDisturbed ? DISTURBANCE_END_DEVIATION : DISTURBANCE_START_DEVIATION);
}
