import { createTerrain, type Terrain } from '@/domain/terrain/terrain';

import type { TileCache } from './tile-cache';
import { yieldToEventLoop } from './yield-to-event-loop';

// React Native fires a timer only at a display frame, so a slice must end shortly before one
// (16.7 ms at 60 Hz), or the thread idles until the next.
const TIME_SLICE_MS = 13;

/**
 * Runs synchronous terrain computations over tiles that load asynchronously, in short time slices.
 * A computation that touches a tile outside the cache is repeated once that tile is loaded, so only
 * the tiles in use are ever read. Each method rejects once the job's signal is aborted.
 */
export interface TerrainJob {
  /** May be sampled only within `computeValue` and `mapItems`. */
  terrain: Terrain;
  computeValue: <Result>(computeResult: () => Result) => Promise<Result>;
  mapItems: <Item, Result>(
    items: Item[],
    computeResult: (item: Item) => Result,
  ) => Promise<Result[]>;
  /** Lets the event loop run if the current time slice is used up. */
  yieldIfDue: () => Promise<void>;
}

/** The job sees the tiles stored now and ignores later arrivals, so its results are consistent. */
export async function startTerrainJob(
  tileCache: TileCache,
  signal?: AbortSignal,
): Promise<TerrainJob> {
  let sliceEndMs = performance.now() + TIME_SLICE_MS;
  const storedTileKeys = await tileCache.listStoredTileKeys();
  const missedTileKeys = new Set<number>();

  function getTile(tileKey: number): Int16Array | undefined {
    if (!storedTileKeys.has(tileKey)) {
      return undefined;
    }
    const elevationsM = tileCache.getLoadedTile(tileKey);
    if (!elevationsM) {
      missedTileKeys.add(tileKey);
    }
    return elevationsM;
  }

  async function yieldIfDue(): Promise<void> {
    if (performance.now() >= sliceEndMs) {
      await yieldToEventLoop();
      sliceEndMs = performance.now() + TIME_SLICE_MS;
    }
    if (signal?.aborted) {
      throw new Error('The terrain job was aborted by its signal');
    }
  }

  async function loadMissedTiles(): Promise<void> {
    for (const tileKey of missedTileKeys) {
      if (!(await tileCache.loadTile(tileKey))) {
        storedTileKeys.delete(tileKey);
      }
      await yieldIfDue();
    }
    missedTileKeys.clear();
  }

  async function computeValue<Result>(computeResult: () => Result): Promise<Result> {
    let result: Result;
    do {
      await loadMissedTiles();
      result = computeResult();
    } while (missedTileKeys.size > 0);
    return result;
  }

  async function mapItems<Item, Result>(
    items: Item[],
    computeResult: (item: Item) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    // Both awaits are conditional, because a promise costs more than a typical item.
    for (const item of items) {
      const result = computeResult(item);
      const isResultValid = missedTileKeys.size === 0;
      results.push(isResultValid ? result : await computeValue(() => computeResult(item)));
      if (performance.now() >= sliceEndMs) {
        await yieldIfDue();
      }
    }
    return results;
  }

  return { terrain: createTerrain(getTile), computeValue, mapItems, yieldIfDue };
}
