import type { PlacePoint } from '../places/place';
import { MAX_LAND_ELEVATION_M, MIN_LAND_ELEVATION_M } from '../terrain/elevation';
import { getGroundElevationM, sampleCircleM, type Terrain } from '../terrain/terrain';

// A listed position can be this far from the point whose elevation is listed.
const POSITION_ERROR_M = 500;
const ELEVATION_ERROR_M = 100;

export interface PlaceElevation {
  /** The listed elevation if it is plausible, otherwise the ground's; null when neither exists. */
  elevationM: number | null;
  groundElevationM: number | null;
}

function isListedElevationPlausible(
  terrain: Terrain,
  place: PlacePoint,
  { listedM, groundM }: { listedM: number; groundM: number | null },
): boolean {
  if (groundM === null) {
    return listedM >= MIN_LAND_ELEVATION_M && listedM <= MAX_LAND_ELEVATION_M;
  }
  if (Math.abs(listedM - groundM) <= ELEVATION_ERROR_M) {
    return true;
  }
  const nearbyElevationsM = sampleCircleM(terrain, place, POSITION_ERROR_M);
  const lowestM = Math.min(groundM, ...nearbyElevationsM);
  const highestM = Math.max(groundM, ...nearbyElevationsM);
  // Tiles cut the top off a summit, and the steeper the summit, the more they cut.
  const summitToleranceM = place.category === 'mountain' ? (highestM - lowestM) / 2 : 0;
  return (
    listedM >= lowestM - ELEVATION_ERROR_M &&
    listedM <= highestM + ELEVATION_ERROR_M + summitToleranceM
  );
}

export function resolvePlaceElevation(terrain: Terrain, place: PlacePoint): PlaceElevation {
  const groundM = getGroundElevationM(terrain, place);
  const listedM = place.elevationM;
  const usesListedElevation =
    listedM !== null && isListedElevationPlausible(terrain, place, { listedM, groundM });
  return { elevationM: usesListedElevation ? listedM : groundM, groundElevationM: groundM };
}
