import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { LinearGradient, Rect, Stop } from 'react-native-svg';

import { RADIANS_PER_DEGREE } from '@/domain/geometry/angles';
import { clampNumber } from '@/domain/geometry/clamp';
import { computeViewAngles } from '@/domain/orientation/camera-pose';

import { TERRAIN_COLORS } from '../theme/terrain-colors';
import type { ViewProps } from './overlay-layer';

// The haze is drawn once at this size. A transform stretches it along the horizon.
const HAZE_SIZE = 256;
// In focal lengths. The haze fades out 35° above the horizon.
const HAZE_WIDTH = 3;
const HAZE_HEIGHT = 1.4;
const MAX_PITCH_DEG = 80;

/** A blue sky that pales toward the horizon. */
export function Sky({ pose, viewport }: ViewProps) {
  const gradientId = useId();
  const hazeStyle = useAnimatedStyle(() => {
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
        { scaleX: (HAZE_WIDTH * focalLengthDp) / HAZE_SIZE },
        { scaleY: (HAZE_HEIGHT * focalLengthDp) / HAZE_SIZE },
      ],
    };
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.sky]}>
      <Animated.View style={[styles.haze, hazeStyle]}>
        <Svg width={HAZE_SIZE} height={HAZE_SIZE}>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={TERRAIN_COLORS.zenith} />
            <Stop offset="0.3" stopColor={TERRAIN_COLORS.sky} />
            <Stop offset="0.5" stopColor={TERRAIN_COLORS.horizon} />
          </LinearGradient>
          <Rect width={HAZE_SIZE} height={HAZE_SIZE} fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { backgroundColor: TERRAIN_COLORS.zenith },
  haze: { position: 'absolute', left: -HAZE_SIZE / 2, top: -HAZE_SIZE / 2 },
});
