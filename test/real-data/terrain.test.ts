import { readFileSync } from 'node:fs';

import { cleanElevations } from '@/domain/terrain/clean-elevations';
import { getGroundElevationM, sampleCircleM } from '@/domain/terrain/terrain';
import { decodeTerrariumPng } from '@/domain/terrain/terrarium-png';
import type { TileCoordinates } from '@/domain/terrain/tile-coordinates';

import { resolveDataPath } from './data-directory';
import { createRenderedTerrain } from '../support/scene/landscape';

function decodeTile({ x, y }: TileCoordinates): Int16Array {
  return decodeTerrariumPng(readFileSync(resolveDataPath(`terrarium/10/${x}/${y}.png`)));
}

const decodedTerrain = createRenderedTerrain(decodeTile);
const cleanedTerrain = createRenderedTerrain((tile) => cleanElevations(tile, decodeTile(tile)));

test.each([
  ['the Mediterranean off Haifa', 0, { latitude: 32.85, longitude: 34.5 }],
  ['the Gulf of Aqaba', 0, { latitude: 29.4, longitude: 34.9 }],
  ['the Sea of Galilee', -216, { latitude: 32.82, longitude: 35.59 }],
  ['the Dead Sea', -415, { latitude: 31.55, longitude: 35.48 }],
])('the surface of %s is at %d m', (_, expectedElevationM, coordinates) => {
  expect(getGroundElevationM(cleanedTerrain, coordinates)).toBeCloseTo(expectedElevationM, -1);
});

test('the spike on the shore of the Gulf of Aqaba is removed', () => {
  const spike = { latitude: 29.3385, longitude: 34.7655 };
  const findHighestM = (terrain: typeof cleanedTerrain) =>
    Math.max(...[0, 100, 200, 300].flatMap((radiusM) => sampleCircleM(terrain, spike, radiusM)));

  expect(findHighestM(decodedTerrain)).toBeGreaterThan(1_000);
  expect(findHighestM(cleanedTerrain)).toBeLessThan(150);
});

test('cleaning keeps the summit of the Jungfrau', () => {
  const jungfrau = { latitude: 46.5368, longitude: 7.9626 };

  const elevationM = getGroundElevationM(cleanedTerrain, jungfrau);

  expect(elevationM).toBeGreaterThan(3_900);
  expect(elevationM).toBe(getGroundElevationM(decodedTerrain, jungfrau));
});
