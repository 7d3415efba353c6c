import { normalizeSignedAngleDeg } from '../geometry/angles';
import type { Coordinates } from '../geometry/coordinates';
import { computeDestination } from '../geometry/great-circle';
import type { Terrain } from './terrain';
import { projectToWorldPixel, type WorldPixel } from './tile-coordinates';

export const SAMPLE_SPACING_M = 90;
// Between waypoints, a straight Mercator line leaves the great circle by 2 m at 47° and 8 m at 78°.
const SAMPLES_PER_SEGMENT = 100;

/** The first `lengthM` of the great circle that leaves `origin` at `bearingDeg`. */
export interface Ray {
  origin: Coordinates;
  bearingDeg: number;
  lengthM: number;
}

/** Returns true to end the traversal. `elevationM` is null where no elevation is stored. */
type SampleVisitor = (distanceM: number, elevationM: number | null) => boolean;

/** The result continues past the antimeridian instead of wrapping, so it can be interpolated. */
export function computeRayPixel({ origin, bearingDeg }: Ray, distanceM: number): WorldPixel {
  const { latitude, longitude } = computeDestination(origin, { bearingDeg, distanceM });
  return projectToWorldPixel({
    latitude,
    longitude: origin.longitude + normalizeSignedAngleDeg(longitude - origin.longitude),
  });
}

/** Visits the terrain every SAMPLE_SPACING_M along `ray`, excluding both of its ends. */
export function traverseRay(terrain: Terrain, ray: Ray, visitSample: SampleVisitor): void {
  const { sampleElevationM } = terrain;
  const sampleCount = Math.ceil(ray.lengthM / SAMPLE_SPACING_M) - 1;
  let { pixelX, pixelY } = projectToWorldPixel(ray.origin);

  for (let startIndex = 0; startIndex < sampleCount; startIndex += SAMPLES_PER_SEGMENT) {
    const endIndex = Math.min(startIndex + SAMPLES_PER_SEGMENT, sampleCount);
    const waypoint = computeRayPixel(ray, endIndex * SAMPLE_SPACING_M);
    const stepX = (waypoint.pixelX - pixelX) / (endIndex - startIndex);
    const stepY = (waypoint.pixelY - pixelY) / (endIndex - startIndex);
    for (let sampleIndex = startIndex + 1; sampleIndex <= endIndex; sampleIndex++) {
      pixelX += stepX;
      pixelY += stepY;
      if (visitSample(sampleIndex * SAMPLE_SPACING_M, sampleElevationM(pixelX, pixelY))) {
        return;
      }
    }
  }
}
