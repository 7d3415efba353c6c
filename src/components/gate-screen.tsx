import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { SignpostIllustration } from './signpost-illustration';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { useIsLandscape, useIsLargeText, useSideInsetDp } from './window-layout';

interface GateScreenProps {
  testID: string;
  icon: IconName;
  title: string;
  /** The actions. They stay visible under the children, or scroll with them at large text sizes. */
  footer: ReactNode;
}

/** The layout of a screen that blocks access to Live View. */
export function GateScreen(props: PropsWithChildren<GateScreenProps>) {
  const { testID, icon, title, footer, children } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isLargeText = useIsLargeText();
  const paddingHorizontal = Math.max(useSideInsetDp(), SPACING.xl);
  const orientedStyles = isLandscape ? landscapeStyles : portraitStyles;
  const actions = <View style={[orientedStyles.footer, { paddingHorizontal }]}>{footer}</View>;

  return (
    <View testID={testID} style={[styles.screen, { backgroundColor: colors.background }]}>
      {isLandscape && <SignpostIllustration icon={icon} style={styles.sideIllustration} />}
      <View style={[styles.column, { paddingBottom: insets.bottom }]}>
        <View
          style={[{ height: insets.top }, !isLandscape && { backgroundColor: colors.header }]}
        />
        <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
          {!isLandscape && <SignpostIllustration icon={icon} style={styles.topIllustration} />}
          <View style={[orientedStyles.body, { paddingHorizontal }]}>
            <AppText
              role="heading"
              variant={isLandscape ? 'title' : 'display'}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
            {children}
          </View>
          {isLargeText && actions}
        </ScrollView>
        {!isLargeText && actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  sideIllustration: { width: '30%' },
  topIllustration: { flexGrow: 1, flexBasis: 140 },
  scrollContent: { flexGrow: 1, justifyContent: 'space-between' },
});

const portraitStyles = StyleSheet.create({
  body: { gap: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.lg },
});

const landscapeStyles = StyleSheet.create({
  body: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
