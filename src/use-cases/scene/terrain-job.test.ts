import { deleteTerrainTile, writeTerrainTile } from '@/database/terrain-tiles';
import { getGroundElevationM } from '@/domain/terrain/terrain';
import { getTileAt, getTileKey } from '@/domain/terrain/tile-coordinates';

import { startTerrainJob } from './terrain-job';
import { ORIGIN } from '../../../test/support/scene/landscape';
import { createSceneFixture } from '../../../test/support/scene/scene-fixture';

/** 75 MB of flat tiles, each as high as its column index. */
const TILE_ROW = Array.from({ length: 600 }, (_, x) => ({ x, y: 0 }));

async function sampleTileRow() {
  const { database, tileCache } = await createSceneFixture({ places: [] });
  for (const tile of TILE_ROW) {
    const elevationsM = new Int16Array(256 * 256).fill(tile.x);
    await writeTerrainTile(database, { tile, elevationsM, fetchedAtMs: 0 });
  }
  const job = await startTerrainJob(tileCache);
  const elevationsM = await job.mapItems([...TILE_ROW, ...TILE_ROW], ({ x }) =>
    job.terrain.sampleElevationM(x * 256 + 128, 128),
  );
  return { tileCache, elevationsM };
}

afterEach(() => jest.restoreAllMocks());

test('a job reads more tiles than the cache holds, and reads evicted ones again', async () => {
  const { elevationsM } = await sampleTileRow();

  expect(elevationsM).toEqual([...TILE_ROW, ...TILE_ROW].map(({ x }) => x));
});

test('the tiles in memory stay below 64 MB', async () => {
  const { tileCache } = await sampleTileRow();

  const loadedTiles = TILE_ROW.filter((tile) => tileCache.getLoadedTile(getTileKey(tile)));

  expect(loadedTiles.length * 256 * 256 * 2).toBeLessThan(64_000_000);
});

test('a tile that is deleted during a job is unknown', async () => {
  const { database, tileCache } = await createSceneFixture({ places: [], landscape: () => 100 });
  const job = await startTerrainJob(tileCache);

  await deleteTerrainTile(database, getTileAt(ORIGIN));

  expect(await job.computeValue(() => getGroundElevationM(job.terrain, ORIGIN))).toBeNull();
});

test('a timer runs within 50 ms of work', async () => {
  const { tileCache } = await createSceneFixture({ places: [] });
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  const job = await startTerrainJob(tileCache);
  const timerDelayMs = new Promise((resolve) => setTimeout(() => resolve(elapsedMs), 0));

  await job.mapItems(Array<number>(100).fill(5), (costMs) => (elapsedMs += costMs));

  expect(await timerDelayMs).toBeLessThan(50);
});
