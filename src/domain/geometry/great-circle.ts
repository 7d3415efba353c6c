import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';

import { normalizeBearingDeg, normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from './angles';
import type { Coordinates } from './coordinates';

// Turf's radius is 6,371,008.8 m, so Turf is called in radians and the result is scaled here.
export const EARTH_RADIUS_M = 6_371_000;
/** The length of one degree of a great circle. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

function createPosition({ latitude, longitude }: Coordinates): [number, number] {
  return [longitude, latitude];
}

/** Returns the haversine distance. */
export function computeDistanceM(origin: Coordinates, target: Coordinates): number {
  const angleRad = distance(createPosition(origin), createPosition(target), { units: 'radians' });
  return angleRad * EARTH_RADIUS_M;
}

/** Returns the initial bearing, clockwise from true north, in [0, 360). */
export function computeBearingDeg(origin: Coordinates, target: Coordinates): number {
  return normalizeBearingDeg(bearing(createPosition(origin), createPosition(target)));
}

/** Returns the point `distanceM` along the great circle that leaves `origin` at `bearingDeg`. */
export function computeDestination(
  origin: Coordinates,
  { bearingDeg, distanceM }: { bearingDeg: number; distanceM: number },
): Coordinates {
  const point = destination(createPosition(origin), distanceM / EARTH_RADIUS_M, bearingDeg, {
    units: 'radians',
  });
  const [longitude, latitude] = point.geometry.coordinates as [number, number];
  return { latitude, longitude: normalizeSignedAngleDeg(longitude) };
}
