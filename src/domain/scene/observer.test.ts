import { locateObserver } from './observer';
import {
  createLandscapeTerrain,
  offsetOrigin,
  VIEWPOINT,
} from '../../../test/support/scene/landscape';
import type { PlacePoint } from '../places/place';
import { createTerrain } from '../terrain/terrain';

const PLATEAU = createLandscapeTerrain(() => 500);
const MISSING_TERRAIN = createTerrain(() => undefined);

function createSummit({ eastM, elevationM }: { eastM: number; elevationM: number }): PlacePoint {
  return { id: 1, category: 'mountain', elevationM, ...offsetOrigin({ eastM }) };
}

test.each([502, 469, null])('GPS altitude %s is ignored where a tile is stored', (altitudeM) => {
  expect(locateObserver(PLATEAU, { ...VIEWPOINT, altitudeM }, []).elevationM).toBe(501.7);
});

test('the eye height of a tower is added to the ground', () => {
  expect(locateObserver(PLATEAU, { ...VIEWPOINT, eyeHeightM: 80 }, []).elevationM).toBe(580);
});

test.each([
  ['under the viewer raises the observer', { eastM: 30, elevationM: 560 }, 561.7],
  ['300 m away is ignored', { eastM: 300, elevationM: 560 }, 501.7],
  ['below the tile is ignored', { eastM: 30, elevationM: 470 }, 501.7],
  ['of implausible elevation is ignored', { eastM: 30, elevationM: 1_640 }, 501.7],
])('a listed summit %s', (_, summit, expectedElevationM) => {
  expect(locateObserver(PLATEAU, VIEWPOINT, [createSummit(summit)]).elevationM).toBe(
    expectedElevationM,
  );
});

test.each([
  [505, 10],
  [560, 8],
])('rising to a summit of %d m leaves a tolerance of %d m', (elevationM, expectedToleranceM) => {
  const summit = createSummit({ eastM: 0, elevationM });

  expect(locateObserver(PLATEAU, VIEWPOINT, [summit]).toleranceM).toBe(expectedToleranceM);
});

test('GPS altitude applies without a tile', () => {
  expect(locateObserver(MISSING_TERRAIN, { ...VIEWPOINT, altitudeM: 89 }, []).elevationM).toBe(
    90.7,
  );
});

test('the nearest listed elevation applies without a tile or a GPS altitude', () => {
  const places = [
    createSummit({ eastM: 2_000, elevationM: 2_400 }),
    createSummit({ eastM: 600, elevationM: 1_800 }),
  ];

  expect(locateObserver(MISSING_TERRAIN, VIEWPOINT, places).elevationM).toBe(1_801.7);
});

test('without a tile or a GPS altitude, a town is preferred to a nearer summit', () => {
  const town: PlacePoint = {
    id: 2,
    category: 'city',
    elevationM: 800,
    ...offsetOrigin({ eastM: 2_000 }),
  };
  const places = [createSummit({ eastM: 600, elevationM: 1_800 }), town];

  expect(locateObserver(MISSING_TERRAIN, VIEWPOINT, places).elevationM).toBe(801.7);
});
