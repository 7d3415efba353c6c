import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  CameraPicture,
  CameraPreviewComponent,
  CameraPreviewProps,
  PictureViewProps,
} from '@/services/camera-preview';

/** `pending` never answers. */
type Outcome = 'success' | 'failure' | 'pending';

export interface FakeCamera {
  CameraPreview: CameraPreviewComponent;
  isRunning: () => boolean;
  /** Returns the number of pictures that were taken and not released. */
  getRetainedPictureCount: () => number;
  setStartOutcome: (outcome: Outcome) => void;
  setPictureOutcome: (outcome: Outcome) => void;
}

function PictureView({ onDisplay }: PictureViewProps) {
  useEffect(() => onDisplay(), [onDisplay]);
  return <View testID="camera-picture" style={StyleSheet.absoluteFill} />;
}

export function createFakeCamera(): FakeCamera {
  let previewCount = 0;
  let retainedPictureCount = 0;
  let startOutcome: Outcome = 'success';
  let pictureOutcome: Outcome = 'success';

  function releasePicture() {
    retainedPictureCount -= 1;
  }

  function takePicture(): Promise<CameraPicture> {
    return new Promise((resolve, reject) => {
      if (pictureOutcome === 'success') {
        retainedPictureCount += 1;
        resolve({ PictureView, releasePicture });
      } else if (pictureOutcome === 'failure') {
        reject(new Error('Simulated takePicture failure'));
      }
    });
  }

  function CameraPreview({ ref, onReady, onError }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ takePicture }));
    const reportStartOutcome = useEffectEvent(() => {
      if (startOutcome === 'success') {
        onReady();
      } else if (startOutcome === 'failure') {
        onError();
      }
    });
    useEffect(() => {
      previewCount += 1;
      reportStartOutcome();
      return () => {
        previewCount -= 1;
      };
    }, []);
    return <View testID="camera-preview" style={StyleSheet.absoluteFill} />;
  }

  return {
    CameraPreview,
    isRunning: () => previewCount > 0,
    getRetainedPictureCount: () => retainedPictureCount,
    setStartOutcome(outcome) {
      startOutcome = outcome;
    },
    setPictureOutcome(outcome) {
      pictureOutcome = outcome;
    },
  };
}
