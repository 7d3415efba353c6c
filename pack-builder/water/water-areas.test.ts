import { queryWaterAreas } from '@/database/pack/water-queries';

import {
  type DumpRow,
  formatCountryInfo,
  formatDump,
} from '../../dev/source-files/geonames-tables';
import { type Box, formatOutlines } from '../test-support/source-files';
import { buildCatalog, buildTestPack, listPointIds, WORLD_BOX } from '../test-support/test-packs';

const LAKES_PATH = 'natural-earth/ne_50m_lakes.geojson';
const SEAS_PATH = 'natural-earth/ne_10m_geography_marine_polys.geojson';

const LAKE = { id: 1, name: 'Lake Sils', feature: 'H.LK', latitude: 46.42, longitude: 9.72 };
// Contains the grid longitudes 9.70, 9.72 and 9.74 at the grid latitude 46.42.
const LAKE_BOX: Box = [9.69, 46.41, 9.75, 46.43];

function buildLakePack(rows: DumpRow[], boxes = [LAKE_BOX]) {
  return buildTestPack({
    'geonames/CH.txt': formatDump(rows),
    [LAKES_PATH]: formatOutlines([
      { name: 'L. Sils', boxes },
      { name: null, boxes },
    ]),
  });
}

function buildSeaPack(
  town: { latitude: number; longitude: number },
  seaRows: DumpRow[],
  boxes: Box[],
) {
  return buildTestPack({
    'geonames/CH.txt': formatDump([{ id: 1, ...town }]),
    'geonames/no-country.txt': formatDump(seaRows),
    [SEAS_PATH]: formatOutlines(boxes.map((box) => ({ name: 'GREAT  SEA', boxes: [box] }))),
  });
}

function createExpectedPoints(longitudes: number[]) {
  return longitudes.map((longitude) => ({
    latitude: expect.closeTo(46.42, 5),
    longitude: expect.closeTo(longitude, 5),
  }));
}

describe('a lake with an outline', () => {
  test('has the grid points inside the outline', async () => {
    const [area] = await queryWaterAreas(await buildLakePack([LAKE]), WORLD_BOX);

    expect(area).toMatchObject({
      place: { id: 1 },
      points: createExpectedPoints([9.7, 9.72, 9.74]),
    });
  });

  test('has no points on an island', async () => {
    const pack = await buildLakePack([LAKE], [LAKE_BOX, [9.715, 46.415, 9.725, 46.425]]);

    const [area] = await queryWaterAreas(pack, WORLD_BOX);

    expect(area.points).toEqual(createExpectedPoints([9.7, 9.74]));
  });

  test('has only the points inside the query box', async () => {
    const box = { west: 9.72, south: 46, east: 9.74, north: 47 };

    const [area] = await queryWaterAreas(await buildLakePack([LAKE]), box);

    expect(area.points).toEqual(createExpectedPoints([9.72]));
  });

  test('is not also a point place', async () => {
    expect(await listPointIds(await buildLakePack([LAKE, { id: 2 }]))).toEqual([2]);
  });

  test('is joined through an alternate name', async () => {
    const pack = await buildLakePack([
      { ...LAKE, name: 'Lej da Segl', untaggedNames: 'Lake Sils' },
    ]);

    const [area] = await queryWaterAreas(pack, WORLD_BOX);

    expect(area.place.names.en).toBe('Lej da Segl');
  });

  test.each([
    ['a distant namesake', { latitude: 47.5 }],
    ['a bay inside it', { name: 'Isola Bay', feature: 'H.BAY' }],
    ['a strait of its name', { name: 'Sils Strait', feature: 'H.STRT' }],
    ['a town of its name', { name: 'Sils', feature: 'P.PPL' }],
  ])('does not absorb %s', async (_feature, fields) => {
    const pack = await buildLakePack([LAKE, { ...LAKE, id: 2, ...fields }]);

    expect(await listPointIds(pack)).toEqual([2]);
  });

  test('takes its surface elevation from the terrain model when none is listed', async () => {
    const [area] = await queryWaterAreas(await buildLakePack([{ ...LAKE, dem: 1797 }]), WORLD_BOX);

    expect(area.place.elevationM).toBe(1797);
  });
});

