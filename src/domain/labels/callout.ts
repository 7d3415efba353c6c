import { MIN_GAP_DP } from './callout-area';
import { clampNumber } from '../geometry/clamp';
import type { Vector3 } from '../orientation/camera-pose';
import type { ScreenPoint } from '../projection/projection';
import { findOverlap, type Rect } from '../projection/rect';
import type { Size } from '../projection/viewport';

export const MAX_LABEL_COUNT = 40;
/** The farthest that a neighbor pushes a callout from its position in the layout. */
export const MAX_NUDGE_DP = 14;
/**
 * A shown callout stays until its anchor is this far off the screen, where perspective widens sway.
 */
export const ANCHOR_EXIT_MARGIN_DP = 40;

const MAX_NUDGE_STEP_COUNT = 3;
// Without it, rounding error can leave a nudged callout overlapping the neighbor that pushed it.
const NUDGE_EXCESS_DP = 0.01;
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

/**
 * Returns the vector from the anchor to the callout. It is vertical unless an edge holds the
 * callout.
 */
export function computeLeaderLineVector({ anchorPoint, rect }: CalloutPosition): ScreenPoint {
  'worklet';
  const { x, y } = anchorPoint;
  return {
    x:
      clampNumber(
        x,
        rect.x + MIN_LEADER_LINE_INSET_DP,
        rect.x + rect.width - MIN_LEADER_LINE_INSET_DP,
      ) - x,
    y: clampNumber(y, rect.y, rect.y + rect.height) - y,
  };
}

/** Returns the shortest move along one axis that leaves the minimum gap to `obstacle`. */
function pushOutOfObstacle(rect: Rect, obstacle: Rect): Rect {
  'worklet';
  const { x, y, width, height } = rect;
  const gap = MIN_GAP_DP + NUDGE_EXCESS_DP;
  const isLeft = x + width / 2 < obstacle.x + obstacle.width / 2;
  const isAbove = y + height / 2 < obstacle.y + obstacle.height / 2;
  const freeX = isLeft ? obstacle.x - gap - width : obstacle.x + obstacle.width + gap;
  const freeY = isAbove ? obstacle.y - gap - height : obstacle.y + obstacle.height + gap;
  return Math.abs(freeX - x) < Math.abs(freeY - y)
    ? { x: freeX, y, width, height }
    : { x, y: freeY, width, height };
}

/**
 * Pushes `rect` clear of `neighbors`, or returns null when that takes more than MAX_NUDGE_DP. Roll
 * and perspective move anchors relative to each other, so callouts that were apart come to touch.
 */
export function nudgeRect(rect: Rect, neighbors: readonly Rect[]): Rect | null {
  'worklet';
  let nudgedRect = rect;
  for (let stepIndex = 0; stepIndex <= MAX_NUDGE_STEP_COUNT; stepIndex++) {
    const neighbor = findOverlap(nudgedRect, neighbors, MIN_GAP_DP);
    if (!neighbor) {
      return nudgedRect;
    }
    nudgedRect = pushOutOfObstacle(nudgedRect, neighbor);
    if (Math.hypot(nudgedRect.x - rect.x, nudgedRect.y - rect.y) > MAX_NUDGE_DP) {
      return null;
    }
  }
  return null;
}
