import type { Category } from '@camera-place-labeler/contracts/category';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CategoryIcon } from '@/components/category-icon';
import { DISABLED_OPACITY, SPACING } from '@/components/theme/tokens';
import { useColors } from '@/components/theme/use-colors';
import { Touchable } from '@/components/touchable';
import { categoryMessages } from '@/i18n/messages/categories';
import { useMessages } from '@/i18n/use-messages';

import { CheckMark } from './check-mark';

interface CategoryTileProps {
  category: Category;
  isEnabled: boolean;
  onPress: () => void;
}

export function CategoryTile({ category, isEnabled, onPress }: CategoryTileProps) {
  const label = useMessages(categoryMessages)[category].plural;
  const colors = useColors();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isEnabled}
      onPress={onPress}
      style={[styles.tile, { borderColor: colors.border }]}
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
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderWidth: 1,
    paddingHorizontal: SPACING.sm,
  },
  disabledIcon: { opacity: DISABLED_OPACITY },
  label: { flex: 1 },
});
