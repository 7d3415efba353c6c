import type { WaterIndex } from './water-index';
import { listAvailableRegionIds } from '../sources/data-directory';
import { type Feature, readWaterFeatures } from '../sources/dump';

/** Returns the features that name a sea outline, from every dump but those of `skippedRegionIds`. */
export type SeaReader = (skippedRegionIds: string[]) => Promise<Feature[]>;

/** The reader scans each dump at most once, however many packs a run builds. */
export function createSeaReader(dataDirectory: string, waterIndex: WaterIndex): SeaReader {
  const seasByRegionId = new Map<string, Feature[]>();
  return async (skippedRegionIds) => {
    const regionIds = listAvailableRegionIds(dataDirectory).filter(
      (regionId) => !skippedRegionIds.includes(regionId),
    );
    for (const regionId of regionIds) {
      if (!seasByRegionId.has(regionId)) {
        const features = await readWaterFeatures(dataDirectory, regionId);
        const seas = features.filter((feature) => waterIndex.findOutline(feature)?.isSea);
        seasByRegionId.set(regionId, seas);
      }
    }
    return regionIds.flatMap((regionId) => seasByRegionId.get(regionId) ?? []);
  };
}
