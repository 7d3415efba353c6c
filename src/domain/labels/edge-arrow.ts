import { EDGE_GAP_DP } from './callout-area';
import { DEGREES_PER_RADIAN, normalizeSignedAngleDeg } from '../geometry/angles';
import { clampNumber } from '../geometry/clamp';
import {
  computeDirectionAngles,
  computeDotProduct,
  createDirection,
  type DirectionAngles,
} from '../orientation/camera-pose';
import type { CameraView } from '../projection/camera-view';
import { projectAnchor } from '../projection/projection';
import { findOverlap, type Rect } from '../projection/rect';
import type { Size } from '../projection/viewport';

export const EDGE_ARROW_SIZE_DP = 56;
const CLEARANCE_DP = EDGE_ARROW_SIZE_DP / 2 + EDGE_GAP_DP;
const SEARCH_STEP_DP = 2;
// Labels fill the screen from the horizon upward, so a sideways arrow sits below the middle.
const ORIGIN_HEIGHT_FRACTION = 2 / 3;

export interface EdgeArrow {
  rect: Rect;
  /** Clockwise from pointing right. */
  rotationDeg: number;
}

/**
 * Returns the direction on screen in which to turn toward a target behind the camera. The shortest
 * arc may pass overhead or underfoot, but a person turns around sideways.
 */
function computeTurnAngleRad(target: DirectionAngles, { pose }: CameraView): number {
  'worklet';
  const headingDeg = computeDirectionAngles(pose.forward).bearingDeg;
  const turnDeg = clampNumber(normalizeSignedAngleDeg(target.bearingDeg - headingDeg), -90, 90);
  const direction = createDirection({
    bearingDeg: headingDeg + turnDeg,
    elevationAngleDeg: target.elevationAngleDeg,
  });
  return Math.atan2(
    -computeDotProduct(direction, pose.up),
    computeDotProduct(direction, pose.right),
  );
}

/** Returns the height from which the arrow moves outward. Banners can reach the usual one. */
function findOriginY({ width, height }: Size, reservedRects: readonly Rect[]): number {
  'worklet';
  const origin = { x: width / 2, y: height * ORIGIN_HEIGHT_FRACTION, width: 0, height: 0 };
  while (origin.y > CLEARANCE_DP && findOverlap(origin, reservedRects, CLEARANCE_DP)) {
    origin.y -= SEARCH_STEP_DP;
  }
  return origin.y;
}

/** Returns the point farthest along `angleRad` where the arrow covers no control. */
function findArrowCenter(angleRad: number, view: CameraView, reservedRects: readonly Rect[]) {
  'worklet';
  const { width, height } = view.viewport;
  const originY = findOriginY(view.viewport, reservedRects);
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  const edgeDistance = Math.min(
    (width / 2 - CLEARANCE_DP) / Math.abs(cosine),
    ((sine < 0 ? originY : height - originY) - CLEARANCE_DP) / Math.abs(sine),
  );
  for (let distance = edgeDistance; distance > 0; distance -= SEARCH_STEP_DP) {
    const x = width / 2 + cosine * distance;
    const y = originY + sine * distance;
    if (!findOverlap({ x, y, width: 0, height: 0 }, reservedRects, CLEARANCE_DP)) {
      return { x, y };
    }
  }
  return { x: width / 2, y: originY };
}

/** Returns the one of `targets`, such as the points of a sea, that needs the smallest turn. */
function findNearestTarget(
  targets: readonly DirectionAngles[],
  { pose }: CameraView,
): DirectionAngles | null {
  'worklet';
  const forwardAngles = computeDirectionAngles(pose.forward);
  let nearestTarget: DirectionAngles | null = null;
  let smallestTurnDeg = Infinity;
  for (const target of targets) {
    const turnDeg =
      Math.abs(normalizeSignedAngleDeg(target.bearingDeg - forwardAngles.bearingDeg)) +
      Math.abs(target.elevationAngleDeg - forwardAngles.elevationAngleDeg);
    if (turnDeg < smallestTurnDeg) {
      nearestTarget = target;
      smallestTurnDeg = turnDeg;
    }
  }
  return nearestTarget;
}

/** Returns the arrow that leads to the nearest of `targets`, or null when there are none. */
export function computeEdgeArrow(
  targets: readonly DirectionAngles[],
  view: CameraView,
  reservedRects: readonly Rect[],
): EdgeArrow | null {
  'worklet';
  const { pose, viewport } = view;
  const target = findNearestTarget(targets, view);
  if (!target) {
    return null;
  }
  const point = projectAnchor(createDirection(target), pose, viewport);
  const angleRad = point
    ? Math.atan2(point.y - viewport.height / 2, point.x - viewport.width / 2)
    : computeTurnAngleRad(target, view);
  const { x, y } = findArrowCenter(angleRad, view, reservedRects);
  const size = EDGE_ARROW_SIZE_DP;
  return {
    rect: { x: x - size / 2, y: y - size / 2, width: size, height: size },
    rotationDeg: angleRad * DEGREES_PER_RADIAN,
  };
}
