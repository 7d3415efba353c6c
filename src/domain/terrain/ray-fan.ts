import { projectToWorldPixel, type WorldPixel } from './tile-coordinates';
import { unwrapLongitude } from '../geometry/angles';
import type { Coordinates } from '../geometry/coordinates';
import { computeDestination } from '../geometry/great-circle';

/** A parabola through three waypoints follows this much of a great circle to within a few meters. */
export const SEGMENT_LENGTH_M = 90_000;
const FAN_BEARING_COUNT = 360;

/** The world pixels of a part of a great circle, as a polynomial of the fraction of that part. */
export interface RaySegment {
  startX: number;
  startY: number;
  linearX: number;
  linearY: number;
  quadraticX: number;
  quadraticY: number;
}

/** The great circles that leave one position. */
export interface RayFan {
  /** `bearingDeg` is in [0, 360]. The segment starts at `segmentIndex` × SEGMENT_LENGTH_M. */
  getSegment: (bearingDeg: number, segmentIndex: number) => RaySegment;
}

/** The result continues past the antimeridian instead of wrapping, so it can be interpolated. */
function computeWaypoint(origin: Coordinates, bearingDeg: number, distanceM: number): WorldPixel {
  const { latitude, longitude } = computeDestination(origin, { bearingDeg, distanceM });
  return projectToWorldPixel({
    latitude,
    longitude: unwrapLongitude(longitude, origin.longitude),
  });
}

function fitSegment(origin: Coordinates, bearingDeg: number, segmentIndex: number): RaySegment {
  const start = computeWaypoint(origin, bearingDeg, segmentIndex * SEGMENT_LENGTH_M);
  const middle = computeWaypoint(origin, bearingDeg, (segmentIndex + 0.5) * SEGMENT_LENGTH_M);
  const end = computeWaypoint(origin, bearingDeg, (segmentIndex + 1) * SEGMENT_LENGTH_M);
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

/**
 * Computes waypoints once for each whole degree, and interpolates the bearings between them. The
 * error of that is 4 m in 100 km, and a waypoint costs more than the rest of a typical line of
 * sight.
 */
export function createRayFan(origin: Coordinates): RayFan {
  const segmentsByKey = new Map<number, RaySegment>();

  function getFittedSegment(wholeBearingDeg: number, segmentIndex: number): RaySegment {
    const key = segmentIndex * FAN_BEARING_COUNT + (wholeBearingDeg % FAN_BEARING_COUNT);
    let segment = segmentsByKey.get(key);
    if (!segment) {
      segment = fitSegment(origin, wholeBearingDeg, segmentIndex);
      segmentsByKey.set(key, segment);
    }
    return segment;
  }

  function getSegment(bearingDeg: number, segmentIndex: number): RaySegment {
    const leftBearingDeg = Math.floor(bearingDeg);
    const left = getFittedSegment(leftBearingDeg, segmentIndex);
    const right = getFittedSegment(leftBearingDeg + 1, segmentIndex);
    const rightWeight = bearingDeg - leftBearingDeg;
    return {
      startX: left.startX + (right.startX - left.startX) * rightWeight,
      startY: left.startY + (right.startY - left.startY) * rightWeight,
      linearX: left.linearX + (right.linearX - left.linearX) * rightWeight,
      linearY: left.linearY + (right.linearY - left.linearY) * rightWeight,
      quadraticX: left.quadraticX + (right.quadraticX - left.quadraticX) * rightWeight,
      quadraticY: left.quadraticY + (right.quadraticY - left.quadraticY) * rightWeight,
    };
  }

  return { getSegment };
}