describe('a sea whose center is far away', () => {
  const town = { latitude: 32.8, longitude: 35 };
  const sea = { id: 2, name: 'Great Sea', feature: 'H.SEA', latitude: 35, longitude: 10 };
  const halves: Box[] = [
    [0, 31, 15, 40],
    [15, 31, 34.95, 40],
  ];

  test('is stored at sea level under its GeoNames name', async () => {
    const areas = await queryWaterAreas(await buildSeaPack(town, [sea], halves), WORLD_BOX);

    expect(areas).toMatchObject([{ place: { id: 2, names: { en: 'Great Sea' }, elevationM: 0 } }]);
  });

  test('has no points far from the country', async () => {
    const pack = await buildSeaPack(town, [sea], halves);

    expect(await queryWaterAreas(pack, { west: 0, south: 31, east: 34.5, north: 40 })).toEqual([]);
  });

  test('is one area when GeoNames lists it twice', async () => {
    const pack = await buildSeaPack(town, [sea, { ...sea, id: 3, longitude: 30 }], halves);

    expect(await queryWaterAreas(pack, WORLD_BOX)).toHaveLength(1);
  });

  test('has points beyond the antimeridian from a town beside it', async () => {
    const pack = await buildSeaPack(
      { latitude: -16.8, longitude: 179.99 },
      [{ ...sea, latitude: -20, longitude: -150 }],
      [[-180, -30, -140, -10]],
    );

    const areas = await queryWaterAreas(pack, { west: -180, south: -17, east: -179.9, north: -16 });

    expect(areas).toHaveLength(1);
  });
});

test('a channel without an outline is not a place', async () => {
  const pack = await buildLakePack([{ id: 1, feature: 'H.CHN' }, { id: 2 }]);

  expect(await listPointIds(pack)).toEqual([2]);
});

test.each([
  ['Gulf of St. Lawrence', 'Gulf of Saint Lawrence'],
  ['Strait of Singapore', 'Singapore Strait'],
  ['Cumberland Sd.', 'Cumberland Sound'],
])('the outline "%s" is joined to the feature "%s"', async (outlineName, name) => {
  const pack = await buildTestPack({
    'geonames/CH.txt': formatDump([{ ...LAKE, name }]),
    [SEAS_PATH]: formatOutlines([{ name: outlineName, boxes: [LAKE_BOX] }]),
  });

  expect(await queryWaterAreas(pack, WORLD_BOX)).toMatchObject([{ place: { id: 1 } }]);
});

describe('a sea that is in neither the no-country dump nor a bordering one', () => {
  const files = {
    'geonames/countryInfo.txt': formatCountryInfo([{ code: 'AU' }, { code: 'NZ' }]),
    'geonames/NZ.txt': formatDump([{ id: 1, latitude: -42.45, longitude: 171.2 }]),
    [SEAS_PATH]: formatOutlines([{ name: 'Tasman Sea', boxes: [[151, -45, 171.1, -30]] }]),
  };

  test("is joined through another country's dump", async () => {
    const sea = { id: 2, name: 'Tasman Sea', feature: 'H.SEA', latitude: -40, longitude: 160 };

    const pack = await buildTestPack(
      { ...files, 'geonames/AU.txt': formatDump([sea]) },
      { regionId: 'NZ' },
    );

    expect(await queryWaterAreas(pack, WORLD_BOX)).toMatchObject([{ place: { id: 2 } }]);
  });

  test('is reported when no dump has it', async () => {
    const reportProgress = jest.fn();

    await buildCatalog(files, { reportProgress });

    expect(reportProgress).toHaveBeenCalledWith(expect.stringContaining('"Tasman Sea": left out'));
  });
});
