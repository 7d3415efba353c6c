import {
  ANCHOR_EXIT_MARGIN_DP,
  computeCalloutRect,
  computeLeaderLineVector,
  MAX_DISPLACEMENT_DP,
  resolveOverlaps,
} from './callout';
import { type CalloutArea, clampRectToArea, isClearOfControls, MIN_GAP_DP } from './callout-area';
import type { Label, LayoutOptions } from './label-layout';
import { isSameAnchor, type ProjectedPlace } from './select-labels';
import { isPointInViewport, type Rect } from '../projection/rect';

export interface PositionedLabel {
  label: Label;
  rect: Rect;
}

/** Puts the pinned label first and the rest from the bottom up, so that a stack yields upward. */
export function compareCollisionPriority(first: PositionedLabel, second: PositionedLabel): number {
  return (
    Number(second.label.isPinned) - Number(first.label.isPinned) || second.rect.y - first.rect.y
  );
}

/**
 * A label that passes behind a corner control keeps its position and reappears. One that a pan
 * would not uncover gives its position up, and so does the pinned label whenever it is covered.
 */
function canKeepPosition({ label, rect }: PositionedLabel, area: CalloutArea): boolean {
  const centeredRect = { ...rect, x: (area.left + area.right - rect.width) / 2 };
  return (
    isClearOfControls(clampRectToArea(rect, area, MIN_GAP_DP), area, MIN_GAP_DP) ||
    (!label.isPinned && isClearOfControls(centeredRect, area, MIN_GAP_DP))
  );
}

/** Repeated displacements could move a label onto its anchor, or far to one side of it. */
function hasValidLeaderLine(place: ProjectedPlace, rect: Rect): boolean {
  const leaderLine = computeLeaderLineVector({ anchorPoint: place.point, rect });
  return Math.abs(leaderLine.x) <= MAX_DISPLACEMENT_DP && Math.abs(leaderLine.y) > MIN_GAP_DP;
}

/** Returns the rectangle of each selected place whose label stays where the viewer last saw it. */
export function retainLabels(
  selection: readonly ProjectedPlace[],
  area: CalloutArea,
  options: LayoutOptions,
): Map<ProjectedPlace, Rect> {
  const previousLabels = new Map(
    options.previousLayout?.labels.map((label) => [label.scenePlace.place.id, label]),
  );
  const candidates: (PositionedLabel & { place: ProjectedPlace })[] = [];
  for (const place of selection) {
    const label = previousLabels.get(place.scenePlace.place.id);
    if (
      label &&
      isSameAnchor(label.anchor, place.anchor) &&
      isPointInViewport(place.point, options.view.viewport, ANCHOR_EXIT_MARGIN_DP)
    ) {
      candidates.push({ place, label, rect: computeCalloutRect(label, place.point) });
    }
  }

  const retainedRects = new Map<ProjectedPlace, Rect>();
  for (const { place, label, rect } of candidates.sort(compareCollisionPriority)) {
    const displacedRect = resolveOverlaps(rect, [...retainedRects.values()]);
    if (
      displacedRect &&
      hasValidLeaderLine(place, displacedRect) &&
      canKeepPosition({ label, rect: displacedRect }, area)
    ) {
      retainedRects.set(place, displacedRect);
    }
  }
  return retainedRects;
}
