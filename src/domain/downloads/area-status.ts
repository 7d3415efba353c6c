import { computeProgressPercent } from './download-sizes';
import { type DownloadState, findRegion, isRegionDismissed } from './download-state';
import { findCatalogEntry } from './pack-availability';
import {
  findConsentStatus,
  findFailedStatus,
  getRegionStatus,
  type RegionStatus,
} from './region-status';
import type { ViewArea } from './view-area';
import { createEmptyRegion } from '../regions/region';

export type AreaStatus =
  RegionStatus | { kind: 'unknown' | 'openSea' | 'notDownloaded' | 'incomplete' };

/** Checks only the viewer's own tile, because dashed labels show where another one is missing. */
function getOfflineStatus(state: DownloadState, { regionIds, tileKeys }: ViewArea): AreaStatus {
  const missingRegionIds = regionIds.filter((regionId) => !findRegion(state, regionId)?.pack);
  if (missingRegionIds.length === regionIds.length) {
    return { kind: 'offline' };
  }
  const isPackMissing = missingRegionIds.some((id) => findCatalogEntry(state.catalog, id));
  const [viewerTileKey] = tileKeys;
  const isTerrainMissing = viewerTileKey !== undefined && !state.storedTileKeys.has(viewerTileKey);
  return { kind: isPackMissing || isTerrainMissing ? 'incomplete' : 'ready' };
}

function getCurrentRegionStatus(state: DownloadState, regionId: string): AreaStatus {
  const region = findRegion(state, regionId);
  if (!region && isRegionDismissed(state, regionId)) {
    return { kind: 'notDownloaded' };
  }
  return getRegionStatus(state, region ?? createEmptyRegion(regionId));
}

/** Ready regions count too, so that progressPercent does not fall when one region finishes. */
function findDownloadingStatus(state: DownloadState, regionIds: string[]): AreaStatus | null {
  const activeRegions = state.regions
    .filter((region) => regionIds.includes(region.id))
    .map((region) => ({ region, status: getRegionStatus(state, region) }))
    .filter(({ status }) => status.kind === 'ready' || status.kind === 'downloading');
  if (!activeRegions.some(({ status }) => status.kind === 'downloading')) {
    return null;
  }
  const regions = activeRegions.map(({ region }) => region);
  return { kind: 'downloading', progressPercent: computeProgressPercent(state, regions) };
}

/** Summarizes the regions in range. Only the current region's failures are reported. */
export function getAreaStatus(state: DownloadState): AreaStatus {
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
  if (state.connection === 'offline') {
    return getOfflineStatus(state, state.viewArea);
  }

  const currentStatus = getCurrentRegionStatus(state, regionIds[0]);
  if (currentStatus.kind === 'failed') {
    return currentStatus;
  }
  if (currentStatus.kind === 'needsConsent') {
    return findConsentStatus(state, regionIds) ?? currentStatus;
  }
  const consentStatus = currentStatus.kind === 'ready' ? findConsentStatus(state, regionIds) : null;
  return findDownloadingStatus(state, regionIds) ?? consentStatus ?? currentStatus;
}
