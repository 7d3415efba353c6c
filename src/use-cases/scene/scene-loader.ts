import { mergeScenes } from '@/domain/scene/merge-scenes';
import type { Scene, Skyline } from '@/domain/scene/scene';
import { isRelocation, isSceneStale, type SceneRequest } from '@/domain/scene/scene-request';

import { loadScene } from './load-scene';
import { loadSkyline } from './load-skyline';
import type { SceneSources } from './scene-sources';

// The real horizon does not come closer when the user shortens the range of the labels.
const MIN_SKYLINE_RANGE_M = 100_000;

export interface SceneState {
  scene: Scene | null;
  skyline: Skyline | null;
  /** The cause of the last load's failure. */
  error: Error | null;
}

export const EMPTY_SCENE_STATE: SceneState = { scene: null, skyline: null, error: null };

export interface SceneLoader {
  /** Starts a load unless the current scene answers `request`. Retries after a failure. */
  requestScene: (request: SceneRequest) => void;
  /** Cancels the running load and keeps the state. The next request resumes loading. */
  stopLoading: () => void;
}

/**
 * Keeps a scene and its skyline up to date with a stream of requests. A running load finishes before
 * the latest request starts, so frequent tiles or GPS fixes cannot starve the far places. Only a
 * relocation cancels it.
 */
export function createSceneLoader(
  sources: SceneSources,
  onStateChange: (state: SceneState) => void,
): SceneLoader {
  let state = EMPTY_SCENE_STATE;
  let pendingRequest: SceneRequest | null = null;
  let completedLoad: { request: SceneRequest; scene: Scene } | null = null;
  let runningLoad: { request: SceneRequest; abortController: AbortController } | null = null;

  function updateState(changes: Partial<SceneState>): void {
    state = { ...state, ...changes };
    onStateChange(state);
  }

  async function runLoad(request: SceneRequest, signal: AbortSignal): Promise<void> {
    const { viewpoint, rangeM } = request;
    const previousScene = state.scene;
    const publishState = (changes: Partial<SceneState>) => {
      if (!signal.aborted) {
        updateState(changes);
      }
    };

    try {
      const scene = await loadScene(sources, {
        viewpoint,
        rangeM,
        signal,
        onProgress: (progress) =>
          publishState({
            scene: previousScene ? mergeScenes(previousScene, progress) : progress.scene,
          }),
      });
      publishState({ scene });
      const skylineRangeM = Math.max(rangeM, MIN_SKYLINE_RANGE_M);
      const skyline = await loadSkyline(sources, { ...scene, rangeM: skylineRangeM }, signal);
      if (!signal.aborted) {
        completedLoad = { request, scene };
        updateState({ skyline, error: null });
      }
    } catch (cause) {
      // Updating or deleting a pack closes its connection. The pending load reads the new data.
      const hasDataChanged = pendingRequest && pendingRequest.dataRevision !== request.dataRevision;
      if (!hasDataChanged) {
        publishState({ error: new Error(`Loading the scene failed: ${String(cause)}`, { cause }) });
      }
    }
  }

  function startPendingLoad(): void {
    const request = pendingRequest;
    pendingRequest = null;
    if (!request || (completedLoad && !isSceneStale(completedLoad, request))) {
      return;
    }
    const abortController = new AbortController();
    completedLoad = null;
    runningLoad = { request, abortController };
    void runLoad(request, abortController.signal).then(() => {
      if (!abortController.signal.aborted) {
        runningLoad = null;
        startPendingLoad();
      }
    });
  }

  function stopLoading(): void {
    runningLoad?.abortController.abort();
    runningLoad = null;
  }

  function requestScene(request: SceneRequest): void {
    const currentPosition = runningLoad?.request.viewpoint ?? state.scene?.observer;
    if (currentPosition && isRelocation(currentPosition, request.viewpoint)) {
      stopLoading();
      updateState(EMPTY_SCENE_STATE);
    }
    pendingRequest = request;
    if (!runningLoad) {
      startPendingLoad();
    }
  }

  return { requestScene, stopLoading };
}
