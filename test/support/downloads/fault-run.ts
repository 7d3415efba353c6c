import path from 'node:path';

import { openAppDatabase } from '@/database/app-database';
import type { DownloadState } from '@/domain/downloads/download-state';
import { createDownloadManager } from '@/use-cases/downloads/download-manager';
import { createPackRegistry } from '@/use-cases/packs/pack-registry';

import { openFaultyDevice } from './faulty-device';
import { NETWORK_FAULTS } from './network-faults';
import type { TestHost } from './test-host';
import { WIFI } from '../../../dev/fakes/fake-network-monitor';

export type NetworkFaultName = keyof typeof NETWORK_FAULTS;

/** What goes wrong during one launch. */
export interface LaunchFaults {
  /** One entry for each request, in order. Null, and every later request, succeeds. */
  networkFaults: (NetworkFaultName | null)[];
  diskState: 'free' | 'full' | 'fullAfterCheck';
  stepCountBeforeKill: number;
}

/** In FR, with MC and three tiles in range. */
const VIEW = { center: { latitude: 43.79, longitude: 7.43 }, rangeM: 5200 };

/** Launches the app near Monaco, and asks for every update, until it is idle or killed. */
export async function runFaultyLaunch(
  { host, directory }: { host: TestHost; directory: string },
  faults: LaunchFaults,
) {
  const device = openFaultyDevice(directory);
  const database = await openAppDatabase(device.connection);
  const timing = { stallTimeoutMs: 40, firstRetryDelayMs: 0 };
  const manager = createDownloadManager({
    ...device,
    database,
    timing,
    packRegistry: createPackRegistry({ database, packStorage: device.packStorage }),
    clock: { getTimeMs: () => 0 },
    configuration: { packsUrl: host.url, terrainUrl: host.url },
  });

  const injectedFaults: string[] = [faults.diskState];
  const remainingFaults = [...faults.networkFaults];
  host.selectResponder = (requestPath) => {
    const faultName = remainingFaults.shift();
    if (!faultName) {
      return false;
    }
    injectedFaults.push(`${faultName}${path.extname(requestPath)}`);
    return NETWORK_FAULTS[faultName];
  };

  async function downloadEverything(): Promise<void> {
    manager.refreshCatalog();
    await manager.waitUntilIdle();
    // A killed process rejects these commands.
    await Promise.allSettled([manager.updateRegion('MC'), manager.updateRegion('FR')]);
    await manager.waitUntilIdle();
  }

  await device.setDiskState(faults.diskState);
  device.scheduleKill(faults.stepCountBeforeKill, manager.stopDownloads);
  manager.setNetworkStatus(WIFI);
  manager.setView(VIEW.center, VIEW.rangeM);
  const reportedStates: DownloadState[] = [];
  manager.startDownloads({ onStateChange: (state) => reportedStates.push(state) });
  await downloadEverything();

  return {
    /** Every state that the screens were given. */
    reportedStates,
    injectedFaults: device.isKilled() ? [...injectedFaults, 'kill'] : injectedFaults,
    async retryWithoutFaults() {
      remainingFaults.length = 0;
      timing.stallTimeoutMs = 60_000;
      await device.setDiskState('free');
      manager.retryDownloads();
      await downloadEverything();
    },
    async closeApp() {
      manager.stopDownloads();
      await device.closeDevice();
    },
  };
}
