import { useAtomValue } from 'jotai';

import type { IconName } from '@/components/icon';
import { computeStoredBytes, estimateDownloadBytes } from '@/domain/downloads/download-sizes';
import { isAppUpdateRequired, isUpdateAvailable } from '@/domain/downloads/pack-availability';
import type { RegionStatus } from '@/domain/downloads/region-status';
import { getRegionName } from '@/domain/regions/region-table';
import { downloadMessages } from '@/i18n/messages/downloads';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { downloadStateAtom, regionStatusesAtom } from '@/state/downloads';
import { languageAtom } from '@/state/settings';

import { formatProgress } from './format-progress';

const STATUS_ICONS: Record<RegionStatus['kind'], IconName> = {
  ready: 'check-bold',
  downloading: 'progress-download',
  updating: 'progress-download',
  offline: 'wifi-off',
  needsConsent: 'pause',
  unavailable: 'download-off',
  needsAppUpdate: 'update',
  failed: 'alert',
};

function describeStatus(status: RegionStatus, messages: typeof downloadMessages.en): string {
  switch (status.kind) {
    case 'downloading':
    case 'updating':
      return messages[status.kind](formatProgress(status.progress));
    case 'offline':
      return messages.waitingForInternet;
    case 'needsConsent':
      return messages.waitingForWifi;
    case 'failed':
      return messages.failed[status.reason];
    default:
      return messages[status.kind];
  }
}

/** Returns what the screens show about a region. `region` and `status` need it to be requested. */
export function useRegionSummary(regionId: string) {
  const messages = useMessages(downloadMessages);
  const { formatByteSize, formatDate } = useFormatter();
  const state = useAtomValue(downloadStateAtom);
  const { region, status } =
    useAtomValue(regionStatusesAtom).find((entry) => entry.region.id === regionId) ?? {};
  const name = getRegionName(regionId, useAtomValue(languageAtom));
  const downloadBytes = estimateDownloadBytes(state, regionId);
  const isUnavailable = state.catalog !== null && downloadBytes === null;

  const lines = [];
  if (status) {
    lines.push(describeStatus(status, messages));
  } else if (downloadBytes !== null) {
    lines.push(messages.approximateSize(formatByteSize(downloadBytes)));
  } else {
    lines.push(isUnavailable ? messages.unavailable : messages.notDownloaded);
  }
  if (region?.pack) {
    const size = formatByteSize(computeStoredBytes(state, [region]));
    lines.push(`${size} · ${formatDate(region.pack.downloadedAtMs)}`);
  }
  if (status?.kind !== 'needsAppUpdate' && isAppUpdateRequired(state.catalog, regionId)) {
    lines.push(messages.needsAppUpdate);
  }

  const availabilityIcon: IconName = isUnavailable ? 'download-off' : 'download';
  return {
    region,
    status,
    name,
    description: lines.join('\n'),
    icon: status ? STATUS_ICONS[status.kind] : availabilityIcon,
    downloadBytes,
    canDownload: !region && !isUnavailable,
    canUpdate: !!region && !region.isUpdateRequested && isUpdateAvailable(state.catalog, region),
  };
}
