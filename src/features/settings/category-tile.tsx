import type { Category } from '@camera-place-labeler/contracts/category';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CategoryIcon } from '@/components/category-icon';
import { DISABLED_OPACITY, SPACING } from '@/components/theme/tokens';
import { useColors } from '@/components/theme/use-colors';
import { Touchable } from '@/components/touchable';
import { categoryMessages } from '@/i18n/messages/categories';
import { useMessages } from '@/i18n/use-messages';

import { CheckMark } from './check-mark';

// Above this scale the longest word of a category no longer fits half of a small phone's width.
const MAX_TWO_COLUMN_FONT_SCALE = 1.1;

interface CategoryTileProps {
  category: Category;
  isEnabled: boolean;
  onPress: () => void;
}

export function CategoryTile({ category, isEnabled, onPress }: CategoryTileProps) {
  const label = useMessages(categoryMessages)[category].plural;
  const colors = useColors();
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isEnabled}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis: fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%' },
        isEnabled
          ? { backgroundColor: colors.surface, borderColor: colors.surface }
          : { borderColor: colors.border },
      ]}
    >
      <View style={!isEnabled && styles.disabledIcon}>
        <CategoryIcon category={category} size={28} />
      </View>
      <AppText variant="caption" color={isEnabled ? 'text' : 'secondaryText'} style={styles.label}>
        {label}
      </AppText>
      <CheckMark isChecked={isEnabled} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderWidth: 1,
    paddingHorizontal: SPACING.sm,
  },
  disabledIcon: { opacity: DISABLED_OPACITY },
  label: { flex: 1 },
});
