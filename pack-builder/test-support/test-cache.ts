import { createTemporaryDirectory } from '../../test/support/temporary-directory';
import { type LookupCache, openLookupCache } from '../enrichment/lookup-cache';

const caches: LookupCache[] = [];

afterEach(() => caches.splice(0).forEach((cache) => cache.closeDatabase()));

/** The cache is closed after the test. */
export function openTestCache(cacheDirectory = createTemporaryDirectory()): LookupCache {
  const cache = openLookupCache(cacheDirectory);
  caches.push(cache);
  return cache;
}
