import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Small JSON values: one row for each setting, the calibration, the trial and the catalog. */
export const storedValues = sqliteTable('stored_values', {
  key: text('key').primaryKey(),
  json: text('json').notNull(),
});
