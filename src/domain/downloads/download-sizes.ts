import { type DownloadState, findRegion, listMissingTileKeys } from './download-state';
import { findCatalogEntry, findPendingEntry } from './pack-availability';
import { collectTileKeys, ESTIMATED_TILE_BYTES } from './transfer-batches';
import {
  createEmptyRegion,
  listAreaTileKeys,
  type Region,
  type TerrainArea,
} from '../regions/region';
import { listRegionTileKeys } from '../regions/region-table';
import { STORED_TILE_SIZE_BYTES } from '../terrain/tile-coordinates';

/** Returns the space that `regions` take on the device. A shared tile counts once. */
export function computeStoredBytes(state: DownloadState, regions: readonly Region[]): number {
  const packBytes = regions.reduce((total, region) => total + (region.pack?.sizeBytes ?? 0), 0);
  const storedTileKeys = [...collectTileKeys(regions)].filter((key) =>
    state.storedTileKeys.has(key),
  );
  return packBytes + storedTileKeys.length * STORED_TILE_SIZE_BYTES;
}

/** Returns the space that the terrain of `area` takes once it is complete. */
export function computeAreaBytes(area: TerrainArea): number {
  return listAreaTileKeys(area).length * STORED_TILE_SIZE_BYTES;
}

/** Estimates what downloading the whole region would still transfer; null when it has no pack. */
export function estimateDownloadBytes(state: DownloadState, regionId: string): number | null {
  const region = findRegion(state, regionId) ?? createEmptyRegion(regionId);
  if (!region.pack && !findCatalogEntry(state.catalog, regionId)) {
    return null;
  }
  const packBytes = findPendingEntry(state.catalog, region)?.sizeBytes ?? 0;
  const missingTileKeys = listMissingTileKeys(state, listRegionTileKeys(regionId) ?? []);
  return packBytes + missingTileKeys.length * ESTIMATED_TILE_BYTES;
}

/** Returns how much of `regions` has arrived, by bytes. An unfinished download is never at 100. */
export function computeProgressPercent(state: DownloadState, regions: readonly Region[]): number {
  const tileKeys = [...collectTileKeys(regions)];
  let totalBytes = tileKeys.length * ESTIMATED_TILE_BYTES;
  let missingBytes = listMissingTileKeys(state, tileKeys).length * ESTIMATED_TILE_BYTES;
  for (const region of regions) {
    const entry = findPendingEntry(state.catalog, region);
    totalBytes += (entry ?? region.pack)?.sizeBytes ?? 0;
    if (entry) {
      missingBytes += entry.sizeBytes - (state.receivedPackBytes.get(entry.fileName) ?? 0);
    }
  }
  return totalBytes === 0 ? 0 : Math.min(Math.floor(100 * (1 - missingBytes / totalBytes)), 99);
}
