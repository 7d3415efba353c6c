import { useAtomValue } from 'jotai';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { SPACING } from '@/components/theme/tokens';
import { listNeighborIds } from '@/domain/regions/region-table';
import { sortRegionIds } from '@/domain/regions/search-regions';
import { downloadMessages } from '@/i18n/messages/downloads';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { useRegionOverview } from '@/state/downloads';
import { languageAtom } from '@/state/settings';

import { RegionRow } from './region-row';
import { useDownloadCommand } from './use-download-command';

/** The countries that can be seen from a region, with one action that adds all their places. */
export function NeighborsSection({ regionId }: { regionId: string }) {
  const messages = useMessages(downloadMessages);
  const { formatByteSize } = useFormatter();
  const neighborIds = sortRegionIds(listNeighborIds(regionId), useAtomValue(languageAtom));
  const { missingNeighborEntries } = useRegionOverview(regionId);
  const { manager, trackCommand, hasCommandFailed } = useDownloadCommand();
  const missingIds = missingNeighborEntries.map((entry) => entry.regionId);
  const missingBytes = missingNeighborEntries.reduce((total, entry) => total + entry.sizeBytes, 0);

  if (neighborIds.length === 0) {
    return null;
  }
  return (
    <Section title={messages.neighbors} gap={SPACING.md}>
      <AppText color="secondaryText">{messages.neighborsPurpose}</AppText>
      {missingIds.length > 0 && (
        <Button
          variant="secondary"
          label={messages.downloadNeighbors(formatByteSize(missingBytes))}
          onPress={() => trackCommand(manager.downloadPacks(missingIds))}
        />
      )}
      {hasCommandFailed && <Notice tone="error" text={messages.commandFailed} />}
      <View>
        {neighborIds.map((neighborId) => (
          <RegionRow key={neighborId} regionId={neighborId} />
        ))}
      </View>
    </Section>
  );
}
