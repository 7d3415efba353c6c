import type { Category } from '@camera-place-labeler/contracts/category';
import {
  encodeDegrees,
  getCellIndex,
  WATER_GRID_STEP_DEG,
} from '@camera-place-labeler/contracts/pack-format';
import { createPackWriter } from '@camera-place-labeler/pack-builder/output/pack-writer';
import type { PackPlace } from '@camera-place-labeler/pack-builder/places/pack-place';

import { type AppDatabase, openAppDatabase } from '@/database/app-database';
import type { Pack } from '@/database/pack/pack';
import { writeTerrainTile } from '@/database/terrain-tiles';
import type { Coordinates } from '@/domain/geometry/coordinates';
import type { Scene } from '@/domain/scene/scene';
import { listTilesInRange } from '@/domain/terrain/tile-coordinates';
import { createTileCache } from '@/use-cases/scene/tile-cache';

import { type Landscape, ORIGIN, renderLandscapeTile } from './landscape';
import { openNodeSqliteConnection } from '../../../dev/node/node-sqlite-connection';

const EMPTY_TEXT = { wikiTitle: null, shortDescription: null, isMachineTranslated: false };
const TERRAIN_RADIUS_M = 20_000;

export interface FixturePlace extends Coordinates {
  id: number;
  name: string;
  category?: Category;
  elevationM?: number;
  /** Makes the place a water area that fills this rectangle. */
  water?: { southWest: Coordinates; northEast: Coordinates };
}

function createWaterSpans({ southWest, northEast }: NonNullable<FixturePlace['water']>) {
  const firstRow = Math.ceil(southWest.latitude / WATER_GRID_STEP_DEG);
  const lastRow = Math.floor(northEast.latitude / WATER_GRID_STEP_DEG);
  return Array.from({ length: lastRow - firstRow + 1 }, (_, rowOffset) => ({
    rowIndex: firstRow + rowOffset,
    firstColumn: Math.ceil(southWest.longitude / WATER_GRID_STEP_DEG),
    lastColumn: Math.floor(northEast.longitude / WATER_GRID_STEP_DEG),
  }));
}

function createPackPlace(place: FixturePlace): PackPlace {
  return {
    id: place.id,
    wikidataId: null,
    category: place.category ?? (place.water ? 'water' : 'city'),
    latitudeE5: encodeDegrees(place.latitude),
    longitudeE5: encodeDegrees(place.longitude),
    elevationM: place.elevationM ?? null,
    population: null,
    sitelinkCount: 0,
    names: { en: place.name, he: null, ar: null },
    searchNames: [],
    variantSpellings: [],
    texts: { en: EMPTY_TEXT, he: EMPTY_TEXT, ar: EMPTY_TEXT },
    waterSpans: place.water ? createWaterSpans(place.water) : null,
  };
}

function serializeFixturePack(regionId: string, places: FixturePlace[]): Buffer {
  const writer = createPackWriter(regionId);
  places
    .map(createPackPlace)
    .sort(
      (first, second) =>
        Number(first.waterSpans !== null) - Number(second.waterSpans !== null) ||
        getCellIndex(first.latitudeE5) - getCellIndex(second.latitudeE5) ||
        getCellIndex(first.longitudeE5) - getCellIndex(second.longitudeE5),
    )
    .forEach(writer.insertPlace);
  const packBytes = writer.serializePack();
  writer.closeDatabase();
  return packBytes;
}

export function createFixturePack(regionId: string, places: FixturePlace[]): Pack {
  return { regionId, connection: openNodeSqliteConnection(serializeFixturePack(regionId, places)) };
}

/** Stores the tile of ORIGIN and its four neighbors. */
export async function storeLandscape(database: AppDatabase, landscape: Landscape): Promise<void> {
  for (const tile of listTilesInRange(ORIGIN, TERRAIN_RADIUS_M)) {
    const elevationsM = renderLandscapeTile(tile, landscape);
    await writeTerrainTile(database, { tile, elevationsM, fetchedAtMs: 0 });
  }
}

/** Returns scene sources on in-memory SQLite. A test may add to `packs`. */
export async function createSceneFixture(content: {
  places: FixturePlace[];
  landscape?: Landscape;
}) {
  const database = await openAppDatabase(openNodeSqliteConnection(':memory:'));
  if (content.landscape) {
    await storeLandscape(database, content.landscape);
  }
  const packs = [createFixturePack('IL', content.places)];
  const packRegistry = { getPacksInRange: jest.fn(() => Promise.resolve([...packs])) };
  return { database, packs, packRegistry, tileCache: createTileCache(database) };
}

export function listPlaceNames(scene: Scene | null): string[] {
  return scene?.places.map(({ place }) => place.names.en) ?? [];
}
