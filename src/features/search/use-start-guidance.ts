import { router } from 'expo-router';
import { useSetAtom } from 'jotai';

import type { Place } from '@/domain/places/place';
import { guidedPlaceAtom } from '@/state/guide';

/** Returns a function that goes back to Live View, where an arrow then leads to the place. */
export function useStartGuidance(): (place: Place) => void {
  const setGuidedPlace = useSetAtom(guidedPlaceAtom);
  return (place) => {
    setGuidedPlace(place);
    router.dismissTo('/');
  };
}
