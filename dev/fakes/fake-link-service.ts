import type { LinkService } from '@/services/link-service';

export interface FakeLinkService extends LinkService {
  externalUrls: string[];
  inAppBrowserUrls: string[];
}

/** Records each URL instead of opening it. */
export function createFakeLinkService(): FakeLinkService {
  const externalUrls: string[] = [];
  const inAppBrowserUrls: string[] = [];
  return {
    externalUrls,
    inAppBrowserUrls,
    openExternalUrl(url) {
      externalUrls.push(url);
      return Promise.resolve();
    },
    openInAppBrowser(url) {
      inAppBrowserUrls.push(url);
      return Promise.resolve();
    },
  };
}
