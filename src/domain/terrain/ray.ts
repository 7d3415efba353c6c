import type { Terrain } from './terrain';
import { projectToWorldPixel, type WorldPixel } from './tile-coordinates';
import { normalizeSignedAngleDeg } from '../geometry/angles';
import type { Coordinates } from '../geometry/coordinates';
import { CURVATURE_DROP_FACTOR } from '../geometry/elevation-angle';
import { computeDestination } from '../geometry/great-circle';

export const SAMPLE_SPACING_M = 90;

/** The first `lengthM` of the great circle that leaves `origin` at `bearingDeg`. */
export interface Ray {
  origin: Coordinates;
  eyeElevationM: number;
  bearingDeg: number;
  lengthM: number;
}

/** Returns the tangent of the apparent elevation angle of a point on `ray`. */
export function computeSlope(ray: Ray, distanceM: number, elevationM: number): number {
  return (elevationM - ray.eyeElevationM) / distanceM - CURVATURE_DROP_FACTOR * distanceM;
}

/** The result continues past the antimeridian instead of wrapping, so it can be interpolated. */
function computeRayPixel({ origin, bearingDeg }: Ray, distanceM: number): WorldPixel {
  const { latitude, longitude } = computeDestination(origin, { bearingDeg, distanceM });
  return projectToWorldPixel({
    latitude,
    longitude: origin.longitude + normalizeSignedAngleDeg(longitude - origin.longitude),
  });
}

/** Returns the slope of the ground at one point of `ray`, or -Infinity where it is unknown. */
export function sampleSlope(terrain: Terrain, ray: Ray, distanceM: number): number {
  const { pixelX, pixelY } = computeRayPixel(ray, distanceM);
  return computeSlope(ray, distanceM, terrain.sampleElevationM(pixelX, pixelY) ?? -Infinity);
}

/** Returns the world pixels of a part of `ray` as a polynomial of the fraction of that part. */
export function fitParabola(ray: Ray, { startM, endM }: { startM: number; endM: number }) {
  const start = startM === 0 ? projectToWorldPixel(ray.origin) : computeRayPixel(ray, startM);
  const middle = computeRayPixel(ray, (startM + endM) / 2);
  const end = computeRayPixel(ray, endM);
  const quadraticX = 2 * (start.pixelX + end.pixelX - 2 * middle.pixelX);
  const quadraticY = 2 * (start.pixelY + end.pixelY - 2 * middle.pixelY);
  return {
    startX: start.pixelX,
    startY: start.pixelY,
    linearX: end.pixelX - start.pixelX - quadraticX,
    linearY: end.pixelY - start.pixelY - quadraticY,
    quadraticX,
    quadraticY,
  };
}
