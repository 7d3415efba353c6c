import { ANCHOR_EXIT_MARGIN_DP, computeLeaderLineVector } from './callout';
import {
  type CalloutArea,
  clampRectToArea,
  computeHorizontalUnion,
  computeSwayRect,
  EDGE_GAP_DP,
  isClearOfControls,
  MIN_GAP_DP,
  SWAY_MARGIN_DP,
} from './callout-area';
import type { ScreenPoint } from '../projection/projection';
import { createPointRect, findOverlap, isPointInViewport, type Rect } from '../projection/rect';
import type { Size, Viewport } from '../projection/viewport';

const MIN_LEADER_LINE_LENGTH_DP = 18;
const CALLOUT_GAP_DP = 7;
const LEADER_LINE_INSET_DP = 11;
// The excess over what a frame requires absorbs rounding error.
const CONTROL_GAP_DP = SWAY_MARGIN_DP + 1;
const DOWNWARD_LEADER_LINE_LENGTHS_DP = [MIN_LEADER_LINE_LENGTH_DP, 30, 45, 60, 80, 100, 120, 140];

interface Obstacle extends Rect {
  gap: number;
  /** See `computeDriftDp`. Null for a control, which does not follow an anchor. */
  driftDp: number | null;
}

export type LayoutSpace = ReturnType<typeof createLayoutSpace>;

/** Returns the `y` to which `rect` must rise to clear `obstacles`, which are lowest first. */
function findFreeY(rect: Rect, driftDp: number, obstacles: readonly Obstacle[]): number {
  const { x, width, height } = rect;
  let { y } = rect;
  for (const obstacle of obstacles) {
    const { gap } = obstacle;
    if (obstacle.y + obstacle.height + gap <= y) {
      break;
    }
    if (obstacle.y - gap >= y + height) {
      continue;
    }
    const shiftDp = obstacle.driftDp === null ? 0 : obstacle.driftDp - driftDp;
    const left = obstacle.x - gap + (shiftDp < 0 ? shiftDp : 0);
    const right = obstacle.x + obstacle.width + gap + (shiftDp > 0 ? shiftDp : 0);
    if (left < x + width && right > x) {
      y = obstacle.y - gap - height;
    }
  }
  return y;
}

