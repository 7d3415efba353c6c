import fc from 'fast-check';

import {
  computeDirectionAngles,
  computeDotProduct,
  computeViewAngles,
  createCameraPose,
  createDirection,
} from './camera-pose';
import {
  PROPERTY_OPTIONS,
  viewAnglesArbitrary,
} from '../../../test/support/orientation/arbitraries';
import {
  expectEqualPoses,
  expectEqualVectors,
} from '../../../test/support/orientation/pose-assertions';

test('a level camera that faces east has south on its right', () => {
  const pose = createCameraPose({ headingDeg: 90, pitchDeg: 0, rollDeg: 0 });

  expectEqualPoses(pose, {
    forward: { east: 1, north: 0, up: 0 },
    right: { east: 0, north: -1, up: 0 },
    up: { east: 0, north: 0, up: 1 },
  });
});

test('a clockwise quarter roll points the right edge at the ground', () => {
  const pose = createCameraPose({ headingDeg: 0, pitchDeg: 0, rollDeg: 90 });

  expectEqualVectors(pose.right, { east: 0, north: 0, up: -1 });
});

test('a direction 30° above west has a height of one half', () => {
  const direction = createDirection({ bearingDeg: 270, elevationAngleDeg: 30 });

  expectEqualVectors(direction, { east: -Math.sqrt(3) / 2, north: 0, up: 0.5 });
});

test('direction angles do not depend on the length of the vector', () => {
  const angles = computeDirectionAngles({ east: -7, north: 0, up: 7 });

  expect(angles).toEqual({ bearingDeg: 270, elevationAngleDeg: 45 });
});

test.each([90, -90])('view angles reproduce a pose with a pitch of %d°', (pitchDeg) => {
  const pose = {
    ...createCameraPose({ headingDeg: 123, pitchDeg, rollDeg: 10 }),
    forward: { east: 0, north: 0, up: Math.sign(pitchDeg) },
  };

  expectEqualPoses(createCameraPose(computeViewAngles(pose)), pose);
});

test('view angles reproduce any pose', () => {
  fc.assert(
    fc.property(viewAnglesArbitrary, (angles) => {
      const pose = createCameraPose(angles);

      expectEqualPoses(createCameraPose(computeViewAngles(pose)), pose);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the axes of any pose are perpendicular', () => {
  fc.assert(
    fc.property(viewAnglesArbitrary, (angles) => {
      const { forward, right, up } = createCameraPose(angles);

      expect(computeDotProduct(forward, right)).toBeCloseTo(0, 9);
      expect(computeDotProduct(forward, up)).toBeCloseTo(0, 9);
      expect(computeDotProduct(right, up)).toBeCloseTo(0, 9);
    }),
    PROPERTY_OPTIONS,
  );
});
