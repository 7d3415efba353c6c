import { writeStoredValue } from '@/database/stored-values';
import { getTileFromKey, TERRAIN_ZOOM } from '@/domain/terrain/tile-coordinates';

import type { DownloadContext } from './download-context';
import { ABSENT_TILES_KEY } from './download-records';
import { fetchResource, HttpStatusError } from './fetch-resource';
import { storeTerrainTile } from '../scene/store-terrain-tile';

// S3 answers 403 instead of 404 when a bucket does not allow listing.
const ABSENT_TILE_STATUSES = [403, 404];

async function recordAbsentTile(context: DownloadContext, tileKey: number): Promise<void> {
  const absentTileTimesMs = {
    ...context.getState().absentTileTimesMs,
    [tileKey]: context.clock.getTimeMs(),
  };
  context.updateState({ absentTileTimesMs });
  await writeStoredValue(context.database, ABSENT_TILES_KEY, absentTileTimesMs);
}

function recordTileFailure(context: DownloadContext, tileKey: number): void {
  const failureCounts = context.getState().tileFailureCounts;
  context.updateState({
    tileFailureCounts: { ...failureCounts, [tileKey]: (failureCounts[tileKey] ?? 0) + 1 },
  });
}

export async function downloadTile(
  context: DownloadContext,
  tileKey: number,
  signal: AbortSignal,
): Promise<void> {
  const tile = getTileFromKey(tileKey);
  const url = `${context.configuration.terrainUrl}/${TERRAIN_ZOOM}/${tile.x}/${tile.y}.png`;
  try {
    const pngBytes = await fetchResource(context, url, signal);
    const fetchedAtMs = context.clock.getTimeMs();
    await storeTerrainTile(context.database, { tile, pngBytes, fetchedAtMs });
  } catch (error) {
    if (error instanceof HttpStatusError && ABSENT_TILE_STATUSES.includes(error.status)) {
      return recordAbsentTile(context, tileKey);
    }
    recordTileFailure(context, tileKey);
    throw error;
  }

  const { storedTileKeys, viewArea } = context.getState();
  context.updateState({ storedTileKeys: new Set(storedTileKeys).add(tileKey) });
  // A tile beyond the range cannot change a label, and reloading the scene is expensive.
  if (viewArea?.tileKeys.includes(tileKey)) {
    context.reportDataChange();
  }
}
