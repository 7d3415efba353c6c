import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '@/services/camera-preview';

import { createCameraPicture } from './expo-camera-picture';

// Android would take the largest size, and crashes on drawing a bitmap above 100 MB (26 megapixels).
// It reads this as an upper bound and keeps 4:3. On iOS the prop would change the field of view.
const PICTURE_SIZE = Platform.select({ android: '4096x3072' });

export function ExpoCameraPreview({ ref, onReady, onError }: CameraPreviewProps) {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture(request) {
      const pictureRef = await cameraViewRef.current?.takePictureAsync({
        pictureRef: true,
        shutterSound: false,
      });
      if (!pictureRef) {
        throw new Error('takePicture was called on an unmounted camera preview');
      }
      return createCameraPicture(pictureRef, request);
    },
  }));

  // `zoom` and `ratio` stay unset: each changes the field of view by an amount that cannot be read.
  return (
    <CameraView
      ref={cameraViewRef}
      facing="back"
      pictureSize={PICTURE_SIZE}
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
