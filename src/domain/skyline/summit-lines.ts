import { type HorizonProfile, PROFILE_STEP_DEG } from './horizon-profile';
import { copyRidgePoint, interpolateAngleDeg, type Summit } from './ridge-points';
import { DEGREES_PER_RADIAN } from '../geometry/angles';
import { clampNumber } from '../geometry/clamp';
import type { LineOfSightContext } from '../scene/line-of-sight';
import type { Ridgeline, RidgePoint } from '../scene/scene';
import { sampleSlope } from '../terrain/ray';

/** Bounds the points that the overlay projects on every frame. */
export const SUMMIT_LINE_LIMIT = 120;
// About 1 dp on an unzoomed phone screen.
const MAX_GAP_DEG = 0.1;
const HALF_WIDTH_M = 200;
const MAX_HALF_WIDTH_DEG = 3;

export function isOnLine(point: RidgePoint, line: RidgePoint[]): boolean {
  const lineAngleDeg = interpolateAngleDeg(line, point.bearingDeg) ?? Infinity;
  return Math.abs(lineAngleDeg - point.elevationAngleDeg) <= MAX_GAP_DEG;
}

/**
 * Returns a short cross-section of the terrain through `summit`. A knoll on the face of a higher
 * mountain hides too little ground to be part of a ridgeline.
 */
export function createSummitLine(
  { terrain, observer, rayFan }: LineOfSightContext,
  closedProfiles: HorizonProfile[],
  summit: Summit,
): Ridgeline {
  const { distanceM } = summit;

  function createEndPoint(offsetDeg: number): RidgePoint {
    const bearingDeg = clampNumber(summit.bearingDeg + offsetDeg, 0, 360);
    const ray = { rayFan, eyeElevationM: observer.elevationM, bearingDeg, lengthM: distanceM };
    const slope = sampleSlope(terrain, ray, distanceM);
    const groundAngleDeg =
      slope === -Infinity ? summit.elevationAngleDeg : Math.atan(slope) * DEGREES_PER_RADIAN;
    // Where a nearer crest hides that ground, the line ends on the crest instead of crossing it.
    const crests = closedProfiles[Math.round(bearingDeg / PROFILE_STEP_DEG)]?.crests ?? [];
    const nearerAnglesDeg = crests
      .filter((crest) => crest.distanceM < distanceM)
      .map((crest) => Math.min(crest.elevationAngleDeg, summit.elevationAngleDeg));
    return { bearingDeg, elevationAngleDeg: Math.max(groundAngleDeg, ...nearerAnglesDeg) };
  }

  const halfWidthDeg = Math.min(
    (HALF_WIDTH_M / distanceM) * DEGREES_PER_RADIAN,
    MAX_HALF_WIDTH_DEG,
  );
  return {
    distanceM,
    points: [createEndPoint(-halfWidthDeg), copyRidgePoint(summit), createEndPoint(halfWidthDeg)],
  };
}
