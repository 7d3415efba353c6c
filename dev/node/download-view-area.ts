import type { Coordinates } from '@/domain/geometry/coordinates';
import {
  createDownloadManager,
  type DownloadObserver,
} from '@/use-cases/downloads/download-manager';

import { createNodeHttpClient } from './node-http-client';
import type { NodeStorage } from './node-storage';

interface ViewAreaDownload extends Pick<DownloadObserver, 'onStateChange'> {
  hostUrl: string;
  center: Coordinates;
  rangeM: number;
}

/** Runs the app's automatic download to its end. Rejects at the first failure, with no retry. */
export async function downloadViewArea(
  storage: NodeStorage,
  { hostUrl, center, rangeM, onStateChange }: ViewAreaDownload,
): Promise<void> {
  const manager = createDownloadManager({
    ...storage,
    httpClient: createNodeHttpClient(),
    clock: { getTimeMs: Date.now },
    configuration: { packsUrl: hostUrl, terrainUrl: hostUrl },
  });
  const errors: unknown[] = [];

  manager.setNetworkStatus({ isOnline: true, isMetered: false });
  manager.setView(center, rangeM);
  manager.startDownloads({
    onStateChange(state) {
      onStateChange?.(state);
      const failure = Object.values(state.failures).find(Boolean);
      if (failure) {
        errors.push(failure.error);
        manager.stopDownloads();
      }
    },
  });
  await manager.waitUntilIdle();
  if (errors.length > 0) {
    throw errors[0];
  }
}
