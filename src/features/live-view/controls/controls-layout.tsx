import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/components/theme/tokens';
import { useIsLandscape, useSideInsetDp } from '@/components/window-layout';

export const MAX_BANNER_WIDTH_DP = 520;

interface ControlsLayoutProps {
  /** Hides the controls from screen readers while a menu or a sheet is above them. */
  isCovered: boolean;
  compass: ReactNode;
  /** Shown with the compass, at the top. */
  banners?: ReactNode;
  footer: ReactNode;
  /** Within reach of the thumb: at the bottom in portrait, at the trailing side in landscape. */
  toolbar?: ReactNode;
}

export function useControlsPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.sm,
    paddingHorizontal: Math.max(useSideInsetDp(), SPACING.sm),
  };
}

/** Arranges the controls inside the safe area. Touches between them reach the labels. */
export function ControlsLayout(props: ControlsLayoutProps) {
  const { isCovered, compass, banners, footer, toolbar } = props;
  const orientedStyles = useIsLandscape() ? landscapeStyles : portraitStyles;
  const padding = useControlsPadding();

  return (
    <View
      aria-hidden={isCovered}
      style={[StyleSheet.absoluteFill, styles.group, orientedStyles.root, padding]}
    >
      <View style={[styles.group, styles.main]}>
        <View style={[styles.group, styles.header, orientedStyles.header]}>
          {compass}
          <View style={[styles.group, styles.banners, orientedStyles.banners]}>{banners}</View>
        </View>
        {footer}
      </View>
      {toolbar}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs, pointerEvents: 'box-none' },
  main: { flex: 1, justifyContent: 'space-between' },
  header: { flexShrink: 1 },
  banners: { flexShrink: 1, maxWidth: MAX_BANNER_WIDTH_DP },
});

const portraitStyles = StyleSheet.create({
  root: { flexDirection: 'column' },
  header: { alignItems: 'center' },
  banners: { width: '100%' },
});

const landscapeStyles = StyleSheet.create({
  root: { flexDirection: 'row' },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  banners: { flex: 1, alignSelf: 'stretch' },
});
