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
  ['Eilat', 29.55, 34.95],
  ['Metula', 33.28, 35.58],
  ['Tel Aviv', 32.08, 34.78],
  ['the Dead Sea', 31.3, 35.45],
])('the terrain of IL includes %s', (_name, latitude, longitude) => {
  expect(listRegionTileKeys('IL')).toContain(getTileKey(getTileAt({ latitude, longitude })));
});

test.each(['US', 'FR', 'DE'])('%s is too large for its whole terrain', (regionId) => {
  expect(listRegionTileKeys(regionId)).toBeNull();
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
