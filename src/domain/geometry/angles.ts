export const DEGREES_PER_RADIAN = 180 / Math.PI;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps `angleDeg` into [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps `angleDeg` into [-180, 180). Applies to angle differences and to longitudes. */
export function normalizeSignedAngleDeg(angleDeg: number): number {
  'worklet';
  return normalizeBearingDeg(angleDeg + 180) - 180;
}

/** Shifts `longitude` by whole turns to within 180° of `referenceLongitude`. */
export function unwrapLongitude(longitude: number, referenceLongitude: number): number {
  return referenceLongitude + normalizeSignedAngleDeg(longitude - referenceLongitude);
}
