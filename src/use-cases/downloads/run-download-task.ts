import type { CatalogEntry } from '@camera-place-labeler/contracts/catalog';

import { deleteTileRequests, readRegions, writeRegionRequests } from '@/database/regions';
import { listAutomaticRequests, listStaleRequests } from '@/domain/downloads/automatic-requests';
import type { DownloadTask } from '@/domain/downloads/download-plan';
import type { TransferKey } from '@/domain/downloads/download-state';
import { ESTIMATED_TILE_BYTES } from '@/domain/downloads/transfer-batches';
import { STORED_TILE_SIZE_BYTES } from '@/domain/terrain/tile-coordinates';

import { downloadCatalog } from './download-catalog';
import type { DownloadContext } from './download-context';
import { downloadPack } from './download-pack';
import { downloadTile } from './download-tile';
import { assertFreeSpace } from './free-space';
import { loadDownloadState } from './load-download-state';

/** Returns the function that counts the bytes of a transfer against the metered quota. */
function createUsageRecorder(context: DownloadContext, transferKey: TransferKey) {
  const { connection, approvedTransferKeys } = context.getState();
  const isCounted = connection === 'metered' && !approvedTransferKeys.has(transferKey);
  return (sizeBytes: number) => {
    if (isCounted) {
      const unapprovedMeteredBytes = context.getState().unapprovedMeteredBytes + sizeBytes;
      context.updateState({ unapprovedMeteredBytes });
    }
  };
}

async function runPackTransfer(
  context: DownloadContext,
  entry: CatalogEntry,
  signal: AbortSignal,
): Promise<void> {
  await assertFreeSpace(context.packStorage, entry.sizeBytes);
  const recordUsage = createUsageRecorder(context, entry.fileName);

  function recordProgress(receivedBytes: number): void {
    const receivedPackBytes = new Map(context.getState().receivedPackBytes);
    context.updateState({
      receivedPackBytes: receivedPackBytes.set(entry.fileName, receivedBytes),
    });
  }

  recordProgress(0);
  try {
    await downloadPack(context, entry, { signal, onProgress: recordProgress });
  } catch (error) {
    if (!signal.aborted) {
      // The host may have replaced the pack since the catalog was fetched.
      context.updateState({ isCatalogCurrent: false });
    }
    throw error;
  } finally {
    const receivedPackBytes = new Map(context.getState().receivedPackBytes);
    // A failed attempt counts too: its bytes are billed as well.
    recordUsage(receivedPackBytes.get(entry.fileName) ?? 0);
    receivedPackBytes.delete(entry.fileName);
    context.updateState({ receivedPackBytes });
  }
}

async function runTileTransfer(
  context: DownloadContext,
  tileKey: number,
  signal: AbortSignal,
): Promise<void> {
  await assertFreeSpace(context.packStorage, STORED_TILE_SIZE_BYTES);
  const recordUsage = createUsageRecorder(context, tileKey);
  await downloadTile(context, tileKey, signal);
  if (context.getState().storedTileKeys.has(tileKey)) {
    recordUsage(ESTIMATED_TILE_BYTES);
  }
}

/** Makes the stored requests follow the view. Stale ones are judged after the new ones are in. */
async function updateAutomaticRequests(context: DownloadContext): Promise<void> {
  const { database, clock, getState } = context;
  const newRequests = listAutomaticRequests(getState(), clock.getTimeMs());
  if (newRequests.length > 0) {
    await writeRegionRequests(database, newRequests);
  } else {
    const staleRequests = listStaleRequests(getState());
    await Promise.all(staleRequests.map((request) => deleteTileRequests(database, request)));
  }
  context.updateState({ regions: await readRegions(database) });
}

function dispatchTask(context: DownloadContext, task: DownloadTask, signal: AbortSignal) {
  switch (task.kind) {
    case 'load':
      return loadDownloadState(context);
    case 'catalog':
      return downloadCatalog(context, signal);
    case 'request':
      return updateAutomaticRequests(context);
    case 'pack':
      return runPackTransfer(context, task.entry, signal);
    case 'tile':
      return runTileTransfer(context, task.key, signal);
  }
}

export async function runDownloadTask(
  context: DownloadContext,
  task: DownloadTask,
  signal: AbortSignal,
): Promise<void> {
  try {
    await dispatchTask(context, task, signal);
  } catch (error) {
    // SQLite and each file system word a full disk differently, so the free space decides.
    await assertFreeSpace(context.packStorage, 0);
    throw error;
  }
}
