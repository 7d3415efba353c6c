import { and, eq } from 'drizzle-orm';

import {
  STORED_TILE_SIZE_BYTES,
  TERRAIN_ZOOM,
  type TileCoordinates,
} from '@/domain/terrain/tile-coordinates';

import type { AppDatabase } from './app-database';
import { terrainTiles } from './schema/terrain-tiles';

interface TerrainTileRecord {
  tile: TileCoordinates;
  elevationsM: Int16Array;
  fetchedAtMs: number;
}

function createTileCondition({ x, y }: TileCoordinates) {
  return and(eq(terrainTiles.z, TERRAIN_ZOOM), eq(terrainTiles.x, x), eq(terrainTiles.y, y));
}

export async function writeTerrainTile(
  database: AppDatabase,
  { tile, elevationsM, fetchedAtMs }: TerrainTileRecord,
): Promise<void> {
  const bytes = new Uint8Array(elevationsM.buffer, elevationsM.byteOffset, elevationsM.byteLength);
  await database
    .insert(terrainTiles)
    .values({ z: TERRAIN_ZOOM, x: tile.x, y: tile.y, fetchedAtMs, bytes })
    .onConflictDoUpdate({
      target: [terrainTiles.z, terrainTiles.x, terrainTiles.y],
      set: { fetchedAtMs, bytes },
    });
}

/** Returns the elevations of `tile`, or null when it is not stored. */
export async function readTerrainTile(
  database: AppDatabase,
  tile: TileCoordinates,
): Promise<Int16Array | null> {
  const [row] = await database
    .select({ bytes: terrainTiles.bytes })
    .from(terrainTiles)
    .where(createTileCondition(tile));
  if (!row) {
    return null;
  }
  if (row.bytes.byteLength !== STORED_TILE_SIZE_BYTES) {
    throw new Error(
      `Invalid byteLength of stored tile ${tile.x}/${tile.y}: ` +
        `expected ${STORED_TILE_SIZE_BYTES}, received ${row.bytes.byteLength}`,
    );
  }
  // The copy aligns the data: a driver may return a view with an odd byteOffset.
  return new Int16Array(new Uint8Array(row.bytes).buffer);
}

export function listStoredTiles(database: AppDatabase): Promise<TileCoordinates[]> {
  return database
    .select({ x: terrainTiles.x, y: terrainTiles.y })
    .from(terrainTiles)
    .where(eq(terrainTiles.z, TERRAIN_ZOOM));
}

export async function deleteTerrainTile(
  database: AppDatabase,
  tile: TileCoordinates,
): Promise<void> {
  await database.delete(terrainTiles).where(createTileCondition(tile));
}
