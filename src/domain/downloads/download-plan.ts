import type { CatalogEntry } from '@camera-place-labeler/contracts/catalog';

import { listAutomaticRequests, listNewRegionIds, listStaleRequests } from './automatic-requests';
import { type DownloadState, type FailureScope, findRegion, isOnline } from './download-state';
import { getPendingBatches } from './metered-consent';
import { collectTileKeys } from './transfer-batches';

const MAX_RUNNING_PACK_COUNT = 2;
const MAX_RUNNING_TILE_COUNT = 4;
/** Up to four tiles meet at the viewer. */
const FIRST_TILE_COUNT = 4;
/** A tile that has failed this often moves to the end, so that it cannot block the others. */
const DEMOTION_FAILURE_COUNT = 2;

/** The key of a pack is its file name. */
export type DownloadTask =
  | { kind: 'load' | 'catalog' | 'request'; key: string }
  | { kind: 'pack'; key: string; entry: CatalogEntry }
  | { kind: 'tile'; key: number };

export function getFailureScope(task: DownloadTask): FailureScope {
  switch (task.kind) {
    case 'load':
    case 'request':
      return 'storage';
    case 'catalog':
      return 'catalog';
    case 'pack':
      return `pack:${task.entry.regionId}`;
    case 'tile':
      return 'terrain';
  }
}

function isCatalogNeeded(state: DownloadState): boolean {
  const isPackNeeded =
    listNewRegionIds(state).length > 0 ||
    state.regions.some((region) => region.pack === null || region.isUpdateRequested);
  return state.isCatalogRequested || (isPackNeeded && !state.isCatalogCurrent);
}

/** Thousands of tiles can be pending, so only the running ones and the next few become tasks. */
function listTileTasks(state: DownloadState, runningTasks: DownloadTask[]): DownloadTask[] {
  const pendingKeys = collectTileKeys(getPendingBatches(state).allowedBatches);
  const runningKeys = runningTasks.flatMap((task) => (task.kind === 'tile' ? task.key : []));
  const demotedKeys = [...state.tileFailureCounts]
    .filter(([, failureCount]) => failureCount >= DEMOTION_FAILURE_COUNT)
    .map(([tileKey]) => tileKey);
  const nextKeys = [...pendingKeys]
    .slice(0, MAX_RUNNING_TILE_COUNT + demotedKeys.length)
    .filter((key) => !demotedKeys.includes(key));
  return [...new Set([...runningKeys, ...nextKeys, ...demotedKeys])]
    .filter((key) => pendingKeys.has(key))
    .map((key) => ({ kind: 'tile', key }));
}

/** Returns the tasks that may run, in priority order. A running task not in the list must stop. */
export function listPendingTasks(
  state: DownloadState,
  { runningTasks, nowMs }: { runningTasks: DownloadTask[]; nowMs: number },
): DownloadTask[] {
  if (!state.isLoaded) {
    return [{ kind: 'load', key: 'load' }];
  }
  if (!isOnline(state)) {
    return [];
  }

  const tasks: DownloadTask[] = [];
  if (isCatalogNeeded(state)) {
    tasks.push({ kind: 'catalog', key: 'catalog' });
  }
  if (listAutomaticRequests(state, nowMs).length > 0 || listStaleRequests(state).length > 0) {
    tasks.push({ kind: 'request', key: 'request' });
  }
  for (const { packEntry: entry } of getPendingBatches(state).allowedBatches) {
    if (entry) {
      tasks.push({ kind: 'pack', key: entry.fileName, entry });
    }
  }
  return [...tasks, ...listTileTasks(state, runningTasks)];
}

/** Returns the tasks that the first labels need, or null when they are not waiting for a pack. */
function selectFirstLabelTasks(state: DownloadState, tasks: DownloadTask[]): DownloadTask[] | null {
  const { regionIds = [], tileKeys = [] } = state.viewArea ?? {};
  const firstPackTask = tasks.find(
    (task) =>
      task.kind === 'pack' &&
      task.entry.regionId === regionIds[0] &&
      !findRegion(state, task.entry.regionId)?.pack,
  );
  if (!firstPackTask || state.failures[getFailureScope(firstPackTask)]) {
    return null;
  }
  const firstTileKeys = tileKeys.slice(0, FIRST_TILE_COUNT);
  return tasks.filter((task) =>
    task.kind === 'tile'
      ? firstTileKeys.includes(task.key)
      : task.kind !== 'pack' || task === firstPackTask,
  );
}

/** Applies backoff and the concurrency limits. The first labels get the whole bandwidth. */
export function selectTasksToStart(
  state: DownloadState,
  { pendingTasks, runningTasks }: { pendingTasks: DownloadTask[]; runningTasks: DownloadTask[] },
): DownloadTask[] {
  const firstLabelTasks = selectFirstLabelTasks(state, pendingTasks);
  // The extra slot keeps the current region from waiting for large packs that started earlier.
  const packLimit = MAX_RUNNING_PACK_COUNT + (firstLabelTasks ? 1 : 0);
  const freeSlotCounts = {
    load: 1,
    catalog: 1,
    request: 1,
    pack: state.isCatalogCurrent ? packLimit : 0,
    tile: MAX_RUNNING_TILE_COUNT,
  };
  for (const task of runningTasks) {
    freeSlotCounts[task.kind] -= 1;
  }

  const selectedTasks = [];
  for (const task of firstLabelTasks ?? pendingTasks) {
    const isStartable =
      freeSlotCounts[task.kind] > 0 &&
      !state.failures[getFailureScope(task)]?.isBlocking &&
      !runningTasks.some(({ key }) => key === task.key);
    if (isStartable) {
      selectedTasks.push(task);
      freeSlotCounts[task.kind] -= 1;
    }
  }
  return selectedTasks;
}
