import { type Catalog, catalogSchema } from '@camera-place-labeler/contracts/catalog';
import * as v from 'valibot';

import type { AppDatabase } from '@/database/app-database';
import { readStoredValue } from '@/database/stored-values';

export const CATALOG_KEY = 'downloads.catalog';
export const ABSENT_TILES_KEY = 'downloads.absentTileTimesMs';
export const DISMISSALS_KEY = 'downloads.dismissalTimesMs';

const cachedCatalogSchema = v.fallback(v.nullable(catalogSchema), null);
const timesSchema = v.fallback(v.record(v.string(), v.number()), {});

export async function readCachedCatalog(database: AppDatabase): Promise<Catalog | null> {
  return v.parse(cachedCatalogSchema, await readStoredValue(database, CATALOG_KEY));
}

/** Reads a record of timestamps, without the entries that precede `earliestTimeMs`. */
export async function readRecentTimes(
  database: AppDatabase,
  key: string,
  earliestTimeMs: number,
): Promise<Record<string, number>> {
  const entries = Object.entries(v.parse(timesSchema, await readStoredValue(database, key)));
  return Object.fromEntries(entries.filter(([, timeMs]) => timeMs >= earliestTimeMs));
}
