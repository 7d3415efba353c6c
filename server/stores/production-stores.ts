import { auth } from '@googleapis/androidpublisher';

import { createAppStore } from './app-store';
import { createPlayStore, PLAY_API_TIMEOUT_MS } from './play-store';
import type { Stores } from './stores';
import type { Configuration } from '../configuration';

const ANDROID_PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** Contacts neither store until a method is called. */
export function createProductionStores(configuration: Configuration): Stores {
  const { client_email: email, private_key: key } = configuration.GOOGLE_SERVICE_ACCOUNT_FILE;
  return {
    apple: createAppStore({
      bundleId: configuration.APPLE_BUNDLE_ID,
      appAppleId: configuration.APPLE_APP_ID,
      rootCertificates: configuration.APPLE_ROOT_CERTIFICATE_FILES,
      enableOnlineChecks: true,
    }),
    google: createPlayStore({
      packageName: configuration.GOOGLE_PACKAGE_NAME,
      authClient: new auth.JWT({
        email,
        key,
        scopes: ANDROID_PUBLISHER_SCOPE,
        transporterOptions: { timeout: PLAY_API_TIMEOUT_MS },
      }),
    }),
  };
}
