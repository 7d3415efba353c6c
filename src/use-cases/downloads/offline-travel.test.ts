import { OFFLINE } from '../../../dev/fakes/fake-network-monitor';
import { createDownloadFixture, VADUZ } from '../../../test/support/downloads/download-fixture';

const SEATTLE = { latitude: 47.62, longitude: -122.17 };
/** In CH, 4 km from Vaduz. */
const BUCHS = { latitude: 47.165, longitude: 9.47 };

/** Downloads `regionId` with no position, as a traveler does at home. */
async function prepareRegion(regionId: string) {
  const { launchApp } = await createDownloadFixture(['LI', 'CH', 'AT', 'US']);
  const onlineApp = await launchApp();
  await onlineApp.downloadRegion(regionId);
  await onlineApp.waitUntilIdle();
  return { onlineApp, launchOffline: () => launchApp({ networkStatus: OFFLINE }) };
}

test('a prepared country lists the available neighbors that are not downloaded', async () => {
  const { onlineApp } = await prepareRegion('LI');

  expect(onlineApp.getOverview('LI').missingNeighborEntries).toMatchObject([
    { regionId: 'AT' },
    { regionId: 'CH' },
  ]);
});

test('with the packs of its neighbors, a view of 50 km from the border lacks nothing', async () => {
  const { onlineApp, launchOffline } = await prepareRegion('LI');
  await onlineApp.downloadPacks(['AT', 'CH']);
  await onlineApp.waitUntilIdle();
  const app = await launchOffline();

  await app.showView(VADUZ, 50_000);

  const { storedTileKeys, viewArea } = app.getState();
  expect([...storedTileKeys]).toEqual(expect.arrayContaining(viewArea.tileKeys));
  expect(app.getAreaStatus()).toEqual({ kind: 'ready' });
});

test.each([
  ['at the border without the neighbors', 'LI', VADUZ],
  ['just across the border', 'LI', BUCHS],
  ['in a large country without terrain', 'US', SEATTLE],
])('offline %s, the area is incomplete', async (_description, regionId, position) => {
  const app = await (await prepareRegion(regionId)).launchOffline();

  await app.showView(position);

  expect(app.getAreaStatus()).toEqual({ kind: 'incomplete' });
});

test('a view elsewhere does not drop the pending terrain of a prepared country', async () => {
  const app = await (await createDownloadFixture(['LI', 'US'])).launchApp();
  await app.showView(SEATTLE);

  await app.downloadRegion('LI');
  await app.waitUntilIdle();

  expect(app.getOverview('LI')).toMatchObject({
    status: { kind: 'ready' },
    terrainCoverage: 'whole',
  });
});
