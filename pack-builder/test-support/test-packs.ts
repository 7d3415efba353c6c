import path from 'node:path';

import type { Pack } from '@/database/pack/pack';
import { queryPlaceDetails, queryPlacePoints } from '@/database/pack/place-queries';

import { openNodeSqliteConnection } from '../../dev/node/node-sqlite-connection';
import {
  type AlternateNameRow,
  type DumpRow,
  formatAlternateNames,
  formatDump,
} from '../../dev/source-files/geonames-tables';
import {
  createTemporaryDirectory,
  type FileContents,
} from '../../test/support/temporary-directory';
import { type BuildOptions, buildPacks } from '../build-packs';

export const WORLD_BOX = { west: -180, south: -90, east: 180, north: 90 };

const openPacks: Pack[] = [];

afterAll(() => Promise.all(openPacks.map((pack) => pack.connection.closeConnection())));

/** The pack is closed after the test file. */
export function openTestPack(regionId: string, filePath: string): Pack {
  const pack = { regionId, connection: openNodeSqliteConnection(filePath, { readonly: true }) };
  openPacks.push(pack);
  return pack;
}

/** Returns the source files of a country with the code CH. */
export function createCountryFiles(rows: DumpRow[], names: AlternateNameRow[] = []): FileContents {
  return {
    'geonames/CH.txt': formatDump(rows),
    'geonames/alternatenames/CH.txt': formatAlternateNames(names),
  };
}

export function buildCatalog(files: FileContents, options: Partial<BuildOptions> = {}) {
  return buildPacks({
    dataDirectory: createTemporaryDirectory(files),
    outputDirectory: createTemporaryDirectory(),
    ...options,
  });
}

export async function buildTestPack(
  files: FileContents,
  { regionId = 'CH', enrichers }: Pick<BuildOptions, 'enrichers'> & { regionId?: string } = {},
): Promise<Pack> {
  const outputDirectory = createTemporaryDirectory();
  const catalog = await buildCatalog(files, { outputDirectory, regionIds: [regionId], enrichers });
  return openTestPack(regionId, path.join(outputDirectory, catalog.packs[0].fileName));
}

/** Builds a pack, and returns its place with id 1. */
export async function buildTestPlace(
  files: FileContents,
  options?: Pick<BuildOptions, 'enrichers'>,
) {
  return queryPlaceDetails(await buildTestPack(files, options), 1);
}

export async function listPointIds(pack: Pack, box = WORLD_BOX): Promise<number[]> {
  const points = await queryPlacePoints(pack, box);
  return points.map((point) => point.id).sort((first, second) => first - second);
}
