import { NO_DATA } from './elevation';
import { getTileKey, projectToWorldPixel, TILE_SIZE_PX, WORLD_SIZE_PX } from './tile-coordinates';
import { RADIANS_PER_DEGREE } from '../geometry/angles';
import type { Coordinates } from '../geometry/coordinates';
import { EARTH_RADIUS_M } from '../geometry/great-circle';

const LAST_PIXEL_INDEX = TILE_SIZE_PX - 1;
const EQUATOR_PIXEL_SIZE_M = (2 * Math.PI * EARTH_RADIUS_M) / WORLD_SIZE_PX;
const CIRCLE_SAMPLE_COUNT = 8;

export interface Terrain {
  /** Interpolates bilinearly at a world pixel. Returns null where no elevation is stored. */
  sampleElevationM: (pixelX: number, pixelY: number) => number | null;
}

export function createTerrain(getTile: (tileKey: number) => Int16Array | undefined): Terrain {
  // Consecutive samples nearly always share a tile, so the last one is kept at hand.
  let tileElevationsM: Int16Array | undefined;
  let tileLeftPx = -Infinity;
  let tileTopPx = -Infinity;

  function readPixelM(worldColumn: number, worldRow: number): number | null {
    const leftPx = Math.floor(worldColumn / TILE_SIZE_PX) * TILE_SIZE_PX;
    const topPx = Math.floor(worldRow / TILE_SIZE_PX) * TILE_SIZE_PX;
    if (leftPx !== tileLeftPx || topPx !== tileTopPx) {
      const wrappedLeftPx = (leftPx + WORLD_SIZE_PX) % WORLD_SIZE_PX;
      const tile = { x: wrappedLeftPx / TILE_SIZE_PX, y: topPx / TILE_SIZE_PX };
      tileElevationsM = getTile(getTileKey(tile));
      tileLeftPx = leftPx;
      tileTopPx = topPx;
    }
    const elevationM = tileElevationsM?.[(worldRow - topPx) * TILE_SIZE_PX + worldColumn - leftPx];
    return elevationM === undefined || elevationM === NO_DATA ? null : elevationM;
  }

  function sampleElevationM(pixelX: number, pixelY: number): number | null {
    const westColumn = Math.floor(pixelX - 0.5);
    const northRow = Math.floor(pixelY - 0.5);
    const column = westColumn - tileLeftPx;
    const row = northRow - tileTopPx;
    let northWestM = NO_DATA;
    let northEastM = NO_DATA;
    let southWestM = NO_DATA;
    let southEastM = NO_DATA;

    if (column >= 0 && column < LAST_PIXEL_INDEX && row >= 0 && row < LAST_PIXEL_INDEX) {
      if (!tileElevationsM) {
        return null;
      }
      const pixelIndex = row * TILE_SIZE_PX + column;
      northWestM = tileElevationsM[pixelIndex] ?? NO_DATA;
      northEastM = tileElevationsM[pixelIndex + 1] ?? NO_DATA;
      southWestM = tileElevationsM[pixelIndex + TILE_SIZE_PX] ?? NO_DATA;
      southEastM = tileElevationsM[pixelIndex + TILE_SIZE_PX + 1] ?? NO_DATA;
    }
    if (
      northWestM === NO_DATA ||
      northEastM === NO_DATA ||
      southWestM === NO_DATA ||
      southEastM === NO_DATA
    ) {
      // Another tile, a tile border or a gap. The nearest pixel stands in for an unknown corner.
      const nearestM = readPixelM(Math.floor(pixelX), Math.floor(pixelY));
      if (nearestM === null) {
        return null;
      }
      northWestM = readPixelM(westColumn, northRow) ?? nearestM;
      northEastM = readPixelM(westColumn + 1, northRow) ?? nearestM;
      southWestM = readPixelM(westColumn, northRow + 1) ?? nearestM;
      southEastM = readPixelM(westColumn + 1, northRow + 1) ?? nearestM;
    }

    const eastWeight = pixelX - 0.5 - westColumn;
    const northM = northWestM + (northEastM - northWestM) * eastWeight;
    const southM = southWestM + (southEastM - southWestM) * eastWeight;
    return northM + (southM - northM) * (pixelY - 0.5 - northRow);
  }

  return { sampleElevationM };
}

export function getGroundElevationM(terrain: Terrain, coordinates: Coordinates): number | null {
  const { pixelX, pixelY } = projectToWorldPixel(coordinates);
  return terrain.sampleElevationM(pixelX, pixelY);
}

/** Returns the known elevations at evenly spaced points of a small circle around `center`. */
export function sampleCircleM(terrain: Terrain, center: Coordinates, radiusM: number): number[] {
  const { pixelX, pixelY } = projectToWorldPixel(center);
  const pixelSizeM = EQUATOR_PIXEL_SIZE_M * Math.cos(center.latitude * RADIANS_PER_DEGREE);
  const radiusPx = radiusM / pixelSizeM;
  const elevationsM = [];
  for (let sampleIndex = 0; sampleIndex < CIRCLE_SAMPLE_COUNT; sampleIndex++) {
    const angleRad = (2 * Math.PI * sampleIndex) / CIRCLE_SAMPLE_COUNT;
    const elevationM = terrain.sampleElevationM(
      pixelX + radiusPx * Math.sin(angleRad),
      pixelY - radiusPx * Math.cos(angleRad),
    );
    if (elevationM !== null) {
      elevationsM.push(elevationM);
    }
  }
  return elevationsM;
}
