import { Accelerometer } from 'expo-sensors';
import { useCallback, useEffect } from 'react';
import {
  SensorType,
  useAnimatedSensor,
  useSharedValue,
  type Value3D,
} from 'react-native-reanimated';

import {
  computeAttitude,
  type DeviceVector,
  type GravityAndField,
  smoothGravityAndField,
} from '@/domain/orientation/gravity-and-field';
import type { OrientationSourceProps } from '@/services/orientation-source';

import { useSensorListener } from './use-sensor-listener';

const ACCELEROMETER_INTERVAL_MS = 16;

/**
 * Derives the attitude on an Android phone without a gyroscope. The field comes from Reanimated,
 * which adds the interface orientation; gravity from expo-sensors, since Reanimated's accelerometer
 * excludes it and its gravity sensor needs a gyroscope.
 */
export function GravityAndFieldSource({ onSample }: Pick<OrientationSourceProps, 'onSample'>) {
  const latestGravityG = useSharedValue<DeviceVector | null>(null);
  const smoothedReadings = useSharedValue<GravityAndField | null>(null);
  const { sensor } = useAnimatedSensor(SensorType.MAGNETIC_FIELD, {
    adjustToInterfaceOrientation: false,
  });

  useEffect(() => {
    Accelerometer.setUpdateInterval(ACCELEROMETER_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) =>
      latestGravityG.set({ x, y, z }),
    );
    return () => subscription.remove();
  }, [latestGravityG]);

  const handleField = useCallback(
    (field: Value3D) => {
      'worklet';
      const gravityG = latestGravityG.get();
      if (!gravityG) {
        return;
      }
      const timestampMs = performance.now();
      const readings = smoothGravityAndField(smoothedReadings.get(), {
        gravityG,
        fieldMicrotesla: field,
        timestampMs,
      });
      smoothedReadings.set(readings);
      const attitude = computeAttitude(readings);
      if (attitude) {
        onSample({ attitude, interfaceOrientationDeg: field.interfaceOrientation, timestampMs });
      }
    },
    [latestGravityG, onSample, smoothedReadings],
  );
  useSensorListener(sensor, handleField);

  return null;
}
