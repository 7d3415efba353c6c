import { createSurroundings } from '@/domain/scene/line-of-sight';
import type { Scene, Skyline } from '@/domain/scene/scene';
import {
  computeHorizonProfile,
  listLayerDistancesM,
  listProfileBearingsDeg,
} from '@/domain/skyline/horizon-profile';
import { linkCrests } from '@/domain/skyline/link-crests';
import { selectRidgelines } from '@/domain/skyline/ridgelines';
import { closeProfiles, createLayer, createOutline } from '@/domain/skyline/silhouettes';
import { getGroundElevationM } from '@/domain/terrain/terrain';

import type { SceneSources } from './scene-sources';
import { startTerrainJob } from './terrain-job';

/** Traces the terrain within `rangeM` of the scene's observer, and fits it to the visible summits. */
export async function loadSkyline(
  { tileCache }: Pick<SceneSources, 'tileCache'>,
  { observer, rangeM, places }: Pick<Scene, 'observer' | 'rangeM' | 'places'>,
  signal?: AbortSignal,
): Promise<Skyline> {
  const job = await startTerrainJob(tileCache, signal);
  if ((await job.computeValue(() => getGroundElevationM(job.terrain, observer))) === null) {
    return { outline: [], ridgelines: [], layers: [] };
  }

  const surroundings = createSurroundings(job.terrain, observer);
  const summits = places
    .filter(({ place, visibility }) => place.category === 'mountain' && visibility === 'visible')
    .map(({ anchor }) => anchor);
  const profiles = closeProfiles(
    await job.mapItems(listProfileBearingsDeg(), (bearingDeg) =>
      computeHorizonProfile(surroundings, { bearingDeg, rangeM }),
    ),
  );
  const outline = createOutline(profiles, summits);
  const layers = await job.mapItems(listLayerDistancesM(rangeM).reverse(), (distanceM) =>
    createLayer(profiles, { distanceM, summits, outline }),
  );
  const ridges = linkCrests(profiles);
  await job.yieldIfDue();
  return { outline, layers, ridgelines: selectRidgelines(ridges, summits) };
}
