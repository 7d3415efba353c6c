import { type RefObject, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { type CameraPose, computeViewAngles } from '@/domain/orientation/camera-pose';
import type { Size } from '@/domain/projection/viewport';
import type { CameraHandle, CameraPicture } from '@/services/camera-preview';
import { runWithTimeout } from '@/services/run-with-timeout';

import { type AsyncAction, useAsyncAction } from '../use-async-action';

const PICTURE_TIMEOUT_MS = 10_000;

/** A camera picture, with the pose and the screen size at the moment it was taken. */
export interface StillFrame {
  picture: CameraPicture;
  sensorPose: CameraPose;
  size: Size;
  onDisplay: () => void;
}

export interface Freeze {
  /** Replaces the camera preview while the view is frozen, and for a moment during Share. */
  stillFrame: StillFrame | null;
  /** True while the user holds `stillFrame` on screen. */
  isFrozen: boolean;
  freezeAction: AsyncAction;
  /** Resolves once a new `stillFrame` is on screen. */
  showStillFrame: () => Promise<void>;
  resumeCamera: () => void;
}

interface FreezeSource {
  cameraRef: RefObject<CameraHandle | null>;
  sensorPose: SharedValue<CameraPose | null>;
}

export function useFreeze(source: FreezeSource): Freeze {
  const { width, height } = useWindowDimensions();
  const [stillFrame, setStillFrame] = useState<StillFrame | null>(null);
  const [isFrozen, setIsFrozen] = useState(false);

  useEffect(() => () => stillFrame?.picture.releasePicture(), [stillFrame]);

  function resumeCamera() {
    setIsFrozen(false);
    setStillFrame(null);
  }

  async function takeAndDisplayPicture(signal: AbortSignal) {
    const camera = source.cameraRef.current;
    const sensorPose = source.sensorPose.get();
    if (!camera || !sensorPose) {
      throw new Error('A still frame needs a mounted camera and a non-null sensorPose');
    }
    const size = { width, height };
    const { rollDeg } = computeViewAngles(sensorPose);
    const picture = await camera.takePicture({ previewSize: size, rollDeg });
    if (signal.aborted) {
      picture.releasePicture();
      return;
    }
    await new Promise<void>((resolve) => {
      setStillFrame({ picture, sensorPose, size, onDisplay: resolve });
    });
  }

  async function showStillFrame() {
    try {
      await runWithTimeout(takeAndDisplayPicture, { timeoutMs: PICTURE_TIMEOUT_MS });
    } catch (error) {
      resumeCamera();
      throw error;
    }
  }

  // `isFrozen` stops the camera. Setting it before the picture is drawn would flash black.
  const freezeAction = useAsyncAction(async () => {
    await showStillFrame();
    setIsFrozen(true);
  });

  return { stillFrame, isFrozen, freezeAction, showStillFrame, resumeCamera };
}
