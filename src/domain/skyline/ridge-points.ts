import type { RidgePoint } from '../scene/scene';

// The flanks of a restored summit fall at about 70°, so they rejoin the tile's ridge close by.
const SUMMIT_FLANK_SLOPE = 2.75;

/** Returns the angle of the polyline `points` at `bearingDeg`, or null outside its bearings. */
export function interpolateAngleDeg(points: RidgePoint[], bearingDeg: number): number | null {
  let leftIndex = 0;
  let rightIndex = points.length - 1;
  while (rightIndex - leftIndex > 1) {
    const middleIndex = Math.floor((leftIndex + rightIndex) / 2);
    if ((points[middleIndex]?.bearingDeg ?? Infinity) <= bearingDeg) {
      leftIndex = middleIndex;
    } else {
      rightIndex = middleIndex;
    }
  }
  const left = points[leftIndex];
  const right = points[rightIndex];
  if (!left || !right || bearingDeg < left.bearingDeg || bearingDeg > right.bearingDeg) {
    return null;
  }
  const widthDeg = right.bearingDeg - left.bearingDeg;
  const rightWeight = widthDeg === 0 ? 0 : (bearingDeg - left.bearingDeg) / widthDeg;
  return left.elevationAngleDeg + (right.elevationAngleDeg - left.elevationAngleDeg) * rightWeight;
}

/** Raises, in place, each of `points` that is below the flank of an apex before it. */
function raiseFlanks(points: RidgePoint[], apexes: Set<RidgePoint>): void {
  let apex: RidgePoint | undefined;
  for (const point of points) {
    const flankAngleDeg = apex
      ? apex.elevationAngleDeg - SUMMIT_FLANK_SLOPE * Math.abs(point.bearingDeg - apex.bearingDeg)
      : -Infinity;
    if (flankAngleDeg > point.elevationAngleDeg) {
      point.elevationAngleDeg = flankAngleDeg;
    } else if (apexes.has(point)) {
      apex = point;
    }
  }
}

function copyRidgePoint({ bearingDeg, elevationAngleDeg }: RidgePoint): RidgePoint {
  return { bearingDeg, elevationAngleDeg };
}

/** Tiles read summits low. Returns `points` with a peak up to each of `summits` that is above them. */
export function raiseToSummits(points: RidgePoint[], summits: RidgePoint[]): RidgePoint[] {
  const apexes = summits
    .filter(
      ({ bearingDeg, elevationAngleDeg }) =>
        elevationAngleDeg > (interpolateAngleDeg(points, bearingDeg) ?? Infinity),
    )
    .map(copyRidgePoint);
  const raisedPoints = [...points.map(copyRidgePoint), ...apexes].sort(
    (first, second) => first.bearingDeg - second.bearingDeg,
  );
  raiseFlanks(raisedPoints, new Set(apexes));
  raiseFlanks([...raisedPoints].reverse(), new Set(apexes));
  return raisedPoints;
}
