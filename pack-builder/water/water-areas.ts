import { rasterizeOutline, type WaterSpan } from './rasterize-outline';
import type { SeaReader } from './sea-reader';
import type { WaterIndex } from './water-index';
import { appendToGroup } from '../append-to-group';
import { compareFeatures, type FeatureGroup } from '../places/duplicates';
import type { Footprint } from '../places/footprint';
import { NO_COUNTRY_DUMP } from '../sources/data-directory';
import type { Feature } from '../sources/dump';
import type { WaterOutline } from '../sources/water-outlines';

export interface WaterArea {
  isSea: boolean;
  /** Empty when the outline is outside the region's footprint. */
  spans: WaterSpan[];
}

export interface WaterSources {
  waterIndex: WaterIndex;
  readOtherSeas: SeaReader;
  reportProgress: (message: string) => void;
}

interface RegionWaters {
  /** The features with an outline, from the no-country dump and the dumps of `readRegionIds`. */
  features: Feature[];
  readRegionIds: string[];
  footprint: Footprint;
}

function isInternational(feature: Feature): boolean {
  return feature.dumpName === NO_COUNTRY_DUMP;
}

/** Every build reads the no-country dump, so its feature gives a sea the same id in every pack. */
function compareWaterFeatures(first: Feature, second: Feature): number {
  return (
    Number(isInternational(second)) - Number(isInternational(first)) ||
    compareFeatures(first, second)
  );
}

function groupByOutline(features: Feature[], waterIndex: WaterIndex): Map<WaterOutline, Feature[]> {
  const featuresByOutline = new Map<WaterOutline, Feature[]>();
  for (const feature of features) {
    const outline = waterIndex.findOutline(feature);
    if (outline) {
      appendToGroup(featuresByOutline, outline, feature);
    }
  }
  return featuresByOutline;
}

/** Joins each outline to the features that name it, and reports the region's outlines without any. */
export async function collectWaterAreas(
  { waterIndex, readOtherSeas, reportProgress }: WaterSources,
  { features, readRegionIds, footprint }: RegionWaters,
): Promise<(FeatureGroup & { waterArea: WaterArea })[]> {
  const rasters = waterIndex.outlines.map((outline) => ({
    outline,
    spans: rasterizeOutline(outline.rings, footprint),
  }));

  // GeoNames files the other seas, such as the Tasman Sea, under one of the countries on their
  // shores, which need not border this region.
  const internationalOutlines = features.filter(isInternational).map(waterIndex.findOutline);
  const hasOtherSea = rasters.some(
    ({ outline, spans }) =>
      outline.isSea && spans.length > 0 && !internationalOutlines.includes(outline),
  );
  const otherSeas = hasOtherSea ? await readOtherSeas(readRegionIds) : [];
  const featuresByOutline = groupByOutline([...features, ...otherSeas], waterIndex);

  const areas = [];
  for (const { outline, spans } of rasters) {
    const [primary, ...duplicates] =
      featuresByOutline.get(outline)?.sort(compareWaterFeatures) ?? [];
    if (primary) {
      areas.push({ primary, duplicates, waterArea: { isSea: outline.isSea, spans } });
    } else if (spans.length > 0) {
      reportProgress(`  No GeoNames feature found for the outline "${outline.name}": left out`);
    }
  }
  return areas;
}
