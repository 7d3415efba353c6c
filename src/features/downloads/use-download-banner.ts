import { router } from 'expo-router';
import { atom, useAtom, useAtomValue } from 'jotai';

import type { BannerContent } from '@/components/banner';
import { commonMessages } from '@/i18n/messages/common';
import { downloadBannerMessages } from '@/i18n/messages/download-banner';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { areaStatusAtom, currentRegionIdAtom } from '@/state/downloads';

import { useDownloadCommand } from './use-download-command';

// An atom, because Calibration unmounts the banners.
const closedBannerKeyAtom = atom<string | null>(null);

/** Returns Live View's banner about the data around the viewpoint, or null when it is ready. */
export function useDownloadBanner(): BannerContent | null {
  const messages = useMessages(downloadBannerMessages);
  const { retry: retryLabel } = useMessages(commonMessages);
  const { formatByteSize } = useFormatter();
  const status = useAtomValue(areaStatusAtom);
  const regionId = useAtomValue(currentRegionIdAtom) ?? '';
  const { manager, trackCommand, hasCommandFailed } = useDownloadCommand();

  // A closed banner stays closed until its kind or the region changes.
  const bannerKey = `${status.kind}:${regionId}`;
  const [closedBannerKey, setClosedBannerKey] = useAtom(closedBannerKeyAtom);
  const closeBanner = () => setClosedBannerKey(bannerKey);
  if (bannerKey === closedBannerKey) {
    return null;
  }

  switch (status.kind) {
    case 'unknown':
    case 'ready':
    case 'updating':
      return null;
    case 'downloading':
      return {
        icon: 'download',
        text: messages.downloading(`${status.progressPercent}%`),
        progress: status.progressPercent / 100,
      };
    case 'offline':
      return { icon: 'wifi-off', text: messages.offline };
    case 'incomplete':
      return { icon: 'wifi-off', text: messages.incomplete, onDismiss: closeBanner };
    case 'openSea':
      return { icon: 'waves', text: messages.openSea };
    case 'unavailable':
      return { icon: 'map-marker-off', text: messages.unavailable, onDismiss: closeBanner };
    case 'needsAppUpdate':
      return { icon: 'update', text: messages.needsAppUpdate, onDismiss: closeBanner };
    case 'notDownloaded':
      return {
        icon: 'download-off',
        text: hasCommandFailed ? messages.failed.transfer : messages.notDownloaded,
        action: {
          label: messages.download,
          onPress: () => trackCommand(manager.downloadRegion(regionId)),
        },
        onDismiss: closeBanner,
      };
    case 'needsConsent':
      return {
        icon: 'signal-cellular-3',
        text: messages.needsConsent(formatByteSize(status.sizeBytes)),
        action: {
          label: messages.download,
          onPress: () => manager.approveMeteredDownload(status.regionIds),
        },
        secondaryAction: { label: messages.waitForWifi, onPress: closeBanner },
      };
    case 'failed':
      return {
        icon: 'alert',
        text: messages.failed[status.reason],
        action: { label: retryLabel, onPress: manager.retryDownloads },
        secondaryAction:
          status.reason === 'noSpace'
            ? { label: messages.freeSpace, onPress: () => router.navigate('/downloads') }
            : undefined,
        onDismiss: closeBanner,
      };
  }
}
