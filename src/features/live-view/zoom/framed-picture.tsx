import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { computePictureScale } from '@/domain/framing/framing';

import type { ViewGeometry } from '../use-view-geometry';

/** Magnifies and pans a camera picture exactly as `geometry.viewport` does the overlay. */
export function FramedPicture({
  geometry,
  children,
}: PropsWithChildren<{ geometry: ViewGeometry }>) {
  const { framing, layout } = geometry;
  const framingStyle = useAnimatedStyle(() => {
    const { zoom, offsetXDp, offsetYDp } = framing.get();
    const scale = computePictureScale(zoom, layout);
    return { transform: [{ translateX: offsetXDp }, { translateY: offsetYDp }, { scale }] };
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Animated.View testID="framed-picture" style={[layout.pictureSize, framingStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
