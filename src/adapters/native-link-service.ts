import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import type { LinkService } from '@/services/link-service';

async function openExternalUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

async function openInAppBrowser(url: string): Promise<void> {
  // Android needs a browser with Custom Tabs. The check rejects if the legacy module did not load.
  const isAvailable = await InAppBrowser.isAvailable().catch(() => false);
  await (isAvailable ? InAppBrowser.open(url) : openExternalUrl(url));
}

export function createNativeLinkService(): LinkService {
  return { openExternalUrl, openInAppBrowser };
}
