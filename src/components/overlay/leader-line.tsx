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
const LINE_WIDTH = 2;
// A transform stretches the line from this length, so a new length causes no layout.
const UNSCALED_LINE_LENGTH = 100;
const ANCHOR_DOT_SIZE = 7;
const CONNECTOR_SIZE = 8;

interface LeaderLineProps {
  frame: DerivedValue<CalloutFrame>;
  calloutKey: string;
  isPinned: boolean;
}

/** Rounded, so that the line updates only when its callout moves relative to the anchor. */
function useLineOffset(
  { frame, calloutKey }: LeaderLineProps,
  axis: 'x' | 'y',
): DerivedValue<number> {
  return useDerivedValue(() => {
    const position = frame.get().positions[calloutKey];
    return position ? Math.round(computeLeaderLineVector(position)[axis]) : 0;
  });
}

/**
 * A leader line from its parent's origin, which is the anchor, to the callout. The connector at its end
 * tells a callout's own line from those that pass behind it.
 */
export function LeaderLine(props: LeaderLineProps) {
  const { isPinned } = props;
  const offsetX = useLineOffset(props, 'x');
  const offsetY = useLineOffset(props, 'y');
  const lineColor = { backgroundColor: isPinned ? DARK_COLORS.accent : OVERLAY_COLORS.line };
  const connectorColor = { backgroundColor: getPlateColors(isPinned).plate };
  const lineStyle = useAnimatedStyle(() => {
    const x = offsetX.get();
    const y = offsetY.get();
    // Android ignores a transform with a scale of 0.
    const length = Math.max(Math.hypot(x, y), 1);
    return {
      transform: [
        { translateX: x / 2 },
        { translateY: y / 2 },
        { rotate: `${Math.atan2(x, -y).toFixed(3)}rad` },
        { scaleY: length / UNSCALED_LINE_LENGTH },
      ],
    };
  });
  const connectorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { rotate: '45deg' }],
  }));

  return (
    <>
      <Animated.View style={[styles.line, lineColor, lineStyle]} />
      <Animated.View style={[styles.connector, connectorColor, connectorStyle]} />
      <View style={[styles.anchorDot, lineColor]} />
    </>
  );
}

function createCenteredBox(width: number, height: number) {
  return { position: 'absolute', left: -width / 2, top: -height / 2, width, height } as const;
}

const styles = StyleSheet.create({
  line: {
    ...createCenteredBox(LINE_WIDTH, UNSCALED_LINE_LENGTH),
    borderRightWidth: 1,
    borderColor: OVERLAY_COLORS.lineOutline,
  },
  connector: createCenteredBox(CONNECTOR_SIZE, CONNECTOR_SIZE),
  anchorDot: {
    ...createCenteredBox(ANCHOR_DOT_SIZE, ANCHOR_DOT_SIZE),
    borderRadius: ANCHOR_DOT_SIZE / 2,
    borderWidth: 1,
    borderColor: DARK_COLORS.background,
  },
});
