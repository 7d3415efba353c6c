import { parseRetryAfterMs } from '@camera-place-labeler/contracts/retry-after';

import { clampNumber } from '@/domain/geometry/clamp';
import { createSummaryUrl, type WikipediaArticle } from '@/domain/links/wikipedia-urls';
import { DAY_MS } from '@/domain/time/durations';
import type { Configuration } from '@/services/configuration';
import { runWithTimeout } from '@/services/run-with-timeout';
import type { Services } from '@/services/services';

import { type ParsedSummary, parseSummary } from './parse-summary';

const TIMEOUT_MS = 8000;
const DEFAULT_RETRY_DELAY_MS = 60_000;
// Place Details retries by itself, so a delay of 0 would become a request loop.
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = DAY_MS;

export type SummaryResult =
  ParsedSummary | { status: 'offline' } | { status: 'rateLimited'; retryDelayMs: number };

export interface WikipediaClient {
  fetchSummary: (article: WikipediaArticle, signal?: AbortSignal) => Promise<SummaryResult>;
}

function createUserAgent({ appVersion, contact }: Configuration): string {
  // A header value allows only printable ASCII.
  return `CameraPlaceLabeler/${appVersion} (${contact})`.replace(/[^ -~]+/g, encodeURIComponent);
}

function computeRetryDelayMs(retryAfter: string | null, nowMs: number): number {
  const delayMs = parseRetryAfterMs(retryAfter, nowMs) ?? DEFAULT_RETRY_DELAY_MS;
  return clampNumber(delayMs, MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
}

/** After a 429, the client sends no request for any article until Retry-After has passed. */
export function createWikipediaClient(
  services: Pick<Services, 'clock' | 'configuration' | 'httpClient'>,
): WikipediaClient {
  const { clock, configuration, httpClient } = services;
  const headers = { Accept: 'application/json', 'User-Agent': createUserAgent(configuration) };
  let rateLimitEndMs = -Infinity;

  return {
    async fetchSummary(article, signal) {
      const remainingDelayMs = rateLimitEndMs - clock.getMonotonicTimeMs();
      if (remainingDelayMs > 0) {
        return { status: 'rateLimited', retryDelayMs: remainingDelayMs };
      }

      const url = createSummaryUrl(configuration.wikipediaUrlTemplate, article);
      const response = await runWithTimeout(
        (requestSignal) => httpClient.getResource({ url, headers, signal: requestSignal }),
        { timeoutMs: TIMEOUT_MS, signal },
      ).catch(() => null);
      if (!response) {
        return { status: 'offline' };
      }

      if (response.status === 429) {
        const retryAfter = response.getHeader('Retry-After');
        const retryDelayMs = computeRetryDelayMs(retryAfter, clock.getTimeMs());
        rateLimitEndMs = clock.getMonotonicTimeMs() + retryDelayMs;
        return { status: 'rateLimited', retryDelayMs };
      }
      if (response.status === 404) {
        return { status: 'missing' };
      }
      return response.status === 200 ? parseSummary(response.body, article) : { status: 'failed' };
    },
  };
}
