import { eq, sql } from 'drizzle-orm';

import type { AppDatabase } from './app-database';
import { storedValues } from './schema/stored-values';

/** Returns undefined when `key` has no row or malformed JSON. The caller validates the value. */
export async function readStoredValue(database: AppDatabase, key: string): Promise<unknown> {
  const [row] = await database
    .select({ json: storedValues.json, isValid: sql<number>`json_valid(${storedValues.json})` })
    .from(storedValues)
    .where(eq(storedValues.key, key));
  return row?.isValid ? JSON.parse(row.json) : undefined;
}

export async function writeStoredValue(
  database: AppDatabase,
  key: string,
  value: unknown,
): Promise<void> {
  await writeStoredValues(database, { [key]: value });
}

/** Writes every entry of `valuesByKey` in one statement. */
export async function writeStoredValues(
  database: AppDatabase,
  valuesByKey: Record<string, unknown>,
): Promise<void> {
  const rows = Object.entries(valuesByKey).map(([key, value]) => ({
    key,
    json: JSON.stringify(value),
  }));
  await database
    .insert(storedValues)
    .values(rows)
    .onConflictDoUpdate({ target: storedValues.key, set: { json: sql`excluded.json` } });
}
