import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RADIANS_PER_DEGREE } from '@/domain/geometry/angles';
import { clampNumber } from '@/domain/geometry/clamp';
import { computeViewAngles } from '@/domain/orientation/camera-pose';

import type { ViewProps } from './overlay-layer';

// The gradient is drawn once at this size. A transform stretches it along the horizon.
const DRAWING_SIZE = 256;
const WIDTH_IN_FOCAL_LENGTHS = 3;
const HEIGHT_IN_FOCAL_LENGTHS = 1.4;
const MAX_PITCH_DEG = 80;

interface HorizonGradientProps extends ViewProps {
  /** `offset` is 0 at 35° above the horizon, 0.5 on it, and 1 at 35° below it. */
  stops: readonly { offset: number; color: string; opacity: number }[];
}

/** A vertical gradient that follows the horizon as the camera pitches and rolls. */
export function HorizonGradient({ pose, viewport, stops }: HorizonGradientProps) {
  const gradientId = useId();
  const horizonStyle = useAnimatedStyle(() => {
    const currentPose = pose.get();
    const { pitchDeg, rollDeg } = currentPose
      ? computeViewAngles(currentPose)
      : { pitchDeg: 0, rollDeg: 0 };
    const { centerX, centerY, focalLengthDp } = viewport.get();
    const pitchRad = clampNumber(pitchDeg, -MAX_PITCH_DEG, MAX_PITCH_DEG) * RADIANS_PER_DEGREE;
    return {
      transform: [
        { translateX: centerX },
        { translateY: centerY },
        { rotate: `${(-rollDeg).toFixed(2)}deg` },
        { translateY: focalLengthDp * Math.tan(pitchRad) },
        { scaleX: (WIDTH_IN_FOCAL_LENGTHS * focalLengthDp) / DRAWING_SIZE },
        { scaleY: (HEIGHT_IN_FOCAL_LENGTHS * focalLengthDp) / DRAWING_SIZE },
      ],
    };
  });

  return (
    <Animated.View style={[styles.drawing, horizonStyle]}>
      <Svg width={DRAWING_SIZE} height={DRAWING_SIZE}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map(({ offset, color, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={DRAWING_SIZE} height={DRAWING_SIZE} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', left: -DRAWING_SIZE / 2, top: -DRAWING_SIZE / 2 },
});
