import { Gesture, type GestureType } from 'react-native-gesture-handler';

import { getNextZoomStep, panFraming, zoomFraming } from '@/domain/framing/framing';
import type { ScreenPoint } from '@/domain/projection/projection';

import type { ViewGeometry } from '../use-view-geometry';

const MAX_TAP_DISTANCE_DP = 24;

interface ZoomOptions {
  isFrozen: boolean;
  isPinchEnabled: boolean;
  isPanEnabled: boolean;
}

/** Pinch or double tap to magnify, and drag to pan a frozen picture. */
export function createZoomGestures(geometry: ViewGeometry, options: ZoomOptions): GestureType[] {
  const { framing, layout } = geometry;
  const { isFrozen, isPinchEnabled, isPanEnabled } = options;
  const screenCenter = { x: layout.screenSize.width / 2, y: layout.screenSize.height / 2 };

  function setZoom(zoom: number, touchPoint: ScreenPoint) {
    'worklet';
    // A live picture stays centered, so the phone keeps pointing at the middle of the screen.
    const fixedPoint = isFrozen ? touchPoint : screenCenter;
    framing.set(zoomFraming(framing.get(), { zoom, fixedPoint }, layout));
  }

  return [
    Gesture.Pinch()
      .withTestId('zoom-pinch')
      .enabled(isPinchEnabled)
      .onChange(({ scaleChange, focalX, focalY }) => {
        setZoom(framing.get().zoom * scaleChange, { x: focalX, y: focalY });
      }),
    Gesture.Tap()
      .withTestId('zoom-double-tap')
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE_DP)
      .onStart(({ x, y }) => {
        setZoom(getNextZoomStep(framing.get().zoom), { x, y });
      }),
    Gesture.Pan()
      .withTestId('picture-pan')
      .enabled(isFrozen && isPanEnabled)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        framing.set(panFraming(framing.get(), { x: changeX, y: changeY }, layout));
      }),
  ];
}
