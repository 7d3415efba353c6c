import { clampNumber } from '../geometry/clamp';
import type { ScreenPoint } from '../projection/projection';
import { findOverlap, type Rect } from '../projection/rect';
import type { Size } from '../projection/viewport';

/** The least space between a callout and the screen edge, a control or another callout. */
export const MIN_GAP_DP = 2;
/** The space that the layout leaves between a callout and a side edge. */
export const EDGE_GAP_DP = 8;
/**
 * How far hand sway of ±1° moves an anchor. A callout needs this much more space to appear than to
 * stay, so sway does not make it blink.
 */
export const SWAY_MARGIN_DP = 26;

const MIN_SIDE_BAR_ASPECT_RATIO = 2;

/** The part of the screen that callouts may use. */
export interface CalloutArea {
  left: number;
  right: number;
  height: number;
  /** The controls between `left` and `right`. */
  controlRects: Rect[];
}

/** A tall reserved rectangle, such as the toolbar or a notch in landscape, moves a side edge. */
export function createCalloutArea(viewport: Size, reservedRects: readonly Rect[]): CalloutArea {
  'worklet';
  const { width, height } = viewport;
  const area: CalloutArea = { left: 0, right: width, height, controlRects: [] };
  for (const rect of reservedRects) {
    if (rect.height < rect.width * MIN_SIDE_BAR_ASPECT_RATIO) {
      area.controlRects.push(rect);
    } else if (rect.x < width / 2) {
      area.left = Math.max(area.left, rect.x + rect.width);
    } else {
      area.right = Math.min(area.right, rect.x);
    }
  }
  return area;
}

export function isPointInArea({ x, y }: ScreenPoint, area: CalloutArea): boolean {
  return x >= area.left && x <= area.right && y >= 0 && y <= area.height;
}

/** Returns true when `rect` is at least `gap` from the top, the bottom and each control. */
export function isClearOfControls(rect: Rect, area: CalloutArea, gap: number): boolean {
  'worklet';
  return (
    rect.y >= gap &&
    rect.y + rect.height <= area.height - gap &&
    !findOverlap(rect, area.controlRects, gap)
  );
}

/** Moves `rect` sideways until it is at least `gap` from the left and the right edge. */
export function clampRectToArea(rect: Rect, area: CalloutArea, gap: number): Rect {
  'worklet';
  const { y, width, height } = rect;
  return { x: clampNumber(rect.x, area.left + gap, area.right - gap - width), y, width, height };
}

export function computeHorizontalUnion(first: Rect, second: Rect): Rect {
  'worklet';
  const x = Math.min(first.x, second.x);
  const right = Math.max(first.x + first.width, second.x + second.width);
  return { x, y: first.y, width: right - x, height: first.height };
}

/**
 * Returns the space that `rect` needs on screen. A side edge stops a callout while its neighbors
 * keep moving, so near an edge that space extends inward by up to SWAY_MARGIN_DP.
 */
export function computeSwayRect(rect: Rect, area: CalloutArea): Rect {
  'worklet';
  return computeHorizontalUnion(
    clampRectToArea(rect, area, MIN_GAP_DP),
    clampRectToArea(rect, area, SWAY_MARGIN_DP),
  );
}
