import {
  type Catalog,
  CATALOG_FILE_NAME,
  catalogSchema,
} from '@camera-place-labeler/contracts/catalog';
import * as v from 'valibot';

import type { AppDatabase } from '@/database/app-database';
import { readStoredValue, writeStoredValue } from '@/database/stored-values';

import type { DownloadContext } from './download-context';
import { fetchResource } from './fetch-resource';

const CATALOG_KEY = 'downloads.catalog';

export async function readCachedCatalog(database: AppDatabase): Promise<Catalog | null> {
  const storedValue = await readStoredValue(database, CATALOG_KEY);
  return v.is(catalogSchema, storedValue) ? storedValue : null;
}

/** Replaces the cached catalog. A malformed body, such as a captive portal's page, keeps it. */
export async function downloadCatalog(
  context: DownloadContext,
  signal: AbortSignal,
): Promise<void> {
  const url = `${context.configuration.packsUrl}/${CATALOG_FILE_NAME}`;
  const body = await fetchResource(context, url, signal);
  const catalog = v.parse(catalogSchema, JSON.parse(new TextDecoder().decode(body)));
  await writeStoredValue(context.database, CATALOG_KEY, catalog);
  context.updateState({ catalog, isCatalogCurrent: true, isCatalogRequested: false });
}
