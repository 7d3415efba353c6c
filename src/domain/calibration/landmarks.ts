import { CATEGORIES } from '@camera-place-labeler/contracts/category';

import { type BearingSector, isBearingInSector } from '../labels/bearing-sector';
import { listLabelCandidates } from '../labels/label-candidates';
import type { ScenePlace } from '../scene/scene';

// The user's landmark is in the picture, but an uncalibrated compass may put it this far outside.
const MAX_COMPASS_ERROR_DEG = 60;
const MAX_GROUP_SIZE = 30;

export interface Landmarks {
  inView: ScenePlace[];
  outsideView: ScenePlace[];
}

/** Lists the visible places to calibrate against, best known first. The filters do not apply. */
export function listLandmarks(places: readonly ScenePlace[], viewSector: BearingSector): Landmarks {
  const searchSector = { ...viewSector, widthDeg: viewSector.widthDeg + 2 * MAX_COMPASS_ERROR_DEG };
  // A sea or a large lake has no single point to aim at.
  const pointPlaces = places.filter(
    ({ anchor, areaAnchors }) => !areaAnchors && isBearingInSector(anchor.bearingDeg, searchSector),
  );
  const rankedPlaces = listLabelCandidates(pointPlaces, {
    enabledCategories: [...CATEGORIES],
    minDistanceM: 0,
    maxDistanceM: Infinity,
    labelOrder: 'bestKnown',
  });
  const isInView = ({ anchor }: ScenePlace) => isBearingInSector(anchor.bearingDeg, viewSector);
  return {
    inView: rankedPlaces.filter(isInView).slice(0, MAX_GROUP_SIZE),
    outsideView: rankedPlaces.filter((place) => !isInView(place)).slice(0, MAX_GROUP_SIZE),
  };
}
