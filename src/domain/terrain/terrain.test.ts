import { NO_DATA } from './elevation';
import { createTerrain } from './terrain';
import { getTileFromKey } from './tile-coordinates';

/** Returns terrain whose tiles are flat, at the elevation given for their column. */
function createColumnTerrain(elevationsByColumn: Record<number, number>) {
  return createTerrain((tileKey) => {
    const elevationM = elevationsByColumn[getTileFromKey(tileKey).x];
    return elevationM === undefined ? undefined : new Int16Array(256 * 256).fill(elevationM);
  });
}

test('samples of a tilted plane are exact between pixel centers', () => {
  const planeM = new Int16Array(256 * 256).map((_, index) => 4 * (index % 256) + 40 * (index >> 8));
  const terrain = createTerrain(() => planeM);

  expect(terrain.sampleElevationM(10.5, 20.5)).toBe(4 * 10 + 40 * 20);
  expect(terrain.sampleElevationM(10.75, 21.25)).toBe(4 * 10.25 + 40 * 20.75);
});

test('a sample on a tile border blends both tiles', () => {
  expect(createColumnTerrain({ 4: 100, 5: 200 }).sampleElevationM(5 * 256, 900)).toBe(150);
});

test.each([0, 1024 * 256])(
  'a sample at pixelX %d blends both sides of the antimeridian',
  (pixelX) => {
    expect(createColumnTerrain({ 1023: 100, 0: 200 }).sampleElevationM(pixelX, 900)).toBe(150);
  },
);

test('a stored tile is known up to its border with a missing tile', () => {
  const terrain = createColumnTerrain({ 4: 100 });

  expect(terrain.sampleElevationM(5 * 256 - 0.1, 900)).toBe(100);
  expect(terrain.sampleElevationM(5 * 256 + 0.1, 900)).toBeNull();
});

test('NO_DATA is unknown', () => {
  expect(createColumnTerrain({ 0: NO_DATA }).sampleElevationM(100, 100)).toBeNull();
});
