import { resolvePlaceElevation } from './place-elevation';
import type { Observer } from './scene';
import type { Viewpoint } from './viewpoint';
import { computeDistanceM } from '../geometry/great-circle';
import type { PlacePoint } from '../places/place';
import { SEA_LEVEL_M, UNKNOWN_ELEVATION_TOLERANCE_M } from '../terrain/elevation';
import { getGroundElevationM, type Terrain } from '../terrain/terrain';

/** A viewer this close to a listed summit stands on it. Covers the GPS and the listing error. */
const SUMMIT_RADIUS_M = 100;
// A tile pixel averages about 100 m of ground, trees and roofs, so without a tolerance the pixels
// beside the observer would hide much of the view.
const OBSERVER_TOLERANCE_M = 15;
// Remains on a listed summit, for the error of the ridges that lead up to it.
const MIN_OBSERVER_TOLERANCE_M = 8;

/** Returns the places whose listed elevation is plausible, nearest to `viewpoint` first. */
function listReferencePlaces(terrain: Terrain, viewpoint: Viewpoint, places: PlacePoint[]) {
  return places
    .filter(({ elevationM }) => elevationM !== null)
    .filter((place) => resolvePlaceElevation(terrain, place).elevationM === place.elevationM)
    .map((place) => ({ ...place, distanceM: computeDistanceM(viewpoint, place) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Prefers a place that is not a summit, because a summit is higher than the ground around it. */
function estimateGroundElevationM(referencePlaces: PlacePoint[]): number {
  const referencePlace =
    referencePlaces.find(({ category }) => category !== 'mountain') ?? referencePlaces[0];
  return referencePlace?.elevationM ?? SEA_LEVEL_M;
}

/**
 * Positions the eye above the terrain, or above the listed summit that the viewer stands on. GPS
 * altitude applies only without a tile, because the platforms' vertical datums differ by tens of
 * meters. Without either, one of `nearbyPlaces` gives an estimate.
 */
export function locateObserver(
  terrain: Terrain,
  viewpoint: Viewpoint,
  nearbyPlaces: PlacePoint[],
): Observer {
  const { latitude, longitude, altitudeM, eyeHeightM } = viewpoint;
  const referencePlaces = listReferencePlaces(terrain, viewpoint, nearbyPlaces);
  const summitM = referencePlaces.find(
    ({ category, distanceM }) => category === 'mountain' && distanceM <= SUMMIT_RADIUS_M,
  )?.elevationM;

  const terrainM = getGroundElevationM(terrain, viewpoint);
  const groundM =
    terrainM === null ? (summitM ?? altitudeM) : Math.max(terrainM, summitM ?? terrainM);
  if (groundM === null) {
    const elevationM = estimateGroundElevationM(referencePlaces) + eyeHeightM;
    return { latitude, longitude, elevationM, toleranceM: UNKNOWN_ELEVATION_TOLERANCE_M };
  }
  // Rising to a listed summit corrects the same terrain error, so it counts toward the tolerance.
  const correctionM = terrainM === null ? 0 : groundM - terrainM;
  const toleranceM = Math.max(OBSERVER_TOLERANCE_M - correctionM, MIN_OBSERVER_TOLERANCE_M);
  return { latitude, longitude, elevationM: groundM + eyeHeightM, toleranceM };
}
