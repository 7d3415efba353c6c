import type { Language } from '@camera-place-labeler/contracts/language';

import type { BoundingBox } from '../geometry/bounding-box';

/** One polygon of a region, coastal waters included. No polygon crosses the antimeridian. */
export interface RegionPolygon {
  box: BoundingBox;
  /** The outer ring and the holes as encoded polylines, which cost nothing until decoded. */
  rings: string[];
}

export interface RegionRecord {
  /** GeoNames country code. */
  id: string;
  names: Record<Language, string>;
  polygons: RegionPolygon[];
  /** The regions that come within the default range of this one. */
  neighborIds: string[];
  /** Runs of consecutive tile keys; null when the terrain is too large to download whole. */
  tileRuns: { firstKey: number; count: number }[] | null;
}

/** Decimals of the encoded coordinates: about 100 m, finer than the source borders. */
export const RING_PRECISION = 3;
