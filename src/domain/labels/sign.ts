import { findOverlap, type Rect, type Size } from './rect';
import { clampNumber } from '../geometry/clamp';
import type { Vector3 } from '../orientation/camera-pose';
import type { ScreenPoint } from '../projection/projection';
import type { ViewportSize } from '../projection/viewport';

export const MAX_LABEL_COUNT = 40;
/** The farthest that a neighbor pushes a sign from its position in the layout. */
export const MAX_NUDGE_DP = 14;
/** The space between a sign and the screen edge, a control or another sign never falls below it. */
export const MIN_GAP_DP = 2;
/** The space from edges and controls that a sign needs to appear. The excess absorbs hand shake. */
export const APPEARANCE_GAP_DP = 8;

const MAX_NUDGE_STEP_COUNT = 3;
// Without it, rounding error can leave a nudged sign overlapping the neighbor that pushed it.
const NUDGE_EXCESS_DP = 0.01;

/** A rectangle that follows an anchor: a label, or a "+n" marker. */
export interface Sign extends Size {
  key: string;
  direction: Vector3;
  /** From the anchor to the top-left corner. */
  offsetX: number;
  offsetY: number;
}

export interface ScreenArea {
  viewport: ViewportSize;
  /** Controls, banners and safe-area insets. */
  reservedRects: readonly Rect[];
}

export function computeSignRect(sign: Sign, anchorPoint: ScreenPoint): Rect {
  'worklet';
  const { offsetX, offsetY, width, height } = sign;
  return { x: anchorPoint.x + offsetX, y: anchorPoint.y + offsetY, width, height };
}

/** Returns true when a vertical pole from `anchorPoint` meets `rect`. */
export function isAttachedToPole(rect: Rect, anchorPoint: ScreenPoint): boolean {
  'worklet';
  return anchorPoint.x >= rect.x + 1 && anchorPoint.x <= rect.x + rect.width - 1;
}

/** Returns true when `rect` is at least `gap` from the top edge, the bottom edge and each control. */
export function isClearOfControls(rect: Rect, area: ScreenArea, gap: number): boolean {
  'worklet';
  return (
    rect.y >= gap &&
    rect.y + rect.height <= area.viewport.height - gap &&
    !findOverlap(rect, area.reservedRects, gap)
  );
}

/** Moves `rect` sideways until it is at least `gap` from the left and the right edge. */
export function slideOntoScreen(rect: Rect, viewport: ViewportSize, gap: number): Rect {
  'worklet';
  const { y, width, height } = rect;
  return { x: clampNumber(rect.x, gap, viewport.width - gap - width), y, width, height };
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
 * Pushes `rect` clear of `neighbors`, or returns null when that takes more than MAX_NUDGE_DP.
 * Roll and perspective move anchors relative to each other, so signs that were apart come to touch.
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
