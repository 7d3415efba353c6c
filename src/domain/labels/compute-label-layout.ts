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
