import type { Coordinates } from '@/domain/geometry/coordinates';
import type { ViewAngles } from '@/domain/orientation/camera-pose';
import { computeMagneticField } from '@/domain/orientation/magnetic-model';
import type { Clock } from '@/services/clock';

import { createFakeCompassService } from './fake-compass-service';
import { createFakeHapticsService } from './fake-haptics-service';
import { createFakeLocationService } from './fake-location-service';
import { createFakeNetworkMonitor } from './fake-network-monitor';
import { createFakeOrientation } from './fake-orientation';
import { createFakePermissionService } from './fake-permission-service';
import { createFakeSecureStorage } from './fake-secure-storage';
import { createFakeWakeLockService } from './fake-wake-lock-service';

interface FakeDeviceOptions {
  /** Selects the raw sensor payload. */
  platform: 'ios' | 'android';
  clock: Clock;
  position: Coordinates | null;
  /** Relative to true north. */
  viewAngles: Partial<ViewAngles>;
  /** Emits orientation samples on a timer, rather than only on request. */
  isContinuous?: boolean;
}

/** Creates the stand-ins that the browser preview and the screen tests share. */
export function createFakeDevice({ clock, position, ...orientationOptions }: FakeDeviceOptions) {
  const locationService = createFakeLocationService({ clock, position });
  const orientation = createFakeOrientation({
    ...orientationOptions,
    getDeclinationDeg() {
      const currentPosition = locationService.getPosition();
      return currentPosition
        ? computeMagneticField(currentPosition, clock.getTimeMs()).declinationDeg
        : 0;
    },
  });

  return {
    clock,
    orientation,
    OrientationSource: orientation.OrientationSource,
    locationService,
    compassService: createFakeCompassService(),
    permissionService: createFakePermissionService(),
    networkMonitor: createFakeNetworkMonitor(),
    secureStorage: createFakeSecureStorage(),
    hapticsService: createFakeHapticsService(),
    wakeLockService: createFakeWakeLockService(),
  };
}
