import { formatAlternateNames, formatDump } from '../../dev/source-files/geonames-tables';
import { createArchive, createCorruptArchive } from '../test-support/source-files';
import {
  buildCatalog,
  buildTestPack,
  buildTestPlace,
  createCountryFiles,
  listPointIds,
} from '../test-support/test-packs';

const DUMP = formatDump([{ id: 1, name: 'Zürich' }, { id: 2 }]);
const NAMES = formatAlternateNames([
  { tag: 'he', name: 'ציריך' },
  { tag: 'en', name: 'Zurich', flags: ['preferred'] },
]);

function createTextFiles(transformText = (text: string) => text) {
  return {
    'geonames/CH.txt': transformText(DUMP),
    'geonames/alternatenames/CH.txt': transformText(NAMES),
  };
}

describe('file variants', () => {
  test.each([
    ['CRLF line ends', (text: string) => text.replaceAll('\n', '\r\n')],
    ['a byte order mark', (text: string) => `\ufeff${text}`],
    ['blank lines', (text: string) => `\n${text.replaceAll('\n', '\n \n\n')}`],
    ['no final line end', (text: string) => text.slice(0, -1)],
    ['trimmed trailing tabs', (text: string) => text.replace(/\t+$/gm, '')],
    ['decomposed accents', (text: string) => text.normalize('NFD')],
  ])('text with %s gives the same pack', async (_variant, transformText) => {
    const catalog = await buildCatalog(createTextFiles(transformText));

    expect(catalog).toEqual(await buildCatalog(createTextFiles()));
  });

  test('archives give the same pack as text files', async () => {
    const catalog = await buildCatalog({
      'geonames/CH.zip': createArchive('CH.txt', DUMP),
      'geonames/alternatenames/CH.zip': createArchive('CH.txt', NAMES),
    });

    expect(catalog).toEqual(await buildCatalog(createTextFiles()));
  });

  test('a character that spans two stream chunks is decoded', async () => {
    // Node reads 65,536 bytes at a time, and the comment puts the first byte of "ü" last.
    const comment = `${'#'.repeat(65_536 - '\n1\tZ'.length - 1)}\n`;

    const place = await buildTestPlace({ 'geonames/CH.txt': comment + DUMP });

    expect(place?.names.en).toBe('Zürich');
  });
});

describe('fields', () => {
  test.each([
    ['T.PK', 'mountain'],
    ['P.PPLC', 'city'],
    ['H.LK', 'water'],
    ['S.ANS', 'ruin'],
    ['S.CSTL', 'castle'],
    ['S.MSQE', 'religious'],
    ['S.MNMT', 'monument'],
    ['S.MUS', 'museum'],
    ['L.RESN', 'reserve'],
    ['H.FLLS', 'landmark'],
  ])('feature %s has the category %s', async (feature, expectedCategory) => {
    const place = await buildTestPlace(createCountryFiles([{ id: 1, feature }]));

    expect(place?.category).toBe(expectedCategory);
  });

  test('a feature outside the categories is left out', async () => {
    const pack = await buildTestPack(createCountryFiles([{ id: 1, feature: 'S.HTL' }, { id: 2 }]));

    expect(await listPointIds(pack)).toEqual([2]);
  });

  test.each([
    ['-233', -233],
    ['0', 0],
    ['-9999', null],
    ['', null],
  ])('elevation "%s" is stored as %s', async (elevation, expectedElevationM) => {
    const place = await buildTestPlace(createCountryFiles([{ id: 1, elevation, dem: 750 }]));

    expect(place?.elevationM).toBe(expectedElevationM);
  });

  test('an unpaired quotation mark does not join rows', async () => {
    const pack = await buildTestPack(createCountryFiles([{ id: 1, name: '"Old Mill' }, { id: 2 }]));

    expect(await listPointIds(pack)).toEqual([1, 2]);
  });
});

describe('malformed input', () => {
  test.each([
    [{ id: 'x' }, 'column 1 (geonameid): expected an integer, received "x"'],
    [{ id: 1 }, 'column 1 (geonameid): expected an id that no earlier row has, received "1"'],
    [{ id: 2, name: '' }, 'column 2 (name): expected a name, received ""'],
    [{ id: 2, latitude: '46,5' }, 'column 5 (latitude): expected a decimal number from -90 to 90'],
    [{ id: 2, latitude: '' }, 'column 5 (latitude)'],
    [{ id: 2, longitude: 181 }, 'column 6 (longitude)'],
    [{ id: 2, population: '1,200' }, 'column 15 (population)'],
    [{ id: 2, elevation: '575 m' }, 'column 16 (elevation)'],
    [{ id: 2, name: 'Two\tfields' }, 'column 20: expected 19 tab-separated columns, received 20'],
  ])('row %j is reported with its file, line and column', async (row, expectedMessage) => {
    const files = { 'geonames/CH.txt': `\n${formatDump([{ id: 1 }, row])}` };

    await expect(buildCatalog(files)).rejects.toThrow(`CH.txt: line 3, ${expectedMessage}`);
  });

  test.each([
    ['an empty dump', 'CH.txt', '', /CH\.txt: the dump has no rows/],
    ['Latin-1 text', 'CH.txt', Buffer.from(DUMP, 'latin1'), /CH\.txt: .*utf-8/],
    [
      'a truncated archive',
      'CH.zip',
      createArchive('CH.txt', DUMP).slice(0, -30),
      /CH\.zip: .*truncated/,
    ],
    [
      'a corrupt archive',
      'CH.zip',
      createCorruptArchive('CH.txt', DUMP),
      /CH\.zip: invalid CRC-32/,
    ],
    [
      'an archive of another country',
      'CH.zip',
      createArchive('AT.txt', DUMP),
      /no entry "CH\.txt"/,
    ],
  ])('%s is rejected', async (_fault, fileName, content, expectedMessage) => {
    const files = { [`geonames/${fileName}`]: content };

    await expect(buildCatalog(files)).rejects.toThrow(expectedMessage);
  });
});
