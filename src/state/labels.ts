import { atom } from 'jotai';

import { listLabelCandidates } from '@/domain/labels/label-candidates';

import { sceneAtom } from './scene';
import { maxDistanceAtom, settingsAtom } from './settings';

// One atom for each setting, so that the other settings do not invalidate the candidates.
const enabledCategoriesAtom = atom((get) => get(settingsAtom).enabledCategories);
const minDistanceAtom = atom((get) => get(settingsAtom).minDistanceM);
const labelOrderAtom = atom((get) => get(settingsAtom).labelOrder);

/** The places of the scene that pass the filters, in all directions, in priority order. */
export const labelCandidatesAtom = atom((get) =>
  listLabelCandidates(get(sceneAtom)?.places ?? [], {
    enabledCategories: get(enabledCategoriesAtom),
    minDistanceM: get(minDistanceAtom),
    maxDistanceM: get(maxDistanceAtom),
    labelOrder: get(labelOrderAtom),
  }),
);
