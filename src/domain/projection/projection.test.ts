import fc from 'fast-check';

import { projectAnchor, unprojectPoint } from './projection';
import { createCenteredViewport, createViewportFromFov } from './viewport';
import {
  createRangeArbitrary,
  PROPERTY_OPTIONS,
  viewAnglesArbitrary,
} from '../../../test/support/orientation/arbitraries';
import { createCameraPose, createDirection } from '../orientation/camera-pose';

const LANDSCAPE = createViewportFromFov({ width: 844, height: 390, horizontalFovDeg: 67 });
const PORTRAIT = createCenteredViewport({ width: 390, height: 844 }, LANDSCAPE.focalLengthDp);

function createLevelPose(headingDeg: number, rollDeg = 0) {
  return createCameraPose({ headingDeg, pitchDeg: 0, rollDeg });
}

function createLevelDirection(bearingDeg: number) {
  return createDirection({ bearingDeg, elevationAngleDeg: 0 });
}

function matchPoint(x: number, y: number) {
  return { x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) };
}

test('a place straight ahead is centered', () => {
  const point = projectAnchor(createLevelDirection(135), createLevelPose(135), PORTRAIT);

  expect(point).toEqual(matchPoint(195, 422));
});

test('in portrait, a place 10° to the right across north is at x = 307', () => {
  const point = projectAnchor(createLevelDirection(5), createLevelPose(355), PORTRAIT);

  expect(point).toEqual(matchPoint(307, 422));
});

test('in landscape, a place 20° to the right is at x = 654', () => {
  const point = projectAnchor(createLevelDirection(20), createLevelPose(0), LANDSCAPE);

  expect(point).toEqual(matchPoint(654, 195));
});

test('a place 10° above the horizontal is 112 dp above the center', () => {
  const direction = createDirection({ bearingDeg: 0, elevationAngleDeg: 10 });

  expect(projectAnchor(direction, createLevelPose(0), PORTRAIT)).toEqual(matchPoint(195, 310));
});

test('with the top edge on the left, a place to the right moves toward the bottom edge', () => {
  const point = projectAnchor(createLevelDirection(10), createLevelPose(0, -90), PORTRAIT);

  expect(point).toEqual(matchPoint(195, 534));
});

test('a place straight ahead follows a panned center', () => {
  const viewport = { ...PORTRAIT, centerX: 50, centerY: 700 };

  const point = projectAnchor(createLevelDirection(0), createLevelPose(0), viewport);

  expect(point).toEqual(matchPoint(50, 700));
});

test.each([90, 180, 265])('a place %d° from the heading has no projection', (bearingDeg) => {
  expect(projectAnchor(createLevelDirection(bearingDeg), createLevelPose(0), PORTRAIT)).toBeNull();
});

test('projecting an unprojected point returns it, for any pose', () => {
  const coordinateArbitrary = createRangeArbitrary(-500, 1500);
  fc.assert(
    fc.property(viewAnglesArbitrary, coordinateArbitrary, coordinateArbitrary, (angles, x, y) => {
      const pose = createCameraPose(angles);

      const point = projectAnchor(unprojectPoint({ x, y }, pose, PORTRAIT), pose, PORTRAIT);

      expect(point).toEqual({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });
    }),
    PROPERTY_OPTIONS,
  );
});
