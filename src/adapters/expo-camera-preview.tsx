import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '@/services/camera-preview';

import { createCameraPicture } from './expo-camera-picture';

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

  // `zoom`, `ratio` and `pictureSize` stay unset: each changes the field of view by an amount that
  // cannot be read back.
  return (
    <CameraView
      ref={cameraViewRef}
      facing="back"
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
