import { CATEGORIES, type Category } from '@camera-place-labeler/contracts/category';

/** See https://www.geonames.org/export/codes.html. Each code belongs to one feature class. */
const FEATURE_CODES: Record<Category, string> = {
  mountain: 'MT MTS PK PKS HLL HLLS VLC MESA BUTE CONE',
  city: 'PPL PPLA PPLA2 PPLA3 PPLA4 PPLA5 PPLC PPLG PPLF PPLR PPLS STLMT',
  water: 'LK LKS LKN LKSN LKC RSV LGN SEA OCN GULF BAY BGHT FJD STRT SD',
  ruin: 'RUIN ANS AMTH PYR PYRS WALLA',
  castle: 'CSTL FT PAL',
  religious: 'CH MSQE SYG TMPL MSTY CVNT SHRN PGDA CTRR RLG RLGR HERM MSSN',
  monument: 'MNMT TMB',
  museum: 'MUS',
  reserve: 'RESN RESW RESF RES PRK',
  landmark: 'HSTS TOWR LTHSE OBS OBPT ARCH CAVE DAM GATE OPRA FLLS GLCR GYSR CAPE CRTR CNYN GRGE',
};

/** Mostly shipping lanes and creeks, but also the English Channel and Cook Inlet. */
const OUTLINE_ONLY_CODES = new Set(['CHN', 'CHNM', 'INLT', 'ESTY']);

const CATEGORY_BY_FEATURE_CODE = new Map(
  CATEGORIES.flatMap((category) =>
    FEATURE_CODES[category].split(' ').map((featureCode) => [featureCode, category] as const),
  ),
);

/** Whether such a feature is a place only when Natural Earth has an outline for it. */
export function requiresOutline(featureCode: string): boolean {
  return OUTLINE_ONLY_CODES.has(featureCode);
}

/** Returns undefined for a feature that the app does not label. */
export function getFeatureCategory(featureCode: string): Category | undefined {
  return requiresOutline(featureCode) ? 'water' : CATEGORY_BY_FEATURE_CODE.get(featureCode);
}
