import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { clampNumber } from '@/domain/geometry/clamp';
import type { ScreenPoint } from '@/domain/projection/projection';
import type { Size } from '@/domain/projection/viewport';

/** Moves the crosshair by a drag anywhere on screen, so that the finger need not cover it. */
export function createCrosshairGesture(
  point: SharedValue<ScreenPoint>,
  screenSize: Size,
): PanGesture {
  return Gesture.Pan()
    .withTestId('crosshair-drag')
    .onChange(({ changeX, changeY }) => {
      const { x, y } = point.get();
      point.set({
        x: clampNumber(x + changeX, 0, screenSize.width),
        y: clampNumber(y + changeY, 0, screenSize.height),
      });
    });
}
