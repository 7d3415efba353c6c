import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line, Polygon } from 'react-native-svg';

import { DARK_COLORS } from '../theme/tokens';

const DIAL_SIZE = 38;
const TICK_ANGLES_DEG = [30, 60, 90, 120, 150, 210, 240, 270, 300, 330];

/** A needle whose yellow half points north, with the facing direction at the top. */
export function CompassDial({ headingDeg }: { headingDeg: DerivedValue<number | null> }) {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(-(headingDeg.get() ?? 0)).toFixed(1)}deg` }],
  }));

  return (
    <Animated.View testID="compass-dial" style={rotationStyle}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-19 -19 38 38">
        {TICK_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={-17}
            y2={angleDeg % 90 === 0 ? -11 : -14}
            transform={`rotate(${angleDeg})`}
            stroke={DARK_COLORS.secondaryText}
            strokeWidth={1.5}
          />
        ))}
        <Polygon points="0,-18 5.5,0 -5.5,0" fill={DARK_COLORS.accent} />
        <Polygon
          points="0,16 4.6,0.7 -4.6,0.7"
          fill="none"
          stroke={DARK_COLORS.text}
          strokeWidth={1.4}
        />
      </Svg>
    </Animated.View>
  );
}
