import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDirection } from '@/i18n/direction';

import { AppText } from './app-text';
import { Icon } from './icon';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  /** Set on a row that shows and hides the content under it. */
  isExpanded?: boolean;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, leading, trailing, isExpanded, onPress }: ListRowProps) {
  const rowStyle = [styles.row, { borderColor: useColors().border }];
  const chevron = useDirection() === 'ltr' ? 'chevron-right' : 'chevron-left';
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name={chevron} color="secondaryText" />)}
    </>
  );

  return onPress ? (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: { flex: 1 },
});
