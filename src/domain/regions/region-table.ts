import type { Language } from '@camera-place-labeler/contracts/language';

import type { RegionRecord } from './region-record';
import generatedTable from './region-table.generated.json';

/** Every GeoNames country. dev/commands/generate-region-table.ts writes the file. */
export const REGION_TABLE: RegionRecord[] = generatedTable;

const REGIONS_BY_ID = new Map(REGION_TABLE.map((region) => [region.id, region]));

/** Returns `regionId` itself for a country that is newer than the table. */
export function getRegionName(regionId: string, language: Language): string {
  return REGIONS_BY_ID.get(regionId)?.names[language] ?? regionId;
}

/** Returns the tiles of the whole region, or null when it is too large to download whole. */
export function listRegionTileKeys(regionId: string): number[] | null {
  const tileRuns = REGIONS_BY_ID.get(regionId)?.tileRuns;
  if (!tileRuns) {
    return null;
  }
  const tileKeys = [];
  for (const { firstKey, count } of tileRuns) {
    for (let offset = 0; offset < count; offset++) {
      tileKeys.push(firstKey + offset);
    }
  }
  return tileKeys;
}

export function listNeighborIds(regionId: string): string[] {
  return REGIONS_BY_ID.get(regionId)?.neighborIds ?? [];
}
