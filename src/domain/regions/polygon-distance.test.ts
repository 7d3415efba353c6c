import { computePolygonDistanceM, type Ring } from './polygon-distance';

function createSquare(south: number, west: number, sizeDeg: number): Ring {
  const [north, east] = [south + sizeDeg, west + sizeDeg];
  return [
    [south, west],
    [south, east],
    [north, east],
    [north, west],
    [south, west],
  ];
}

test('a point inside is at distance 0', () => {
  expect(computePolygonDistanceM({ latitude: 1, longitude: 1 }, [createSquare(0, 0, 2)])).toBe(0);
});

test('the distance to an edge accounts for the convergence of meridians', () => {
  // One degree of longitude at 60° N is half of 111,195 m.
  const distanceM = computePolygonDistanceM({ latitude: 60, longitude: 3 }, [
    createSquare(59, 0, 2),
  ]);

  expect(distanceM).toBeCloseTo(55_597, 0);
});

test('a point in a hole is outside', () => {
  const rings = [createSquare(-5, -5, 10), createSquare(-1, -1, 2)];

  expect(computePolygonDistanceM({ latitude: 0, longitude: 0 }, rings)).toBeCloseTo(111_195, 0);
});
