import { listTilesInBox } from '@/domain/terrain/tile-coordinates';

import { readSamplePlaces } from './sample-places';
import { createSyntheticTerrain } from './synthetic-terrain';
import { writeCountryFiles, writeTileFiles } from '../source-files/write-source-files';

const TERRAIN_BOX = { west: 34.85, south: 32.22, east: 35.95, north: 33.3 };

/** Writes the Galilee sample as source files, in the layout that --data-directory takes. */
export async function writeSampleSources(dataDirectory: string): Promise<void> {
  const places = readSamplePlaces();
  await writeCountryFiles(dataDirectory, { regionId: 'IL', places });
  await writeTileFiles(dataDirectory, {
    tiles: listTilesInBox(TERRAIN_BOX),
    computeElevationM: createSyntheticTerrain(places),
  });
}
