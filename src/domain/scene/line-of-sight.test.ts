import { destination } from '@turf/destination';
import fc from 'fast-check';

import {
  computeVisibility,
  createLineOfSightContext,
  type LineOfSightContext,
  type LineOfSightTarget,
} from './line-of-sight';
import { renderTile } from '../../../dev/terrain/render-tile';
import {
  createLandscapeTerrain,
  createRenderedTerrain,
  ORIGIN,
} from '../../../test/support/scene/landscape';
import type { Coordinates } from '../geometry/coordinates';
import { createTerrain, getGroundElevationM } from '../terrain/terrain';
import { getTileAt, getTileKey } from '../terrain/tile-coordinates';

const SEA_LEVEL_OBSERVER = { ...ORIGIN, elevationM: 0, toleranceM: 15 };

function computeHillsM({ latitude, longitude }: Coordinates): number {
  return 300 + 300 * Math.sin(latitude * 90) * Math.cos(longitude * 10 * Math.PI);
}

/** Brute force: the least height of the sight line above an exactly located 90 m sample. */
function computeClearanceM(
  { terrain, observer }: LineOfSightContext,
  target: LineOfSightTarget,
): number {
  const computeDropM = (distanceM: number) => (0.87 * distanceM ** 2) / (2 * 6_371_000);
  const startM = observer.elevationM + 15;
  const endM = target.elevationM - computeDropM(target.distanceM);
  const origin = [observer.longitude, observer.latitude];
  let clearanceM = Infinity;
  for (let distanceM = 90; distanceM < target.distanceM; distanceM += 90) {
    const point = destination(origin, distanceM / 1000, target.bearingDeg);
    const [longitude, latitude] = point.geometry.coordinates;
    const groundM = getGroundElevationM(terrain, { latitude, longitude }) ?? NaN;
    const lineM = startM + ((endM - startM) * distanceM) / target.distanceM;
    clearanceM = Math.min(clearanceM, lineM - groundM + computeDropM(distanceM));
  }
  return clearanceM;
}

test.each([
  ['in the Alps', { latitude: 46.5, longitude: 9.8 }],
  ['on the antimeridian', { latitude: -16.8, longitude: 179.98 }],
  ['at 78° N', { latitude: 78.2, longitude: 15.6 }],
])(
  'waypoints, skipped samples and cached obstructions give the brute-force result %s',
  (_, position) => {
    const lineOfSightContext = createLineOfSightContext(
      createRenderedTerrain((tile) => renderTile(tile, computeHillsM)),
      { ...position, elevationM: 650, toleranceM: 15 },
    );
    const targetArbitrary = fc.record({
      bearingDeg: fc.constantFrom(0, 45.1, 45.9, 90.1, 90.5, 200, 290.2, 290.8),
      distanceM: fc.integer({ min: 100, max: 40_000 }),
      elevationM: fc.integer({ min: 0, max: 900 }),
    });
    const cases = fc
      .sample(fc.noBias(targetArbitrary), { seed: 1, numRuns: 300 })
      .map((target) => ({ target, clearanceM: computeClearanceM(lineOfSightContext, target) }))
      .filter(({ clearanceM }) => Math.abs(clearanceM) > 2);
    const expectedVisibilities = cases.map(({ clearanceM }) =>
      clearanceM > 0 ? 'visible' : 'hidden',
    );

    expect(cases.map(({ target }) => computeVisibility(lineOfSightContext, target))).toEqual(
      expectedVisibilities,
    );
    expect(new Set(expectedVisibilities).size).toBe(2);
  },
);

test('the edge of a vertical cliff hides a place on the plateau behind it, at any distance', () => {
  const cliffDistancesM = [2_000, 2_200, 2_400, 2_600, 2_800, 3_000];

  // At the cliff, the line to 1,020 m is at least 120 m below the edge.
  const visibilities = cliffDistancesM.map((cliffDistanceM) => {
    const terrain = createLandscapeTerrain(({ eastM }) => (eastM > cliffDistanceM ? 1_000 : 0));
    const target = { bearingDeg: 90, distanceM: cliffDistanceM + 500, elevationM: 1_020 };
    return computeVisibility(createLineOfSightContext(terrain, SEA_LEVEL_OBSERVER), target);
  });

  expect(new Set(visibilities)).toEqual(new Set(['hidden']));
});

test.each([0, 30, 90, 160, 180, 250, 270, 330])(
  'at bearing %d, a wall on the border of the first stored tile after missing ones hides a place',
  (bearingDeg) => {
    const walledTileM = new Int16Array(256 * 256).fill(3_000);
    for (let row = 2; row < 254; row++) {
      walledTileM.fill(0, row * 256 + 2, row * 256 + 254);
    }
    const position = destination([ORIGIN.longitude, ORIGIN.latitude], 105, bearingDeg);
    const [longitude, latitude] = position.geometry.coordinates;
    const storedTileKey = getTileKey(getTileAt({ latitude, longitude }));
    const terrain = createTerrain((tileKey) =>
      tileKey === storedTileKey ? walledTileM : undefined,
    );
    const target = { bearingDeg, distanceM: 105_000, elevationM: 2_000 };

    expect(computeVisibility(createLineOfSightContext(terrain, SEA_LEVEL_OBSERVER), target)).toBe(
      'hidden',
    );
  },
);
