import {
  type DownloadTask,
  getFailureScope,
  listPendingTasks,
  selectTasksToStart,
} from '@/domain/downloads/download-plan';
import type { DownloadState } from '@/domain/downloads/download-state';

import type { BackoffTracker } from './backoff-tracker';
import type { DownloadContext } from './download-context';
import { tryRemoveUnusedData } from './remove-unused-data';
import { runDownloadTask } from './run-download-task';

/** A pack leaves its previous or its partial file. A tile can arrive just after Delete. */
function mayHaveLeftUnusedData(task: DownloadTask, { regions }: DownloadState): boolean {
  return task.kind === 'tile'
    ? !regions.some((region) => region.tileKeys.includes(task.key))
    : task.kind === 'pack';
}

/** Keeps the running tasks equal to what the download plan asks for. */
export function createTaskScheduler(
  context: DownloadContext,
  { backoffTracker, onTaskEnd }: { backoffTracker: BackoffTracker; onTaskEnd: () => void },
) {
  const controllersByTask = new Map<DownloadTask, AbortController>();
  /** The stored tiles when the current run of tile transfers began; null between runs. */
  let initialTileKeys: ReadonlySet<number> | null = null;

  async function runTask(task: DownloadTask): Promise<void> {
    const controller = new AbortController();
    controllersByTask.set(task, controller);
    try {
      await runDownloadTask(context, task, controller.signal);
      backoffTracker.resetAttempts(getFailureScope(task));
      if (task.kind === 'request') {
        // An earlier tile that used up the attempts must not block the tiles just requested.
        backoffTracker.resetAttempts('terrain');
      }
    } catch (error) {
      if (!controller.signal.aborted) {
        backoffTracker.recordFailure(getFailureScope(task), error);
      }
    }
    if (mayHaveLeftUnusedData(task, context.getState())) {
      await tryRemoveUnusedData(context);
    }
    controllersByTask.delete(task);
    onTaskEnd();
  }

  /** Tiles beyond the range can change only the skyline, so one report covers them all. */
  function reportTerrainEnd(): void {
    const { storedTileKeys } = context.getState();
    if ([...controllersByTask.keys()].some((task) => task.kind === 'tile')) {
      initialTileKeys ??= storedTileKeys;
      return;
    }
    if (initialTileKeys && initialTileKeys !== storedTileKeys) {
      context.reportDataChange();
    }
    initialTileKeys = null;
  }

  function reconcileTasks(): void {
    const state = context.getState();
    const runningTasks = [...controllersByTask.keys()];
    const pendingTasks = listPendingTasks(state, {
      runningTasks,
      nowMs: context.clock.getTimeMs(),
    });
    for (const [task, controller] of controllersByTask) {
      if (!pendingTasks.some(({ key }) => key === task.key)) {
        controller.abort();
      }
    }
    for (const task of selectTasksToStart(state, { pendingTasks, runningTasks })) {
      void runTask(task);
    }
    reportTerrainEnd();
  }

  return {
    reconcileTasks,
    abortTasks: () => controllersByTask.forEach((controller) => controller.abort()),
    hasRunningTask: () => controllersByTask.size > 0,
  };
}
