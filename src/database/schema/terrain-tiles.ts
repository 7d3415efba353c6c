import { customType, integer, primaryKey, sqliteTable } from 'drizzle-orm/sqlite-core';

// Drizzle's blob() requires Buffer, which Hermes does not have.
const createBytesColumn = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

export const terrainTiles = sqliteTable(
  'terrain_tiles',
  {
    z: integer('z').notNull(),
    x: integer('x').notNull(),
    y: integer('y').notNull(),
    fetchedAtMs: integer('fetched_at_ms').notNull(),
    /** Cleaned elevations in meters: 256 × 256 little-endian Int16 values, north row first. */
    bytes: createBytesColumn('bytes').notNull(),
  },
  (table) => [primaryKey({ columns: [table.z, table.x, table.y] })],
);
