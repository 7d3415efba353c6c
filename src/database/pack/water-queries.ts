import { encodeDegrees, WATER_GRID_STEP_DEG } from '@camera-place-labeler/contracts/pack-format';
import { waterSpans } from '@camera-place-labeler/contracts/pack-schema';
import { and, gte, lt } from 'drizzle-orm';

import type { BoundingBox } from '@/domain/geometry/bounding-box';
import type { Coordinates } from '@/domain/geometry/coordinates';
import type { WaterArea } from '@/domain/places/place';

import { createPackDatabase, type Pack } from './pack';
import { queryPlaces } from './place-queries';

/** Returns the index of the first grid line at or after `degrees`. */
function getNextGridIndex(degrees: number): number {
  return Math.ceil(encodeDegrees(degrees) / encodeDegrees(WATER_GRID_STEP_DEG));
}

/** Returns each sea and large lake with its points in `box`; north and east edges are exclusive. */
export async function queryWaterAreas(pack: Pack, box: BoundingBox): Promise<WaterArea[]> {
  const startColumn = getNextGridIndex(box.west);
  const endColumn = getNextGridIndex(box.east);
  const spans = await createPackDatabase(pack)
    .select()
    .from(waterSpans)
    .where(
      and(
        gte(waterSpans.rowIndex, getNextGridIndex(box.south)),
        lt(waterSpans.rowIndex, getNextGridIndex(box.north)),
        gte(waterSpans.lastColumn, startColumn),
        lt(waterSpans.firstColumn, endColumn),
      ),
    );

  const pointsByPlaceId = new Map<number, Coordinates[]>();
  for (const span of spans) {
    const points = pointsByPlaceId.get(span.placeId) ?? [];
    const latitude = span.rowIndex * WATER_GRID_STEP_DEG;
    const lastColumn = Math.min(span.lastColumn, endColumn - 1);
    for (let column = Math.max(span.firstColumn, startColumn); column <= lastColumn; column++) {
      points.push({ latitude, longitude: column * WATER_GRID_STEP_DEG });
    }
    if (points.length > 0) {
      pointsByPlaceId.set(span.placeId, points);
    }
  }

  const places = await queryPlaces(pack, [...pointsByPlaceId.keys()]);
  return places.map((place) => ({ place, points: pointsByPlaceId.get(place.id) ?? [] }));
}
