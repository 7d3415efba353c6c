import pLimit, { type LimitFunction } from 'p-limit';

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

// Decoding is one library call of up to 100 ms. Tiles that arrive together would otherwise be
// decoded in one turn of the event loop, and block touches for the sum of those calls.
const queuesByDatabase = new WeakMap<AppDatabase, LimitFunction>();

async function decodeElevations({ tile, pngBytes }: DownloadedTile): Promise<Int16Array> {
  await yieldToEventLoop();
  const decodedElevationsM = decodeTerrariumPng(pngBytes);
  await yieldToEventLoop();
  return cleanElevations(tile, decodedElevationsM);
}

/** Decodes, cleans and stores a tile. Rejects with InvalidTileError when `pngBytes` is corrupt. */
export async function storeTerrainTile(
  database: AppDatabase,
  download: DownloadedTile,
): Promise<void> {
  const enqueueTask = queuesByDatabase.get(database) ?? pLimit(1);
  queuesByDatabase.set(database, enqueueTask);
  const elevationsM = await enqueueTask(decodeElevations, download);
  await writeTerrainTile(database, { ...download, elevationsM });
}
