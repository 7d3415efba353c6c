import type { Pack } from '@/database/pack/pack';
import { queryPlacePoints } from '@/database/pack/place-queries';
import { computeBoundingBoxes } from '@/domain/geometry/bounding-box';
import { locateObserver } from '@/domain/scene/observer';
import type { Observer } from '@/domain/scene/scene';
import type { Viewpoint } from '@/domain/scene/viewpoint';

import type { TerrainJob } from './terrain-job';

const NEARBY_RADIUS_M = 3_000;

export async function loadObserver(
  job: TerrainJob,
  packs: Pack[],
  viewpoint: Viewpoint,
): Promise<Observer> {
  const boxes = computeBoundingBoxes(viewpoint, NEARBY_RADIUS_M);
  const queries = packs.flatMap((pack) => boxes.map((box) => queryPlacePoints(pack, box)));
  const nearbyPlaces = (await Promise.all(queries)).flat();
  return job.computeValue(() => locateObserver(job.terrain, viewpoint, nearbyPlaces));
}
