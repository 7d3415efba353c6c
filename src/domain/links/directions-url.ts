import type { Coordinates } from '../geometry/coordinates';

/** Returns the Google Maps URL of a route from the device to `destination`. */
export function createDirectionsUrl(destination: Coordinates): string {
  // toFixed gives ASCII digits in every locale, and no exponent near zero.
  const position = `${destination.latitude.toFixed(5)},${destination.longitude.toFixed(5)}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(position)}`;
}
