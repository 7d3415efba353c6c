import fc from 'fast-check';

import { createCameraPose, createDirection, type ViewAngles } from './camera-pose';
import { computeCameraPose } from './orientation-sample';
import { decodeRotationPayload, type RotationPayload } from './rotation-payload';
import {
  createDeviceOrientation,
  encodeRotationPayload,
} from '../../../dev/fakes/rotation-payload-encoder';
import {
  PROPERTY_OPTIONS,
  viewAnglesArbitrary,
} from '../../../test/support/orientation/arbitraries';
import {
  expectEqualPoses,
  expectHeading,
  requireValue,
} from '../../../test/support/orientation/pose-assertions';
import { projectAnchor } from '../projection/projection';
import { createCenteredViewport } from '../projection/viewport';

const INTERFACE_ORIENTATIONS_DEG = [0, 90, 180, 270];

// A phone that faces south with its top edge on the left, in each platform's documented frame.
const SOUTH_FACING_QUATERNIONS = {
  ios: { qw: 0, qx: Math.SQRT1_2, qy: 0, qz: Math.SQRT1_2 },
  android: { qw: 0.5, qx: -0.5, qy: -0.5, qz: 0.5 },
};

describe.each(['ios', 'android'] as const)('%s', (platform) => {
  const southFacingPayload = { ...SOUTH_FACING_QUATERNIONS[platform], interfaceOrientation: 90 };

  function createPayload(angles: ViewAngles, interfaceOrientationDeg = 0): RotationPayload {
    return encodeRotationPayload(
      createDeviceOrientation(angles, interfaceOrientationDeg),
      platform,
    );
  }

  function decodePose(payload: RotationPayload, declinationDeg = 0) {
    return computeCameraPose(
      requireValue(decodeRotationPayload(payload, platform)),
      declinationDeg,
    );
  }

  test('a landscape interface that faces south has west on its right', () => {
    expectEqualPoses(decodePose(southFacingPayload), {
      forward: { east: 0, north: -1, up: 0 },
      right: { east: -1, north: 0, up: 0 },
      up: { east: 0, north: 0, up: 1 },
    });
  });

  test('under rotation lock, a phone held sideways has the sky on its right', () => {
    expectEqualPoses(decodePose({ ...southFacingPayload, interfaceOrientation: 0 }), {
      forward: { east: 0, north: -1, up: 0 },
      right: { east: 0, north: 0, up: 1 },
      up: { east: 1, north: 0, up: 0 },
    });
  });

  test('under rotation lock, the anchor of a place 10° to the right stays on that place', () => {
    const pose = decodePose({ ...southFacingPayload, interfaceOrientation: 0 });
    const direction = createDirection({ bearingDeg: 190, elevationAngleDeg: 0 });
    const viewport = createCenteredViewport({ width: 390, height: 844 }, 637.6);

    // The viewer's right is the interface's bottom edge: y = 422 + 637.6 × tan 10°.
    expect(projectAnchor(direction, pose, viewport)).toEqual({
      x: expect.closeTo(195, 1),
      y: expect.closeTo(534.4, 1),
    });
  });

  test('an east declination adds to the heading', () => {
    expectHeading(decodePose(southFacingPayload, 5), 185);
  });

  test.each([-1, 0, 1])('the heading does not flip at %d° from upright', (pitchDeg) => {
    const payload = createPayload({ headingDeg: 100, pitchDeg, rollDeg: 0 });

    expectHeading(decodePose(payload), 100);
  });

  test.each(INTERFACE_ORIENTATIONS_DEG)(
    'the heading is that of the camera in interface orientation %d',
    (orientationDeg) => {
      const payload = createPayload({ headingDeg: 45, pitchDeg: 0, rollDeg: 0 }, orientationDeg);

      expectHeading(decodePose(payload), 45);
    },
  );

  test('any pose is decoded in any interface orientation', () => {
    const orientationArbitrary = fc.constantFrom(...INTERFACE_ORIENTATIONS_DEG);
    fc.assert(
      fc.property(viewAnglesArbitrary, orientationArbitrary, (angles, orientationDeg) => {
        const pose = decodePose(createPayload(angles, orientationDeg));

        expectEqualPoses(pose, createCameraPose(angles));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([0, NaN, Infinity])('a quaternion with a norm of %d is rejected', (qw) => {
    const payload = { qw, qx: 0, qy: 0, qz: 0, interfaceOrientation: 0 };

    expect(decodeRotationPayload(payload, platform)).toBeNull();
  });
});
