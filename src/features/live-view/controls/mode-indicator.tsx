import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { OVERLAY_COLORS, SPACING } from '@/components/theme/tokens';
import { useColors } from '@/components/theme/use-colors';
import { Touchable } from '@/components/touchable';

import { ReservedArea } from './reserved-area';

// Three indicators can show at once, and must leave room for the landscape.
const MAX_FONT_SCALE = 1.4;

interface ModeIndicatorProps {
  icon: IconName;
  title: string;
  caption?: string;
  exitLabel: string;
  onExit: () => void;
}

/** Names a mode that Live View is in, beside the button that ends it. */
export function ModeIndicator({ icon, title, caption, exitLabel, onExit }: ModeIndicatorProps) {
  const colors = useColors();
  return (
    <ReservedArea style={styles.indicator}>
      <View style={[styles.tile, { backgroundColor: colors.accent }]}>
        <Icon name={icon} color="onAccent" />
      </View>
      <View accessible style={styles.texts}>
        <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </AppText>
        )}
      </View>
      <Touchable onPress={onExit} style={styles.exitButton}>
        <AppText variant="label" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {exitLabel}
        </AppText>
      </Touchable>
    </ReservedArea>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', backgroundColor: OVERLAY_COLORS.plate },
  tile: { width: 40, alignItems: 'center', justifyContent: 'center' },
  texts: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  exitButton: { maxWidth: '40%', justifyContent: 'center', paddingHorizontal: SPACING.md },
});
