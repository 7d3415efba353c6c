import type { CatalogEntry } from '@camera-place-labeler/contracts/catalog';

import { type DownloadState, findRegion, listMissingTileKeys } from './download-state';
import { findPendingEntry } from './pack-availability';
import type { Region } from '../regions/region';

/** The terrain host publishes no sizes. Tiles range from about 30 kB at sea to 140 kB in the Alps. */
export const ESTIMATED_TILE_BYTES = 100_000;

export type Transfer = { key: string; sizeBytes: number } & (
  { kind: 'pack'; entry: CatalogEntry } | { kind: 'tile'; tileKey: number }
);

/** Transfers of one region that are allowed, or held back for consent, as a whole. */
export interface TransferBatch {
  region: Region;
  transfers: Transfer[];
}

function createTileTransfer(tileKey: number): Transfer {
  return { kind: 'tile', key: `tile:${tileKey}`, sizeBytes: ESTIMATED_TILE_BYTES, tileKey };
}

/** Returns what `region` still needs, the pack first. Terrain is useless without any pack. */
export function listRegionTransfers(state: DownloadState, region: Region): Transfer[] {
  const entry = findPendingEntry(state.catalog, region);
  const tileTransfers = listMissingTileKeys(state, region.tileKeys).map(createTileTransfer);
  if (entry) {
    const { fileName: key, sizeBytes } = entry;
    return [{ kind: 'pack', key, sizeBytes, entry }, ...tileTransfers];
  }
  return region.pack ? tileTransfers : [];
}

/**
 * Returns all pending work in download order: the packs and tiles in view, nearest first; then
 * the other terrain of those regions; then the regions that are out of range.
 */
export function listTransferBatches(state: DownloadState): TransferBatch[] {
  const { regionIds = [], tileKeys = [] } = state.viewArea ?? {};
  const tileRanks = new Map(tileKeys.map((tileKey, index) => [tileKey, index]));
  const getRank = (transfer: Transfer) =>
    transfer.kind === 'pack' ? -1 : (tileRanks.get(transfer.tileKey) ?? Infinity);

  const nearBatches = [];
  const farBatches = [];
  for (const region of regionIds.flatMap((regionId) => findRegion(state, regionId) ?? [])) {
    const transfers = listRegionTransfers(state, region);
    const nearTransfers = transfers
      .filter((transfer) => getRank(transfer) !== Infinity)
      .sort((first, second) => getRank(first) - getRank(second));
    const farTransfers = transfers.filter((transfer) => getRank(transfer) === Infinity);
    nearBatches.push({ region, transfers: nearTransfers });
    farBatches.push({ region, transfers: farTransfers });
  }
  for (const region of state.regions.filter(({ id }) => !regionIds.includes(id))) {
    farBatches.push({ region, transfers: listRegionTransfers(state, region) });
  }
  return [...nearBatches, ...farBatches].filter((batch) => batch.transfers.length > 0);
}

/** Returns the transfers of `batches` in order. A tile that regions share appears once. */
export function listUniqueTransfers(batches: TransferBatch[]): Transfer[] {
  const transfers = batches.flatMap((batch) => batch.transfers);
  return [...new Map(transfers.map((transfer) => [transfer.key, transfer])).values()];
}

export function sumTransferBytes(transfers: Transfer[]): number {
  return transfers.reduce((totalBytes, transfer) => totalBytes + transfer.sizeBytes, 0);
}
