import { findOverlap, isPointInViewport, type Rect, type Size } from './rect';
import { APPEARANCE_GAP_DP, isAttachedToPole, MIN_GAP_DP, slideOntoScreen } from './sign';
import type { ScreenPoint } from '../projection/projection';
import type { Viewport } from '../projection/viewport';

export const MIN_POLE_LENGTH_DP = 18;
const SIGN_GAP_DP = 7;
const POLE_INSET_DP = 11;
// A hand sways by about 2° in pitch. A sign raised nearer to the top edge, or to a control above
// it, would be hidden by every sway.
const HEADROOM_DP = 24;

interface Obstacle extends Rect {
  gap: number;
  /** See `computeDriftDp`. Null for a control, which does not follow an anchor. */
  driftDp: number | null;
}

export type LayoutSpace = ReturnType<typeof createLayoutSpace>;

/** Raises `rect` to the lowest position that is clear of `obstacles`, which are lowest first. */
function raiseRect(rect: Rect, driftDp: number, obstacles: readonly Obstacle[]): Rect {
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
  return { x, y, width, height };
}

/** Records what a layout has put on the screen so far, and finds room for the next sign. */
export function createLayoutSpace(viewport: Viewport, reservedRects: readonly Rect[]) {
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

  function reserveSign(rect: Rect, anchorPoint: ScreenPoint): void {
    // A sign that crosses a side edge is drawn farther inward, and needs both positions.
    const drawnX = isPointInViewport(anchorPoint, viewport)
      ? slideOntoScreen(rect, viewport, MIN_GAP_DP).x
      : rect.x;
    const width = rect.width + Math.abs(drawnX - rect.x);
    const sweptRect = { ...rect, x: Math.min(rect.x, drawnX), width };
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

  function hasHeadroom(rect: Rect): boolean {
    const y = rect.y - HEADROOM_DP;
    // On a narrow screen, a short pan would take a sign that stands beside a control behind it.
    const isPortrait = viewport.width < viewport.height;
    const { x, width } = isPortrait
      ? { x: 0, width: viewport.width }
      : slideOntoScreen(rect, viewport, 0);
    return y >= 0 && !findOverlap({ x, y, width, height: rect.height }, reservedRects, 0);
  }

  /** Returns the lowest free position above `anchorPoint`, or null when the column is full. */
  function findLabelRect(anchorPoint: ScreenPoint, { width, height }: Size): Rect | null {
    const driftDp = computeDriftDp(anchorPoint);
    const y = anchorPoint.y - MIN_POLE_LENGTH_DP - height;
    let bestRect: Rect | null = null;
    for (const poleX of [width / 2, POLE_INSET_DP, width - POLE_INSET_DP]) {
      const alignedRect = { x: anchorPoint.x - poleX, y, width, height };
      const slidRect = slideOntoScreen(alignedRect, viewport, APPEARANCE_GAP_DP);
      const startRect = isAttachedToPole(slidRect, anchorPoint) ? slidRect : alignedRect;
      const rect = raiseRect(startRect, driftDp, obstacles);
      const hasRoom = rect.y === y ? y >= APPEARANCE_GAP_DP : hasHeadroom(rect);
      if (hasRoom && (!bestRect || rect.y > bestRect.y)) {
        bestRect = rect;
      }
    }
    return bestRect;
  }

  /** Returns true when `rect` crosses no control, sign, reserved anchor, top or bottom edge. */
  function isRectFree(rect: Rect, gap: number): boolean {
    const isWithinHeight = rect.y >= gap && rect.y + rect.height <= viewport.height - gap;
    return isWithinHeight && !findOverlap(rect, obstacles, gap);
  }

  for (const rect of reservedRects) {
    addObstacle(rect, APPEARANCE_GAP_DP + 1, null);
  }
  return {
    reserveAnchor,
    reserveSign,
    reserveLabel,
    isCrossedByPole,
    isCoveredBySign,
    findLabelRect,
    isRectFree,
  };
}
