import type { PictureRef } from 'expo-camera';
import { Image } from 'expo-image';
import { Platform, StyleSheet, View } from 'react-native';

import type { CameraPicture, PictureRequest, PictureViewProps } from '@/services/camera-preview';

/**
 * Returns the clockwise rotation that aligns the picture with the interface. The camera turns a
 * picture upright by gravity, which disagrees with the interface under rotation lock.
 */
function computeRotationDeg(pictureRef: PictureRef, request: PictureRequest): number {
  const { previewSize, rollDeg } = request;
  const isPictureLandscape = pictureRef.width > pictureRef.height;
  const isPreviewLandscape = previewSize.width > previewSize.height;
  if (isPictureLandscape !== isPreviewLandscape) {
    return rollDeg > 0 ? -90 : 90;
  }
  // On iOS, rotation lock also locks the device orientation that the camera reads.
  return Platform.OS === 'android' && Math.abs(rollDeg) > 90 ? 180 : 0;
}

export function createCameraPicture(
  pictureRef: PictureRef,
  request: PictureRequest,
): CameraPicture {
  const rotationDeg = computeRotationDeg(pictureRef, request);
  const { width, height } = request.previewSize;
  const imageSize =
    Math.abs(rotationDeg) === 90 ? { width: height, height: width } : { width, height };

  function PictureView({ onDisplay }: PictureViewProps) {
    return (
      <View style={styles.container}>
        <Image
          source={pictureRef}
          contentFit="cover"
          // Android's image loader would otherwise write the picture to its disk cache.
          cachePolicy="none"
          onDisplay={onDisplay}
          style={{ ...imageSize, transform: [{ rotate: `${rotationDeg}deg` }] }}
        />
      </View>
    );
  }

  return { PictureView, releasePicture: () => pictureRef.release() };
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
