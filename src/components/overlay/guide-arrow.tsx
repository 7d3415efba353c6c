import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';

import { EDGE_ARROW_SIZE_DP } from '@/domain/labels/edge-arrow';
import type { CalloutFrame } from '@/domain/labels/project-callouts';

import { DARK_COLORS } from '../theme/tokens';

// Points right, and stays inside the view box at every rotation.
const ARROW_POINTS = '5,20 27,20 27,7 53,28 27,49 27,36 5,36';

/** An arrow at the edge of the screen that shows which way to turn to the guided place. */
export function GuideArrow({ frame }: { frame: DerivedValue<CalloutFrame> }) {
  const arrowStyle = useAnimatedStyle(() => {
    const { guideArrow } = frame.get();
    const { rect, rotationDeg } = guideArrow ?? { rect: { x: 0, y: 0 }, rotationDeg: 0 };
    return {
      opacity: guideArrow ? 1 : 0,
      transform: [
        { translateX: rect.x },
        { translateY: rect.y },
        { rotate: `${rotationDeg.toFixed(1)}deg` },
      ],
    };
  });

  return (
    <Animated.View testID="guide-arrow" style={[styles.arrow, arrowStyle]}>
      <Svg width={EDGE_ARROW_SIZE_DP} height={EDGE_ARROW_SIZE_DP} viewBox="0 0 56 56">
        <Polygon
          points={ARROW_POINTS}
          fill={DARK_COLORS.accent}
          stroke={DARK_COLORS.onAccent}
          strokeWidth={2.5}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
