import type { Coordinates } from '../geometry/coordinates';

export type CoordinatesError =
  | 'empty'
  | 'unrecognized'
  | 'incomplete'
  | 'ambiguous'
  | 'conflictingHemispheres'
  | 'minutesOutOfRange'
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange'
  | 'linkWithoutCoordinates';

export type CoordinatesResult =
  { coordinates: Coordinates; error?: never } | { coordinates?: never; error: CoordinatesError };
