import { useMemo, useState } from 'react';

import { type BearingIndex, createBearingIndex } from '@/domain/labels/bearing-index';
import { carryOverLayout, computeLabelLayout } from '@/domain/labels/compute-label-layout';
import type { LabelLayout, LayoutOptions } from '@/domain/labels/label-layout';
import type { ScenePlace } from '@/domain/scene/scene';

type LayoutInputs = Omit<LayoutOptions, 'previousLayout'> & { index: BearingIndex };

interface LayoutState {
  inputs: LayoutInputs;
  layout: LabelLayout;
}

function createLayoutState(inputs: LayoutInputs, previousLayout: LabelLayout | null): LayoutState {
  return { inputs, layout: computeLabelLayout(inputs.index, { ...inputs, previousLayout }) };
}

/** Returns `state` itself when `inputs` are unchanged. */
function updateLayoutState(state: LayoutState, inputs: LayoutInputs): LayoutState {
  const { measurer, index, pinnedPlace, view, reservedRects } = state.inputs;
  if (inputs.measurer !== measurer) {
    return createLayoutState(inputs, null);
  }
  if (inputs.index !== index || inputs.pinnedPlace !== pinnedPlace) {
    return createLayoutState(inputs, carryOverLayout(state.layout, inputs));
  }
  const hasSameControls = JSON.stringify(inputs.reservedRects) === JSON.stringify(reservedRects);
  return inputs.view === view && hasSameControls ? state : createLayoutState(inputs, state.layout);
}

/** Lays out `places`, starting each time from the layout on screen. */
export function useLabelLayout(
  places: readonly ScenePlace[],
  options: Omit<LayoutOptions, 'previousLayout'>,
): LabelLayout {
  const index = useMemo(() => createBearingIndex(places), [places]);
  const inputs = { ...options, index };
  const [state, setState] = useState(() => createLayoutState(inputs, null));

  const nextState = updateLayoutState(state, inputs);
  if (nextState !== state) {
    setState(nextState);
  }
  return nextState.layout;
}
