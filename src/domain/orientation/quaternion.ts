import { RADIANS_PER_DEGREE } from '../geometry/angles';

/** Hamilton convention. A quaternion that represents a rotation has a norm of 1. */
export interface Quaternion {
  w: number;
  x: number;
  y: number;
  z: number;
}

/** Returns the rotation that applies `second`, then `first`. */
export function multiplyQuaternions(first: Quaternion, second: Quaternion): Quaternion {
  'worklet';
  return {
    w: first.w * second.w - first.x * second.x - first.y * second.y - first.z * second.z,
    x: first.w * second.x + first.x * second.w + first.y * second.z - first.z * second.y,
    y: first.w * second.y - first.x * second.z + first.y * second.w + first.z * second.x,
    z: first.w * second.z + first.x * second.y - first.y * second.x + first.z * second.w,
  };
}

/** Returns the rotation by `angleDeg`, counterclockwise as seen from the positive end of `axis`. */
export function createAxisRotation(axis: 'x' | 'y' | 'z', angleDeg: number): Quaternion {
  'worklet';
  const halfAngleRad = (angleDeg / 2) * RADIANS_PER_DEGREE;
  const rotation = { w: Math.cos(halfAngleRad), x: 0, y: 0, z: 0 };
  rotation[axis] = Math.sin(halfAngleRad);
  return rotation;
}

export function computeQuaternionNorm({ w, x, y, z }: Quaternion): number {
  'worklet';
  return Math.sqrt(w * w + x * x + y * y + z * z);
}

export function normalizeQuaternion(quaternion: Quaternion): Quaternion {
  'worklet';
  const { w, x, y, z } = quaternion;
  const norm = computeQuaternionNorm(quaternion);
  return { w: w / norm, x: x / norm, y: y / norm, z: z / norm };
}

export function subtractQuaternions(first: Quaternion, second: Quaternion): Quaternion {
  'worklet';
  return {
    w: first.w - second.w,
    x: first.x - second.x,
    y: first.y - second.y,
    z: first.z - second.z,
  };
}

/** Interpolates each component linearly, so the result is not normalized. */
export function interpolateQuaternions(
  start: Quaternion,
  end: Quaternion,
  weight: number,
): Quaternion {
  'worklet';
  return {
    w: start.w + (end.w - start.w) * weight,
    x: start.x + (end.x - start.x) * weight,
    y: start.y + (end.y - start.y) * weight,
    z: start.z + (end.z - start.z) * weight,
  };
}

/** Returns `sample` or its negation, whichever is nearer to `reference`; both are one rotation. */
export function alignQuaternionSign(sample: Quaternion, reference: Quaternion): Quaternion {
  'worklet';
  const { w, x, y, z } = sample;
  const dotProduct = w * reference.w + x * reference.x + y * reference.y + z * reference.z;
  return dotProduct < 0 ? { w: -w, x: -x, y: -y, z: -z } : sample;
}
