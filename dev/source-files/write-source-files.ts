import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type Language, LANGUAGES } from '@camera-place-labeler/contracts/language';

import type { Coordinates } from '@/domain/geometry/coordinates';
import { TERRAIN_ZOOM, type TileCoordinates } from '@/domain/terrain/tile-coordinates';

import { type AlternateNameRow, formatAlternateNames, formatDump } from './geonames-tables';
import { encodeTerrariumPng, renderTile } from '../terrain/render-tile';

/** A place with its name under each language code. An empty name or `wikiTitle` means none. */
export interface SourcePlace extends Coordinates, Record<Language, string> {
  id: number;
  featureClass: string;
  featureCode: string;
  elevationM: number;
  population: number;
  wikiTitle: string;
}

interface TerrainSource {
  tiles: TileCoordinates[];
  computeElevationM: (coordinates: Coordinates) => number;
}

async function writeSourceFile(filePath: string, content: string | Uint8Array): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

function listAlternateNames(place: SourcePlace): AlternateNameRow[] {
  const articlePath = encodeURIComponent(place.wikiTitle.replaceAll(' ', '_'));
  return [
    ...LANGUAGES.map((language) => ({ tag: language, name: place[language] })),
    { tag: 'link', name: articlePath && `https://en.wikipedia.org/wiki/${articlePath}` },
  ]
    .filter(({ name }) => name !== '')
    .map((row) => ({ ...row, id: place.id, flags: ['preferred'] }));
}

/** Writes the dump and the alternate names of one country. */
export async function writeCountryFiles(
  dataDirectory: string,
  { regionId, places }: { regionId: string; places: SourcePlace[] },
): Promise<void> {
  const dump = formatDump(
    places.map((place) => ({
      id: place.id,
      name: place.en,
      asciiName: place.en,
      latitude: place.latitude,
      longitude: place.longitude,
      feature: `${place.featureClass}.${place.featureCode}`,
      countryCode: regionId,
      population: place.population,
      elevation: place.elevationM,
      dem: place.elevationM,
    })),
  );
  const names = formatAlternateNames(places.flatMap(listAlternateNames));
  await writeSourceFile(path.join(dataDirectory, `geonames/${regionId}.txt`), dump);
  await writeSourceFile(path.join(dataDirectory, `geonames/alternatenames/${regionId}.txt`), names);
}

export async function writeTileFiles(
  dataDirectory: string,
  { tiles, computeElevationM }: TerrainSource,
): Promise<void> {
  for (const tile of tiles) {
    await writeSourceFile(
      path.join(dataDirectory, `terrarium/${TERRAIN_ZOOM}/${tile.x}/${tile.y}.png`),
      encodeTerrariumPng(renderTile(tile, computeElevationM)),
    );
  }
}
