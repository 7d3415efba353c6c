import fc from 'fast-check';

import { createRidgeMesh, createSilhouetteMesh } from './ridge-mesh';
import { buildGroundPath, buildStrokePath, PATH_UNITS_PER_DP } from './ridge-paths';
import { createView, LANDSCAPE, PORTRAIT } from '../../../test/support/labels/overlay-simulation';
import { computeDirectionAngles } from '../orientation/camera-pose';
import { type ScreenPoint, unprojectPoint } from '../projection/projection';

function parseSubpaths(path: string): ScreenPoint[][] {
  return path
    .split('M')
    .slice(1)
    .map((subpath) =>
      [...subpath.matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
        x: Number(x) / PATH_UNITS_PER_DP,
        y: Number(y) / PATH_UNITS_PER_DP,
      })),
    );
}

/** Applies the even-odd rule by counting the edges that cross a ray to the right of the point. */
function isFilled({ x, y }: ScreenPoint, path: string): boolean {
  const crossedEdges = parseSubpaths(path).flatMap((vertices) =>
    vertices.filter((start, index) => {
      const end = vertices[(index + 1) % vertices.length];
      const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
      return start.y > y !== end.y > y && crossingX > x;
    }),
  );
  return crossedEdges.length % 2 === 1;
}

function createLine(...points: [number, number][]) {
  return points.map(([bearingDeg, elevationAngleDeg]) => ({ bearingDeg, elevationAngleDeg }));
}

test('a summit is drawn at its pinhole projection', () => {
  const mesh = createRidgeMesh([createLine([8, 0], [11, 5], [14, 0])]);

  const vertices = parseSubpaths(buildStrokePath(mesh, createView({ headingDeg: 1 }))).flat();

  const [summit] = vertices.sort((first, second) => first.y - second.y);
  // x = 195 + 637.6 tan 10°; y = 422 - 637.6 tan 5° / cos 10°.
  expect(summit).toEqual({ x: expect.closeTo(307.4, 0), y: expect.closeTo(365.4, 0) });
});

test('separate ridgelines are not joined', () => {
  const mesh = createRidgeMesh([createLine([1, 0], [2, 1]), createLine([3, 0], [4, 1])]);

  expect(parseSubpaths(buildStrokePath(mesh, createView({})))).toHaveLength(2);
});

test('a ridgeline behind the viewer is not drawn', () => {
  const mesh = createRidgeMesh([createLine([170, 0], [190, 1])]);

  expect(buildStrokePath(mesh, createView({}))).toBe('');
});

test('at any pitch and roll, exactly the directions below the silhouette are filled', () => {
  const computeRidgeAngleDeg = (bearingDeg: number, meanDeg: number) =>
    meanDeg + 20 * Math.sin((bearingDeg * Math.PI) / 36);
  const createIntegerArbitrary = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
  const caseArbitrary = fc.record({
    meanDeg: createIntegerArbitrary(-40, 40),
    headingDeg: createIntegerArbitrary(0, 359),
    pitchDeg: createIntegerArbitrary(-90, 90),
    rollDeg: createIntegerArbitrary(-180, 180),
    viewport: fc.constantFrom(PORTRAIT, LANDSCAPE, {
      ...PORTRAIT,
      focalLengthDp: 2500,
      centerX: -300,
    }),
  });

  fc.assert(
    fc.property(caseArbitrary, ({ meanDeg, viewport, ...angles }) => {
      const silhouette = Array.from({ length: 360 }, (_, bearingDeg) => ({
        bearingDeg,
        elevationAngleDeg: computeRidgeAngleDeg(bearingDeg, meanDeg),
      }));
      const view = createView(angles, viewport);
      const gridPoints = Array.from({ length: 25 }, (_, index) => ({
        x: 1 + ((index % 5) * (viewport.width - 2)) / 4,
        y: 1 + (Math.floor(index / 5) * (viewport.height - 2)) / 4,
      }));

      const path = buildGroundPath(createSilhouetteMesh(silhouette), view);

      const mismatchedPoints = gridPoints.filter((point) => {
        const direction = computeDirectionAngles(unprojectPoint(point, view.pose, viewport));
        const depthDeg =
          computeRidgeAngleDeg(direction.bearingDeg, meanDeg) - direction.elevationAngleDeg;
        return Math.abs(depthDeg) > 0.3 && isFilled(point, path) !== depthDeg > 0;
      });
      expect(mismatchedPoints).toEqual([]);
    }),
    { seed: 20_270_108, numRuns: 500 },
  );
});
