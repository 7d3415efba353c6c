import { useMemo, useState } from 'react';

import { type BearingIndex, createBearingIndex } from '@/domain/labels/bearing-index';
import { computeLabelLayout } from '@/domain/labels/compute-label-layout';
import type { LabelLayout, LayoutOptions } from '@/domain/labels/label-layout';
import type { ScenePlace } from '@/domain/scene/scene';

type LayoutInputs = Omit<LayoutOptions, 'previousLayout'> & { index: BearingIndex };

function hasSameContent(first: LayoutInputs, second: LayoutInputs): boolean {
  return (
    first.index === second.index &&
    first.measurer === second.measurer &&
    first.pinnedPlace === second.pinnedPlace &&
    JSON.stringify(first.reservedRects) === JSON.stringify(second.reservedRects)
  );
}

function createLayoutState(inputs: LayoutInputs, previousLayout: LabelLayout | null) {
  return { inputs, layout: computeLabelLayout(inputs.index, { ...inputs, previousLayout }) };
}

/**
 * Lays out `places`. When only the view changes, the labels on screen keep their positions. Any
 * other change starts afresh, so that a more important place is never left without room.
 */
export function useLabelLayout(
  places: readonly ScenePlace[],
  options: Omit<LayoutOptions, 'previousLayout'>,
): LabelLayout {
  const index = useMemo(() => createBearingIndex(places), [places]);
  const inputs = { ...options, index };
  const [state, setState] = useState(() => createLayoutState(inputs, null));

  const isSameContent = hasSameContent(inputs, state.inputs);
  if (isSameContent && inputs.view === state.inputs.view) {
    return state.layout;
  }
  const nextState = createLayoutState(inputs, isSameContent ? state.layout : null);
  setState(nextState);
  return nextState.layout;
}
