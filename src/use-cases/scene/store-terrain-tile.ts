import type { AppDatabase } from '@/database/app-database';
import { writeTerrainTile } from '@/database/terrain-tiles';
import { cleanElevations } from '@/domain/terrain/clean-elevations';
import { decodeTerrariumPng } from '@/domain/terrain/terrarium-png';
import type { TileCoordinates } from '@/domain/terrain/tile-coordinates';

import { yieldToEventLoop } from './yield-to-event-loop';

interface DownloadedTile {
  tile: TileCoordinates;
  pngBytes: Uint8Array;
  fetchedAtMs: number;
}

/** Decodes, cleans and stores a tile. Rejects with InvalidTileError when `pngBytes` is corrupt. */
export async function storeTerrainTile(
  database: AppDatabase,
  { tile, pngBytes, fetchedAtMs }: DownloadedTile,
): Promise<void> {
  const decodedElevationsM = decodeTerrariumPng(pngBytes);
  // Decoding is one long library call, so the rest goes in another task.
  await yieldToEventLoop();
  const elevationsM = cleanElevations(tile, decodedElevationsM);
  await writeTerrainTile(database, { tile, elevationsM, fetchedAtMs });
}
