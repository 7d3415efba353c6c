export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation exceeded timeoutMs ${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

interface TimeoutOptions {
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * Aborts `operation` and rejects after `timeoutMs`, or when `signal` aborts. It does not wait for
 * `operation`, because an aborted native request may never settle. An operation that calls
 * `restartTimeout` on progress gets a stall timeout.
 */
export async function runWithTimeout<Result>(
  operation: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
  { timeoutMs, signal }: TimeoutOptions,
): Promise<Result> {
  if (signal?.aborted) {
    throw new Error('Operation was aborted before it started');
  }
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = true;
  let rejectInterruption: (error: Error) => void;
  const interruption = new Promise<never>((_resolve, reject) => {
    rejectInterruption = reject;
  });

  function interruptOperation(error: Error): void {
    rejectInterruption(error);
    controller.abort();
  }

  function abortOperation(): void {
    interruptOperation(new Error('Operation was aborted'));
  }

  function restartTimeout(): void {
    clearTimeout(timer);
    if (isRunning) {
      timer = setTimeout(() => interruptOperation(new TimeoutError(timeoutMs)), timeoutMs);
    }
  }

  signal?.addEventListener('abort', abortOperation);
  restartTimeout();
  try {
    return await Promise.race([interruption, operation(controller.signal, restartTimeout)]);
  } finally {
    isRunning = false;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortOperation);
  }
}
