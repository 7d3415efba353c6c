import './preview.css';

import { makeMutable } from 'react-native-reanimated';

import { createAppStateLifecycle } from '@/adapters/app-state-lifecycle';
import { createExpoHttpClient } from '@/adapters/expo-http-client';
import { createExpoLocaleService } from '@/adapters/expo-locale-service';
import { openExpoSqliteConnection } from '@/adapters/expo-sqlite-connection';
import { createSystemClock } from '@/adapters/system-clock';
import { openAppDatabase } from '@/database/app-database';
import { startTrial } from '@/domain/entitlement/trial';
import { type CameraPose, createCameraPose } from '@/domain/orientation/camera-pose';
import { DAY_MS } from '@/domain/time/durations';
import type { Services } from '@/services/services';
import { saveTrial } from '@/use-cases/entitlement/trial-storage';

import { createBrowserCamera } from './browser-camera';
import { createBrowserPackStorage } from './browser-pack-storage';
import { createBrowserShareService } from './browser-share-service';
import { installKeyboardControls } from './keyboard-controls';
import { parsePreviewParameters } from './preview-parameters';
import { acquireStorageLock } from './storage-lock';
import { createFakeDevice } from '../fakes/fake-device';
import { createLocalConfiguration, createLocalPurchaseService, DATA_SET } from '../local-hosts';

function createSimulatedPhone(parameters: ReturnType<typeof parsePreviewParameters>) {
  const { latitude, longitude, heading, pitch, roll, accuracy, network } = parameters;
  const position = { latitude, longitude, accuracyM: accuracy };
  const phone = createFakeDevice({
    platform: 'ios',
    clock: createSystemClock(),
    position,
    viewAngles: { headingDeg: heading, pitchDeg: pitch, rollDeg: roll },
    isContinuous: true,
  });
  phone.orientation.setSensorBias({ headingDeg: parameters.headingBias, pitchDeg: 0 });
  phone.permissionService.setPromptResult(parameters.permission);
  phone.networkMonitor.setStatus({
    isOnline: network !== 'offline',
    isMetered: network === 'metered',
  });
  return phone;
}

async function openBackdatedConnection(trialDaysElapsed: number) {
  const connection = await openExpoSqliteConnection(`${DATA_SET}.sqlite`);
  if (trialDaysElapsed > 0) {
    const trial = startTrial(Date.now() - trialDaysElapsed * DAY_MS);
    await saveTrial(await openAppDatabase(connection), trial);
  }
  return connection;
}

function openBrowserTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
  return Promise.resolve();
}

export async function createBrowserServices(): Promise<Services> {
  const parameters = parsePreviewParameters(location.search);
  await acquireStorageLock();
  const configuration = createLocalConfiguration(location.hostname);
  const { orientation, ...phoneServices } = createSimulatedPhone(parameters);

  const truePose = makeMutable<CameraPose | null>(createCameraPose(orientation.getViewAngles()));
  orientation.watchViewAngles((viewAngles) => truePose.set(createCameraPose(viewAngles)));
  installKeyboardControls(orientation);

  return {
    ...phoneServices,
    configuration,
    appLifecycle: createAppStateLifecycle(),
    localeService: createExpoLocaleService(),
    openAppConnection: () => openBackdatedConnection(parameters.trialDaysElapsed),
    packStorage: createBrowserPackStorage(),
    httpClient: createExpoHttpClient(),
    purchaseService: createLocalPurchaseService(configuration, parameters.purchaseOutcome),
    CameraPreview: createBrowserCamera(truePose),
    linkService: { openExternalUrl: openBrowserTab, openInAppBrowser: openBrowserTab },
    shareService: createBrowserShareService(),
  };
}
