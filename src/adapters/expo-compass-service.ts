import * as Location from 'expo-location';
import { Magnetometer } from 'expo-sensors';

import type { CompassAccuracy } from '@/domain/orientation/compass-status';
import type { CompassService } from '@/services/compass-service';

import { startLocationWatch } from './expo-location-watch';

const FIELD_INTERVAL_MS = 200;

// Android: unreliable, low, medium, high. iOS: worse than 50°, then within 50°, 35° and 20°.
const ACCURACY_BY_LEVEL: CompassAccuracy[] = ['low', 'low', 'medium', 'high'];

export function createExpoCompassService(): CompassService {
  return {
    // On iOS this tests only for device motion, but every supported iPhone has a compass.
    hasCompass: () => Magnetometer.isAvailableAsync(),

    // The event's heading is unused: it is that of the phone's top edge, not of the camera.
    watchAccuracy: (listener) =>
      startLocationWatch<Location.LocationHeadingObject>({
        subscribe: Location.watchHeadingAsync,
        onEvent: ({ accuracy }) => listener(ACCURACY_BY_LEVEL[accuracy] ?? 'low'),
        // An error ends the watch, so no later event could clear an earlier warning.
        onError: () => listener('unknown'),
      }),

    watchFieldStrength(listener) {
      Magnetometer.setUpdateInterval(FIELD_INTERVAL_MS);
      const subscription = Magnetometer.addListener(({ x, y, z }) => {
        const strengthMicrotesla = Math.hypot(x, y, z);
        // Core Motion reports a zero field until it has calibrated the magnetometer.
        if (strengthMicrotesla > 0) {
          listener(strengthMicrotesla);
        }
      });
      return () => subscription.remove();
    },
  };
}
