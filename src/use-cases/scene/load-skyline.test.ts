import { interpolateAngleDeg } from '@/domain/skyline/ridge-points';
import { RIDGELINE_POINT_LIMIT } from '@/domain/skyline/ridgelines';

import { loadScene } from './load-scene';
import { loadSkyline } from './load-skyline';
import {
  createConeLandscape,
  createRidgeLandscape,
  type Landscape,
  offsetOrigin,
  VIEWPOINT,
} from '../../../test/support/scene/landscape';
import { createSceneFixture, type FixturePlace } from '../../../test/support/scene/scene-fixture';

const PLATEAU_LANDSCAPE: Landscape = ({ eastM }) => (eastM > 10_000 ? 1_500 : 0);
// atan((1,500 - 1.7 - 6.8 of curvature) / 10,000), less up to 0.2° for a pixel and a sample step.
const PLATEAU_ANGLE_DEG = 8.48;
const HILL_LANDSCAPE = createConeLandscape({ eastM: 4_000, northM: 10, heightM: 300, slope: 0.4 });
const HILL_AND_PLATEAU_LANDSCAPE: Landscape = (offset) =>
  HILL_LANDSCAPE(offset) + PLATEAU_LANDSCAPE(offset);
const SUMMIT: FixturePlace = {
  id: 1,
  name: 'Summit',
  category: 'mountain',
  elevationM: 340,
  ...offsetOrigin({ eastM: 4_000, northM: 10 }),
};
// atan((340 - 1.7 - 1.1 of curvature) / 4,000).
const SUMMIT_POINT = {
  bearingDeg: expect.closeTo(89.85, 1),
  elevationAngleDeg: expect.closeTo(4.82, 2),
};

async function traceSkyline(landscape: Landscape | undefined, places: FixturePlace[] = []) {
  const sources = await createSceneFixture({ places, landscape });
  return loadSkyline(sources, await loadScene(sources, { viewpoint: VIEWPOINT, rangeM: 15_000 }));
}

test('a plain has a level outline all around, and no ridgeline', async () => {
  const { outline, ridgelines } = await traceSkyline(() => 100);

  expect(outline).toEqual(
    Array.from({ length: 720 }, (_, index) => ({
      bearingDeg: index / 2,
      elevationAngleDeg: expect.closeTo(-0.04, 1),
    })),
  );
  expect(ridgelines).toEqual([]);
});

test('the outline follows the terrain with the highest angle', async () => {
  const { outline } = await traceSkyline(HILL_AND_PLATEAU_LANDSCAPE);

  expect(Math.abs(interpolateAngleDeg(outline, 90) - PLATEAU_ANGLE_DEG)).toBeLessThan(0.2);
});

test('a bump beside the viewer, within the terrain error, does not become the outline', async () => {
  const { outline } = await traceSkyline(createRidgeLandscape({ eastM: 350, heightM: 10 }));

  expect(interpolateAngleDeg(outline, 90)).toBeLessThan(0);
});

test('a hill in front of the outline is one ridgeline', async () => {
  const { ridgelines } = await traceSkyline(HILL_AND_PLATEAU_LANDSCAPE);

  expect(ridgelines).toMatchObject([{ distanceM: expect.closeTo(4_000, -3) }]);
  // atan(300 / 4,000) = 4.3°, less the top that the pixels cut off.
  expect(interpolateAngleDeg(ridgelines[0].points, 90)).toBeCloseTo(4.1, 0);
});

test('the outline rises to the listed elevation of a summit', async () => {
  const { outline } = await traceSkyline(HILL_LANDSCAPE, [SUMMIT]);

  expect(outline).toContainEqual(SUMMIT_POINT);
});

test('a ridgeline rises to the listed elevation of a summit', async () => {
  const { ridgelines } = await traceSkyline(HILL_AND_PLATEAU_LANDSCAPE, [SUMMIT]);

  expect(ridgelines[0].points).toContainEqual(SUMMIT_POINT);
});

test('a near summit that is listed far above its tile has flanks of 35°, not a spike', async () => {
  const hillLandscape = createConeLandscape({ eastM: 600, northM: 0, heightM: 60, slope: 0.2 });
  const summit = { ...SUMMIT, ...offsetOrigin({ eastM: 600 }), elevationM: 130 };

  const { outline } = await traceSkyline(hillLandscape, [summit]);

  // The summit is at atan(128.3 / 600) = 12.07°; 5° aside, the flank is 5° × tan(35°) lower.
  expect(interpolateAngleDeg(outline, 95)).toBeCloseTo(8.57, 1);
});

test('a summit on an even slope, where no crest forms, gets a line of its own', async () => {
  const { ridgelines } = await traceSkyline(
    ({ eastM }) => Math.max(eastM - 3_000, 0) * 0.3,
    [SUMMIT],
  );

  // The slope is 300 m high on both sides: atan((300 - 1.7 - 1.1 of curvature) / 4,000).
  const groundPoint = { elevationAngleDeg: expect.closeTo(4.25, 1) };
  expect(ridgelines).toMatchObject([{ points: [groundPoint, SUMMIT_POINT, groundPoint] }]);
});

test('a layer shows only the terrain within its distance', async () => {
  const { outline, layers } = await traceSkyline(HILL_AND_PLATEAU_LANDSCAPE);
  const eastIndex = outline.findIndex(({ bearingDeg }) => bearingDeg === 90);

  const anglesByDistance = Object.fromEntries(
    layers.map((layer) => [layer.distanceM, layer.elevationAnglesDeg[eastIndex]]),
  );

  expect(anglesByDistance).toMatchObject({
    1_800: expect.closeTo(0, 0),
    5_500: expect.closeTo(4.1, 0),
    14_000: expect.closeTo(PLATEAU_ANGLE_DEG, 0),
  });
});

test('the ridgelines of rugged terrain fill, but do not exceed, the point limit', async () => {
  const { ridgelines } = await traceSkyline(({ eastM, northM }) => {
    const paraboloidM = (eastM ** 2 + northM ** 2) / 100_000;
    return Math.min(
      paraboloidM * (1 + 0.5 * Math.sin(eastM / 170) * Math.sin(northM / 170)),
      8_000,
    );
  });

  const pointCount = ridgelines.flatMap(({ points }) => points).length;

  expect(pointCount).toBeGreaterThan(RIDGELINE_POINT_LIMIT * 0.9);
  expect(pointCount).toBeLessThanOrEqual(RIDGELINE_POINT_LIMIT);
});

test('the skyline is empty when no tile is stored', async () => {
  expect(await traceSkyline(undefined)).toEqual({ outline: [], ridgelines: [], layers: [] });
});
