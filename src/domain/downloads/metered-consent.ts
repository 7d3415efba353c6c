import type { DownloadState } from './download-state';
import {
  listTransferBatches,
  listUniqueTransfers,
  sumTransferBytes,
  type Transfer,
  type TransferBatch,
} from './transfer-batches';

const METERED_ALLOWANCE_BYTES = 25_000_000;

export interface PartitionedBatches {
  allowedBatches: TransferBatch[];
  /** Held back until the user approves them, or the connection is no longer metered. */
  heldBatches: TransferBatch[];
}

/**
 * Spends one allowance on the batches in download order. A large neighbor therefore never holds
 * back the current region, and many small downloads cannot add up to more than the allowance.
 */
export function partitionBatchesByConsent(state: DownloadState): PartitionedBatches {
  const batches = listTransferBatches(state);
  if (state.connection !== 'metered') {
    return { allowedBatches: batches, heldBatches: [] };
  }

  const allowedBatches: TransferBatch[] = [];
  const heldBatches: TransferBatch[] = [];
  const allowedKeys = new Set(state.approvedTransferKeys);
  let remainingBytes = Math.max(METERED_ALLOWANCE_BYTES - state.unapprovedMeteredBytes, 0);
  for (const batch of batches) {
    const newTransfers = batch.transfers.filter((transfer) => !allowedKeys.has(transfer.key));
    const sizeBytes = sumTransferBytes(newTransfers);
    if (sizeBytes > remainingBytes || heldBatches.some(({ region }) => region === batch.region)) {
      heldBatches.push(batch);
    } else {
      allowedBatches.push(batch);
      remainingBytes -= sizeBytes;
      newTransfers.forEach((transfer) => allowedKeys.add(transfer.key));
    }
  }
  return { allowedBatches, heldBatches };
}

/** Returns the transfers of `regionIds` that wait for consent. */
export function listHeldTransfers(batches: PartitionedBatches, regionIds: string[]): Transfer[] {
  return listUniqueTransfers(
    batches.heldBatches.filter(({ region }) => regionIds.includes(region.id)),
  );
}
