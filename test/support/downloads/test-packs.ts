import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { CatalogEntry } from '@camera-place-labeler/contracts/catalog';
import { buildPacks } from '@camera-place-labeler/pack-builder/build-packs';

import { queryPlaces } from '@/database/pack/place-queries';
import type { PackRegistry } from '@/use-cases/packs/pack-registry';

import { writeCountryFiles } from '../../../dev/source-files/write-source-files';

export interface TestPack {
  entry: CatalogEntry;
  bytes: Uint8Array;
}

const PLACE_ID = 1;
const packsByName = new Map<string, Promise<TestPack>>();

async function buildTestPack(regionId: string, placeName: string): Promise<TestPack> {
  const directory = await mkdtemp(path.join(tmpdir(), 'test-pack-'));
  const place = {
    ...{ id: PLACE_ID, featureClass: 'T', featureCode: 'MT', latitude: 46.85, longitude: -121.76 },
    ...{ elevationM: 4392, population: 0, en: placeName, he: '', ar: '', wikiTitle: '' },
  };
  await writeCountryFiles(directory, { regionId, places: [place] });

  const [entry] = (await buildPacks({ dataDirectory: directory, outputDirectory: directory }))
    .packs;
  const bytes = await readFile(path.join(directory, entry.fileName));
  await rm(directory, { recursive: true });
  return { entry, bytes };
}

/** Returns a pack from the real builder, whose one place is named "Edition {edition}". */
export function getTestPack(regionId: string, edition = 1): Promise<TestPack> {
  const packName = `${regionId} ${edition}`;
  const pack = packsByName.get(packName) ?? buildTestPack(regionId, `Edition ${edition}`);
  packsByName.set(packName, pack);
  return pack;
}

/** Returns the edition of each pack that a scene could read, by region id. */
export async function readPackEditions(
  packRegistry: PackRegistry,
): Promise<Record<string, number>> {
  const editions: Record<string, number> = {};
  for (const pack of await packRegistry.getAllPacks()) {
    const [place] = await queryPlaces(pack, [PLACE_ID]);
    editions[pack.regionId] = Number(place.names.en.replace('Edition ', ''));
  }
  return editions;
}
