import { type FeatureGroup, groupDuplicates } from './duplicates';
import { createFootprint, type Footprint } from './footprint';
import { NO_COUNTRY_DUMP } from '../sources/data-directory';
import { type Feature, readDump } from '../sources/dump';
import { collectWaterAreas, type WaterArea, type WaterSources } from '../water/water-areas';

/** A place of a region, before its names are chosen. */
export interface SourcePlace extends FeatureGroup {
  /** Present for a sea or a large lake. */
  waterArea?: WaterArea;
}

interface RegionSources extends WaterSources {
  dataDirectory: string;
  regionId: string;
  neighborIds: string[];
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

  function isRelevant(feature: Feature): boolean {
    return (
      footprint.containsPosition(feature) ||
      isSharedWith(feature, regionId) ||
      waterIndex.findOutline(feature) !== undefined
    );
  }

  const foreignFeaturesById = new Map<number, Feature>();
  for (const dumpName of [...neighborIds, NO_COUNTRY_DUMP]) {
    for (const feature of await readDump(dataDirectory, dumpName, isRelevant)) {
      foreignFeaturesById.set(feature.id, feature);
    }
  }
  // Dumps of different dates can both list a feature that was moved from one country to another.
  features.forEach((feature) => foreignFeaturesById.delete(feature.id));
  return { features: features.concat([...foreignFeaturesById.values()]), footprint };
}

/**
 * Returns the places of one region. A place that two countries list is in both packs under the same
 * id, so either pack alone is complete, and the app shows the place once when it has both.
 */
export async function collectPlaces(sources: RegionSources): Promise<SourcePlace[]> {
  const { features, footprint } = await readFeatures(sources);
  const outlinedFeatures = new Set(features.filter(sources.waterIndex.findOutline));
  const pointFeatures = features.filter(
    (feature) => !feature.kind.requiresOutline && !outlinedFeatures.has(feature),
  );
  const waterAreas = await collectWaterAreas(sources, {
    features: [...outlinedFeatures],
    readRegionIds: [sources.regionId, ...sources.neighborIds],
    footprint,
  });

  function isInRegion(feature: Feature): boolean {
    return (
      feature.dumpName === sources.regionId ||
      isSharedWith(feature, sources.regionId) ||
      (feature.dumpName === NO_COUNTRY_DUMP && footprint.containsPosition(feature))
    );
  }

  const places: SourcePlace[] = groupDuplicates(pointFeatures).concat(waterAreas);
  return places.filter(
    ({ primary, duplicates, waterArea }) =>
      isInRegion(primary) || duplicates.some(isInRegion) || (waterArea?.spans.length ?? 0) > 0,
  );
}
