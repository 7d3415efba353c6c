import { OFFLINE, WIFI } from '../../../dev/fakes/fake-network-monitor';
import { createDownloadFixture } from '../../../test/support/downloads/download-fixture';
import { NETWORK_FAULTS } from '../../../test/support/downloads/network-faults';
import {
  type HostExchange,
  isPackPath,
  isTilePath,
} from '../../../test/support/downloads/test-host';
import { waitUntil } from '../../../test/support/wait-until';

const MANARA = { latitude: 33.196, longitude: 35.545 };
const SEATTLE = { latitude: 47.62, longitude: -122.17 };
const SPOKANE = { latitude: 47.62, longitude: -117.25 };

test('the current region and its neighbors in range are downloaded, and no other', async () => {
  const app = await (await createDownloadFixture(['LI', 'CH', 'AT', 'DE'])).launchApp();

  await app.showView();

  expect(await app.readPackEditions()).toEqual({ LI: 1, CH: 1, AT: 1 });
  expect(app.getAreaStatus()).toEqual({ kind: 'ready' });
});

test('only the current pack and four tiles are requested until that pack has arrived', async () => {
  const { host, launchApp } = await createDownloadFixture(['IL', 'LB', 'SY']);
  host.selectResponder = (path) => isPackPath(path) && NETWORK_FAULTS.stallInBody;
  const app = await launchApp();

  void app.showView(MANARA, 50_000);
  await waitUntil(
    () => app.getState().storedTileKeys.size >= 4 && host.requestPaths.some(isPackPath),
  );

  expect(host.requestPaths.filter(isPackPath)).toEqual([expect.stringMatching(/^\/IL-/)]);
  // Manara is at x = 613.1, y = 411.8: near the southwest corner of its tile.
  expect(host.requestPaths.filter(isTilePath).sort()).toEqual([
    '/10/612/411.png',
    '/10/612/412.png',
    '/10/613/411.png',
    '/10/613/412.png',
  ]);
});

test('a small current region gets all its terrain, and a neighbor only the part in range', async () => {
  const app = await (await createDownloadFixture(['IL', 'LB'])).launchApp();
  const [eilatTile, tripoliTile] = ['/10/611/423.png', '/10/613/407.png'];

  await app.showView(MANARA);

  expect(await app.listStoredTilePaths()).toContain(eilatTile);
  expect(await app.listStoredTilePaths()).not.toContain(tripoliTile);
});

test('in a large country, tiles are fetched as the viewer travels', async () => {
  const app = await (await createDownloadFixture(['US'])).launchApp();
  await app.showView(SEATTLE, 5000);

  await app.showView(SPOKANE, 5000);

  expect(await app.listStoredTilePaths()).toEqual(['/10/164/357.png', '/10/178/357.png']);
});

test('entering a small neighbor completes its terrain', async () => {
  const app = await (await createDownloadFixture(['FR', 'MC'])).launchApp();
  await app.showView({ latitude: 43.7, longitude: 7.27 }, 15_000);
  expect(app.getOverview('MC').terrainCoverage).toBe('views');

  await app.showView({ latitude: 43.738, longitude: 7.425 }, 15_000);

  expect(app.getOverview('MC')).toMatchObject({
    status: { kind: 'ready' },
    terrainCoverage: 'whole',
  });
});

test('lowering the range from 300 km drops the far tiles that have not arrived', async () => {
  const { host, launchApp } = await createDownloadFixture(['US']);
  const app = await launchApp();
  await app.showView(SEATTLE, 5000);
  host.selectResponder = () => NETWORK_FAULTS.send500;
  await app.showView(SEATTLE, 300_000);
  await app.showView(SEATTLE, 5000);
  host.selectResponder = () => false;

  app.retryDownloads();
  await app.waitUntilIdle();

  expect(await app.listStoredTilePaths()).toEqual(['/10/164/357.png']);
});

test('a long range does not reload the scene for every tile', async () => {
  const app = await (await createDownloadFixture(['US'])).launchApp();

  await app.showView(SEATTLE, 130_000);

  const tileCount = (await app.listStoredTilePaths()).length;
  expect(app.reportedTileCounts.length).toBeLessThan(tileCount / 2);
  expect(app.reportedTileCounts.at(-1)).toBe(tileCount);
});

test('tiles beyond the range are reported together, after the last one', async () => {
  const { host, launchApp } = await createDownloadFixture(['LI']);
  const app = await launchApp();

  await app.downloadRegion('LI');
  await app.waitUntilIdle();

  // The first report is for the pack.
  expect(app.reportedTileCounts).toEqual([
    expect.any(Number),
    host.requestPaths.filter(isTilePath).length,
  ]);
});

