import { listStoredTiles } from '@/database/terrain-tiles';
import { InvalidTileError } from '@/domain/terrain/terrarium-png';
import { getTileAt, listTilesInBox, projectToWorldPixel } from '@/domain/terrain/tile-coordinates';

import { loadScene } from './load-scene';
import { storeTerrainTile } from './store-terrain-tile';
import { yieldToEventLoop } from './yield-to-event-loop';
import { encodeTerrariumPng } from '../../../dev/terrain/render-tile';
import {
  offsetOrigin,
  ORIGIN,
  renderLandscapeTile,
  VIEWPOINT,
} from '../../../test/support/scene/landscape';
import { createSceneFixture } from '../../../test/support/scene/scene-fixture';

test.each([21_845, 1_453])('a place behind one pixel of %d m stays visible', async (spikeM) => {
  const sources = await createSceneFixture({
    places: [{ id: 1, name: 'Town', ...offsetOrigin({ eastM: 4_000 }) }],
  });
  const { pixelX, pixelY } = projectToWorldPixel(offsetOrigin({ eastM: 2_000 }));
  const elevationsM = new Int16Array(256 * 256).fill(29);
  elevationsM[(Math.floor(pixelY) % 256) * 256 + (Math.floor(pixelX) % 256)] = spikeM;
  const pngBytes = encodeTerrariumPng(elevationsM);

  await storeTerrainTile(sources.database, { tile: getTileAt(ORIGIN), pngBytes, fetchedAtMs: 0 });

  const scene = await loadScene(sources, { viewpoint: VIEWPOINT, rangeM: 5_000 });
  expect(scene.places).toMatchObject([{ visibility: 'visible' }]);
});

test('the curved sea, not its floor, lies between a beach and an islet 80 km away', async () => {
  const beachOffset = { eastM: -40_000 };
  const isletOffset = { eastM: -120_000 };
  const sources = await createSceneFixture({
    places: [{ id: 1, name: 'Islet', elevationM: 100, ...offsetOrigin(isletOffset) }],
  });

  for (const tile of listTilesInBox({ west: 34, south: 32.7, east: 35, north: 32.7 })) {
    const elevationsM = renderLandscapeTile(tile, ({ eastM }) => {
      if (eastM > beachOffset.eastM - 200) {
        return 2;
      }
      return eastM < isletOffset.eastM + 200 ? 100 : -1_000;
    });
    const pngBytes = encodeTerrariumPng(elevationsM);
    await storeTerrainTile(sources.database, { tile, pngBytes, fetchedAtMs: 0 });
  }

  const viewpoint = { ...VIEWPOINT, ...offsetOrigin(beachOffset) };
  const scene = await loadScene(sources, { viewpoint, rangeM: 100_000 });
  expect(scene).toMatchObject({ places: [], hiddenPlaceCount: 1 });
});

test('a corrupt tile is rejected and not stored', async () => {
  const { database } = await createSceneFixture({ places: [] });
  const download = { tile: getTileAt(ORIGIN), pngBytes: new Uint8Array(100), fetchedAtMs: 0 };

  await expect(storeTerrainTile(database, download)).rejects.toThrow(InvalidTileError);
  expect(await listStoredTiles(database)).toEqual([]);
});

test('a timer runs between tiles that arrive together', async () => {
  const { database } = await createSceneFixture({ places: [] });
  const pngBytes = encodeTerrariumPng(new Int16Array(256 * 256));
  const storeTile = (x: number) =>
    storeTerrainTile(database, { tile: { x, y: 0 }, pngBytes, fetchedAtMs: 0 });

  const [storedTiles] = await Promise.all([
    storeTile(1)
      .then(yieldToEventLoop)
      .then(() => listStoredTiles(database)),
    storeTile(2),
  ]);

  expect(storedTiles).toEqual([{ x: 1, y: 0 }]);
});
