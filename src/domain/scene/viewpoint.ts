import type { Coordinates } from '../geometry/coordinates';
import type { Place } from '../places/place';

export const DEFAULT_EYE_HEIGHT_M = 1.7;

/** Where the viewer stands: a GPS fix, or a position that the user chose. */
export interface Viewpoint extends Coordinates {
  /** Horizontal accuracy; 0 for a chosen position. */
  accuracyM: number;
  /** GPS altitude, which applies only where no terrain tile is stored. */
  altitudeM: number | null;
  eyeHeightM: number;
}

export interface ChosenViewpoint extends Coordinates {
  /** The place that the user picked, or null for typed coordinates. */
  place: Place | null;
  eyeHeightM: number;
  /** `camera` follows the sensors; `terrain` draws shaded ridgelines and follows a drag. */
  background: 'camera' | 'terrain';
}
