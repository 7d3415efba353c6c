import {
  buildTestPack,
  createCountryFiles,
} from '@camera-place-labeler/pack-builder/test-support/test-packs';

import type { Pack } from '@/database/pack/pack';
import type { Coordinates } from '@/domain/geometry/coordinates';

import { searchPlaces } from './search-places';
import { type DumpRow, formatCountryInfo } from '../../../dev/source-files/geonames-tables';

describe('matching', () => {
  const names = [
    'Munich',
    'Be’er Sheva',
    'Tel Aviv',
    'Sankt Moritz',
    'Deir el Qamar',
    'Mount Carmel',
    "L'Aquila",
    'Elba',
  ];
  let pack: Pack;

  beforeAll(async () => {
    pack = await buildTestPack({
      ...createCountryFiles(
        names.map((name, nameIndex) => ({ id: nameIndex + 1, name, population: 1000 })),
        [
          { id: 1, tag: 'de', name: 'München' },
          { id: 1, tag: 'it', name: 'Monaco' },
          { id: 1, tag: 'he', name: 'מינכן' },
          { id: 3, tag: 'ar', name: 'تل أبيب' },
          { id: 5, tag: 'ar', name: 'دير القمر' },
          { id: 6, tag: 'he', name: 'הר הכרמל' },
        ],
      ),
      'geonames/countryInfo.txt': formatCountryInfo([{ code: 'CH', languages: 'de' }]),
    });
  });

  async function searchNames(query: string): Promise<string[]> {
    const places = await searchPlaces([pack], { query, origin: null, limit: 10 });
    return places.map((place) => place.names.en);
  }

  test.each([
    ['munchen', 'Munich'],
    ['MÜN', 'Munich'],
    ["be'er", 'Be’er Sheva'],
    ['tel-aviv', 'Tel Aviv'],
    ['telaviv', 'Tel Aviv'],
    ['aviv te', 'Tel Aviv'],
    ['st. moritz', 'Sankt Moritz'],
    ['saint moritz', 'Sankt Moritz'],
    ['mt carmel', 'Mount Carmel'],
    ['deir al-qamar', 'Deir el Qamar'],
    ['deir el', 'Deir el Qamar'],
    ['aquila', "L'Aquila"],
    ['l’aquila', "L'Aquila"],
    ['כַּרְמֶל', 'Mount Carmel'],
    ['הר הכ', 'Mount Carmel'],
    ['מין', 'Munich'],
    ['تل ابيب', 'Tel Aviv'],
    ['قَمَر', 'Deir el Qamar'],
    ['دير ال', 'Deir el Qamar'],
  ])('"%s" finds %s', async (query, expectedName) => {
    expect(await searchNames(query)).toEqual([expectedName]);
  });

  test('a last word that is an article is also a prefix', async () => {
    expect(await searchNames('el')).toContain('Elba');
  });

  test('every word must match', async () => {
    expect(await searchNames('tel moritz')).toEqual([]);
  });

  test("a name in a language that is neither the app's nor the country's is not indexed", async () => {
    expect(await searchNames('monaco')).toEqual([]);
  });

  test.each(['', '  ', '%', '_', '*', '"', 'm_nich', "x' OR 1=1 --", '\0', '\ud83d'])(
    'the query %j is plain text that matches nothing',
    async (query) => {
      expect(await searchNames(query)).toEqual([]);
    },
  );

  test('a query over 200 characters matches nothing', async () => {
    expect(await searchNames('munich'.padEnd(201))).toEqual([]);
  });

  test('a place that two packs hold is returned once', async () => {
    const places = await searchPlaces([pack, pack], { query: 'elba', origin: null, limit: 10 });

    expect(places).toHaveLength(1);
  });
});

describe('ranking', () => {
  async function searchFirstId(rows: DumpRow[], query: string, origin: Coordinates | null = null) {
    const pack = await buildTestPack(createCountryFiles(rows));
    const [place] = await searchPlaces([pack], { query, origin, limit: 5 });
    return place?.id;
  }

  /** Returns more competitors than a search returns, 2 km apart so that they are not merged. */
  function createCompetingRows(fields: Partial<DumpRow>): DumpRow[] {
    return Array.from({ length: 100 }, (_, index) => ({
      id: index + 1,
      latitude: (40 + index * 0.02).toFixed(2),
      ...fields,
    }));
  }

  test('the best known of many namesakes is first', async () => {
    const rows = [
      ...createCompetingRows({ name: 'Neustadt' }),
      { id: 999, name: 'Neustadt', population: 50_000 },
    ];

    expect(await searchFirstId(rows, 'neu')).toBe(999);
  });

  test('the nearest of many namesakes is first', async () => {
    const rows = [
      ...createCompetingRows({ name: 'Neustadt' }),
      { id: 999, name: 'Neustadt', latitude: 50 },
    ];

    expect(await searchFirstId(rows, 'neu', { latitude: 50.1, longitude: 9.5 })).toBe(999);
  });

  test('nearness is measured across the antimeridian', async () => {
    const rows = [
      ...createCompetingRows({ name: 'Naqara', longitude: 178 }),
      { id: 999, name: 'Naqara', latitude: 41, longitude: -179.9 },
    ];

    expect(await searchFirstId(rows, 'naq', { latitude: 41, longitude: 179.9 })).toBe(999);
  });

  test('a whole name is ahead of many larger places that it is a prefix of', async () => {
    const rows = [
      ...createCompetingRows({ name: 'Auerbach', population: 500 }),
      { id: 999, name: 'Au' },
    ];

    expect(await searchFirstId(rows, 'au')).toBe(999);
  });

  test('a whole name is ahead of many larger places that have it as one word', async () => {
    const rows = [
      ...createCompetingRows({ name: 'Stein am Rhein', population: 200 }),
      { id: 999, name: 'Stein' },
    ];

    expect(await searchFirstId(rows, 'stein')).toBe(999);
  });

  test('a city is ahead of a hamlet whose whole name is its prefix', async () => {
    const rows = [
      { id: 1, name: 'Ham' },
      { id: 2, name: 'Hamburg', population: 1_800_000 },
    ];

    expect(await searchFirstId(rows, 'ham')).toBe(2);
  });

  test('a whole local name is ahead of a larger place that has it as one word', async () => {
    const pack = await buildTestPack(
      createCountryFiles(
        [
          { id: 1, name: 'Kressbronn am Bodensee', population: 8000 },
          { id: 2, name: 'Bodensee', feature: 'H.LK' },
        ],
        [
          { id: 2, tag: 'en', name: 'Lake Constance' },
          { id: 2, tag: 'link', name: 'https://en.wikipedia.org/wiki/Lake_Constance' },
        ],
      ),
    );

    const [place] = await searchPlaces([pack], { query: 'bodensee', origin: null, limit: 5 });

    expect(place?.names.en).toBe('Lake Constance');
  });

  test('one letter finds the best known of many towns', async () => {
    const rows = [
      ...createCompetingRows({ name: 'Neustadt', population: 500 }),
      { id: 999, name: 'Nuremberg', population: 500_000 },
    ];

    expect(await searchFirstId(rows, 'n')).toBe(999);
  });

  test('one letter finds an unknown place when too few well-known ones match', async () => {
    expect(await searchFirstId([{ id: 1, name: 'Piz Nair' }], 'n')).toBe(1);
  });

  test('a name without its "Mount" counts as the whole name', async () => {
    const rows = [
      { id: 1, name: 'Hermon Farm' },
      { id: 2, name: 'Mount Hermon' },
    ];

    expect(await searchFirstId(rows, 'hermon')).toBe(2);
  });
});
