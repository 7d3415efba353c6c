import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import type { Coordinates } from '@/domain/geometry/coordinates';
import { listRegionsInRange } from '@/domain/regions/find-regions';
import { listRegionTileKeys, REGION_TABLE } from '@/domain/regions/region-table';
import { DEFAULT_EYE_HEIGHT_M } from '@/domain/scene/viewpoint';
import { getTileKey, listTilesInRange } from '@/domain/terrain/tile-coordinates';
import { loadScene } from '@/use-cases/scene/load-scene';
import { createTileCache } from '@/use-cases/scene/tile-cache';

import { resolveDataPath } from './data-directory';
import { installLocalData } from '../../dev/node/install-local-data';

const DUMP_REGION_IDS = ['AT', 'CH', 'DE', 'FJ', 'IL', 'IT', 'JO', 'LB', 'LI', 'PS', 'SJ', 'SY'];
/** Serbia and Montenegro, and the Netherlands Antilles: still listed, but dissolved. */
const FORMER_COUNTRY_CODES = ['CS', 'AN'];

function readTowns(regionId: string) {
  const archive = unzipSync(readFileSync(resolveDataPath('geonames', `${regionId}.zip`)));
  return strFromU8(archive[`${regionId}.txt`])
    .split('\n')
    .map((line) => line.split('\t'))
    .filter((columns) => columns[6] === 'P' && Number(columns[14]) >= 500)
    .map((columns) => ({
      regionId,
      name: columns[1],
      latitude: Number(columns[4]),
      longitude: Number(columns[5]),
    }));
}

function listUncoveredTowns(regionId: string, radiusM: number) {
  const tileKeys = new Set(listRegionTileKeys(regionId));
  return readTowns(regionId).filter((town) =>
    listTilesInRange(town, radiusM).some((tile) => !tileKeys.has(getTileKey(tile))),
  );
}

async function loadScenePlaces(center: Coordinates, rangeM: number) {
  const storage = await installLocalData({ dataDirectory: resolveDataPath(), center, rangeM });
  const viewpoint = { ...center, accuracyM: 5, altitudeM: null, eyeHeightM: DEFAULT_EYE_HEIGHT_M };
  const sources = {
    packRegistry: storage.packRegistry,
    tileCache: createTileCache(storage.database),
  };
  const scene = await loadScene(sources, { viewpoint, rangeM });
  await storage.closeStorage();
  return scene.places;
}

test('the region table has exactly the GeoNames countries', () => {
  const countryInfo = readFileSync(resolveDataPath('geonames', 'countryInfo.txt'), 'utf8');
  const countryCodes = countryInfo.match(/^[A-Z]{2}(?=\t)/gm) ?? [];

  expect(REGION_TABLE.map((region) => region.id)).toEqual(
    countryCodes.filter((code) => !FORMER_COUNTRY_CODES.includes(code)).sort(),
  );
});

describe('the towns of the GeoNames dumps', () => {
  const towns = DUMP_REGION_IDS.flatMap(readTowns);

  test('at least 99.7% select their own pack first', () => {
    const matchingTowns = towns.filter((town) => listRegionsInRange(town, 0)[0] === town.regionId);

    expect(towns.length).toBeGreaterThan(20_000);
    expect(matchingTowns.length / towns.length).toBeGreaterThanOrEqual(0.997);
  });

  test('all have their own pack within the default range', () => {
    const unmatchedTowns = towns.filter(
      (town) => !listRegionsInRange(town, 50_000).includes(town.regionId),
    );

    expect(unmatchedTowns).toEqual([]);
  });
});

test.each(['CH', 'AT', 'LI'])(
  'the terrain of %s covers 50 km around each of its towns',
  (regionId) => {
    expect(listUncoveredTowns(regionId, 50_000)).toEqual([]);
  },
);

test.each(['FJ', 'IL', 'LB'])(
  'the terrain of %s covers 20 km of sea off each of its towns',
  (regionId) => {
    expect(listUncoveredTowns(regionId, 20_000)).toEqual([]);
  },
);

test('at Manara the current region is IL, and Lebanese places are visible', async () => {
  const manara = { latitude: 33.196, longitude: 35.545 };

  const scenePlaces = await loadScenePlaces(manara, 50_000);

  const visiblePlaces = scenePlaces.filter(({ visibility }) => visibility === 'visible');
  expect(listRegionsInRange(manara, 50_000)[0]).toBe('IL');
  expect(visiblePlaces.map(({ place }) => place.regionId)).toEqual(
    expect.arrayContaining(['IL', 'LB']),
  );
});

test('in Fiji the scene has places on both sides of the antimeridian', async () => {
  const scenePlaces = await loadScenePlaces({ latitude: -17.5, longitude: 179.9 }, 200_000);

  const longitudeSigns = new Set(scenePlaces.map(({ place }) => Math.sign(place.longitude)));
  expect(longitudeSigns).toEqual(new Set([-1, 1]));
});

test('on Svalbard at 78° N the scene has Longyearbyen', async () => {
  const scenePlaces = await loadScenePlaces({ latitude: 78.25, longitude: 15.47 }, 50_000);

  expect(scenePlaces.map(({ place }) => place.names.en)).toContain('Longyearbyen');
});
