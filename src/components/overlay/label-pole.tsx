import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getPlateColors } from './label-plate';
import { DARK_COLORS, OVERLAY_COLORS } from '../theme/tokens';

// One dp of white beside one of ink: one of the two contrasts with any background.
const POLE_WIDTH = 2;
// A transform stretches the pole from this length, so a new length causes no layout.
const UNSCALED_POLE_LENGTH = 100;
const FOOT_SIZE = 7;
const BRACKET_SIZE = 8;

interface LabelPoleProps {
  length: DerivedValue<number>;
  isPinned: boolean;
}

/**
 * A leader line that rises `length` from its parent's origin, which is the anchor. The bracket at
 * its top tells a sign's own pole from those that pass behind it.
 */
export function LabelPole({ length, isPinned }: LabelPoleProps) {
  const lineColor = { backgroundColor: isPinned ? DARK_COLORS.accent : OVERLAY_COLORS.line };
  const bracketColor = { backgroundColor: getPlateColors(isPinned).plate };
  const poleStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -length.get() / 2 }, { scaleY: length.get() / UNSCALED_POLE_LENGTH }],
  }));
  const bracketStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -length.get() }, { rotate: '45deg' }],
  }));

  return (
    <>
      <Animated.View style={[styles.pole, lineColor, poleStyle]} />
      <Animated.View style={[styles.bracket, bracketColor, bracketStyle]} />
      <View style={[styles.foot, lineColor]} />
    </>
  );
}

function createCenteredBox(width: number, height: number) {
  return { position: 'absolute', left: -width / 2, top: -height / 2, width, height } as const;
}

const styles = StyleSheet.create({
  pole: {
    ...createCenteredBox(POLE_WIDTH, UNSCALED_POLE_LENGTH),
    borderRightWidth: 1,
    borderColor: OVERLAY_COLORS.lineOutline,
  },
  bracket: createCenteredBox(BRACKET_SIZE, BRACKET_SIZE),
  foot: {
    ...createCenteredBox(FOOT_SIZE, FOOT_SIZE),
    borderRadius: FOOT_SIZE / 2,
    borderWidth: 1,
    borderColor: DARK_COLORS.background,
  },
});
