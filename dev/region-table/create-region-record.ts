import type { Language } from '@camera-place-labeler/contracts/language';
import { encode } from '@googlemaps/polyline-codec';

import type { BoundingBox } from '@/domain/geometry/bounding-box';
import { computeDistanceM } from '@/domain/geometry/great-circle';
import { computePolygonDistanceM, type Ring } from '@/domain/regions/polygon-distance';
import { type RegionRecord, RING_PRECISION } from '@/domain/regions/region-record';
import {
  computeTileBounds,
  getTileKey,
  listTilesInBox,
  type TileCoordinates,
} from '@/domain/terrain/tile-coordinates';

const MAX_WHOLE_REGION_TILE_COUNT = 300;
// A viewer at the border needs the terrain just beyond it.
const TERRAIN_MARGIN_M = 15_000;
// Wider than TERRAIN_MARGIN_M up to 80° of latitude.
const CANDIDATE_MARGIN_DEG = 1;

function computeBox(rings: Ring[], marginDeg = 0): BoundingBox {
  const latitudes = rings.flat().map(([latitude]) => latitude);
  const longitudes = rings.flat().map(([, longitude]) => longitude);
  return {
    west: Math.max(Math.floor(Math.min(...longitudes) - marginDeg), -180),
    south: Math.floor(Math.min(...latitudes) - marginDeg),
    east: Math.min(Math.ceil(Math.max(...longitudes) + marginDeg), 180),
    north: Math.ceil(Math.max(...latitudes) + marginDeg),
  };
}

/** Approximates the tile by its inscribed circle. */
function computeTileDistanceM(tile: TileCoordinates, rings: Ring[]): number {
  const { west, south, east, north } = computeTileBounds(tile);
  const center = { latitude: (south + north) / 2, longitude: (west + east) / 2 };
  const radiusM = computeDistanceM(center, { ...center, latitude: north });
  return computePolygonDistanceM(center, rings) - radiusM;
}

function listTileKeys(polygons: Ring[][]): number[] | null {
  const ownTileKeys = new Set<number>();
  const tileKeys = new Set<number>();
  for (const rings of polygons) {
    for (const tile of listTilesInBox(computeBox(rings, CANDIDATE_MARGIN_DEG))) {
      const distanceM = computeTileDistanceM(tile, rings);
      if (distanceM <= TERRAIN_MARGIN_M) {
        tileKeys.add(getTileKey(tile));
      }
      if (distanceM <= 0) {
        ownTileKeys.add(getTileKey(tile));
      }
      if (ownTileKeys.size > MAX_WHOLE_REGION_TILE_COUNT) {
        return null;
      }
    }
  }
  return [...tileKeys].sort((first, second) => first - second);
}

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
  regionId: string,
  { polygons, neighborIds }: { polygons: Ring[][]; neighborIds: string[] },
): RegionRecord {
  const tileKeys = listTileKeys(polygons);
  return {
    id: regionId,
    names: {
      en: getDisplayName(regionId, 'en'),
      he: getDisplayName(regionId, 'he'),
      ar: getDisplayName(regionId, 'ar'),
    },
    polygons: polygons.map((rings) => ({
      box: computeBox(rings),
      rings: rings.map((ring) => encode(ring, RING_PRECISION)),
    })),
    neighborIds,
    tileRuns: tileKeys && createTileRuns(tileKeys),
  };
}
