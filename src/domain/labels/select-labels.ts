import type { BearingIndex } from './bearing-index';
import { createDirection, type Vector3 } from '../orientation/camera-pose';
import { type CameraView, computeViewRadiusDp, computeViewSector } from '../projection/camera-view';
import { projectAnchor, type ScreenPoint } from '../projection/projection';
import { isPointInViewport } from '../projection/rect';
import type { Anchor, ScenePlace } from '../scene/scene';

// Places compete for space this far outside the screen, so an important label has its position
// before a less important neighbor appears there.
const SELECTION_MARGIN_DP = 220;

export interface ProjectedPlace {
  scenePlace: ScenePlace;
  /** The point at which the label's leader line starts: one of `areaAnchors` for a water area. */
  anchor: Anchor;
  direction: Vector3;
  point: ScreenPoint;
}

interface SelectionOptions {
  view: CameraView;
  /** Comes first, whether or not the index holds it. */
  pinnedPlace: ScenePlace | null;
  /** The labels on screen. A water area among them keeps its anchor while that is in view. */
  previousLabels: readonly Pick<ProjectedPlace, 'scenePlace' | 'anchor'>[];
}

/** Compares by position, since a reloaded scene has new objects for the same points. */
export function isSameAnchor(first: Anchor, second: Anchor | undefined): boolean {
  return first.latitude === second?.latitude && first.longitude === second.longitude;
}

/** Anchors a water area on the visible water nearest to the middle of the screen. */
function projectWaterArea(
  scenePlace: ScenePlace,
  { view, previousLabels }: SelectionOptions,
): ProjectedPlace | null {
  const { pose, viewport } = view;
  const previousAnchor = previousLabels.find(
    (label) => label.scenePlace.place.id === scenePlace.place.id,
  )?.anchor;
  let bestPlace: ProjectedPlace | null = null;
  let bestCost = Infinity;
  for (const anchor of scenePlace.areaAnchors ?? []) {
    const direction = createDirection(anchor);
    const point = projectAnchor(direction, pose, viewport);
    if (!point) {
      continue;
    }
    const isOnScreen = isPointInViewport(point, viewport);
    if (isOnScreen && isSameAnchor(anchor, previousAnchor)) {
      return { scenePlace, anchor, direction, point };
    }
    // offScreenCost exceeds any distance on the screen, so an anchor on the screen always wins.
    const offScreenCost = isOnScreen ? 0 : viewport.width + viewport.height;
    const cost =
      offScreenCost + Math.hypot(point.x - viewport.width / 2, point.y - viewport.height / 2);
    if (cost < bestCost) {
      bestPlace = { scenePlace, anchor, direction, point };
      bestCost = cost;
    }
  }
  return bestPlace;
}

/** Returns the places on the screen or just outside it, in priority order. */
export function selectLabels(index: BearingIndex, options: SelectionOptions): ProjectedPlace[] {
  const { view, pinnedPlace } = options;
  const radiusDp = computeViewRadiusDp(view.viewport) + SELECTION_MARGIN_DP;
  const entries = index.queryEntries(computeViewSector(view, radiusDp));
  const orderedEntries = pinnedPlace
    ? [
        { scenePlace: pinnedPlace, direction: createDirection(pinnedPlace.anchor) },
        ...entries.filter(({ scenePlace }) => scenePlace.place.id !== pinnedPlace.place.id),
      ]
    : entries;

  const selection: ProjectedPlace[] = [];
  for (const { scenePlace, direction } of orderedEntries) {
    const point = projectAnchor(direction, view.pose, view.viewport);
    const projectedPlace = scenePlace.areaAnchors
      ? projectWaterArea(scenePlace, options)
      : point && { scenePlace, anchor: scenePlace.anchor, direction, point };
    if (
      projectedPlace &&
      isPointInViewport(projectedPlace.point, view.viewport, SELECTION_MARGIN_DP)
    ) {
      selection.push(projectedPlace);
    }
  }
  return selection;
}
