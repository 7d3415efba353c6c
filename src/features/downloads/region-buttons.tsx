import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { SPACING } from '@/components/theme/tokens';

export interface RegionAction {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'danger';
}

interface RegionButtonsProps {
  /** Tells screen readers which region of a list the buttons act on. */
  regionName: string;
  actions: RegionAction[];
}

export function RegionButtons({ regionName, actions }: RegionButtonsProps) {
  if (actions.length === 0) {
    return null;
  }
  return (
    <View style={styles.buttons}>
      {actions.map(({ label, onPress, variant }) => (
        <Button
          key={label}
          label={label}
          accessibilityLabel={`${label}, ${regionName}`}
          variant={variant ?? 'secondary'}
          onPress={onPress}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingBottom: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
