import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { queryPlaceDetails } from '@/database/pack/place-queries';

import { readCatalog } from './output/output-directory';
import { startSourceHost } from './test-support/source-host';
import { openTestPack } from './test-support/test-packs';
import { startTranslationService } from './test-support/translation-service';
import { startWikidataService } from './test-support/wikidata-service';
import { formatDump } from '../dev/source-files/geonames-tables';
import { createTemporaryDirectory } from '../test/support/temporary-directory';

const DIRECTORY_OPTIONS = ['--data-directory', 'data', '--output-directory', 'packs'];
const FILES = { 'data/geonames/CH.txt': formatDump([{ id: 1, name: 'Bern' }]) };

/** Runs the command as npm does when the user types it in `userDirectory`. */
function runCommand(userDirectory: string, options: string[], environment = {}) {
  const nodeArguments = ['--import', 'tsx', 'main.ts', ...DIRECTORY_OPTIONS, ...options];
  const env = { ...process.env, ...environment, INIT_CWD: userDirectory };
  return new Promise<{ exitCode: unknown; output: string }>((resolve) => {
    execFile(process.execPath, nodeArguments, { cwd: __dirname, env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

test('--download fetches and builds a country, relative to where the command was typed', async () => {
  const { geonamesUrl, naturalEarthUrl } = (await startSourceHost()).urls;
  const urlOptions = ['--geonames-url', `${geonamesUrl}/`, '--natural-earth-url', naturalEarthUrl];
  const userDirectory = createTemporaryDirectory();

  await runCommand(userDirectory, ['--download', ...urlOptions, 'ch']);

  const catalog = await readCatalog(path.join(userDirectory, 'packs'));
  expect(catalog.packs).toMatchObject([{ regionId: 'CH', placeCount: 1 }]);
});

test('a plain build says that it uses no online source, and uses none', async () => {
  const { url, requests } = await startWikidataService([]);
  const urlOptions = ['geonames', 'natural-earth', 'wikidata-api', 'wikidata-sparql'].map(
    (service) => `--${service}-url=${url}`,
  );
  const userDirectory = createTemporaryDirectory(FILES);

  const result = await runCommand(userDirectory, urlOptions);

  expect(result).toEqual({
    exitCode: 0,
    output: expect.stringMatching(/Without --wikidata.*\nWithout --translate-url/),
  });
  expect(requests).toEqual([]);
  expect(readdirSync(path.join(userDirectory, 'data'))).toEqual(['geonames']);
});

test('--wikidata is applied before --translate-url', async () => {
  const wikidata = await startWikidataService([{ id: 'Q70', geonameId: 1, labels: { he: 'ברן' } }]);
  const translation = await startTranslationService(
    { Bern: { he: 'ברנה', ar: 'برن' } },
    'test-key',
  );
  const userDirectory = createTemporaryDirectory(FILES);
  const options = [
    '--wikidata',
    '--contact=test@example.com',
    `--wikidata-api-url=${wikidata.apiUrl}`,
    `--wikidata-sparql-url=${wikidata.sparqlUrl}`,
    `--translate-url=${translation.url}`,
  ];

  await runCommand(userDirectory, options, { LIBRETRANSLATE_API_KEY: 'test-key' });

  const outputDirectory = path.join(userDirectory, 'packs');
  const [{ fileName }] = (await readCatalog(outputDirectory)).packs;
  const place = await queryPlaceDetails(
    openTestPack('CH', path.join(outputDirectory, fileName)),
    1,
  );
  expect(place?.names).toEqual({ en: 'Bern', he: 'ברן', ar: 'برن' });
});

test.each([
  ['Switzerland', 'Expected a two-letter country code'],
  ['--wikidata', "requires option '--contact <contact>'"],
  ['--translate-url=localhost:5000', 'Expected an http or https URL'],
  ['CH', 'error: Missing GeoNames directory'],
])(
  'the argument %s in an empty directory fails with its cause',
  async (argument, expectedMessage) => {
    const result = await runCommand(createTemporaryDirectory(), [argument]);

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining(expectedMessage) });
  },
);
