import { atom } from 'jotai';

import { parseCoordinates } from '@/domain/coordinates-input/parse-coordinates';
import { parseEyeHeightM } from '@/domain/coordinates-input/parse-eye-height';
import type { Place } from '@/domain/places/place';
import { type ChosenViewpoint, DEFAULT_EYE_HEIGHT_M } from '@/domain/scene/viewpoint';
import type { DistanceUnit } from '@/domain/settings/settings';
import { METERS_PER_FOOT } from '@/domain/settings/units';
import { unitAtom } from '@/state/settings';

export const POSITION_SOURCES = ['place', 'coordinates'] as const;
export const BACKGROUNDS: ChosenViewpoint['background'][] = ['terrain', 'camera'];

// The fields are atoms, so that leaving the screen loses nothing that was entered.
export const positionSourceAtom = atom<(typeof POSITION_SOURCES)[number]>('place');
export const selectedPlaceAtom = atom<Place | null>(null);
export const coordinatesTextAtom = atom('');
export const backgroundAtom = atom<ChosenViewpoint['background']>('terrain');

/** One text for each unit, so that a height typed in meters is never read as feet. */
export const eyeHeightTextsAtom = atom<Record<DistanceUnit, string>>({
  km: DEFAULT_EYE_HEIGHT_M.toFixed(1),
  mi: (DEFAULT_EYE_HEIGHT_M / METERS_PER_FOOT).toFixed(1),
});

export const parsedCoordinatesAtom = atom((get) => parseCoordinates(get(coordinatesTextAtom)));

export const parsedEyeHeightMAtom = atom((get) => {
  const unit = get(unitAtom);
  return parseEyeHeightM(get(eyeHeightTextsAtom)[unit], unit);
});

/** Null while a field is invalid. */
export const enteredViewpointAtom = atom<ChosenViewpoint | null>((get) => {
  const isAtPlace = get(positionSourceAtom) === 'place';
  const place = isAtPlace ? get(selectedPlaceAtom) : null;
  const position = isAtPlace ? place : get(parsedCoordinatesAtom).coordinates;
  const eyeHeightM = get(parsedEyeHeightMAtom);
  if (!position || eyeHeightM === null) {
    return null;
  }
  const { latitude, longitude } = position;
  return { latitude, longitude, place, eyeHeightM, background: get(backgroundAtom) };
});
