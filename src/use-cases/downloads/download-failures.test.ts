import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createDownloadFixture, waitUntil } from './test-support/download-fixture';
import { NETWORK_FAULTS } from './test-support/network-faults';
import { isPackPath, isTilePath } from './test-support/test-host';
import { getTestPack } from './test-support/test-packs';
import { OFFLINE, WIFI } from '../../../dev/fakes/fake-network-monitor';

const VADUZ_TILE_PATH = '/10/539/359.png';

describe.each(Object.entries(NETWORK_FAULTS))('%s', (_faultName, fault) => {
  test('on every pack request fails the region and leaves no file', async () => {
    const { host, launchApp } = await createDownloadFixture(['US']);
    host.selectResponder = (requestPath) => isPackPath(requestPath) && fault;
    const app = await launchApp({ stallTimeoutMs: 100 });

    await app.downloadRegion('US');
    await app.waitUntilIdle();

    expect(app.getRegionStatus('US')).toEqual({ kind: 'failed', reason: 'transfer' });
    expect(await app.packStorage.listFileNames()).toEqual([]);
  });
});

test('a pack of another region is refused although its checksum matches', async () => {
  const { host, launchApp } = await createDownloadFixture([]);
  const { entry, bytes } = await getTestPack('CH');
  await host.publishPack('US', { md5: entry.md5 });
  host.selectResponder = (requestPath) =>
    isPackPath(requestPath) && (({ response }) => response.end(bytes));
  const app = await launchApp();

  await app.downloadRegion('US');
  await app.waitUntilIdle();

  expect(await app.readPackEditions()).toEqual({});
});

test('after the connection drops at 80%, a retry fetches no finished pack or tile again', async () => {
  const { host, launchApp } = await createDownloadFixture();
  // The download is ten requests: the catalog, three packs and six tiles.
  host.selectResponder = () => host.requestPaths.length > 8 && NETWORK_FAULTS.dropInBody;
  const app = await launchApp();
  await app.showView();
  const finishedPaths = host.requestPaths.splice(0).slice(1, 8);
  host.selectResponder = () => false;

  app.retryDownloads();
  await app.waitUntilIdle();

  const retriedPaths = host.requestPaths.filter((requestPath) => requestPath !== '/catalog.json');
  expect(retriedPaths).toHaveLength(2);
  expect(retriedPaths.filter((requestPath) => finishedPaths.includes(requestPath))).toEqual([]);
  expect(app.getAreaStatus()).toEqual({ kind: 'ready' });
});

test('a reconnect resumes a download that has given up', async () => {
  const { host, launchApp } = await createDownloadFixture();
  host.selectResponder = () => NETWORK_FAULTS.sendCaptivePortal;
  const app = await launchApp();
  await app.showView();
  expect(app.getAreaStatus()).toEqual({ kind: 'failed', reason: 'transfer' });
  host.selectResponder = () => false;

  app.setNetworkStatus(OFFLINE);
  app.setNetworkStatus(WIFI);
  await app.waitUntilIdle();

  expect(app.getAreaStatus()).toEqual({ kind: 'ready' });
});

test('a pack that was replaced after the catalog was fetched is found under its new name', async () => {
  const { host, launchApp } = await createDownloadFixture(['US']);
  const app = await launchApp();
  app.refreshCatalog();
  await app.waitUntilIdle();
  await host.publishPack('US', { edition: 2 });

  await app.downloadRegion('US');
  await app.waitUntilIdle();

  expect(await app.readPackEditions()).toEqual({ US: 2 });
});

test.each(['send403', 'send404'] as const)(
  '%s for one tile gives a ready region, and the tile is requested once',
  async (faultName) => {
    const { host, launchApp } = await createDownloadFixture();
    host.selectResponder = (requestPath) =>
      requestPath === VADUZ_TILE_PATH && NETWORK_FAULTS[faultName];
    const app = await launchApp();

    await app.showView();

    expect(app.getRegionStatus('LI')).toEqual({ kind: 'ready' });
    expect(host.requestPaths.filter((requestPath) => requestPath === VADUZ_TILE_PATH)).toHaveLength(
      1,
    );
  },
);

