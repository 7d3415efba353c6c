import { normalizeNumericText } from './normalize-input';
import type { DistanceUnit } from '../settings/settings';
import { METERS_PER_FOOT } from '../settings/units';

/** Accepted heights by distance unit: in meters for `km`, and in feet for `mi`. */
export const EYE_HEIGHT_SCALES = {
  km: { minimum: 1, maximum: 1000, metersPerUnit: 1 },
  mi: { minimum: 3, maximum: 3300, metersPerUnit: METERS_PER_FOOT },
};

// Three digits after a separator may be a thousands group, so a fraction has at most two.
const HEIGHT_PATTERN = /^\d+(?:[.,]\d{1,2})?$/;

/** Returns the typed height in meters, or null unless it is a number in the accepted range. */
export function parseEyeHeightM(input: string, unit: DistanceUnit): number | null {
  const text = normalizeNumericText(input);
  if (!HEIGHT_PATTERN.test(text)) {
    return null;
  }
  const { minimum, maximum, metersPerUnit } = EYE_HEIGHT_SCALES[unit];
  const height = Number(text.replace(',', '.'));
  return height >= minimum && height <= maximum ? height * metersPerUnit : null;
}
