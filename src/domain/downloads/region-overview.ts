import type { CatalogEntry } from '@camera-place-labeler/contracts/catalog';

import { computeStoredBytes, estimateDownloadBytes } from './download-sizes';
import { type DownloadState, findRegion } from './download-state';
import { findCatalogEntry, isAppUpdateRequired, isUpdateAvailable } from './pack-availability';
import { getRegionStatus, type RegionStatus } from './region-status';
import { isWholeTerrainRequested, type Region } from '../regions/region';
import { listNeighborIds } from '../regions/region-table';

/** What the screens show about any region, requested or not. */
export interface RegionOverview {
  /** Null when the region has not been requested. */
  status: RegionStatus | null;
  /** Null until the region has a pack. */
  storage: { sizeBytes: number; downloadedAtMs: number } | null;
  /** What downloading the whole region would still transfer; null when no pack is known. */
  downloadBytes: number | null;
  /** Which terrain has been requested: all, around chosen places, or only around past views. */
  terrainCoverage: 'whole' | 'areas' | 'views' | 'none';
  hasRefusedTiles: boolean;
  /** The neighbors' packs that have not been requested along with the region. */
  missingNeighborEntries: CatalogEntry[];
  isUnavailable: boolean;
  needsAppUpdate: boolean;
  canUpdate: boolean;
}

function getTerrainCoverage(region: Region | undefined): RegionOverview['terrainCoverage'] {
  if (!region?.tileKeys.length) {
    return 'none';
  }
  if (isWholeTerrainRequested(region)) {
    return 'whole';
  }
  return region.areas.length > 0 ? 'areas' : 'views';
}

export function getRegionOverview(state: DownloadState, regionId: string): RegionOverview {
  const region = findRegion(state, regionId);
  const downloadBytes = estimateDownloadBytes(state, regionId);
  return {
    status: region ? getRegionStatus(state, region) : null,
    storage: region?.pack
      ? {
          sizeBytes: computeStoredBytes(state, [region]),
          downloadedAtMs: region.pack.downloadedAtMs,
        }
      : null,
    downloadBytes,
    terrainCoverage: getTerrainCoverage(region),
    hasRefusedTiles: region?.tileKeys.some((key) => state.refusedTileKeys.has(key)) ?? false,
    missingNeighborEntries: (region ? listNeighborIds(regionId) : [])
      .filter((neighborId) => !findRegion(state, neighborId))
      .flatMap((neighborId) => findCatalogEntry(state.catalog, neighborId) ?? []),
    isUnavailable: state.catalog !== null && downloadBytes === null,
    needsAppUpdate: isAppUpdateRequired(state.catalog, regionId),
    canUpdate: region?.isUpdateRequested === false && isUpdateAvailable(state.catalog, region),
  };
}
