import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { useColors } from '@/components/theme/use-colors';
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

  const isReady = status?.kind === 'ready';
  const pendingColor = status?.kind === 'failed' ? 'danger' : 'text';
  const availabilityIcon = overview.isUnavailable ? 'download-off' : 'download';
  const icon = status ? STATUS_ICONS[status.kind] : availabilityIcon;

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
            onPress={isLink ? () => router.push(`/downloads/${regionId}`) : undefined}
          />
        </View>
        <View style={[styles.button, { borderColor: colors.border }]}>{button}</View>
      </View>
      {status && 'progress' in status && <ProgressBar progress={status.progress} label={name} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  link: { flex: 1 },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  button: { justifyContent: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
});
