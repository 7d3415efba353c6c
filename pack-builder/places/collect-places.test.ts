import { type DumpRow, formatDump } from '../../dev/source-files/geonames-tables';
import {
  buildTestPack,
  buildTestPlace,
  createCountryFiles,
  listPointIds,
} from '../test-support/test-packs';

// 0.001° of latitude is 111 m.
const SUMMIT = { name: 'Piz Buin', feature: 'T.MT', latitude: 46.5 };

async function buildPointIds(dumps: Record<string, DumpRow[]>, regionId = 'CH') {
  const files = Object.fromEntries(
    Object.entries(dumps).map(([name, rows]) => [`geonames/${name}.txt`, formatDump(rows)]),
  );
  return listPointIds(await buildTestPack(files, { regionId }));
}

describe('within a country', () => {
  test('summits of the same name 440 m apart become one place', async () => {
    const duplicate = { id: 2, name: 'Piz-Buín', feature: 'T.PK', latitude: 46.496 };

    expect(await buildPointIds({ CH: [{ ...SUMMIT, id: 1 }, duplicate] })).toEqual([1]);
  });

  test('names that differ only in word division are duplicates', async () => {
    const rows = [
      { id: 1, name: 'Aci Trezza' },
      { id: 2, name: 'Acitrezza' },
    ];

    expect(await buildPointIds({ CH: rows })).toEqual([1]);
  });

  test('glaciers of the same name 440 m apart become one place', async () => {
    const glacier = { name: 'Hangfirn', feature: 'H.GLCR' };
    const rows = [
      { ...glacier, id: 1, latitude: 46.5 },
      { ...glacier, id: 2, latitude: 46.504 },
    ];

    expect(await buildPointIds({ CH: rows })).toEqual([1]);
  });

  test.each([
    ['another name', { name: 'Piz Buin Pitschen' }],
    ['another category', { feature: 'P.PPL' }],
    ['a distance of 1.1 km', { latitude: 46.51 }],
  ])('a feature with %s is no duplicate', async (_difference, fields) => {
    const rows = [
      { ...SUMMIT, id: 1 },
      { ...SUMMIT, id: 2, ...fields },
    ];

    expect(await buildPointIds({ CH: rows })).toEqual([1, 2]);
  });

  test('churches of the same name 440 m apart stay separate', async () => {
    const church = { name: 'St. Peter', feature: 'S.CH' };
    const rows = [
      { ...church, id: 1, latitude: 46.5 },
      { ...church, id: 2, latitude: 46.504 },
    ];

    expect(await buildPointIds({ CH: rows })).toEqual([1, 2]);
  });

  test('a chain of namesakes 780 m apart does not collapse into one place', async () => {
    const rows = [46.5, 46.507, 46.514].map((latitude, index) => ({
      ...SUMMIT,
      id: index + 1,
      latitude,
    }));

    expect(await buildPointIds({ CH: rows })).toEqual([1, 3]);
  });

  test('the duplicate with a population keeps its id', async () => {
    const rows = [
      { id: 1, name: 'Zuoz' },
      { id: 2, name: 'Zuoz', population: 1200 },
    ];

    expect(await buildPointIds({ CH: rows })).toEqual([2]);
  });

  test('a merged place takes what it lacks from its duplicate', async () => {
    const rows = [
      { id: 1, name: 'Zuoz', population: 1200 },
      { id: 2, name: 'Zuoz', elevation: 1716 },
    ];

    const place = await buildTestPlace(
      createCountryFiles(rows, [{ id: 2, tag: 'he', name: 'צואוץ' }]),
    );

    expect(place).toMatchObject({ elevationM: 1716, names: { he: 'צואוץ' } });
  });
});

describe('across a border', () => {
  test.each(['AT', 'CH'])(
    'a summit that both countries list has id 1 in the %s pack',
    async (regionId) => {
      const dumps = { AT: [{ ...SUMMIT, id: 1 }], CH: [{ ...SUMMIT, id: 2, latitude: 46.501 }] };

      expect(await buildPointIds(dumps, regionId)).toEqual([1]);
    },
  );

  test('twin towns 780 m apart, each with its own population, stay separate', async () => {
    const dumps = {
      CH: [{ id: 1, name: 'Rheinfelden', latitude: 47.553, population: 10_733 }],
      DE: [{ id: 2, name: 'Rheinfelden', latitude: 47.56, population: 34_674 }],
    };

    expect(await buildPointIds(dumps)).toEqual([1]);
  });

  test("a neighbor's own place is left out", async () => {
    expect(await buildPointIds({ AT: [{ id: 1 }], CH: [{ id: 2 }] })).toEqual([2]);
  });

  test("a neighbor's place that names the country in cc2 is included", async () => {
    const dumps = { AT: [{ id: 1, otherCountryCodes: 'AT,CH' }], CH: [{ id: 2 }] };

    expect(await buildPointIds(dumps)).toEqual([1, 2]);
  });

  test('an id that two dumps list is stored once', async () => {
    const dumps = { AT: [{ id: 1, name: 'Old name', otherCountryCodes: 'CH' }], CH: [{ id: 1 }] };

    expect(await buildPointIds(dumps)).toEqual([1]);
  });

  test('a place of no country is included only when it is near', async () => {
    const dumps = { CH: [{ id: 1 }], 'no-country': [{ id: 2 }, { id: 3, latitude: 10 }] };

    expect(await buildPointIds(dumps)).toEqual([1, 2]);
  });
});
