import {
  findClosestStepIndex,
  findStepAboveM,
  findStepBelowM,
  listDistanceStepsM,
  moveDistanceBound,
} from './distance-range';
import { DISTANCE_UNITS } from './settings';

test('the kilometer steps include 500 m, 5, 20, 50 and 300 km', () => {
  expect(listDistanceStepsM('maxDistanceM', 'km')).toEqual(
    expect.arrayContaining([500, 5000, 20_000, 50_000, 300_000]),
  );
});

test('the mile steps include 1, 5 and 20 miles', () => {
  // A mile is 1,609.344 m.
  expect(listDistanceStepsM('maxDistanceM', 'mi')).toEqual(
    expect.arrayContaining([1609, 8047, 32_187]),
  );
});

test('a distance between steps has a step on each side', () => {
  const stepsM = [1000, 2000, 3000];

  expect([findStepBelowM(stepsM, 1609), findStepAboveM(stepsM, 1609)]).toEqual([1000, 2000]);
});

test('a distance between steps is shown at the closest one', () => {
  expect(findClosestStepIndex([1000, 2000, 3000], 1609)).toBe(1);
});

test.each([
  ['minDistanceM', 10_000, { minDistanceM: 10_000, maxDistanceM: 20_000 }],
  ['minDistanceM', 20_000, { minDistanceM: 20_000, maxDistanceM: 30_000 }],
  ['maxDistanceM', 2000, { minDistanceM: 1000, maxDistanceM: 2000 }],
] as const)('from 5–20 km, moving %s to %d gives %j', (bound, distanceM, expectedRange) => {
  const range = { minDistanceM: 5000, maxDistanceM: 20_000 };

  expect(moveDistanceBound(range, { bound, distanceM, unit: 'km' })).toEqual(expectedRange);
});

test.each(DISTANCE_UNITS)('every step in %s gives whole meters, 0 ≤ min < max ≤ 300 km', (unit) => {
  const range = { minDistanceM: 5000, maxDistanceM: 20_000 };

  for (const bound of ['minDistanceM', 'maxDistanceM'] as const) {
    for (const distanceM of listDistanceStepsM(bound, unit)) {
      const { minDistanceM, maxDistanceM } = moveDistanceBound(range, { bound, distanceM, unit });

      expect(Number.isInteger(distanceM)).toBe(true);
      expect(minDistanceM).toBeGreaterThanOrEqual(0);
      expect(minDistanceM).toBeLessThan(maxDistanceM);
      expect(maxDistanceM).toBeLessThanOrEqual(300_000);
    }
  }
});