test.each([
  { elapsedHours: 23, expectedPaths: [] },
  { elapsedHours: 25, expectedPaths: [VADUZ_TILE_PATH] },
])(
  'a launch $elapsedHours h after a tile was refused requests $expectedPaths',
  async (testCase) => {
    const { host, launchApp } = await createDownloadFixture();
    host.selectResponder = (requestPath) =>
      requestPath === VADUZ_TILE_PATH && NETWORK_FAULTS.send403;
    await (await launchApp()).showView();

    await (await launchApp({ nowMs: testCase.elapsedHours * 3_600_000 })).showView();

    expect(host.requestPaths).toEqual(testCase.expectedPaths);
  },
);

test('when every tile is refused the download fails, and the pack stays usable', async () => {
  const { host, launchApp } = await createDownloadFixture(['LI']);
  host.selectResponder = (requestPath) => isTilePath(requestPath) && NETWORK_FAULTS.send403;
  const app = await launchApp();

  await app.showView();

  expect(app.getAreaStatus()).toEqual({ kind: 'failed', reason: 'terrainRefused' });
  expect(await app.readPackEditions()).toEqual({ LI: 1 });
});

test('four tiles that always fail do not block the others', async () => {
  const { host, launchApp } = await createDownloadFixture(['LI']);
  host.selectResponder = (requestPath) =>
    [...new Set(host.requestPaths.filter(isTilePath))].slice(0, 4).includes(requestPath) &&
    NETWORK_FAULTS.corruptBody;
  const app = await launchApp({ firstRetryDelayMs: 5 });

  await app.showView();

  expect(await app.listStoredTilePaths()).toHaveLength(2);
});

test('a pack format that is too new asks for an app update and is not fetched', async () => {
  const { host, launchApp } = await createDownloadFixture([]);
  await host.publishPack('LI', { formatVersion: 999 });
  const app = await launchApp();

  await app.showView();

  expect(app.getAreaStatus()).toEqual({ kind: 'needsAppUpdate' });
  expect(host.requestPaths).toEqual(['/catalog.json']);
});

test('a pack larger than the free space is reported at once and is not fetched', async () => {
  const { host, launchApp } = await createDownloadFixture([]);
  await host.publishPack('US', { sizeBytes: 90_000_000 });
  const app = await launchApp({ firstRetryDelayMs: 60_000 });
  app.packStorage.getFreeBytes = async () => 80_000_000;

  await app.downloadRegion('US');
  await waitUntil(() => app.getRegionStatus('US')?.kind !== 'downloading');

  expect(app.getRegionStatus('US')).toEqual({ kind: 'failed', reason: 'noSpace' });
  expect(host.requestPaths).toEqual(['/catalog.json']);
});

test('a launch removes the files that an interrupted download left', async () => {
  const { directory, launchApp } = await createDownloadFixture(['LI']);
  await (await launchApp()).showView();
  await writeFile(path.join(directory, 'packs/CH-0a.sqlite.part'), 'partial');
  await writeFile(path.join(directory, 'packs/LI-0b.sqlite'), 'never committed');

  const app = await launchApp({ networkStatus: OFFLINE });

  expect(await app.packStorage.listFileNames()).toEqual([(await getTestPack('LI')).entry.fileName]);
});

test('a pack whose file is lost is downloaded again', async () => {
  const { directory, launchApp } = await createDownloadFixture(['LI']);
  await (await launchApp()).showView();
  await rm(path.join(directory, 'packs'), { recursive: true });

  const app = await launchApp();
  await app.waitUntilIdle();

  expect(await app.readPackEditions()).toEqual({ LI: 1 });
});

test('a lost pack file does not hide the other packs', async () => {
  const app = await (await createDownloadFixture()).launchApp();
  await app.showView();

  await app.packStorage.deleteFile((await getTestPack('CH')).entry.fileName);

  expect(await app.readPackEditions()).toEqual({ LI: 1, AT: 1 });
});
