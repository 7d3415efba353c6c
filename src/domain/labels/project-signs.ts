import type { CameraView } from './camera-view';
import { findOverlap, isPointInViewport, type Rect } from './rect';
import {
  APPEARANCE_GAP_DP,
  computeSignRect,
  isAttachedToPole,
  isClearOfControls,
  MAX_LABEL_COUNT,
  MIN_GAP_DP,
  nudgeRect,
  type ScreenArea,
  type Sign,
  slideOntoScreen,
} from './sign';
import { projectAnchor, type ScreenPoint } from '../projection/projection';

/** The part of a layout that the UI thread needs. In each list, a sign yields to earlier ones. */
export interface SignLayout {
  labels: readonly Sign[];
  markers: readonly Sign[];
  reservedRects: readonly Rect[];
}

export interface SignPosition {
  anchorPoint: ScreenPoint;
  rect: Rect;
}

/** The position of each sign by its key; null while the sign is hidden. */
export type SignFrame = Partial<Record<string, SignPosition | null>>;

interface FrameContext extends ScreenArea {
  view: CameraView;
  previousFrame: SignFrame;
  frame: SignFrame;
  occupiedRects: Rect[];
}

/** A hidden sign needs more space to appear than a shown one needs to stay, so neither blinks. */
function getRequiredGap(key: string, context: FrameContext): number {
  'worklet';
  return context.previousFrame[key] === null ? APPEARANCE_GAP_DP : MIN_GAP_DP;
}

function showSignIfClear(key: string, position: SignPosition, context: FrameContext): void {
  'worklet';
  const { anchorPoint, rect } = position;
  if (
    isAttachedToPole(rect, anchorPoint) &&
    isClearOfControls(rect, context, getRequiredGap(key, context))
  ) {
    context.frame[key] = position;
    context.occupiedRects.push(rect);
  }
}

function isBetweenSideEdges(rect: Rect, { viewport }: FrameContext): boolean {
  'worklet';
  return rect.x >= MIN_GAP_DP && rect.x <= viewport.width - MIN_GAP_DP - rect.width;
}

/** A sign that crosses a side edge slides inward on its pole, for as long as it has room. */
function showEdgeSign(key: string, position: SignPosition, context: FrameContext): void {
  'worklet';
  const { viewport, occupiedRects, previousFrame } = context;
  const { anchorPoint } = position;
  if (previousFrame[key] === null) {
    const requiredRect = slideOntoScreen(position.rect, viewport, APPEARANCE_GAP_DP);
    if (
      !isAttachedToPole(requiredRect, anchorPoint) ||
      findOverlap(requiredRect, occupiedRects, MIN_GAP_DP)
    ) {
      return;
    }
  }
  const rect = nudgeRect(slideOntoScreen(position.rect, viewport, MIN_GAP_DP), occupiedRects);
  if (rect && isBetweenSideEdges(rect, context)) {
    showSignIfClear(key, { anchorPoint, rect }, context);
  }
}

function showSigns(signs: readonly Sign[], context: FrameContext): void {
  'worklet';
  const { pose, viewport } = context.view;
  const shownEdgeSigns: { key: string; position: SignPosition }[] = [];
  const hiddenEdgeSigns: typeof shownEdgeSigns = [];
  for (const sign of signs) {
    const { key } = sign;
    context.frame[key] = null;
    const anchorPoint = projectAnchor(sign.direction, pose, viewport);
    if (!anchorPoint || !isPointInViewport(anchorPoint, viewport)) {
      continue;
    }
    const rect = nudgeRect(computeSignRect(sign, anchorPoint), context.occupiedRects);
    if (!rect) {
      continue;
    }
    if (isBetweenSideEdges(rect, context)) {
      showSignIfClear(key, { anchorPoint, rect }, context);
    } else {
      const edgeSigns = context.previousFrame[key] ? shownEdgeSigns : hiddenEdgeSigns;
      edgeSigns.push({ key, position: { anchorPoint, rect } });
    }
  }
  for (const { key, position } of shownEdgeSigns.concat(hiddenEdgeSigns)) {
    showEdgeSign(key, position, context);
  }
}

/** Holds back labels that enter the screen while it already shows MAX_LABEL_COUNT. */
function hideExcessLabels(labels: readonly Sign[], context: FrameContext): void {
  'worklet';
  const { frame, previousFrame, occupiedRects } = context;
  const excessCount = occupiedRects.length - MAX_LABEL_COUNT;
  if (excessCount > 0) {
    const enteringLabels = labels.filter(({ key }) => frame[key] && !previousFrame[key]);
    for (const { key } of enteringLabels.slice(-excessCount)) {
      frame[key] = null;
    }
  }
}

/**
 * Positions each sign for one orientation sample. For any `view`, however far from the one that
 * `layout` was made for, no shown sign overlaps another, a control or the screen edge.
 */
export function projectSigns(
  layout: SignLayout,
  view: CameraView,
  previousFrame: SignFrame = {},
): SignFrame {
  'worklet';
  const context: FrameContext = {
    view,
    viewport: view.viewport,
    reservedRects: layout.reservedRects,
    previousFrame,
    frame: {},
    occupiedRects: [],
  };
  showSigns(layout.labels, context);
  hideExcessLabels(layout.labels, context);
  showSigns(layout.markers, context);
  return context.frame;
}
