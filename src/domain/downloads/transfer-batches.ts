import type { CatalogEntry } from '@camera-place-labeler/contracts/catalog';

import { type DownloadState, findRegion, listMissingTileKeys } from './download-state';
import { findPendingEntry } from './pack-availability';
import type { Region } from '../regions/region';

/**
 * The terrain host publishes no sizes. Tiles range from about 30 kB at sea to 140 kB in the Alps.
 */
export const ESTIMATED_TILE_BYTES = 100_000;

/** Transfers of one region that are allowed, or held back for consent, as a whole. */
export interface TransferBatch {
  regionId: string;
  packEntry: CatalogEntry | null;
  tileKeys: number[];
}

/** Returns what `region` still needs. Terrain is useless without any pack. */
function createRegionBatch(state: DownloadState, region: Region): TransferBatch {
  const packEntry = findPendingEntry(state.catalog, region);
  const tileKeys = packEntry || region.pack ? listMissingTileKeys(state, region.tileKeys) : [];
  return { regionId: region.id, packEntry, tileKeys };
}

/**
 * Returns all pending work in download order: the packs and tiles in view, nearest first; then
 * the other terrain of those regions; then the regions that are out of range.
 */
export function listTransferBatches(state: DownloadState): TransferBatch[] {
  const { regionIds = [], tileKeys: viewTileKeys = [] } = state.viewArea ?? {};
  const viewTileKeySet = new Set(viewTileKeys);
  const nearBatches = [];
  const farBatches = [];
  for (const region of regionIds.flatMap((regionId) => findRegion(state, regionId) ?? [])) {
    const batch = createRegionBatch(state, region);
    const missingTileKeys = new Set(batch.tileKeys);
    const nearTileKeys = viewTileKeys.filter((tileKey) => missingTileKeys.has(tileKey));
    const farTileKeys = batch.tileKeys.filter((tileKey) => !viewTileKeySet.has(tileKey));
    nearBatches.push({ ...batch, tileKeys: nearTileKeys });
    farBatches.push({ ...batch, packEntry: null, tileKeys: farTileKeys });
  }
  for (const region of state.regions.filter(({ id }) => !regionIds.includes(id))) {
    farBatches.push(createRegionBatch(state, region));
  }
  return [...nearBatches, ...farBatches].filter(
    (batch) => batch.packEntry !== null || batch.tileKeys.length > 0,
  );
}

/** Returns the tiles of regions or batches in order. A tile that several share appears once. */
export function collectTileKeys(owners: readonly { tileKeys: readonly number[] }[]): Set<number> {
  // concat copies whole arrays, and is several times faster than flatMap without a JIT.
  return new Set(new Array<number>().concat(...owners.map((owner) => owner.tileKeys)));
}

export function sumBatchBytes(batches: TransferBatch[]): number {
  const packBytes = batches.reduce((total, batch) => total + (batch.packEntry?.sizeBytes ?? 0), 0);
  return packBytes + collectTileKeys(batches).size * ESTIMATED_TILE_BYTES;
}
