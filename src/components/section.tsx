import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/use-colors';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View>
      <View style={[styles.heading, { borderColor: useColors().text }]}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { borderBottomWidth: 2, paddingBottom: SPACING.xs },
});
