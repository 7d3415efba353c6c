import { encodeDegrees, WATER_GRID_STEP_DEG } from '@camera-place-labeler/contracts/pack-format';

import type { BoundingBox } from '@/domain/geometry/bounding-box';
import type { Coordinates } from '@/domain/geometry/coordinates';
import type { WaterArea } from '@/domain/places/place';

import type { Pack } from './pack';
import { queryPlaces } from './place-queries';

// A scene runs this for each tile of each pack, and Drizzle takes longer to build it than SQLite
// to answer it.
const WATER_SPANS_SQL = `
  SELECT place_id, row_index, first_column, last_column FROM water_spans
  WHERE row_index >= ? AND row_index < ? AND last_column >= ? AND first_column < ?`;

type WaterSpanRow = [placeId: number, rowIndex: number, firstColumn: number, lastColumn: number];

/** Returns the index of the first grid line at or after `degrees`. */
function getNextGridIndex(degrees: number): number {
  return Math.ceil(encodeDegrees(degrees) / encodeDegrees(WATER_GRID_STEP_DEG));
}

/** Returns each sea and large lake with its points in `box`; north and east edges are exclusive. */
export async function queryWaterAreas(pack: Pack, box: BoundingBox): Promise<WaterArea[]> {
  const startColumn = getNextGridIndex(box.west);
  const endColumn = getNextGridIndex(box.east);
  const spans = (await pack.connection.queryRows(WATER_SPANS_SQL, [
    getNextGridIndex(box.south),
    getNextGridIndex(box.north),
    startColumn,
    endColumn,
  ])) as WaterSpanRow[];

  const pointsByPlaceId = new Map<number, Coordinates[]>();
  for (const [placeId, rowIndex, firstColumn, lastColumn] of spans) {
    const points = pointsByPlaceId.get(placeId) ?? [];
    const latitude = rowIndex * WATER_GRID_STEP_DEG;
    const spanEndColumn = Math.min(lastColumn + 1, endColumn);
    for (let column = Math.max(firstColumn, startColumn); column < spanEndColumn; column++) {
      points.push({ latitude, longitude: column * WATER_GRID_STEP_DEG });
    }
    if (points.length > 0) {
      pointsByPlaceId.set(placeId, points);
    }
  }

  const places = await queryPlaces(pack, [...pointsByPlaceId.keys()]);
  return places.map((place) => ({ place, points: pointsByPlaceId.get(place.id) ?? [] }));
}
