import { computeBoundingBoxes } from './bounding-box';

const ONE_DEGREE_M = 111_195;

test('a box at 60° N is twice as many degrees wide as it is high', () => {
  expect(computeBoundingBoxes({ latitude: 60, longitude: 10 }, ONE_DEGREE_M)).toEqual([
    {
      west: expect.closeTo(8),
      south: expect.closeTo(59),
      east: expect.closeTo(12),
      north: expect.closeTo(61),
    },
  ]);
});

test('a circle across the antimeridian gives one box on each side', () => {
  expect(computeBoundingBoxes({ latitude: 0, longitude: 179.5 }, ONE_DEGREE_M)).toMatchObject([
    { west: expect.closeTo(178.5), east: 180 },
    { west: -180, east: expect.closeTo(-179.5) },
  ]);
});

test('a circle around a pole spans every longitude', () => {
  expect(computeBoundingBoxes({ latitude: 89.5, longitude: 20 }, ONE_DEGREE_M)).toMatchObject([
    { west: -180, east: 180, north: 90 },
  ]);
});
