import type { Category } from '@camera-place-labeler/contracts/category';
import type { Language } from '@camera-place-labeler/contracts/language';

import type { Coordinates } from '../geometry/coordinates';

/** The fields of a pack row that labels, lists and search results need. */
export interface Place extends Coordinates {
  /** The GeoNames geonameid. */
  id: number;
  regionId: string;
  category: Category;
  names: { en: string; he: string | null; ar: string | null };
  /** The elevation that the source lists, which may be implausible. */
  elevationM: number | null;
  population: number | null;
  /** Wikipedia editions with an article; at least 1 when any article title is known. */
  sitelinkCount: number;
}

/** The fields that a line-of-sight test needs. */
export type PlacePoint = Pick<Place, 'id' | 'latitude' | 'longitude' | 'elevationM' | 'category'>;

/** A sea or large lake. `place` holds its nominal center, which may be far out of range. */
export interface WaterArea {
  place: Place;
  /** Grid points inside a coarse outline: those near the shore may be on land. */
  points: Coordinates[];
}

/** The per-language fields that only Place Details needs. */
export interface PlaceText {
  wikiTitle: string | null;
  shortDescription: string | null;
  isMachineTranslated: boolean;
}

export interface PlaceDetails extends Place {
  texts: Record<Language, PlaceText>;
}

/** Returns the name in `language`, or the English name when the place has none. */
export function getPlaceName(place: Pick<Place, 'names'>, language: Language): string {
  return place.names[language] ?? place.names.en;
}
