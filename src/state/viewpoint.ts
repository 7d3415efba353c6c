import { atom } from 'jotai';

import {
  type ChosenViewpoint,
  DEFAULT_EYE_HEIGHT_M,
  type Viewpoint,
} from '@/domain/scene/viewpoint';

import { positionAtom } from './position';

/** Replaces the GPS position while it is set. */
export const chosenViewpointAtom = atom<ChosenViewpoint | null>(null);

export const viewpointAtom = atom<Viewpoint | null>((get) => {
  const chosenViewpoint = get(chosenViewpointAtom);
  if (chosenViewpoint) {
    const { latitude, longitude, eyeHeightM } = chosenViewpoint;
    return { latitude, longitude, eyeHeightM, accuracyM: 0, altitudeM: null };
  }
  const position = get(positionAtom);
  return position && { ...position, eyeHeightM: DEFAULT_EYE_HEIGHT_M };
});
