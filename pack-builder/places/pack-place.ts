import type { Category } from '@camera-place-labeler/contracts/category';
import type { Language } from '@camera-place-labeler/contracts/language';

import type { WaterSpan } from '../water/rasterize-outline';

export interface PackText {
  wikiTitle: string | null;
  shortDescription: string | null;
  /** Whether the name or the description in this language came from machine translation. */
  isMachineTranslated: boolean;
}

/** A place as it is enriched and written. */
export interface PackPlace {
  id: number;
  wikidataId: string | null;
  category: Category;
  latitudeE5: number;
  longitudeE5: number;
  elevationM: number | null;
  population: number | null;
  sitelinkCount: number;
  names: { en: string; he: string | null; ar: string | null };
  /** Names that find the place in a search but are not displayed. */
  searchNames: string[];
  /** Less reliable names, whose words find the place but never count as its whole name. */
  variantSpellings: string[];
  texts: Record<Language, PackText>;
  /** Null for a point place. */
  waterSpans: WaterSpan[] | null;
}
