import { Gesture, type GestureType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { type Alignment, applyDrag, applyPinch } from '@/domain/calibration/alignment-gestures';
import type { ScreenPoint } from '@/domain/projection/projection';
import type { Viewport } from '@/domain/projection/viewport';

import type { ViewGeometry } from '../use-view-geometry';

interface PinchStart extends Alignment {
  viewport: Viewport;
  startPoint: ScreenPoint;
}

/** Drag to move the overlay over the picture, and pinch to scale it. Both edit the draft only. */
export function useAlignmentGestures(geometry: ViewGeometry, isEnabled: boolean): GestureType[] {
  const { alignment, draftAlignment, uncalibratedPose, viewport } = geometry;
  const pinchStart = useSharedValue<PinchStart | null>(null);

  function getLatestAlignment(): Alignment {
    'worklet';
    // `alignment` follows the draft once a frame, and a frame can hold several touch events.
    return draftAlignment.get() ?? alignment.get();
  }

  const dragGesture = Gesture.Pan()
    .withTestId('alignment-drag')
    .enabled(isEnabled)
    .onChange(({ x, y, changeX, changeY }) => {
      const sensorPose = uncalibratedPose.get();
      if (!sensorPose || pinchStart.get()) {
        return;
      }
      const { calibration, focalCorrection } = getLatestAlignment();
      const drag = {
        calibration,
        sensorPose,
        viewport: viewport.get(),
        startPoint: { x: x - changeX, y: y - changeY },
        endPoint: { x, y },
      };
      draftAlignment.set({ calibration: applyDrag(drag), focalCorrection });
    });

  const pinchGesture = Gesture.Pinch()
    .withTestId('alignment-pinch')
    .enabled(isEnabled)
    .onStart(({ focalX, focalY }) => {
      const startPoint = { x: focalX, y: focalY };
      pinchStart.set({ ...getLatestAlignment(), viewport: viewport.get(), startPoint });
    })
    .onUpdate(({ scale, focalX, focalY, numberOfPointers }) => {
      const start = pinchStart.get();
      const sensorPose = uncalibratedPose.get();
      // When one finger lifts, the focal point jumps to the other.
      if (start && sensorPose && numberOfPointers === 2) {
        const endPoint = { x: focalX, y: focalY };
        draftAlignment.set(applyPinch({ ...start, sensorPose, endPoint, scale }));
      }
    })
    .onFinalize(() => pinchStart.set(null));

  return [dragGesture, pinchGesture];
}
