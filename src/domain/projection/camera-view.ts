import type { Viewport } from './viewport';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../geometry/angles';
import type { BearingSector } from '../geometry/bearing-sector';
import {
  type CameraPose,
  computeDirectionAngles,
  computeDotProduct,
} from '../orientation/camera-pose';

// A view differs from another after the smaller of this rotation and this movement on screen.
const CHANGE_ROTATION_RAD = 3 * RADIANS_PER_DEGREE;
const CHANGE_MOVEMENT_DP = 48;
// Above the range of hand sway, which must not cause layouts.
const CHANGE_ROLL_RAD = 5 * RADIANS_PER_DEGREE;
const CHANGE_ZOOM_FRACTION = 0.08;

export interface CameraView {
  pose: CameraPose;
  viewport: Viewport;
}

/** Returns the distance from the principal point to the farthest corner of the viewport. */
export function computeViewRadiusDp({ width, height, centerX, centerY }: Viewport): number {
  'worklet';
  return Math.hypot(Math.max(centerX, width - centerX), Math.max(centerY, height - centerY));
}

/** Returns the bearings of all directions within `radiusDp` of the principal point. */
export function computeViewSector({ pose, viewport }: CameraView, radiusDp: number): BearingSector {
  'worklet';
  const { bearingDeg, elevationAngleDeg } = computeDirectionAngles(pose.forward);
  const radiusSine = radiusDp / Math.hypot(radiusDp, viewport.focalLengthDp);
  const halfWidthSine = radiusSine / Math.cos(elevationAngleDeg * RADIANS_PER_DEGREE);
  // From 1 upward the circle contains the zenith or the nadir, where all bearings meet.
  const widthDeg = halfWidthSine < 1 ? 2 * Math.asin(halfWidthSine) * DEGREES_PER_RADIAN : 360;
  return { headingDeg: bearingDeg, widthDeg };
}

/** Returns true when `view` differs enough from `previousView` to need a new layout. */
export function hasViewChanged(view: CameraView, previousView: CameraView): boolean {
  'worklet';
  const { pose, viewport } = view;
  const { pose: previousPose, viewport: previousViewport } = previousView;
  const turnLimitRad = Math.min(CHANGE_ROTATION_RAD, CHANGE_MOVEMENT_DP / viewport.focalLengthDp);
  const centerShiftDp = Math.hypot(
    viewport.centerX - previousViewport.centerX,
    viewport.centerY - previousViewport.centerY,
  );
  return (
    computeDotProduct(pose.forward, previousPose.forward) < Math.cos(turnLimitRad) ||
    computeDotProduct(pose.up, previousPose.up) < Math.cos(CHANGE_ROLL_RAD) ||
    viewport.width !== previousViewport.width ||
    viewport.height !== previousViewport.height ||
    Math.abs(viewport.focalLengthDp / previousViewport.focalLengthDp - 1) > CHANGE_ZOOM_FRACTION ||
    centerShiftDp > CHANGE_MOVEMENT_DP
  );
}
