import { computeProgressPercent } from './download-sizes';
import type { DownloadState, Failure, FailureScope } from './download-state';
import { getPendingBatches, listHeldBatches } from './metered-consent';
import { findCatalogEntry, isAppUpdateRequired } from './pack-availability';
import { sumBatchBytes, type TransferBatch } from './transfer-batches';
import type { Region } from '../regions/region';

/** Earlier failures are retried within seconds, so showing them would only flicker. */
const REPORTED_ATTEMPT_COUNT = 3;

export type RegionStatus =
  | { kind: 'ready' | 'offline' | 'unavailable' | 'needsAppUpdate' }
  | { kind: 'downloading' | 'updating'; progressPercent: number }
  | { kind: 'needsConsent'; sizeBytes: number; regionIds: string[] }
  | { kind: 'failed'; reason: Failure['reason'] | 'terrainRefused' };

/** Returns the first failure of `scopes` that the user should know about. */
export function findFailedStatus(state: DownloadState, scopes: FailureScope[]) {
  const reportedFailure = scopes
    .flatMap((scope) => state.failures[scope] ?? [])
    .find(
      (failure) => failure.reason === 'noSpace' || failure.attemptCount >= REPORTED_ATTEMPT_COUNT,
    );
  return reportedFailure ? ({ kind: 'failed', reason: reportedFailure.reason } as const) : null;
}

export function findConsentStatus(state: DownloadState, regionIds: string[]): RegionStatus | null {
  const sizeBytes = sumBatchBytes(listHeldBatches(state, regionIds));
  return sizeBytes > 0 ? { kind: 'needsConsent', sizeBytes, regionIds } : null;
}

/** Returns the status of a region that has a pack and nothing left to transfer. */
function getCompletedStatus(state: DownloadState, { tileKeys }: Region): RegionStatus {
  const isEveryTileRefused =
    tileKeys.length > 0 && !tileKeys.some((tileKey) => state.storedTileKeys.has(tileKey));
  return isEveryTileRefused ? { kind: 'failed', reason: 'terrainRefused' } : { kind: 'ready' };
}

/** Returns the failure or the progress of a region whose `batches` are allowed to run. */
function getTransferStatus(
  state: DownloadState,
  region: Region,
  batches: TransferBatch[],
): RegionStatus {
  const needsPack = !region.pack || batches.some((batch) => batch.packEntry);
  const scopes: FailureScope[] = needsPack ? [`pack:${region.id}`, 'catalog'] : [];
  if (batches.some((batch) => batch.tileKeys.length > 0)) {
    scopes.push('terrain');
  }
  const failedStatus = findFailedStatus(state, scopes);
  if (failedStatus) {
    return failedStatus;
  }
  return {
    kind: needsPack && region.pack ? 'updating' : 'downloading',
    progressPercent: computeProgressPercent(state, [region]),
  };
}

export function getRegionStatus(state: DownloadState, region: Region): RegionStatus {
  const { allowedBatches } = getPendingBatches(state);
  const batches = allowedBatches.filter((batch) => batch.regionId === region.id);
  const consentStatus = batches.length === 0 ? findConsentStatus(state, [region.id]) : null;
  const hasTransfers = batches.length > 0 || consentStatus !== null;
  if (!hasTransfers && region.pack) {
    return getCompletedStatus(state, region);
  }
  if (!region.pack && state.isCatalogCurrent && !findCatalogEntry(state.catalog, region.id)) {
    return {
      kind: isAppUpdateRequired(state.catalog, region.id) ? 'needsAppUpdate' : 'unavailable',
    };
  }
  if (state.connection === 'offline') {
    return { kind: 'offline' };
  }
  if (consentStatus) {
    return consentStatus;
  }
  return getTransferStatus(state, region, batches);
}
