import type { DeviceOrientation } from './orientation-sample';
import {
  createAxisRotation,
  multiplyQuaternions,
  normalizeQuaternion,
  type Quaternion,
} from './quaternion';

const MAX_NORM_ERROR = 0.1;

export type PhonePlatform = 'ios' | 'android';

/** The fields of Reanimated's rotation sensor that are stable when the phone is upright. */
export interface RotationPayload {
  qw: number;
  qx: number;
  qy: number;
  qz: number;
  interfaceOrientation: number;
}

function decodeAttitude({ qw, qx, qy, qz }: RotationPayload, platform: PhonePlatform): Quaternion {
  'worklet';
  if (platform === 'android') {
    // ReanimatedSensorListener.kt puts Android's z in qy, and its negated y in qz.
    return { w: qw, x: qx, y: -qz, z: qy };
  }
  // Core Motion's frame is north, west, up: a quarter turn from east, north, up.
  return multiplyQuaternions(createAxisRotation('z', 90), { w: qw, x: qx, y: qy, z: qz });
}

/** Returns null unless `payload` holds a unit quaternion. iOS emits zeros after a sensor error. */
export function decodeRotationPayload(
  payload: RotationPayload,
  platform: PhonePlatform,
): DeviceOrientation | null {
  'worklet';
  const norm = Math.hypot(payload.qw, payload.qx, payload.qy, payload.qz);
  if (Number.isNaN(norm) || Math.abs(norm - 1) > MAX_NORM_ERROR) {
    return null;
  }
  return {
    attitude: normalizeQuaternion(decodeAttitude(payload, platform)),
    interfaceOrientationDeg: payload.interfaceOrientation,
  };
}
