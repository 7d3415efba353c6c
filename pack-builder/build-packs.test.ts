import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildCatalog, createCountryFiles } from './test-support/test-packs';
import { formatDump } from '../dev/source-files/geonames-tables';
import { createTemporaryDirectory } from '../test/support/temporary-directory';

const TWO_COUNTRIES = {
  'geonames/AT.txt': formatDump([{ id: 1, name: 'Piz Buin' }]),
  'geonames/CH.txt': formatDump([{ id: 2, name: 'Piz Buin' }, { id: 3 }]),
};

function readPublishedCatalog(outputDirectory: string) {
  return JSON.parse(readFileSync(path.join(outputDirectory, 'catalog.json'), 'utf8'));
}

test('a catalog entry describes its pack file', async () => {
  const outputDirectory = createTemporaryDirectory();

  await buildCatalog(TWO_COUNTRIES, { outputDirectory, regionIds: ['CH'] });

  const [entry] = readPublishedCatalog(outputDirectory).packs;
  const bytes = readFileSync(path.join(outputDirectory, entry.fileName));
  const md5 = createHash('md5').update(bytes).digest('hex');
  expect(entry).toEqual({
    regionId: 'CH',
    fileName: `CH-${md5.slice(0, 12)}.sqlite`,
    formatVersion: 1,
    sizeBytes: bytes.length,
    md5,
    placeCount: 2,
  });
});

test('every country with a dump is built by default', async () => {
  const { packs } = await buildCatalog(TWO_COUNTRIES);

  expect(packs.map((entry) => entry.regionId)).toEqual(['AT', 'CH']);
});

test('the order of the dump rows does not change the pack', async () => {
  const rows = [{ id: 1 }, { id: 2, latitude: 47 }, { id: 3 }];

  const reversedCatalog = await buildCatalog(createCountryFiles([...rows].reverse()));

  expect(reversedCatalog).toEqual(await buildCatalog(createCountryFiles(rows)));
});

test('a pack does not depend on which other countries are built with it', async () => {
  const aloneCatalog = await buildCatalog(TWO_COUNTRIES, { regionIds: ['CH'] });
  const togetherCatalog = await buildCatalog(TWO_COUNTRIES, { regionIds: ['AT', 'CH'] });

  expect(togetherCatalog.packs[1]).toEqual(aloneCatalog.packs[0]);
});

test('a rebuild replaces its own entry and keeps the others', async () => {
  const outputDirectory = createTemporaryDirectory();
  const firstCatalog = await buildCatalog(TWO_COUNTRIES, { outputDirectory });

  await buildCatalog(createCountryFiles([{ id: 3 }]), { outputDirectory });

  expect(readPublishedCatalog(outputDirectory).packs).toEqual([
    firstCatalog.packs[0],
    expect.objectContaining({ regionId: 'CH', placeCount: 1 }),
  ]);
});

test('a build that fails after its first pack leaves the catalog unchanged', async () => {
  const outputDirectory = createTemporaryDirectory();
  const firstCatalog = await buildCatalog(TWO_COUNTRIES, { outputDirectory });
  const brokenFiles = {
    ...TWO_COUNTRIES,
    'geonames/AT.txt': formatDump([{ id: 4 }]),
    'geonames/alternatenames/CH.txt': 'malformed',
  };

  await expect(buildCatalog(brokenFiles, { outputDirectory })).rejects.toThrow('CH.txt');

  expect(readPublishedCatalog(outputDirectory)).toEqual(firstCatalog);
});

test('a corrupt catalog is reported instead of being replaced', async () => {
  const outputDirectory = createTemporaryDirectory({ 'catalog.json': '{"packs": [' });

  await expect(buildCatalog(TWO_COUNTRIES, { outputDirectory })).rejects.toThrow(
    /Cannot read .*catalog\.json/,
  );
});

test('a country without a dump is reported with the expected file names', async () => {
  await expect(buildCatalog(TWO_COUNTRIES, { regionIds: ['FR'] })).rejects.toThrow(
    'expected FR.zip or FR.txt',
  );
});

test('a data directory without a geonames directory is reported', async () => {
  await expect(buildCatalog({})).rejects.toThrow('Missing GeoNames directory');
});
