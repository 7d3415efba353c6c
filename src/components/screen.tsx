import { Stack } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from './theme/tokens';

type ScreenProps = PropsWithChildren<{ title: string }>;

/** Returns the style of a centered column of content that stays inside the safe area. */
export function useContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  // Equal side padding needs no mapping of physical insets to start and end.
  const paddingHorizontal = Math.max(insets.left, insets.right) + SPACING.lg;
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
export function ScrollScreen({ title, children }: ScreenProps) {
  return (
    <Screen title={title}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[useContentStyle(), styles.column]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { gap: SPACING.xl },
});
