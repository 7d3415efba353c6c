import { computeSlope, type Ray, SAMPLE_SPACING_M } from './ray';
import { type RaySegment, SEGMENT_LENGTH_M } from './ray-fan';
import type { Terrain } from './terrain';
import { TILE_SIZE_PX } from './tile-coordinates';
import { CURVATURE_DROP_FACTOR } from '../geometry/elevation-angle';

// Averaged into tile pixels, a ridge does not rise by more than this (60°) from sample to sample.
// The samples at which it cannot yet have reached the line of sight are skipped.
const MAX_RISE_PER_SAMPLE_M = 156;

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

/** Returns the distance to the next tile border along one axis. */
function computeBorderDistanceM(pixel: number, pixelsPerSegment: number): number {
  const offsetPx = pixel - Math.floor(pixel / TILE_SIZE_PX) * TILE_SIZE_PX;
  const remainingPx = pixelsPerSegment < 0 ? offsetPx : TILE_SIZE_PX - offsetPx;
  return (remainingPx / Math.abs(pixelsPerSegment)) * SEGMENT_LENGTH_M;
}

/** Returns how many samples after the one at `fraction` lie on the same missing tile. */
function countMissingSamples(terrain: Terrain, segment: RaySegment, fraction: number): number {
  const { startX, startY, linearX, linearY, quadraticX, quadraticY } = segment;
  const pixelX = startX + fraction * (linearX + fraction * quadraticX);
  const pixelY = startY + fraction * (linearY + fraction * quadraticY);
  if (terrain.hasTile(pixelX, pixelY)) {
    return 0;
  }
  const borderDistanceM = Math.min(
    computeBorderDistanceM(pixelX, linearX + 2 * fraction * quadraticX),
    computeBorderDistanceM(pixelY, linearY + 2 * fraction * quadraticY),
  );
  return Math.floor(borderDistanceM / SAMPLE_SPACING_M);
}

/** Finds the sample of `ray`, between its ends, that appears highest. */
export function traceRay(terrain: Terrain, ray: Ray, { minSlope, onRise }: TraceOptions): RayTrace {
  const { sampleElevationM } = terrain;
  const { eyeElevationM, lengthM } = ray;
  const lastSampleM = (Math.ceil(lengthM / SAMPLE_SPACING_M) - 1) * SAMPLE_SPACING_M;
  let highestSlope = minSlope;
  let highestDistanceM = null;
  let hasUnknownTerrain = false;
  let distanceM = SAMPLE_SPACING_M;
  // The length of the skip before the current sample, and the sight line at the start of that skip.
  let skippedM = 0;
  let sightLineBeforeSkipM = 0;
  // After a skip is undone, no sample before this distance may be skipped.
  let rescanEndM = 0;

  while (distanceM < lengthM) {
    const segmentIndex = Math.floor(distanceM / SEGMENT_LENGTH_M);
    const endM = Math.min((segmentIndex + 1) * SEGMENT_LENGTH_M, lengthM);
    const segment = ray.rayFan.getSegment(ray.bearingDeg, segmentIndex);
    const { startX, startY, linearX, linearY, quadraticX, quadraticY } = segment;

    for (; distanceM < endM; distanceM += SAMPLE_SPACING_M) {
      const fraction = distanceM / SEGMENT_LENGTH_M - segmentIndex;
      const groundM = sampleElevationM(
        startX + fraction * (linearX + fraction * quadraticX),
        startY + fraction * (linearY + fraction * quadraticY),
      );
      // The elevation at which this sample would appear at highestSlope.
      const sightLineM =
        eyeElevationM + distanceM * (highestSlope + CURVATURE_DROP_FACTOR * distanceM);

      if (groundM === null) {
        hasUnknownTerrain = true;
        distanceM += countMissingSamples(terrain, segment, fraction) * SAMPLE_SPACING_M;
        skippedM = 0;
      } else if (skippedM > 0 && (groundM >= sightLineM || groundM >= sightLineBeforeSkipM)) {
        // A cliff may have reached this elevation within the skipped samples, so they are visited.
        rescanEndM = distanceM;
        distanceM -= skippedM + SAMPLE_SPACING_M;
        skippedM = 0;
      } else if (groundM >= sightLineM) {
        highestSlope = computeSlope(ray, distanceM, groundM);
        highestDistanceM = distanceM;
        onRise?.(distanceM, highestSlope);
      } else if (distanceM >= rescanEndM) {
        skippedM = Math.floor((sightLineM - groundM) / MAX_RISE_PER_SAMPLE_M) * SAMPLE_SPACING_M;
        if (distanceM + skippedM >= lastSampleM && distanceM < lastSampleM) {
          // The last sample is never skipped, because it reveals a cliff just before the end.
          skippedM = lastSampleM - distanceM - SAMPLE_SPACING_M;
        }
        sightLineBeforeSkipM = sightLineM;
        distanceM += skippedM;
      }
    }
  }
  return { highestDistanceM, hasUnknownTerrain };
}
