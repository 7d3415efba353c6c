import { readFileSync } from 'node:fs';

import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { Coordinates } from '@/domain/geometry/coordinates';
import {
  getTileAt,
  getTileKey,
  listTilesInRange,
  projectToWorldPixel,
  TILE_SIZE_PX,
  TILES_PER_AXIS,
} from '@/domain/terrain/tile-coordinates';

/** Returns the closed coastlines of Natural Earth's 1:10m land. */
export function readCoastlines(): Coordinates[][] {
  const json = readFileSync(require.resolve('world-atlas/land-10m.json'), 'utf8');
  const topology = JSON.parse(json) as Topology<{ land: GeometryCollection }>;
  return feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
    )
    .map((ring) => ring.map(([longitude = 0, latitude = 0]) => ({ latitude, longitude })));
}

/** Returns the latitudes at which `coastlines` cross the central meridian of each tile column. */
function findCrossingLatitudes(coastlines: Coordinates[][]): Map<number, number[]> {
  const getColumn = (vertex: Coordinates) => projectToWorldPixel(vertex).pixelX / TILE_SIZE_PX;
  const latitudesByColumn = new Map<number, number[]>();
  for (const coastline of coastlines) {
    for (const [index, end] of coastline.entries()) {
      const start = coastline[index - 1];
      // An edge across the antimeridian is short, and crosses no central meridian.
      if (!start || Math.abs(start.longitude - end.longitude) > 180) {
        continue;
      }
      const columns = [start, end].map((vertex) => Math.round(getColumn(vertex)));
      for (let x = Math.min(...columns); x < Math.max(...columns); x++) {
        latitudesByColumn.set(x, [...(latitudesByColumn.get(x) ?? []), start.latitude]);
      }
    }
  }
  return latitudesByColumn;
}

/** Returns the keys of the tiles that have land within `marginM`. */
export function collectLandTileKeys(coastlines: Coordinates[][], marginM: number): Set<number> {
  const coastalTiles = coastlines.flat().flatMap((vertex) => listTilesInRange(vertex, marginM));
  const tileKeys = new Set(coastalTiles.map(getTileKey));

  // Even-odd rule: southward from the Arctic Ocean, each crossing enters or leaves land.
  for (const [x, latitudes] of findCrossingLatitudes(coastlines)) {
    const rows = latitudes
      .map((latitude) => getTileAt({ latitude, longitude: 0 }).y)
      .sort((first, second) => first - second);
    for (let index = 0; index < rows.length; index += 2) {
      const [firstRow = 0, lastRow = TILES_PER_AXIS - 1] = rows.slice(index);
      for (let y = firstRow; y <= lastRow; y++) {
        tileKeys.add(getTileKey({ x, y }));
      }
    }
  }
  return tileKeys;
}
