import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listStoredTiles } from '@/database/terrain-tiles';
import { getAreaStatus } from '@/domain/downloads/area-status';
import { getRegionOverview } from '@/domain/downloads/region-overview';
import type { Coordinates } from '@/domain/geometry/coordinates';
import { createDownloadManager } from '@/use-cases/downloads/download-manager';

import { startTestHost } from './test-host';
import { readPackEditions } from './test-packs';
import { WIFI } from '../../../dev/fakes/fake-network-monitor';
import { createNodeHttpClient } from '../../../dev/node/node-http-client';
import { openNodeStorage } from '../../../dev/node/node-storage';

/** Vaduz. CH and AT are within DEFAULT_RANGE_M. */
export const VADUZ = { latitude: 47.141, longitude: 9.521 };
const DEFAULT_RANGE_M = 10_000;

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) {
    await cleanUp();
  }
});

/** Starts a host with the packs of `regionIds`. Each `launchApp` is a launch on the same storage. */
export async function createDownloadFixture(regionIds = ['LI', 'CH', 'AT']) {
  const host = await startTestHost(regionIds);
  const directory = mkdtempSync(path.join(tmpdir(), 'downloads-'));
  let closeRunningApp = async () => {};
  cleanups.push(
    host.closeServer,
    () => rmSync(directory, { recursive: true }),
    () => closeRunningApp(),
  );

  async function launchApp({ networkStatus = WIFI, nowMs = 0, ...timing } = {}) {
    await closeRunningApp();
    const storage = await openNodeStorage(directory);
    const manager = createDownloadManager({
      ...storage,
      httpClient: createNodeHttpClient(),
      clock: { getTimeMs: () => nowMs },
      configuration: { packsUrl: host.url, terrainUrl: host.url },
      timing: { stallTimeoutMs: 60_000, firstRetryDelayMs: 0, ...timing },
    });
    closeRunningApp = async () => {
      manager.stopDownloads();
      await manager.waitUntilIdle();
      await storage.closeStorage();
    };
    host.requestPaths.length = 0;
    const reportedTileCounts: number[] = [];
    manager.startDownloads({
      onDataChange: () => reportedTileCounts.push(manager.getState().storedTileKeys.size),
    });
    await manager.waitUntilIdle();
    manager.setNetworkStatus(networkStatus);

    const getOverview = (regionId: string) => getRegionOverview(manager.getState(), regionId);
    return {
      ...storage,
      ...manager,
      /** The number of stored tiles at each report of a data change. */
      reportedTileCounts,
      /** Resolves when the downloads that the view starts have ended. */
      showView(center: Coordinates = VADUZ, rangeM = DEFAULT_RANGE_M) {
        manager.setView(center, rangeM);
        return manager.waitUntilIdle();
      },
      getAreaStatus: () => getAreaStatus(manager.getState()),
      getOverview,
      getRegionStatus: (regionId: string) => getOverview(regionId).status,
      readPackEditions: () => readPackEditions(storage.packRegistry),
      async listStoredTilePaths() {
        return (await listStoredTiles(storage.database)).map(({ x, y }) => `/10/${x}/${y}.png`);
      },
    };
  }

  return { host, directory, launchApp };
}
