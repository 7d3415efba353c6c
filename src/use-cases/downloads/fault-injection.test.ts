import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { listInstalledPacks } from '@/database/regions';
import { listStoredTiles, readTerrainTile } from '@/database/terrain-tiles';
import { getAreaStatus } from '@/domain/downloads/area-status';
import type { DownloadState } from '@/domain/downloads/download-state';
import { getRegionOverview } from '@/domain/downloads/region-overview';
import { getTileKey } from '@/domain/terrain/tile-coordinates';

import { openNodeStorage } from '../../../dev/node/node-storage';
import {
  type LaunchFaults,
  type NetworkFaultName,
  runFaultyLaunch,
} from '../../../test/support/downloads/fault-run';
import { NETWORK_FAULTS } from '../../../test/support/downloads/network-faults';
import { getHostedElevationM, startTestHost } from '../../../test/support/downloads/test-host';
import { getTestPack, readPackEditions } from '../../../test/support/downloads/test-packs';

const SEED = 20_270_108;
const RUN_COUNT = 200;
const TEST_TIMEOUT_MS = 400_000;
/** A download with no fault takes about 100 steps. */
const MAX_KILL_STEP = 130;
const TILE_COUNT = 3;
const NETWORK_FAULT_NAMES = Object.keys(NETWORK_FAULTS) as NetworkFaultName[];

const networkFaultArbitrary = fc.constantFrom(...NETWORK_FAULT_NAMES);
const launchArbitrary = fc.record({
  networkFaults: fc.oneof(
    { weight: 9, arbitrary: fc.array(fc.option(networkFaultArbitrary, { freq: 2 })) },
    // An outage that outlasts the automatic attempts.
    { weight: 1, arbitrary: fc.array(networkFaultArbitrary, { minLength: 60, maxLength: 60 }) },
  ),
  diskState: fc.constantFrom('free', 'free', 'free', 'free', 'full', 'fullAfterCheck'),
  stepCountBeforeKill: fc.noBias(fc.nat(MAX_KILL_STEP)),
  hasNewEdition: fc.boolean(),
});

type StoredData = Awaited<ReturnType<typeof readVerifiedData>>;

/** Reads what a scene would be given, and asserts that it equals what the host published. */
async function readVerifiedData(directory: string) {
  const { database, packRegistry, packStorage, closeStorage } = await openNodeStorage(directory);
  const editions = await readPackEditions(packRegistry);
  for (const { regionId, fileName } of await listInstalledPacks(database)) {
    const bytes = await readFile(path.join(directory, 'packs', fileName));
    expect(bytes.equals((await getTestPack(regionId, editions[regionId])).bytes)).toBe(true);
  }

  const tileKeys = [];
  for (const tile of await listStoredTiles(database)) {
    const elevationsM = new Set(await readTerrainTile(database, tile));
    expect([...elevationsM]).toEqual([getHostedElevationM(tile)]);
    tileKeys.push(getTileKey(tile));
  }
  const fileNames = await packStorage.listFileNames();
  await closeStorage();
  return { editions, tileKeys, fileNames };
}

function assertDataIsRetained(previousData: StoredData, data: StoredData): void {
  expect(data.tileKeys).toEqual(expect.arrayContaining(previousData.tileKeys));
  for (const [regionId, previousEdition] of Object.entries(previousData.editions)) {
    expect(data.editions[regionId]).toBeGreaterThanOrEqual(previousEdition);
  }
}

/** Whatever a screen was told at any moment, even just before a kill, must be true on disk. */
function assertReportedDataIsStored(state: DownloadState, data: StoredData): void {
  expect(data.tileKeys).toEqual(expect.arrayContaining([...state.storedTileKeys]));
  for (const { id } of state.regions) {
    const { status, storage, hasRefusedTiles } = getRegionOverview(state, id);
    if (storage || status?.kind === 'ready') {
      expect(data.editions).toHaveProperty(id);
    }
    if (status?.kind === 'ready' && !hasRefusedTiles) {
      expect(state.storedTileKeys.size).toBe(TILE_COUNT);
    }
  }
}

/**
 * Runs `launches` on one installation, then a retry in the last. Returns the faults that occurred.
 */
async function runScenario(launches: (LaunchFaults & { hasNewEdition: boolean })[]) {
  const host = await startTestHost(['MC', 'FR']);
  const directory = await mkdtemp(path.join(tmpdir(), 'fault-run-'));
  const injectedFaults = [];
  let previousData: StoredData = { editions: {}, tileKeys: [], fileNames: [] };
  let edition = 1;

  try {
    for (const launch of launches) {
      const isLastLaunch = launch === launches.at(-1);
      edition += Number(launch.hasNewEdition);
      await host.publishPack('MC', { edition });
      const app = await runFaultyLaunch(
        { host, directory },
        isLastLaunch ? { ...launch, stepCountBeforeKill: Infinity } : launch,
      );
      injectedFaults.push(...app.injectedFaults);
      if (isLastLaunch) {
        await app.retryWithoutFaults();
        expect(getAreaStatus(app.reportedStates.at(-1))).toEqual({ kind: 'ready' });
      }
      await app.closeApp();

      const data = await readVerifiedData(directory);
      assertDataIsRetained(previousData, data);
      app.reportedStates.forEach((state) => assertReportedDataIsStored(state, data));
      previousData = data;
    }
  } finally {
    host.closeServer();
    await rm(directory, { recursive: true });
  }

  expect(previousData.editions).toEqual({ MC: edition, FR: 1 });
  expect(previousData.tileKeys).toHaveLength(TILE_COUNT);
  expect(previousData.fileNames).toHaveLength(2);
  return injectedFaults;
}

test(
  'under mixed faults, ready data is never lost, partial data is never shown, and a retry completes',
  async () => {
    const injectedFaults = new Set<string>();

    await fc.assert(
      fc.asyncProperty(
        fc.array(launchArbitrary, { minLength: 2, maxLength: 4 }),
        async (launches) => {
          (await runScenario(launches)).forEach((faultName) => injectedFaults.add(faultName));
        },
      ),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    );

    const faultsOfEachResource = NETWORK_FAULT_NAMES.flatMap((faultName) =>
      ['.json', '.sqlite', '.png'].map((extension) => `${faultName}${extension}`),
    );
    expect([...injectedFaults]).toEqual(
      expect.arrayContaining([...faultsOfEachResource, 'full', 'fullAfterCheck', 'kill']),
    );
  },
  TEST_TIMEOUT_MS,
);
