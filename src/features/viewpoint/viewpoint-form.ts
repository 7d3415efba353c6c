import { atom } from 'jotai';

import { parseCoordinates } from '@/domain/coordinates-input/parse-coordinates';
import { EYE_HEIGHT_SCALES, parseEyeHeightM } from '@/domain/coordinates-input/parse-eye-height';
import type { Place } from '@/domain/places/place';
import { type ChosenViewpoint, DEFAULT_EYE_HEIGHT_M } from '@/domain/scene/viewpoint';
import type { DistanceUnit } from '@/domain/settings/settings';
import { unitAtom } from '@/state/settings';

export const POSITION_SOURCES = ['place', 'coordinates'] as const;
export const BACKGROUNDS: ChosenViewpoint['background'][] = ['terrain', 'camera'];

// The fields are atoms, so that leaving the screen loses nothing that was entered.
export const positionSourceAtom = atom<(typeof POSITION_SOURCES)[number]>('place');
export const selectedPlaceAtom = atom<Place | null>(null);
export const coordinatesTextAtom = atom('');
export const backgroundAtom = atom<ChosenViewpoint['background']>('terrain');

const eyeHeightInputAtom = atom<{ text: string; unit: DistanceUnit }>({
  text: String(DEFAULT_EYE_HEIGHT_M),
  unit: 'km',
});

/** The text in the current unit. A height that was typed in the other unit is converted. */
export const eyeHeightTextAtom = atom(
  (get) => {
    const input = get(eyeHeightInputAtom);
    const unit = get(unitAtom);
    if (input.unit === unit) {
      return input.text;
    }
    const heightM = parseEyeHeightM(input.text, input.unit) ?? DEFAULT_EYE_HEIGHT_M;
    return (heightM / EYE_HEIGHT_SCALES[unit].metersPerUnit).toFixed(1);
  },
  (get, set, text: string) => set(eyeHeightInputAtom, { text, unit: get(unitAtom) }),
);

export const parsedCoordinatesAtom = atom((get) => parseCoordinates(get(coordinatesTextAtom)));

export const parsedEyeHeightMAtom = atom((get) =>
  parseEyeHeightM(get(eyeHeightTextAtom), get(unitAtom)),
);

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
