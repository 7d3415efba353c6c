import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';

import {
  computeEdgeArrow,
  EDGE_ARROW_SIZE_DP,
  findNearestTarget,
} from '@/domain/labels/edge-arrow';
import type { Rect } from '@/domain/labels/rect';
import type { ScenePlace } from '@/domain/scene/scene';

import { OverlayLayer, type ViewProps } from './overlay-layer';
import { DARK_COLORS } from '../theme/tokens';

// Points right, and stays inside the view box at every rotation.
const ARROW_POINTS = '5,20 27,20 27,7 53,28 27,49 27,36 5,36';

interface GuideArrowProps extends ViewProps {
  target: ScenePlace;
  reservedRects: readonly Rect[];
}

/** An arrow at the edge of the screen that shows which way to turn until `target` is in view. */
export function GuideArrow({ pose, viewport, target, reservedRects }: GuideArrowProps) {
  const directions = useMemo(
    () =>
      (target.areaAnchors ?? [target.anchor]).map(({ bearingDeg, elevationAngleDeg }) => ({
        bearingDeg,
        elevationAngleDeg,
      })),
    [target],
  );

  const arrowStyle = useAnimatedStyle(() => {
    const currentPose = pose.get();
    const view = currentPose && { pose: currentPose, viewport: viewport.get() };
    const direction = view && findNearestTarget(directions, view);
    const arrow = view && direction && computeEdgeArrow(direction, view, reservedRects);
    const { x, y, rotationDeg } = arrow ?? { x: 0, y: 0, rotationDeg: 0 };
    return {
      opacity: arrow ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${rotationDeg.toFixed(1)}deg` }],
    };
  });

  return (
    <OverlayLayer testID="guide-arrow-layer">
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
    </OverlayLayer>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', left: -EDGE_ARROW_SIZE_DP / 2, top: -EDGE_ARROW_SIZE_DP / 2 },
});
