import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { createCrosshairGesture } from '../calibration/crosshair-gesture';
import { useAlignmentGestures } from '../calibration/use-alignment-gestures';
import type { LiveView } from '../use-live-view';
import { useTurnGesture } from '../viewpoint/use-turn-gesture';
import { createZoomGestures } from '../zoom/zoom-gestures';

/** Gives the drag and the pinch their meaning in the current mode. */
export function useCanvasGesture(liveView: LiveView): ComposedGesture {
  const { calibration, geometry, hasPicture, isTerrainPreview } = liveView;
  const { isFrozen } = liveView.freeze;
  const isAimingAtLandmark = calibration.landmark !== null;
  const isAligningOutline = calibration.isOpen && !isAimingAtLandmark;

  const alignmentGestures = useAlignmentGestures(geometry, isAligningOutline);
  const turnGesture = useTurnGesture(geometry, isTerrainPreview);
  const zoomGestures = createZoomGestures(geometry, {
    isFrozen,
    isPinchEnabled: !isAligningOutline,
    isPanEnabled: !calibration.isOpen,
  });
  const crosshairGesture = createCrosshairGesture(
    calibration.crosshairPoint,
    geometry.layout.screenSize,
  ).enabled(isAimingAtLandmark && isFrozen);
  const longPressGesture = Gesture.LongPress()
    .withTestId('calibration-long-press')
    .enabled(hasPicture && !calibration.isOpen)
    .runOnJS(true)
    .onStart(calibration.openCalibration);

  // A slow pinch keeps its midpoint still, which Android would also report as a long press.
  return Gesture.Race(
    Gesture.Simultaneous(...alignmentGestures, ...zoomGestures, turnGesture, crosshairGesture),
    longPressGesture,
  );
}
