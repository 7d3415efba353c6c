import fc from 'fast-check';

import { normalizeSignedAngleDeg } from './angles';
import { computeBearingDeg, computeDestination, computeDistanceM } from './great-circle';

test('a quarter of a meridian is 6,371 km × π / 2', () => {
  const distanceM = computeDistanceM({ latitude: 0, longitude: 9 }, { latitude: 90, longitude: 9 });

  expect(distanceM).toBeCloseTo(10_007_543.4, 0);
});

test('a path across the antimeridian takes the short way', () => {
  const origin = { latitude: 0, longitude: -179.5 };
  const target = { latitude: 0, longitude: 179.5 };

  expect(computeDistanceM(origin, target)).toBeCloseTo(111_194.9, 0);
  expect(computeBearingDeg(origin, target)).toBeCloseTo(270);
});

test('a destination lies at the given distance and bearing', () => {
  const originArbitrary = fc.record({
    latitude: fc.integer({ min: -85, max: 85 }),
    longitude: fc.integer({ min: -180, max: 180 }),
  });
  const legArbitrary = fc.record({
    bearingDeg: fc.integer({ min: 0, max: 359 }),
    distanceM: fc.integer({ min: 10, max: 300_000 }),
  });
  const property = fc.property(originArbitrary, legArbitrary, (origin, leg) => {
    const target = computeDestination(origin, leg);

    expect(computeDistanceM(origin, target)).toBeCloseTo(leg.distanceM);
    expect(normalizeSignedAngleDeg(computeBearingDeg(origin, target) - leg.bearingDeg)).toBeCloseTo(
      0,
    );
  });

  fc.assert(property, { seed: 1 });
});
