import type { Coordinates } from '@/domain/geometry/coordinates';
import type { Viewpoint } from '@/domain/scene/viewpoint';
import { createTerrain, type Terrain } from '@/domain/terrain/terrain';
import { getTileFromKey, type TileCoordinates } from '@/domain/terrain/tile-coordinates';

import { renderTile } from '../../../dev/terrain/render-tile';

/** Near the center of its tile, which reaches about 16 km in each direction. */
export const ORIGIN: Coordinates = { latitude: 32.7, longitude: 35.34 };
export const VIEWPOINT: Viewpoint = { ...ORIGIN, accuracyM: 5, altitudeM: null, eyeHeightM: 1.7 };

const METERS_PER_DEGREE_NORTH = 111_195;
const METERS_PER_DEGREE_EAST = 93_572;

export interface Offset {
  eastM: number;
  northM: number;
}

/** Returns the ground elevation, or NO_DATA, at an offset from ORIGIN. */
export type Landscape = (offset: Offset) => number;

export function offsetOrigin({ eastM = 0, northM = 0 }: Partial<Offset>): Coordinates {
  return {
    latitude: ORIGIN.latitude + northM / METERS_PER_DEGREE_NORTH,
    longitude: ORIGIN.longitude + eastM / METERS_PER_DEGREE_EAST,
  };
}

export function renderLandscapeTile(tile: TileCoordinates, landscape: Landscape): Int16Array {
  return renderTile(tile, ({ latitude, longitude }) =>
    landscape({
      eastM: (longitude - ORIGIN.longitude) * METERS_PER_DEGREE_EAST,
      northM: (latitude - ORIGIN.latitude) * METERS_PER_DEGREE_NORTH,
    }),
  );
}

/** Renders each tile on first use. */
export function createRenderedTerrain(renderElevations: (tile: TileCoordinates) => Int16Array) {
  const tilesByKey: Record<number, Int16Array> = {};
  return createTerrain((key) => (tilesByKey[key] ??= renderElevations(getTileFromKey(key))));
}

export function createLandscapeTerrain(landscape: Landscape): Terrain {
  return createRenderedTerrain((tile) => renderLandscapeTile(tile, landscape));
}

/** A plain at sea level with a flat-topped ridge, 300 m wide, that runs north to south. */
export function createRidgeLandscape(ridge: { eastM: number; heightM: number }): Landscape {
  return ({ eastM }) => (Math.abs(eastM - ridge.eastM) <= 150 ? ridge.heightM : 0);
}

/** A plain at sea level with a cone whose flanks fall by `slope` meters for each meter. */
export function createConeLandscape(cone: Offset & { heightM: number; slope: number }): Landscape {
  return ({ eastM, northM }) =>
    Math.max(cone.heightM - cone.slope * Math.hypot(eastM - cone.eastM, northM - cone.northM), 0);
}
