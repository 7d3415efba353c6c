import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../geometry/angles';

// No camera library reports the field of view. Main phone cameras are 24 to 26 mm equivalent.
const ASSUMED_EQUIVALENT_FOCAL_LENGTH_MM = 25;
// The long side of a 4:3 frame with the 43.27 mm diagonal of 35 mm film.
const EQUIVALENT_FRAME_LONG_SIDE_MM = 34.61;
const FRAME_ASPECT_RATIO = 4 / 3;

/** Density-independent pixels. */
export interface Size {
  width: number;
  height: number;
}

export interface Viewport extends Size {
  focalLengthDp: number;
  /** Where the camera axis meets the screen: the middle, unless a magnified picture is panned. */
  centerX: number;
  centerY: number;
}

interface CameraViewportOptions extends Size {
  /** The real focal length divided by the assumed one. */
  focalCorrection?: number;
  zoom?: number;
}

export function createCenteredViewport({ width, height }: Size, focalLengthDp: number): Viewport {
  'worklet';
  return { width, height, focalLengthDp, centerX: width / 2, centerY: height / 2 };
}

/** Returns the viewport of a 4:3 camera frame that is center-cropped to fill `width` × `height`. */
export function createViewport(options: CameraViewportOptions): Viewport {
  'worklet';
  const { width, height, focalCorrection = 1, zoom = 1 } = options;
  const frameLongSideDp = Math.max(width, height, Math.min(width, height) * FRAME_ASPECT_RATIO);
  const assumedFocalLengthDp =
    (ASSUMED_EQUIVALENT_FOCAL_LENGTH_MM / EQUIVALENT_FRAME_LONG_SIDE_MM) * frameLongSideDp;
  return createCenteredViewport(options, assumedFocalLengthDp * focalCorrection * zoom);
}

export function createViewportFromFov(options: Size & { horizontalFovDeg: number }): Viewport {
  'worklet';
  const { width, horizontalFovDeg } = options;
  if (!(horizontalFovDeg > 0 && horizontalFovDeg < 180)) {
    throw new RangeError(
      `Invalid horizontalFovDeg: expected a number above 0 and below 180, received ${horizontalFovDeg}`,
    );
  }
  const halfFovRad = (horizontalFovDeg / 2) * RADIANS_PER_DEGREE;
  return createCenteredViewport(options, width / 2 / Math.tan(halfFovRad));
}

/** Returns the angle that `lengthDp` spans when the camera axis passes through its middle. */
export function computeFieldOfViewDeg(lengthDp: number, focalLengthDp: number): number {
  return 2 * Math.atan2(lengthDp / 2, focalLengthDp) * DEGREES_PER_RADIAN;
}
