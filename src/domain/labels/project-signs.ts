import type { CameraView } from './camera-view';
import { computeEdgeArrow, type EdgeArrow } from './edge-arrow';
import { findOverlap, isPointInViewport, type Rect } from './rect';
import {
  ANCHOR_EXIT_MARGIN_DP,
  computeSignRect,
  MAX_LABEL_COUNT,
  nudgeRect,
  type Sign,
  type SignPosition,
} from './sign';
import {
  computeSwayRect,
  createSignArea,
  isClearOfControls,
  MIN_GAP_DP,
  type SignArea,
  slideIntoArea,
  SWAY_MARGIN_DP,
} from './sign-area';
import type { DirectionAngles } from '../orientation/camera-pose';
import { projectAnchor } from '../projection/projection';

/** The part of a layout that the UI thread needs. In each list, a sign yields to earlier ones. */
export interface SignLayout {
  /** Holds the pinned label while its place is on the screen or near it. */
  pinnedLabels: readonly Sign[];
  labels: readonly Sign[];
  markers: readonly Sign[];
  reservedRects: readonly Rect[];
  /** The directions that the guide arrow may lead to; empty without guidance. */
  guideTargets: readonly DirectionAngles[];
}

export interface SignFrame {
  /** By sign key. Null for a sign that has no room although its anchor is on screen. */
  positions: Partial<Record<string, SignPosition | null>>;
  /** Replaces the pinned label whenever that is not shown. */
  guideArrow: EdgeArrow | null;
}

interface SignCandidate extends SignPosition {
  key: string;
}

interface FrameContext {
  view: CameraView;
  area: SignArea;
  previousPositions: SignFrame['positions'];
  positions: SignFrame['positions'];
  occupiedRects: Rect[];
}

function isBetweenSideEdges(rect: Rect, area: SignArea): boolean {
  'worklet';
  return rect.x >= area.left + MIN_GAP_DP && rect.x <= area.right - MIN_GAP_DP - rect.width;
}

/** A shown sign slides inward at a side edge and yields to its neighbors, while it has room. */
function keepSign({ key, anchorPoint, rect }: SignCandidate, context: FrameContext): void {
  'worklet';
  const { area, occupiedRects, positions } = context;
  const freeRect = nudgeRect(slideIntoArea(rect, area, MIN_GAP_DP), occupiedRects);
  if (
    freeRect &&
    isBetweenSideEdges(freeRect, area) &&
    isClearOfControls(freeRect, area, MIN_GAP_DP)
  ) {
    positions[key] = { anchorPoint, rect: freeRect };
    occupiedRects.push(freeRect);
  }
}

/** A hidden sign appears only where hand sway would not hide it again. */
function revealSign({ key, anchorPoint, rect }: SignCandidate, context: FrameContext): void {
  'worklet';
  const { area, occupiedRects, positions } = context;
  const slidRect = slideIntoArea(rect, area, MIN_GAP_DP);
  if (
    isClearOfControls(slidRect, area, SWAY_MARGIN_DP) &&
    !findOverlap(computeSwayRect(rect, area), occupiedRects, MIN_GAP_DP)
  ) {
    positions[key] = { anchorPoint, rect: slidRect };
    occupiedRects.push(slidRect);
  }
}

/** No hidden sign appears once the frame holds `maxSignCount`. */
function showSigns(signs: readonly Sign[], maxSignCount: number, context: FrameContext): void {
  'worklet';
  const { pose, viewport } = context.view;
  const edgeSigns: SignCandidate[] = [];
  const hiddenSigns: SignCandidate[] = [];
  for (const sign of signs) {
    const { key } = sign;
    const wasShown = Boolean(context.previousPositions[key]);
    const margin = wasShown ? ANCHOR_EXIT_MARGIN_DP : 0;
    const anchorPoint = projectAnchor(sign.direction, pose, viewport);
    if (!anchorPoint || !isPointInViewport(anchorPoint, viewport, margin)) {
      continue;
    }
    context.positions[key] = null;
    const candidate = { key, anchorPoint, rect: computeSignRect(sign, anchorPoint) };
    if (!wasShown) {
      hiddenSigns.push(candidate);
    } else if (isBetweenSideEdges(candidate.rect, context.area)) {
      keepSign(candidate, context);
    } else {
      edgeSigns.push(candidate);
    }
  }
  for (const candidate of edgeSigns) {
    keepSign(candidate, context);
  }
  for (const candidate of hiddenSigns) {
    if (context.occupiedRects.length < maxSignCount) {
      revealSign(candidate, context);
    }
  }
}

/**
 * Positions each sign for one orientation sample. For any `view`, however far from the one that
 * `layout` was made for, no shown sign overlaps another, a control, the guide arrow or an edge.
 */
export function projectSigns(
  layout: SignLayout,
  view: CameraView,
  previousFrame?: SignFrame,
): SignFrame {
  'worklet';
  const context: FrameContext = {
    view,
    area: createSignArea(view.viewport, layout.reservedRects),
    previousPositions: previousFrame?.positions ?? {},
    positions: {},
    occupiedRects: [],
  };
  showSigns(layout.pinnedLabels, MAX_LABEL_COUNT, context);
  const isPinnedLabelShown = context.occupiedRects.length > 0;
  const guideArrow = isPinnedLabelShown
    ? null
    : computeEdgeArrow(layout.guideTargets, view, layout.reservedRects);
  if (guideArrow) {
    context.area.controlRects.push(guideArrow.rect);
  }
  showSigns(layout.labels, MAX_LABEL_COUNT, context);
  showSigns(layout.markers, Infinity, context);
  return { positions: context.positions, guideArrow };
}
