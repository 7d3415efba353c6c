import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PackStorage } from '@/services/pack-storage';

import { createNodeHttpClient } from '../../../dev/node/node-http-client';
import { createNodePackStorage } from '../../../dev/node/node-pack-storage';
import { openNodeSqliteConnection } from '../../../dev/node/node-sqlite-connection';

/**
 * Opens the real storage in `directory` for one process. A step is one SQL statement, file
 * operation or request. Once the process is killed, no further step has any effect.
 */
export function openFaultyDevice(directory: string) {
  const packDirectory = path.join(directory, 'packs');
  const realStorage = createNodePackStorage(packDirectory);
  const realConnection = openNodeSqliteConnection(path.join(directory, 'app.sqlite'));
  const startedSteps: Promise<unknown>[] = [];
  let remainingStepCount = Infinity;
  let reportKill = () => {};
  let diskState: 'free' | 'full' | 'fullAfterCheck' = 'free';

  function interceptSteps<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get:
        (target, methodName) =>
        (...parameters: unknown[]) => {
          remainingStepCount -= 1;
          if (remainingStepCount < 0) {
            reportKill();
            return Promise.reject(new Error('Process was killed'));
          }
          const step = (Reflect.get(target, methodName) as CallableFunction)(...parameters);
          startedSteps.push(step);
          return step;
        },
    });
  }

  const packStorage: PackStorage = {
    ...realStorage,
    getFreeBytes: async () => (diskState === 'full' ? 0 : realStorage.getFreeBytes()),
    async downloadFile(download) {
      if (diskState === 'free') {
        return realStorage.downloadFile(download);
      }
      await writeFile(path.join(packDirectory, download.fileName), 'SQLite format 3');
      throw new Error('ENOSPC: no space left on device');
    },
  };

  return {
    connection: interceptSteps(realConnection),
    packStorage: interceptSteps(packStorage),
    httpClient: interceptSteps(createNodeHttpClient()),
    scheduleKill(stepCount: number, onKill: () => void = () => {}) {
      remainingStepCount = stepCount;
      reportKill = onKill;
    },
    isKilled: () => remainingStepCount < 0,
    /** On a full disk, SQLite itself fails each write that needs a new page with SQLITE_FULL. */
    async setDiskState(newDiskState: typeof diskState) {
      diskState = newDiskState;
      await realConnection.executeScript(
        `PRAGMA max_page_count = ${diskState === 'free' ? 1e9 : 1}`,
      );
    },
    /** Closing rolls back an open transaction, as recovery after a kill does. */
    async closeDevice() {
      await Promise.allSettled(startedSteps);
      await realConnection.closeConnection();
    },
  };
}
