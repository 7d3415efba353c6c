import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TerrainArea } from '@/domain/regions/region';

/** The regions that have been requested. Status and progress are derived, so they cannot be stale. */
export const regions = sqliteTable('regions', {
  id: text('id').primaryKey(),
  isUpdateRequested: integer('is_update_requested', { mode: 'boolean' }).notNull().default(false),
});

function createRegionIdColumn() {
  return text('region_id')
    .notNull()
    .references(() => regions.id, { onDelete: 'cascade' });
}

/** A row is written only after its file has been verified and renamed. */
export const regionPacks = sqliteTable('region_packs', {
  regionId: createRegionIdColumn().primaryKey(),
  fileName: text('file_name').notNull(),
  sizeBytes: integer('size_bytes').notNull(),
  downloadedAtMs: integer('downloaded_at_ms').notNull(),
});

/** The tiles that a region has requested, whether or not they have arrived. */
export const regionTiles = sqliteTable(
  'region_tiles',
  { regionId: createRegionIdColumn(), tileKey: integer('tile_key').notNull() },
  (table) => [primaryKey({ columns: [table.regionId, table.tileKey] })],
);

export const regionAreas = sqliteTable(
  'region_areas',
  {
    regionId: createRegionIdColumn(),
    placeId: integer('place_id').notNull(),
    names: text('names', { mode: 'json' }).$type<TerrainArea['names']>().notNull(),
    latitude: real('latitude').notNull(),
    longitude: real('longitude').notNull(),
    radiusM: integer('radius_m').notNull(),
  },
  (table) => [primaryKey({ columns: [table.regionId, table.placeId] })],
);
