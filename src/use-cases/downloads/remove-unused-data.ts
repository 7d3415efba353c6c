import { truncateWriteAheadLog } from '@/database/app-database';
import { listInstalledPacks } from '@/database/regions';
import { deleteTerrainTile } from '@/database/terrain-tiles';
import type { DownloadState } from '@/domain/downloads/download-state';
import { collectTileKeys } from '@/domain/downloads/transfer-batches';
import { getTileFromKey } from '@/domain/terrain/tile-coordinates';

import type { DownloadContext } from './download-context';
import { getPartialFileName } from './download-pack';

// Drizzle builds the statements of a chunk in one JS task.
const DELETION_CHUNK_TILE_COUNT = 50;

export async function deletePackFile(context: DownloadContext, fileName: string): Promise<void> {
  await context.packRegistry.closePack(fileName);
  await context.packStorage.deleteFile(fileName);
}

async function removeUnusedFiles(context: DownloadContext): Promise<void> {
  const { database, packStorage } = context;
  // In this order, a transfer that finishes meanwhile is seen either as running or as installed.
  const fileNames = await packStorage.listFileNames();
  const runningFileNames = [...context.getState().receivedPackBytes.keys()];
  const installedPacks = await listInstalledPacks(database);

  const usedFileNames = new Set([
    ...runningFileNames,
    ...runningFileNames.map(getPartialFileName),
    ...installedPacks.map((pack) => pack.fileName),
  ]);
  for (const fileName of fileNames.filter((name) => !usedFileNames.has(name))) {
    await deletePackFile(context, fileName);
  }
}

function listUnusedTileKeys({ regions, storedTileKeys }: DownloadState): number[] {
  const neededTileKeys = collectTileKeys(regions);
  return [...storedTileKeys].filter((tileKey) => !neededTileKeys.has(tileKey));
}

async function deleteTiles(context: DownloadContext, tileKeys: number[]): Promise<void> {
  // The state changes first, so a region that is requested meanwhile fetches these tiles again.
  const storedTileKeys = new Set(context.getState().storedTileKeys);
  tileKeys.forEach((tileKey) => storedTileKeys.delete(tileKey));
  context.updateState({ storedTileKeys });
  // One transaction for each tile keeps the write-ahead log small on a nearly full disk.
  await Promise.all(
    tileKeys.map((key) => deleteTerrainTile(context.database, getTileFromKey(key))),
  );
}

async function removeUnusedTiles(context: DownloadContext): Promise<void> {
  let unusedTileKeys = listUnusedTileKeys(context.getState());
  if (unusedTileKeys.length === 0) {
    return;
  }
  while (unusedTileKeys.length > 0) {
    await deleteTiles(context, unusedTileKeys.slice(0, DELETION_CHUNK_TILE_COUNT));
    unusedTileKeys = listUnusedTileKeys(context.getState());
  }
  context.reportDataChange();
  await truncateWriteAheadLog(context.database);
}

/** Deletes every file and tile that no region needs, and returns the space to the file system. */
export async function removeUnusedData(context: DownloadContext): Promise<void> {
  await removeUnusedFiles(context);
  await removeUnusedTiles(context);
}

/** For cleanup that the user did not ask for: a failure only leaves work for the next cleanup. */
export async function tryRemoveUnusedData(context: DownloadContext): Promise<void> {
  await removeUnusedData(context).catch(() => undefined);
}
