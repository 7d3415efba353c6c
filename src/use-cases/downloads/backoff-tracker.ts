import type { Failure, FailureScope } from '@/domain/downloads/download-state';

import type { DownloadContext } from './download-context';
import { HttpStatusError } from './fetch-resource';
import { InsufficientSpaceError } from './free-space';

/** With the default timing, the attempts span about two minutes. */
const MAX_ATTEMPT_COUNT = 8;
const MAX_RETRY_DELAY_MS = 600_000;

export type BackoffTracker = ReturnType<typeof createBackoffTracker>;

/** Maintains `failures`: blocks a scope after each failure, for an exponentially growing delay. */
export function createBackoffTracker({
  getState,
  updateState,
  timing,
}: Pick<DownloadContext, 'getState' | 'updateState' | 'timing'>) {
  const timers = new Map<FailureScope, ReturnType<typeof setTimeout>>();

  function setFailure(scope: FailureScope, failure: Failure | undefined): void {
    updateState({ failures: { ...getState().failures, [scope]: failure } });
  }

  function unblockScope(scope: FailureScope): void {
    timers.delete(scope);
    const failure = getState().failures[scope];
    setFailure(scope, failure && { ...failure, isBlocking: false });
  }

  function recordFailure(scope: FailureScope, error: unknown): void {
    const previousFailure = getState().failures[scope];
    // Concurrent tasks that fail together are one attempt.
    if (previousFailure?.isBlocking) {
      return;
    }
    const reason = error instanceof InsufficientSpaceError ? 'noSpace' : 'transfer';
    const attemptCount = (previousFailure?.attemptCount ?? 0) + 1;
    setFailure(scope, { reason, error, attemptCount, isBlocking: true });
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      return;
    }

    const delayMs = Math.max(
      timing.firstRetryDelayMs * 2 ** (attemptCount - 1),
      error instanceof HttpStatusError ? error.retryAfterMs : 0,
    );
    const timer = setTimeout(() => unblockScope(scope), Math.min(delayMs, MAX_RETRY_DELAY_MS));
    timers.set(scope, timer);
  }

  /** A delay that has already started still runs out, because the host may have asked for it. */
  function resetAttempts(scope: FailureScope): void {
    const failure = getState().failures[scope];
    if (failure) {
      setFailure(scope, timers.has(scope) ? { ...failure, attemptCount: 0 } : undefined);
    }
  }

  function clearFailures(): void {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
    updateState({ failures: {}, tileFailureCounts: new Map(), refusedTileKeys: new Set() });
  }

  return { recordFailure, resetAttempts, clearFailures, hasPendingRetry: () => timers.size > 0 };
}
