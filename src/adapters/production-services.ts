import type { Services } from '@/services/services';

import { createAppStateLifecycle } from './app-state-lifecycle';
import { ExpoCameraPreview } from './expo-camera-preview';
import { createExpoCompassService } from './expo-compass-service';
import { readExpoConfiguration } from './expo-configuration';
import { createExpoHttpClient } from './expo-http-client';
import { createExpoLocaleService } from './expo-locale-service';
import { createExpoLocationService } from './expo-location-service';
import { createExpoPackStorage } from './expo-pack-storage';
import { createExpoPermissionService } from './expo-permission-service';
import { createExpoSecureStorage } from './expo-secure-storage';
import { createExpoShareService } from './expo-share-service';
import { openExpoAppConnection } from './expo-sqlite-connection';
import { createExpoStoreBilling } from './expo-store-billing';
import { createExpoWakeLockService } from './expo-wake-lock-service';
import { createNativeHapticsService } from './native-haptics-service';
import { createNativeLinkService } from './native-link-service';
import { createNetInfoNetworkMonitor } from './netinfo-network-monitor';
import { DeviceOrientationSource } from './orientation/device-orientation-source';
import { createStorePurchaseService } from './store-purchase-service';
import { createSystemClock } from './system-clock';

export function createProductionServices(configuration = readExpoConfiguration()): Services {
  const httpClient = createExpoHttpClient();

  return {
    configuration,
    appLifecycle: createAppStateLifecycle(),
    clock: createSystemClock(),
    localeService: createExpoLocaleService(),

    openAppConnection: openExpoAppConnection,
    packStorage: createExpoPackStorage(),
    secureStorage: createExpoSecureStorage(),

    httpClient,
    networkMonitor: createNetInfoNetworkMonitor(),
    purchaseService: createStorePurchaseService({
      storeBilling: createExpoStoreBilling(),
      httpClient,
      backendUrl: configuration.backendUrl,
    }),

    CameraPreview: ExpoCameraPreview,
    OrientationSource: DeviceOrientationSource,
    compassService: createExpoCompassService(),
    locationService: createExpoLocationService(),
    permissionService: createExpoPermissionService(),

    hapticsService: createNativeHapticsService(),
    linkService: createNativeLinkService(),
    shareService: createExpoShareService(),
    wakeLockService: createExpoWakeLockService(),
  };
}
