import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { listInstalledPacks } from '@/database/regions';
import { listStoredTiles, readTerrainTile } from '@/database/terrain-tiles';
import { getAreaStatus } from '@/domain/downloads/area-status';
import { partitionBatchesByConsent } from '@/domain/downloads/metered-consent';

import {
  type LaunchFaults,
  type NetworkFaultName,
  runFaultyLaunch,
} from './test-support/fault-run';
import { NETWORK_FAULTS } from './test-support/network-faults';
import { getHostedElevationM, startTestHost } from './test-support/test-host';
import { getTestPack, readPackEditions } from './test-support/test-packs';
import { openNodeStorage } from '../../../dev/node/node-storage';

const SEED = 20_270_108;
const RUN_COUNT = 200;
const TEST_TIMEOUT_MS = 400_000;
/** A download with no fault takes about 100 steps. */
const MAX_KILL_STEP = 130;
const NETWORK_FAULT_NAMES = Object.keys(NETWORK_FAULTS) as NetworkFaultName[];

const launchArbitrary = fc.record({
  networkFaults: fc.array(fc.option(fc.constantFrom(...NETWORK_FAULT_NAMES), { freq: 2 })),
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

  const tilePaths = [];
  for (const tile of await listStoredTiles(database)) {
    const elevationsM = new Set(await readTerrainTile(database, tile));
    expect([...elevationsM]).toEqual([getHostedElevationM(tile)]);
    tilePaths.push(`/10/${tile.x}/${tile.y}.png`);
  }
  const fileNames = await packStorage.listFileNames();
  await closeStorage();
  return { editions, tilePaths, fileNames };
}

function assertNothingLost(previousData: StoredData, data: StoredData): void {
  expect(data.tilePaths).toEqual(expect.arrayContaining(previousData.tilePaths));
  for (const [regionId, previousEdition] of Object.entries(previousData.editions)) {
    expect(data.editions[regionId]).toBeGreaterThanOrEqual(previousEdition);
  }
}

/** Runs `launches` on one installation, then a retry in the last. Returns the faults that occurred. */
async function runScenario(launches: (LaunchFaults & { hasNewEdition: boolean })[]) {
  const host = await startTestHost(['MC', 'FR']);
  const directory = await mkdtemp(path.join(tmpdir(), 'fault-run-'));
  const injectedFaults = [];
  let previousData: StoredData = { editions: {}, tilePaths: [], fileNames: [] };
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
        const state = app.manager.getState();
        expect(getAreaStatus(state, partitionBatchesByConsent(state))).toEqual({ kind: 'ready' });
      }
      await app.closeApp();

      const data = await readVerifiedData(directory);
      assertNothingLost(previousData, data);
      previousData = data;
    }
  } finally {
    host.closeServer();
    await rm(directory, { recursive: true });
  }

  expect(previousData.editions).toEqual({ MC: edition, FR: 1 });
  expect(previousData.tilePaths).toHaveLength(3);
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

    expect([...injectedFaults]).toEqual(
      expect.arrayContaining([...NETWORK_FAULT_NAMES, 'full', 'fullAfterCheck', 'kill']),
    );
  },
  TEST_TIMEOUT_MS,
);
