import { type RayFan, SEGMENT_LENGTH_M } from './ray-fan';
import type { Terrain } from './terrain';
import { CURVATURE_DROP_FACTOR } from '../geometry/elevation-angle';

export const SAMPLE_SPACING_M = 90;

/** The first `lengthM` of the great circle of `rayFan` at `bearingDeg`. */
export interface Ray {
  rayFan: RayFan;
  eyeElevationM: number;
  bearingDeg: number;
  lengthM: number;
}

/** Returns the tangent of the apparent elevation angle of a point on `ray`. */
export function computeSlope(ray: Ray, distanceM: number, elevationM: number): number {
  return (elevationM - ray.eyeElevationM) / distanceM - CURVATURE_DROP_FACTOR * distanceM;
}

/** Returns the slope of the ground at one point of `ray`, or -Infinity where it is unknown. */
export function sampleSlope(terrain: Terrain, ray: Ray, distanceM: number): number {
  const segmentIndex = Math.floor(distanceM / SEGMENT_LENGTH_M);
  const fraction = distanceM / SEGMENT_LENGTH_M - segmentIndex;
  const segment = ray.rayFan.getSegment(ray.bearingDeg, segmentIndex);
  const groundM = terrain.sampleElevationM(
    segment.startX + fraction * (segment.linearX + fraction * segment.quadraticX),
    segment.startY + fraction * (segment.linearY + fraction * segment.quadraticY),
  );
  return computeSlope(ray, distanceM, groundM ?? -Infinity);
}
