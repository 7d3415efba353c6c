import type { BearingIndex } from './bearing-index';
import type { LabelLayout, LayoutOptions } from './label-layout';
import { layoutLabels } from './layout-labels';
import { selectLabels } from './select-labels';
import type { ScenePlace } from '../scene/scene';

/** Selects the places of `index` in view and lays out their labels. */
export function computeLabelLayout(index: BearingIndex, options: LayoutOptions): LabelLayout {
  const { view, pinnedPlace, previousLayout } = options;
  const previousLabels = previousLayout?.labels ?? [];
  return layoutLabels(selectLabels(index, { view, pinnedPlace, previousLabels }), options);
}

/**
 * Returns `layout` when it can be the previous layout of a new `index` or `pinnedPlace`, because
 * they select the same places in the same order. Otherwise its labels could take the space of a
 * more important new place, or cover its anchor.
 */
export function findReusableLayout(
  layout: LabelLayout,
  { index, pinnedPlace }: { index: BearingIndex; pinnedPlace: ScenePlace | null },
): LabelLayout | null {
  const { view, labels } = layout;
  const selection = selectLabels(index, { view, pinnedPlace, previousLabels: labels });
  const isSameSelection =
    selection.length === layout.selection.length &&
    selection.every(
      ({ scenePlace }, rank) => scenePlace.place.id === layout.selection[rank]?.scenePlace.place.id,
    );
  return isSameSelection ? layout : null;
}
