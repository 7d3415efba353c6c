import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/use-colors';

interface SectionProps {
  title: string;
  /** A control at the end of the heading. */
  trailing?: ReactNode;
  /** Space above each child. List rows have their own padding and need none. */
  gap?: number;
}

export function Section({ title, trailing, gap, children }: PropsWithChildren<SectionProps>) {
  return (
    <View style={{ gap }}>
      <View style={[styles.heading, { borderColor: useColors().text }]}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, borderBottomWidth: 2 },
  title: { flex: 1, paddingVertical: SPACING.xs },
});
