import { mkdir, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { OFFLINE } from '../../../dev/fakes/fake-network-monitor';
import { openNodeSqliteConnection } from '../../../dev/node/node-sqlite-connection';
import { createDownloadFixture } from '../../../test/support/downloads/download-fixture';
import { getTestPack } from '../../../test/support/downloads/test-packs';
import { waitUntil } from '../../../test/support/wait-until';

async function changeFormatVersion(filePath: string): Promise<void> {
  const connection = openNodeSqliteConnection(filePath);
  await connection.executeScript('PRAGMA user_version = 999');
  await connection.closeConnection();
}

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

test.each([
  ['truncated', (filePath: string) => truncate(filePath, 5000)],
  ['empty', (filePath: string) => truncate(filePath, 0)],
  ['not a database', (filePath: string) => writeFile(filePath, new Uint8Array(8192))],
  ['in another format', changeFormatVersion],
])('an installed pack that is %s is downloaded again', async (_description, damageFile) => {
  const { directory, launchApp } = await createDownloadFixture(['US']);
  const { entry } = await getTestPack('US');
  const firstApp = await launchApp();
  await firstApp.downloadRegion('US');
  await firstApp.waitUntilIdle();
  await damageFile(path.join(directory, 'packs', entry.fileName));

  const app = await launchApp();
  await app.waitUntilIdle();

  expect(await app.packStorage.computeMd5(entry.fileName)).toBe(entry.md5);
  expect(await app.readPackEditions()).toEqual({ US: 1 });
});

test('a pack that cannot be opened for another reason stays installed', async () => {
  const { directory, launchApp } = await createDownloadFixture(['LI']);
  await (await launchApp()).showView();
  const packPath = path.join(directory, 'packs', (await getTestPack('LI')).entry.fileName);
  // Opening a directory gives an I/O error.
  await rm(packPath);
  await mkdir(packPath);

  const app = await launchApp({ networkStatus: OFFLINE });

  expect(app.getRegionStatus('LI')).toEqual({ kind: 'ready' });
});

test('a download that gave up for lack of space continues after Delete', async () => {
  const app = await (await createDownloadFixture(['DE', 'US'])).launchApp();
  await app.downloadRegion('DE');
  await app.waitUntilIdle();
  app.packStorage.getFreeBytes = async () =>
    (await app.packStorage.listFileNames()).length > 0 ? 0 : 1e9;
  await app.downloadRegion('US');
  await app.waitUntilIdle();
  expect(app.getRegionStatus('US')).toEqual({ kind: 'failed', reason: 'noSpace' });

  await app.deleteRegion('DE');
  await app.waitUntilIdle();

  expect(await app.readPackEditions()).toEqual({ US: 1 });
});

test('a disk that fills up during a transfer is reported as full at the first failure', async () => {
  const app = await (await createDownloadFixture(['US'])).launchApp({ firstRetryDelayMs: 60_000 });
  app.packStorage.downloadFile = async () => {
    app.packStorage.getFreeBytes = async () => 0;
    throw new Error('ENOSPC: no space left on device');
  };

  await app.downloadRegion('US');
  await waitUntil(() => Object.keys(app.getState().failures).length > 0);

  expect(app.getRegionStatus('US')).toEqual({ kind: 'failed', reason: 'noSpace' });
});
