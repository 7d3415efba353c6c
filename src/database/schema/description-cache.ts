import type { Language } from '@camera-place-labeler/contracts/language';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Keyed by article, so a pack update that corrects a place's article never shows the old text. */
export const descriptionCache = sqliteTable(
  'description_cache',
  {
    language: text('language').$type<Language>().notNull(),
    title: text('title').notNull(),
    extract: text('extract').notNull(),
    url: text('url').notNull(),
    fetchedAtMs: integer('fetched_at_ms').notNull(),
  },
  (table) => [primaryKey({ columns: [table.language, table.title] })],
);
