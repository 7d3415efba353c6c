import { compareFeatures, type FeatureGroup, groupDuplicates } from './duplicates';
import { createFootprint, type Footprint } from './footprint';
import { NO_COUNTRY_DUMP } from '../sources/data-directory';
import { type Feature, readDump } from '../sources/dump';
import type { WaterOutline } from '../sources/water-outlines';
import { rasterizeOutline, type WaterSpan } from '../water/rasterize-outline';
import type { WaterIndex } from '../water/water-index';

/** A place of a region, before its names are chosen. */
export interface SourcePlace {
  features: FeatureGroup;
  /** Present for a sea or a large lake. */
  waterArea?: { isSea: boolean; spans: WaterSpan[] };
}

interface RegionSources {
  dataDirectory: string;
  regionId: string;
  neighborIds: string[];
  waterIndex: WaterIndex;
}

function isSharedWith(feature: Feature, regionId: string): boolean {
  return feature.otherCountryCodes.includes(regionId);
}

/** Reads the region's features, and the foreign ones that may duplicate them or belong to it too. */
async function readFeatures(
  sources: RegionSources,
): Promise<{ features: Feature[]; footprint: Footprint }> {
  const { dataDirectory, regionId, neighborIds, waterIndex } = sources;
  const features = await readDump(dataDirectory, regionId);
  const footprint = createFootprint(features);
  // Dumps of different dates can both list a feature that was moved from one country to another.
  const knownIds = new Set(features.map((feature) => feature.id));

  function isRelevant(feature: Feature): boolean {
    return (
      footprint.containsPosition(feature) ||
      isSharedWith(feature, regionId) ||
      waterIndex.findOutline(feature) !== undefined
    );
  }

  for (const dumpName of [...neighborIds, NO_COUNTRY_DUMP]) {
    for (const feature of await readDump(dataDirectory, dumpName, isRelevant)) {
      if (!knownIds.has(feature.id)) {
        knownIds.add(feature.id);
        features.push(feature);
      }
    }
  }
  return { features, footprint };
}

function partitionByOutline(features: Feature[], waterIndex: WaterIndex) {
  const pointFeatures: Feature[] = [];
  const groupsByOutline = new Map<WaterOutline, FeatureGroup>();
  for (const feature of features) {
    const outline = waterIndex.findOutline(feature);
    if (outline) {
      groupsByOutline.set(outline, [feature, ...(groupsByOutline.get(outline) ?? [])]);
    } else if (!feature.requiresOutline) {
      pointFeatures.push(feature);
    }
  }
  return { pointFeatures, groupsByOutline };
}

/**
 * Returns the places of one region. A place that two countries list is in both packs under the same
 * id, so either pack alone is complete, and the app shows the place once when it has both.
 */
export async function collectPlaces(sources: RegionSources): Promise<SourcePlace[]> {
  const { features, footprint } = await readFeatures(sources);
  const { pointFeatures, groupsByOutline } = partitionByOutline(features, sources.waterIndex);

  function isInRegion(feature: Feature): boolean {
    return (
      feature.dumpName === sources.regionId ||
      isSharedWith(feature, sources.regionId) ||
      (feature.dumpName === NO_COUNTRY_DUMP && footprint.containsPosition(feature))
    );
  }

  const places: SourcePlace[] = groupDuplicates(pointFeatures)
    .filter((group) => group.some(isInRegion))
    .map((group) => ({ features: group }));
  for (const [{ rings, isSea }, group] of groupsByOutline) {
    const spans = rasterizeOutline(rings, footprint);
    if (spans.length > 0 || group.some(isInRegion)) {
      places.push({ features: group.sort(compareFeatures), waterArea: { isSea, spans } });
    }
  }
  return places;
}
