import { useCallback } from 'react';
import { Platform } from 'react-native';
import {
  IOSReferenceFrame,
  type SensorConfig,
  SensorType,
  useAnimatedSensor,
  type ValueRotation,
} from 'react-native-reanimated';

import { decodeRotationPayload, type PhonePlatform } from '@/domain/orientation/rotation-payload';
import type { OrientationSourceProps } from '@/services/orientation-source';

import { useSensorListener } from './use-sensor-listener';

const PLATFORM: PhonePlatform = Platform.OS === 'ios' ? 'ios' : 'android';

const SENSOR_CONFIG: SensorConfig = {
  // The display rate on iOS and 125 Hz on Android, where a numeric interval drops early samples.
  interval: 'auto',
  // The adjustment rebuilds the quaternion from swapped Euler angles, which is wrong in landscape.
  adjustToInterfaceOrientation: false,
  // The default frame has an arbitrary north.
  iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
};

/** Reads the attitude that the operating system fuses from gyroscope, gravity and compass. */
export function RotationSensorSource({ onSample }: Pick<OrientationSourceProps, 'onSample'>) {
  const { sensor } = useAnimatedSensor(SensorType.ROTATION, SENSOR_CONFIG);

  const handlePayload = useCallback(
    (payload: ValueRotation) => {
      'worklet';
      const orientation = decodeRotationPayload(payload, PLATFORM);
      if (orientation) {
        onSample({ ...orientation, timestampMs: performance.now() });
      }
    },
    [onSample],
  );
  useSensorListener(sensor, handlePayload);

  return null;
}
