import { computeElevationAngleDeg } from './elevation-angle';

test('a near target as high as it is far appears at 45°', () => {
  const pair = { observerElevationM: -200, targetElevationM: -100, distanceM: 100 };

  expect(computeElevationAngleDeg(pair)).toBeCloseTo(45, 2);
});

test('a 2,731 m peak at 200 km appears level with an observer at sea level', () => {
  // 0.87 × 200,000² / (2 × 6,371,000) = 2,731 m.
  const pair = { observerElevationM: 0, targetElevationM: 2_731, distanceM: 200_000 };

  expect(computeElevationAngleDeg(pair)).toBeCloseTo(0, 3);
});
