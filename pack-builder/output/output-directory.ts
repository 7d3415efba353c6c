import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  type Catalog,
  CATALOG_FILE_NAME,
  type CatalogEntry,
  catalogSchema,
} from '@camera-place-labeler/contracts/catalog';
import { PACK_FORMAT_VERSION } from '@camera-place-labeler/contracts/pack-format';

import { writeFileAtomically } from '../atomic-file';
import { readJsonFile } from '../json';

export interface BuiltPack {
  regionId: string;
  placeCount: number;
  bytes: Buffer;
}

const FILE_NAME_HASH_LENGTH = 12;

/** Names the file by its content, so that it never replaces one that a phone is downloading. */
export async function writePackFile(
  outputDirectory: string,
  { regionId, placeCount, bytes }: BuiltPack,
): Promise<CatalogEntry> {
  const md5 = createHash('md5').update(bytes).digest('hex');
  const fileName = `${regionId}-${md5.slice(0, FILE_NAME_HASH_LENGTH)}.sqlite`;
  await writeFileAtomically(path.join(outputDirectory, fileName), bytes);
  return {
    regionId,
    fileName,
    formatVersion: PACK_FORMAT_VERSION,
    sizeBytes: bytes.length,
    md5,
    placeCount,
  };
}

export async function readCatalog(outputDirectory: string): Promise<Catalog> {
  const catalogPath = path.join(outputDirectory, CATALOG_FILE_NAME);
  return existsSync(catalogPath) ? readJsonFile(catalogPath, catalogSchema) : { packs: [] };
}

/** Replaces the catalog. Of several entries for one region, the last counts. */
export async function writeCatalog(
  outputDirectory: string,
  entries: CatalogEntry[],
): Promise<Catalog> {
  const entriesByRegionId = new Map(entries.map((entry) => [entry.regionId, entry]));
  const packs = [...entriesByRegionId.values()].sort((first, second) =>
    first.regionId.localeCompare(second.regionId, 'en'),
  );
  const catalogPath = path.join(outputDirectory, CATALOG_FILE_NAME);
  await writeFileAtomically(catalogPath, `${JSON.stringify({ packs }, null, 2)}\n`);
  return { packs };
}