/** Records what a layout has put on the screen so far, and finds space for the next callout. */
export function createLayoutSpace(viewport: Viewport, area: CalloutArea) {
  const calloutRects: Rect[] = [];
  const leaderLineRects: Rect[] = [];
  const obstacles: Obstacle[] = [];

  /**
   * Perspective spreads anchors apart near the edges. The difference between the drifts of two
   * anchors is how far they converge when a pan brings them to the middle.
   */
  function computeDriftDp({ x }: ScreenPoint): number {
    const { focalLengthDp, centerX } = viewport;
    return focalLengthDp * Math.atan((x - centerX) / focalLengthDp) - (x - centerX);
  }

  /** Keeps `obstacles` sorted lowest first, as `findFreeY` requires. */
  function addObstacle({ x, y, width, height }: Rect, gap: number, driftDp: number | null): void {
    const bottomY = y + height + gap;
    const higherIndex = obstacles.findIndex(
      (obstacle) => obstacle.y + obstacle.height + obstacle.gap < bottomY,
    );
    const insertionIndex = higherIndex === -1 ? obstacles.length : higherIndex;
    obstacles.splice(insertionIndex, 0, { x, y, width, height, gap, driftDp });
  }

  /** Keeps later callouts from covering `anchorPoint`. */
  function reserveAnchor(anchorPoint: ScreenPoint): void {
    addObstacle(createPointRect(anchorPoint), CALLOUT_GAP_DP, computeDriftDp(anchorPoint));
  }

  /** A callout near a side edge is drawn farther inward, and needs both positions. */
  function computeSweptRect(rect: Rect, anchorPoint: ScreenPoint): Rect {
    return isPointInViewport(anchorPoint, viewport, ANCHOR_EXIT_MARGIN_DP)
      ? computeHorizontalUnion(rect, computeSwayRect(rect, area))
      : rect;
  }

  function reserveCallout(rect: Rect, anchorPoint: ScreenPoint): void {
    const sweptRect = computeSweptRect(rect, anchorPoint);
    calloutRects.push(sweptRect);
    addObstacle(sweptRect, CALLOUT_GAP_DP, computeDriftDp(anchorPoint));
  }

  function reserveLabel(rect: Rect, anchorPoint: ScreenPoint): void {
    reserveCallout(rect, anchorPoint);
    reserveAnchor(anchorPoint);
    leaderLineRects.push({ x: anchorPoint.x, y: rect.y, width: 0, height: anchorPoint.y - rect.y });
  }

  function isCrossedByLeaderLine(rect: Rect): boolean {
    return findOverlap(rect, leaderLineRects, MIN_GAP_DP) !== null;
  }

  function isCoveredByCallout(point: ScreenPoint): boolean {
    return findOverlap(createPointRect(point), calloutRects, MIN_GAP_DP) !== null;
  }

  /** Returns true when `rect` is clear of controls, callouts and reserved anchors. */
  function isRectFree(rect: Rect, anchorPoint: ScreenPoint): boolean {
    const sweptRect = computeSweptRect(rect, anchorPoint);
    return (
      isClearOfControls(sweptRect, area, CONTROL_GAP_DP) &&
      !findOverlap(sweptRect, obstacles, CALLOUT_GAP_DP)
    );
  }

  function isRectOccupied(rect: Rect): boolean {
    return findOverlap(rect, obstacles, 0) !== null;
  }

  function hasTopClearance(rect: Rect): boolean {
    // On a narrow screen, a short pan would take a callout that stands beside a control behind it.
    const isPortrait = viewport.width < viewport.height;
    const testedRect = isPortrait
      ? { ...rect, x: 0, width: viewport.width }
      : clampRectToArea(rect, area, MIN_GAP_DP);
    return rect.y > viewport.height / 2 || isClearOfControls(testedRect, area, SWAY_MARGIN_DP);
  }

  /** Lists the positions at `y` with the leader line in the middle, at the left and at the right. */
  function listAlignedRects(anchorPoint: ScreenPoint, y: number, { width, height }: Size): Rect[] {
    return [width / 2, LEADER_LINE_INSET_DP, width - LEADER_LINE_INSET_DP].map((leaderLineX) => {
      const alignedRect = { x: anchorPoint.x - leaderLineX, y, width, height };
      const rect = clampRectToArea(alignedRect, area, EDGE_GAP_DP);
      return computeLeaderLineVector({ anchorPoint, rect }).x === 0 ? rect : alignedRect;
    });
  }

  function findRectBelow(anchorPoint: ScreenPoint, size: Size): Rect | null {
    for (const leaderLineLength of DOWNWARD_LEADER_LINE_LENGTHS_DP) {
      const rects = listAlignedRects(anchorPoint, anchorPoint.y + leaderLineLength, size);
      const freeRect = rects.find((rect) => isRectFree(rect, anchorPoint));
      if (freeRect) {
        return freeRect;
      }
    }
    return null;
  }

  /** Raises each of `initialRects` above the obstacles, and returns the lowest valid result. */
  function findRectAbove(anchorPoint: ScreenPoint, initialRects: Rect[]): Rect | null {
    const driftDp = computeDriftDp(anchorPoint);
    let lowestRect: Rect | null = null;
    for (const initialRect of initialRects) {
      const y = findFreeY(computeSweptRect(initialRect, anchorPoint), driftDp, obstacles);
      const raisedRect = { ...initialRect, y };
      const isLowest = !lowestRect || y > lowestRect.y;
      if (isLowest && y >= CONTROL_GAP_DP && (y === initialRect.y || hasTopClearance(raisedRect))) {
        lowestRect = raisedRect;
      }
    }
    return lowestRect;
  }

  /**
   * Returns the lowest free position above `anchorPoint`, or null when the column is full. Where
   * the top edge or a control blocks the space above the anchor, the position is below it.
   */
  function findLabelRect(anchorPoint: ScreenPoint, size: Size): Rect | null {
    const initialY = anchorPoint.y - MIN_LEADER_LINE_LENGTH_DP - size.height;
    const initialRects = listAlignedRects(anchorPoint, initialY, size);
    const rectAbove = findRectAbove(anchorPoint, initialRects);
    if (rectAbove || !isPointInViewport(anchorPoint, viewport)) {
      return rectAbove;
    }
    const isBlocked = initialRects.some(
      (rect) => !isClearOfControls(computeSweptRect(rect, anchorPoint), area, CONTROL_GAP_DP),
    );
    return isBlocked ? findRectBelow(anchorPoint, size) : null;
  }

  for (const rect of area.controlRects) {
    addObstacle(rect, CONTROL_GAP_DP, null);
  }
  return {
    area,
    reserveAnchor,
    reserveCallout,
    reserveLabel,
    isCrossedByLeaderLine,
    isCoveredByCallout,
    findLabelRect,
    isRectFree,
    isRectOccupied,
  };
}
