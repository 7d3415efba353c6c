import { normalizeSignedAngleDeg } from '../geometry/angles';
import type { Coordinates } from '../geometry/coordinates';
import { CURVATURE_DROP_FACTOR } from '../geometry/elevation-angle';
import { computeDestination } from '../geometry/great-circle';
import type { Terrain } from './terrain';
import { projectToWorldPixel, type WorldPixel } from './tile-coordinates';

export const SAMPLE_SPACING_M = 90;
// A parabola through three waypoints follows this much of a great circle to within a few meters.
const SEGMENT_LENGTH_M = 1_000 * SAMPLE_SPACING_M;
// Averaged into tile pixels, a ridge does not rise by more than this (60°) from sample to sample.
// The samples at which it cannot yet have reached the line of sight are skipped.
const MAX_RISE_PER_SAMPLE_M = 156;
const UNKNOWN_TERRAIN_STEP_M = 10 * SAMPLE_SPACING_M;

/** The first `lengthM` of the great circle that leaves `origin` at `bearingDeg`. */
export interface Ray {
  origin: Coordinates;
  eyeElevationM: number;
  bearingDeg: number;
  lengthM: number;
}

interface TraceOptions {
  /** Samples that appear below this slope are ignored. */
  minSlope: number;
  /** Receives each sample that appears above every nearer one. */
  onRise?: (distanceM: number, slope: number) => void;
}

interface RayTrace {
  /** Null when every sample appears below `minSlope`. */
  highestDistanceM: number | null;
  hasUnknownTerrain: boolean;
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

/** Finds the sample of `ray`, between its ends, that appears highest. */
export function traceRay(terrain: Terrain, ray: Ray, { minSlope, onRise }: TraceOptions): RayTrace {
  const { sampleElevationM } = terrain;
  const { eyeElevationM, lengthM } = ray;
  let highestSlope = minSlope;
  let highestDistanceM = null;
  let hasUnknownTerrain = false;
  let distanceM = SAMPLE_SPACING_M;
  let start = projectToWorldPixel(ray.origin);

  for (let startM = 0; distanceM < lengthM; startM += SEGMENT_LENGTH_M) {
    const endM = Math.min(startM + SEGMENT_LENGTH_M, lengthM);
    const middle = computeRayPixel(ray, (startM + endM) / 2);
    const end = computeRayPixel(ray, endM);
    const { pixelX: startX, pixelY: startY } = start;
    const quadraticX = 2 * (startX + end.pixelX - 2 * middle.pixelX);
    const quadraticY = 2 * (startY + end.pixelY - 2 * middle.pixelY);
    const linearX = end.pixelX - startX - quadraticX;
    const linearY = end.pixelY - startY - quadraticY;

    while (distanceM < endM) {
      const fraction = (distanceM - startM) / (endM - startM);
      const groundM = sampleElevationM(
        startX + fraction * (linearX + fraction * quadraticX),
        startY + fraction * (linearY + fraction * quadraticY),
      );
      if (groundM === null) {
        hasUnknownTerrain = true;
        distanceM += UNKNOWN_TERRAIN_STEP_M;
        continue;
      }
      const clearanceM =
        eyeElevationM + distanceM * (highestSlope + CURVATURE_DROP_FACTOR * distanceM) - groundM;
      if (clearanceM <= 0) {
        highestSlope = computeSlope(ray, distanceM, groundM);
        highestDistanceM = distanceM;
        onRise?.(distanceM, highestSlope);
        distanceM += SAMPLE_SPACING_M;
      } else {
        distanceM += SAMPLE_SPACING_M * Math.ceil(clearanceM / MAX_RISE_PER_SAMPLE_M);
      }
    }
    start = end;
  }
  return { highestDistanceM, hasUnknownTerrain };
}
