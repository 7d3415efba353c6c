import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { RootView } from './root-view';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { useIsLandscape, useSideInsetDp } from './window-layout';

const DISMISS_DISTANCE_DP = 90;
const LANDSCAPE_WIDTH_DP = 420;
// The header does not scroll, so a larger title would leave no room for the content in landscape.
const MAX_TITLE_FONT_SCALE = 1.3;

interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Stays visible under the scrolling children. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A panel over Live View. In landscape it takes one side, so the horizon stays in view. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const { title, subtitle, leading, footer, onClose, children } = props;
  const messages = useMessages(commonMessages);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The padding of the header, content and footer covers part of the side inset.
  const extraPaddingDp = Math.max(useSideInsetDp() - SPACING.lg, 0);
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.md };
  const isLandscape = useIsLandscape();

  const dragOffsetDp = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffsetDp.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate((event) => dragOffsetDp.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE_DP) {
        scheduleOnRN(onClose);
      } else {
        dragOffsetDp.set(withTiming(0));
      }
    });

  return (
    <RootView accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <View style={[styles.container, { paddingTop: insets.top }]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isLandscape
              ? [styles.landscapePanel, { width: LANDSCAPE_WIDTH_DP + 2 * extraPaddingDp }]
              : styles.portraitPanel,
            { backgroundColor: colors.background, borderColor: colors.accent },
            { paddingHorizontal: extraPaddingDp },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              {leading}
              <View style={styles.titles}>
                <AppText
                  role="heading"
                  variant="title"
                  numberOfLines={3}
                  maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                >
                  {title}
                </AppText>
                {subtitle !== undefined && (
                  <AppText variant="caption" color="secondaryText">
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton
                icon="close"
                label={messages.close}
                onPress={onClose}
                style={{ backgroundColor: colors.surface }}
              />
            </View>
          </GestureDetector>
          <ScrollView contentContainerStyle={[styles.content, !footer && bottomPadding]}>
            {children}
          </ScrollView>
          {footer && (
            <View style={[styles.footer, bottomPadding, { borderColor: colors.border }]}>
              {footer}
            </View>
          )}
        </Animated.View>
      </View>
    </RootView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { borderTopWidth: 6 },
  portraitPanel: { maxHeight: '82%' },
  landscapePanel: { maxHeight: '100%', maxWidth: '100%', alignSelf: 'flex-end' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
