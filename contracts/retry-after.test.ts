import { parseRetryAfterMs } from './retry-after';

const NOW_MS = Date.UTC(2027, 0, 8, 12, 0, 0);

test.each([
  ['120', 120_000],
  ['Fri, 08 Jan 2027 12:00:30 GMT', 30_000],
  ['Fri, 08 Jan 2027 11:00:00 GMT', 0],
  ['soon', null],
  [null, null],
])('Retry-After %s gives the delay %s', (header, expectedDelayMs) => {
  expect(parseRetryAfterMs(header, NOW_MS)).toBe(expectedDelayMs);
});
