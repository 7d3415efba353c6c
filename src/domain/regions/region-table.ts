import type { Language } from '@camera-place-labeler/contracts/language';

import type { RegionRecord } from './region-record';
import generatedTable from './region-table.generated.json';

/** Every GeoNames country. dev/commands/generate-region-table.ts writes the file. */
export const REGION_TABLE: RegionRecord[] = generatedTable;

function findRegionRecord(regionId: string): RegionRecord | undefined {
  return REGION_TABLE.find((region) => region.id === regionId);
}

/** Returns `regionId` itself for a country that is newer than the table. */
export function getRegionName(regionId: string, language: Language): string {
  return findRegionRecord(regionId)?.names[language] ?? regionId;
}

/** Returns the tiles of the whole region, or null when it is too large to download whole. */
export function listRegionTileKeys(regionId: string): number[] | null {
  const tileKeys = findRegionRecord(regionId)?.tileRuns?.flatMap(({ firstKey, count }) =>
    Array.from({ length: count }, (_value, offset) => firstKey + offset),
  );
  return tileKeys ?? null;
}

export function listNeighborIds(regionId: string): string[] {
  return findRegionRecord(regionId)?.neighborIds ?? [];
}
