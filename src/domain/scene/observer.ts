import { resolvePlaceElevation } from './place-elevation';
import type { Observer } from './scene';
import type { Viewpoint } from './viewpoint';
import { computeDistanceM } from '../geometry/great-circle';
import type { PlacePoint } from '../places/place';
import { SEA_LEVEL_M } from '../terrain/elevation';
import { getGroundElevationM, type Terrain } from '../terrain/terrain';

/** A viewer this close to a listed summit stands on it. Covers the GPS and the listing error. */
const SUMMIT_RADIUS_M = 100;
// A tile pixel averages about 100 m of ground, trees and roofs, so without a tolerance the pixels
// beside the observer would hide much of the view.
const OBSERVER_TOLERANCE_M = 15;

/**
 * Places the eye above the terrain, or above the listed summit that the viewer stands on. GPS
 * altitude applies only without a tile, because the platforms' vertical datums differ by tens of
 * meters. Without either, the nearest of `nearbyPlaces` with an elevation gives an estimate.
 */
export function locateObserver(
  terrain: Terrain,
  viewpoint: Viewpoint,
  nearbyPlaces: PlacePoint[],
): Observer {
  const { latitude, longitude, altitudeM, eyeHeightM } = viewpoint;
  const listedPlaces = nearbyPlaces
    .filter(({ elevationM }) => elevationM !== null)
    .filter((place) => resolvePlaceElevation(terrain, place).elevationM === place.elevationM)
    .map((place) => ({ ...place, distanceM: computeDistanceM(viewpoint, place) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  const summitM = listedPlaces.find(
    ({ category, distanceM }) => category === 'mountain' && distanceM <= SUMMIT_RADIUS_M,
  )?.elevationM;

  const terrainM = getGroundElevationM(terrain, viewpoint);
  const groundM =
    terrainM === null
      ? (summitM ?? altitudeM ?? listedPlaces[0]?.elevationM ?? SEA_LEVEL_M)
      : Math.max(terrainM, summitM ?? terrainM);
  // Rising to a listed summit corrects the same terrain error, so it counts toward the tolerance.
  const correctionM = groundM - (terrainM ?? groundM);
  const toleranceM = Math.max(OBSERVER_TOLERANCE_M - correctionM, 0);
  return { latitude, longitude, elevationM: groundM + eyeHeightM, toleranceM };
}
