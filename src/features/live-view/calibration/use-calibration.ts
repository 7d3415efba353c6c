import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { alignDirection } from '@/domain/calibration/alignment-gestures';
import type { BearingSector } from '@/domain/geometry/bearing-sector';
import { createDirection } from '@/domain/orientation/camera-pose';
import type { Place } from '@/domain/places/place';
import type { ScreenPoint } from '@/domain/projection/projection';
import type { ScenePlace } from '@/domain/scene/scene';
import {
  resetCalibrationAtom,
  setCalibrationAtom,
  setFocalCorrectionAtom,
} from '@/state/calibration';
import { useScenePlace } from '@/state/scene';
import { useServices } from '@/state/services';

import { getScreenSector, type ViewGeometry } from '../use-view-geometry';

export interface CalibrationMode {
  isOpen: boolean;
  /** The place to aim the crosshair at. While it is null, gestures align the outline. */
  landmark: ScenePlace | null;
  crosshairPoint: SharedValue<ScreenPoint>;
  /** The view when the landmark list opened, so the phone can be lowered to read it. */
  pickerSector: BearingSector | null;
  openCalibration: () => void;
  openPicker: () => void;
  closePicker: () => void;
  selectLandmark: (place: Place | null) => void;
  confirmCalibration: () => void;
  resetCalibration: () => void;
  /** Discards what `confirmCalibration` has not stored. */
  closeCalibration: () => void;
}

export function useCalibration(geometry: ViewGeometry): CalibrationMode {
  const { draftAlignment, uncalibratedPose, viewport, layout } = geometry;
  const { hapticsService } = useServices();
  const storeCalibration = useSetAtom(setCalibrationAtom);
  const storeFocalCorrection = useSetAtom(setFocalCorrectionAtom);
  const clearStoredCalibration = useSetAtom(resetCalibrationAtom);
  const [isOpen, setIsOpen] = useState(false);
  const [landmarkPlace, setLandmarkPlace] = useState<Place | null>(null);
  // The direction changes when a new fix or terrain arrives after the landmark was picked.
  const landmark = useScenePlace(landmarkPlace);
  const [pickerSector, setPickerSector] = useState<BearingSector | null>(null);
  const crosshairPoint = useSharedValue<ScreenPoint>({ x: 0, y: 0 });

  useEffect(() => {
    crosshairPoint.set({ x: layout.screenSize.width / 2, y: layout.screenSize.height / 2 });
  }, [crosshairPoint, layout, landmarkPlace]);

  // The draft is dropped only after the stored values have rendered, or the overlay would jump.
  useEffect(() => draftAlignment.set(null), [draftAlignment, isOpen]);

  function closeCalibration() {
    setIsOpen(false);
    setLandmarkPlace(null);
  }

  function confirmCalibration() {
    const draft = draftAlignment.get();
    const sensorPose = uncalibratedPose.get();
    if (draft) {
      storeFocalCorrection(draft.focalCorrection);
    }
    if (landmark && sensorPose) {
      const target = { point: crosshairPoint.get(), sensorPose, viewport: viewport.get() };
      storeCalibration(alignDirection(createDirection(landmark.anchor), target));
    } else if (draft) {
      storeCalibration(draft.calibration);
    }
    hapticsService.playTick();
    closeCalibration();
  }

  function resetCalibration() {
    clearStoredCalibration();
    closeCalibration();
  }

  return {
    isOpen,
    landmark,
    crosshairPoint,
    pickerSector,
    openCalibration: () => setIsOpen(true),
    openPicker: () => setPickerSector(getScreenSector(geometry)),
    closePicker: () => setPickerSector(null),
    selectLandmark: setLandmarkPlace,
    confirmCalibration,
    resetCalibration,
    closeCalibration,
  };
}
