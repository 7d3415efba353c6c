import type { ViewAngles } from '@/domain/orientation/camera-pose';
import type { DeviceOrientation } from '@/domain/orientation/orientation-sample';
import { createAxisRotation, multiplyQuaternions } from '@/domain/orientation/quaternion';
import type { PhonePlatform, RotationPayload } from '@/domain/orientation/rotation-payload';

/** Returns the orientation of a phone whose camera has these angles from magnetic north. */
export function createDeviceOrientation(
  { headingDeg, pitchDeg, rollDeg }: ViewAngles,
  interfaceOrientationDeg = 0,
): DeviceOrientation {
  // A phone that lies face up is turned about its screen normal, raised, then panned.
  const roll = createAxisRotation('z', interfaceOrientationDeg - rollDeg);
  const tilt = createAxisRotation('x', 90 + pitchDeg);
  const pan = createAxisRotation('z', -headingDeg);
  const attitude = multiplyQuaternions(pan, multiplyQuaternions(tilt, roll));
  return { attitude, interfaceOrientationDeg };
}

/** Returns what Reanimated's rotation sensor emits on `platform`. */
export function encodeRotationPayload(
  { attitude, interfaceOrientationDeg: interfaceOrientation }: DeviceOrientation,
  platform: PhonePlatform,
): RotationPayload {
  if (platform === 'android') {
    return {
      qw: attitude.w,
      qx: attitude.x,
      qy: attitude.z,
      qz: -attitude.y,
      interfaceOrientation,
    };
  }
  const { w, x, y, z } = multiplyQuaternions(createAxisRotation('z', -90), attitude);
  return { qw: w, qx: x, qy: y, qz: z, interfaceOrientation };
}
