import { setTimeout as sleep } from 'node:timers/promises';

import { formatErrorMessage } from '@camera-place-labeler/contracts/error-message';
import { parseRetryAfterMs } from '@camera-place-labeler/contracts/retry-after';

export interface HttpRequest {
  url: string;
  headers?: Record<string, string>;
  /** Makes the request a POST. */
  jsonBody?: unknown;
  /** Statuses other than 2xx that `readResponse` handles. */
  expectedStatuses?: number[];
}

/** Sends one request at a time to one service. */
export interface HttpSession {
  /** Retries after 429, 5xx and network failures, including those inside `readResponse`. */
  sendRequest: <Result>(
    request: HttpRequest,
    readResponse: (response: Response) => Promise<Result>,
  ) => Promise<Result>;
}

interface SessionOptions {
  userAgent: string;
  /** The pause between a response and the next request. */
  requestIntervalMs: number;
  reportProgress: (message: string) => void;
  waitMs?: (durationMs: number) => Promise<void>;
}

const MAX_ATTEMPT_COUNT = 5;
const FIRST_BACKOFF_MS = 1000;
// The services count requests by the minute.
const RATE_LIMIT_BACKOFF_MS = 60_000;
// A longer Retry-After is a ban, which the operator should see rather than wait out.
const MAX_RETRY_DELAY_MS = 600_000;
const MAX_ERROR_BODY_LENGTH = 200;

class HttpStatusError extends Error {
  readonly status: number;
  readonly retryAfter: string | null;

  constructor(response: Response, body: string) {
    const bodyExcerpt = body.replace(/\s+/g, ' ').slice(0, MAX_ERROR_BODY_LENGTH);
    super(`HTTP status ${response.status} ${bodyExcerpt}`.trim());
    this.status = response.status;
    this.retryAfter = response.headers.get('retry-after');
  }
}

/** Returns Infinity when a retry cannot succeed. */
function computeRetryDelayMs(error: unknown, attemptCount: number): number {
  const backoffMs = FIRST_BACKOFF_MS * 2 ** (attemptCount - 1);
  if (!(error instanceof HttpStatusError)) {
    return backoffMs;
  }
  const retryAfterMs = parseRetryAfterMs(error.retryAfter, Date.now());
  if (error.status === 429) {
    return retryAfterMs ?? RATE_LIMIT_BACKOFF_MS;
  }
  return error.status >= 500 ? (retryAfterMs ?? backoffMs) : Infinity;
}

async function fetchResponse(request: HttpRequest, userAgent: string): Promise<Response> {
  const { url, jsonBody, expectedStatuses = [] } = request;
  const headers = { 'User-Agent': userAgent, ...request.headers };
  const response = await (jsonBody === undefined
    ? fetch(url, { headers })
    : fetch(url, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify(jsonBody),
      }));
  if (!response.ok && !expectedStatuses.includes(response.status)) {
    throw new HttpStatusError(response, await response.text());
  }
  return response;
}

export function createHttpSession(options: SessionOptions): HttpSession {
  const { userAgent, requestIntervalMs, reportProgress, waitMs = sleep } = options;
  let nextDelayMs = 0;
  return {
    async sendRequest(request, readResponse) {
      const { origin, pathname } = new URL(request.url);
      for (let attemptCount = 1; ; attemptCount++) {
        await waitMs(nextDelayMs);
        nextDelayMs = requestIntervalMs;
        try {
          return await readResponse(await fetchResponse(request, userAgent));
        } catch (error) {
          const message = `Request to ${origin}${pathname} failed: ${formatErrorMessage(error)}`;
          const retryDelayMs = computeRetryDelayMs(error, attemptCount);
          if (attemptCount === MAX_ATTEMPT_COUNT || retryDelayMs > MAX_RETRY_DELAY_MS) {
            throw new Error(message);
          }
          nextDelayMs = Math.max(retryDelayMs, requestIntervalMs);
          reportProgress(`  ${message}; retrying in ${Math.ceil(nextDelayMs / 1000)} s`);
        }
      }
    },
  };
}
