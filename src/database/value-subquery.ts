import { type SQL, sql } from 'drizzle-orm';

/** Binds `values` as one JSON array, which is not subject to SQLite's limit on parameter count. */
export function createValueSubquery(values: readonly number[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
