import { clampNumber } from '../geometry/clamp';
import type { ScreenPoint } from '../projection/projection';
import { createViewport, type Size, type Viewport } from '../projection/viewport';

export const MIN_ZOOM = 1;
const MAX_ZOOM = 4;
const INTERMEDIATE_ZOOM = 2;

/** The part of the camera picture that the screen shows. */
export interface Framing {
  zoom: number;
  /** From the middle of the screen to the middle of the picture. */
  offsetXDp: number;
  offsetYDp: number;
}

/** The sizes differ when the phone was rotated after the picture was frozen. */
export interface PictureLayout {
  screenSize: Size;
  pictureSize: Size;
}

export function createCenteredFraming(zoom: number): Framing {
  'worklet';
  return { zoom, offsetXDp: 0, offsetYDp: 0 };
}

/** Returns the scale at which the picture is drawn. At `MIN_ZOOM` it just covers the screen. */
export function computePictureScale(zoom: number, layout: PictureLayout): number {
  'worklet';
  const { screenSize, pictureSize } = layout;
  return (
    zoom * Math.max(screenSize.width / pictureSize.width, screenSize.height / pictureSize.height)
  );
}

/** Moves the picture by `change`, as far as it still covers the screen. */
export function panFraming(framing: Framing, change: ScreenPoint, layout: PictureLayout): Framing {
  'worklet';
  const { screenSize, pictureSize } = layout;
  const scale = computePictureScale(framing.zoom, layout);
  const maxOffsetXDp = (pictureSize.width * scale - screenSize.width) / 2;
  const maxOffsetYDp = (pictureSize.height * scale - screenSize.height) / 2;
  return {
    zoom: framing.zoom,
    offsetXDp: clampNumber(framing.offsetXDp + change.x, -maxOffsetXDp, maxOffsetXDp),
    offsetYDp: clampNumber(framing.offsetYDp + change.y, -maxOffsetYDp, maxOffsetYDp),
  };
}

/** Applies `request.zoom`, and keeps the part of the picture under `request.fixedPoint` there. */
export function zoomFraming(
  framing: Framing,
  request: { zoom: number; fixedPoint: ScreenPoint },
  layout: PictureLayout,
): Framing {
  'worklet';
  const zoom = clampNumber(request.zoom, MIN_ZOOM, MAX_ZOOM);
  const relativeZoomChange = zoom / framing.zoom - 1;
  const pictureCenterX = layout.screenSize.width / 2 + framing.offsetXDp;
  const pictureCenterY = layout.screenSize.height / 2 + framing.offsetYDp;
  const change = {
    x: (pictureCenterX - request.fixedPoint.x) * relativeZoomChange,
    y: (pictureCenterY - request.fixedPoint.y) * relativeZoomChange,
  };
  return panFraming({ ...framing, zoom }, change, layout);
}

/** Cycles through 2×, 4× and 1×. */
export function getNextZoomStep(zoom: number): number {
  'worklet';
  if (zoom < INTERMEDIATE_ZOOM) {
    return INTERMEDIATE_ZOOM;
  }
  return zoom < MAX_ZOOM ? MAX_ZOOM : MIN_ZOOM;
}

/** Returns the viewport that keeps the overlay on the picture under `framing`. */
export function createFramedViewport(
  framing: Framing,
  layout: PictureLayout,
  focalCorrection: number,
): Viewport {
  'worklet';
  const { width, height } = layout.screenSize;
  const zoom = computePictureScale(framing.zoom, layout);
  const { focalLengthDp } = createViewport({ ...layout.pictureSize, focalCorrection, zoom });
  return {
    width,
    height,
    focalLengthDp,
    centerX: width / 2 + framing.offsetXDp,
    centerY: height / 2 + framing.offsetYDp,
  };
}
