import type { ScenePlace } from '../scene/scene';
import type { BearingIndex } from './bearing-index';
import type { LabelLayout, LayoutOptions } from './label-layout';
import { layoutLabels } from './layout-labels';
import { selectLabels } from './select-labels';

/** Selects the places of `index` in view and lays out their labels. */
export function computeLabelLayout(index: BearingIndex, options: LayoutOptions): LabelLayout {
  const { view, pinnedPlace, previousLayout } = options;
  const previousLabels = previousLayout?.labels ?? [];
  return layoutLabels(selectLabels(index, { view, pinnedPlace, previousLabels }), options);
}

/**
 * Prepares `layout` as the previous layout of a new `index` or `pinnedPlace`. Only the labels that
 * rank ahead of the first change keep their positions, so an important new place finds room.
 */
export function carryOverLayout(
  layout: LabelLayout,
  { index, pinnedPlace }: { index: BearingIndex; pinnedPlace: ScenePlace | null },
): LabelLayout {
  const { view, labels } = layout;
  const selection = selectLabels(index, { view, pinnedPlace, previousLabels: labels });
  const unchangedIds = new Set<number>();
  for (const [rank, { scenePlace }] of selection.entries()) {
    if (scenePlace.place.id !== layout.selection[rank]?.scenePlace.place.id) {
      break;
    }
    unchangedIds.add(scenePlace.place.id);
  }
  return {
    ...layout,
    labels: labels.filter(({ scenePlace }) => unchangedIds.has(scenePlace.place.id)),
  };
}
