import { getBearingBinIndex } from '../geometry/bearing-sector';
import { clampNumber } from '../geometry/clamp';
import { createDirection } from '../orientation/camera-pose';
import type { RidgePoint } from '../scene/scene';
import { simplifyRidgePoints } from '../skyline/ridge-points';

const BIN_WIDTH_DEG = 5;
export const BIN_COUNT = 360 / BIN_WIDTH_DEG;
/** East, north, up, and 1 for the first vertex of a line or else 0. */
export const VALUES_PER_VERTEX = 4;

// A third of a dp on a phone, and little more than one at the largest zoom.
const SIMPLIFICATION_TOLERANCE_DEG = 0.03;
// Keeps every vertex away from the zenith and the nadir, toward which ridge-paths.ts clips.
const MAX_ELEVATION_ANGLE_DEG = 70;

/** Lines as unit vectors, binned by bearing. Typed arrays reach the UI thread in one copy each. */
export interface RidgeMesh {
  vertices: Float32Array;
  /** Bin `index` occupies `vertices` from `binOffsets[index]` to `binOffsets[index + 1]`. */
  binOffsets: Int32Array;
}

/** Returns the point of the segment from `start` to `end` whose bearing is nearest `bearingDeg`. */
function interpolateSegment(start: RidgePoint, end: RidgePoint, bearingDeg: number): RidgePoint {
  const clampedBearingDeg = clampNumber(bearingDeg, start.bearingDeg, end.bearingDeg);
  const slope =
    (end.elevationAngleDeg - start.elevationAngleDeg) / (end.bearingDeg - start.bearingDeg);
  return {
    bearingDeg: clampedBearingDeg,
    elevationAngleDeg: start.elevationAngleDeg + slope * (clampedBearingDeg - start.bearingDeg),
  };
}

/** Cuts the clockwise `line` at each bin boundary. The parts on both sides share the cut point. */
function splitLineIntoBins(line: readonly RidgePoint[]): Map<number, RidgePoint[]> {
  const pointsByBin = new Map<number, RidgePoint[]>();
  line.forEach((end, pointIndex) => {
    const start = line[pointIndex - 1];
    if (!start || end.bearingDeg <= start.bearingDeg) {
      return;
    }
    const firstBinIndex = getBearingBinIndex(start.bearingDeg, BIN_WIDTH_DEG);
    for (let binIndex = firstBinIndex; binIndex * BIN_WIDTH_DEG < end.bearingDeg; binIndex++) {
      const binStartDeg = binIndex * BIN_WIDTH_DEG;
      const points = pointsByBin.get(binIndex) ?? [interpolateSegment(start, end, binStartDeg)];
      points.push(interpolateSegment(start, end, binStartDeg + BIN_WIDTH_DEG));
      pointsByBin.set(binIndex, points);
    }
  });
  return pointsByBin;
}

/** Appends VALUES_PER_VERTEX numbers to `vertexValues` for each point of `line`. */
function appendVertices(vertexValues: number[], line: RidgePoint[]): void {
  line.forEach(({ bearingDeg, elevationAngleDeg: angleDeg }, pointIndex) => {
    const { east, north, up } = createDirection({
      bearingDeg,
      elevationAngleDeg: clampNumber(angleDeg, -MAX_ELEVATION_ANGLE_DEG, MAX_ELEVATION_ANGLE_DEG),
    });
    vertexValues.push(east, north, up, pointIndex === 0 ? 1 : 0);
  });
}

/** Each of `lines` runs clockwise; its bearings continue past 360 when it crosses north. */
export function createRidgeMesh(lines: readonly (readonly RidgePoint[])[]): RidgeMesh {
  const valuesByBin = Array.from({ length: BIN_COUNT }, (): number[] => []);
  for (const [binIndex, points] of lines.flatMap((line) => [...splitLineIntoBins(line)])) {
    const simplifiedPoints = simplifyRidgePoints(points, SIMPLIFICATION_TOLERANCE_DEG);
    appendVertices(valuesByBin[binIndex % BIN_COUNT] ?? [], simplifiedPoints);
  }

  const binOffsets = [0];
  let valueCount = 0;
  for (const binValues of valuesByBin) {
    valueCount += binValues.length;
    binOffsets.push(valueCount);
  }
  return { vertices: new Float32Array(valuesByBin.flat()), binOffsets: new Int32Array(binOffsets) };
}

/** Joins the last point of `silhouette`, which ascends in bearing, to the first one across north. */
export function createSilhouetteMesh(silhouette: readonly RidgePoint[]): RidgeMesh {
  const closingPoints = silhouette
    .slice(0, 1)
    .map((point) => ({ ...point, bearingDeg: point.bearingDeg + 360 }));
  return createRidgeMesh([[...silhouette, ...closingPoints]]);
}
