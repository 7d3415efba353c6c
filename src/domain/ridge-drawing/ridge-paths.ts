import { BIN_COUNT, type RidgeMesh, VALUES_PER_VERTEX } from './ridge-mesh';
import { listBinIndexes } from '../geometry/bearing-sector';
import { type CameraView, computeViewRadiusDp, computeViewSector } from '../projection/camera-view';
import type { ScreenPoint } from '../projection/projection';

/**
 * Path coordinates are integers in this unit: an integer converts to text far faster than a float.
 */
export const PATH_UNITS_PER_DP = 8;

// A direction with this depth is 84° from the camera axis, far outside any viewport.
const MIN_DEPTH = 0.1;

interface TracedPath {
  path: string;
  /** The ends of the path, in dp from the principal point. */
  start: ScreenPoint;
  end: ScreenPoint;
}

function listVisibleBins(view: CameraView): number[] {
  'worklet';
  return listBinIndexes(computeViewSector(view, computeViewRadiusDp(view.viewport)), BIN_COUNT);
}

/**
 * Projects the vertices of `binIndexes`. It inlines `projectAnchor`, whose calls and allocations
 * would dominate the frame. `isJoined` draws one line through all of them.
 */
function traceBins(
  mesh: RidgeMesh,
  { pose, viewport }: CameraView,
  { binIndexes, isJoined }: { binIndexes: readonly number[]; isJoined: boolean },
): TracedPath {
  'worklet';
  const { vertices, binOffsets } = mesh;
  const { forward, right, up } = pose;
  const { focalLengthDp, centerX, centerY } = viewport;
  const { round } = Math;
  let path = '';
  let start: ScreenPoint | null = null;
  let x = 0;
  let y = 0;
  for (const binIndex of binIndexes) {
    const endOffset = binOffsets[binIndex + 1] ?? 0;
    for (let offset = binOffsets[binIndex] ?? 0; offset < endOffset; offset += VALUES_PER_VERTEX) {
      const east = vertices[offset] ?? 0;
      const north = vertices[offset + 1] ?? 0;
      let height = vertices[offset + 2] ?? 0;
      let depth = east * forward.east + north * forward.north + height * forward.up;
      if (depth < MIN_DEPTH) {
        // Only a steep pitch brings a listed bin behind the camera. Moving the vertex along its
        // meridian to MIN_DEPTH changes nothing inside the viewport.
        height += (MIN_DEPTH - depth) / forward.up;
        depth = MIN_DEPTH;
      }
      const scaleDp = focalLengthDp / depth;
      x = (east * right.east + north * right.north + height * right.up) * scaleDp;
      y = -(east * up.east + north * up.north + height * up.up) * scaleDp;
      const command = !start || (!isJoined && vertices[offset + 3] === 1) ? 'M' : 'L';
      path += `${command}${round((centerX + x) * PATH_UNITS_PER_DP)} ${round((centerY + y) * PATH_UNITS_PER_DP)}`;
      start ??= { x, y };
    }
  }
  return { path, start: start ?? { x, y }, end: { x, y } };
}

/** Returns SVG path data for the lines of `mesh` in `view`, in PATH_UNITS_PER_DP. */
export function buildStrokePath(mesh: RidgeMesh, view: CameraView): string {
  'worklet';
  return traceBins(mesh, view, { binIndexes: listVisibleBins(view), isJoined: false }).path;
}

/**
 * Returns SVG path data for the ground below the 360° silhouette `mesh`, at any pitch and roll, in
 * PATH_UNITS_PER_DP. Fill it with the even-odd rule.
 */
export function buildGroundPath(mesh: RidgeMesh, view: CameraView): string {
  'worklet';
  const { pose, viewport } = view;
  const binIndexes = listVisibleBins(view);
  const { path, start, end } = traceBins(mesh, view, { binIndexes, isJoined: true });
  const radiusDp = computeViewRadiusDp(viewport);
  const rollRad = Math.atan2(-pose.right.up, pose.up.up);
  const cosine = Math.cos(rollRad);
  const sine = Math.sin(rollRad);
  // The path closes outside the viewport, along axes that roll does not turn: `across` is
  // parallel to the horizon and `down` points to the ground.
  const removeRoll = ({ x, y }: ScreenPoint) => ({
    across: x * cosine - y * sine,
    down: x * sine + y * cosine,
  });
  const formatCorner = (across: number, down: number) =>
    `${Math.round((viewport.centerX + across * cosine + down * sine) * PATH_UNITS_PER_DP)} ` +
    `${Math.round((viewport.centerY - across * sine + down * cosine) * PATH_UNITS_PER_DP)}`;

  if (binIndexes.length === BIN_COUNT) {
    // The silhouette is a ring around the nadir, or a hole around the zenith.
    const border = [
      formatCorner(-radiusDp, -radiusDp),
      formatCorner(radiusDp, -radiusDp),
      formatCorner(radiusDp, radiusDp),
      formatCorner(-radiusDp, radiusDp),
    ];
    return pose.forward.up < 0 ? `${path}Z` : `${path}ZM${border.join('L')}Z`;
  }

  const unrolledStart = removeRoll(start);
  const unrolledEnd = removeRoll(end);
  const left = Math.min(unrolledStart.across, -radiusDp);
  const right = Math.max(unrolledEnd.across, radiusDp);
  const corners = [
    formatCorner(right, unrolledEnd.down),
    formatCorner(right, radiusDp),
    formatCorner(left, radiusDp),
    formatCorner(left, unrolledStart.down),
  ];
  return `${path}L${corners.join('L')}Z`;
}
