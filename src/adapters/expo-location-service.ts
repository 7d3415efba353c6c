import * as Location from 'expo-location';

import type { PositionFix } from '@/domain/position/position';
import type { LocationService } from '@/services/location-service';

import { startLocationWatch } from './expo-location-watch';

const ANDROID_FIX_INTERVAL_MS = 2000;

/** Returns null for a fix without a valid accuracy, whose coordinates iOS declares invalid. */
function parseFix({ coords, timestamp }: Location.LocationObject): PositionFix | null {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy, speed } = coords;
  if (accuracy === null || accuracy < 0) {
    return null;
  }
  // Without an altitude, iOS reports an altitudeAccuracy of -1 and Android one of 0.
  const hasAltitude = altitudeAccuracy !== null && altitudeAccuracy > 0;
  return {
    position: {
      latitude,
      longitude,
      accuracyM: accuracy,
      altitudeM: hasAltitude ? altitude : null,
    },
    speedMps: speed !== null && speed >= 0 ? speed : null,
    timestampMs: timestamp,
  };
}

export function createExpoLocationService(): LocationService {
  return {
    watchPosition({ onFix, onError }) {
      const options: Location.LocationOptions = {
        accuracy: Location.Accuracy.High,
        // Android's default of 50 m would leave a stationary viewer with the first, coarse fix.
        distanceInterval: 0,
        timeInterval: ANDROID_FIX_INTERVAL_MS,
        // GPS alone is enough. Android would ask for network location, and fail on a refusal.
        mayShowUserSettingsDialog: false,
      };
      return startLocationWatch<Location.LocationObject>({
        subscribe: (handleEvent, handleError) =>
          Location.watchPositionAsync(options, handleEvent, handleError),
        onEvent(location) {
          const fix = parseFix(location);
          if (fix) {
            onFix(fix);
          }
        },
        onError,
      });
    },
  };
}
