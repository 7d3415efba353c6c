import fc from 'fast-check';

import { applyDrag, applyPinch } from './alignment-gestures';
import { applyCalibration, NO_CALIBRATION } from './calibration';
import {
  createRangeArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/support/orientation/arbitraries';
import { requireValue } from '../../../test/support/orientation/pose-assertions';
import { DEGREES_PER_RADIAN } from '../geometry/angles';
import {
  type CameraPose,
  computeDotProduct,
  createCameraPose,
  type Vector3,
} from '../orientation/camera-pose';
import { projectAnchor, type ScreenPoint, unprojectPoint } from '../projection/projection';
import { createCenteredViewport, createViewport, type Viewport } from '../projection/viewport';

const CENTER = { x: 400, y: 200 };
const MOTIONLESS_GESTURE = {
  calibration: NO_CALIBRATION,
  focalCorrection: 1,
  sensorPose: createCameraPose({ headingDeg: 0, pitchDeg: 0, rollDeg: 0 }),
  viewport: createCenteredViewport({ width: 800, height: 400 }, 1000),
  startPoint: CENTER,
  endPoint: CENTER,
};

function projectVisibleAnchor(direction: Vector3, pose: CameraPose, viewport: Viewport) {
  return requireValue(projectAnchor(direction, pose, viewport));
}

function computeDistanceDp(first: ScreenPoint, second: ScreenPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

// atan(100 dp / 1000 dp) = 5.71°.
test('dragging the overlay to the right lowers the heading', () => {
  const calibration = applyDrag({ ...MOTIONLESS_GESTURE, endPoint: { x: 500, y: 200 } });

  expect(calibration.headingOffsetDeg).toBeCloseTo(-5.71);
});

test('dragging the overlay down raises the pitch', () => {
  const calibration = applyDrag({ ...MOTIONLESS_GESTURE, endPoint: { x: 400, y: 300 } });

  expect(calibration.pitchOffsetDeg).toBeCloseTo(5.71);
});

test('the dragged direction stays under the finger at any heading and roll', () => {
  const anglesArbitrary = fc.record({
    headingDeg: createRangeArbitrary(0, 360),
    pitchDeg: createRangeArbitrary(-30, 30),
    rollDeg: createRangeArbitrary(-180, 180),
  });
  const pointArbitrary = fc.record({
    x: createRangeArbitrary(50, 200),
    y: createRangeArbitrary(50, 200),
  });
  const { viewport } = MOTIONLESS_GESTURE;
  const calibration = { headingOffsetDeg: 175, pitchOffsetDeg: 2 };

  fc.assert(
    fc.property(anglesArbitrary, pointArbitrary, pointArbitrary, (angles, startPoint, endPoint) => {
      const sensorPose = createCameraPose(angles);
      const startPose = applyCalibration(sensorPose, calibration);
      const direction = unprojectPoint(startPoint, startPose, viewport);

      const result = applyDrag({ calibration, sensorPose, viewport, startPoint, endPoint });

      const point = projectVisibleAnchor(direction, applyCalibration(sensorPose, result), viewport);
      expect(computeDistanceDp(point, endPoint)).toBeLessThan(0.001);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  { scale: 1.1, expectedCorrection: 1.32 },
  { scale: 5, expectedCorrection: 1.5 },
  { scale: 0.1, expectedCorrection: 0.7 },
])(
  'a pinch by $scale turns a focal correction of 1.2 into $expectedCorrection',
  ({ scale, expectedCorrection }) => {
    const alignment = applyPinch({ ...MOTIONLESS_GESTURE, focalCorrection: 1.2, scale });

    expect(alignment.focalCorrection).toBeCloseTo(expectedCorrection);
  },
);

describe.each([
  { width: 390, height: 844, focalCorrection: 1.1, rollDeg: 0 },
  { width: 390, height: 844, focalCorrection: 0.88, rollDeg: -90 },
  { width: 844, height: 390, focalCorrection: 1.14, rollDeg: 7 },
  { width: 844, height: 390, focalCorrection: 0.9, rollDeg: 0 },
])('$width × $height, lens factor $focalCorrection, roll $rollDeg°', (camera) => {
  const { width, height, rollDeg } = camera;
  const truePose = createCameraPose({ headingDeg: 356, pitchDeg: 5, rollDeg });
  const trueViewport = createViewport(camera);
  const sensorPose = createCameraPose({ headingDeg: 356 + 8, pitchDeg: 5 - 2, rollDeg });
  const viewport = createViewport({ width, height });

  /** Drags one summit onto its image, then pinches about it until a second one meets its image. */
  function alignTwoSummits(firstImage: ScreenPoint, secondImage: ScreenPoint) {
    const firstSummit = unprojectPoint(firstImage, truePose, trueViewport);
    const secondSummit = unprojectPoint(secondImage, truePose, trueViewport);
    const gesture = { sensorPose, viewport, endPoint: firstImage };

    const startPoint = projectVisibleAnchor(firstSummit, sensorPose, viewport);
    const calibration = applyDrag({ ...gesture, calibration: NO_CALIBRATION, startPoint });

    // The user watches the second summit during the pinch, and keeps closing the remaining gap.
    const pinch = { ...gesture, calibration, startPoint: firstImage, focalCorrection: 1, scale: 1 };
    for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
      const alignment = applyPinch(pinch);
      const secondAnchor = projectVisibleAnchor(
        secondSummit,
        applyCalibration(sensorPose, alignment.calibration),
        createViewport({ width, height, focalCorrection: alignment.focalCorrection }),
      );
      pinch.scale *=
        computeDistanceDp(firstImage, secondImage) / computeDistanceDp(firstImage, secondAnchor);
    }
    return applyPinch(pinch);
  }

  test('one drag and one pinch bring every anchor within 0.3°', () => {
    const { calibration, focalCorrection } = alignTwoSummits(
      { x: width * 0.25, y: height * 0.4 },
      { x: width * 0.85, y: height * 0.55 },
    );

    const alignedPose = applyCalibration(sensorPose, calibration);
    const alignedViewport = createViewport({ width, height, focalCorrection });
    fc.assert(
      fc.property(fc.record({ x: fc.nat(width), y: fc.nat(height) }), (point) => {
        const cosine = computeDotProduct(
          unprojectPoint(point, alignedPose, alignedViewport),
          unprojectPoint(point, truePose, trueViewport),
        );
        expect(Math.acos(Math.min(cosine, 1)) * DEGREES_PER_RADIAN).toBeLessThan(0.3);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
