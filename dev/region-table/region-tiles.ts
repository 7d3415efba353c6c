import type { BoundingBox } from '@/domain/geometry/bounding-box';
import { computeDistanceM } from '@/domain/geometry/great-circle';
import { computePolygonDistanceM, type Ring } from '@/domain/regions/polygon-distance';
import { DEFAULT_MAX_DISTANCE_M } from '@/domain/settings/settings';
import {
  computeTileBounds,
  getTileFromKey,
  getTileKey,
  listTilesInBox,
} from '@/domain/terrain/tile-coordinates';

import { collectLandTileKeys, readCoastlines } from './land-tiles';

// Wider than DEFAULT_MAX_DISTANCE_M up to 75° of latitude.
const CANDIDATE_MARGIN_DEG = 2;

export interface RegionTiles {
  /** The region's own tiles with land. Its border also encloses open sea, which is left out. */
  landTileKeys: number[];
  /** What a viewer anywhere on its land needs at the default range, across the border too. */
  viewTileKeys: number[];
  /** The tiles whose center is within the default range of the border. */
  nearbyTileKeys: Set<number>;
}

/** Returns the bounding box of `rings`, rounded outward to whole degrees. */
export function computePolygonBox(rings: Ring[], marginDeg = 0): BoundingBox {
  const latitudes = rings.flat().map(([latitude]) => latitude);
  const longitudes = rings.flat().map(([, longitude]) => longitude);
  return {
    west: Math.max(Math.floor(Math.min(...longitudes) - marginDeg), -180),
    south: Math.floor(Math.min(...latitudes) - marginDeg),
    east: Math.min(Math.ceil(Math.max(...longitudes) + marginDeg), 180),
    north: Math.ceil(Math.max(...latitudes) + marginDeg),
  };
}

function measureTile(tileKey: number, polygons: Ring[][]) {
  const { west, south, east, north } = computeTileBounds(getTileFromKey(tileKey));
  const center = { latitude: (south + north) / 2, longitude: (west + east) / 2 };
  return {
    tileKey,
    halfWidthM: computeDistanceM(center, { ...center, latitude: north }),
    distanceM: Math.min(...polygons.map((rings) => computePolygonDistanceM(center, rings))),
  };
}

export function createRegionTileFinder(): (polygons: Ring[][]) => RegionTiles {
  const coastlines = readCoastlines();
  const landTileKeys = collectLandTileKeys(coastlines, 0);
  // A line of sight between two shores is never farther from land than half its length.
  const nearLandTileKeys = collectLandTileKeys(coastlines, DEFAULT_MAX_DISTANCE_M / 2);

  return (polygons) => {
    const candidateTiles = polygons.flatMap((rings) =>
      listTilesInBox(computePolygonBox(rings, CANDIDATE_MARGIN_DEG)),
    );
    const tiles = [...new Set(candidateTiles.map(getTileKey))]
      .filter((tileKey) => nearLandTileKeys.has(tileKey))
      .sort((first, second) => first - second)
      .map((tileKey) => measureTile(tileKey, polygons));
    const listTileKeysWithin = (getLimitM: (halfWidthM: number) => number) =>
      tiles
        .filter((tile) => tile.distanceM <= getLimitM(tile.halfWidthM))
        .map((tile) => tile.tileKey);
    return {
      landTileKeys: listTileKeysWithin((halfWidthM) => halfWidthM).filter((tileKey) =>
        landTileKeys.has(tileKey),
      ),
      viewTileKeys: listTileKeysWithin(
        (halfWidthM) => DEFAULT_MAX_DISTANCE_M + halfWidthM * Math.SQRT2,
      ),
      nearbyTileKeys: new Set(listTileKeysWithin(() => DEFAULT_MAX_DISTANCE_M)),
    };
  };
}

/** The land of each neighbor is in range of the other. They need not share a border. */
export function areRegionsNeighbors(first: RegionTiles, second: RegionTiles): boolean {
  return (
    first.landTileKeys.some((tileKey) => second.nearbyTileKeys.has(tileKey)) &&
    second.landTileKeys.some((tileKey) => first.nearbyTileKeys.has(tileKey))
  );
}
