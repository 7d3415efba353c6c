import { queryWaterAreas } from '@/database/pack/water-queries';
import { computeBoundingBoxes } from '@/domain/geometry/bounding-box';
import { computeDistanceM } from '@/domain/geometry/great-circle';
import type { Place } from '@/domain/places/place';
import { classifyPlace, type PlaceCandidate } from '@/domain/scene/classify-place';
import { createLineOfSightContext } from '@/domain/scene/line-of-sight';
import type { Observer, ScenePlace } from '@/domain/scene/scene';

import type { SceneSources } from './scene-sources';
import { startTerrainJob } from './terrain-job';

const WATER_SEARCH_RADIUS_M = 100_000;

/** The listed position of a sea can be over 1,000 km from a viewer on its coast. */
async function findNearestWater(
  { packRegistry }: SceneSources,
  observer: Observer,
  place: Place,
): Promise<PlaceCandidate | undefined> {
  const packs = await packRegistry.getPacksInRange(observer, WATER_SEARCH_RADIUS_M);
  const boxes = computeBoundingBoxes(observer, WATER_SEARCH_RADIUS_M);
  const queries = packs.flatMap((pack) => boxes.map((box) => queryWaterAreas(pack, box)));
  const [nearestPoint] = (await Promise.all(queries))
    .flat()
    .filter((area) => area.place.id === place.id)
    .flatMap((area) => area.points)
    .map((coordinates) => ({ coordinates, distanceM: computeDistanceM(observer, coordinates) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  return (
    nearestPoint && {
      point: { ...place, ...nearestPoint.coordinates },
      distanceM: nearestPoint.distanceM,
    }
  );
}

/** Returns the direction and visibility of one place at any distance, such as a search result. */
export async function locatePlace(
  sources: SceneSources,
  observer: Observer,
  place: Place,
): Promise<ScenePlace> {
  const nearestWater =
    place.category === 'water' ? await findNearestWater(sources, observer, place) : undefined;
  const candidate = nearestWater ?? { point: place, distanceM: computeDistanceM(observer, place) };
  const job = await startTerrainJob(sources.tileCache);
  const classification = await job.computeValue(() =>
    classifyPlace(createLineOfSightContext(job.terrain, observer), candidate),
  );
  return { place, ...classification };
}
