import { alignLandmark, applyCalibration } from './calibration';
import { computeViewAngles, createCameraPose, createDirection } from '../orientation/camera-pose';
import { projectAnchor } from '../projection/projection';
import { createViewport } from '../projection/viewport';

const LANDMARK = { bearingDeg: 120, elevationAngleDeg: 3 };
// The camera points at the landmark, and the sensor adds +6° of heading and -2° of pitch.
const BIASED_POSE = createCameraPose({ headingDeg: 126, pitchDeg: 1, rollDeg: 12 });

test('the offsets cancel the bias of the sensor', () => {
  expect(alignLandmark(BIASED_POSE, LANDMARK)).toEqual({
    headingOffsetDeg: expect.closeTo(-6),
    pitchOffsetDeg: expect.closeTo(2),
  });
});

test('an aligned landmark projects onto the crosshair', () => {
  const viewport = createViewport({ width: 844, height: 390 });

  const pose = applyCalibration(BIASED_POSE, alignLandmark(BIASED_POSE, LANDMARK));

  const point = projectAnchor(createDirection(LANDMARK), pose, viewport);
  expect(point).toEqual({ x: expect.closeTo(422), y: expect.closeTo(195) });
});

test('a calibration leaves the roll unchanged', () => {
  const pose = applyCalibration(BIASED_POSE, { headingOffsetDeg: 25, pitchOffsetDeg: -4 });

  expect(computeViewAngles(pose).rollDeg).toBeCloseTo(12);
});

test('a bias of 40° across north gives the shorter offset', () => {
  const sensorPose = createCameraPose({ headingDeg: 30, pitchDeg: 0, rollDeg: 0 });

  const calibration = alignLandmark(sensorPose, { bearingDeg: 350, elevationAngleDeg: 0 });

  expect(calibration.headingOffsetDeg).toBeCloseTo(-40);
});

test('the pitch offset is limited to 20° when the camera points at the ground', () => {
  const sensorPose = createCameraPose({ headingDeg: 120, pitchDeg: -70, rollDeg: 0 });

  expect(alignLandmark(sensorPose, LANDMARK).pitchOffsetDeg).toBe(20);
});
