import { formatErrorMessage } from '@camera-place-labeler/contracts/error-message';
import { Suspense } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';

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

// Uncaught, an error such as an invalid URL parameter would leave a blank page.
const rootElement = loadServices().then(
  (services) => <AppRoot services={services} />,
  (error: unknown) => (
    <Text role="alert" style={styles.error}>
      {formatErrorMessage(error)}
    </Text>
  ),
);

export function DevelopmentApp() {
  return <Suspense>{rootElement}</Suspense>;
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: 24, paddingVertical: 64, backgroundColor: 'white', fontSize: 17 },
});
