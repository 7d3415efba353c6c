import type { Language } from '@camera-place-labeler/contracts/language';
import { encode } from '@googlemaps/polyline-codec';

import type { Ring } from '@/domain/regions/polygon-distance';
import { type RegionRecord, RING_PRECISION } from '@/domain/regions/region-record';

import { computePolygonBox, type RegionTiles } from './region-tiles';

const MAX_WHOLE_REGION_TILE_COUNT = 300;

function createTileRuns(sortedTileKeys: number[]): RegionRecord['tileRuns'] {
  const runs: { firstKey: number; count: number }[] = [];
  for (const tileKey of sortedTileKeys) {
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.firstKey + lastRun.count === tileKey) {
      lastRun.count += 1;
    } else {
      runs.push({ firstKey: tileKey, count: 1 });
    }
  }
  return runs;
}

/** Returns the Unicode CLDR name that Node bundles. */
function getDisplayName(regionId: string, language: Language): string {
  const name = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }).of(regionId);
  if (name === undefined) {
    throw new Error(`No CLDR name for regionId "${regionId}" in language "${language}"`);
  }
  return name;
}

export function createRegionRecord(
  { regionId, polygons, tiles }: { regionId: string; polygons: Ring[][]; tiles: RegionTiles },
  neighborIds: string[],
): RegionRecord {
  const isSmallRegion = tiles.landTileKeys.length <= MAX_WHOLE_REGION_TILE_COUNT;
  return {
    id: regionId,
    names: {
      en: getDisplayName(regionId, 'en'),
      he: getDisplayName(regionId, 'he'),
      ar: getDisplayName(regionId, 'ar'),
    },
    polygons: polygons.map((rings) => ({
      box: computePolygonBox(rings),
      rings: rings.map((ring) => encode(ring, RING_PRECISION)),
    })),
    neighborIds,
    tileRuns: isSmallRegion ? createTileRuns(tiles.viewTileKeys) : null,
  };
}
