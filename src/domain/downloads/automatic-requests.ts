import { type DownloadState, findRegion } from './download-state';
import { findCatalogEntry } from './pack-availability';
import type { RegionRequest } from '../regions/region';
import { listRegionTileKeys } from '../regions/region-table';

const HOUR_MS = 3_600_000;
/** How long a deleted or canceled region is not requested again: longer than a typical trip. */
export const DISMISSAL_DURATION_MS = 30 * 24 * HOUR_MS;
/** A region that was kept after Cancel resumes fetching the tiles around the viewer this soon. */
const TILE_PAUSE_MS = HOUR_MS;

/** Returns the regions in range that are neither on the device nor dismissed. */
export function listNewRegionIds(state: DownloadState): string[] {
  return (state.viewArea?.regionIds ?? []).filter(
    (regionId) => !findRegion(state, regionId) && !(regionId in state.dismissalTimesMs),
  );
}

/**
 * Returns what the view needs and has not been requested yet: every available region in range with
 * the tiles in range, and the whole terrain of the current region if it is small enough.
 */
export function listAutomaticRequests(state: DownloadState, nowMs: number): RegionRequest[] {
  const { regionIds = [], tileKeys: viewTileKeys = [] } = state.viewArea ?? {};
  return regionIds.flatMap((regionId, index) => {
    const region = findRegion(state, regionId);
    const dismissalTimeMs = state.dismissalTimesMs[regionId];
    const isDismissed = dismissalTimeMs !== undefined;
    const isEligible = region
      ? !isDismissed || Math.abs(nowMs - dismissalTimeMs) > TILE_PAUSE_MS
      : !isDismissed && findCatalogEntry(state.catalog, regionId) !== null;
    if (!isEligible) {
      return [];
    }

    const wholeTileKeys = index === 0 && !isDismissed ? (listRegionTileKeys(regionId) ?? []) : [];
    const tileKeys = [...viewTileKeys, ...wholeTileKeys].filter(
      (tileKey) => !region?.requestedTileKeys.has(tileKey),
    );
    return region && tileKeys.length === 0 ? [] : { regionId, tileKeys };
  });
}
