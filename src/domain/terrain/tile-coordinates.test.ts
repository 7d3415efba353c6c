import fc from 'fast-check';

import { computeTileBounds, getTileAt, listTilesInRange } from './tile-coordinates';
import { computeDestination } from '../geometry/great-circle';

test.each([
  ['the Jungfrau', { latitude: 46.5368, longitude: 7.9626 }, { x: 534, y: 362 }],
  ['the north-west corner of the world', { latitude: 90, longitude: -180 }, { x: 0, y: 0 }],
  ['the south-east corner of the world', { latitude: -90, longitude: 180 }, { x: 1023, y: 1023 }],
])('getTileAt finds the tile of %s', (_, coordinates, expectedTile) => {
  expect(getTileAt(coordinates)).toEqual(expectedTile);
});

test('the middle tile starts at the equator and the prime meridian', () => {
  expect(computeTileBounds({ x: 512, y: 512 })).toMatchObject({
    west: 0,
    north: 0,
    east: 360 / 1024,
  });
});

test('tiles in range are listed nearest first, across the antimeridian too', () => {
  const center = { latitude: -0.02, longitude: 179.99 };

  expect(listTilesInRange(center, 5_000)).toEqual([
    { x: 1023, y: 512 },
    { x: 0, y: 512 },
    { x: 1023, y: 511 },
    { x: 0, y: 511 },
  ]);
});

test('a tile whose corner lies outside the circle is not in range', () => {
  // The corner is 3.1 km away, and both edges 2.2 km.
  expect(listTilesInRange({ latitude: 0.02, longitude: 0.02 }, 2_500)).toHaveLength(3);
});

test('the tiles in range contain every point in range', () => {
  const centerArbitrary = fc.record({
    latitude: fc.integer({ min: -800, max: 800 }).map((tenths) => tenths / 10),
    longitude: fc.constantFrom(-179.9, -70.3, 0, 35.39, 179.9),
  });
  const legArbitrary = fc.record({
    bearingDeg: fc.integer({ min: 0, max: 359 }),
    distanceM: fc.integer({ min: 1, max: 300_000 }),
  });
  const property = fc.property(centerArbitrary, legArbitrary, (center, leg) => {
    const { x, y } = getTileAt(computeDestination(center, leg));

    const tiles = listTilesInRange(center, leg.distanceM * 1.01);

    expect(tiles.some((tile) => tile.x === x && tile.y === y)).toBe(true);
  });

  fc.assert(property, { seed: 1 });
});
