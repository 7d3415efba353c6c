/** A WGS 84 position in decimal degrees. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}
