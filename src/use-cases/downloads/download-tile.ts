import { listMissingTileKeys } from '@/domain/downloads/download-state';
import { getTileFromKey, TERRAIN_ZOOM } from '@/domain/terrain/tile-coordinates';

import type { DownloadContext } from './download-context';
import { fetchResource, HttpStatusError } from './fetch-resource';
import { storeTerrainTile } from '../scene/store-terrain-tile';

// S3 answers 403 instead of 404 when a bucket does not allow listing.
const REFUSAL_STATUSES = [403, 404];
/** About as many tiles as the default range has. */
const REPORT_INTERVAL_TILE_COUNT = 25;

/**
 * Each report reloads the scene. The nearest tiles are therefore reported singly, the other tiles
 * in range in groups, and those beyond it, which cannot change a label, by the scheduler at the end.
 */
function isReportDue(context: DownloadContext, tileKey: number): boolean {
  const state = context.getState();
  const viewTileKeys = state.viewArea?.tileKeys ?? [];
  const index = viewTileKeys.indexOf(tileKey);
  return (
    index !== -1 &&
    (index < REPORT_INTERVAL_TILE_COUNT ||
      listMissingTileKeys(state, viewTileKeys).length % REPORT_INTERVAL_TILE_COUNT === 0)
  );
}

export async function downloadTile(
  context: DownloadContext,
  tileKey: number,
  signal: AbortSignal,
): Promise<void> {
  const { getState, updateState } = context;
  const tile = getTileFromKey(tileKey);
  const url = `${context.configuration.terrainUrl}/${TERRAIN_ZOOM}/${tile.x}/${tile.y}.png`;
  try {
    const pngBytes = await fetchResource(context, url, signal);
    const fetchedAtMs = context.clock.getTimeMs();
    await storeTerrainTile(context.database, { tile, pngBytes, fetchedAtMs });
  } catch (error) {
    if (error instanceof HttpStatusError && REFUSAL_STATUSES.includes(error.status)) {
      updateState({ refusedTileKeys: new Set(getState().refusedTileKeys).add(tileKey) });
      return;
    }
    if (!signal.aborted) {
      const tileFailureCounts = new Map(getState().tileFailureCounts);
      tileFailureCounts.set(tileKey, (tileFailureCounts.get(tileKey) ?? 0) + 1);
      updateState({ tileFailureCounts });
    }
    throw error;
  }

  updateState({ storedTileKeys: new Set(getState().storedTileKeys).add(tileKey) });
  if (isReportDue(context, tileKey)) {
    context.reportDataChange();
  }
}
