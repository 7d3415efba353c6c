// The package ships no type declarations.
declare module 'magvar' {
  /** Decimal years. */
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;

  /** `declination` is in degrees; `f` is the total intensity in nanotesla. */
  export function calculateMagneticField(
    decimalYear: number,
    latitude: number,
    longitude: number,
    altitudeKm: number,
  ): { declination: number; f: number };
}
