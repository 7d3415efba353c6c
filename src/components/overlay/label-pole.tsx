import { StyleSheet, View } from 'react-native';

import { MAX_NUDGE_DP } from '@/domain/labels/sign';

import { getPlateColors } from './label-plate';
import { DARK_COLORS, OVERLAY_COLORS } from '../theme/tokens';

// One dp of white beside one of ink: one of the two contrasts with any background.
const POLE_WIDTH = 2;
const FOOT_SIZE = 7;
const BRACKET_SIZE = 8;

/**
 * A leader line that rises `length` from its parent's origin, which is the anchor. The bracket at
 * its top tells a sign's own pole from those that pass behind it.
 */
export function LabelPole({ length, isPinned }: { length: number; isPinned: boolean }) {
  const backgroundColor = isPinned ? DARK_COLORS.accent : OVERLAY_COLORS.line;
  // The excess is hidden behind the sign until a neighbor pushes the sign up.
  const height = length + MAX_NUDGE_DP;

  return (
    <>
      <View style={[styles.pole, { top: -height, height, backgroundColor }]} />
      <View
        style={[
          styles.bracket,
          { top: -length - BRACKET_SIZE / 2, backgroundColor: getPlateColors(isPinned).plate },
        ]}
      />
      <View style={[styles.foot, { backgroundColor }]} />
    </>
  );
}

const styles = StyleSheet.create({
  pole: {
    position: 'absolute',
    left: -POLE_WIDTH / 2,
    width: POLE_WIDTH,
    borderRightWidth: 1,
    borderColor: OVERLAY_COLORS.lineOutline,
  },
  bracket: {
    position: 'absolute',
    left: -BRACKET_SIZE / 2,
    width: BRACKET_SIZE,
    height: BRACKET_SIZE,
    transform: [{ rotate: '45deg' }],
  },
  foot: {
    position: 'absolute',
    left: -FOOT_SIZE / 2,
    top: -FOOT_SIZE / 2,
    width: FOOT_SIZE,
    height: FOOT_SIZE,
    borderRadius: FOOT_SIZE / 2,
    borderWidth: 1,
    borderColor: DARK_COLORS.background,
  },
});
