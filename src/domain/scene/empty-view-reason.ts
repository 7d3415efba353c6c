import type { Scene } from './scene';
import { isDistanceInRange } from '../settings/distance-range';
import type { Settings } from '../settings/settings';

/**
 * `filters`: the categories or the nearest distance exclude every visible place. `terrain`: terrain
 * hides every place. `range`: no visible place is within the farthest distance.
 */
export type EmptyViewReason = 'filters' | 'terrain' | 'range';

type Filters = Pick<Settings, 'enabledCategories' | 'minDistanceM' | 'maxDistanceM'>;

/** Returns why no direction has a label, or null when one has or the scene is still loading. */
export function findEmptyViewReason(scene: Scene, filters: Filters): EmptyViewReason | null {
  const { enabledCategories, maxDistanceM } = filters;
  if (!scene.isComplete) {
    return null;
  }
  const placesInRange = scene.places.filter(({ anchor }) => anchor.distanceM <= maxDistanceM);
  if (placesInRange.length === 0) {
    return scene.places.length === 0 && scene.hiddenPlaceCount > 0 ? 'terrain' : 'range';
  }
  const hasLabel = placesInRange.some(
    ({ place, anchor, areaAnchors = [anchor] }) =>
      enabledCategories.includes(place.category) &&
      areaAnchors.some(({ distanceM }) => isDistanceInRange(distanceM, filters)),
  );
  return hasLabel ? null : 'filters';
}
