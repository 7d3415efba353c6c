import {
  buildTestPack,
  createCountryFiles,
  listPointIds,
} from '@camera-place-labeler/pack-builder/test-support/test-packs';
import fc from 'fast-check';

import { queryPlaces } from './place-queries';

test('the spatial index agrees with a linear scan, in all four hemispheres and on box edges', async () => {
  const degreesArbitrary = fc.integer({ min: -50, max: 50 }).map((hundredths) => hundredths / 100);
  const pairArbitrary = fc.tuple(degreesArbitrary, degreesArbitrary);
  const rows = fc
    .sample(pairArbitrary, { seed: 1, numRuns: 1000 })
    .map(([latitude, longitude], rowIndex) => ({ id: rowIndex + 1, latitude, longitude }));
  const pack = await buildTestPack(createCountryFiles(rows));
  const rangeArbitrary = pairArbitrary.map((pair) => [Math.min(...pair), Math.max(...pair)]);

  await fc.assert(
    fc.asyncProperty(rangeArbitrary, rangeArbitrary, async ([south, north], [west, east]) => {
      const expectedIds = rows
        .filter(({ latitude }) => latitude >= south && latitude < north)
        .filter(({ longitude }) => longitude >= west && longitude < east)
        .map(({ id }) => id);

      expect(await listPointIds(pack, { west, south, east, north })).toEqual(expectedIds);
    }),
    { seed: 2 },
  );
});

test('a place at longitude 180 is in the box that starts at the antimeridian', async () => {
  const pack = await buildTestPack(
    createCountryFiles([{ id: 1, latitude: -16.8, longitude: 180 }]),
  );

  expect(await listPointIds(pack, { west: -180, south: -17, east: -179, north: -16 })).toEqual([1]);
});

test("queryPlaces accepts more ids than SQLite's limit of 32,766 parameters", async () => {
  const pack = await buildTestPack(createCountryFiles([{ id: 39_999 }]));
  const placeIds = Array.from({ length: 40_000 }, (_, index) => index);

  expect(await queryPlaces(pack, placeIds)).toMatchObject([{ id: 39_999 }]);
});
