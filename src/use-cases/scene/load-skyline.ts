import { createLineOfSightContext } from '@/domain/scene/line-of-sight';
import type { Scene, Skyline } from '@/domain/scene/scene';
import {
  computeHorizonProfile,
  listLayerDistancesM,
  listProfileBearingsDeg,
} from '@/domain/skyline/horizon-profile';
import { linkCrests } from '@/domain/skyline/link-crests';
import { createSummit } from '@/domain/skyline/ridge-points';
import { selectRidgelines } from '@/domain/skyline/ridgelines';
import { closeProfiles, createLayer, createOutline } from '@/domain/skyline/silhouettes';
import { createSummitLine, isOnLine, SUMMIT_LINE_LIMIT } from '@/domain/skyline/summit-lines';
import { getGroundElevationM } from '@/domain/terrain/terrain';

import type { SceneSources } from './scene-sources';
import { startTerrainJob } from './terrain-job';

/**
 * Traces the terrain within `rangeM` of the scene's observer, and fits it to the visible summits.
 */
export async function loadSkyline(
  { tileCache }: Pick<SceneSources, 'tileCache'>,
  { observer, rangeM, places }: Pick<Scene, 'observer' | 'rangeM' | 'places'>,
  signal?: AbortSignal,
): Promise<Skyline> {
  const job = await startTerrainJob(tileCache, signal);
  if ((await job.computeValue(() => getGroundElevationM(job.terrain, observer))) === null) {
    return { outline: [], ridgelines: [], layers: [] };
  }

  const lineOfSightContext = createLineOfSightContext(job.terrain, observer);
  const profiles = closeProfiles(
    await job.mapItems(listProfileBearingsDeg(), (bearingDeg) =>
      computeHorizonProfile(lineOfSightContext, { bearingDeg, rangeM }),
    ),
  );
  const horizon = profiles.map((profile) => profile.horizon);
  const summits = await job.mapItems(
    places.filter(
      ({ place, visibility }) => place.category === 'mountain' && visibility === 'visible',
    ),
    ({ anchor }) => createSummit(anchor, horizon),
  );
  const outline = createOutline(horizon, summits);
  await job.yieldIfDue();
  const layers = await job.mapItems(listLayerDistancesM(rangeM).reverse(), (distanceM) =>
    createLayer(profiles, { distanceM, summits, outline }),
  );
  const ridges = linkCrests(profiles);
  await job.yieldIfDue();
  const mainRidgelines = selectRidgelines(ridges, summits);

  const drawnLines = [outline, ...mainRidgelines.map(({ points }) => points)];
  const detachedSummits = await job.mapItems(summits, (summit) =>
    drawnLines.some((line) => isOnLine(summit, line)) ? [] : [summit],
  );
  const summitLines = await job.mapItems(
    detachedSummits.flat().slice(0, SUMMIT_LINE_LIMIT),
    (summit) => createSummitLine(lineOfSightContext, profiles, summit),
  );
  const ridgelines = [...mainRidgelines, ...summitLines].sort(
    (first, second) => second.distanceM - first.distanceM,
  );
  return { outline, layers, ridgelines };
}
