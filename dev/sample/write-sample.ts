import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { encode as encodePng } from 'fast-png';

import {
  listTilesInBox,
  TERRAIN_ZOOM,
  TILE_SIZE_PX,
  type TileCoordinates,
  unprojectWorldPixel,
} from '@/domain/terrain/tile-coordinates';
import type { Coordinates } from '@/domain/geometry/coordinates';

import { formatAlternateNames, formatCountryDump } from './geonames-files';
import { readSamplePlaces } from './sample-places';
import { createSyntheticTerrain } from './synthetic-terrain';

const REGION_ID = 'IL';
const TERRAIN_BOX = { west: 34.85, south: 32.22, east: 35.95, north: 33.3 };

function encodeTile(tile: TileCoordinates, computeElevationM: (point: Coordinates) => number) {
  const data = new Uint8Array(TILE_SIZE_PX * TILE_SIZE_PX * 3);
  for (let index = 0; index < TILE_SIZE_PX * TILE_SIZE_PX; index++) {
    const point = unprojectWorldPixel({
      pixelX: tile.x * TILE_SIZE_PX + (index % TILE_SIZE_PX) + 0.5,
      pixelY: tile.y * TILE_SIZE_PX + Math.floor(index / TILE_SIZE_PX) + 0.5,
    });
    const value = Math.round(computeElevationM(point)) + 32_768;
    data[index * 3] = value >> 8;
    data[index * 3 + 1] = value & 0xff;
  }
  return encodePng({ width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3, data });
}

/** Writes the Galilee sample as source files, in the layout that --data-directory takes. */
export async function writeSampleSources(dataDirectory: string): Promise<void> {
  async function writeSourceFile(relativePath: string, content: string | Uint8Array) {
    const filePath = path.join(dataDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }

  const places = readSamplePlaces();
  await writeSourceFile(`geonames/${REGION_ID}.txt`, formatCountryDump(places, REGION_ID));
  await writeSourceFile(`geonames/alternatenames/${REGION_ID}.txt`, formatAlternateNames(places));

  const computeElevationM = createSyntheticTerrain(places);
  for (const tile of listTilesInBox(TERRAIN_BOX)) {
    const tilePath = `terrarium/${TERRAIN_ZOOM}/${tile.x}/${tile.y}.png`;
    await writeSourceFile(tilePath, encodeTile(tile, computeElevationM));
  }
}
