import type { Category } from '@camera-place-labeler/contracts/category';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { CATEGORY_COLORS } from './theme/tokens';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  mountain: 'image-filter-hdr',
  city: 'home-city',
  water: 'waves',
  ruin: 'pillar',
  castle: 'castle',
  religious: 'hands-pray',
  monument: 'torch',
  museum: 'bank',
  reserve: 'pine-tree',
  landmark: 'binoculars',
};

export function CategoryIcon({ category, size = 36 }: { category: Category; size?: number }) {
  const backgroundColor = CATEGORY_COLORS[category];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={CATEGORY_ICONS[category]} size={Math.round(size * 0.66)} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
