import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { collectRegionPolygons } from '../region-table/collect-region-polygons';
import { createRegionRecord } from '../region-table/create-region-record';
import { areRegionsNeighbors, createRegionTileFinder } from '../region-table/region-tiles';

const OUTPUT_PATH = path.join(__dirname, '../../src/domain/regions/region-table.generated.json');

async function generateRegionTable(): Promise<void> {
  // The package is an ES module, and this script runs as CommonJS.
  const { borders } = await import('@rapideditor/country-coder');
  const findRegionTiles = createRegionTileFinder();
  const regions = [...collectRegionPolygons(borders.features)].map(([regionId, polygons]) => ({
    regionId,
    polygons,
    tiles: findRegionTiles(polygons),
  }));
  const lines = regions
    .map((region) => {
      const neighborIds = regions
        .filter((other) => other !== region && areRegionsNeighbors(region.tiles, other.tiles))
        .map(({ regionId }) => regionId);
      return JSON.stringify(createRegionRecord(region, neighborIds.sort()));
    })
    .sort();
  await writeFile(OUTPUT_PATH, `[\n${lines.join(',\n')}\n]\n`);
  console.log(`Wrote ${lines.length} regions to ${OUTPUT_PATH}`);
}

void generateRegionTable();
