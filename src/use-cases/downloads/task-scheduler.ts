import {
  type DownloadTask,
  getFailureScope,
  listPendingTasks,
  selectTasksToStart,
} from '@/domain/downloads/download-plan';

import type { BackoffTracker } from './backoff-tracker';
import type { DownloadContext } from './download-context';
import { tryRemoveUnusedData } from './remove-unused-data';
import { runDownloadTask } from './run-download-task';

/** Keeps the running tasks equal to what the download plan asks for. */
export function createTaskScheduler(
  context: DownloadContext,
  { backoffTracker, onTaskEnd }: { backoffTracker: BackoffTracker; onTaskEnd: () => void },
) {
  const controllersByTask = new Map<DownloadTask, AbortController>();
  let wasTerrainRunning = false;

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
    if (task.kind === 'pack') {
      // A success leaves the previous pack unused, and a failure a partial file.
      await tryRemoveUnusedData(context);
    }
    controllersByTask.delete(task);
    onTaskEnd();
  }

  /** Tiles beyond the range can change only the skyline, so one report covers them all. */
  function reportTerrainEnd(): void {
    const isTerrainRunning = [...controllersByTask.keys()].some((task) => task.kind === 'tile');
    if (wasTerrainRunning && !isTerrainRunning) {
      context.reportDataChange();
    }
    wasTerrainRunning = isTerrainRunning;
  }

  function reconcileTasks(): void {
    const state = context.getState();
    const pendingTasks = listPendingTasks(state, context.clock.getTimeMs());
    for (const [task, controller] of controllersByTask) {
      if (!pendingTasks.some(({ key }) => key === task.key)) {
        controller.abort();
      }
    }
    const runningTasks = [...controllersByTask.keys()];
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
