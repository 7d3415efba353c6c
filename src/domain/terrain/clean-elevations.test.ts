import { cleanElevations } from './clean-elevations';
import { NO_DATA } from './elevation';
import { getGroundElevationM } from './terrain';
import { createRenderedTerrain } from '../../../test/support/scene/landscape';

const ALPINE_TILE = { x: 534, y: 362 };
const CENTER_INDEX = 128 * 256 + 128;

function createFlatTile(elevationM: number): Int16Array {
  return new Int16Array(256 * 256).fill(elevationM);
}

test.each([
  ['the sea off Haifa', 32.85, 34.7, -1_488, 0],
  ['the Gulf of Aqaba', 29.4, 34.9, -800, 0],
  ['the Red Sea beside the Danakil', 14.8, 41.0, -80, 0],
  ['the Ghoubbet beside Lake Assal', 11.53, 42.6, -150, 0],
  ['the bed of the Caspian Sea', 39, 50.5, -900, -28],
  ['the Dead Sea', 31.5, 35.48, -415, -415],
  ['the Sea of Galilee', 32.82, 35.59, -216, -216],
  ['Badwater Basin', 36.23, -116.77, -84, -84],
  ['the Salton Sea', 33.3, -115.8, -70, -70],
  ['Lake Assal', 11.66, 42.41, -153, -153],
  ['Dallol', 14.24, 40.3, -120, -120],
  ['the Qattara Depression', 29.5, 26.7, -130, -130],
  ['Ayding Lake', 42.66, 89.35, -150, -150],
  ['Astrakhan', 46.35, 48.04, -22, -22],
  ['Schiphol', 52.31, 4.76, -4, -4],
  ['Lake Eyre', -28.4, 137.3, -14, -14],
])('%s at %d, %d reads %d m and becomes %d m', (_, latitude, longitude, decodedM, expectedM) => {
  const terrain = createRenderedTerrain((tile) => cleanElevations(tile, createFlatTile(decodedM)));

  expect(getGroundElevationM(terrain, { latitude, longitude })).toBe(expectedM);
});

test.each([
  ['a spike', [CENTER_INDEX], 1_301],
  ['a pit', [CENTER_INDEX], 600],
  ['a NO_DATA pixel', [CENTER_INDEX], NO_DATA],
  ['spikes in the corners', [0, 255, 255 * 256, 256 * 256 - 1], 3_000],
  ['six adjacent spikes', [0, 1, 2, 256, 257, 258].map((offset) => CENTER_INDEX + offset), 2_400],
  [
    'a 3 × 3 block of spikes',
    [-257, -256, -255, -1, 0, 1, 255, 256, 257].map((offset) => CENTER_INDEX + offset),
    2_400,
  ],
])('the surrounding ground replaces %s', (_, pixelIndices, faultyElevationM) => {
  const elevationsM = createFlatTile(1_000);
  pixelIndices.forEach((pixelIndex) => (elevationsM[pixelIndex] = faultyElevationM));

  expect(new Set(cleanElevations(ALPINE_TILE, elevationsM))).toEqual(new Set([1_000]));
});

test('an overshoot beside a spike is removed with it', () => {
  const elevationsM = createFlatTile(10);
  elevationsM.set([568, 246], CENTER_INDEX);

  expect(new Set(cleanElevations(ALPINE_TILE, elevationsM))).toEqual(new Set([10]));
});

test('a summit whose flanks fall 200 m in each pixel is kept', () => {
  const elevationsM = createFlatTile(0).map((_, pixelIndex) => {
    const distancePx = Math.hypot((pixelIndex % 256) - 128, Math.floor(pixelIndex / 256) - 128);
    return Math.max(6_800 - 200 * distancePx, 5_000);
  });

  expect(cleanElevations(ALPINE_TILE, elevationsM)[CENTER_INDEX]).toBe(6_800);
});

test('a one-pixel islet in deep water is kept', () => {
  const elevationsM = createFlatTile(-1_000);
  elevationsM[CENTER_INDEX] = 100;

  expect(cleanElevations(ALPINE_TILE, elevationsM)[CENTER_INDEX]).toBe(100);
});

test('a 900 m cliff is kept', () => {
  const elevationsM = createFlatTile(1_200).fill(2_100, 128 * 256);

  expect(cleanElevations(ALPINE_TILE, elevationsM).join()).toBe(elevationsM.join());
});

test('a large gap stays NO_DATA instead of becoming sea', () => {
  const elevationsM = createFlatTile(500).fill(NO_DATA, 100 * 256);

  expect(cleanElevations(ALPINE_TILE, elevationsM)[CENTER_INDEX]).toBe(NO_DATA);
});
