import { Stack } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from './theme/tokens';
import { useSideInsetDp } from './window-layout';

type ScreenProps = PropsWithChildren<{ title: string }>;

interface ScrollScreenProps extends ScreenProps {
  /** Stays visible under the scrolling children. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
}

/** Returns the style of a centered column of content that stays inside the safe area. */
export function useContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useSideInsetDp() + SPACING.lg;
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * paddingHorizontal,
    paddingHorizontal,
    paddingTop: SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg,
  };
}

/** A full screen under the navigation header. Its child scrolls, such as a FlatList. */
export function Screen({ title, children }: ScreenProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.screen}
    >
      <Stack.Screen options={{ title }} />
      {children}
    </KeyboardAvoidingView>
  );
}

/** A `Screen` whose children form one scrolling column. */
export function ScrollScreen({ title, footer, scrollViewRef, children }: ScrollScreenProps) {
  const contentStyle = useContentStyle();
  return (
    <Screen title={title}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.column]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[contentStyle, styles.footer]}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { paddingTop: SPACING.sm },
  column: { gap: SPACING.xl },
});
