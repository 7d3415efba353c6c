import { getRegionName, listNeighborIds, listRegionTileKeys, REGION_TABLE } from './region-table';
import { searchRegionIds, sortRegionIds } from './search-regions';
import { getTileAt, getTileKey } from '../terrain/tile-coordinates';

test('every region has a name in the script of each language', () => {
  const invalidRegions = REGION_TABLE.filter(
    ({ names }) => !/[a-z]/.test(names.en) || !/[א-ת]/.test(names.he) || !/[ء-ي]/.test(names.ar),
  );

  expect(invalidRegions).toEqual([]);
});

test('an unknown region is named by its code', () => {
  expect(getRegionName('ZZ', 'he')).toBe('ZZ');
});

test.each([
  ['IL', 'Eilat', 29.55, 34.95],
  ['IL', 'Metula', 33.28, 35.58],
  ['IL', 'the sea off Haifa', 32.83, 34.75],
  ['CH', 'Annecy, 35 km from Geneva', 45.9, 6.13],
  ['CH', 'Milan, 42 km from Chiasso', 45.47, 9.19],
  ['FJ', 'Suva', -18.142, 178.441],
  ['FJ', 'Lakeba, east of the antimeridian', -18.21, -178.79],
  ['FJ', 'Rotuma', -12.5, 177.07],
  ['MU', 'Rodrigues', -19.7, 63.42],
  ['PF', 'Bora Bora', -16.5, -151.74],
  ['PT', 'Pico in the Azores', 38.47, -28.4],
  ['SC', 'Mahé', -4.65, 55.45],
])('the terrain of %s includes %s', (regionId, _name, latitude, longitude) => {
  expect(listRegionTileKeys(regionId)).toContain(getTileKey(getTileAt({ latitude, longitude })));
});

test('the terrain of FJ leaves out the open sea on the way to Rotuma', () => {
  const tileKey = getTileKey(getTileAt({ latitude: -14.5, longitude: 177.5 }));

  expect(listRegionTileKeys('FJ')).not.toContain(tileKey);
});

test.each(['US', 'RU', 'FR', 'DE', 'SJ'])('%s is too large for its whole terrain', (regionId) => {
  expect(listRegionTileKeys(regionId)).toBeNull();
});

test('a country in view is a neighbor without a shared border', () => {
  // The Saudi coast begins 20 km from Eilat.
  expect(listNeighborIds('IL')).toContain('SA');
});

test('a sea border hundreds of kilometers from land makes no neighbor', () => {
  expect(listNeighborIds('FJ')).not.toContain('VU');
});

test('the neighbors of CH are the five countries that it borders', () => {
  expect(listNeighborIds('CH')).toEqual(['AT', 'DE', 'FR', 'IT', 'LI']);
});

test.each([
  ['switz', 'CH'],
  ['לבנון', 'LB'],
  ['الاردن', 'JO'],
  ['reunion', 'RE'],
  ['GB', 'GB'],
])('searching for "%s" finds %s', (query, expectedRegionId) => {
  expect(searchRegionIds(query)).toEqual([expectedRegionId]);
});

test('regions sort by their name in the given language', () => {
  expect(sortRegionIds(['CH', 'DE', 'AX'], 'en')).toEqual(['AX', 'DE', 'CH']);
});
