import { deleteRegionPack, listInstalledPacks, readRegions } from '@/database/regions';
import { listStoredTiles } from '@/database/terrain-tiles';
import { DISMISSAL_DURATION_MS } from '@/domain/downloads/automatic-requests';
import { getTileKey } from '@/domain/terrain/tile-coordinates';

import type { DownloadContext } from './download-context';
import {
  ABSENT_TILES_KEY,
  DISMISSALS_KEY,
  readCachedCatalog,
  readRecentTimes,
} from './download-records';
import { tryRemoveUnusedData } from './remove-unused-data';

// A proxy can also answer 403, so a refused tile is requested again at a launch on a later day.
const ABSENCE_DURATION_MS = 24 * 3_600_000;

/** A region whose pack file is lost, as after a partial restore, then downloads it again. */
async function forgetLostPacks({ database, packStorage }: DownloadContext): Promise<void> {
  const fileNames = await packStorage.listFileNames();
  for (const { regionId, fileName } of await listInstalledPacks(database)) {
    if (!fileNames.includes(fileName)) {
      await deleteRegionPack(database, regionId);
    }
  }
}

/** Reads the stored state, and removes what an interrupted process left behind. */
export async function loadDownloadState(context: DownloadContext): Promise<void> {
  const { database, clock } = context;
  const nowMs = clock.getTimeMs();
  await forgetLostPacks(context);
  context.updateState({
    catalog: await readCachedCatalog(database),
    absentTileTimesMs: await readRecentTimes(
      database,
      ABSENT_TILES_KEY,
      nowMs - ABSENCE_DURATION_MS,
    ),
    dismissalTimesMs: await readRecentTimes(
      database,
      DISMISSALS_KEY,
      nowMs - DISMISSAL_DURATION_MS,
    ),
    storedTileKeys: new Set((await listStoredTiles(database)).map(getTileKey)),
    regions: await readRegions(database),
  });
  await tryRemoveUnusedData(context);
  context.updateState({ isLoaded: true });
}
