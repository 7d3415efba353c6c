import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { clampNumber } from '../geometry/clamp';
import type { Coordinates } from '../geometry/coordinates';
import { METERS_PER_DEGREE } from '../geometry/great-circle';

/** `[latitude, longitude]` vertices; the last one repeats the first. */
export type Ring = [number, number][];

/**
 * Returns 0 inside the polygon, and otherwise the distance to its nearest edge in an
 * equirectangular projection around `point`. Longitudes are not wrapped: the caller shifts
 * `point.longitude` by 360° when the polygon is across the antimeridian.
 */
export function computePolygonDistanceM(point: Coordinates, rings: Ring[]): number {
  const longitudeScale = Math.cos(point.latitude * RADIANS_PER_DEGREE);
  let minSquaredDistance = Infinity;
  let isInside = false;

  for (const ring of rings) {
    let start: { x: number; y: number } | null = null;
    for (const vertex of ring) {
      const end = {
        x: (vertex[1] - point.longitude) * longitudeScale,
        y: vertex[0] - point.latitude,
      };
      if (start && (start.x !== end.x || start.y !== end.y)) {
        const deltaX = end.x - start.x;
        const deltaY = end.y - start.y;
        const projection = -(start.x * deltaX + start.y * deltaY) / (deltaX ** 2 + deltaY ** 2);
        const fraction = clampNumber(projection, 0, 1);
        minSquaredDistance = Math.min(
          minSquaredDistance,
          (start.x + fraction * deltaX) ** 2 + (start.y + fraction * deltaY) ** 2,
        );
        // Even-odd rule, with a ray that leaves `point` eastward.
        if (start.y > 0 !== end.y > 0 && start.x - (start.y * deltaX) / deltaY > 0) {
          isInside = !isInside;
        }
      }
      start = end;
    }
  }
  return isInside ? 0 : Math.sqrt(minSquaredDistance) * METERS_PER_DEGREE;
}
