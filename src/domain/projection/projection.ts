import type { Viewport } from './viewport';
import { type CameraPose, computeDotProduct, type Vector3 } from '../orientation/camera-pose';

// Coordinates grow without bound as a direction approaches 90° from the camera axis.
const MIN_DEPTH = 1e-6;

/** Density-independent pixels from the viewport's top-left corner, in every writing direction. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/**
 * Projects the unit vector `direction` through a pinhole camera. The result may lie outside the
 * viewport, and is null when `direction` is beside or behind the camera.
 */
export function projectAnchor(
  direction: Vector3,
  pose: CameraPose,
  viewport: Viewport,
): ScreenPoint | null {
  'worklet';
  const depth = computeDotProduct(direction, pose.forward);
  if (depth < MIN_DEPTH) {
    return null;
  }
  const scaleDp = viewport.focalLengthDp / depth;
  return {
    x: viewport.centerX + computeDotProduct(direction, pose.right) * scaleDp,
    y: viewport.centerY - computeDotProduct(direction, pose.up) * scaleDp,
  };
}

/** The inverse of `projectAnchor`: returns the unit vector that appears at `point`. */
export function unprojectPoint(point: ScreenPoint, pose: CameraPose, viewport: Viewport): Vector3 {
  'worklet';
  const { forward, right, up } = pose;
  const forwardDp = viewport.focalLengthDp;
  const rightDp = point.x - viewport.centerX;
  const upDp = viewport.centerY - point.y;
  const lengthDp = Math.hypot(forwardDp, rightDp, upDp);
  return {
    east: (forward.east * forwardDp + right.east * rightDp + up.east * upDp) / lengthDp,
    north: (forward.north * forwardDp + right.north * rightDp + up.north * upDp) / lengthDp,
    up: (forward.up * forwardDp + right.up * rightDp + up.up * upDp) / lengthDp,
  };
}
