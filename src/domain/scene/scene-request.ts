import type { Scene } from './scene';
import type { Viewpoint } from './viewpoint';
import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { clampNumber } from '../geometry/clamp';
import type { Coordinates } from '../geometry/coordinates';
import { computeDistanceM } from '../geometry/great-circle';

const MIN_LABEL_DISTANCE_M = 50;
// At twice the accuracy radius, the position error turns a bearing by up to 30°.
const ACCURACY_RADIUS_FACTOR = 2;
const ACCURACY_CHANGE_FACTOR = 1.5;

const MAX_PARALLAX_DEG = 1;
// Below the minimum, GPS noise would reload the scene of a viewer who stands still.
const MIN_RELOAD_DISTANCE_M = 10;
const MAX_RELOAD_DISTANCE_M = 50;
const RELOCATION_DISTANCE_M = 1_000;

/** Everything that a scene depends on. */
export interface SceneRequest {
  viewpoint: Viewpoint;
  rangeM: number;
  /** Changes whenever packs or tiles are added or removed. */
  dataRevision: number;
}

/** Returns the distance below which the direction of a place is meaningless. */
export function computeMinLabelDistanceM(viewpoint: Viewpoint): number {
  return Math.max(viewpoint.accuracyM * ACCURACY_RADIUS_FACTOR, MIN_LABEL_DISTANCE_M);
}

/** True when the labels of one position would be wrong, not merely stale, at the other. */
export function isRelocation(previous: Coordinates, next: Coordinates): boolean {
  return computeDistanceM(previous, next) > RELOCATION_DISTANCE_M;
}

/** True when `scene`, which was loaded for `request`, does not answer `nextRequest`. */
export function isSceneStale(
  { scene, request }: { scene: Scene; request: SceneRequest },
  nextRequest: SceneRequest,
): boolean {
  const nearestDistanceM = scene.places[0]?.anchor.distanceM ?? Infinity;
  const reloadDistanceM = clampNumber(
    nearestDistanceM * MAX_PARALLAX_DEG * RADIANS_PER_DEGREE,
    MIN_RELOAD_DISTANCE_M,
    MAX_RELOAD_DISTANCE_M,
  );
  const accuracyRatio =
    computeMinLabelDistanceM(nextRequest.viewpoint) / computeMinLabelDistanceM(request.viewpoint);

  return (
    nextRequest.dataRevision !== request.dataRevision ||
    nextRequest.rangeM > request.rangeM ||
    nextRequest.viewpoint.eyeHeightM !== request.viewpoint.eyeHeightM ||
    Math.max(accuracyRatio, 1 / accuracyRatio) > ACCURACY_CHANGE_FACTOR ||
    computeDistanceM(request.viewpoint, nextRequest.viewpoint) > reloadDistanceM
  );
}
