import { computeProgress } from './download-sizes';
import { type DownloadState, findRegion } from './download-state';
import { listHeldTransfers, type PartitionedBatches } from './metered-consent';
import { findFailedStatus, getRegionStatus, type RegionStatus } from './region-status';
import { sumTransferBytes } from './transfer-batches';
import { createEmptyRegion } from '../regions/region';

export type AreaStatus = RegionStatus | { kind: 'unknown' | 'openSea' | 'notDownloaded' };

function getCurrentRegionStatus(
  state: DownloadState,
  regionId: string,
  batches: PartitionedBatches,
): AreaStatus {
  const region = findRegion(state, regionId);
  if (state.connection === 'offline') {
    // Labels work without the missing tiles, and nothing can be done about those now.
    return { kind: region?.pack ? 'ready' : 'offline' };
  }
  if (!region && regionId in state.dismissalTimesMs) {
    return { kind: 'notDownloaded' };
  }
  return getRegionStatus(state, region ?? createEmptyRegion(regionId), batches);
}

/** Summarizes the regions in range. Only the current region's failures are reported. */
export function getAreaStatus(state: DownloadState, batches: PartitionedBatches): AreaStatus {
  const storageStatus = findFailedStatus(state, ['storage']);
  if (storageStatus) {
    return storageStatus;
  }
  if (!state.isLoaded || !state.viewArea || state.connection === 'unknown') {
    return { kind: 'unknown' };
  }
  const { regionIds } = state.viewArea;
  if (regionIds[0] === undefined) {
    return { kind: 'openSea' };
  }

  const currentStatus = getCurrentRegionStatus(state, regionIds[0], batches);
  const heldBytes = sumTransferBytes(listHeldTransfers(batches, regionIds));
  const consentStatus: AreaStatus = { kind: 'needsConsent', sizeBytes: heldBytes, regionIds };
  if (currentStatus.kind === 'failed') {
    return currentStatus;
  }
  if (currentStatus.kind === 'needsConsent') {
    return consentStatus;
  }

  const healthyRegions = state.regions
    .filter((region) => regionIds.includes(region.id))
    .map((region) => ({ region, status: getRegionStatus(state, region, batches) }))
    .filter(({ status }) => status.kind === 'ready' || status.kind === 'downloading');
  if (healthyRegions.some(({ status }) => status.kind === 'downloading')) {
    const regions = healthyRegions.map(({ region }) => region);
    return { kind: 'downloading', progress: computeProgress(state, regions) };
  }
  return heldBytes > 0 && currentStatus.kind === 'ready' ? consentStatus : currentStatus;
}
