import { type DownloadState, INITIAL_DOWNLOAD_STATE } from '@/domain/downloads/download-state';

import { createBackoffTracker } from './backoff-tracker';
import { DEFAULT_DOWNLOAD_TIMING } from './download-context';
import { HttpStatusError } from './fetch-resource';

jest.useFakeTimers();

function createTracker() {
  let state = INITIAL_DOWNLOAD_STATE;
  const tracker = createBackoffTracker({
    timing: DEFAULT_DOWNLOAD_TIMING,
    getState: () => state,
    updateState: (changes: Partial<DownloadState>) => (state = { ...state, ...changes }),
  });

  /** Records a failure, and returns how long it blocks. */
  function measureDelayMs(error = new Error('Connection reset')): number {
    const startMs = Date.now();
    tracker.recordFailure('terrain', error);
    jest.runAllTimers();
    return state.failures.terrain?.isBlocking ? Infinity : Date.now() - startMs;
  }

  return { ...tracker, measureDelayMs };
}

test('the delay doubles with each failure, and the eighth failure is not retried', () => {
  const { measureDelayMs } = createTracker();

  const delaysMs = Array.from({ length: 8 }, () => measureDelayMs());

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 64_000, Infinity]);
});

test('failures of concurrent transfers count as one attempt', () => {
  const { measureDelayMs, recordFailure } = createTracker();
  recordFailure('terrain', new Error('Connection reset'));
  measureDelayMs();

  expect(measureDelayMs()).toBe(2000);
});

test('a success restores the first delay', () => {
  const { measureDelayMs, resetAttempts } = createTracker();
  measureDelayMs();

  resetAttempts('terrain');

  expect(measureDelayMs()).toBe(1000);
});

test('Retry-After lengthens the delay', () => {
  const error = new HttpStatusError('http://127.0.0.1/10/0/0.png', 429, 30_000);

  expect(createTracker().measureDelayMs(error)).toBe(30_000);
});
