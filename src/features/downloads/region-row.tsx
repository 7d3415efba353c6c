import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { useColors } from '@/components/theme/use-colors';

import { useRegionSummary } from './use-region-summary';

interface RegionRowProps {
  regionId: string;
  /** Whether a press opens the region's screen. */
  isLink?: boolean;
}

/** A region's name, status, size, date and progress. */
export function RegionRow({ regionId, isLink = true }: RegionRowProps) {
  const colors = useColors();
  const { name, description, icon, status } = useRegionSummary(regionId);
  const isReady = status?.kind === 'ready';
  const pendingColor = status?.kind === 'failed' ? 'danger' : 'text';

  return (
    <View>
      <ListRow
        title={name}
        subtitle={description}
        leading={
          <View
            style={[styles.tile, { backgroundColor: isReady ? colors.accent : colors.surface }]}
          >
            <Icon name={icon} size={22} color={isReady ? 'onAccent' : pendingColor} />
          </View>
        }
        onPress={isLink ? () => router.push(`/downloads/${regionId}`) : undefined}
      />
      {status && 'progress' in status && <ProgressBar progress={status.progress} label={name} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
});
