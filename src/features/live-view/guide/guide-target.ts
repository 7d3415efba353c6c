import { atom } from 'jotai';

import { computeMinLabelDistanceM } from '@/domain/scene/scene-request';
import { guidedScenePlaceAtom } from '@/state/scene';
import { viewpointAtom } from '@/state/viewpoint';

export const isAtGuidedPlaceAtom = atom((get) => {
  const scenePlace = get(guidedScenePlaceAtom);
  const viewpoint = get(viewpointAtom);
  return (
    scenePlace !== null &&
    viewpoint !== null &&
    scenePlace.anchor.distanceM < computeMinLabelDistanceM(viewpoint)
  );
});

/** The guided place, or null while it is so near that its direction is meaningless. */
export const guideTargetAtom = atom((get) =>
  get(isAtGuidedPlaceAtom) ? null : get(guidedScenePlaceAtom),
);
