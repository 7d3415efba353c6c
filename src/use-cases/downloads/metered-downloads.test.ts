import { MOBILE_DATA, WIFI } from '../../../dev/fakes/fake-network-monitor';
import { createDownloadFixture } from '../../../test/support/downloads/download-fixture';
import { NETWORK_FAULTS } from '../../../test/support/downloads/network-faults';
import { isPackPath } from '../../../test/support/downloads/test-host';
import { waitUntil } from '../../../test/support/wait-until';

/** The middle of one tile, so that a 5 km view needs only that one. */
const SEATTLE = { latitude: 47.62, longitude: -122.17 };

async function enterRegionOnMobileData(packSizeBytes: number) {
  const { host, launchApp } = await createDownloadFixture([]);
  await host.publishPack('US', { sizeBytes: packSizeBytes });
  const app = await launchApp({ networkStatus: MOBILE_DATA });
  await app.showView(SEATTLE, 5000);
  return { host, app };
}

test('25 MB downloads on mobile data without a question', async () => {
  const { app } = await enterRegionOnMobileData(24_900_000);

  expect(app.getAreaStatus()).toEqual({ kind: 'ready' });
});

test('above 25 MB, the size is reported and nothing is downloaded', async () => {
  const { host, app } = await enterRegionOnMobileData(25_000_000);

  expect(app.getAreaStatus()).toMatchObject({ kind: 'needsConsent', sizeBytes: 25_100_000 });
  expect(host.requestPaths).toEqual(['/catalog.json']);
});

test('consent starts the download', async () => {
  const { app } = await enterRegionOnMobileData(90_000_000);

  app.approveMeteredDownload(['US']);
  await app.waitUntilIdle();

  expect(app.getAreaStatus()).toEqual({ kind: 'ready' });
});

test('Wi-Fi starts the download without consent', async () => {
  const { app } = await enterRegionOnMobileData(90_000_000);

  app.setNetworkStatus(WIFI);
  await app.waitUntilIdle();

  expect(app.getAreaStatus()).toEqual({ kind: 'ready' });
});

test('a large transfer stops and asks when Wi-Fi turns metered', async () => {
  const { host, launchApp } = await createDownloadFixture([]);
  await host.publishPack('US', { sizeBytes: 90_000_000 });
  host.selectResponder = (path) => isPackPath(path) && NETWORK_FAULTS.stallInBody;
  const app = await launchApp();
  await app.downloadRegion('US');
  await waitUntil(() => host.requestPaths.some(isPackPath));

  app.setNetworkStatus(MOBILE_DATA);
  await app.waitUntilIdle();

  expect(app.getRegionStatus('US')).toMatchObject({ kind: 'needsConsent', sizeBytes: 90_000_000 });
  expect(await app.packStorage.listFileNames()).toEqual([]);
});

test('a large neighbor waits for consent while the current region downloads', async () => {
  const { host, launchApp } = await createDownloadFixture(['LI']);
  await host.publishPack('CH', { sizeBytes: 40_000_000 });
  const app = await launchApp({ networkStatus: MOBILE_DATA });

  await app.showView();

  expect(app.getRegionStatus('LI')).toEqual({ kind: 'ready' });
  expect(app.getAreaStatus()).toMatchObject({ kind: 'needsConsent', sizeBytes: 40_000_000 });
});

test('the bytes of a failed attempt count toward the 25 MB', async () => {
  const { host, launchApp } = await createDownloadFixture([]);
  await host.publishPack('US', { sizeBytes: 20_000_000 });
  host.selectResponder = (path) =>
    isPackPath(path) && (({ response }) => response.end(new Uint8Array(6_000_000)));
  const app = await launchApp({ networkStatus: MOBILE_DATA });

  await app.downloadRegion('US');
  await app.waitUntilIdle();

  expect(host.requestPaths.filter(isPackPath)).toHaveLength(1);
  expect(app.getRegionStatus('US')).toMatchObject({ kind: 'needsConsent' });
});
