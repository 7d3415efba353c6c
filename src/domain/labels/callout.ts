import { MIN_GAP_DP } from './callout-area';
import { clampNumber } from '../geometry/clamp';
import type { Vector3 } from '../orientation/camera-pose';
import type { ScreenPoint } from '../projection/projection';
import { findOverlap, type Rect } from '../projection/rect';
import type { Size } from '../projection/viewport';

export const MAX_LABEL_COUNT = 40;
/** The farthest that a neighbor pushes a callout from its position in the layout. */
export const MAX_DISPLACEMENT_DP = 14;
/** A shown callout stays until its anchor is this far off screen, where perspective widens sway. */
export const ANCHOR_EXIT_MARGIN_DP = 40;

const MAX_DISPLACEMENT_STEP_COUNT = 3;
// Without it, rounding error can leave a displaced callout overlapping its neighbor.
const GAP_EPSILON_DP = 0.01;
// Keeps the bracket at the end of a leader line inside the width of its callout.
const MIN_LEADER_LINE_INSET_DP = 6;

/** A rectangle that follows an anchor: a label, or a "+n" marker. */
export interface Callout extends Size {
  key: string;
  direction: Vector3;
  /** From the anchor to the top-left corner. */
  offsetX: number;
  offsetY: number;
}

export interface CalloutPosition {
  anchorPoint: ScreenPoint;
  rect: Rect;
}

export function computeCalloutRect(callout: Callout, anchorPoint: ScreenPoint): Rect {
  'worklet';
  const { offsetX, offsetY, width, height } = callout;
  return { x: anchorPoint.x + offsetX, y: anchorPoint.y + offsetY, width, height };
}

/** The inverse of `computeCalloutRect`. */
export function computeCalloutGeometry({ anchorPoint, rect }: CalloutPosition) {
  const { width, height } = rect;
  return { offsetX: rect.x - anchorPoint.x, offsetY: rect.y - anchorPoint.y, width, height };
}

/** Returns the vector from `anchorPoint` to `rect`. It is vertical unless `rect` was moved aside. */
export function computeLeaderLineVector({ anchorPoint, rect }: CalloutPosition): ScreenPoint {
  'worklet';
  const { x, y } = anchorPoint;
  const minEndX = rect.x + MIN_LEADER_LINE_INSET_DP;
  const maxEndX = rect.x + rect.width - MIN_LEADER_LINE_INSET_DP;
  return {
    x: clampNumber(x, minEndX, maxEndX) - x,
    y: clampNumber(y, rect.y, rect.y + rect.height) - y,
  };
}

/** Moves `rect` along one axis, by the least distance that leaves MIN_GAP_DP to `obstacle`. */
function separateRectFromObstacle(rect: Rect, obstacle: Rect): Rect {
  'worklet';
  const { x, y, width, height } = rect;
  const gap = MIN_GAP_DP + GAP_EPSILON_DP;
  const isLeft = x + width / 2 < obstacle.x + obstacle.width / 2;
  const isAbove = y + height / 2 < obstacle.y + obstacle.height / 2;
  const freeX = isLeft ? obstacle.x - gap - width : obstacle.x + obstacle.width + gap;
  const freeY = isAbove ? obstacle.y - gap - height : obstacle.y + obstacle.height + gap;
  return Math.abs(freeX - x) < Math.abs(freeY - y)
    ? { x: freeX, y, width, height }
    : { x, y: freeY, width, height };
}

/**
 * Pushes `rect` clear of `neighbors`, or returns null when that takes more than
 * MAX_DISPLACEMENT_DP. Roll and perspective move anchors relative to each other, so callouts that
 * were apart come to touch.
 */
export function resolveOverlaps(rect: Rect, neighbors: readonly Rect[]): Rect | null {
  'worklet';
  let displacedRect = rect;
  for (let stepIndex = 0; stepIndex <= MAX_DISPLACEMENT_STEP_COUNT; stepIndex++) {
    const neighbor = findOverlap(displacedRect, neighbors, MIN_GAP_DP);
    if (!neighbor) {
      return displacedRect;
    }
    displacedRect = separateRectFromObstacle(displacedRect, neighbor);
    if (Math.hypot(displacedRect.x - rect.x, displacedRect.y - rect.y) > MAX_DISPLACEMENT_DP) {
      return null;
    }
  }
  return null;
}
