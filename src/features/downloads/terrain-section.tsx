import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { SPACING } from '@/components/theme/tokens';
import { listRegionTileKeys } from '@/domain/regions/region-table';
import { commonMessages } from '@/i18n/messages/common';
import { downloadMessages } from '@/i18n/messages/downloads';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { useRegionOverview } from '@/state/downloads';

import { TerrainAreas } from './terrain-areas';
import { useDownloadCommand } from './use-download-command';

export function TerrainSection({ regionId }: { regionId: string }) {
  const messages = useMessages(downloadMessages);
  const { retry: retryLabel } = useMessages(commonMessages);
  const { formatByteSize } = useFormatter();
  const { status, storage, downloadBytes, terrainCoverage, hasRefusedTiles } =
    useRegionOverview(regionId);
  const { manager, trackCommand, hasCommandFailed } = useDownloadCommand();

  const isSmallRegion = listRegionTileKeys(regionId) !== null;
  const isPartial = isSmallRegion && status !== null && terrainCoverage !== 'whole';

  return (
    <Section title={messages.terrain} gap={SPACING.md}>
      {/* The place search of a large region needs the room, with the keyboard open. */}
      {(isSmallRegion || !storage) && (
        <AppText color="secondaryText">{messages.terrainPurpose}</AppText>
      )}
      {isSmallRegion ? (
        <AppText>{isPartial ? messages.partialTerrain : messages.wholeTerrain}</AppText>
      ) : (
        <TerrainAreas regionId={regionId} />
      )}
      {isPartial && (
        <Button
          variant="secondary"
          label={`${messages.downloadWholeTerrain} (${formatByteSize(downloadBytes ?? 0)})`}
          onPress={() => trackCommand(manager.downloadRegion(regionId))}
        />
      )}
      {hasCommandFailed && <Notice tone="error" text={messages.commandFailed} />}
      {status?.kind === 'ready' && hasRefusedTiles && (
        <Notice
          text={messages.refusedTerrain}
          action={{ label: retryLabel, onPress: manager.retryDownloads }}
        />
      )}
    </Section>
  );
}
