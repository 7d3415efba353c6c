import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/use-colors';

const TILE_SIZE = 44;

/** One statement beside its pictogram, as on a trailhead board. */
export function IconText({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.row}>
      <View style={[styles.tile, { backgroundColor: useColors().text }]}>
        <Icon name={icon} size={28} color="background" />
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  tile: { width: TILE_SIZE, height: TILE_SIZE, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, alignSelf: 'center' },
});
