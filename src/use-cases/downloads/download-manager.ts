import { type DownloadState, INITIAL_DOWNLOAD_STATE } from '@/domain/downloads/download-state';
import { listHeldBatches, listTransferKeys } from '@/domain/downloads/metered-consent';
import { computeViewArea, isViewAreaValid } from '@/domain/downloads/view-area';
import type { Coordinates } from '@/domain/geometry/coordinates';
import type { NetworkStatus } from '@/services/network-monitor';

import { createBackoffTracker } from './backoff-tracker';
import {
  DEFAULT_DOWNLOAD_TIMING,
  type DownloadContext,
  type DownloadDependencies,
} from './download-context';
import { createRegionCommands, type RegionCommands } from './region-commands';
import { createTaskScheduler } from './task-scheduler';

export interface DownloadObserver {
  onStateChange?: (state: DownloadState) => void;
  /** Called when packs or tiles have been stored or deleted. */
  onDataChange?: () => void;
}

/** Every method changes the state; the transfers that run are a function of that state. */
export interface DownloadManager extends RegionCommands {
  getState: () => DownloadState;
  /** Loads the stored state and resumes unfinished downloads. Nothing runs before this call. */
  startDownloads: (observer?: DownloadObserver) => void;
  stopDownloads: () => void;
  setNetworkStatus: (status: NetworkStatus) => void;
  /** Downloads what a viewer at `center` needs. */
  setView: (center: Coordinates, rangeM: number) => void;
  clearView: () => void;
  refreshCatalog: () => void;
  approveMeteredDownload: (regionIds: string[]) => void;
  /** Ends every backoff, and requests the tiles that the host refused again. */
  retryDownloads: () => void;
  /** Resolves when no task is running and no retry is scheduled. */
  waitUntilIdle: () => Promise<void>;
}

export function createDownloadManager(dependencies: DownloadDependencies): DownloadManager {
  let state = INITIAL_DOWNLOAD_STATE;
  /** Null while the manager is stopped. */
  let observer: DownloadObserver | null = null;
  let isReconciliationQueued = false;
  const idleCallbacks: (() => void)[] = [];

  const context: DownloadContext = {
    timing: DEFAULT_DOWNLOAD_TIMING,
    ...dependencies,
    getState: () => state,
    updateState,
    reportDataChange: () => observer?.onDataChange?.(),
  };
  const backoffTracker = createBackoffTracker(context);
  const scheduler = createTaskScheduler(context, {
    backoffTracker,
    onTaskEnd: queueReconciliation,
  });

  function updateState(changes: Partial<DownloadState>): void {
    state = { ...state, ...changes };
    queueReconciliation();
  }

  /** Defers to a microtask, so that consecutive changes are planned and reported once. */
  function queueReconciliation(): void {
    if (!isReconciliationQueued) {
      isReconciliationQueued = true;
      void Promise.resolve().then(reconcileState);
    }
  }

  function reconcileState(): void {
    isReconciliationQueued = false;
    if (observer) {
      scheduler.reconcileTasks();
    }
    observer?.onStateChange?.(state);
    if (!scheduler.hasRunningTask() && !backoffTracker.hasPendingRetry()) {
      idleCallbacks.splice(0).forEach((callback) => callback());
    }
  }

  return {
    ...createRegionCommands(context, backoffTracker),
    getState: context.getState,
    startDownloads(newObserver = {}) {
      observer = newObserver;
      queueReconciliation();
    },
    stopDownloads() {
      observer = null;
      scheduler.abortTasks();
      backoffTracker.clearFailures();
    },
    setNetworkStatus({ isOnline, isMetered }) {
      const onlineConnection = isMetered ? 'metered' : 'unmetered';
      const connection = isOnline ? onlineConnection : 'offline';
      if (connection !== state.connection) {
        backoffTracker.clearFailures();
        updateState({ connection });
      }
    },
    setView(center, rangeM) {
      if (!state.viewArea || !isViewAreaValid(state.viewArea, center, rangeM)) {
        updateState({ viewArea: computeViewArea(center, rangeM) });
      }
    },
    clearView: () => updateState({ viewArea: null }),
    refreshCatalog: () => updateState({ isCatalogRequested: true }),
    approveMeteredDownload(regionIds) {
      const transferKeys = listHeldBatches(state, regionIds).flatMap(listTransferKeys);
      updateState({
        approvedTransferKeys: new Set([...state.approvedTransferKeys, ...transferKeys]),
        unapprovedMeteredBytes: 0,
      });
    },
    retryDownloads: backoffTracker.clearFailures,
    waitUntilIdle() {
      queueReconciliation();
      return new Promise((resolve) => idleCallbacks.push(resolve));
    },
  };
}
