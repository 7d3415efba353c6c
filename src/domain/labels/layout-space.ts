import { findOverlap, isPointInViewport, type Rect, type Size } from './rect';
import { ANCHOR_EXIT_MARGIN_DP, computePoleVector } from './sign';
import {
  computeSwayRect,
  EDGE_GAP_DP,
  isClearOfControls,
  joinHorizontally,
  MIN_GAP_DP,
  type SignArea,
  slideIntoArea,
  SWAY_MARGIN_DP,
} from './sign-area';
import type { ScreenPoint } from '../projection/projection';
import type { Viewport } from '../projection/viewport';

const MIN_POLE_LENGTH_DP = 18;
const SIGN_GAP_DP = 7;
const POLE_INSET_DP = 11;
// The excess over what a frame requires absorbs rounding error.
const CONTROL_GAP_DP = SWAY_MARGIN_DP + 1;
const DOWNWARD_POLE_LENGTHS_DP = [MIN_POLE_LENGTH_DP, 30, 45, 60, 80, 100, 120, 140];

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

/** Records what a layout has put on the screen so far, and finds room for the next sign. */
export function createLayoutSpace(viewport: Viewport, area: SignArea) {
  const signRects: Rect[] = [];
  const poleRects: Rect[] = [];
  const obstacles: Obstacle[] = [];

  /**
   * Perspective spreads anchors apart near the edges. The difference between the drifts of two
   * anchors is how far they converge when a pan brings them to the middle.
   */
  function computeDriftDp({ x }: ScreenPoint): number {
    const { focalLengthDp, centerX } = viewport;
    return focalLengthDp * Math.atan((x - centerX) / focalLengthDp) - (x - centerX);
  }

  function addObstacle({ x, y, width, height }: Rect, gap: number, driftDp: number | null): void {
    const index = obstacles.findIndex(
      (other) => other.y + other.height + other.gap < y + height + gap,
    );
    obstacles.splice(index < 0 ? obstacles.length : index, 0, {
      x,
      y,
      width,
      height,
      gap,
      driftDp,
    });
  }

  /** Keeps later signs from covering `anchorPoint`. */
  function reserveAnchor(anchorPoint: ScreenPoint): void {
    addObstacle({ ...anchorPoint, width: 0, height: 0 }, SIGN_GAP_DP, computeDriftDp(anchorPoint));
  }

  /** A sign near a side edge is drawn farther inward, and needs both positions. */
  function computeSweptRect(rect: Rect, anchorPoint: ScreenPoint): Rect {
    return isPointInViewport(anchorPoint, viewport, ANCHOR_EXIT_MARGIN_DP)
      ? joinHorizontally(rect, computeSwayRect(rect, area))
      : rect;
  }

  function reserveSign(rect: Rect, anchorPoint: ScreenPoint): void {
    const sweptRect = computeSweptRect(rect, anchorPoint);
    signRects.push(sweptRect);
    addObstacle(sweptRect, SIGN_GAP_DP, computeDriftDp(anchorPoint));
  }

  function reserveLabel(rect: Rect, anchorPoint: ScreenPoint): void {
    reserveSign(rect, anchorPoint);
    reserveAnchor(anchorPoint);
    poleRects.push({ x: anchorPoint.x, y: rect.y, width: 0, height: anchorPoint.y - rect.y });
  }

  function isCrossedByPole(rect: Rect): boolean {
    return findOverlap(rect, poleRects, MIN_GAP_DP) !== null;
  }

  function isCoveredBySign(point: ScreenPoint): boolean {
    return findOverlap({ ...point, width: 0, height: 0 }, signRects, MIN_GAP_DP) !== null;
  }

  /** Returns true when a new sign at `rect` is clear of controls, signs and reserved anchors. */
  function isRectFree(rect: Rect, anchorPoint: ScreenPoint): boolean {
    const sweptRect = computeSweptRect(rect, anchorPoint);
    return (
      isClearOfControls(sweptRect, area, CONTROL_GAP_DP) &&
      !findOverlap(sweptRect, obstacles, SIGN_GAP_DP)
    );
  }

  function isRectOccupied(rect: Rect): boolean {
    return findOverlap(rect, obstacles, 0) !== null;
  }

  function hasHeadroom(rect: Rect): boolean {
    // On a narrow screen, a short pan would take a sign that stands beside a control behind it.
    const isPortrait = viewport.width < viewport.height;
    const testedRect = isPortrait
      ? { ...rect, x: 0, width: viewport.width }
      : slideIntoArea(rect, area, MIN_GAP_DP);
    return rect.y > viewport.height / 2 || isClearOfControls(testedRect, area, SWAY_MARGIN_DP);
  }

  /** Lists the positions at `y` with the pole in the middle, at the left and at the right. */
  function listAlignedRects(anchorPoint: ScreenPoint, y: number, { width, height }: Size): Rect[] {
    return [width / 2, POLE_INSET_DP, width - POLE_INSET_DP].map((poleX) => {
      const alignedRect = { x: anchorPoint.x - poleX, y, width, height };
      const rect = slideIntoArea(alignedRect, area, EDGE_GAP_DP);
      return computePoleVector({ anchorPoint, rect }).x === 0 ? rect : alignedRect;
    });
  }

  function findRectBelow(anchorPoint: ScreenPoint, size: Size): Rect | null {
    for (const poleLength of DOWNWARD_POLE_LENGTHS_DP) {
      const rects = listAlignedRects(anchorPoint, anchorPoint.y + poleLength, size);
      const freeRect = rects.find((rect) => isRectFree(rect, anchorPoint));
      if (freeRect) {
        return freeRect;
      }
    }
    return null;
  }

  /**
   * Returns the lowest free position above `anchorPoint`, or null when the column is full. Where
   * the top edge or a control leaves no room above the anchor, the position is below it.
   */
  function findLabelRect(anchorPoint: ScreenPoint, size: Size): Rect | null {
    const driftDp = computeDriftDp(anchorPoint);
    const lowestY = anchorPoint.y - MIN_POLE_LENGTH_DP - size.height;
    const lowestRects = listAlignedRects(anchorPoint, lowestY, size);
    let bestRect: Rect | null = null;
    for (const lowestRect of lowestRects) {
      const y = findFreeY(computeSweptRect(lowestRect, anchorPoint), driftDp, obstacles);
      const rect = { ...lowestRect, y };
      const isLowest = !bestRect || y > bestRect.y;
      if (isLowest && y >= CONTROL_GAP_DP && (y === lowestY || hasHeadroom(rect))) {
        bestRect = rect;
      }
    }
    if (bestRect || !isPointInViewport(anchorPoint, viewport)) {
      return bestRect;
    }
    const isBlocked = lowestRects.some(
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
    reserveSign,
    reserveLabel,
    isCrossedByPole,
    isCoveredBySign,
    findLabelRect,
    isRectFree,
    isRectOccupied,
  };
}
