import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE, unwrapLongitude } from '../geometry/angles';
import { type BoundingBox, computeBoundingBoxes } from '../geometry/bounding-box';
import { clampNumber } from '../geometry/clamp';
import type { Coordinates } from '../geometry/coordinates';
import { computeDistanceM } from '../geometry/great-circle';

export const TERRAIN_ZOOM = 10;
export const TILES_PER_AXIS = 2 ** TERRAIN_ZOOM;
export const TILE_SIZE_PX = 256;
export const WORLD_SIZE_PX = TILES_PER_AXIS * TILE_SIZE_PX;
/** Every tile has this size, in the database and in memory. */
export const STORED_TILE_SIZE_BYTES = TILE_SIZE_PX ** 2 * Int16Array.BYTES_PER_ELEMENT;
const MERCATOR_LIMIT_DEG = 85.0511;

/** A Web Mercator tile at TERRAIN_ZOOM: `x` counts east from 180° W, `y` south from 85° N. */
export interface TileCoordinates {
  x: number;
  y: number;
}

/** Web Mercator pixels at TERRAIN_ZOOM. Pixel centers lie at half-integers. */
export interface WorldPixel {
  pixelX: number;
  pixelY: number;
}

export function projectToWorldPixel({ latitude, longitude }: Coordinates): WorldPixel {
  const mercatorY = Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE));
  return {
    pixelX: (longitude / 360 + 0.5) * WORLD_SIZE_PX,
    pixelY: (0.5 - mercatorY / (2 * Math.PI)) * WORLD_SIZE_PX,
  };
}

export function unprojectWorldPixel({ pixelX, pixelY }: WorldPixel): Coordinates {
  const mercatorY = (0.5 - pixelY / WORLD_SIZE_PX) * 2 * Math.PI;
  return {
    latitude: Math.atan(Math.sinh(mercatorY)) * DEGREES_PER_RADIAN,
    longitude: (pixelX / WORLD_SIZE_PX - 0.5) * 360,
  };
}

/** Returns an integer that identifies `tile`, for use in a Map or Set. */
export function getTileKey(tile: TileCoordinates): number {
  return tile.y * TILES_PER_AXIS + tile.x;
}

export function getTileFromKey(tileKey: number): TileCoordinates {
  return { x: tileKey % TILES_PER_AXIS, y: Math.floor(tileKey / TILES_PER_AXIS) };
}

/** Returns the tile that contains `coordinates`, or the nearest tile beyond the Mercator limit. */
export function getTileAt(coordinates: Coordinates): TileCoordinates {
  const { pixelX, pixelY } = projectToWorldPixel({
    latitude: clampNumber(coordinates.latitude, -MERCATOR_LIMIT_DEG, MERCATOR_LIMIT_DEG),
    longitude: coordinates.longitude,
  });
  return {
    x: Math.min(Math.floor(pixelX / TILE_SIZE_PX), TILES_PER_AXIS - 1),
    y: Math.floor(pixelY / TILE_SIZE_PX),
  };
}

export function computeTileBounds({ x, y }: TileCoordinates): BoundingBox {
  const northWest = unprojectWorldPixel({ pixelX: x * TILE_SIZE_PX, pixelY: y * TILE_SIZE_PX });
  const southEast = unprojectWorldPixel({
    pixelX: (x + 1) * TILE_SIZE_PX,
    pixelY: (y + 1) * TILE_SIZE_PX,
  });
  return {
    west: northWest.longitude,
    south: southEast.latitude,
    east: southEast.longitude,
    north: northWest.latitude,
  };
}

export function listTilesInBox(box: BoundingBox): TileCoordinates[] {
  const northWest = getTileAt({ latitude: box.north, longitude: box.west });
  const southEast = getTileAt({ latitude: box.south, longitude: box.east });
  const tiles = [];
  for (let y = northWest.y; y <= southEast.y; y++) {
    for (let x = northWest.x; x <= southEast.x; x++) {
      tiles.push({ x, y });
    }
  }
  return tiles;
}

/** Returns the distance to the nearest point of `tile`, which is 0 from inside it. */
function computeTileDistanceM(center: Coordinates, tile: TileCoordinates): number {
  const { west, south, east, north } = computeTileBounds(tile);
  const unwrappedLongitude = unwrapLongitude(center.longitude, west);
  return computeDistanceM(center, {
    latitude: clampNumber(center.latitude, south, north),
    longitude: clampNumber(unwrappedLongitude, west, east),
  });
}

/** Returns the tiles that have a point within `radiusM` of `center`, nearest first. */
export function measureTilesInRange(
  center: Coordinates,
  radiusM: number,
): { tile: TileCoordinates; distanceM: number }[] {
  return computeBoundingBoxes(center, radiusM)
    .flatMap(listTilesInBox)
    .map((tile) => ({ tile, distanceM: Math.floor(computeTileDistanceM(center, tile)) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns the tiles of measureTilesInRange without their distances. */
export function listTilesInRange(center: Coordinates, radiusM: number): TileCoordinates[] {
  return measureTilesInRange(center, radiusM).map(({ tile }) => tile);
}
