import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';
import type { Services } from '@/services/services';

// Some native modules throw on import in a browser, so only one factory may be loaded.
async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/browser-services');
    return createBrowserServices();
  }
  const { createPhoneServices } = await import('./phone-services');
  return createPhoneServices();
}

const servicesPromise = loadServices();

export function DevelopmentApp() {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}

function LoadedApp() {
  return <AppRoot services={use(servicesPromise)} />;
}
