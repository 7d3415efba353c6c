import { getFailureScope } from './download-plan';
import { computeProgress } from './download-sizes';
import type { DownloadState, Failure, FailureScope } from './download-state';
import { listHeldTransfers, type PartitionedBatches } from './metered-consent';
import { isAppUpdateRequired } from './pack-availability';
import { listRegionTransfers, sumTransferBytes } from './transfer-batches';
import type { Region } from '../regions/region';

/** Earlier failures are retried within seconds, so showing them would only flicker. */
const REPORTED_ATTEMPT_COUNT = 3;

export type FailureReason = Failure['reason'] | 'terrainRefused';

export type RegionStatus =
  | { kind: 'ready' | 'offline' | 'unavailable' | 'needsAppUpdate' }
  | { kind: 'downloading' | 'updating'; progress: number }
  | { kind: 'needsConsent'; sizeBytes: number; regionIds: string[] }
  | { kind: 'failed'; reason: FailureReason };

/** Returns the first failure of `scopes` that the user should know about. */
export function findFailedStatus(state: DownloadState, scopes: FailureScope[]) {
  const reportedFailure = scopes
    .flatMap((scope) => state.failures[scope] ?? [])
    .find(
      (failure) => failure.reason === 'noSpace' || failure.attemptCount >= REPORTED_ATTEMPT_COUNT,
    );
  return reportedFailure ? ({ kind: 'failed', reason: reportedFailure.reason } as const) : null;
}

/** Returns the status of a region that has a pack and nothing left to transfer. */
function getCompletedStatus(state: DownloadState, { tileKeys }: Region): RegionStatus {
  const isEveryTileRefused =
    tileKeys.length > 0 && !tileKeys.some((tileKey) => state.storedTileKeys.has(tileKey));
  return isEveryTileRefused ? { kind: 'failed', reason: 'terrainRefused' } : { kind: 'ready' };
}

export function getRegionStatus(
  state: DownloadState,
  region: Region,
  batches: PartitionedBatches,
): RegionStatus {
  const transfers = listRegionTransfers(state, region);
  if (transfers.length === 0 && region.pack) {
    return getCompletedStatus(state, region);
  }
  if (transfers.length === 0 && state.isCatalogCurrent) {
    return {
      kind: isAppUpdateRequired(state.catalog, region.id) ? 'needsAppUpdate' : 'unavailable',
    };
  }
  if (state.connection === 'offline') {
    return { kind: 'offline' };
  }

  const regionIds = [region.id];
  const heldTransfers = listHeldTransfers(batches, regionIds);
  const hasAllowedBatch = batches.allowedBatches.some((batch) => batch.region.id === region.id);
  if (heldTransfers.length > 0 && !hasAllowedBatch) {
    return { kind: 'needsConsent', sizeBytes: sumTransferBytes(heldTransfers), regionIds };
  }

  const needsPack = !region.pack || transfers.some((transfer) => transfer.kind === 'pack');
  const scopes = [...new Set(transfers.map(getFailureScope))];
  return (
    findFailedStatus(state, needsPack ? [...scopes, 'catalog'] : scopes) ?? {
      kind: needsPack && region.pack ? 'updating' : 'downloading',
      progress: computeProgress(state, [region]),
    }
  );
}
