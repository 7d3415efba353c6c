import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';

import { ScrollScreen } from '@/components/screen';
import { getRegionName } from '@/domain/regions/region-table';
import { languageAtom } from '@/state/settings';

import { ConnectionNotice } from './connection-notice';
import { NeighborsSection } from './neighbors-section';
import { RegionPanel } from './region-panel';
import { TerrainSection } from './terrain-section';

export function RegionScreen() {
  const { regionId } = useLocalSearchParams<{ regionId: string }>();
  const language = useAtomValue(languageAtom);

  return (
    <ScrollScreen title={getRegionName(regionId, language)}>
      <ConnectionNotice />
      <RegionPanel regionId={regionId} isLink={false} />
      <TerrainSection regionId={regionId} />
      <NeighborsSection regionId={regionId} />
    </ScrollScreen>
  );
}
