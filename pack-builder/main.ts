import path from 'node:path';

import { CATALOG_FILE_NAME } from '@camera-place-labeler/contracts/catalog';
import { formatErrorMessage } from '@camera-place-labeler/contracts/error-message';

import { buildPacks } from './build-packs';
import { type CommandOptions, parseCommandLine } from './command-line';
import type { Enricher } from './enrichment/enricher';
import { type LookupCache, openLookupCache } from './enrichment/lookup-cache';
import { createTranslationEnricher } from './enrichment/translation-enricher';
import { createWikidataEnricher } from './enrichment/wikidata-enricher';
import { createHttpSession, type HttpSession } from './http-session';
import { version } from './package.json';
import { downloadSources } from './sources/download-sources';

// Wikimedia allows an identified client 200 requests a minute.
const WIKIDATA_REQUEST_INTERVAL_MS = 300;

function reportProgress(message: string): void {
  console.error(message);
}

function createSession({ contact }: CommandOptions, requestIntervalMs = 0): HttpSession {
  const product = `CameraPlaceLabelerPackBuilder/${version}`;
  const userAgent = contact ? `${product} (${contact})` : product;
  return createHttpSession({ userAgent, requestIntervalMs, reportProgress });
}

function createEnrichers(options: CommandOptions, cache: LookupCache): Enricher[] {
  const enrichers = [];
  if (options.wikidata) {
    const { wikidataApiUrl: apiUrl, wikidataSparqlUrl: sparqlUrl } = options;
    const session = createSession(options, WIKIDATA_REQUEST_INTERVAL_MS);
    enrichers.push(createWikidataEnricher({ apiUrl, sparqlUrl, session, cache }));
  }
  if (options.translateUrl) {
    const serverUrl = options.translateUrl;
    const apiKey = process.env.LIBRETRANSLATE_API_KEY;
    const session = createSession(options);
    enrichers.push(createTranslationEnricher({ serverUrl, apiKey, session, cache }));
  }
  return enrichers;
}

async function runCommand(options: CommandOptions): Promise<void> {
  const { dataDirectory, outputDirectory, regionIds, wikidata, translateUrl } = options;
  if (options.download) {
    await downloadSources({ ...options, session: createSession(options), reportProgress });
  }
  if (!wikidata) {
    reportProgress('Without --wikidata: names and article titles come from GeoNames only');
  }
  if (!translateUrl) {
    reportProgress('Without --translate-url: nothing is machine-translated');
  }

  // Opened only on demand, so that a plain build can read a write-protected data directory.
  const cacheDirectory = options.cacheDirectory ?? path.join(dataDirectory, 'cache');
  const cache = wikidata || translateUrl ? openLookupCache(cacheDirectory) : undefined;
  try {
    const enrichers = cache && createEnrichers(options, cache);
    await buildPacks({ dataDirectory, outputDirectory, regionIds, enrichers, reportProgress });
  } finally {
    cache?.closeDatabase();
  }
  reportProgress(`Wrote ${path.join(outputDirectory, CATALOG_FILE_NAME)}`);
}

runCommand(parseCommandLine(process.argv)).catch((error: unknown) => {
  console.error(`error: ${formatErrorMessage(error)}`);
  process.exitCode = 1;
});
