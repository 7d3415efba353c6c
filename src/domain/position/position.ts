import type { Coordinates } from '../geometry/coordinates';

export interface Position extends Coordinates {
  /** Radius of the horizontal 68% confidence circle. */
  accuracyM: number;
  /** Above sea level on iOS, above the ellipsoid on Android. */
  altitudeM: number | null;
}

/** One report of the location provider. */
export interface PositionFix {
  position: Position;
  speedMps: number | null;
  /** Unix time of the measurement. A cached fix can be hours old when it is delivered. */
  timestampMs: number;
}
