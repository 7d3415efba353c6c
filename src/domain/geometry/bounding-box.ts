import { DEGREES_PER_RADIAN, normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from './angles';
import type { Coordinates } from './coordinates';
import { EARTH_RADIUS_M } from './great-circle';

/** Degrees. `west <= east`: an area that crosses the antimeridian is two boxes. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Returns the one or two boxes that contain every point within `radiusM` of `center`. */
export function computeBoundingBoxes(center: Coordinates, radiusM: number): BoundingBox[] {
  const radiusRad = radiusM / EARTH_RADIUS_M;
  const south = Math.max(center.latitude - radiusRad * DEGREES_PER_RADIAN, -90);
  const north = Math.min(center.latitude + radiusRad * DEGREES_PER_RADIAN, 90);
  const containsPole = south === -90 || north === 90;
  if (containsPole) {
    return [{ west: -180, south, east: 180, north }];
  }

  const halfWidthDeg =
    Math.asin(Math.sin(radiusRad) / Math.cos(center.latitude * RADIANS_PER_DEGREE)) *
    DEGREES_PER_RADIAN;
  const west = normalizeSignedAngleDeg(center.longitude - halfWidthDeg);
  const east = normalizeSignedAngleDeg(center.longitude + halfWidthDeg);
  if (west <= east) {
    return [{ west, south, east, north }];
  }
  return [
    { west, south, east: 180, north },
    { west: -180, south, east, north },
  ];
}
