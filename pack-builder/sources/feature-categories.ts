import { CATEGORIES, type Category } from '@camera-place-labeler/contracts/category';

/** What a GeoNames feature code means to the builder. */
export interface FeatureKind {
  category: Category;
  /** Whether the feature is hundreds of meters across, unlike a building. */
  isExtended: boolean;
  /** Whether the feature is a place only when Natural Earth has an outline for it. */
  requiresOutline: boolean;
}

/** See https://www.geonames.org/export/codes.html. Each code belongs to one feature class. */
const FEATURE_CODES: Record<Category, string> = {
  mountain: 'MT MTS PK PKS HLL HLLS VLC MESA BUTE CONE',
  city: 'PPL PPLA PPLA2 PPLA3 PPLA4 PPLA5 PPLC PPLG PPLF PPLR PPLS STLMT',
  water: 'LK LKS LKN LKSN LKC RSV LGN SEA OCN GULF BAY BGHT FJD STRT SD CHN CHNM INLT ESTY',
  ruin: 'RUIN ANS AMTH PYR PYRS WALLA',
  castle: 'CSTL FT PAL',
  religious: 'CH MSQE SYG TMPL MSTY CVNT SHRN PGDA CTRR RLG RLGR HERM MSSN',
  monument: 'MNMT TMB',
  museum: 'MUS',
  reserve: 'RESN RESW RESF RES PRK',
  landmark: 'HSTS TOWR LTHSE OBS OBPT ARCH CAVE DAM GATE OPRA FLLS GLCR GYSR CAPE CRTR CNYN GRGE',
};

const EXTENDED_CATEGORIES: Category[] = ['mountain', 'city', 'water', 'reserve'];
const EXTENDED_LANDMARK_CODES = ['GLCR', 'CAPE', 'CRTR', 'CNYN', 'GRGE'];

/** Mostly shipping lanes and creeks, but also the English Channel and Cook Inlet. */
const OUTLINE_ONLY_CODES = ['CHN', 'CHNM', 'INLT', 'ESTY'];

function createFeatureKind(featureCode: string, category: Category): FeatureKind {
  return {
    category,
    isExtended:
      EXTENDED_CATEGORIES.includes(category) || EXTENDED_LANDMARK_CODES.includes(featureCode),
    requiresOutline: OUTLINE_ONLY_CODES.includes(featureCode),
  };
}

const KIND_BY_FEATURE_CODE = new Map(
  CATEGORIES.flatMap((category) =>
    FEATURE_CODES[category]
      .split(' ')
      .map((featureCode) => [featureCode, createFeatureKind(featureCode, category)] as const),
  ),
);

/** Returns undefined for a feature that the app does not label. */
export function getFeatureKind(featureCode: string): FeatureKind | undefined {
  return KIND_BY_FEATURE_CODE.get(featureCode);
}
