import { destination } from '@turf/destination';
import fc from 'fast-check';

import { computeVisibility, type SightTarget, type Surroundings } from './line-of-sight';
import { renderTile } from '../../../dev/terrain/render-tile';
import type { Coordinates } from '../geometry/coordinates';
import { getGroundElevationM } from '../terrain/terrain';
import { createRenderedTerrain } from '../terrain/test-support/landscape';

function computeHillsM({ latitude, longitude }: Coordinates): number {
  return 300 + 300 * Math.sin(latitude * 90) * Math.cos(longitude * 10 * Math.PI);
}

/** Brute force: the least height of the sight line above an exactly located 90 m sample. */
function computeClearanceM({ terrain, observer }: Surroundings, target: SightTarget): number {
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
])('waypoints, skipped samples and hints give the brute-force result %s', (_, position) => {
  const surroundings = {
    terrain: createRenderedTerrain((tile) => renderTile(tile, computeHillsM)),
    observer: { ...position, elevationM: 650, toleranceM: 15 },
    hints: new Map(),
  };
  const anyTarget = fc.record({
    bearingDeg: fc.constantFrom(0, 45.1, 45.9, 90.1, 90.5, 200, 290.2, 290.8),
    distanceM: fc.integer({ min: 100, max: 40_000 }),
    elevationM: fc.integer({ min: 0, max: 900 }),
  });
  const cases = fc
    .sample(fc.noBias(anyTarget), { seed: 1, numRuns: 300 })
    .map((target) => ({ target, clearanceM: computeClearanceM(surroundings, target) }))
    .filter(({ clearanceM }) => Math.abs(clearanceM) > 2);
  const expected = cases.map(({ clearanceM }) => (clearanceM > 0 ? 'visible' : 'hidden'));

  expect(cases.map(({ target }) => computeVisibility(surroundings, target))).toEqual(expected);
  expect(new Set(expected).size).toBe(2);
});
