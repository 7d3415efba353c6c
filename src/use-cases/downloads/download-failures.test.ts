import { listRegionTileKeys } from '@/domain/regions/region-table';

import { MOBILE_DATA, OFFLINE, WIFI } from '../../../dev/fakes/fake-network-monitor';
import { createDownloadFixture } from '../../../test/support/downloads/download-fixture';
import { NETWORK_FAULTS } from '../../../test/support/downloads/network-faults';
import { isPackPath, isTilePath } from '../../../test/support/downloads/test-host';
import { getTestPack } from '../../../test/support/downloads/test-packs';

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
  const { host, launchApp } = await createDownloadFixture(['US']);
  // The catalog, and then eight of ten transfers: the pack and three by three tiles.
  host.selectResponder = () => host.requestPaths.length > 9 && NETWORK_FAULTS.dropInBody;
  const app = await launchApp();
  await app.showView({ latitude: 47.635, longitude: -122.17 }, 25_000);
  const finishedPaths = host.requestPaths.splice(0).slice(1, 9);
  host.selectResponder = () => false;

  app.retryDownloads();
  await app.waitUntilIdle();

  expect(host.requestPaths).toHaveLength(2);
  expect(finishedPaths.filter((finishedPath) => host.requestPaths.includes(finishedPath))).toEqual(
    [],
  );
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
  '%s for one tile is requested once, and the region shows that terrain is missing',
  async (faultName) => {
    const { host, launchApp } = await createDownloadFixture();
    host.selectResponder = (requestPath) =>
      requestPath === VADUZ_TILE_PATH && NETWORK_FAULTS[faultName];
    const app = await launchApp();

    await app.showView();

    expect(app.getOverview('LI')).toMatchObject({
      status: { kind: 'ready' },
      hasRefusedTiles: true,
    });
    expect(host.requestPaths.filter((requestPath) => requestPath === VADUZ_TILE_PATH)).toHaveLength(
      1,
    );
  },
);

describe('a tile that was refused', () => {
  async function refuseTileOnce() {
    const fixture = await createDownloadFixture(['LI']);
    fixture.host.selectResponder = (requestPath) =>
      requestPath === VADUZ_TILE_PATH && NETWORK_FAULTS.send403;
    const app = await fixture.launchApp();
    await app.downloadRegion('LI');
    await app.waitUntilIdle();
    fixture.host.selectResponder = () => false;
    return { ...fixture, app };
  }

  test('is fetched at the next launch', async () => {
    const app = await (await refuseTileOnce()).launchApp();

    await app.waitUntilIdle();

    expect(await app.listStoredTilePaths()).toContain(VADUZ_TILE_PATH);
  });

  test('does not reload the scene when it is refused again', async () => {
    const { host, app } = await refuseTileOnce();
    host.selectResponder = () => NETWORK_FAULTS.send403;
    app.reportedTileCounts.length = 0;

    app.retryDownloads();
    await app.waitUntilIdle();

    expect(app.reportedTileCounts).toEqual([]);
  });

  test('is fetched on another network', async () => {
    const { app } = await refuseTileOnce();

    app.setNetworkStatus(MOBILE_DATA);
    await app.waitUntilIdle();

    expect(await app.listStoredTilePaths()).toContain(VADUZ_TILE_PATH);
  });
});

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

  expect(await app.listStoredTilePaths()).toHaveLength(listRegionTileKeys('LI').length - 4);
});

test('a pack format that is too new asks for an app update and is not fetched', async () => {
  const { host, launchApp } = await createDownloadFixture([]);
  await host.publishPack('LI', { formatVersion: 999 });
  const app = await launchApp();

  await app.showView();

  expect(app.getAreaStatus()).toEqual({ kind: 'needsAppUpdate' });
  expect(host.requestPaths).toEqual(['/catalog.json']);
});
