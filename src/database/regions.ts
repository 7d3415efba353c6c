import { and, eq, inArray, sql } from 'drizzle-orm';
import * as v from 'valibot';

import {
  type InstalledPack,
  listAreaTileKeys,
  type Region,
  type RegionRequest,
  type TerrainArea,
} from '@/domain/regions/region';

import type { AppDatabase } from './app-database';
import { regionAreas, regionPacks, regions, regionTiles } from './schema/regions';
import { readStoredValue, writeStoredValue } from './stored-values';
import { createValueSubquery } from './value-subquery';

const DISMISSALS_KEY = 'downloads.dismissalTimesMs';
const dismissalTimesSchema = v.fallback(v.record(v.string(), v.number()), {});

export async function readRegions(database: AppDatabase): Promise<Region[]> {
  const { fileName, sizeBytes, downloadedAtMs } = regionPacks;
  // One JSON array for each region avoids mapping thousands of rows at launch.
  const tileKeysJson = sql<string>`json_group_array(${regionTiles.tileKey})`;
  const [regionRows, tileRows, areaRows] = await database.batch([
    database
      .select({ region: regions, pack: { fileName, sizeBytes, downloadedAtMs } })
      .from(regions)
      .leftJoin(regionPacks, eq(regionPacks.regionId, regions.id)),
    database
      .select({ regionId: regionTiles.regionId, tileKeysJson })
      .from(regionTiles)
      .groupBy(regionTiles.regionId),
    database.select().from(regionAreas),
  ]);

  return regionRows.map(({ region, pack }) => {
    const tileRow = tileRows.find((row) => row.regionId === region.id);
    const requestedTileKeys = JSON.parse(tileRow?.tileKeysJson ?? '[]') as number[];
    const areas = areaRows.filter((row) => row.regionId === region.id);
    return {
      ...region,
      pack,
      areas,
      requestedTileKeys: new Set(requestedTileKeys),
      tileKeys: [...new Set(requestedTileKeys.concat(areas.flatMap(listAreaTileKeys)))],
    };
  });
}

export function listInstalledPacks(
  database: AppDatabase,
): Promise<(InstalledPack & { regionId: string })[]> {
  return database.select().from(regionPacks);
}

function createTileInsertion(database: AppDatabase, { regionId, tileKeys }: RegionRequest) {
  // Without a WHERE clause, SQLite would parse ON CONFLICT as part of a join.
  const rows = sql`SELECT ${regionId}, value FROM ${createValueSubquery(tileKeys)} WHERE 1`;
  return database.insert(regionTiles).select(rows).onConflictDoNothing();
}

export async function writeRegionRequests(
  database: AppDatabase,
  requests: RegionRequest[],
): Promise<void> {
  await database.batch([
    database
      .insert(regions)
      .values(requests.map(({ regionId }) => ({ id: regionId })))
      .onConflictDoNothing(),
    ...requests.map((request) => createTileInsertion(database, request)),
  ]);
}

export async function deleteTileRequests(
  database: AppDatabase,
  { regionId, tileKeys }: RegionRequest,
): Promise<void> {
  const keyRows = createValueSubquery(tileKeys);
  await database
    .delete(regionTiles)
    .where(and(eq(regionTiles.regionId, regionId), inArray(regionTiles.tileKey, keyRows)));
}

export async function writeUpdateRequest(database: AppDatabase, regionId: string): Promise<void> {
  await database.update(regions).set({ isUpdateRequested: true }).where(eq(regions.id, regionId));
}

function createUpdateWithdrawal(database: AppDatabase, regionId: string) {
  return database.update(regions).set({ isUpdateRequested: false }).where(eq(regions.id, regionId));
}

/** Rejects, by the foreign key, when the region has been deleted in the meantime. */
export async function commitRegionPack(
  database: AppDatabase,
  regionId: string,
  pack: InstalledPack,
): Promise<void> {
  await database.batch([
    database
      .insert(regionPacks)
      .values({ regionId, ...pack })
      .onConflictDoUpdate({ target: regionPacks.regionId, set: pack }),
    createUpdateWithdrawal(database, regionId),
  ]);
}

export async function deleteRegionPack(database: AppDatabase, regionId: string): Promise<void> {
  await database.delete(regionPacks).where(eq(regionPacks.regionId, regionId));
}

export async function writeRegionArea(
  database: AppDatabase,
  regionId: string,
  area: TerrainArea,
): Promise<void> {
  await database
    .insert(regionAreas)
    .values({ regionId, ...area })
    .onConflictDoUpdate({
      target: [regionAreas.regionId, regionAreas.placeId],
      set: { radiusM: sql`max(${regionAreas.radiusM}, ${area.radiusM})` },
    });
}

export function deleteRegionAreas(database: AppDatabase, regionId: string, placeIds: number[]) {
  return database
    .delete(regionAreas)
    .where(and(eq(regionAreas.regionId, regionId), inArray(regionAreas.placeId, placeIds)));
}

/** Withdraws the update and the areas of `placeIds`, and leaves only `tileKeys` requested. */
export async function withdrawRegionRequests(
  database: AppDatabase,
  { regionId, tileKeys, placeIds }: RegionRequest & { placeIds: number[] },
): Promise<void> {
  await database.batch([
    createUpdateWithdrawal(database, regionId),
    deleteRegionAreas(database, regionId, placeIds),
    database.delete(regionTiles).where(eq(regionTiles.regionId, regionId)),
    createTileInsertion(database, { regionId, tileKeys }),
  ]);
}

export async function deleteRegionRows(database: AppDatabase, regionId: string): Promise<void> {
  await database.delete(regions).where(eq(regions.id, regionId));
}

export async function readDismissalTimes(database: AppDatabase): Promise<Record<string, number>> {
  return v.parse(dismissalTimesSchema, await readStoredValue(database, DISMISSALS_KEY));
}

export async function writeDismissalTimes(
  database: AppDatabase,
  dismissalTimesMs: Record<string, number>,
): Promise<void> {
  await writeStoredValue(database, DISMISSALS_KEY, dismissalTimesMs);
}
