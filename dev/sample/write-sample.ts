import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { listTilesInBox, TERRAIN_ZOOM } from '@/domain/terrain/tile-coordinates';

import { formatAlternateNames, formatCountryDump } from './geonames-files';
import { readSamplePlaces } from './sample-places';
import { createSyntheticTerrain } from './synthetic-terrain';
import { encodeTerrariumPng, renderTile } from '../terrain/render-tile';

const REGION_ID = 'IL';
const TERRAIN_BOX = { west: 34.85, south: 32.22, east: 35.95, north: 33.3 };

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
    await writeSourceFile(tilePath, encodeTerrariumPng(renderTile(tile, computeElevationM)));
  }
}
