import { useEffect, useEffectEvent } from 'react';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { ProgressBar } from './progress-bar';
import { OVERLAY_COLORS, SPACING, TOUCH_TARGET_SIZE } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { Touchable } from './touchable';

// A single action moves under the message when it would leave the message less than this.
const MIN_MESSAGE_WIDTH_DP = 230;

interface BannerAction {
  label: string;
  onPress: () => void;
}

export interface BannerContent {
  icon: IconName;
  text: string;
  /** From 0 to 1. */
  progress?: number;
  /** Replaces `icon` with a spinner. */
  isBusy?: boolean;
  action?: BannerAction;
  secondaryAction?: BannerAction;
  onDismiss?: () => void;
}

/** A message over the camera. It must be inside `DarkTheme`. */
export function Banner(props: BannerContent) {
  const { icon, text, progress, isBusy = false, action, secondaryAction, onDismiss } = props;
  const messages = useMessages(commonMessages);
  const colors = useColors();
  const { fontScale } = useWindowDimensions();

  // A percentage or a GPS accuracy changes every second, which is no reason for an announcement.
  const announcementKey = text.replace(/\d/g, '');
  const announceText = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(text));
  useEffect(() => {
    announceText();
  }, [announcementKey]);

  return (
    <View style={styles.banner}>
      <View style={styles.row}>
        <View style={styles.content}>
          <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH_DP * fontScale }]}>
            {isBusy ? (
              <ActivityIndicator color={colors.accent} />
            ) : (
              <Icon name={icon} size={22} color="accent" />
            )}
            <AppText variant="label" style={styles.text}>
              {text}
            </AppText>
          </View>
          {action && !secondaryAction && <BannerButton {...action} />}
        </View>
        {onDismiss && <IconButton icon="close" label={messages.close} onPress={onDismiss} />}
      </View>
      {action && secondaryAction && (
        <View style={styles.actions}>
          <BannerButton {...action} />
          <BannerButton {...secondaryAction} />
        </View>
      )}
      {progress !== undefined && <ProgressBar progress={progress} label={text} />}
    </View>
  );
}

function BannerButton({ label, onPress }: BannerAction) {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText variant="label" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: OVERLAY_COLORS.plate },
  row: { flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  message: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  button: { maxWidth: '100%', justifyContent: 'center', paddingHorizontal: SPACING.md },
});
