import fc from 'fast-check';

import { normalizeBearingDeg, normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from './angles';

const angleArbitrary = fc.double({ min: -10_000, max: 10_000, noNaN: true });

test.each([
  { normalizeAngle: normalizeBearingDeg, minimumDeg: 0 },
  { normalizeAngle: normalizeSignedAngleDeg, minimumDeg: -180 },
])('an angle wraps into the turn from $minimumDeg° and keeps its direction', (testCase) => {
  const property = fc.property(angleArbitrary, (angleDeg) => {
    const normalizedDeg = testCase.normalizeAngle(angleDeg);

    expect(normalizedDeg).toBeGreaterThanOrEqual(testCase.minimumDeg);
    expect(normalizedDeg).toBeLessThan(testCase.minimumDeg + 360);
    expect(Math.cos((normalizedDeg - angleDeg) * RADIANS_PER_DEGREE)).toBeCloseTo(1, 12);
  });

  fc.assert(property, { seed: 1 });
});

test('the difference between bearings on either side of north is the short way round', () => {
  expect(normalizeSignedAngleDeg(10 - 350)).toBe(20);
});
