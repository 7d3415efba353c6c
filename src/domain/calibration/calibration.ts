import { normalizeSignedAngleDeg } from '../geometry/angles';
import { clampNumber } from '../geometry/clamp';
import {
  type CameraPose,
  computeViewAngles,
  createCameraPose,
  type DirectionAngles,
} from '../orientation/camera-pose';

// Pitch comes from gravity and is rarely more than a few degrees off. The limit keeps the horizon
// near the screen after a calibration that was set with the camera pointing at the ground.
export const MAX_PITCH_OFFSET_DEG = 20;

/** Added to the sensor's heading and pitch. */
export interface Calibration {
  /** In [-180, 180). */
  headingOffsetDeg: number;
  pitchOffsetDeg: number;
}

export const NO_CALIBRATION: Calibration = { headingOffsetDeg: 0, pitchOffsetDeg: 0 };

export function applyCalibration(sensorPose: CameraPose, calibration: Calibration): CameraPose {
  'worklet';
  const { headingDeg, pitchDeg, rollDeg } = computeViewAngles(sensorPose);
  return createCameraPose({
    headingDeg: headingDeg + calibration.headingOffsetDeg,
    pitchDeg: pitchDeg + calibration.pitchOffsetDeg,
    rollDeg,
  });
}

/** Returns the calibration that puts `landmark` on the crosshair. `sensorPose` is uncalibrated. */
export function alignLandmark(sensorPose: CameraPose, landmark: DirectionAngles): Calibration {
  'worklet';
  const { headingDeg, pitchDeg } = computeViewAngles(sensorPose);
  return {
    headingOffsetDeg: normalizeSignedAngleDeg(landmark.bearingDeg - headingDeg),
    pitchOffsetDeg: clampNumber(
      landmark.elevationAngleDeg - pitchDeg,
      -MAX_PITCH_OFFSET_DEG,
      MAX_PITCH_OFFSET_DEG,
    ),
  };
}
