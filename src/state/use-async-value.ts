import { useCallback, useEffect, useState } from 'react';

type LoadValue<Value> = (signal: AbortSignal) => Promise<Value>;

interface Outcome<Value> {
  loadValue: LoadValue<Value>;
  attemptIndex: number;
  value: Value | undefined;
  hasFailed: boolean;
}

interface AsyncValue<Value> {
  /** While `isLoading`, the value of the previous load. */
  value: Value | undefined;
  isLoading: boolean;
  hasFailed: boolean;
  reloadValue: () => void;
}

/**
 * Runs the memoized `loadValue` whenever it changes, and again in the background whenever
 * `sourceRevision` does. A superseded load is aborted and ignored.
 */
export function useAsyncValue<Value>(
  loadValue: LoadValue<Value>,
  sourceRevision = 0,
): AsyncValue<Value> {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);
  const reloadValue = useCallback(() => setAttemptIndex((index) => index + 1), []);

  useEffect(() => {
    const controller = new AbortController();
    function recordOutcome(value: Value | undefined, hasFailed: boolean) {
      if (!controller.signal.aborted) {
        setOutcome({ loadValue, attemptIndex, value, hasFailed });
      }
    }
    loadValue(controller.signal).then(
      (value) => recordOutcome(value, false),
      () => recordOutcome(undefined, true),
    );
    return () => controller.abort();
  }, [loadValue, attemptIndex, sourceRevision]);

  const isSettled = outcome?.loadValue === loadValue && outcome.attemptIndex === attemptIndex;
  return {
    value: outcome?.value,
    isLoading: !isSettled,
    hasFailed: isSettled && outcome.hasFailed,
    reloadValue,
  };
}
