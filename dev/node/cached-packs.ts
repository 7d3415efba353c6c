import { createHash } from 'node:crypto';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { buildPacks } from '@camera-place-labeler/pack-builder/build-packs';
import {
  readCatalog,
  writeCatalog,
} from '@camera-place-labeler/pack-builder/output/output-directory';
import {
  GEONAMES_DIRECTORY,
  listAvailableRegionIds,
  NATURAL_EARTH_DIRECTORY,
} from '@camera-place-labeler/pack-builder/sources/data-directory';

import type { HostedData } from '../data-host/data-host';

// Relative to the repository root, which is the working directory of every npm script.
const CACHE_DIRECTORY = '.cache/local-packs';
const BUILDER_DIRECTORIES = ['pack-builder', 'contracts'];

/** Returns a digest that changes with the source files and with the pack builder's code. */
function computeCacheKey(dataDirectory: string): string {
  const sourceDirectories = [GEONAMES_DIRECTORY, NATURAL_EARTH_DIRECTORY].map((name) =>
    path.resolve(dataDirectory, name),
  );
  const hash = createHash('md5');
  for (const directory of [...sourceDirectories, ...BUILDER_DIRECTORIES].filter(existsSync)) {
    for (const fileName of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort()) {
      const filePath = path.join(directory, fileName);
      const { size, mtimeMs } = statSync(filePath);
      hash.update(`${filePath} ${size} ${mtimeMs}\n`);
    }
  }
  return hash.digest('hex');
}

/** Fills `packDirectory` with a catalog and the packs of those `regionIds` that have a dump. */
export async function publishCachedPacks(
  { dataDirectory, packDirectory }: HostedData,
  regionIds: string[],
): Promise<void> {
  const availableRegionIds = listAvailableRegionIds(dataDirectory);
  const cacheKey = computeCacheKey(dataDirectory);
  await mkdir(packDirectory, { recursive: true });

  const entries = [];
  for (const regionId of regionIds.filter((id) => availableRegionIds.includes(id))) {
    // With one directory for each region, parallel processes never write different catalogs.
    const outputDirectory = path.join(CACHE_DIRECTORY, cacheKey, regionId);
    let catalog = await readCatalog(outputDirectory);
    if (catalog.packs.length === 0) {
      catalog = await buildPacks({ dataDirectory, outputDirectory, regionIds: [regionId] });
    }
    for (const entry of catalog.packs) {
      const { fileName } = entry;
      await copyFile(path.join(outputDirectory, fileName), path.join(packDirectory, fileName));
      entries.push(entry);
    }
  }
  await writeCatalog(packDirectory, entries);
}
