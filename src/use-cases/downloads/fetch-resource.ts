import { parseRetryAfterMs } from '@camera-place-labeler/contracts/retry-after';

import { runWithTimeout } from '@/services/run-with-timeout';

import type { DownloadContext } from './download-context';

export class HttpStatusError extends Error {
  readonly status: number;
  /** From a Retry-After header; otherwise 0. */
  readonly retryAfterMs: number;

  constructor(url: string, status: number, retryAfterMs: number) {
    super(`Unexpected status for url "${url}": expected 200, received ${status}`);
    this.name = 'HttpStatusError';
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Returns the body of `url`. Rejects on a stall, and with HttpStatusError on any status but 200. */
export async function fetchResource(
  { httpClient, timing, clock }: DownloadContext,
  url: string,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const response = await runWithTimeout(
    (requestSignal, restartTimeout) =>
      httpClient.getResource({ url, signal: requestSignal, onProgress: restartTimeout }),
    { timeoutMs: timing.stallTimeoutMs, signal },
  );
  if (response.status !== 200) {
    const retryAfterMs = parseRetryAfterMs(response.getHeader('Retry-After'), clock.getTimeMs());
    throw new HttpStatusError(url, response.status, retryAfterMs ?? 0);
  }
  return response.body;
}
