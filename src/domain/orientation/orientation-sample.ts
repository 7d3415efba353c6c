import type { CameraPose } from './camera-pose';
import { createAxisRotation, multiplyQuaternions, type Quaternion } from './quaternion';

export interface DeviceOrientation {
  /**
   * Rotates device vectors (x: right edge, y: top edge, z: out of the screen) into east, north and
   * up, where north is magnetic.
   */
  attitude: Quaternion;
  /** 0: portrait; 90: top edge left; 180: top edge down; 270: top edge right. */
  interfaceOrientationDeg: number;
}

export interface OrientationSample extends DeviceOrientation {
  /** Monotonic time since an arbitrary origin. */
  timestampMs: number;
}

/** Returns the true-north pose of the rear camera, which looks along the device's -z axis. */
export function computeCameraPose(
  { attitude, interfaceOrientationDeg }: DeviceOrientation,
  declinationDeg: number,
): CameraPose {
  'worklet';
  const magneticToTrue = createAxisRotation('z', -declinationDeg);
  const interfaceToDevice = createAxisRotation('z', -interfaceOrientationDeg);
  const { w, x, y, z } = multiplyQuaternions(
    magneticToTrue,
    multiplyQuaternions(attitude, interfaceToDevice),
  );
  // The columns of the quaternion's rotation matrix, with the third one negated.
  return {
    right: { east: 1 - 2 * (y * y + z * z), north: 2 * (x * y + w * z), up: 2 * (x * z - w * y) },
    up: { east: 2 * (x * y - w * z), north: 1 - 2 * (x * x + z * z), up: 2 * (y * z + w * x) },
    forward: {
      east: -2 * (x * z + w * y),
      north: 2 * (w * x - y * z),
      up: 2 * (x * x + y * y) - 1,
    },
  };
}
