import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { ScrollScreen } from '@/components/screen';
import { Section } from '@/components/section';
import { computeStoredBytes } from '@/domain/downloads/download-sizes';
import { sortRegionIds } from '@/domain/regions/search-regions';
import { downloadMessages } from '@/i18n/messages/downloads';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { currentRegionIdAtom, downloadStateAtom } from '@/state/downloads';
import { languageAtom } from '@/state/settings';

import { ConnectionNotice } from './connection-notice';
import { RegionPanel } from './region-panel';
import { useDownloadCommand } from './use-download-command';

export function DownloadsScreen() {
  const messages = useMessages(downloadMessages);
  const { formatByteSize } = useFormatter();
  const language = useAtomValue(languageAtom);
  const state = useAtomValue(downloadStateAtom);
  const currentRegionId = useAtomValue(currentRegionIdAtom);
  const { manager, trackCommand, hasCommandFailed } = useDownloadCommand();
  const regionIds = state.regions.map((region) => region.id);
  const isCurrentRegionMissing = currentRegionId !== null && !regionIds.includes(currentRegionId);
  const totalSize = formatByteSize(computeStoredBytes(state, state.regions));

  // The catalog tells which regions have an update.
  useEffect(() => manager.refreshCatalog(), [manager]);

  return (
    <ScrollScreen
      title={messages.title}
      footer={
        <Button
          variant={isCurrentRegionMissing ? 'secondary' : 'primary'}
          icon="earth"
          label={messages.chooseCountry}
          onPress={() => router.navigate('/downloads/countries')}
        />
      }
    >
      <ConnectionNotice />
      {hasCommandFailed && <Notice tone="error" text={messages.commandFailed} />}
      {state.isLoaded && regionIds.length === 0 && <Notice text={messages.empty} />}
      {isCurrentRegionMissing && (
        <Button
          icon="crosshairs-gps"
          label={messages.downloadCurrentRegion}
          onPress={() => trackCommand(manager.downloadRegion(currentRegionId))}
        />
      )}
      {regionIds.length > 0 && (
        <Section
          title={messages.onThisPhone}
          trailing={<AppText variant="label">{totalSize}</AppText>}
        >
          {sortRegionIds(regionIds, language).map((regionId) => (
            <RegionPanel key={regionId} regionId={regionId} isLink />
          ))}
        </Section>
      )}
    </ScrollScreen>
  );
}
