import { atom, type Getter, useAtomValue, useStore } from 'jotai';
import { unwrap } from 'jotai/utils';
import { useEffect, useMemo } from 'react';

import type { Place } from '@/domain/places/place';
import { findEmptyViewReason } from '@/domain/scene/empty-view-reason';
import type { ScenePlace } from '@/domain/scene/scene';
import type { SceneRequest } from '@/domain/scene/scene-request';
import { locatePlace } from '@/use-cases/scene/locate-place';
import {
  createSceneLoader,
  EMPTY_SCENE_STATE,
  type SceneLoader,
} from '@/use-cases/scene/scene-loader';
import { createTileCache } from '@/use-cases/scene/tile-cache';

import { guidedPlaceAtom } from './guide';
import { dataRevisionAtom, packRegistryAtom } from './packs';
import { databaseAtom } from './services';
import { maxDistanceAtom, settingsAtom } from './settings';
import { viewpointAtom } from './viewpoint';

const sceneSourcesAtom = atom((get) => ({
  packRegistry: get(packRegistryAtom),
  tileCache: createTileCache(get(databaseAtom)),
}));
const sceneLoaderAtom = atom<SceneLoader | null>(null);
const sceneStateAtom = atom(EMPTY_SCENE_STATE);

const sceneRequestAtom = atom<SceneRequest | null>((get) => {
  const viewpoint = get(viewpointAtom);
  return (
    viewpoint && { viewpoint, rangeM: get(maxDistanceAtom), dataRevision: get(dataRevisionAtom) }
  );
});

// Without a position, the last scene may be of somewhere else, such as a chosen viewpoint.
const currentStateAtom = atom((get) =>
  get(viewpointAtom) ? get(sceneStateAtom) : EMPTY_SCENE_STATE,
);

export const sceneAtom = atom((get) => get(currentStateAtom).scene);
export const skylineAtom = atom((get) => get(currentStateAtom).skyline);
export const sceneErrorAtom = atom((get) => get(currentStateAtom).error);
const observerAtom = atom((get) => get(sceneAtom)?.observer);

export const emptyViewReasonAtom = atom((get) => {
  const scene = get(sceneAtom);
  return scene && findEmptyViewReason(scene, get(settingsAtom));
});

/** Loads the scene if it is stale or its last load failed. */
export const retrySceneAtom = atom(null, (get, set) => {
  const request = get(sceneRequestAtom);
  const sources = get(sceneSourcesAtom);
  const loader =
    get(sceneLoaderAtom) ?? createSceneLoader(sources, (state) => set(sceneStateAtom, state));
  set(sceneLoaderAtom, loader);
  if (request) {
    loader.requestScene(request);
  }
});

/** Keeps the scene up to date while the caller is mounted, without rendering the caller. */
export function useSceneLoading(): void {
  const store = useStore();
  useEffect(() => {
    const refreshScene = () => store.set(retrySceneAtom);
    const unsubscribe = store.sub(sceneRequestAtom, refreshScene);
    refreshScene();
    return () => {
      unsubscribe();
      store.get(sceneLoaderAtom)?.stopLoading();
    };
  }, [store]);
}

function createScenePlaceAtom(getPlace: (get: Getter) => Place | null) {
  const locatedPlaceAtom = unwrap(
    atom((get) => {
      const place = getPlace(get);
      const observer = place && get(observerAtom);
      // A rejection would throw during rendering. The scene reads the same storage and reports its
      // failures, and each new load locates the place again.
      return observer
        ? locatePlace(get(sceneSourcesAtom), observer, place).catch(() => null)
        : null;
    }),
    (previous) => previous ?? null,
  );

  return atom((get): ScenePlace | null => {
    const place = getPlace(get);
    if (!place) {
      return null;
    }
    // The scene's entry comes first, because it anchors a sea or lake on visible water.
    const scenePlace =
      get(sceneAtom)?.places.find((candidate) => candidate.place.id === place.id) ??
      get(locatedPlaceAtom);
    return scenePlace?.place.id === place.id ? scenePlace : null;
  });
}

/** The guided place as seen from the observer, even when it is hidden or out of range. */
export const guidedScenePlaceAtom = createScenePlaceAtom((get) => get(guidedPlaceAtom));

/** Returns `place` as seen from the observer, or null until that is known. */
export function useScenePlace(place: Place | null): ScenePlace | null {
  return useAtomValue(useMemo(() => createScenePlaceAtom(() => place), [place]));
}
