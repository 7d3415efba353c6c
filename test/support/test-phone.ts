import path from 'node:path';

import { Platform } from 'react-native';

import { createTemporaryDirectory } from './temporary-directory';
import { createDataHost } from '../../dev/data-host/data-host';
import { createFakeAppLifecycle } from '../../dev/fakes/fake-app-lifecycle';
import { createFakeCamera } from '../../dev/fakes/fake-camera';
import { createFakeDevice } from '../../dev/fakes/fake-device';
import { createFakeLinkService } from '../../dev/fakes/fake-link-service';
import { createFakePurchaseService } from '../../dev/fakes/fake-purchase-service';
import { createFakeShareService } from '../../dev/fakes/fake-share-service';
import { startLoopbackServer } from '../../dev/node/loopback-server';
import { createNodeHttpClient } from '../../dev/node/node-http-client';
import { createNodePackStorage } from '../../dev/node/node-pack-storage';
import { openNodeSqliteConnection } from '../../dev/node/node-sqlite-connection';
import { SAMPLE_VIEWPOINT } from '../../dev/sample/sample-viewpoint';

const servers = [];

afterAll(() => servers.forEach((server) => server.closeServer()));

/** Serves the sample on loopback. `interceptRequest` returns true to answer a request itself. */
async function startSampleHost() {
  const hostedData = JSON.parse(process.env.HOSTED_SAMPLE);
  const serveFile = createDataHost(hostedData);
  const host = { ...hostedData, url: '', requestPaths: [], interceptRequest: () => false };
  const server = await startLoopbackServer((request, response) => {
    host.requestPaths.push(request.url);
    if (!host.interceptRequest(request, response, () => serveFile(request, response))) {
      serveFile(request, response);
    }
  });

  servers.push(server);
  host.url = server.url;
  return host;
}

/** A running clock whose wall time a test can shift, as a user can in system settings. */
function createAdjustableClock() {
  let offsetMs = 0;
  return {
    getTimeMs: () => Date.now() + offsetMs,
    getMonotonicTimeMs: () => Date.now(),
    shiftWallTime(shiftMs) {
      offsetMs += shiftMs;
    },
  };
}

/**
 * Creates a phone with a fresh install, on Mount Tabor. Only its hardware and store are fakes: it
 * has real files, real SQLite and a real HTTP host. Storage lasts across launches.
 */
export async function createTestPhone({
  position = { latitude: SAMPLE_VIEWPOINT.latitude, longitude: SAMPLE_VIEWPOINT.longitude },
  viewAngles = { headingDeg: SAMPLE_VIEWPOINT.headingDeg },
  deviceLanguage = 'en',
} = {}) {
  const storageDirectory = createTemporaryDirectory();
  const host = await startSampleHost();
  const camera = createFakeCamera();
  const clock = createAdjustableClock();

  return {
    ...createFakeDevice({ platform: Platform.OS, clock, position, viewAngles }),
    host,
    camera,
    storageDirectory,
    configuration: {
      appVersion: '1.0.0',
      backendUrl: host.url,
      packsUrl: host.url,
      terrainUrl: host.url,
      wikipediaUrlTemplate: `${host.url}/wikipedia/{language}`,
      contact: 'https://example.com; support@example.com',
    },
    appLifecycle: createFakeAppLifecycle(),
    localeService: { getDeviceLanguage: () => deviceLanguage },
    openAppConnection: async () =>
      openNodeSqliteConnection(path.join(storageDirectory, 'app.sqlite')),
    packStorage: createNodePackStorage(path.join(storageDirectory, 'packs')),
    httpClient: createNodeHttpClient(),
    purchaseService: createFakePurchaseService(),
    CameraPreview: camera.CameraPreview,
    linkService: createFakeLinkService(),
    shareService: createFakeShareService(),
  };
}
