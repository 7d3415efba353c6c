import { computeFameScore } from '../places/fame';
import type { Anchor, ScenePlace } from '../scene/scene';
import type { Settings } from '../settings/settings';

// A summit 100 m above its surroundings gains 0.6, and one 900 m above them gains 2, which is the
// fame score of a town of 10,000.
const RELIEF_UNIT_M = 100;
const RELIEF_WEIGHT = 2;

export type LabelSettings = Pick<
  Settings,
  'enabledCategories' | 'minDistanceM' | 'maxDistanceM' | 'labelOrder'
>;

/** Returns the part of `scenePlace` that lies within the distance settings, or null. */
function restrictToRange(scenePlace: ScenePlace, settings: LabelSettings): ScenePlace | null {
  const isInRange = ({ distanceM }: Anchor) =>
    distanceM >= settings.minDistanceM && distanceM <= settings.maxDistanceM;
  if (!scenePlace.areaAnchors) {
    return isInRange(scenePlace.anchor) ? scenePlace : null;
  }
  const areaAnchors = scenePlace.areaAnchors.filter(isInRange);
  const [anchor] = [...areaAnchors].sort((first, second) => first.distanceM - second.distanceM);
  return anchor ? { ...scenePlace, anchor, areaAnchors } : null;
}

function computeBestKnownScore({ place, reliefM = 0 }: ScenePlace): number {
  const reliefScore = RELIEF_WEIGHT * Math.log10(1 + Math.max(reliefM, 0) / RELIEF_UNIT_M);
  return computeFameScore(place) + reliefScore;
}

/** Returns the places that may get a label, in priority order. Distance breaks ties. */
export function listLabelCandidates(
  scenePlaces: readonly ScenePlace[],
  settings: LabelSettings,
): ScenePlace[] {
  const enabledCategories = new Set(settings.enabledCategories);
  const scoredCandidates: { candidate: ScenePlace; score: number; distanceM: number }[] = [];
  for (const scenePlace of scenePlaces) {
    const candidate =
      scenePlace.visibility !== 'hidden' &&
      enabledCategories.has(scenePlace.place.category) &&
      restrictToRange(scenePlace, settings);
    if (candidate) {
      const score = settings.labelOrder === 'bestKnown' ? computeBestKnownScore(candidate) : 0;
      scoredCandidates.push({ candidate, score, distanceM: candidate.anchor.distanceM });
    }
  }
  return scoredCandidates
    .sort((first, second) => second.score - first.score || first.distanceM - second.distanceM)
    .map(({ candidate }) => candidate);
}