test('at most four tiles are in transfer at once', async () => {
  const { host, launchApp } = await createDownloadFixture(['US']);
  const openExchanges: HostExchange[] = [];
  host.selectResponder = (path) => isTilePath(path) && ((exchange) => openExchanges.push(exchange));
  const app = await launchApp();

  void app.showView(SEATTLE, 50_000);
  await waitUntil(() => openExchanges.length >= 4 && Boolean(app.getState().regions[0]?.pack));
  openExchanges[0].response.end(openExchanges[0].body);
  await waitUntil(() => app.getState().storedTileKeys.size === 1 && openExchanges.length >= 5);

  expect(openExchanges).toHaveLength(5);
});

test('a stalled neighbor does not delay the current region', async () => {
  const { host, launchApp } = await createDownloadFixture();
  host.selectResponder = (path) => /^\/(CH|AT)-/.test(path) && NETWORK_FAULTS.stallInBody;
  const app = await launchApp();

  void app.showView();
  await waitUntil(() => app.getRegionStatus('LI')?.kind === 'ready');

  expect(await app.readPackEditions()).toEqual({ LI: 1 });
});

test('a neighbor that fails or is not in the catalog leaves the area ready', async () => {
  const { host, launchApp } = await createDownloadFixture(['LI', 'CH']);
  host.selectResponder = (path) => path.startsWith('/CH-') && NETWORK_FAULTS.send500;
  const app = await launchApp();

  await app.showView();

  expect(app.getAreaStatus()).toEqual({ kind: 'ready' });
  expect(app.getRegionStatus('CH')).toEqual({ kind: 'failed', reason: 'transfer' });
  expect(app.getRegionStatus('AT')).toBeNull();
});

test('a current region that is not in the catalog is reported, and its neighbors download', async () => {
  const app = await (await createDownloadFixture(['CH'])).launchApp();

  await app.showView();

  expect(app.getAreaStatus()).toEqual({ kind: 'unavailable' });
  expect(app.getRegionStatus('CH')).toEqual({ kind: 'ready' });
});

test('a first download never reports the region as unavailable', async () => {
  const app = await (await createDownloadFixture(['US'])).launchApp();
  const statusKinds = new Set<string>();
  app.startDownloads({ onStateChange: () => statusKinds.add(app.getAreaStatus().kind) });

  await app.showView(SEATTLE, 5000);

  expect([...statusKinds]).toEqual(['downloading', 'ready']);
});

test('the open sea is reported without a request', async () => {
  const { host, launchApp } = await createDownloadFixture();
  const app = await launchApp();

  await app.showView({ latitude: 30, longitude: -45 }, 300_000);

  expect(app.getAreaStatus()).toEqual({ kind: 'openSea' });
  expect(host.requestPaths).toEqual([]);
});

test('an area entered offline downloads on reconnect', async () => {
  const app = await (await createDownloadFixture()).launchApp({ networkStatus: OFFLINE });
  await app.showView();
  expect(app.getAreaStatus()).toEqual({ kind: 'offline' });

  app.setNetworkStatus(WIFI);
  await app.waitUntilIdle();

  expect(app.getAreaStatus()).toEqual({ kind: 'ready' });
});

test('an offline relaunch has the packs and the catalog', async () => {
  const { launchApp } = await createDownloadFixture(['LI', 'FJ']);
  await (await launchApp()).showView();

  const app = await launchApp({ networkStatus: OFFLINE });
  await app.showView();

  expect(app.getAreaStatus()).toEqual({ kind: 'ready' });
  expect(await app.readPackEditions()).toEqual({ LI: 1 });
  expect(app.getState().catalog?.packs.map((entry) => entry.regionId)).toEqual(['LI', 'FJ']);
});

test('a relaunch in a downloaded area makes no request', async () => {
  const { host, launchApp } = await createDownloadFixture();
  await (await launchApp()).showView();

  await (await launchApp()).showView();

  expect(host.requestPaths).toEqual([]);
});

test('a region requested offline downloads after a relaunch, without a position', async () => {
  const { launchApp } = await createDownloadFixture();
  await (await launchApp({ networkStatus: OFFLINE })).downloadRegion('LI');

  const app = await launchApp();
  await app.waitUntilIdle();

  expect(app.getRegionStatus('LI')).toEqual({ kind: 'ready' });
});
