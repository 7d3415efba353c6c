import { computeDistanceM } from '@/domain/geometry/great-circle';
import type { Place } from '@/domain/places/place';
import type { Observer, ScenePlace } from '@/domain/scene/scene';
import { computeSighting } from '@/domain/scene/sighting';

import { startTerrainJob } from './terrain-job';
import type { TileCache } from './tile-cache';

/** Returns the direction and visibility of one place at any distance, such as a search result. */
export async function locatePlace(
  tileCache: TileCache,
  observer: Observer,
  place: Place,
): Promise<ScenePlace> {
  const job = await startTerrainJob(tileCache);
  const candidate = { point: place, distanceM: computeDistanceM(observer, place) };
  const sighting = await job.computeValue((terrain) =>
    computeSighting({ terrain, observer, hints: new Map() }, candidate),
  );
  return { place, ...sighting };
}
