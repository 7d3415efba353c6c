import type { RegionOverview } from '@/domain/downloads/region-overview';
import type { Formatter } from '@/i18n/formatter';
import type { downloadMessages } from '@/i18n/messages/downloads';

interface Localization {
  messages: typeof downloadMessages.en;
  formatter: Formatter;
}

function describeStatus(overview: RegionOverview, { messages, formatter }: Localization): string {
  const { status, downloadBytes } = overview;
  switch (status?.kind) {
    case undefined:
      if (downloadBytes === null) {
        return overview.isUnavailable ? messages.unavailable : messages.notDownloaded;
      }
      return messages.approximateSize(formatter.formatByteSize(downloadBytes));
    case 'ready':
      return overview.hasRefusedTiles
        ? messages.missingTerrain
        : messages.ready[overview.terrainCoverage];
    case 'downloading':
    case 'updating':
      return messages[status.kind](`${status.progressPercent}%`);
    case 'offline':
      return messages.waitingForInternet;
    case 'needsConsent':
      return messages.waitingForWifi;
    case 'unavailable':
    case 'needsAppUpdate':
      return messages.unavailable;
    case 'failed':
      return messages.failed[status.reason];
  }
}

/** Returns the lines under a region's name: its status, its size and date, and what it lacks. */
export function describeRegion(overview: RegionOverview, localization: Localization): string {
  const { messages, formatter } = localization;
  const lines = [describeStatus(overview, localization)];
  if (overview.storage) {
    const { sizeBytes, downloadedAtMs } = overview.storage;
    lines.push(`${formatter.formatByteSize(sizeBytes)} · ${formatter.formatDate(downloadedAtMs)}`);
  }
  const isPreparedForTravel = ['whole', 'areas'].includes(overview.terrainCoverage);
  if (isPreparedForTravel && overview.storage && overview.missingNeighborEntries.length > 0) {
    lines.push(messages.missingNeighbors);
  }
  if (overview.needsAppUpdate) {
    lines.push(messages.needsAppUpdate);
  }
  return lines.join('\n');
}
