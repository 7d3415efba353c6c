import { type DownloadState, findRegion, isRegionDismissed } from './download-state';
import { findCatalogEntry } from './pack-availability';
import { isWholeTerrainRequested, type RegionRequest } from '../regions/region';
import { listRegionTileKeys } from '../regions/region-table';
import { computeAgeMs, HOUR_MS } from '../time/durations';

/** A region that was kept after Cancel resumes fetching the tiles around the viewer this soon. */
const TILE_PAUSE_MS = HOUR_MS;

/** Returns the regions in range that are neither on the device nor dismissed. */
export function listNewRegionIds(state: DownloadState): string[] {
  return (state.viewArea?.regionIds ?? []).filter(
    (regionId) => !findRegion(state, regionId) && !isRegionDismissed(state, regionId),
  );
}

/** A dismissal blocks a region that is not on the device, and only pauses one that is. */
function canRequestRegion(state: DownloadState, regionId: string, nowMs: number): boolean {
  const dismissalTimeMs = state.dismissalTimesMs[regionId];
  if (!findRegion(state, regionId)) {
    return dismissalTimeMs === undefined && findCatalogEntry(state.catalog, regionId) !== null;
  }
  return dismissalTimeMs === undefined || computeAgeMs(dismissalTimeMs, nowMs) > TILE_PAUSE_MS;
}

/**
 * Returns what the view needs and has not been requested yet: every available region in range with
 * the tiles in range, and the whole terrain of the current region if it is small enough.
 */
export function listAutomaticRequests(state: DownloadState, nowMs: number): RegionRequest[] {
  const { regionIds = [], tileKeys: viewTileKeys = [] } = state.viewArea ?? {};
  const [currentRegionId] = regionIds;
  return regionIds
    .filter((regionId) => canRequestRegion(state, regionId, nowMs))
    .flatMap((regionId) => {
      const region = findRegion(state, regionId);
      const needsWholeTerrain = regionId === currentRegionId && !isRegionDismissed(state, regionId);
      const wholeTileKeys = needsWholeTerrain ? (listRegionTileKeys(regionId) ?? []) : [];
      const tileKeys = viewTileKeys
        .concat(wholeTileKeys)
        .filter((tileKey) => !region?.requestedTileKeys.has(tileKey));
      return region && tileKeys.length === 0 ? [] : { regionId, tileKeys };
    });
}

/**
 * Returns the tiles that an earlier view requested and that left the range before they arrived.
 * If they stayed requested, a moment at a range of 300 km would commit the user to over 40 MB.
 */
export function listStaleRequests(state: DownloadState): RegionRequest[] {
  const { viewArea, storedTileKeys } = state;
  if (!viewArea) {
    return [];
  }
  const viewTileKeys = new Set(viewArea.tileKeys);
  return state.regions.flatMap((region) => {
    const outOfViewKeys = [...region.requestedTileKeys].filter(
      (tileKey) => !viewTileKeys.has(tileKey) && !storedTileKeys.has(tileKey),
    );
    const isWholeRequested = outOfViewKeys.length > 0 && isWholeTerrainRequested(region);
    const wholeTileKeys = new Set(isWholeRequested ? listRegionTileKeys(region.id) : []);
    const tileKeys = outOfViewKeys.filter((tileKey) => !wholeTileKeys.has(tileKey));
    return tileKeys.length > 0 ? { regionId: region.id, tileKeys } : [];
  });
}
