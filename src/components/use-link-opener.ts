import { useAtomValue } from 'jotai';
import { useRef, useState } from 'react';

import { commonMessages } from '@/i18n/messages/common';
import { linkMessages } from '@/i18n/messages/links';
import { useMessages } from '@/i18n/use-messages';
import { useServices } from '@/state/services';
import { isOnlineAtom } from '@/state/session';

interface LinkOpener {
  openExternalUrl: (url: string) => void;
  openInAppBrowser: (url: string) => void;
  /** Why the last link did not open, or null. */
  failureText: string | null;
}

export function useLinkOpener(): LinkOpener {
  const { needsInternet } = useMessages(commonMessages);
  const { openFailed } = useMessages(linkMessages);
  const { linkService } = useServices();
  const isOnline = useAtomValue(isOnlineAtom);
  const [failure, setFailure] = useState<'offline' | 'rejected' | null>(null);
  const openingUrlRef = useRef<string | null>(null);

  function openUrl(url: string, openWithService: (url: string) => Promise<void>) {
    if (!isOnline) {
      setFailure('offline');
      return;
    }
    // The in-app browser rejects the second request of a double tap.
    if (openingUrlRef.current === url) {
      return;
    }
    openingUrlRef.current = url;
    setFailure(null);
    void openWithService(url)
      .catch(() => setFailure('rejected'))
      .finally(() => {
        openingUrlRef.current = null;
      });
  }

  const failureTexts = { offline: isOnline ? null : needsInternet, rejected: openFailed };
  return {
    openExternalUrl: (url) => openUrl(url, linkService.openExternalUrl),
    openInAppBrowser: (url) => openUrl(url, linkService.openInAppBrowser),
    failureText: failure && failureTexts[failure],
  };
}
