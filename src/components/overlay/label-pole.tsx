import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { computeLeaderLineVector } from '@/domain/labels/callout';
import type { CalloutFrame } from '@/domain/labels/project-callouts';

import { getPlateColors } from './label-plate';
import { DARK_COLORS, OVERLAY_COLORS } from '../theme/tokens';

// One dp of white beside one of ink: one of the two contrasts with any background.
const POLE_WIDTH = 2;
// A transform stretches the pole from this length, so a new length causes no layout.
const UNSCALED_POLE_LENGTH = 100;
const FOOT_SIZE = 7;
const BRACKET_SIZE = 8;

interface LabelPoleProps {
  frame: DerivedValue<CalloutFrame>;
  signKey: string;
  isPinned: boolean;
}

/** Returns a rounded number, so the pole updates only when its sign moves relative to the anchor. */
function usePoleOffset({ frame, signKey }: LabelPoleProps, axis: 'x' | 'y'): DerivedValue<number> {
  return useDerivedValue(() => {
    const position = frame.get().positions[signKey];
    return position ? Math.round(computeLeaderLineVector(position)[axis]) : 0;
  });
}

/**
 * A leader line from its parent's origin, which is the anchor, to the sign. The bracket at its end
 * tells a sign's own pole from those that pass behind it.
 */
export function LabelPole(props: LabelPoleProps) {
  const { isPinned } = props;
  const offsetX = usePoleOffset(props, 'x');
  const offsetY = usePoleOffset(props, 'y');
  const lineColor = { backgroundColor: isPinned ? DARK_COLORS.accent : OVERLAY_COLORS.line };
  const bracketColor = { backgroundColor: getPlateColors(isPinned).plate };
  const poleStyle = useAnimatedStyle(() => {
    const x = offsetX.get();
    const y = offsetY.get();
    // Android ignores a transform with a scale of 0.
    const length = Math.max(Math.hypot(x, y), 1);
    return {
      transform: [
        { translateX: x / 2 },
        { translateY: y / 2 },
        { rotate: `${Math.atan2(x, -y).toFixed(3)}rad` },
        { scaleY: length / UNSCALED_POLE_LENGTH },
      ],
    };
  });
  const bracketStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { rotate: '45deg' }],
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
