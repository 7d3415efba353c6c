import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 500 };

/** Uniform in steps of 0.001. `fc.double` would draw nearly every value from very close to 0. */
export function createRangeArbitrary(minimum: number, maximum: number) {
  return fc.integer({ min: minimum * 1000, max: maximum * 1000 }).map((value) => value / 1000);
}

export const viewAnglesArbitrary = fc.record({
  headingDeg: createRangeArbitrary(0, 360),
  pitchDeg: createRangeArbitrary(-90, 90),
  rollDeg: createRangeArbitrary(-180, 180),
});
