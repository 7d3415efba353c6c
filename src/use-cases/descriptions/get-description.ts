import type { AppDatabase } from '@/database/app-database';
import {
  type Description,
  readCachedDescription,
  writeCachedDescription,
} from '@/database/description-cache';
import type { WikipediaArticle } from '@/domain/links/wikipedia-urls';
import { computeAgeMs, DAY_MS } from '@/domain/time/durations';
import type { Clock } from '@/services/clock';

import type { SummaryResult, WikipediaClient } from './wikipedia-client';

// Wikimedia counts all installs against one rate limit, so a cached text is rarely refreshed.
const MAX_FRESH_AGE_MS = 30 * DAY_MS;

export type DescriptionResult =
  { status: 'found'; description: Description } | Exclude<SummaryResult, { status: 'found' }>;

export interface DescriptionSources {
  database: AppDatabase;
  wikipediaClient: WikipediaClient;
  clock: Clock;
}

interface DescriptionRequest {
  /** In order of preference. */
  articles: WikipediaArticle[];
  isOnline: boolean;
  signal?: AbortSignal;
}

function isDescriptionFresh({ fetchedAtMs }: Description, nowMs: number): boolean {
  return computeAgeMs(fetchedAtMs, nowMs) < MAX_FRESH_AGE_MS;
}

async function getFreshDescription(
  { database, wikipediaClient, clock }: DescriptionSources,
  { articles, isOnline, signal }: DescriptionRequest,
): Promise<DescriptionResult> {
  for (const article of articles) {
    const cachedDescription = await readCachedDescription(database, article);
    if (cachedDescription && isDescriptionFresh(cachedDescription, clock.getTimeMs())) {
      return { status: 'found', description: cachedDescription };
    }
    if (!isOnline) {
      return { status: 'offline' };
    }

    const summary = await wikipediaClient.fetchSummary(article, signal);
    if (summary.status === 'found') {
      const { extract, url } = summary;
      const description = { ...article, extract, url, fetchedAtMs: clock.getTimeMs() };
      // A full disk must not withhold a text that has already arrived.
      await writeCachedDescription(database, description).catch(() => undefined);
      return { status: 'found', description };
    }
    if (summary.status !== 'missing') {
      return summary;
    }
  }
  return { status: 'missing' };
}

/** Returns the text of the first article that exists. Without Wikipedia, any cached one serves. */
export async function getDescription(
  sources: DescriptionSources,
  request: DescriptionRequest,
): Promise<DescriptionResult> {
  const result = await getFreshDescription(sources, request);
  if (result.status === 'found' || result.status === 'missing') {
    return result;
  }

  for (const article of request.articles) {
    const description = await readCachedDescription(sources.database, article);
    if (description) {
      return { status: 'found', description };
    }
  }
  return result;
}
