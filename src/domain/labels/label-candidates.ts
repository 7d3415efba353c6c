import { computePopularityScore } from '../places/popularity';
import { compareDistances } from '../scene/merge-scenes';
import type { ScenePlace } from '../scene/scene';
import { isDistanceInRange } from '../settings/distance-range';
import type { Settings } from '../settings/settings';

// A summit 100 m above the terrain around it gains 0.6, and one 900 m above gains 2, which is the
// popularity score of a town of 10,000.
const RELIEF_UNIT_M = 100;
const RELIEF_WEIGHT = 2;

export type LabelSettings = Pick<
  Settings,
  'enabledCategories' | 'minDistanceM' | 'maxDistanceM' | 'labelOrder'
>;

/** Returns the part of `scenePlace` that lies within the distance settings, or null. */
function restrictPlaceToRange(scenePlace: ScenePlace, settings: LabelSettings): ScenePlace | null {
  if (!scenePlace.areaAnchors) {
    return isDistanceInRange(scenePlace.anchor.distanceM, settings) ? scenePlace : null;
  }
  const areaAnchors = scenePlace.areaAnchors.filter((anchor) =>
    isDistanceInRange(anchor.distanceM, settings),
  );
  const [anchor] = [...areaAnchors].sort((first, second) => first.distanceM - second.distanceM);
  return anchor ? { ...scenePlace, anchor, areaAnchors } : null;
}

function computeBestKnownScore({ place, reliefM = 0 }: ScenePlace): number {
  const reliefScore = RELIEF_WEIGHT * Math.log10(1 + Math.max(reliefM, 0) / RELIEF_UNIT_M);
  return computePopularityScore(place) + reliefScore;
}

/** The sort is stable, so places with equal scores keep their order. */
function sortPlacesByBestKnownScore(scenePlaces: readonly ScenePlace[]): ScenePlace[] {
  return scenePlaces
    .map((scenePlace) => ({ scenePlace, score: computeBestKnownScore(scenePlace) }))
    .sort((first, second) => second.score - first.score)
    .map(({ scenePlace }) => scenePlace);
}

/** Returns the places that may get a label, in priority order. Distance breaks ties. */
export function listLabelCandidates(
  scenePlaces: readonly ScenePlace[],
  settings: LabelSettings,
): ScenePlace[] {
  const enabledCategories = new Set(settings.enabledCategories);
  const candidates = scenePlaces
    .filter(
      ({ place, visibility }) => visibility !== 'hidden' && enabledCategories.has(place.category),
    )
    .map((scenePlace) => restrictPlaceToRange(scenePlace, settings))
    .filter((scenePlace) => scenePlace !== null)
    .sort(compareDistances);
  return settings.labelOrder === 'bestKnown' ? sortPlacesByBestKnownScore(candidates) : candidates;
}
