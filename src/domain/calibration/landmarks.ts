import { CATEGORIES } from '@camera-place-labeler/contracts/category';

import {
  type BearingSector,
  getBearingBinIndex,
  isBearingInSector,
} from '../geometry/bearing-sector';
import { listLabelCandidates } from '../labels/label-candidates';
import type { ScenePlace } from '../scene/scene';

// The user's landmark is in the picture, but an uncalibrated compass may put it this far outside.
const MAX_COMPASS_ERROR_DEG = 60;
const BEST_KNOWN_COUNT = 20;
const NEAREST_COUNT = 30;
const SPARSE_SECTOR_WIDTH_DEG = 20;

export interface Landmarks {
  inView: ScenePlace[];
  outsideView: ScenePlace[];
}

function sortPlacesBestKnownFirst(places: readonly ScenePlace[]): ScenePlace[] {
  return listLabelCandidates(places, {
    enabledCategories: [...CATEGORIES],
    minDistanceM: 0,
    maxDistanceM: Infinity,
    labelOrder: 'bestKnown',
  });
}

/** A sea or a large lake has no single point to aim at. */
function isPointPlace({ areaAnchors }: ScenePlace): boolean {
  return areaAnchors === undefined;
}

/** Keeps the best known and the nearest, which are the places that a user can recognize. */
function selectLandmarks(nearestFirstPlaces: readonly ScenePlace[]): ScenePlace[] {
  const nearestPlaces = new Set(nearestFirstPlaces.slice(0, NEAREST_COUNT));
  return sortPlacesBestKnownFirst(nearestFirstPlaces).filter(
    (place, rank) => rank < BEST_KNOWN_COUNT || nearestPlaces.has(place),
  );
}

/** Lists the visible places to calibrate against, best known first. The filters do not apply. */
export function listLandmarks(places: readonly ScenePlace[], viewSector: BearingSector): Landmarks {
  const searchSector = { ...viewSector, widthDeg: viewSector.widthDeg + 2 * MAX_COMPASS_ERROR_DEG };
  const candidates = places.filter(
    (place) => isPointPlace(place) && isBearingInSector(place.anchor.bearingDeg, searchSector),
  );
  const isInView = ({ anchor }: ScenePlace) => isBearingInSector(anchor.bearingDeg, viewSector);
  return {
    inView: selectLandmarks(candidates.filter(isInView)),
    outsideView: selectLandmarks(candidates.filter((place) => !isInView(place))),
  };
}

/** Returns the best known place of every 20° of bearing: few enough to leave the horizon clear. */
export function listSparseLandmarks(places: readonly ScenePlace[]): ScenePlace[] {
  const landmarkBySector = new Map<number, ScenePlace>();
  for (const place of sortPlacesBestKnownFirst(places.filter(isPointPlace))) {
    const sectorIndex = getBearingBinIndex(place.anchor.bearingDeg, SPARSE_SECTOR_WIDTH_DEG);
    if (!landmarkBySector.has(sectorIndex)) {
      landmarkBySector.set(sectorIndex, place);
    }
  }
  return [...landmarkBySector.values()];
}
