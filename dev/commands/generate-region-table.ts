import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { collectRegionPolygons } from '../region-table/collect-region-polygons';
import { createRegionRecord } from '../region-table/create-region-record';
import { createNeighborLookup } from '../region-table/neighbor-lookup';

const OUTPUT_PATH = path.join(__dirname, '../../src/domain/regions/region-table.generated.json');

async function generateRegionTable(): Promise<void> {
  // The package is an ES module, and this script runs as CommonJS.
  const { borders } = await import('@rapideditor/country-coder');
  const polygonsByRegionId = collectRegionPolygons(borders.features);
  const listNeighborIds = createNeighborLookup(polygonsByRegionId);
  const lines = [...polygonsByRegionId]
    .map(([id, polygons]) => createRegionRecord(id, { polygons, neighborIds: listNeighborIds(id) }))
    .map((record) => JSON.stringify(record))
    .sort();
  await writeFile(OUTPUT_PATH, `[\n${lines.join(',\n')}\n]\n`);
  console.log(`Wrote ${lines.length} regions to ${OUTPUT_PATH}`);
}

void generateRegionTable();
