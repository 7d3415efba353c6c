import { useEffect, useMemo, useState } from 'react';

import { type BearingIndex, createBearingIndex } from '@/domain/labels/bearing-index';
import { findReusableLayout, computeLabelLayout } from '@/domain/labels/compute-label-layout';
import type { LabelLayout, LayoutOptions } from '@/domain/labels/label-layout';
import { computeRestLayout, isViewAtRest, REST_INTERVAL_MS } from '@/domain/labels/rest-layout';
import type { ScenePlace } from '@/domain/scene/scene';

import type { ViewProps } from './overlay-layer';
import { useCalloutFrame } from './use-callout-frame';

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
  const { measurer, index, pinnedPlace, isGuiding, view, reservedRects } = state.inputs;
  if (inputs.measurer !== measurer || inputs.isGuiding !== isGuiding) {
    return createLayoutState(inputs, null);
  }
  if (inputs.index !== index || inputs.pinnedPlace !== pinnedPlace) {
    return createLayoutState(inputs, findReusableLayout(state.layout, inputs));
  }
  const hasSameControls = JSON.stringify(inputs.reservedRects) === JSON.stringify(reservedRects);
  return inputs.view === view && hasSameControls ? state : createLayoutState(inputs, state.layout);
}

/** Lays out `places`, starting each time from the layout on screen, and projects the result. */
export function useLabelLayout(
  places: readonly ScenePlace[],
  options: Omit<LayoutOptions, 'previousLayout'>,
  { pose, viewport }: ViewProps,
) {
  const index = useMemo(() => createBearingIndex(places), [places]);
  const inputs = { ...options, index };
  const [storedState, setStoredState] = useState(() => createLayoutState(inputs, null));

  const state = updateLayoutState(storedState, inputs);
  if (state !== storedState) {
    setStoredState(state);
  }
  const frame = useCalloutFrame(state.layout.callouts, { pose, viewport });

  useEffect(() => {
    let previousView = state.layout.view;
    const intervalId = setInterval(() => {
      const currentPose = pose.get();
      if (!currentPose) {
        return;
      }
      const view = { pose: currentPose, viewport: viewport.get() };
      const isAtRest = isViewAtRest(view, previousView);
      previousView = view;
      const restOptions = { ...state.inputs, view, previousLayout: state.layout };
      const layout = isAtRest && computeRestLayout(state.inputs.index, restOptions, frame.get());
      if (layout) {
        setStoredState({ ...state, layout });
      }
    }, REST_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [state, frame, pose, viewport]);

  return { layout: state.layout, frame };
}
