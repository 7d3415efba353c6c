import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { OVERLAY_COLORS } from '@/components/theme/tokens';
import { useColors } from '@/components/theme/use-colors';
import type { ScreenPoint } from '@/domain/projection/projection';
import type { Size } from '@/domain/projection/viewport';

const SIZE_DP = 96;
// A ring and four arms. The middle stays open, so that a distant summit shows through it.
const SHAPE = 'M-28 0a28 28 0 1 0 56 0a28 28 0 1 0-56 0M-44 0H-7M7 0H44M0-44V-7M0 7V44';

interface CrosshairProps {
  point: SharedValue<ScreenPoint>;
  screenSize: Size;
}

export function Crosshair({ point, screenSize }: CrosshairProps) {
  const colors = useColors();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: point.get().x - screenSize.width / 2 },
      { translateY: point.get().y - screenSize.height / 2 },
    ],
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Animated.View style={positionStyle}>
        <Svg width={SIZE_DP} height={SIZE_DP} viewBox="-48 -48 96 96" fill="none">
          <Path d={SHAPE} stroke={OVERLAY_COLORS.plate} strokeWidth={5} strokeLinecap="square" />
          <Path d={SHAPE} stroke={colors.accent} strokeWidth={2.5} strokeLinecap="square" />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
