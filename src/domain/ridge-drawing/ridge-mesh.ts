import simplify from 'simplify-js';

import { clampNumber } from '../geometry/clamp';
import { createDirection } from '../orientation/camera-pose';
import type { RidgePoint } from '../scene/scene';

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

/** `x` is the bearing and `y` the elevation angle, in degrees. */
interface AnglePoint {
  x: number;
  y: number;
}

/** Cuts the clockwise `line` at each bin boundary. The pieces on both sides share the cut point. */
function splitIntoBins(line: readonly RidgePoint[]): Map<number, AnglePoint[]> {
  const pieces = new Map<number, AnglePoint[]>();
  const points = line.map((point) => ({ x: point.bearingDeg, y: point.elevationAngleDeg }));
  points.forEach((end, pointIndex) => {
    const start = points[pointIndex - 1];
    if (!start || end.x <= start.x) {
      return;
    }
    const slope = (end.y - start.y) / (end.x - start.x);
    const interpolatePoint = (x: number) => ({ x, y: start.y + slope * (x - start.x) });
    for (let bin = Math.floor(start.x / BIN_WIDTH_DEG); bin * BIN_WIDTH_DEG < end.x; bin++) {
      const piece = pieces.get(bin) ?? [interpolatePoint(Math.max(start.x, bin * BIN_WIDTH_DEG))];
      piece.push(interpolatePoint(Math.min(end.x, (bin + 1) * BIN_WIDTH_DEG)));
      pieces.set(bin, piece);
    }
  });
  return pieces;
}

/** Each of `lines` runs clockwise; its bearings continue past 360 when it crosses north. */
export function createRidgeMesh(lines: readonly (readonly RidgePoint[])[]): RidgeMesh {
  const bins = Array.from({ length: BIN_COUNT }, (): number[] => []);
  for (const [bin, piece] of lines.flatMap((line) => [...splitIntoBins(line)])) {
    simplify(piece, SIMPLIFICATION_TOLERANCE_DEG, true).forEach(({ x, y }, pointIndex) => {
      const { east, north, up } = createDirection({
        bearingDeg: x,
        elevationAngleDeg: clampNumber(y, -MAX_ELEVATION_ANGLE_DEG, MAX_ELEVATION_ANGLE_DEG),
      });
      bins[bin % BIN_COUNT]?.push(east, north, up, pointIndex === 0 ? 1 : 0);
    });
  }

  let offset = 0;
  return {
    vertices: new Float32Array(bins.flat()),
    binOffsets: new Int32Array([0, ...bins.map((values) => (offset += values.length))]),
  };
}

/** Joins the last point of `silhouette`, which ascends in bearing, to the first one across north. */
export function createSilhouetteMesh(silhouette: readonly RidgePoint[]): RidgeMesh {
  const closingPoints = silhouette
    .slice(0, 1)
    .map((point) => ({ ...point, bearingDeg: point.bearingDeg + 360 }));
  return createRidgeMesh([[...silhouette, ...closingPoints]]);
}
