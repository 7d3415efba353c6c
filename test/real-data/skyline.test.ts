import type { Anchor, Skyline } from '@/domain/scene/scene';
import { interpolateAngleDeg } from '@/domain/skyline/ridge-points';

import { loadRealView } from './load-real-view';
import { readReferenceFiles } from './reference-files';

function computeShareWithin(errorsDeg: number[], limitDeg: number): number {
  return errorsDeg.filter((errorDeg) => Math.abs(errorDeg) <= limitDeg).length / errorsDeg.length;
}

function measureGapToNearestLineDeg({ outline, ridgelines }: Skyline, anchor: Anchor): number {
  const gapsDeg = [outline, ...ridgelines.map(({ points }) => points)].map((points) =>
    Math.abs(
      (interpolateAngleDeg(points, anchor.bearingDeg) ?? Infinity) - anchor.elevationAngleDeg,
    ),
  );
  return Math.min(...gapsDeg);
}

test.each(readReferenceFiles('skyline'))(
  'the outline is within 0.2° of $fileName at 95% of its bearings',
  async (reference) => {
    const { scene, skyline } = await loadRealView(reference);

    const errorsDeg = reference.rows.map((row) => {
      const distanceM = Number(row.distanceM);
      const dropM = (0.87 * distanceM ** 2) / (2 * 6_371_000);
      const heightM = Number(row.elevationM) - scene.observer.elevationM - dropM;
      const expectedDeg = (Math.atan2(heightM, distanceM) * 180) / Math.PI;
      return (interpolateAngleDeg(skyline.outline, Number(row.bearingDeg)) ?? NaN) - expectedDeg;
    });

    expect(computeShareWithin(errorsDeg, 0.2)).toBeGreaterThanOrEqual(0.95);
  },
);

test.each([
  ['Piz Nair', { latitude: 46.5063, longitude: 9.7875 }, 50_000],
  ['Mount Tabor', { latitude: 32.687, longitude: 35.39 }, 100_000],
])('from %s, 99% of the summits are within 0.1° of a drawn line', async (_, center, rangeM) => {
  const { scene, skyline } = await loadRealView({ center, rangeM });

  const gapsDeg = scene.places
    .filter(({ place, visibility }) => place.category === 'mountain' && visibility === 'visible')
    .map(({ anchor }) => measureGapToNearestLineDeg(skyline, anchor));

  expect(computeShareWithin(gapsDeg, 0.1)).toBeGreaterThanOrEqual(0.99);
});
