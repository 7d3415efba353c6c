import { useAtomValue } from 'jotai';
import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import type { Alignment } from '@/domain/calibration/alignment-gestures';
import { applyCalibration } from '@/domain/calibration/calibration';
import {
  createCenteredFraming,
  createFramedViewport,
  type Framing,
  MIN_ZOOM,
  type PictureLayout,
} from '@/domain/framing/framing';
import { computeScreenSector } from '@/domain/framing/screen-sector';
import type { BearingSector } from '@/domain/geometry/bearing-sector';
import { type CameraPose, createCameraPose } from '@/domain/orientation/camera-pose';
import type { Viewport } from '@/domain/projection/viewport';
import { calibrationAtom, focalCorrectionAtom } from '@/state/calibration';

import type { StillFrame } from './freeze/use-freeze';

/** Where Live View looks. Gestures write the shared values, and the rest follows on the UI thread. */
export interface ViewGeometry {
  layout: PictureLayout;
  framing: SharedValue<Framing>;
  /** Replaces the stored alignment while it is set. */
  draftAlignment: SharedValue<Alignment | null>;
  /** The view direction of the terrain preview, which ignores the sensors. */
  previewHeadingDeg: SharedValue<number>;
  previewPitchDeg: SharedValue<number>;

  alignment: DerivedValue<Alignment>;
  /** What the sensors reported for the picture on screen, live or still. */
  uncalibratedPose: DerivedValue<CameraPose | null>;
  pose: DerivedValue<CameraPose | null>;
  viewport: DerivedValue<Viewport>;
}

interface ViewSource {
  sensorPose: SharedValue<CameraPose | null>;
  stillFrame: StillFrame | null;
  isTerrainPreview: boolean;
}

export function useViewGeometry(source: ViewSource): ViewGeometry {
  const { sensorPose, stillFrame, isTerrainPreview } = source;
  // A worklet must not capture `stillFrame`, which holds a native picture.
  const stillPose = stillFrame?.sensorPose;
  const stillSize = stillFrame?.size;
  const calibration = useAtomValue(calibrationAtom);
  const focalCorrection = useAtomValue(focalCorrectionAtom);
  const { width, height } = useWindowDimensions();
  const layout = useMemo(
    () => ({ screenSize: { width, height }, pictureSize: stillSize ?? { width, height } }),
    [width, height, stillSize],
  );

  const framing = useSharedValue(createCenteredFraming(MIN_ZOOM));
  const draftAlignment = useSharedValue<Alignment | null>(null);
  const previewHeadingDeg = useSharedValue(0);
  const previewPitchDeg = useSharedValue(0);

  // An offset is valid only for the picture and the screen on which it was made.
  useEffect(() => framing.set(createCenteredFraming(framing.get().zoom)), [framing, layout]);

  const alignment = useDerivedValue(() => draftAlignment.get() ?? { calibration, focalCorrection });
  const uncalibratedPose = useDerivedValue(() => stillPose ?? sensorPose.get());
  const pose = useDerivedValue(() => {
    if (isTerrainPreview) {
      return createCameraPose({
        headingDeg: previewHeadingDeg.get(),
        pitchDeg: previewPitchDeg.get(),
        rollDeg: 0,
      });
    }
    const currentPose = uncalibratedPose.get();
    return currentPose && applyCalibration(currentPose, alignment.get().calibration);
  });
  const viewport = useDerivedValue(() =>
    createFramedViewport(framing.get(), layout, alignment.get().focalCorrection),
  );

  return {
    layout,
    framing,
    draftAlignment,
    previewHeadingDeg,
    previewPitchDeg,
    alignment,
    uncalibratedPose,
    pose,
    viewport,
  };
}

/** Returns null before the first orientation sample. */
export function getScreenSector({ pose, viewport }: ViewGeometry): BearingSector | null {
  const currentPose = pose.get();
  return currentPose && computeScreenSector(currentPose, viewport.get());
}
