import fc from 'fast-check';

import type { PositionFix } from './position';
import { acceptSuspectFix, addFix, EMPTY_POSITION_TRACK } from './position-track';

const KILOMETERS_PER_DEGREE = 111.195;
const MINUTE_S = 60;
const HOUR_S = 3600;

function createFix({ northKm = 0, timeS = 0, accuracyM = 5, speedMps = 0 }): PositionFix {
  const latitude = 32 + northKm / KILOMETERS_PER_DEGREE;
  return {
    position: { latitude, longitude: 35, accuracyM, altitudeM: null },
    speedMps,
    timestampMs: timeS * 1000,
  };
}

function createTrack(...fixes: PositionFix[]) {
  return fixes.reduce(addFix, EMPTY_POSITION_TRACK);
}

const FIRST_FIX = createFix({});
const SPOOFED_FIX = createFix({ northKm: 69, timeS: 2 });

describe('a plausible fix is accepted', () => {
  test('the first fix', () => {
    expect(createTrack(FIRST_FIX)).toEqual({ acceptedFix: FIRST_FIX, suspectFix: null });
  });

  test.each([
    ['an 800 m multipath error', {}, { northKm: 0.8, timeS: 1 }],
    ['a GPS fix after a coarse one', { accuracyM: 3000 }, { northKm: 8, timeS: 2 }],
    ['a train ride in the background', {}, { northKm: 50, timeS: 10 * MINUTE_S }],
    ['a flight in the background', {}, { northKm: 2500, timeS: 3 * HOUR_S }],
    ['a minute without fixes in flight', { speedMps: 250 }, { northKm: 15, timeS: MINUTE_S }],
  ])('%s', (_description, origin, destination) => {
    const fix = createFix(destination);

    expect(createTrack(createFix(origin), fix)).toEqual({ acceptedFix: fix, suspectFix: null });
  });

  test('a step across the antimeridian', () => {
    const westFix = { ...FIRST_FIX, position: { ...FIRST_FIX.position, longitude: 179.9999 } };
    const eastFix = { ...FIRST_FIX, position: { ...FIRST_FIX.position, longitude: -179.9999 } };

    expect(createTrack(westFix, eastFix).acceptedFix).toBe(eastFix);
  });

  test('every fix of any journey at up to 320 km/h', () => {
    const legArbitrary = fc.record({
      speedKmh: fc.integer({ min: -320, max: 320 }),
      durationS: fc.nat(HOUR_S),
    });
    fc.assert(
      fc.property(fc.array(legArbitrary, { minLength: 1 }), (legs) => {
        let track = createTrack(FIRST_FIX);
        let northKm = 0;
        let timeS = 0;
        for (const { speedKmh, durationS } of legs) {
          northKm += (speedKmh * durationS) / HOUR_S;
          timeS += durationS;
          track = addFix(track, createFix({ northKm, timeS }));
          expect(track.suspectFix).toBeNull();
        }
      }),
      { seed: 1 },
    );
  });
});

describe('a jump', () => {
  test('of 69 km in 2 s is suspect, and the last position is kept', () => {
    const track = createTrack(FIRST_FIX, SPOOFED_FIX);

    expect(track).toEqual({ acceptedFix: FIRST_FIX, suspectFix: SPOOFED_FIX });
  });

  test('of 69 km after five minutes of jamming is suspect', () => {
    const fix = createFix({ northKm: 69, timeS: 5 * MINUTE_S });

    expect(createTrack(FIRST_FIX, fix).suspectFix).toBe(fix);
  });

  test('stays suspect when it is reported for three hours', () => {
    const laterFixes = Array.from({ length: 180 }, (_, minuteIndex) =>
      createFix({ northKm: 69 + Math.sin(minuteIndex), timeS: (minuteIndex + 1) * MINUTE_S }),
    );

    expect(createTrack(FIRST_FIX, SPOOFED_FIX, ...laterFixes).acceptedFix).toBe(FIRST_FIX);
  });

  test('stays suspect after an hour in the background', () => {
    const fix = createFix({ northKm: 70, timeS: HOUR_S });

    expect(createTrack(FIRST_FIX, SPOOFED_FIX, fix).suspectFix).toBe(fix);
  });

  test('from one spoofed site to another is suspect', () => {
    const firstSiteFix = createFix({ northKm: 69, timeS: HOUR_S });
    const secondSiteFix = createFix({ northKm: -150, timeS: HOUR_S + 2 });

    const track = createTrack(FIRST_FIX, SPOOFED_FIX, firstSiteFix, secondSiteFix);

    expect(track).toEqual({ acceptedFix: FIRST_FIX, suspectFix: secondSiteFix });
  });
});

describe('a suspicion ends', () => {
  test('when the fixes return', () => {
    const fix = createFix({ northKm: 0.1, timeS: MINUTE_S });

    expect(createTrack(FIRST_FIX, SPOOFED_FIX, fix)).toEqual({
      acceptedFix: fix,
      suspectFix: null,
    });
  });

  test('when the viewer has had time to travel elsewhere', () => {
    const fix = createFix({ northKm: -120, timeS: 2 * HOUR_S });

    expect(createTrack(FIRST_FIX, SPOOFED_FIX, fix)).toEqual({
      acceptedFix: fix,
      suspectFix: null,
    });
  });

  test('when the user accepts the suspect fix', () => {
    const track = acceptSuspectFix(createTrack(FIRST_FIX, SPOOFED_FIX));

    expect(track).toEqual({ acceptedFix: SPOOFED_FIX, suspectFix: null });
  });
});

test('accepting without a suspect fix keeps the position', () => {
  expect(acceptSuspectFix(createTrack(FIRST_FIX)).acceptedFix).toBe(FIRST_FIX);
});
