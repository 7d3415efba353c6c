import { computeStoredBytes, estimateDownloadBytes } from './download-sizes';
import { type DownloadState, findRegion } from './download-state';
import type { PartitionedBatches } from './metered-consent';
import { isAppUpdateRequired, isUpdateAvailable } from './pack-availability';
import { getRegionStatus, type RegionStatus } from './region-status';
import type { Region } from '../regions/region';
import { listRegionTileKeys } from '../regions/region-table';

/** What the screens show about any region, requested or not. */
export interface RegionOverview {
  /** Null when the region has not been requested. */
  status: RegionStatus | null;
  /** Null until the region has a pack. */
  storage: { sizeBytes: number; downloadedAtMs: number } | null;
  /** What downloading the whole region would still transfer; null when no pack is known. */
  downloadBytes: number | null;
  /** How much of the region's terrain has been requested. */
  terrainCoverage: 'whole' | 'partial' | 'none';
  hasAbsentTiles: boolean;
  isUnavailable: boolean;
  needsAppUpdate: boolean;
  canUpdate: boolean;
}

function getTerrainCoverage(region: Region | undefined): RegionOverview['terrainCoverage'] {
  if (!region?.tileKeys.length) {
    return 'none';
  }
  const isWhole = listRegionTileKeys(region.id)?.every((key) => region.requestedTileKeys.has(key));
  return isWhole ? 'whole' : 'partial';
}

export function getRegionOverview(
  state: DownloadState,
  regionId: string,
  batches: PartitionedBatches,
): RegionOverview {
  const region = findRegion(state, regionId);
  const status = region ? getRegionStatus(state, region, batches) : null;
  const downloadBytes = estimateDownloadBytes(state, regionId);
  const hasUnstoredTiles = region?.tileKeys.some((key) => !state.storedTileKeys.has(key)) ?? false;
  return {
    status,
    storage: region?.pack
      ? {
          sizeBytes: computeStoredBytes(state, [region]),
          downloadedAtMs: region.pack.downloadedAtMs,
        }
      : null,
    downloadBytes,
    terrainCoverage: getTerrainCoverage(region),
    hasAbsentTiles: status?.kind === 'ready' && hasUnstoredTiles,
    isUnavailable: state.catalog !== null && downloadBytes === null,
    needsAppUpdate: isAppUpdateRequired(state.catalog, regionId),
    canUpdate: region?.isUpdateRequested === false && isUpdateAvailable(state.catalog, region),
  };
}
