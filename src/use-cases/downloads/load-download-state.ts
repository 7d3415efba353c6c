import { PACK_FORMAT_VERSION } from '@camera-place-labeler/contracts/pack-format';

import {
  deleteRegionPack,
  listInstalledPacks,
  readDismissalTimes,
  readRegions,
} from '@/database/regions';
import { listStoredTiles } from '@/database/terrain-tiles';
import { readUserVersion } from '@/database/user-version';
import { getTileKey } from '@/domain/terrain/tile-coordinates';
import { computeAgeMs, DAY_MS } from '@/domain/time/durations';
import type { PackStorage } from '@/services/pack-storage';

import { readCachedCatalog } from './download-catalog';
import type { DownloadContext } from './download-context';
import { tryRemoveUnusedData } from './remove-unused-data';

/** How long a deleted or canceled region is not requested again: longer than a typical trip. */
const DISMISSAL_DURATION_MS = 30 * DAY_MS;
/** SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite reports the cause only in the message. */
const DAMAGED_FILE_PATTERN = /database disk image is malformed|file is not a database/;

/** Any other error may be temporary, and must not cost a pack that a traveler cannot replace. */
async function isPackUnusable(packStorage: PackStorage, fileName: string): Promise<boolean> {
  try {
    const connection = await packStorage.openConnection(fileName);
    try {
      return (await readUserVersion(connection)) !== PACK_FORMAT_VERSION;
    } finally {
      await connection.closeConnection();
    }
  } catch (error) {
    return DAMAGED_FILE_PATTERN.test(String(error));
  }
}

/**
 * A partial restore can lose or truncate a file, and an app update can change the format. Without
 * its row, the pack cannot fail the scene of its neighbors, and is downloaded again.
 */
async function uninstallUnusablePacks(context: DownloadContext): Promise<void> {
  const { database, packStorage } = context;
  const fileNames = await packStorage.listFileNames();
  for (const { regionId, fileName } of await listInstalledPacks(database)) {
    if (!fileNames.includes(fileName) || (await isPackUnusable(packStorage, fileName))) {
      await deleteRegionPack(database, regionId);
      context.reportDataChange();
    }
  }
}

/** Reads the stored state, and removes what an interrupted process left behind. */
export async function loadDownloadState(context: DownloadContext): Promise<void> {
  const { database, clock } = context;
  await uninstallUnusablePacks(context);
  const recentDismissals = Object.entries(await readDismissalTimes(database)).filter(
    ([, timeMs]) => computeAgeMs(timeMs, clock.getTimeMs()) <= DISMISSAL_DURATION_MS,
  );
  context.updateState({
    catalog: await readCachedCatalog(database),
    dismissalTimesMs: Object.fromEntries(recentDismissals),
    storedTileKeys: new Set((await listStoredTiles(database)).map(getTileKey)),
    regions: await readRegions(database),
  });
  await tryRemoveUnusedData(context);
  context.updateState({ isLoaded: true });
}
