import { computeSlope, fitParabola, type Ray, SAMPLE_SPACING_M } from './ray';
import type { Terrain } from './terrain';
import { CURVATURE_DROP_FACTOR } from '../geometry/elevation-angle';

// A parabola through three waypoints follows this much of a great circle to within a few meters.
const SEGMENT_LENGTH_M = 1_000 * SAMPLE_SPACING_M;
// Averaged into tile pixels, a ridge does not rise by more than this (60°) from sample to sample.
// The samples at which it cannot yet have reached the line of sight are skipped.
const MAX_RISE_PER_SAMPLE_M = 156;
const UNKNOWN_TERRAIN_STEP_M = 10 * SAMPLE_SPACING_M;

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

/** Finds the sample of `ray`, between its ends, that appears highest. */
export function traceRay(terrain: Terrain, ray: Ray, { minSlope, onRise }: TraceOptions): RayTrace {
  const { sampleElevationM } = terrain;
  const { eyeElevationM, lengthM } = ray;
  let highestSlope = minSlope;
  let highestDistanceM = null;
  let hasUnknownTerrain = false;
  let distanceM = SAMPLE_SPACING_M;
  let stepM = SAMPLE_SPACING_M;
  let rescanEndM = 0;

  for (let startM = 0; distanceM < lengthM; startM += SEGMENT_LENGTH_M) {
    const endM = Math.min(startM + SEGMENT_LENGTH_M, lengthM);
    const { startX, startY, linearX, linearY, quadraticX, quadraticY } = fitParabola(ray, {
      startM,
      endM,
    });

    for (; distanceM < endM; distanceM += stepM) {
      const fraction = (distanceM - startM) / (endM - startM);
      const groundM = sampleElevationM(
        startX + fraction * (linearX + fraction * quadraticX),
        startY + fraction * (linearY + fraction * quadraticY),
      );
      if (groundM === null) {
        hasUnknownTerrain = true;
        stepM = distanceM < rescanEndM ? SAMPLE_SPACING_M : UNKNOWN_TERRAIN_STEP_M;
        continue;
      }
      const clearanceM =
        eyeElevationM + distanceM * (highestSlope + CURVATURE_DROP_FACTOR * distanceM) - groundM;
      if (clearanceM > 0) {
        const stepCount =
          distanceM < rescanEndM ? 1 : Math.ceil(clearanceM / MAX_RISE_PER_SAMPLE_M);
        stepM = stepCount * SAMPLE_SPACING_M;
      } else if (stepM > SAMPLE_SPACING_M) {
        // The skipped samples hold a cliff or the edge of a tile, so they are visited after all.
        rescanEndM = distanceM;
        stepM = SAMPLE_SPACING_M - stepM;
      } else {
        highestSlope = computeSlope(ray, distanceM, groundM);
        highestDistanceM = distanceM;
        onRise?.(distanceM, highestSlope);
        stepM = SAMPLE_SPACING_M;
      }
    }
  }
  return { highestDistanceM, hasUnknownTerrain };
}
