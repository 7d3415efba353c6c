import type { Coordinates } from '@/domain/geometry/coordinates';
import { DEFAULT_EYE_HEIGHT_M } from '@/domain/scene/viewpoint';
import { loadScene } from '@/use-cases/scene/load-scene';
import { loadSkyline } from '@/use-cases/scene/load-skyline';
import { createTileCache } from '@/use-cases/scene/tile-cache';

import { resolveDataPath } from './data-directory';
import { installLocalData } from '../../dev/node/install-local-data';

/** Builds and downloads the data around `center`; returns its scene, hidden places included. */
export async function loadRealView({ center, rangeM }: { center: Coordinates; rangeM: number }) {
  const storage = await installLocalData({ dataDirectory: resolveDataPath(), center, rangeM });
  try {
    const sources = {
      packRegistry: storage.packRegistry,
      tileCache: createTileCache(storage.database),
    };
    const viewpoint = {
      ...center,
      accuracyM: 5,
      altitudeM: null,
      eyeHeightM: DEFAULT_EYE_HEIGHT_M,
    };
    const scene = await loadScene(sources, { viewpoint, rangeM, includesHiddenPlaces: true });
    return { scene, skyline: await loadSkyline(sources, scene) };
  } finally {
    await storage.closeStorage();
  }
}
