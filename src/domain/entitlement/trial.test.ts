import fc from 'fast-check';

import { advanceTrial, countTrialDaysLeft, startTrial } from './trial';

const DAY_MS = 86_400_000;
const INSTALL_TIME_MS = Date.UTC(2027, 0, 1);

/** Returns the days left after one launch at each clock reading, given in days since the install. */
function countDaysLeftAfterLaunches(clockDays: number[]): number {
  let trial = startTrial(INSTALL_TIME_MS);
  for (const clockDay of clockDays) {
    const clockTimeMs = INSTALL_TIME_MS + clockDay * DAY_MS;
    trial = advanceTrial(trial, { clockTimeMs, monotonicElapsedMs: 0 });
  }
  return countTrialDaysLeft(trial);
}

test.each([
  [0, 7],
  [0.999, 7],
  [1, 6],
  [6.999, 1],
  [7, 0],
  [30, 0],
])('after %d days, %d are left', (clockDay, expectedDaysLeft) => {
  expect(countDaysLeftAfterLaunches([clockDay])).toBe(expectedDaysLeft);
});

describe('a clock that is set back', () => {
  test('does not restore an expired trial', () => {
    expect(countDaysLeftAfterLaunches([8, 1])).toBe(0);
  });

  test('does not freeze the trial', () => {
    // 2 days before the change, and 3 after it.
    expect(countDaysLeftAfterLaunches([2, -100, -99, -97])).toBe(2);
  });

  test('costs nothing when it is corrected', () => {
    // 2 days before the change, and 1 before the correction.
    expect(countDaysLeftAfterLaunches([2, -100, -99, 3])).toBe(4);
  });

  test('costs nothing when the correction falls an hour short', () => {
    expect(countDaysLeftAfterLaunches([2, -100, 2 - 1 / 24])).toBe(5);
  });

  test('costs nothing when the year is corrected before the day', () => {
    expect(countDaysLeftAfterLaunches([2, -373, -8, 2])).toBe(5);
  });

  test('counts the true time when it is corrected between two launches', () => {
    expect(countDaysLeftAfterLaunches([2, -100, 5])).toBe(2);
  });

  test('does not stop monotonic time from counting', () => {
    const reading = { clockTimeMs: INSTALL_TIME_MS, monotonicElapsedMs: 2 * DAY_MS };

    expect(countTrialDaysLeft(advanceTrial(startTrial(INSTALL_TIME_MS), reading))).toBe(5);
  });
});

describe('a clock that is set forward', () => {
  test('spends the skipped days, and the rest count normally after its correction', () => {
    // 3 days seen, and 1 after the correction.
    expect(countDaysLeftAfterLaunches([3, 0, 1])).toBe(3);
  });

  test('before the install still gives 7 days after its correction', () => {
    expect(countDaysLeftAfterLaunches([-365, -359])).toBe(1);
    expect(countDaysLeftAfterLaunches([-365, -358])).toBe(0);
  });
});

test('time that both clocks report counts once', () => {
  const reading = { clockTimeMs: INSTALL_TIME_MS + DAY_MS, monotonicElapsedMs: DAY_MS };

  expect(countTrialDaysLeft(advanceTrial(startTrial(INSTALL_TIME_MS), reading))).toBe(6);
});

test('no clock reading increases the days left', () => {
  const clockDayArbitrary = fc.double({ min: -20, max: 8, noNaN: true });
  fc.assert(
    fc.property(fc.array(clockDayArbitrary), clockDayArbitrary, (clockDays, nextClockDay) => {
      expect(countDaysLeftAfterLaunches([...clockDays, nextClockDay])).toBeLessThanOrEqual(
        countDaysLeftAfterLaunches(clockDays),
      );
    }),
  );
});
