import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Coordinates } from '@/domain/geometry/coordinates';
import { listRegionsInRange } from '@/domain/regions/find-regions';

import { publishCachedPacks } from './cached-packs';
import { downloadViewArea } from './download-view-area';
import { startLoopbackServer } from './loopback-server';
import { type NodeStorage, openNodeStorage } from './node-storage';
import { createDataHost } from '../data-host/data-host';

interface LocalDataOptions {
  /** Source files. A country with no dump is unavailable, and a tile with no file is absent. */
  dataDirectory: string;
  center: Coordinates;
  rangeM: number;
}

/** Returns the storage of a phone that has finished downloading. `closeStorage` deletes it. */
export async function installLocalData(options: LocalDataOptions): Promise<NodeStorage> {
  const { dataDirectory, center, rangeM } = options;
  const directory = await mkdtemp(path.join(tmpdir(), 'local-data-'));
  const hostedData = { dataDirectory, packDirectory: path.join(directory, 'host') };
  const storage = await openNodeStorage(directory);
  const host = await startLoopbackServer(createDataHost(hostedData));

  async function closeStorage(): Promise<void> {
    await storage.closeStorage();
    await rm(directory, { recursive: true, force: true });
  }

  try {
    await publishCachedPacks(hostedData, listRegionsInRange(center, rangeM));
    await downloadViewArea(storage, { hostUrl: host.url, center, rangeM });
    return { ...storage, closeStorage };
  } catch (error) {
    await closeStorage();
    throw error;
  } finally {
    host.closeServer();
  }
}
