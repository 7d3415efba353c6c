import * as v from 'valibot';

import type { BearingSector } from '@/domain/geometry/bearing-sector';

const degreesSchema = v.pipe(v.string(), v.decimal(), v.transform(Number));
const sectorSchema = v.object({
  headingDeg: degreesSchema,
  widthDeg: v.pipe(degreesSchema, v.minValue(0), v.maxValue(360)),
});

/** `sector` is the part of the view that the list starts with; null when the heading is unknown. */
export function createPlacesInViewHref(sector: BearingSector | null): string {
  return sector
    ? `/places-in-view?headingDeg=${sector.headingDeg.toFixed(2)}&widthDeg=${sector.widthDeg.toFixed(2)}`
    : '/places-in-view';
}

/** Returns null for missing or malformed route parameters, which a deep link can supply. */
export function parseSectorParameters(parameters: unknown): BearingSector | null {
  const result = v.safeParse(sectorSchema, parameters);
  return result.success ? result.output : null;
}
