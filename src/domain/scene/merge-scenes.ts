import type { Anchor, Scene, ScenePlace } from './scene';
import { computeDistanceM } from '../geometry/great-circle';

export interface SceneProgress {
  scene: Scene;
  /** Every place nearer than this has been classified. */
  completedRangeM: number;
}

export function compareDistances(first: ScenePlace, second: ScenePlace): number {
  return first.anchor.distanceM - second.anchor.distanceM;
}

/** Both lists are nearest first. Sorting a whole scene after each ring would block the thread. */
export function mergePlacesByDistance(
  firstPlaces: ScenePlace[],
  secondPlaces: ScenePlace[],
): ScenePlace[] {
  const mergedPlaces = [];
  let secondIndex = 0;
  for (const first of firstPlaces) {
    let second = secondPlaces[secondIndex];
    while (second && second.anchor.distanceM < first.anchor.distanceM) {
      mergedPlaces.push(second);
      secondIndex += 1;
      second = secondPlaces[secondIndex];
    }
    mergedPlaces.push(first);
  }
  return mergedPlaces.concat(secondPlaces.slice(secondIndex));
}

function collectPlaceIds(scenePlaces: ScenePlace[]): Set<number> {
  return new Set(scenePlaces.map(({ place }) => place.id));
}

/** Fills in what a reload has not reached yet from `previousScene`, so that no label blinks. */
export function mergeScenes(previousScene: Scene, progress: SceneProgress): Scene {
  const { scene, completedRangeM } = progress;
  const displacementM = computeDistanceM(previousScene.observer, scene.observer);
  // After a move, a place may lie up to displacementM farther away than previousScene says.
  const isAnchorPending = ({ distanceM }: Anchor) => distanceM + displacementM >= completedRangeM;

  const pendingPlaces = previousScene.places.filter(({ anchor, areaAnchors }) =>
    areaAnchors ? areaAnchors.some(isAnchorPending) : isAnchorPending(anchor),
  );
  // A water area is replaced only when all of its anchors have been reached.
  const pendingAreaIds = collectPlaceIds(pendingPlaces.filter(({ areaAnchors }) => areaAnchors));
  const reloadedPlaces = scene.places.filter(({ place }) => !pendingAreaIds.has(place.id));
  const reloadedIds = collectPlaceIds(reloadedPlaces);
  const retainedPlaces = pendingPlaces.filter(({ place }) => !reloadedIds.has(place.id));
  return {
    ...scene,
    places: mergePlacesByDistance(reloadedPlaces, retainedPlaces),
    hiddenPlaceCount: Math.max(scene.hiddenPlaceCount, previousScene.hiddenPlaceCount),
    isComplete: previousScene.isComplete && previousScene.rangeM >= scene.rangeM,
  };
}
