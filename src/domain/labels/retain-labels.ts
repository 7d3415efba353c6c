import type { Label, LayoutOptions } from './label-layout';
import { MIN_POLE_LENGTH_DP } from './layout-space';
import { isPointInViewport, type Rect } from './rect';
import { isSameAnchor, type ProjectedPlace } from './select-labels';
import {
  computeSignRect,
  isAttachedToPole,
  isClearOfControls,
  MIN_GAP_DP,
  nudgeRect,
  slideOntoScreen,
} from './sign';

// The view keeps turning while a layout renders, so a label this near the screen may be showing.
const RETENTION_MARGIN_DP = 24;

export interface PositionedLabel {
  label: Label;
  rect: Rect;
}

/** Puts the pinned label first and the rest from the bottom up, so that a stack yields upward. */
export function compareNudgeOrder(first: PositionedLabel, second: PositionedLabel): number {
  return (
    Number(second.label.isPinned) - Number(first.label.isPinned) || second.rect.y - first.rect.y
  );
}

/**
 * A label that passes behind a corner control keeps its position and reappears. One that a pan
 * would not uncover gives its position up, and so does the pinned label whenever it is covered.
 */
function canKeepPosition(label: Label, rect: Rect, { view, reservedRects }: LayoutOptions) {
  const { viewport } = view;
  const isClear = (testedRect: Rect) =>
    isClearOfControls(testedRect, { viewport, reservedRects }, MIN_GAP_DP);
  return (
    isClear(slideOntoScreen(rect, viewport, MIN_GAP_DP)) ||
    (!label.isPinned && isClear({ ...rect, x: (viewport.width - rect.width) / 2 }))
  );
}

/** Returns the rectangle of each selected place whose label stays where the viewer last saw it. */
export function retainLabels(
  selection: readonly ProjectedPlace[],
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
      isPointInViewport(place.point, options.view.viewport, RETENTION_MARGIN_DP)
    ) {
      candidates.push({ place, label, rect: computeSignRect(label, place.point) });
    }
  }

  const retainedRects = new Map<ProjectedPlace, Rect>();
  for (const { place, label, rect } of candidates.sort(compareNudgeOrder)) {
    const nudgedRect = nudgeRect(rect, [...retainedRects.values()]);
    if (
      nudgedRect &&
      isAttachedToPole(nudgedRect, place.point) &&
      place.point.y - nudgedRect.y - nudgedRect.height >= MIN_POLE_LENGTH_DP / 2 &&
      canKeepPosition(label, nudgedRect, options)
    ) {
      retainedRects.set(place, nudgedRect);
    }
  }
  return retainedRects;
}
