import type { CatalogEntry } from '@camera-place-labeler/contracts/catalog';

import { readRegions, writeRegionRequests } from '@/database/regions';
import type { DownloadTask } from '@/domain/downloads/download-plan';
import type { Transfer } from '@/domain/downloads/transfer-batches';

import { downloadCatalog } from './download-catalog';
import type { DownloadContext } from './download-context';
import { downloadPack } from './download-pack';
import { downloadTile } from './download-tile';
import { assertFreeSpace } from './free-space';
import { loadDownloadState } from './load-download-state';

/** Returns the function that counts the bytes of `transfer` against the metered allowance. */
function createUsageRecorder(context: DownloadContext, transfer: Transfer) {
  const { connection, approvedTransferKeys } = context.getState();
  const isCounted = connection === 'metered' && !approvedTransferKeys.has(transfer.key);
  return (sizeBytes: number) => {
    if (isCounted) {
      const unapprovedMeteredBytes = context.getState().unapprovedMeteredBytes + sizeBytes;
      context.updateState({ unapprovedMeteredBytes });
    }
  };
}

async function runPackTransfer(
  context: DownloadContext,
  transfer: Transfer & { entry: CatalogEntry },
  signal: AbortSignal,
): Promise<void> {
  const { entry } = transfer;
  const recordUsage = createUsageRecorder(context, transfer);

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
    // The host may have replaced the pack since the catalog was fetched.
    context.updateState({ isCatalogCurrent: false });
    throw error;
  } finally {
    const receivedPackBytes = new Map(context.getState().receivedPackBytes);
    // A failed attempt counts too: its bytes are billed as well.
    recordUsage(receivedPackBytes.get(entry.fileName) ?? 0);
    receivedPackBytes.delete(entry.fileName);
    context.updateState({ receivedPackBytes });
  }
}

export async function runDownloadTask(
  context: DownloadContext,
  task: DownloadTask,
  signal: AbortSignal,
): Promise<void> {
  if (task.kind === 'load') {
    return loadDownloadState(context);
  }
  await assertFreeSpace(context.packStorage, 'sizeBytes' in task ? task.sizeBytes : 0);
  if (signal.aborted) {
    return;
  }

  switch (task.kind) {
    case 'catalog':
      return downloadCatalog(context, signal);
    case 'request':
      await writeRegionRequests(context.database, task.requests);
      context.updateState({ regions: await readRegions(context.database) });
      return;
    case 'pack':
      return runPackTransfer(context, task, signal);
    case 'tile': {
      const recordUsage = createUsageRecorder(context, task);
      await downloadTile(context, task.tileKey, signal);
      recordUsage(task.sizeBytes);
    }
  }
}
