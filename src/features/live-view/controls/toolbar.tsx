import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { OVERLAY_COLORS } from '@/components/theme/tokens';
import { useColors } from '@/components/theme/use-colors';
import { Touchable } from '@/components/touchable';
import { useIsLandscape } from '@/components/window-layout';
import { liveViewMessages } from '@/i18n/messages/live-view';
import { useMessages } from '@/i18n/use-messages';

import { ReservedArea } from './reserved-area';

export const TOOLBAR_THICKNESS_DP = 56;

interface ToolbarProps {
  /** True while Share or Freeze is in progress. */
  isBusy: boolean;
  onShare: () => void;
  onOpenMenu: () => void;
}

export function Toolbar({ isBusy, onShare, onOpenMenu }: ToolbarProps) {
  const messages = useMessages(liveViewMessages);
  return (
    <ReservedArea
      role="toolbar"
      style={[styles.bar, useIsLandscape() ? styles.column : styles.row]}
    >
      <ToolbarButton
        icon="cog"
        label={messages.settings}
        onPress={() => router.navigate('/settings')}
      />
      <ToolbarButton
        icon="share-variant"
        label={messages.share}
        isBusy={isBusy}
        onPress={onShare}
      />
      <ToolbarButton
        icon="magnify"
        label={messages.search}
        onPress={() => router.navigate('/search')}
      />
      <ToolbarButton
        icon="filter"
        label={messages.filter}
        onPress={() => router.navigate('/filter')}
      />
      <ToolbarButton icon="menu" label={messages.menu} onPress={onOpenMenu} />
    </ReservedArea>
  );
}

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

function ToolbarButton({ icon, label, isBusy = false, onPress }: ToolbarButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.button}
    >
      {isBusy ? <ActivityIndicator color={colors.text} /> : <Icon name={icon} size={26} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: OVERLAY_COLORS.plate },
  row: { flexDirection: 'row', height: TOOLBAR_THICKNESS_DP },
  column: { width: TOOLBAR_THICKNESS_DP },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
