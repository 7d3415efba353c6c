import { clampNumber } from '@/domain/geometry/clamp';
import type { Coordinates } from '@/domain/geometry/coordinates';

import type { SourcePlace } from '../source-files/write-source-files';

// A plane is accurate enough for invented terrain at the latitude of the Galilee.
const KM_PER_DEGREE_NORTH = 111.2;
const KM_PER_DEGREE_EAST = 93.5;

const LAKE = { latitude: 32.805, longitude: 35.59, halfWidthKm: 4.5, halfLengthKm: 8.2 };
const LAKE_ELEVATION_M = -212;
const ROUGHNESS_M = 45;
const HILL_RADIUS_KM_PER_METER = 1 / 420;

function computeSquaredDistanceKm(first: Coordinates, second: Coordinates): number {
  const northKm = (first.latitude - second.latitude) * KM_PER_DEGREE_NORTH;
  const eastKm = (first.longitude - second.longitude) * KM_PER_DEGREE_EAST;
  return northKm * northKm + eastKm * eastKm;
}

function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * clampNumber(fraction, 0, 1);
}

/** Returns a sum of skewed waves, from about -1 to 1. */
function computeRoughness({ latitude, longitude }: Coordinates): number {
  return (
    0.6 * Math.sin(latitude * 170 + 2 * Math.sin(longitude * 90)) +
    0.4 * Math.sin(longitude * 310 + 2 * Math.sin(latitude * 130)) +
    0.2 * Math.sin(longitude * 730 + latitude * 590)
  );
}

/** Interpolates `groundPlaces` by inverse distance, and roughens the ground between them. */
function computeGroundElevationM(point: Coordinates, groundPlaces: SourcePlace[]): number {
  let weightSum = 0;
  let weightedElevationSum = 0;
  for (const place of groundPlaces) {
    const squaredDistanceKm = computeSquaredDistanceKm(point, place) + 0.5;
    const weight = 1 / (squaredDistanceKm * squaredDistanceKm);
    weightSum += weight;
    weightedElevationSum += weight * place.elevationM;
  }
  const roughnessM = (ROUGHNESS_M * computeRoughness(point)) / (1 + 30 * weightSum);
  return weightedElevationSum / weightSum + roughnessM;
}

/** Levels `landElevationM` into the Sea of Galilee and the Mediterranean. */
function applyWater(point: Coordinates, landElevationM: number): number {
  const lakeRadii = Math.hypot(
    ((point.latitude - LAKE.latitude) * KM_PER_DEGREE_NORTH) / LAKE.halfLengthKm,
    ((point.longitude - LAKE.longitude) * KM_PER_DEGREE_EAST) / LAKE.halfWidthKm,
  );
  const elevationM = interpolateValue(LAKE_ELEVATION_M, landElevationM, (lakeRadii - 1) * 4);
  const coastLongitude = interpolateValue(34.94, 35.06, (point.latitude - 32.81) / 0.04);
  return interpolateValue(
    0,
    elevationM,
    ((point.longitude - coastLongitude) * KM_PER_DEGREE_EAST) / 3,
  );
}

/** Returns an invented elevation model that passes close to the elevation of each of `places`. */
export function createSyntheticTerrain(places: SourcePlace[]): (point: Coordinates) => number {
  const groundPlaces = places.filter((place) => place.featureClass !== 'T');
  const summits = places.filter((place) => place.featureClass === 'T');
  // A building on a summit would otherwise raise the plain around its mountain.
  const lowlandPlaces = groundPlaces.filter((place) =>
    summits.every((summit) => computeSquaredDistanceKm(place, summit) > 0.25),
  );

  return function computeElevationM(point) {
    let elevationM = computeGroundElevationM(point, lowlandPlaces);
    for (const summit of summits) {
      const radiusKm = summit.elevationM * HILL_RADIUS_KM_PER_METER;
      const falloff = 1 + computeSquaredDistanceKm(point, summit) / (radiusKm * radiusKm);
      elevationM = interpolateValue(elevationM, summit.elevationM, 1 / falloff ** 3);
    }
    return applyWater(point, elevationM);
  };
}
