import { Gyroscope } from 'expo-sensors';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { OrientationSample } from '@/domain/orientation/orientation-sample';
import type { OrientationSourceProps } from '@/services/orientation-source';

import { GravityAndFieldSource } from './gravity-and-field-source';
import { RotationSensorSource } from './rotation-sensor-source';

const FIRST_SAMPLE_TIMEOUT_MS = 5000;

/** Assumes a gyroscope until Android reports otherwise, so most phones start without waiting. */
function useHasGyroscope(): boolean {
  const [hasGyroscope, setHasGyroscope] = useState(true);
  useEffect(() => {
    if (Platform.OS === 'android') {
      Gyroscope.isAvailableAsync().then(setHasGyroscope, () => setHasGyroscope(false));
    }
  }, []);
  return hasGyroscope;
}

export function DeviceOrientationSource({
  onSample,
  onAvailabilityChange,
}: OrientationSourceProps) {
  const hasGyroscope = useHasGyroscope();
  const [hasSample, setHasSample] = useState(false);
  const hasSampleOnUiThread = useSharedValue(false);

  const handleSample = useCallback(
    (sample: OrientationSample) => {
      'worklet';
      onSample(sample);
      if (!hasSampleOnUiThread.get()) {
        hasSampleOnUiThread.set(true);
        scheduleOnRN(setHasSample, true);
      }
    },
    [hasSampleOnUiThread, onSample],
  );

  // A missing sensor is only silent: Reanimated raises no error, and its isAvailable causes no render.
  useEffect(() => {
    if (hasSample) {
      onAvailabilityChange(true);
      return;
    }
    const timeout = setTimeout(() => onAvailabilityChange(false), FIRST_SAMPLE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [hasSample, onAvailabilityChange]);

  return hasGyroscope ? (
    <RotationSensorSource onSample={handleSample} />
  ) : (
    <GravityAndFieldSource onSample={handleSample} />
  );
}
