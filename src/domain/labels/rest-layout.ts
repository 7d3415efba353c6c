import type { BearingIndex } from './bearing-index';
import { type Callout, computeCalloutRect } from './callout';
import { computeSwayRect, createCalloutArea, isPointInArea, MIN_GAP_DP } from './callout-area';
import { computeLabelLayout } from './compute-label-layout';
import type { Label, LabelLayout, LayoutOptions } from './label-layout';
import { layoutLabels } from './layout-labels';
import type { CalloutFrame } from './project-callouts';
import { normalizeSignedAngleDeg } from '../geometry/angles';
import { computeViewAngles } from '../orientation/camera-pose';
import type { CameraView } from '../projection/camera-view';
import { projectAnchor } from '../projection/projection';
import { createPointRect, findOverlap, type Rect } from '../projection/rect';

export const REST_INTERVAL_MS = 1000;
const MAX_REST_TURN_DEG = 0.5;
// This many places on screen get a label even when that displaces others.
const TOP_PRIORITY_PLACE_COUNT = 3;

/** `previousView` is the view REST_INTERVAL_MS earlier. Even a slow pan does not count as rest. */
export function isViewAtRest(view: CameraView, previousView: CameraView): boolean {
  const turnDeg =
    computeViewAngles(view.pose).headingDeg - computeViewAngles(previousView.pose).headingDeg;
  return Math.abs(normalizeSignedAngleDeg(turnDeg)) < MAX_REST_TURN_DEG;
}

/** Lists the anchor of `label`, and its rectangle before and after it slides in from an edge. */
function listOccupiedRects(label: Label, { view, reservedRects }: LayoutOptions): Rect[] {
  const point = projectAnchor(label.direction, view.pose, view.viewport);
  if (!point) {
    return [];
  }
  const rect = computeCalloutRect(label, point);
  const area = createCalloutArea(view.viewport, reservedRects);
  return [createPointRect(point), rect, computeSwayRect(rect, area)];
}

/** Earlier labels can occupy every position of a top-priority place that entered later. */
function addTopPriorityLabels(index: BearingIndex, layout: LabelLayout, options: LayoutOptions) {
  const area = createCalloutArea(layout.view.viewport, options.reservedRects);
  const topPriorityPlaces = layout.selection
    .filter(({ point }) => isPointInArea(point, area))
    .slice(0, TOP_PRIORITY_PLACE_COUNT);
  const topPriorityLayout = layoutLabels(topPriorityPlaces, { ...options, previousLayout: layout });
  const existingKeys = new Set(layout.labels.map(({ key }) => key));
  const newLabels = topPriorityLayout.labels.filter(({ key }) => !existingKeys.has(key));
  if (newLabels.length === 0) {
    return layout;
  }
  const newRects = newLabels.flatMap((label) => listOccupiedRects(label, options));
  const keptLabels = layout.labels.filter((label) =>
    listOccupiedRects(label, options).every((rect) => !findOverlap(rect, newRects, MIN_GAP_DP)),
  );
  const previousLayout = { ...layout, labels: [...newLabels, ...keptLabels] };
  return computeLabelLayout(index, { ...options, previousLayout });
}

/**
 * A turn can leave a callout without space, such as one that a neighbor keeps from sliding in at an
 * edge. Returns a layout that keeps the callouts of `frame` and labels or counts each other place;
 * or null when `previousLayout` already does.
 */
export function computeRestLayout(
  index: BearingIndex,
  options: LayoutOptions & { previousLayout: LabelLayout },
  { positions }: CalloutFrame,
): LabelLayout | null {
  const { labels, markers, isTurning } = options.previousLayout;
  if (!isTurning && !Object.values(positions).includes(null)) {
    return null;
  }
  const isShown = ({ key }: Callout) => Boolean(positions[key]);
  const previousLayout = {
    ...options.previousLayout,
    view: options.view,
    labels: labels.filter(isShown),
    markers: markers.filter(isShown),
  };
  const layout = computeLabelLayout(index, { ...options, previousLayout });
  return addTopPriorityLabels(index, layout, options);
}
