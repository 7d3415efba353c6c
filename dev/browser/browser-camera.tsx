import { useAtomValue } from 'jotai';
import { useEffect, useImperativeHandle } from 'react';
import { useWindowDimensions } from 'react-native';
import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { TerrainBackground } from '@/components/overlay/terrain-background';
import type { CameraPose } from '@/domain/orientation/camera-pose';
import { createViewport, type Size } from '@/domain/projection/viewport';
import type {
  CameraPicture,
  CameraPreviewComponent,
  CameraPreviewProps,
  PictureViewProps,
} from '@/services/camera-preview';
import { skylineAtom } from '@/state/scene';

type PoseValue = DerivedValue<CameraPose | null>;

function Landscape({ pose, width, height }: Size & { pose: PoseValue }) {
  const viewport = useDerivedValue(() => createViewport({ width, height }));
  return <TerrainBackground pose={pose} viewport={viewport} skyline={useAtomValue(skylineAtom)} />;
}

function createPicture(pose: CameraPose | null, size: Size): CameraPicture {
  function PictureView({ onDisplay }: PictureViewProps) {
    useEffect(() => onDisplay(), [onDisplay]);
    return <Landscape pose={useSharedValue(pose)} {...size} />;
  }
  return { PictureView, releasePicture: () => undefined };
}

/** Draws the terrain as seen from `truePose`, so that a simulated sensor bias offsets the labels. */
export function createBrowserCamera(truePose: PoseValue): CameraPreviewComponent {
  return function BrowserCamera({ ref, onReady }: CameraPreviewProps) {
    const { width, height } = useWindowDimensions();
    useImperativeHandle(ref, () => ({
      takePicture: ({ previewSize }) => Promise.resolve(createPicture(truePose.get(), previewSize)),
    }));
    useEffect(() => onReady(), [onReady]);
    return <Landscape pose={truePose} width={width} height={height} />;
  };
}
