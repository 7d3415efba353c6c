import type { AppLifecycle } from './app-lifecycle';
import type { CameraPreviewComponent } from './camera-preview';
import type { Clock } from './clock';
import type { CompassService } from './compass-service';
import type { Configuration } from './configuration';
import type { HapticsService } from './haptics-service';
import type { HttpClient } from './http-client';
import type { LinkService } from './link-service';
import type { LocaleService } from './locale-service';
import type { LocationService } from './location-service';
import type { NetworkMonitor } from './network-monitor';
import type { OrientationSourceComponent } from './orientation-source';
import type { PackStorage } from './pack-storage';
import type { PermissionService } from './permission-service';
import type { PurchaseService } from './purchase-service';
import type { SecureStorage } from './secure-storage';
import type { ShareService } from './share-service';
import type { SqliteConnection } from './sqlite-connection';
import type { WakeLockService } from './wake-lock-service';

/** Everything outside the app. An entry point creates it, and creating it starts nothing. */
export interface Services {
  configuration: Configuration;
  appLifecycle: AppLifecycle;
  clock: Clock;
  localeService: LocaleService;

  openAppConnection: () => Promise<SqliteConnection>;
  packStorage: PackStorage;
  secureStorage: SecureStorage;

  httpClient: HttpClient;
  networkMonitor: NetworkMonitor;
  purchaseService: PurchaseService;

  CameraPreview: CameraPreviewComponent;
  OrientationSource: OrientationSourceComponent;
  compassService: CompassService;
  locationService: LocationService;
  permissionService: PermissionService;

  hapticsService: HapticsService;
  linkService: LinkService;
  shareService: ShareService;
  wakeLockService: WakeLockService;
}
