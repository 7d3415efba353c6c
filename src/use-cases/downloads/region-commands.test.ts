import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { OFFLINE } from '../../../dev/fakes/fake-network-monitor';
import { createDownloadFixture } from '../../../test/support/downloads/download-fixture';
import { NETWORK_FAULTS } from '../../../test/support/downloads/network-faults';
import { isPackPath, isTilePath } from '../../../test/support/downloads/test-host';
import { getTestPack } from '../../../test/support/downloads/test-packs';
import { waitUntil } from '../../../test/support/wait-until';

const DAY_MS = 24 * 3_600_000;
const SEATTLE_AREA = {
  placeId: 1,
  names: { en: 'Seattle', he: null, ar: null },
  latitude: 47.62,
  longitude: -122.17,
  radiusM: 5000,
};

function measureDirectoryBytes(directory: string): number {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((fileName) => statSync(path.join(directory, fileName)).size)
    .reduce((totalBytes, sizeBytes) => totalBytes + sizeBytes, 0);
}

describe('Update', () => {
  async function startStalledUpdate() {
    const fixture = await createDownloadFixture(['LI']);
    const app = await fixture.launchApp();
    await app.showView();
    await fixture.host.publishPack('LI', { edition: 2 });
    fixture.host.selectResponder = (requestPath) =>
      isPackPath(requestPath) && NETWORK_FAULTS.stallInBody;
    app.refreshCatalog();
    await app.updateRegion('LI');
    await waitUntil(() => [...app.getState().receivedPackBytes.values()].some(Boolean));
    return { ...fixture, app };
  }

  test('the previous pack stays in use during the transfer', async () => {
    const { app } = await startStalledUpdate();

    expect(app.getRegionStatus('LI')?.kind).toBe('updating');
    expect(await app.readPackEditions()).toEqual({ LI: 1 });
  });

  test('the previous data works offline after the app ends halfway', async () => {
    const { launchApp } = await startStalledUpdate();

    const app = await launchApp({ networkStatus: OFFLINE });
    await app.showView();

    expect(app.getAreaStatus()).toEqual({ kind: 'ready' });
    expect(await app.readPackEditions()).toEqual({ LI: 1 });
  });

  test('a relaunch finishes it and deletes the previous file', async () => {
    const { host, launchApp } = await startStalledUpdate();
    host.selectResponder = () => false;

    const app = await launchApp();
    await app.waitUntilIdle();

    expect(await app.readPackEditions()).toEqual({ LI: 2 });
    expect(await app.packStorage.listFileNames()).toEqual([
      (await getTestPack('LI', 2)).entry.fileName,
    ]);
  });

  test('Cancel leaves the region ready with the previous pack', async () => {
    const { app } = await startStalledUpdate();

    await app.cancelDownload('LI');
    await app.waitUntilIdle();

    expect(app.getRegionStatus('LI')).toEqual({ kind: 'ready' });
    expect(await app.packStorage.listFileNames()).toEqual([
      (await getTestPack('LI', 1)).entry.fileName,
    ]);
  });
});

describe('Cancel', () => {
  test('before the pack has arrived, it removes the region, which does not come back', async () => {
    const { host, launchApp } = await createDownloadFixture(['LI']);
    host.selectResponder = (requestPath) => isPackPath(requestPath) && NETWORK_FAULTS.stallInBody;
    const app = await launchApp();
    void app.showView();
    await waitUntil(() => host.requestPaths.some(isPackPath));

    await app.cancelDownload('LI');
    await app.waitUntilIdle();

    expect(app.getAreaStatus()).toEqual({ kind: 'notDownloaded' });
    expect(await app.packStorage.listFileNames()).toEqual([]);
    expect(await app.listStoredTilePaths()).toEqual([]);
  });

  test('during the terrain, it keeps the pack and the tiles that have arrived', async () => {
    const { host, launchApp } = await createDownloadFixture(['LI']);
    host.selectResponder = (requestPath) =>
      isTilePath(requestPath) && requestPath !== '/10/539/359.png' && NETWORK_FAULTS.stallInBody;
    const app = await launchApp();
    void app.showView();
    await waitUntil(
      () => app.getState().storedTileKeys.size === 1 && Boolean(app.getState().regions[0].pack),
    );

    await app.cancelDownload('LI');
    await app.waitUntilIdle();

    expect(app.getRegionStatus('LI')).toEqual({ kind: 'ready' });
    expect(await app.listStoredTilePaths()).toEqual(['/10/539/359.png']);
  });
});

