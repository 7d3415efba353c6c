import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { useColors } from '@/components/theme/use-colors';
import type { RegionOverview } from '@/domain/downloads/region-overview';
import type { RegionStatus } from '@/domain/downloads/region-status';
import { getRegionName } from '@/domain/regions/region-table';
import { downloadMessages } from '@/i18n/messages/downloads';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { useRegionOverview } from '@/state/downloads';
import { languageAtom } from '@/state/settings';

import { describeRegion } from './describe-region';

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

/** A finished download that lacks its terrain must not look ready for a trip. */
function getStatusIcon(overview: RegionOverview): IconName {
  const { status, isUnavailable, hasRefusedTiles, terrainCoverage } = overview;
  if (!status) {
    return isUnavailable ? 'download-off' : 'download';
  }
  const isTerrainMissing = hasRefusedTiles || terrainCoverage === 'none';
  return status.kind === 'ready' && isTerrainMissing
    ? 'circle-half-full'
    : STATUS_ICONS[status.kind];
}

interface RegionRowProps {
  regionId: string;
  /** Whether a press opens the region's screen. */
  isLink?: boolean;
  /** Rendered beside the link, because screen readers cannot reach a button inside one. */
  button?: ReactNode;
}

/** A region's name, status, size, date and progress. */
export function RegionRow({ regionId, isLink = true, button }: RegionRowProps) {
  const colors = useColors();
  const messages = useMessages(downloadMessages);
  const formatter = useFormatter();
  const name = getRegionName(regionId, useAtomValue(languageAtom));
  const overview = useRegionOverview(regionId);
  const { status } = overview;

  const icon = getStatusIcon(overview);
  const isReady = icon === STATUS_ICONS.ready;
  const pendingColor = status?.kind === 'failed' ? 'danger' : 'text';

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.link}>
          <ListRow
            title={name}
            subtitle={describeRegion(overview, { messages, formatter })}
            leading={
              <View
                style={[styles.tile, { backgroundColor: isReady ? colors.accent : colors.surface }]}
              >
                <Icon name={icon} size={22} color={isReady ? 'onAccent' : pendingColor} />
              </View>
            }
            onPress={isLink ? () => router.navigate(`/downloads/${regionId}`) : undefined}
          />
        </View>
        <View style={[styles.button, { borderColor: colors.border }]}>{button}</View>
      </View>
      {status && 'progressPercent' in status && (
        <ProgressBar progress={status.progressPercent / 100} label={name} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  link: { flex: 1 },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  button: { justifyContent: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
});
