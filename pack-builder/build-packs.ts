import path from 'node:path';

import type { Catalog } from '@camera-place-labeler/contracts/catalog';

import { buildPack } from './build-pack';
import type { Enricher } from './enrichment/enricher';
import { readCatalog, writeCatalog, writePackFile } from './output/output-directory';
import { readCountries } from './sources/country-info';
import {
  findAlternateNamesFile,
  GEONAMES_DIRECTORY,
  listAvailableRegionIds,
} from './sources/data-directory';
import { readWaterOutlines } from './sources/water-outlines';
import { createSeaReader } from './water/sea-reader';
import { createWaterIndex } from './water/water-index';

export interface BuildOptions {
  dataDirectory: string;
  outputDirectory: string;
  /** Defaults to every country that has a dump in `dataDirectory`. */
  regionIds?: string[];
  /** Applied in order. Without any, the build makes no network request. */
  enrichers?: Enricher[];
  reportProgress?: (message: string) => void;
}

function resolveRegionIds({ dataDirectory, regionIds }: BuildOptions): string[] {
  const availableIds = listAvailableRegionIds(dataDirectory);
  const geonamesDirectory = path.join(dataDirectory, GEONAMES_DIRECTORY);
  const missingId = regionIds?.find((regionId) => !availableIds.includes(regionId));
  if (missingId !== undefined) {
    throw new Error(
      `Missing dump for country "${missingId}": ` +
        `expected ${missingId}.zip or ${missingId}.txt in "${geonamesDirectory}"`,
    );
  }
  if (availableIds.length === 0) {
    throw new Error(`Missing dumps: expected a file such as CH.zip in "${geonamesDirectory}"`);
  }
  return [...new Set(regionIds ?? availableIds)];
}

/**
 * Builds one pack for each region, and returns the catalog, which keeps the entries of regions that
 * were not rebuilt. It is replaced last, so a failed build leaves the published packs as they were.
 */
export async function buildPacks(options: BuildOptions): Promise<Catalog> {
  const { dataDirectory, outputDirectory, enrichers = [] } = options;
  const reportProgress = options.reportProgress ?? (() => undefined);
  const regionIds = resolveRegionIds(options);
  const { packs: entries } = await readCatalog(outputDirectory);
  const countries = await readCountries(dataDirectory);
  const waterOutlines = await readWaterOutlines(dataDirectory);
  if (waterOutlines.length === 0) {
    reportProgress('No Natural Earth outlines: seas and lakes are stored as points');
  }
  const waterIndex = createWaterIndex(waterOutlines);
  const readOtherSeas = createSeaReader(dataDirectory, waterIndex);
  const context = {
    dataDirectory,
    countries,
    waterIndex,
    readOtherSeas,
    enrichers,
    reportProgress,
  };

  for (const [regionIndex, regionId] of regionIds.entries()) {
    reportProgress(`[${regionIndex + 1}/${regionIds.length}] Building ${regionId}`);
    if (!findAlternateNamesFile(dataDirectory, regionId)) {
      reportProgress('  No alternate names file: preferred names and Wikipedia links are missing');
    }
    const entry = await writePackFile(outputDirectory, await buildPack(regionId, context));
    reportProgress(`  ${entry.fileName}: ${entry.placeCount} places, ${entry.sizeBytes} bytes`);
    entries.push(entry);
  }
  return writeCatalog(outputDirectory, entries);
}