describe('Delete', () => {
  test('it returns the space to the file system', async () => {
    const { directory, launchApp } = await createDownloadFixture(['LI']);
    const app = await launchApp();
    await app.showView();
    const tileBytes = 256 * 256 * 2;
    expect(measureDirectoryBytes(directory)).toBeGreaterThan(6 * tileBytes);

    await app.deleteRegion('LI');

    expect(measureDirectoryBytes(directory)).toBeLessThan(tileBytes);
  });

  test('it works when the database cannot be written until a file has been deleted', async () => {
    const app = await (await createDownloadFixture(['LI'])).launchApp();
    await app.showView();
    await app.database.run('PRAGMA query_only = ON');
    const { deleteFile } = app.packStorage;
    app.packStorage.deleteFile = async (fileName) => {
      await deleteFile(fileName);
      await app.database.run('PRAGMA query_only = OFF');
    };

    await app.deleteRegion('LI');

    expect(app.getRegionStatus('LI')).toBeNull();
    expect(await app.listStoredTilePaths()).toEqual([]);
  });

  test.each([1, 3, 6])(
    'after %d tiles of a running download, it leaves nothing',
    async (tileCount) => {
      const app = await (await createDownloadFixture(['LI'])).launchApp();
      let deletion: Promise<void> | undefined;
      app.startDownloads({
        onStateChange({ storedTileKeys }) {
          if (storedTileKeys.size >= tileCount) {
            deletion ??= app.deleteRegion('LI');
          }
        },
      });

      await app.showView();
      await deletion;
      await app.waitUntilIdle();

      expect(app.getAreaStatus()).toEqual({ kind: 'notDownloaded' });
      expect(await app.packStorage.listFileNames()).toEqual([]);
      expect(await app.listStoredTilePaths()).toEqual([]);
    },
  );

  test('it keeps the tiles that another region needs', async () => {
    const app = await (await createDownloadFixture(['LI', 'CH'])).launchApp();
    await app.showView({ latitude: 47.14, longitude: 9.53 }, 2000);

    await app.deleteRegion('LI');
    await app.waitUntilIdle();

    expect(await app.listStoredTilePaths()).toEqual(['/10/539/359.png']);
    expect(await app.readPackEditions()).toEqual({ CH: 1 });
  });

  test.each([
    { elapsedDays: 1, expectedKind: 'notDownloaded' },
    { elapsedDays: 31, expectedKind: 'ready' },
  ])('the area is $expectedKind at a launch after $elapsedDays days', async (testCase) => {
    const { launchApp } = await createDownloadFixture(['LI']);
    const firstApp = await launchApp();
    await firstApp.showView();
    await firstApp.deleteRegion('LI');

    const app = await launchApp({ nowMs: testCase.elapsedDays * DAY_MS });
    await app.showView();

    expect(app.getAreaStatus()).toEqual({ kind: testCase.expectedKind });
  });

  test('the user can download the region again at once', async () => {
    const app = await (await createDownloadFixture(['LI'])).launchApp();
    await app.showView();
    await app.readPackEditions();
    await app.deleteRegion('LI');

    await app.downloadRegion('LI');
    await app.waitUntilIdle();

    expect(await app.readPackEditions()).toEqual({ LI: 1 });
  });
});

describe('a large country', () => {
  async function downloadUnitedStates() {
    const app = await (await createDownloadFixture(['US'])).launchApp();
    await app.downloadRegion('US');
    await app.addTerrainArea('US', SEATTLE_AREA);
    await app.waitUntilIdle();
    return app;
  }

  test('it gets terrain only around the chosen place', async () => {
    const app = await downloadUnitedStates();

    expect(await app.listStoredTilePaths()).toEqual(['/10/164/357.png']);
  });

  test('removing the place deletes its terrain', async () => {
    const app = await downloadUnitedStates();

    await app.removeTerrainArea('US', SEATTLE_AREA.placeId);

    expect(await app.listStoredTilePaths()).toEqual([]);
  });

  test('removing a place keeps the terrain that another place shares', async () => {
    const app = await downloadUnitedStates();
    await app.addTerrainArea('US', { ...SEATTLE_AREA, placeId: 2, latitude: 47.63 });

    await app.removeTerrainArea('US', SEATTLE_AREA.placeId);

    expect(await app.listStoredTilePaths()).toEqual(['/10/164/357.png']);
  });
});
