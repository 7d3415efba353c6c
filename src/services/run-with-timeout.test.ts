import { runWithTimeout, TimeoutError } from './run-with-timeout';

jest.useFakeTimers();

function createPendingOperation() {
  return jest.fn((_signal: AbortSignal, _restartTimeout: () => void) => new Promise(() => {}));
}

test('a finished operation gives its result and leaves no timer', async () => {
  expect(await runWithTimeout(async () => 'result', { timeoutMs: 1000 })).toBe('result');
  expect(jest.getTimerCount()).toBe(0);
});

test('an operation that never settles is aborted and rejects with TimeoutError', async () => {
  const operation = createPendingOperation();
  const result = runWithTimeout(operation, { timeoutMs: 1000 });

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toBeInstanceOf(TimeoutError);
  expect(operation.mock.calls[0][0].aborted).toBe(true);
});

test('a slow operation that reports progress outlasts timeoutMs', async () => {
  const result = runWithTimeout(
    async (signal, restartTimeout) => {
      jest.advanceTimersByTime(900);
      restartTimeout();
      jest.advanceTimersByTime(900);
      return { isAborted: signal.aborted };
    },
    { timeoutMs: 1000 },
  );

  expect(await result).toEqual({ isAborted: false });
});

test('an abort by the caller rejects without waiting for the operation', async () => {
  const controller = new AbortController();
  const result = runWithTimeout(createPendingOperation(), {
    timeoutMs: 1000,
    signal: controller.signal,
  });

  controller.abort();

  await expect(result).rejects.toThrow('Operation was aborted');
});

test('an operation does not start when the signal has already aborted', async () => {
  const operation = createPendingOperation();

  const result = runWithTimeout(operation, { timeoutMs: 1000, signal: AbortSignal.abort() });

  await expect(result).rejects.toThrow('aborted');
  expect(operation).not.toHaveBeenCalled();
});
