import { createAppStore } from '@camera-place-labeler/server/stores/app-store';
import { createPlayStore } from '@camera-place-labeler/server/stores/play-store';
import type { Stores } from '@camera-place-labeler/server/stores/stores';
import { auth } from '@googleapis/androidpublisher';

import { type AppleSigner, createAppleSigner, STAND_IN_APPLE_APP } from './apple-signer';
import { generateCertificateChain } from './certificate-chain';
import {
  STAND_IN_ACCESS_TOKEN,
  STAND_IN_PACKAGE_NAME,
  type StandInPlayApi,
  startStandInPlayApi,
} from './stand-in-play-api';

export interface StandInStores {
  stores: Stores;
  appleSigner: AppleSigner;
  playApi: StandInPlayApi;
}

/** Points the real verifiers at a generated root and a loopback Play API. Nothing leaves the host. */
export async function startStandInStores(): Promise<StandInStores> {
  const chain = await generateCertificateChain();
  const playApi = await startStandInPlayApi();
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: STAND_IN_ACCESS_TOKEN });

  const stores = {
    apple: createAppStore({
      ...STAND_IN_APPLE_APP,
      rootCertificates: [chain.rootCertificate],
      enableOnlineChecks: false,
    }),
    google: createPlayStore({
      packageName: STAND_IN_PACKAGE_NAME,
      authClient,
      rootUrl: playApi.url,
    }),
  };
  return { stores, appleSigner: createAppleSigner(chain), playApi };
}
