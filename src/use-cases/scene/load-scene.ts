import { queryPlaces } from '@/database/pack/place-queries';
import { type Classification, classifyPlace } from '@/domain/scene/classify-place';
import { createLineOfSightContext } from '@/domain/scene/line-of-sight';
import {
  compareDistances,
  mergePlacesByDistance,
  type SceneProgress,
} from '@/domain/scene/merge-scenes';
import type { Scene, ScenePlace } from '@/domain/scene/scene';
import { computeMinLabelDistanceM } from '@/domain/scene/scene-request';
import type { Viewpoint } from '@/domain/scene/viewpoint';
import {
  createWaterClassifier,
  excludeWaterAreas,
  type WaterCandidate,
} from '@/domain/scene/water-areas';
import { DISTANCE_LIMIT_M } from '@/domain/settings/settings';

import { loadObserver } from './load-observer';
import { createRingReader, type PackCandidate } from './ring-reader';
import type { SceneSources } from './scene-sources';
import { startTerrainJob, type TerrainJob } from './terrain-job';

// Mapping this many rows takes a few milliseconds.
const PLACES_PER_QUERY = 200;

export interface LoadSceneOptions {
  viewpoint: Viewpoint;
  rangeM: number;
  /** Lists every place in range. One that is too near to be labelled is listed as hidden. */
  includesHiddenPlaces?: boolean;
  /** Aborting it rejects the load at the end of the current time slice. */
  signal?: AbortSignal;
  /** Receives each incomplete scene. A place keeps its object identity from one to the next. */
  onProgress?: (progress: SceneProgress) => void;
}

interface ClassifiedCandidate {
  candidate: PackCandidate;
  classification: Classification;
}

function assertRange(rangeM: number): void {
  if (!(rangeM >= 0 && rangeM <= DISTANCE_LIMIT_M)) {
    throw new RangeError(`Invalid rangeM: expected 0 to ${DISTANCE_LIMIT_M}, received ${rangeM}`);
  }
}

function isPlaceHidden({ visibility }: Classification): boolean {
  return visibility === 'hidden';
}

/** Reads the names and the other fields that classification does not need. */
async function readScenePlaces(
  job: TerrainJob,
  classifiedCandidates: ClassifiedCandidate[],
): Promise<ScenePlace[]> {
  const classificationsById = new Map(
    classifiedCandidates.map(({ candidate, classification }) => [
      candidate.point.id,
      classification,
    ]),
  );
  const scenePlaces: ScenePlace[] = [];
  for (const pack of new Set(classifiedCandidates.map(({ candidate }) => candidate.pack))) {
    const placeIds = classifiedCandidates
      .filter(({ candidate }) => candidate.pack === pack)
      .map(({ candidate }) => candidate.point.id);
    while (placeIds.length > 0) {
      for (const place of await queryPlaces(pack, placeIds.splice(0, PLACES_PER_QUERY))) {
        const classification = classificationsById.get(place.id);
        if (classification) {
          scenePlaces.push({ place, ...classification });
        }
      }
      await job.yieldIfDue();
    }
  }
  return scenePlaces.sort(compareDistances);
}

/** Classifies every place within `rangeM`, in rings from the nearest outward. */
export async function loadScene(sources: SceneSources, options: LoadSceneOptions): Promise<Scene> {
  const { viewpoint, rangeM, includesHiddenPlaces = false, signal, onProgress } = options;
  assertRange(rangeM);
  const job = await startTerrainJob(sources.tileCache, signal);
  const packs = await sources.packRegistry.getPacksInRange(viewpoint, rangeM);
  const observer = await loadObserver(job, packs, viewpoint);
  await job.yieldIfDue();

  const { yieldIfDue } = job;
  const readNextRing = createRingReader({ packs, center: observer, rangeM, yieldIfDue });
  const minLabelDistanceM = computeMinLabelDistanceM(viewpoint);
  const lineOfSightContext = createLineOfSightContext(job.terrain, observer);
  const waterClassifier = createWaterClassifier();
  let pointPlaces: ScenePlace[] = [];
  let hiddenPointCount = 0;

  function isPlaceListed(classification: Classification): boolean {
    return includesHiddenPlaces || !isPlaceHidden(classification);
  }

  async function addPlaces(candidates: PackCandidate[]): Promise<void> {
    const classifiedCandidates = await job.mapItems(candidates, (candidate) => ({
      candidate,
      classification: classifyPlace(lineOfSightContext, candidate),
    }));
    for (const { candidate, classification } of classifiedCandidates) {
      if (isPlaceHidden(classification)) {
        hiddenPointCount++;
      } else if (candidate.distanceM < minLabelDistanceM) {
        classification.visibility = 'hidden';
      }
    }
    const listedCandidates = classifiedCandidates.filter(({ classification }) =>
      isPlaceListed(classification),
    );
    pointPlaces = pointPlaces.concat(await readScenePlaces(job, listedCandidates));
  }

  async function addWaterPoints(candidates: WaterCandidate[]): Promise<void> {
    const classifiedCandidates = await job.mapItems(candidates, (candidate) => ({
      place: candidate.place,
      classification: waterClassifier.classifyWaterPoint(lineOfSightContext, candidate),
    }));
    for (const { place, classification } of classifiedCandidates) {
      if (classification) {
        waterClassifier.recordClassification(place, classification);
      }
    }
  }

  function assembleScene(isComplete: boolean): Scene {
    const waterPlaces = waterClassifier.listWaterPlaces();
    const places = mergePlacesByDistance(
      excludeWaterAreas(pointPlaces, waterPlaces),
      waterPlaces.filter(isPlaceListed).sort(compareDistances),
    );
    const hiddenPlaceCount = hiddenPointCount + waterPlaces.filter(isPlaceHidden).length;
    return { observer, rangeM, places, hiddenPlaceCount, isComplete };
  }

  for (let ring = await readNextRing(); ring; ring = await readNextRing()) {
    await addPlaces(ring.places);
    await addWaterPoints(ring.waterPoints);
    await job.yieldIfDue();
    if (ring.outerRadiusM < rangeM) {
      onProgress?.({ scene: assembleScene(false), completedRangeM: ring.outerRadiusM });
    }
  }
  return assembleScene(true);
}
