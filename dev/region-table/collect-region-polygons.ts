import type { RegionFeature } from '@rapideditor/country-coder';

import type { Ring } from '@/domain/regions/polygon-distance';

// Where GeoNames lists an area's places under another code than the border package gives it.
// These entries select data and state nothing about sovereignty.
const REGION_IDS_BY_WIKIDATA_ID: Record<string, string[]> = {
  Q1246: ['XK'], // Kosovo
  Q7835: ['UA'], // Crimea
  Q23681: ['CY'], // Northern Cyprus
  Q620634: ['SD'], // Bir Tawil
  Q9143535: ['CY', 'GB'], // Akrotiri: the village is under GB, its surroundings under CY
  Q9206745: ['CY'], // Dhekelia
};

// GeoNames lists this whole area under EH, which the border package has only east of the berm.
// prettier-ignore
const WESTERN_SAHARA_RING: Ring = [
  [27.667, -14], [27.667, -8.667], [26, -8.667], [26, -12], [23.45, -12],
  [22.8, -13.1], [21.333, -13], [21.333, -17.3], [24, -16.6], [27.667, -14],
];

/** Returns the most specific official ISO code: SJ for Svalbard, but ES for Ceuta, whose EA is not. */
function findRegionId({ properties }: RegionFeature, officialCodes: Map<string, string>): string {
  const codes = [properties.id, ...properties.groups].flatMap(
    (featureId) => officialCodes.get(featureId) ?? [],
  );
  const regionId = codes.find((code) => code !== properties.country) ?? codes[0];
  if (regionId === undefined) {
    throw new Error(
      `No GeoNames country code for "${properties.nameEn}": ` +
        `add ${properties.wikidata} to REGION_IDS_BY_WIKIDATA_ID`,
    );
  }
  return regionId;
}

/** Groups the polygons of the border package by GeoNames country code. */
export function collectRegionPolygons(features: RegionFeature[]): Map<string, Ring[][]> {
  const officialCodes = new Map<string, string>();
  for (const { properties } of features) {
    if (properties.isoStatus === 'official' && properties.iso1A2) {
      officialCodes.set(properties.id, properties.iso1A2);
    }
  }

  const polygonsByRegionId = new Map<string, Ring[][]>([['EH', [[WESTERN_SAHARA_RING]]]]);
  for (const feature of features) {
    // A feature without a geometry only groups other features.
    if (feature.geometry?.type !== 'MultiPolygon') {
      continue;
    }
    const regionIds = REGION_IDS_BY_WIKIDATA_ID[feature.properties.wikidata] ?? [
      findRegionId(feature, officialCodes),
    ];
    const polygons = (feature.geometry.coordinates as Ring[][]).map((rings) =>
      rings.map((ring): Ring => ring.map(([longitude, latitude]) => [latitude, longitude])),
    );
    for (const regionId of regionIds) {
      polygonsByRegionId.set(regionId, [...(polygonsByRegionId.get(regionId) ?? []), ...polygons]);
    }
  }
  return polygonsByRegionId;
}
