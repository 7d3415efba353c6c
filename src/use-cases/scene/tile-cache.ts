import { LRU } from 'tiny-lru';

import type { AppDatabase } from '@/database/app-database';
import { listStoredTiles, readTerrainTile } from '@/database/terrain-tiles';
import {
  getTileFromKey,
  getTileKey,
  STORED_TILE_SIZE_BYTES,
} from '@/domain/terrain/tile-coordinates';

// A line of sight needs all of its tiles at once: up to 130, or 17 MB, for 300 km at 85° N.
const TILE_CACHE_LIMIT_BYTES = 48 * 2 ** 20;

/** The stored tiles, of which the recently used ones are in memory. */
export interface TileCache {
  listStoredTileKeys: () => Promise<Set<number>>;
  getLoadedTile: (tileKey: number) => Int16Array | undefined;
  /** Resolves to false when the tile is not stored. */
  loadTile: (tileKey: number) => Promise<boolean>;
}

export function createTileCache(database: AppDatabase): TileCache {
  const loadedTiles = new LRU<Int16Array>(TILE_CACHE_LIMIT_BYTES / STORED_TILE_SIZE_BYTES);

  return {
    listStoredTileKeys: async () => new Set((await listStoredTiles(database)).map(getTileKey)),
    getLoadedTile: (tileKey) => loadedTiles.get(tileKey),
    async loadTile(tileKey) {
      const elevationsM = await readTerrainTile(database, getTileFromKey(tileKey));
      if (elevationsM) {
        loadedTiles.set(tileKey, elevationsM);
      }
      return elevationsM !== null;
    },
  };
}
