import type { DownloadState, TransferKey } from './download-state';
import { listTransferBatches, sumBatchBytes, type TransferBatch } from './transfer-batches';

const METERED_QUOTA_BYTES = 25_000_000;

interface PendingBatches {
  allowedBatches: TransferBatch[];
  /** Held back until the user approves them, or the connection is no longer metered. */
  heldBatches: TransferBatch[];
}

// The scheduler and every status on screen read the batches of the same immutable state.
const batchesByState = new WeakMap<DownloadState, PendingBatches>();

export function listTransferKeys({ packEntry, tileKeys }: TransferBatch): TransferKey[] {
  return packEntry ? [packEntry.fileName, ...tileKeys] : tileKeys;
}

function omitTransfers(batch: TransferBatch, keys: ReadonlySet<TransferKey>): TransferBatch {
  const { regionId, packEntry, tileKeys } = batch;
  return {
    regionId,
    packEntry: packEntry && keys.has(packEntry.fileName) ? null : packEntry,
    tileKeys: tileKeys.filter((tileKey) => !keys.has(tileKey)),
  };
}

/**
 * Spends one quota on the batches in download order. A large neighbor therefore never holds
 * back the current region, and many small downloads cannot add up to more than the quota.
 */
function partitionBatchesByQuota(state: DownloadState, batches: TransferBatch[]): PendingBatches {
  const allowedBatches: TransferBatch[] = [];
  const heldBatches: TransferBatch[] = [];
  const allowedKeys = new Set(state.approvedTransferKeys);
  let remainingBytes = Math.max(METERED_QUOTA_BYTES - state.unapprovedMeteredBytes, 0);
  for (const batch of batches) {
    const unapprovedBatch = omitTransfers(batch, allowedKeys);
    const sizeBytes = sumBatchBytes([unapprovedBatch]);
    const isRegionHeld = heldBatches.some(({ regionId }) => regionId === batch.regionId);
    if (sizeBytes > remainingBytes || isRegionHeld) {
      heldBatches.push(unapprovedBatch);
    } else {
      allowedBatches.push(batch);
      remainingBytes -= sizeBytes;
      listTransferKeys(unapprovedBatch).forEach((key) => allowedKeys.add(key));
    }
  }
  return { allowedBatches, heldBatches };
}

export function getPendingBatches(state: DownloadState): PendingBatches {
  let pendingBatches = batchesByState.get(state);
  if (!pendingBatches) {
    const batches = listTransferBatches(state);
    pendingBatches =
      state.connection === 'metered'
        ? partitionBatchesByQuota(state, batches)
        : { allowedBatches: batches, heldBatches: [] };
    batchesByState.set(state, pendingBatches);
  }
  return pendingBatches;
}

/** Returns the batches of `regionIds` that wait for consent. */
export function listHeldBatches(state: DownloadState, regionIds: string[]): TransferBatch[] {
  return getPendingBatches(state).heldBatches.filter((batch) => regionIds.includes(batch.regionId));
}
