import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LANGUAGES } from './language';

/**
 * Creates an empty pack. It is SQL because Drizzle cannot declare WITHOUT ROWID. The three index
 * tables have no Drizzle definition, because only time-critical raw queries read them.
 */
export const PACK_SCHEMA_SQL = `
CREATE TABLE region (region_id TEXT NOT NULL);
CREATE TABLE places (
  key INTEGER PRIMARY KEY,
  id INTEGER NOT NULL UNIQUE,
  latitude_e5 INTEGER NOT NULL,
  longitude_e5 INTEGER NOT NULL,
  population INTEGER,
  sitelink_count INTEGER NOT NULL,
  elevation_m INTEGER,
  category_index INTEGER NOT NULL,
  name_en TEXT NOT NULL,
  name_he TEXT,
  name_ar TEXT
);
CREATE TABLE place_texts (
  place_key INTEGER,
  language TEXT,
  wiki_title TEXT,
  short_description TEXT,
  is_machine_translated INTEGER NOT NULL,
  PRIMARY KEY (place_key, language)
) WITHOUT ROWID;
CREATE TABLE cells (
  row_index INTEGER,
  column_index INTEGER,
  first_key INTEGER NOT NULL,
  last_key INTEGER NOT NULL,
  PRIMARY KEY (row_index, column_index)
) WITHOUT ROWID;
CREATE TABLE search_terms (
  term TEXT,
  place_key INTEGER,
  PRIMARY KEY (term, place_key)
) WITHOUT ROWID;
CREATE TABLE water_spans (
  row_index INTEGER,
  first_column INTEGER,
  place_id INTEGER,
  last_column INTEGER NOT NULL,
  PRIMARY KEY (row_index, first_column, place_id)
) WITHOUT ROWID;
`;

export const region = sqliteTable('region', { regionId: text('region_id').notNull() });

/** `key` numbers the rows cell by cell, so the places of one cell are adjacent in the file. */
export const places = sqliteTable('places', {
  key: integer('key').primaryKey(),
  id: integer('id').notNull(),
  latitudeE5: integer('latitude_e5').notNull(),
  longitudeE5: integer('longitude_e5').notNull(),
  population: integer('population'),
  sitelinkCount: integer('sitelink_count').notNull(),
  elevationM: integer('elevation_m'),
  categoryIndex: integer('category_index').notNull(),
  nameEn: text('name_en').notNull(),
  nameHe: text('name_he'),
  nameAr: text('name_ar'),
});

/** Has no row for a language in which the place has no title, description or translation. */
export const placeTexts = sqliteTable('place_texts', {
  placeKey: integer('place_key').notNull(),
  language: text('language', { enum: LANGUAGES }).notNull(),
  wikiTitle: text('wiki_title'),
  shortDescription: text('short_description'),
  isMachineTranslated: integer('is_machine_translated', { mode: 'boolean' }).notNull(),
});
