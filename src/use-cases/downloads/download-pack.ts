import type { CatalogEntry } from '@camera-place-labeler/contracts/catalog';

import { verifyPack } from '@/database/pack/pack';
import { commitRegionPack, readRegions } from '@/database/regions';
import type { PackStorage } from '@/services/pack-storage';
import { runWithTimeout } from '@/services/run-with-timeout';

import type { DownloadContext } from './download-context';

export function getPartialFileName(packFileName: string): string {
  return `${packFileName}.part`;
}

async function verifyPartialFile(packStorage: PackStorage, entry: CatalogEntry): Promise<void> {
  const partialFileName = getPartialFileName(entry.fileName);
  const md5 = await packStorage.computeMd5(partialFileName);
  if (md5 !== entry.md5) {
    throw new Error(`Invalid md5 of "${entry.fileName}": expected ${entry.md5}, received ${md5}`);
  }
  const connection = await packStorage.openConnection(partialFileName);
  try {
    await verifyPack({ regionId: entry.regionId, connection });
  } finally {
    await connection.closeConnection();
  }
}

/**
 * Downloads, verifies, renames, and then commits one row. The previous pack has another file name
 * and stays in use until that commit, so an interruption at any step leaves only an unused file.
 */
export async function downloadPack(
  context: DownloadContext,
  entry: CatalogEntry,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (receivedBytes: number) => void },
): Promise<void> {
  const { database, packStorage, configuration, timing, clock } = context;
  const { regionId, fileName, sizeBytes } = entry;

  await runWithTimeout(
    (transferSignal, restartTimeout) =>
      packStorage.downloadFile({
        url: `${configuration.packsUrl}/${fileName}`,
        fileName: getPartialFileName(fileName),
        signal: transferSignal,
        onProgress(receivedBytes) {
          // Bytes beyond sizeBytes are not progress, so an endless body runs into the timeout.
          if (receivedBytes <= sizeBytes && !transferSignal.aborted) {
            restartTimeout();
            onProgress(receivedBytes);
          }
        },
      }),
    { timeoutMs: timing.stallTimeoutMs, signal },
  );
  await verifyPartialFile(packStorage, entry);
  await packStorage.renameFile(getPartialFileName(fileName), fileName);

  const downloadedAtMs = clock.getTimeMs();
  await commitRegionPack(database, regionId, { fileName, sizeBytes, downloadedAtMs });
  context.reportDataChange();
  context.updateState({ regions: await readRegions(database) });
}
