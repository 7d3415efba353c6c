import {
  ANCHOR_EXIT_MARGIN_DP,
  type Callout,
  type CalloutPosition,
  computeCalloutRect,
  MAX_LABEL_COUNT,
  resolveOverlaps,
} from './callout';
import {
  type CalloutArea,
  clampRectToArea,
  computeSwayRect,
  createCalloutArea,
  isClearOfControls,
  MIN_GAP_DP,
  SWAY_MARGIN_DP,
} from './callout-area';
import { computeEdgeArrow, type EdgeArrow } from './edge-arrow';
import type { DirectionAngles } from '../orientation/camera-pose';
import type { CameraView } from '../projection/camera-view';
import { projectAnchor } from '../projection/projection';
import { findOverlap, isPointInViewport, type Rect } from '../projection/rect';

/** The part of a layout that the UI thread needs. In each list, a callout yields to earlier ones. */
export interface CalloutLayout {
  /** Holds the pinned label while its place is on the screen or near it. */
  pinnedLabels: readonly Callout[];
  labels: readonly Callout[];
  markers: readonly Callout[];
  reservedRects: readonly Rect[];
  /** The directions that the guide arrow may lead to; empty without guidance. */
  guideTargets: readonly DirectionAngles[];
}

export interface CalloutFrame {
  /** By callout key. Null for a callout that has no space although its anchor is on screen. */
  positions: Partial<Record<string, CalloutPosition | null>>;
  /** Replaces the pinned label whenever that is not shown. */
  guideArrow: EdgeArrow | null;
}

interface CalloutCandidate extends CalloutPosition {
  key: string;
}

interface FrameContext {
  view: CameraView;
  area: CalloutArea;
  previousPositions: CalloutFrame['positions'];
  positions: CalloutFrame['positions'];
  occupiedRects: Rect[];
}

function isBetweenSideEdges(rect: Rect, area: CalloutArea): boolean {
  'worklet';
  return rect.x >= area.left + MIN_GAP_DP && rect.x <= area.right - MIN_GAP_DP - rect.width;
}

/** A shown callout slides inward at a side edge and yields to its neighbors, while it has space. */
function retainCallout({ key, anchorPoint, rect }: CalloutCandidate, context: FrameContext): void {
  'worklet';
  const { area, occupiedRects, positions } = context;
  const freeRect = resolveOverlaps(clampRectToArea(rect, area, MIN_GAP_DP), occupiedRects);
  if (
    freeRect &&
    isBetweenSideEdges(freeRect, area) &&
    isClearOfControls(freeRect, area, MIN_GAP_DP)
  ) {
    positions[key] = { anchorPoint, rect: freeRect };
    occupiedRects.push(freeRect);
  }
}

/** A hidden callout appears only where hand sway would not hide it again. */
function revealCallout({ key, anchorPoint, rect }: CalloutCandidate, context: FrameContext): void {
  'worklet';
  const { area, occupiedRects, positions } = context;
  const clampedRect = clampRectToArea(rect, area, MIN_GAP_DP);
  if (
    isClearOfControls(clampedRect, area, SWAY_MARGIN_DP) &&
    !findOverlap(computeSwayRect(rect, area), occupiedRects, MIN_GAP_DP)
  ) {
    positions[key] = { anchorPoint, rect: clampedRect };
    occupiedRects.push(clampedRect);
  }
}

/** No hidden callout appears once the frame holds `maxCalloutCount`. */
function showCallouts(
  callouts: readonly Callout[],
  maxCalloutCount: number,
  context: FrameContext,
): void {
  'worklet';
  const { pose, viewport } = context.view;
  const edgeCallouts: CalloutCandidate[] = [];
  const hiddenCallouts: CalloutCandidate[] = [];
  for (const callout of callouts) {
    const { key } = callout;
    const wasShown = Boolean(context.previousPositions[key]);
    const margin = wasShown ? ANCHOR_EXIT_MARGIN_DP : 0;
    const anchorPoint = projectAnchor(callout.direction, pose, viewport);
    if (!anchorPoint || !isPointInViewport(anchorPoint, viewport, margin)) {
      continue;
    }
    context.positions[key] = null;
    const candidate = { key, anchorPoint, rect: computeCalloutRect(callout, anchorPoint) };
    if (!wasShown) {
      hiddenCallouts.push(candidate);
    } else if (isBetweenSideEdges(candidate.rect, context.area)) {
      retainCallout(candidate, context);
    } else {
      edgeCallouts.push(candidate);
    }
  }
  for (const candidate of edgeCallouts) {
    retainCallout(candidate, context);
  }
  for (const candidate of hiddenCallouts) {
    if (context.occupiedRects.length < maxCalloutCount) {
      revealCallout(candidate, context);
    }
  }
}

/**
 * Positions each callout for one orientation sample. For any `view`, however far from the one that
 * `layout` was made for, no shown callout overlaps another, a control, the guide arrow or an edge.
 */
export function projectCallouts(
  layout: CalloutLayout,
  view: CameraView,
  previousFrame?: CalloutFrame,
): CalloutFrame {
  'worklet';
  const context: FrameContext = {
    view,
    area: createCalloutArea(view.viewport, layout.reservedRects),
    previousPositions: previousFrame?.positions ?? {},
    positions: {},
    occupiedRects: [],
  };
  showCallouts(layout.pinnedLabels, MAX_LABEL_COUNT, context);
  const isPinnedLabelShown = context.occupiedRects.length > 0;
  const guideArrow = isPinnedLabelShown
    ? null
    : computeEdgeArrow(layout.guideTargets, view, layout.reservedRects);
  if (guideArrow) {
    context.area.controlRects.push(guideArrow.rect);
  }
  showCallouts(layout.labels, MAX_LABEL_COUNT, context);
  showCallouts(layout.markers, Infinity, context);
  return { positions: context.positions, guideArrow };
}
