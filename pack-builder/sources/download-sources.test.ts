import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { listAvailableRegionIds } from './data-directory';
import { downloadSources } from './download-sources';
import { readDump } from './dump';
import { formatDump } from '../../dev/source-files/geonames-tables';
import { createTemporaryDirectory } from '../../test/support/temporary-directory';
import { createArchive, createCorruptArchive } from '../test-support/source-files';
import { startSourceHost } from '../test-support/source-host';
import { createTestSession } from '../test-support/test-service';

async function setUpDownload() {
  const host = await startSourceHost();
  const dataDirectory = createTemporaryDirectory();
  const { session } = createTestSession();
  const options = { ...host.urls, dataDirectory, session, reportProgress: () => undefined };
  return {
    host,
    dataDirectory,
    geonamesDirectory: path.join(dataDirectory, 'geonames'),
    downloadCountries: (regionIds?: string[]) => downloadSources({ ...options, regionIds }),
  };
}

test("one country's download includes its names, its neighbors and the outlines", async () => {
  const { host, downloadCountries } = await setUpDownload();

  await downloadCountries(['CH']);

  expect(host.sentPaths).toEqual([
    '/dump/countryInfo.txt',
    '/dump/CH.zip',
    '/dump/alternatenames/CH.zip',
    '/dump/LI.zip',
    '/geojson/ne_50m_lakes.geojson',
  ]);
});

test('every country is downloaded by default', async () => {
  const { dataDirectory, downloadCountries } = await setUpDownload();

  await downloadCountries();

  expect(listAvailableRegionIds(dataDirectory)).toEqual(['CH', 'FJ', 'LI']);
});

test('unchanged files are not transferred again', async () => {
  const { host, downloadCountries } = await setUpDownload();
  await downloadCountries(['CH']);
  host.sentPaths.length = 0;

  await downloadCountries(['CH']);

  expect(host.sentPaths).toEqual([]);
});

test('a changed file replaces the cached one', async () => {
  const { host, dataDirectory, downloadCountries } = await setUpDownload();
  await downloadCountries(['CH']);
  host.content.files['/dump/CH.zip'] = createArchive('CH.txt', formatDump([{ id: 4 }]));
  host.content.lastModified = 'Fri, 02 Jan 2026 00:00:00 GMT';

  await downloadCountries(['CH']);

  expect(await readDump(dataDirectory, 'CH')).toMatchObject([{ id: 4 }]);
});

test('a corrupt archive does not replace the cached one', async () => {
  const { host, dataDirectory, downloadCountries } = await setUpDownload();
  await downloadCountries(['CH']);
  host.content.files['/dump/CH.zip'] = createCorruptArchive('CH.txt', formatDump([{ id: 4 }]));
  host.content.lastModified = 'Fri, 02 Jan 2026 00:00:00 GMT';

  await expect(downloadCountries(['CH'])).rejects.toThrow('CH.zip failed: invalid CRC-32');

  expect(await readDump(dataDirectory, 'CH')).toMatchObject([{ id: 1 }]);
});

test('a corrupt cached archive is fetched again, although the source has not changed', async () => {
  const { dataDirectory, geonamesDirectory, downloadCountries } = await setUpDownload();
  await downloadCountries(['CH']);
  writeFileSync(path.join(geonamesDirectory, 'CH.zip'), 'Not an archive');

  await downloadCountries(['CH']);

  expect(await readDump(dataDirectory, 'CH')).toMatchObject([{ id: 1 }]);
});

test('an interrupted transfer leaves no file', async () => {
  const { host, dataDirectory, downloadCountries } = await setUpDownload();
  host.queuedReplies.push(...Array(5).fill({ body: '#ISO', isInterrupted: true }));

  await expect(downloadCountries()).rejects.toThrow('countryInfo.txt failed');

  const entries = readdirSync(dataDirectory, { recursive: true, withFileTypes: true });
  expect(entries.filter((entry) => entry.isFile())).toEqual([]);
});

test("a captive portal's page does not replace a cached file", async () => {
  const { host, geonamesDirectory, downloadCountries } = await setUpDownload();
  await downloadCountries(['FJ']);
  host.queuedReplies.push(
    ...Array(5).fill({ headers: { 'Content-Type': 'text/html' }, body: '<p>' }),
  );

  await expect(downloadCountries(['FJ'])).rejects.toThrow('HTML page');

  expect(readFileSync(path.join(geonamesDirectory, 'countryInfo.txt'), 'utf8')).toMatch(/^#ISO/);
});

test('an unknown country code is reported', async () => {
  const { downloadCountries } = await setUpDownload();

  await expect(downloadCountries(['UK'])).rejects.toThrow('Unknown country "UK"');
});

test('a missing dump of a named country is an error', async () => {
  const { host, downloadCountries } = await setUpDownload();
  delete host.content.files['/dump/CH.zip'];

  await expect(downloadCountries(['CH'])).rejects.toThrow('CH.zip failed: HTTP status 404');
});
