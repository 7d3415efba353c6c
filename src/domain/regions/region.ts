import { listRegionTileKeys } from './region-table';
import type { Coordinates } from '../geometry/coordinates';
import type { Place } from '../places/place';
import { getTileKey, listTilesInRange } from '../terrain/tile-coordinates';

export interface InstalledPack {
  fileName: string;
  sizeBytes: number;
  downloadedAtMs: number;
}

/** The surroundings of a place whose terrain the user keeps, in a region too large to keep whole. */
export interface TerrainArea extends Coordinates {
  placeId: number;
  names: Place['names'];
  radiusM: number;
}

/** A region that is on the device, or has been requested. */
export interface Region {
  id: string;
  /** Null until the first pack has been verified and committed. */
  pack: InstalledPack | null;
  isUpdateRequested: boolean;
  areas: TerrainArea[];
  /** The tiles requested with the whole region, or around a viewer. */
  requestedTileKeys: ReadonlySet<number>;
  /** Every tile that the region needs: `requestedTileKeys` and the tiles of `areas`. */
  tileKeys: readonly number[];
}

/** A request for a region's pack and for `tileKeys`. */
export interface RegionRequest {
  regionId: string;
  tileKeys: number[];
}

export function listAreaTileKeys(area: TerrainArea): number[] {
  return listTilesInRange(area, area.radiusM).map(getTileKey);
}

export function isWholeTerrainRequested({ id, requestedTileKeys }: Region): boolean {
  return listRegionTileKeys(id)?.every((tileKey) => requestedTileKeys.has(tileKey)) ?? false;
}

export function createEmptyRegion(regionId: string): Region {
  return {
    id: regionId,
    pack: null,
    isUpdateRequested: false,
    areas: [],
    requestedTileKeys: new Set(),
    tileKeys: [],
  };
}
