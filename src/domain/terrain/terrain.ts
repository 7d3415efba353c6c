import { NO_DATA } from './elevation';
import {
  getTileKey,
  projectToWorldPixel,
  TILE_SIZE_PX,
  TILES_PER_AXIS,
  WORLD_SIZE_PX,
} from './tile-coordinates';
import { RADIANS_PER_DEGREE } from '../geometry/angles';
import type { Coordinates } from '../geometry/coordinates';
import { EARTH_RADIUS_M } from '../geometry/great-circle';

const LAST_PIXEL_INDEX = TILE_SIZE_PX - 1;
const EQUATOR_PIXEL_SIZE_M = (2 * Math.PI * EARTH_RADIUS_M) / WORLD_SIZE_PX;
const CIRCLE_SAMPLE_COUNT = 8;

export interface Terrain {
  /** Interpolates bilinearly at a world pixel. Returns null where no elevation is stored. */
  sampleElevationM: (pixelX: number, pixelY: number) => number | null;
  hasTile: (pixelX: number, pixelY: number) => boolean;
}

/** `getTile` may return a tile that it lacked earlier. */
export function createTerrain(getTile: (tileKey: number) => Int16Array | undefined): Terrain {
  // Consecutive samples nearly always share a tile, so the last one is cached.
  let tileElevationsM: Int16Array = new Int16Array(0);
  let firstCenterX = -Infinity;
  let firstCenterY = -Infinity;

  /** Caches the tile that contains a world pixel. Returns false when that tile is missing. */
  function selectTile(pixelX: number, pixelY: number): boolean {
    const x = Math.floor(pixelX / TILE_SIZE_PX);
    const y = Math.floor(pixelY / TILE_SIZE_PX);
    const elevationsM = getTile(getTileKey({ x: (x + TILES_PER_AXIS) % TILES_PER_AXIS, y }));
    if (!elevationsM) {
      return false;
    }
    tileElevationsM = elevationsM;
    firstCenterX = x * TILE_SIZE_PX + 0.5;
    firstCenterY = y * TILE_SIZE_PX + 0.5;
    return true;
  }

  function readPixelM(pixelX: number, pixelY: number): number | null {
    if (!selectTile(pixelX, pixelY)) {
      return null;
    }
    const column = Math.round(pixelX - firstCenterX);
    const row = Math.round(pixelY - firstCenterY);
    const elevationM = tileElevationsM[row * TILE_SIZE_PX + column] ?? NO_DATA;
    return elevationM === NO_DATA ? null : elevationM;
  }

  /** For a tile border or a gap. The nearest pixel substitutes for an unknown corner. */
  function interpolateAtEdgeM(pixelX: number, pixelY: number): number | null {
    const nearestM = readPixelM(pixelX, pixelY);
    if (nearestM === null) {
      return null;
    }
    const northWestM = readPixelM(pixelX - 0.5, pixelY - 0.5) ?? nearestM;
    const northEastM = readPixelM(pixelX + 0.5, pixelY - 0.5) ?? nearestM;
    const southWestM = readPixelM(pixelX - 0.5, pixelY + 0.5) ?? nearestM;
    const southEastM = readPixelM(pixelX + 0.5, pixelY + 0.5) ?? nearestM;
    const eastWeight = pixelX + 0.5 - Math.round(pixelX);
    const northM = northWestM + (northEastM - northWestM) * eastWeight;
    const southM = southWestM + (southEastM - southWestM) * eastWeight;
    return northM + (southM - northM) * (pixelY + 0.5 - Math.round(pixelY));
  }

  // A scene calls this millions of times on an engine with no JIT, so its usual path calls nothing.
  function sampleElevationM(pixelX: number, pixelY: number): number | null {
    let offsetX = pixelX - firstCenterX;
    let offsetY = pixelY - firstCenterY;
    if (offsetX < 0 || offsetX >= LAST_PIXEL_INDEX || offsetY < 0 || offsetY >= LAST_PIXEL_INDEX) {
      if (!selectTile(pixelX, pixelY)) {
        return null;
      }
      offsetX = pixelX - firstCenterX;
      offsetY = pixelY - firstCenterY;
      if (Math.min(offsetX, offsetY) < 0 || Math.max(offsetX, offsetY) >= LAST_PIXEL_INDEX) {
        return interpolateAtEdgeM(pixelX, pixelY);
      }
    }

    const column = offsetX | 0;
    const row = offsetY | 0;
    const pixelIndex = row * TILE_SIZE_PX + column;
    const northWestM = tileElevationsM[pixelIndex] ?? NO_DATA;
    const northEastM = tileElevationsM[pixelIndex + 1] ?? NO_DATA;
    const southWestM = tileElevationsM[pixelIndex + TILE_SIZE_PX] ?? NO_DATA;
    const southEastM = tileElevationsM[pixelIndex + TILE_SIZE_PX + 1] ?? NO_DATA;
    if (
      northWestM === NO_DATA ||
      northEastM === NO_DATA ||
      southWestM === NO_DATA ||
      southEastM === NO_DATA
    ) {
      return interpolateAtEdgeM(pixelX, pixelY);
    }
    const eastWeight = offsetX - column;
    const northM = northWestM + (northEastM - northWestM) * eastWeight;
    const southM = southWestM + (southEastM - southWestM) * eastWeight;
    return northM + (southM - northM) * (offsetY - row);
  }

  return { sampleElevationM, hasTile: selectTile };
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
