import { atom, useAtomValue } from 'jotai';
import { type RefObject, useState } from 'react';
import type { View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { CameraPose } from '@/domain/orientation/camera-pose';
import { compassStatusAtom, useCompassMonitoring } from '@/state/compass';
import { usePositionTracking } from '@/state/position';
import { chosenViewpointAtom, viewpointAtom } from '@/state/viewpoint';

import { type CalibrationMode, useCalibration } from './calibration/use-calibration';
import { type Camera, useCamera } from './camera/use-camera';
import { type Freeze, useFreeze } from './freeze/use-freeze';
import { useShare } from './share/use-share';
import type { AsyncAction } from './use-async-action';
import { useViewGeometry, type ViewGeometry } from './use-view-geometry';

const hasViewpointAtom = atom((get) => get(viewpointAtom) !== null);

export interface LiveView {
  /** True when the device has no compass and no viewpoint is chosen. */
  isDisabled: boolean;
  /** True when the view follows a drag over drawn terrain, without the camera or the sensors. */
  isTerrainPreview: boolean;
  /** True when the background is the camera's picture, live or frozen. */
  hasPicture: boolean;
  isCameraRunning: boolean;
  areSensorsRunning: boolean;
  /** True while Freeze or Share is in progress. The camera takes one picture at a time. */
  isBusy: boolean;
  /** False without a viewpoint, because a frozen view stops waiting for the position. */
  canFreeze: boolean;
  isMenuOpen: boolean;
  setIsMenuOpen: (isOpen: boolean) => void;

  sensorPose: SharedValue<CameraPose | null>;
  geometry: ViewGeometry;
  camera: Camera;
  freeze: Freeze;
  calibration: CalibrationMode;
  shareAction: AsyncAction;
}

/** Combines the modes of Live View, and decides which of the device's services they need. */
export function useLiveView(isActive: boolean, canvasRef: RefObject<View | null>): LiveView {
  const chosenViewpoint = useAtomValue(chosenViewpointAtom);
  const hasViewpoint = useAtomValue(hasViewpointAtom);
  const hasCompass = useAtomValue(compassStatusAtom) !== 'missing';
  const isTerrainChosen = chosenViewpoint?.background === 'terrain';
  const isTerrainPreview = isTerrainChosen || (chosenViewpoint !== null && !hasCompass);

  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const sensorPose = useSharedValue<CameraPose | null>(null);
  const camera = useCamera(isActive);
  const freeze = useFreeze({ cameraRef: camera.handleRef, sensorPose });
  const geometry = useViewGeometry({ sensorPose, stillFrame: freeze.stillFrame, isTerrainPreview });
  const calibration = useCalibration(geometry);

  const hasPicture = hasCompass && !isTerrainChosen && !camera.hasFailed;
  const areSensorsRunning = isActive && !isTerrainChosen && !freeze.isFrozen;
  const isCameraRunning = areSensorsRunning && hasPicture;
  useCompassMonitoring(areSensorsRunning);
  usePositionTracking(areSensorsRunning && hasCompass && !chosenViewpoint);
  const shareAction = useShare({ canvasRef, isCameraRunning, freeze });
  const isBusy = freeze.freezeAction.status === 'pending' || shareAction.status === 'pending';

  return {
    isDisabled: !hasCompass && !chosenViewpoint,
    isTerrainPreview,
    hasPicture,
    isCameraRunning,
    areSensorsRunning,
    isBusy,
    canFreeze: hasPicture && hasViewpoint && !freeze.isFrozen && !isBusy,
    isMenuOpen,
    setIsMenuOpen,
    sensorPose,
    geometry,
    camera,
    freeze,
    calibration,
    shareAction,
  };
}
