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

/** Fills in what a reload has not reached yet from `previousScene`, so that no label blinks. */
export function mergeScenes(previousScene: Scene, progress: SceneProgress): Scene {
  const { scene, completedRangeM } = progress;
  const movedM = computeDistanceM(previousScene.observer, scene.observer);
  // After a move, a place may lie up to movedM farther away than previousScene says.
  const isPending = ({ distanceM }: Anchor) => distanceM + movedM >= completedRangeM;

  const placesById = new Map(scene.places.map((scenePlace) => [scenePlace.place.id, scenePlace]));
  for (const previous of previousScene.places) {
    // A water area is replaced only when all of its anchors have been reached.
    const keepsPrevious = previous.areaAnchors
      ? previous.areaAnchors.some(isPending)
      : isPending(previous.anchor) && !placesById.has(previous.place.id);
    if (keepsPrevious) {
      placesById.set(previous.place.id, previous);
    }
  }
  return {
    ...scene,
    places: [...placesById.values()].sort(compareDistances),
    hiddenPlaceCount: Math.max(scene.hiddenPlaceCount, previousScene.hiddenPlaceCount),
    isComplete: previousScene.isComplete && previousScene.rangeM >= scene.rangeM,
  };
}
