import { encode } from 'fast-png';

import type { Coordinates } from '@/domain/geometry/coordinates';
import {
  TILE_SIZE_PX,
  type TileCoordinates,
  unprojectWorldPixel,
} from '@/domain/terrain/tile-coordinates';

/** Returns the elevation, in whole meters, at the center of each pixel of `tile`. */
export function renderTile(
  tile: TileCoordinates,
  computeElevationM: (coordinates: Coordinates) => number,
): Int16Array {
  return new Int16Array(TILE_SIZE_PX ** 2).map((_, pixelIndex) => {
    const coordinates = unprojectWorldPixel({
      pixelX: tile.x * TILE_SIZE_PX + (pixelIndex % TILE_SIZE_PX) + 0.5,
      pixelY: tile.y * TILE_SIZE_PX + Math.floor(pixelIndex / TILE_SIZE_PX) + 0.5,
    });
    return Math.round(computeElevationM(coordinates));
  });
}

export function encodeTerrariumPng(elevationsM: Int16Array): Uint8Array {
  const data = new Uint8Array(elevationsM.length * 3);
  elevationsM.forEach((elevationM, pixelIndex) => {
    const value = elevationM + 32_768;
    data[pixelIndex * 3] = value >> 8;
    data[pixelIndex * 3 + 1] = value & 0xff;
  });
  return encode({ width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3, data });
}
