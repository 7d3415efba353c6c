import { atom } from 'jotai';

import type { Place } from '@/domain/places/place';

/** The place that Live View leads the user to. Its label ignores the filters. */
export const guidedPlaceAtom = atom<Place | null>(null);
