import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Catalog } from '@camera-place-labeler/contracts/catalog';
import { readCatalog } from '@camera-place-labeler/pack-builder/output/output-directory';
import { listAvailableRegionIds } from '@camera-place-labeler/pack-builder/sources/data-directory';
import {
  listPointIds,
  openTestPack,
} from '@camera-place-labeler/pack-builder/test-support/test-packs';

import type { Pack } from '@/database/pack/pack';
import { queryPlaceDetails } from '@/database/pack/place-queries';
import { queryWaterAreas } from '@/database/pack/water-queries';
import { computeBoundingBoxes } from '@/domain/geometry/bounding-box';
import { searchPlaces } from '@/use-cases/search/search-places';

import { resolveDataPath } from './data-directory';
import { publishCachedPacks } from '../../dev/node/cached-packs';
import { createTemporaryDirectory } from '../support/temporary-directory';

const BUILD_TIMEOUT_MS = 600_000;

let catalog: Catalog;
const packs: Record<string, Pack> = {};

beforeAll(async () => {
  const dataDirectory = resolveDataPath();
  const packDirectory = createTemporaryDirectory();
  await publishCachedPacks({ dataDirectory, packDirectory }, listAvailableRegionIds(dataDirectory));
  catalog = await readCatalog(packDirectory);
  for (const { regionId, fileName } of catalog.packs) {
    packs[regionId] = openTestPack(regionId, path.join(packDirectory, fileName));
  }
}, BUILD_TIMEOUT_MS);

test.each(['CH', 'DE', 'LB'])('the %s pack takes at most 120 bytes a place', (regionId) => {
  const [{ sizeBytes, placeCount }] = catalog.packs.filter((entry) => entry.regionId === regionId);

  expect(sizeBytes / placeCount).toBeLessThanOrEqual(120);
});

test.each(readdirSync(resolveDataPath('visibility')))(
  'merging keeps 99%% of the visible ids of %s',
  async (fileName) => {
    const visibleIds = readFileSync(resolveDataPath('visibility', fileName), 'utf8')
      .split('\n')
      .filter((line) => line.endsWith('\tvisible'))
      .map((line) => Number(line.split('\t')[0]));

    const idLists = await Promise.all(Object.values(packs).map((pack) => listPointIds(pack)));

    const storedIds = new Set(idLists.flat());
    const keptCount = visibleIds.filter((id) => storedIds.has(id)).length;
    expect(keptCount / visibleIds.length).toBeGreaterThanOrEqual(0.99);
  },
);

test.each([
  ['IL', 281184, { en: 'Jerusalem', he: 'ירושלים', ar: 'القدس' }],
  ['IL', 294801, { en: 'Haifa', he: 'חיפה', ar: 'حيفا' }],
  ['LB', 276781, { en: 'Beirut', he: 'ביירות', ar: 'بيروت' }],
  ['IL', 293690, { en: 'Rosh HaAyin', he: 'ראש העין', ar: null }],
  ['IL', 293842, { en: 'Kiryat Gat', he: 'קריית גת', ar: 'كريات جات' }],
  ['LB', 267008, { en: 'Tyre', he: 'צור', ar: 'صور' }],
  ['SY', 173576, { en: 'Latakia', he: 'לטקיה', ar: 'اللاذقية' }],
  ['CH', 2658766, { en: 'S-chanf', he: null, ar: null }],
  ['DE', 2886242, { en: 'Cologne', he: 'קלן', ar: 'كولونيا' }],
])('in %s, place %i has the names %j', async (regionId, placeId, expectedNames) => {
  const place = await queryPlaceDetails(packs[regionId], placeId);

  expect(place?.names).toEqual(expectedNames);
});

test.each([
  ['IL', 'Mediterranean Sea', { latitude: 32.805, longitude: 34.98 }],
  ['IL', 'Mediterranean Sea', { latitude: 32.08, longitude: 34.7665 }],
  ['CH', 'Lake Geneva', { latitude: 46.507, longitude: 6.627 }],
  ['CH', 'Lake Constance', { latitude: 47.566, longitude: 9.379 }],
  ['AT', 'Lake Constance', { latitude: 47.505, longitude: 9.747 }],
  ['FJ', 'South Pacific Ocean', { latitude: -18.16, longitude: 178.44 }],
])('the %s pack has water of %s within 5 km of %j', async (regionId, expectedName, shore) => {
  const [box] = computeBoundingBoxes(shore, 5000);

  const areas = await queryWaterAreas(packs[regionId], box);

  expect(areas.map((area) => area.place.names.en)).toEqual([expectedName]);
});

describe.each([
  ['no position', null],
  ['Mount Tabor', { latitude: 32.687, longitude: 35.39 }],
  ['Piz Nair', { latitude: 46.5063, longitude: 9.7875 }],
  ['Berlin', { latitude: 52.52, longitude: 13.405 }],
])('a search of every pack from %s', (_position, origin) => {
  test.each([
    ['munchen', 2867714],
    ['muenchen', 2867714],
    ["be'er", 295530],
    ['tel-aviv', 293397],
    ['st. moritz', 2658813],
    ['hermon', 169612],
    ['יְרוּשָׁלַיִם', 281184],
    ['بيروت', 276781],
    ['ام الفحم', 293286],
    ['lago di garda', 3176317],
  ])('puts "%s" first', async (query, expectedId) => {
    const [place] = await searchPlaces(Object.values(packs), { query, origin, limit: 10 });

    expect(place).toMatchObject({ id: expectedId });
  });
});
