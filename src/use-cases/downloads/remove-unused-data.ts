import { truncateWriteAheadLog } from '@/database/app-database';
import { listInstalledPacks } from '@/database/regions';
import { deleteTerrainTile } from '@/database/terrain-tiles';
import { getTileFromKey } from '@/domain/terrain/tile-coordinates';

import type { DownloadContext } from './download-context';
import { getPartialFileName } from './download-pack';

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

async function removeUnusedTiles(context: DownloadContext): Promise<void> {
  const { database } = context;
  const { regions, storedTileKeys } = context.getState();
  const neededTileKeys = new Set(regions.flatMap((region) => region.tileKeys));
  const unusedTileKeys = [...storedTileKeys].filter((tileKey) => !neededTileKeys.has(tileKey));
  if (unusedTileKeys.length === 0) {
    return;
  }

  // The state changes first, so a region that is requested meanwhile fetches these tiles again.
  const keptTileKeys = [...storedTileKeys].filter((tileKey) => neededTileKeys.has(tileKey));
  context.updateState({ storedTileKeys: new Set(keptTileKeys) });
  // One transaction for each tile keeps the write-ahead log small on a nearly full disk.
  await Promise.all(unusedTileKeys.map((key) => deleteTerrainTile(database, getTileFromKey(key))));
  context.reportDataChange();
  await truncateWriteAheadLog(database);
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
