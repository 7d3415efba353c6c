import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { clampNumber } from '../geometry/clamp';
import type { Coordinates } from '../geometry/coordinates';
import { METERS_PER_DEGREE } from '../geometry/great-circle';

/** `[latitude, longitude]` vertices; the last one repeats the first. */
export type Ring = [number, number][];

/** Great-circle degrees east (`x`) and north (`y`) of the origin, which is the queried point. */
interface PlanePoint {
  x: number;
  y: number;
}

/** Returns the squared distance from the origin to the edge between two distinct vertices. */
function computeSquaredEdgeDistance(start: PlanePoint, end: PlanePoint): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const lineFraction = -(start.x * deltaX + start.y * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const edgeFraction = clampNumber(lineFraction, 0, 1);
  return (start.x + edgeFraction * deltaX) ** 2 + (start.y + edgeFraction * deltaY) ** 2;
}

/** Returns true when the edge crosses the ray that leaves the origin eastward. */
function crossesEastwardRay(start: PlanePoint, end: PlanePoint): boolean {
  const isStartNorth = start.y > 0;
  const isEndNorth = end.y > 0;
  if (isStartNorth === isEndNorth) {
    return false;
  }
  const crossingX = start.x - (start.y * (end.x - start.x)) / (end.y - start.y);
  return crossingX > 0;
}

/**
 * Returns 0 inside the polygon, and otherwise the distance to its nearest edge in an
 * equirectangular projection around `point`. Longitudes are not wrapped: the caller shifts
 * `point.longitude` by 360° when the polygon is across the antimeridian.
 */
export function computePolygonDistanceM(point: Coordinates, rings: Ring[]): number {
  const longitudeScale = Math.cos(point.latitude * RADIANS_PER_DEGREE);
  let minSquaredDistance = Infinity;
  let crossingCount = 0;

  for (const ring of rings) {
    let start: PlanePoint | null = null;
    for (const vertex of ring) {
      const end = {
        x: (vertex[1] - point.longitude) * longitudeScale,
        y: vertex[0] - point.latitude,
      };
      if (start && (start.x !== end.x || start.y !== end.y)) {
        minSquaredDistance = Math.min(minSquaredDistance, computeSquaredEdgeDistance(start, end));
        crossingCount += crossesEastwardRay(start, end) ? 1 : 0;
      }
      start = end;
    }
  }
  // The even-odd rule, under which a hole is outside.
  const isInside = crossingCount % 2 === 1;
  return isInside ? 0 : Math.sqrt(minSquaredDistance) * METERS_PER_DEGREE;
}
