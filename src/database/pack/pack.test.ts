import path from 'node:path';

import { PACK_FORMAT_VERSION } from '@camera-place-labeler/contracts/pack-format';
import {
  buildTestPack,
  createCountryFiles,
  openTestPack,
} from '@camera-place-labeler/pack-builder/test-support/test-packs';

import { searchPlaces } from '@/use-cases/search/search-places';

import { type Pack, verifyPack } from './pack';
import { queryPlaceDetails, queryPlacePoints, queryPlaces } from './place-queries';
import { queryWaterAreas } from './water-queries';
import { openNodeSqliteConnection } from '../../../dev/node/node-sqlite-connection';

const GALILEE_BOX = { west: 35, south: 32, east: 36, north: 33 };

/** A fixture stands for the packs that phones already hold, so it is never regenerated. */
function openFixture(formatVersion: number): Pack {
  return openTestPack(
    'IL',
    path.join(__dirname, `../../../test/fixtures/pack-format-${formatVersion}.sqlite`),
  );
}

function readSchema(pack: Pack) {
  return pack.connection.queryRows('SELECT sql FROM sqlite_schema ORDER BY name', []);
}

test("the builder's tables equal those of the fixture of the current format", async () => {
  const builtPack = await buildTestPack(createCountryFiles([{ id: 1 }]));

  expect(await readSchema(builtPack)).toEqual(await readSchema(openFixture(PACK_FORMAT_VERSION)));
});

describe('a pack of format 1', () => {
  test('passes verification', async () => {
    await expect(verifyPack(openFixture(1))).resolves.toBeUndefined();
  });

  test('gives the point places in a box', async () => {
    expect(await queryPlacePoints(openFixture(1), GALILEE_BOX)).toEqual([
      { id: 1, category: 'mountain', latitude: 32.687, longitude: 35.39, elevationM: 575 },
      { id: 2, category: 'city', latitude: 32.79, longitude: 35.53, elevationM: -200 },
    ]);
  });

  test('gives each of the ten categories', async () => {
    const places = await queryPlaces(openFixture(1), [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);

    places.sort((first, second) => first.id - second.id);
    expect(places.map((place) => place.category).join(' ')).toBe(
      'mountain city water ruin castle religious monument museum reserve landmark',
    );
  });

  test('gives the details of a place', async () => {
    expect(await queryPlaceDetails(openFixture(1), 1)).toMatchObject({
      regionId: 'IL',
      names: { en: 'Mount Tabor', he: 'הר תבור', ar: 'جبل الطور' },
      population: null,
      sitelinkCount: 1,
      texts: {
        en: {
          wikiTitle: 'Mount Tabor',
          shortDescription: 'hill in the Galilee',
          isMachineTranslated: false,
        },
        he: { wikiTitle: null, shortDescription: null, isMachineTranslated: false },
        ar: { wikiTitle: null, shortDescription: null, isMachineTranslated: true },
      },
    });
  });

  test('gives the water areas in a box', async () => {
    expect(await queryWaterAreas(openFixture(1), GALILEE_BOX)).toMatchObject([
      {
        place: { id: 3, elevationM: -212 },
        points: [
          { latitude: expect.closeTo(32.82), longitude: expect.closeTo(35.58) },
          { latitude: expect.closeTo(32.82), longitude: expect.closeTo(35.6) },
        ],
      },
    ]);
  });

  test.each(['mount tabor', 'mttabor', 'תבור', 'الطور'])('finds "%s"', async (query) => {
    const places = await searchPlaces([openFixture(1)], { query, origin: null, limit: 10 });

    expect(places).toMatchObject([{ id: 1 }]);
  });
});

describe('verifyPack', () => {
  test('rejects the pack of another region', async () => {
    await expect(verifyPack({ ...openFixture(1), regionId: 'LB' })).rejects.toThrow(
      'expected "LB", received "IL"',
    );
  });

  test('rejects another format version', async () => {
    const connection = openNodeSqliteConnection(':memory:');
    await connection.executeScript('PRAGMA user_version = 99');

    await expect(verifyPack({ regionId: 'IL', connection })).rejects.toThrow('received 99');
  });
});
