import { alignLandmark, applyCalibration, type Calibration } from './calibration';
import { DEGREES_PER_RADIAN } from '../geometry/angles';
import { clampNumber } from '../geometry/clamp';
import {
  type CameraPose,
  computeDirectionAngles,
  computeViewAngles,
  createCameraPose,
  type Vector3,
} from '../orientation/camera-pose';
import { type ScreenPoint, unprojectPoint } from '../projection/projection';
import type { Viewport } from '../projection/viewport';

// The range covers main cameras of 17.5 to 37.5 mm equivalent.
export const MIN_FOCAL_CORRECTION = 0.7;
export const MAX_FOCAL_CORRECTION = 1.5;
export const NO_FOCAL_CORRECTION = 1;

export interface Alignment {
  calibration: Calibration;
  /** The real focal length divided by the assumed one. */
  focalCorrection: number;
}

/** `calibration` and `viewport` are the values that applied when the finger was at `startPoint`. */
interface Drag {
  calibration: Calibration;
  /** The uncalibrated pose. */
  sensorPose: CameraPose;
  viewport: Viewport;
  startPoint: ScreenPoint;
  endPoint: ScreenPoint;
}

/** `startPoint` and `endPoint` are midpoints of the two fingers. */
interface Pinch extends Drag {
  /** The correction that `viewport` includes. */
  focalCorrection: number;
  scale: number;
}

interface AlignmentTarget {
  point: ScreenPoint;
  sensorPose: CameraPose;
  viewport: Viewport;
}

/** Returns the calibration under which `direction` projects to `point`. */
export function alignDirection(direction: Vector3, target: AlignmentTarget): Calibration {
  'worklet';
  const { point, sensorPose, viewport } = target;
  const { rollDeg } = computeViewAngles(sensorPose);
  const northFacingPose = createCameraPose({ headingDeg: 0, pitchDeg: 0, rollDeg });
  const ray = unprojectPoint(point, northFacingPose, viewport);

  // Pitch rotates the ray's north and up components, until its height equals that of `direction`.
  const radius = Math.hypot(ray.north, ray.up);
  const pitchedRayAngleRad = Math.asin(clampNumber(direction.up / radius, -1, 1));
  const pitchRad = pitchedRayAngleRad - Math.atan2(ray.up, ray.north);
  const pitchedRayBearingRad = Math.atan2(ray.east, radius * Math.cos(pitchedRayAngleRad));

  const { bearingDeg } = computeDirectionAngles(direction);
  return alignLandmark(sensorPose, {
    bearingDeg: bearingDeg - pitchedRayBearingRad * DEGREES_PER_RADIAN,
    elevationAngleDeg: pitchRad * DEGREES_PER_RADIAN,
  });
}

function computeDraggedDirection({ calibration, sensorPose, viewport, startPoint }: Drag): Vector3 {
  'worklet';
  return unprojectPoint(startPoint, applyCalibration(sensorPose, calibration), viewport);
}

/** Returns the calibration that moves the part of the overlay at `startPoint` to `endPoint`. */
export function applyDrag(drag: Drag): Calibration {
  'worklet';
  const { sensorPose, viewport, endPoint } = drag;
  return alignDirection(computeDraggedDirection(drag), { point: endPoint, sensorPose, viewport });
}

/**
 * Scales the overlay about the fingers. A new focal length alone would scale it about the
 * viewport's center, and move a summit that an earlier drag had aligned.
 */
export function applyPinch(pinch: Pinch): Alignment {
  'worklet';
  const { sensorPose, viewport, endPoint } = pinch;
  const focalCorrection = clampNumber(
    pinch.focalCorrection * pinch.scale,
    MIN_FOCAL_CORRECTION,
    MAX_FOCAL_CORRECTION,
  );
  const focalLengthDp = (viewport.focalLengthDp * focalCorrection) / pinch.focalCorrection;
  const calibration = alignDirection(computeDraggedDirection(pinch), {
    point: endPoint,
    sensorPose,
    viewport: { ...viewport, focalLengthDp },
  });
  return { calibration, focalCorrection };
}
