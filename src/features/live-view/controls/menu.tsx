import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { SPACING } from '@/components/theme/tokens';
import { useColors } from '@/components/theme/use-colors';
import { Touchable } from '@/components/touchable';
import { useIsLandscape } from '@/components/window-layout';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';

import { useBackButton } from '../use-back-button';
import { CompactScrollView } from './compact-scroll-view';
import { useControlsPadding } from './controls-layout';
import { TOOLBAR_THICKNESS_DP } from './toolbar';

export interface MenuItem {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Opens beside the toolbar's last button, so that the user can keep aiming the camera. */
export function Menu({ items, onClose }: { items: MenuItem[]; onClose: () => void }) {
  const messages = useMessages(commonMessages);
  const colors = useColors();
  const padding = useControlsPadding();
  const flexDirection = useIsLandscape() ? 'row' : 'column';
  useBackButton(onClose);

  return (
    <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label={messages.close}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <View style={[styles.container, padding, { flexDirection }]}>
        <View
          role="menu"
          style={[styles.menu, { backgroundColor: colors.background, borderColor: colors.accent }]}
        >
          <CompactScrollView>
            {items.map(({ icon, label, isDisabled, onPress }) => (
              <Touchable
                key={label}
                role="menuitem"
                disabled={isDisabled}
                onPress={() => {
                  onClose();
                  onPress();
                }}
                style={[styles.item, { borderColor: colors.border }]}
              >
                <Icon name={icon} color="accent" />
                <AppText style={styles.label}>{label}</AppText>
              </Touchable>
            ))}
          </CompactScrollView>
        </View>
        <View style={styles.toolbarSpacer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  menu: { flexShrink: 1, minWidth: 240, maxWidth: '100%', maxHeight: '100%', borderTopWidth: 4 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  label: { flexShrink: 1 },
  toolbarSpacer: {
    width: TOOLBAR_THICKNESS_DP,
    height: TOOLBAR_THICKNESS_DP,
    pointerEvents: 'none',
  },
});
