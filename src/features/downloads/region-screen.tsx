import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ScrollScreen } from '@/components/screen';
import { Section } from '@/components/section';
import { SPACING } from '@/components/theme/tokens';
import { getRegionName, listNeighborIds } from '@/domain/regions/region-table';
import { sortRegionIds } from '@/domain/regions/search-regions';
import { downloadMessages } from '@/i18n/messages/downloads';
import { useMessages } from '@/i18n/use-messages';
import { languageAtom } from '@/state/settings';

import { ConnectionNotice } from './connection-notice';
import { RegionPanel } from './region-panel';
import { RegionRow } from './region-row';
import { TerrainSection } from './terrain-section';

export function RegionScreen() {
  const { regionId } = useLocalSearchParams<{ regionId: string }>();
  const messages = useMessages(downloadMessages);
  const language = useAtomValue(languageAtom);
  const neighborIds = sortRegionIds(listNeighborIds(regionId), language);

  return (
    <ScrollScreen title={getRegionName(regionId, language)}>
      <ConnectionNotice />
      <RegionPanel regionId={regionId} isLink={false} />
      <TerrainSection regionId={regionId} />
      {neighborIds.length > 0 && (
        <Section title={messages.neighbors} gap={SPACING.md}>
          <AppText color="secondaryText">{messages.neighborsPurpose}</AppText>
          <View>
            {neighborIds.map((neighborId) => (
              <RegionRow key={neighborId} regionId={neighborId} />
            ))}
          </View>
        </Section>
      )}
    </ScrollScreen>
  );
}
